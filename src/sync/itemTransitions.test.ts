import {flushPromises} from '../../dev/testing/FakeNetwork';
import {SyncHarness} from '../../dev/testing/SyncHarness';
import {getNoonTime, TestFleet} from '../../dev/testing/TestFleet';
import type {NoonReportRecord} from '../api/generated';

let fleet: TestFleet;
let phone: SyncHarness;
let report: NoonReportRecord;

beforeEach(async () => {
  fleet = new TestFleet();
  phone = new SyncHarness(fleet);
  report = fleet.buildReport(2);
  await phone.queue.saveReport(report, null);
});

afterEach(() => phone.worker.stopSending());

async function startHeldRequest() {
  phone.network.isHoldingRequests = true;
  phone.worker.flushQueue();
  await flushPromises();
}

describe('an edit of a queued report', () => {
  it('follows as a PATCH when the first send may have reached the server', async () => {
    phone.network.nextDeliveries = ['lostResponse'];
    await phone.worker.flushQueue();

    await phone.editReport(report.id, {distanceNm: 310});
    await phone.worker.flushQueue();

    expect(JSON.parse(phone.network.requests.at(-1)?.data)).toEqual({distanceNm: 310, version: 1});
    expect(fleet.listReports()).toMatchObject([{distanceNm: 310}]);
  });

  it('is sent when it was saved while a request was in flight', async () => {
    await startHeldRequest();

    await phone.editReport(report.id, {distanceNm: 310});
    await phone.network.releaseAllRequests();

    expect(fleet.listReports()).toMatchObject([{distanceNm: 310}]);
  });

  it('is sent when it replaced a discarded edit whose request was in flight', async () => {
    await phone.worker.flushQueue();
    await phone.editReport(report.id);
    await startHeldRequest();

    await phone.queue.discardItem(report.id);
    await phone.editReport(report.id, {distanceNm: 310});
    await phone.network.releaseAllRequests();

    expect(fleet.listReports()).toMatchObject([{distanceNm: 310}]);
  });

  it('causes no failure when it corrects a value that the server refuses', async () => {
    fleet.createReport(2);
    await phone.editReport(report.id, {reportTime: getNoonTime(3)});

    await phone.worker.flushQueue();

    expect(fleet.company.reports.get(report.id)?.reportTime).toBe(getNoonTime(3));
    expect(phone.onItemFailed).not.toHaveBeenCalled();
  });

  it('is stored when a delayed copy of the refused request arrives first', async () => {
    fleet.setLock(true);
    await phone.worker.flushQueue();
    fleet.setLock(false);
    await phone.editReport(report.id, {distanceNm: 310});

    await fleet.api.adapter(phone.network.requests[0]!);
    await phone.worker.flushQueue();

    expect(fleet.listReports()).toMatchObject([{distanceNm: 310}]);
  });
});

describe('an edit of a report that someone else changed', () => {
  beforeEach(async () => {
    await phone.worker.flushQueue();
    await phone.editReport(report.id, {distanceNm: 310});
    fleet.updateReportAsAdmin(report.id, {cargoTonnes: 48_000});
    phone.refreshCache();
  });

  it('fails with version_conflict and leaves their version', async () => {
    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([{failure: {code: 'version_conflict'}}]);
    expect(fleet.listReports()).toMatchObject([{distanceNm: 300, cargoTonnes: 48_000}]);
  });

  it('stores both changes after a review', async () => {
    await phone.worker.flushQueue();

    await phone.editReport(report.id);
    await phone.worker.flushQueue();

    expect(fleet.listReports()).toMatchObject([{distanceNm: 310, cargoTonnes: 48_000}]);
  });

  it('stays queued when it is saved from a form that opened before the conflict', async () => {
    const form = phone.openReportForm(report.id);
    await phone.worker.flushQueue();

    await phone.saveReportForm(form);
    await phone.worker.flushQueue();

    expect(phone.queue.items).toMatchObject([
      {record: {distanceNm: 310}, failure: {code: 'version_conflict'}},
    ]);
  });
});

it('does not create a report again that was deleted after its response was lost', async () => {
  phone.network.nextDeliveries = ['lostResponse'];
  await phone.worker.flushQueue();
  fleet.callApi(fleet.admin, 'DELETE', `/noon-reports/${report.id}`);

  await phone.worker.flushQueue();

  expect(phone.queue.items).toMatchObject([{failure: {code: 'id_conflict'}}]);
});
