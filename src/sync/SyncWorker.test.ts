import {flushPromises, NETWORK_FAULTS} from '../../dev/testing/FakeNetwork';
import {SyncHarness} from '../../dev/testing/SyncHarness';
import {getNoonTime, TestFleet} from '../../dev/testing/TestFleet';
import type {VoyageRecord} from '../api/generated';

let fleet: TestFleet;
let phone: SyncHarness;

async function queueReport(day: number, photoIds: string[] = []) {
  const report = fleet.buildReport(day, {photoIds});
  await phone.queue.saveReport(report, null);
  return report;
}

function queueVoyageEdit(changes: Partial<VoyageRecord>) {
  const record = fleet.company.voyages.get(fleet.voyage.id)!;
  return phone.queue.saveVoyage({...record, ...changes}, {version: record.version, record});
}

async function queueNextVoyageWithReport() {
  const voyage = fleet.buildVoyage({departureTime: getNoonTime(6)});
  await phone.queue.saveVoyage(voyage, null);
  await phone.queue.saveReport(fleet.buildReport(7, {voyageId: voyage.id}), null);
}

function updateVoyageAsAdmin(changes: Partial<VoyageRecord>) {
  const {id, version} = fleet.company.voyages.get(fleet.voyage.id)!;
  fleet.callApi(fleet.admin, 'PATCH', `/voyages/${id}`, {...changes, version});
}

beforeEach(() => {
  jest.useFakeTimers();
  fleet = new TestFleet();
  phone = new SyncHarness(fleet);
});

afterEach(() => phone.worker.stopSending());

describe('order', () => {
  it('sends reports oldest first', async () => {
    const reports = [];
    for (const day of [2, 3, 4, 5, 6, 7]) {
      reports.push(await queueReport(day));
    }

    await phone.worker.flushQueue();

    expect(fleet.listReports()).toMatchObject(reports);
  });

  it('sends photos after all reports', async () => {
    await queueReport(2, [phone.device.photos.createPhoto()]);
    await queueReport(3);

    await phone.worker.flushQueue();

    expect(phone.network.listRequestLines()).toEqual([
      'POST /noon-reports',
      'POST /noon-reports',
      'POST /media',
    ]);
  });

  it('sends a new report while a photo upload is in flight', async () => {
    await phone.queue.saveVesselPhoto(fleet.vessel.id, phone.device.photos.createPhoto());
    phone.network.isHoldingRequests = true;
    phone.worker.flushQueue();
    await flushPromises();
    phone.network.isHoldingRequests = false;

    await queueReport(2);
    phone.worker.flushQueue();
    await flushPromises();

    expect(phone.queue.items).toMatchObject([{kind: 'photo'}]);
  });

  it('calls onRecordsSettled once for a backlog', async () => {
    await Promise.all([2, 3, 4, 5, 6, 7].map(day => queueReport(day)));

    await phone.worker.flushQueue();

    expect(phone.onRecordsSettled).toHaveBeenCalledTimes(1);
  });
});

describe('retries', () => {
  it.each(NETWORK_FAULTS)('keeps a report pending after the fault %s', async fault => {
    const {id} = await queueReport(2);
    phone.network.nextDeliveries = [fault];

    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([{id, failure: null}]);
  });

  it('stores a report once when its first response is lost', async () => {
    const {id} = await queueReport(2);
    phone.network.nextDeliveries = ['lostResponse'];

    await phone.worker.flushQueue();
    await phone.worker.flushQueue();

    expect(fleet.listReports()).toMatchObject([{id, version: 1}]);
    expect(phone.queue.items).toEqual([]);
  });

  it('doubles the backoff from 2 s up to 20 s', async () => {
    await queueReport(2);
    phone.device.isConnected = false;
    await phone.worker.flushQueue();

    const intervalsMs = [];
    while (intervalsMs.length < 6) {
      const startMs = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      intervalsMs.push(Date.now() - startMs);
    }

    expect(intervalsMs).toEqual([2_000, 4_000, 8_000, 16_000, 20_000, 20_000]);
  });

  it('retries a photo upload by itself, then deletes the file', async () => {
    const photoId = phone.device.photos.createPhoto();
    await queueReport(2, [photoId]);
    phone.network.nextDeliveries = ['delivered', 'droppedRequest'];

    await phone.worker.flushQueue();
    await jest.advanceTimersByTimeAsync(2_000);

    expect([...fleet.company.photoIds]).toEqual([photoId]);
    expect(phone.device.photos.files.size).toBe(0);
  });

  it('sends nothing after stopSending', async () => {
    await queueReport(2);

    phone.worker.stopSending();
    await phone.worker.flushQueue();

    expect(phone.network.requests).toEqual([]);
  });
});

describe('refusals', () => {
  it('fails a report with the server’s reason and does not send it again', async () => {
    fleet.setLock(true);
    await queueReport(2);

    await phone.worker.flushQueue();
    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([{failure: {code: 'period_locked'}}]);
    expect(phone.onItemFailed).toHaveBeenCalledTimes(1);
  });

  it('sends a failed report after retryItem', async () => {
    fleet.setLock(true);
    const report = await queueReport(2);
    await phone.worker.flushQueue();
    fleet.setLock(false);

    await phone.queue.retryItem(report.id);
    await phone.worker.flushQueue();

    expect(fleet.listReports()).toMatchObject([report]);
  });

  it('fails a photo of an unsupported type after storing its report', async () => {
    await queueReport(2, [phone.device.photos.createPhoto('not an image')]);

    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([{kind: 'photo', failure: {statusCode: 415}}]);
  });

  it('fails a photo whose file is missing', async () => {
    await queueReport(2, [phone.device.photos.createPhoto()]);
    phone.device.photos.files.clear();

    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([{kind: 'photo', failure: {code: 'not_found'}}]);
  });
});

describe('dependencies of a failed item', () => {
  it('blocks only the photos of a failed report', async () => {
    fleet.createReport(2);
    const photoId = phone.device.photos.createPhoto();
    const duplicate = await queueReport(2, [photoId]);
    await queueReport(3, [phone.device.photos.createPhoto()]);

    await phone.worker.flushQueue();

    expect(phone.queue.items.map(item => item.id)).toEqual([photoId, duplicate.id]);
  });

  it('uploads a photo of a stored report whose edit failed', async () => {
    const photoId = phone.device.photos.createPhoto();
    const record = fleet.createReport(2, {photoIds: [photoId]});
    fleet.setLock(true);
    await phone.queue.saveReport({...record, distanceNm: 310}, {version: 1, record});

    await phone.worker.flushQueue();

    expect([...fleet.company.photoIds]).toEqual([photoId]);
  });

  it('blocks the next voyage and its reports when closing a voyage failed', async () => {
    await queueVoyageEdit({arrivalTime: getNoonTime(5)});
    await queueNextVoyageWithReport();
    updateVoyageAsAdmin({etsExemption: 'small_island'});

    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([
      {failure: {code: 'version_conflict'}},
      {failure: null},
      {failure: null},
    ]);
  });

  it('sends the next voyage and its reports when an unrelated voyage edit failed', async () => {
    updateVoyageAsAdmin({arrivalTime: getNoonTime(5)});
    await queueVoyageEdit({isArrivalPortOfCall: false});
    await queueNextVoyageWithReport();
    updateVoyageAsAdmin({etsExemption: 'small_island'});

    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([{failure: {code: 'version_conflict'}}]);
  });
});
