import {SyncHarness} from '../../dev/testing/SyncHarness';
import {TestFleet} from '../../dev/testing/TestFleet';
// What release 1.0 stores. Never edit it: every later release must open and send it.
import version1Entries from '../../dev/testing/fixtures/queueVersion1.json';

const EDITED_REPORT_ID = '00000000-0000-4000-8000-0000000000a1';
const FAILED_REPORT_ID = '00000000-0000-4000-8000-0000000000a3';
const PHOTO_ID = '00000000-0000-4000-8000-0000000000c1';

async function sendVersion1Queue() {
  const fleet = new TestFleet();
  fleet.createReport(2, {id: EDITED_REPORT_ID});
  const phone = new SyncHarness(fleet);
  const entriesJson = JSON.stringify(version1Entries)
    .replaceAll('<userId>', fleet.officer.userId)
    .replaceAll('<vesselId>', fleet.vessel.id)
    .replaceAll('<voyageId>', fleet.voyage.id);
  for (const [key, value] of Object.entries(JSON.parse(entriesJson))) {
    phone.device.storage.entries.set(key, JSON.stringify(value));
  }
  phone.device.photos.files.set(PHOTO_ID, 'JPEG');
  await phone.restartApp();
  await phone.worker.flushQueue();
  return {fleet, phone};
}

describe('a queue of format version 1', () => {
  it('sends its edited and its new report', async () => {
    const {fleet} = await sendVersion1Queue();

    expect(fleet.listReports()).toMatchObject([
      {id: EDITED_REPORT_ID, distanceNm: 310},
      {reportTime: '2026-03-07T12:00:00.000Z', distanceNm: 288, photoIds: [PHOTO_ID]},
    ]);
  });

  it('sends its closed and its new voyage', async () => {
    const {fleet} = await sendVersion1Queue();

    expect([...fleet.company.voyages.values()]).toMatchObject([
      {arrivalTime: '2026-03-05T12:00:00.000Z'},
      {departureTime: '2026-03-06T12:00:00.000Z'},
    ]);
  });

  it('sends its photo', async () => {
    const {fleet} = await sendVersion1Queue();

    expect([...fleet.company.photoIds]).toEqual([PHOTO_ID]);
  });

  it('keeps its failed report with the reason', async () => {
    const {phone} = await sendVersion1Queue();

    expect(phone.queue.items).toMatchObject([
      {id: FAILED_REPORT_ID, failure: {code: 'duplicate_report_time'}},
    ]);
  });
});
