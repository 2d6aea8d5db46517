import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {addVessel, createFleetAtSea, getBody} from './support/fleet.ts';
import {queryDatabase, useTestServer} from './support/test-server.ts';
import {addHours, getCurrentTime} from '../../core/common/time.ts';
import {buildConsumption} from '../../core/testing/builders.ts';

const TWO_FUELS = [buildConsumption(20), buildConsumption(2, 'MDO_MGO', 'auxiliary_engine')];
const server = useTestServer();
let fleet;

beforeEach(async () => {
  fleet = await createFleetAtSea(server);
});

const patchReport = ({id, version}, changes, client = fleet.admin) =>
  client.patch(`/noon-reports/${id}`, {version, ...changes});
const deleteReport = ({id}, client = fleet.admin) => client.delete(`/noon-reports/${id}`);

async function addNextVoyage() {
  await fleet.admin
    .patch(`/voyages/${fleet.voyage.id}`, {version: 1, arrivalTime: '2026-01-10T00:00:00Z'})
    .expect(200);
  return fleet.addVoyage({departureTime: '2026-02-01T00:00:00Z'});
}

describe('creating a report', () => {
  it('stores every field', async () => {
    const input = fleet.buildReport({
      latitude: -33.123456,
      distanceNm: 288.125,
      shorePowerKwh: 10_000_000,
      remarks: `Gdańsk's "barge" \\ 🚢`,
      photoIds: [randomUUID(), randomUUID()],
      fuelConsumptions: TWO_FUELS,
      remainingOnBoard: [{fuelType: 'HFO', tonnes: 0}],
      bunkerings: [{fuelType: 'MDO_MGO', tonnes: 80.001}],
    });

    await fleet.addReport(input);

    expect(await fleet.getReport(input.id)).toMatchObject({
      ...input,
      version: 1,
      createdByName: 'Ada Admin',
    });
  });

  it('gives 68.692 t CO₂ for 20 t HFO and 2 t MDO/MGO', async () => {
    expect((await fleet.addReport({fuelConsumptions: TWO_FUELS})).co2Tonnes).toBe(68.692);
  });

  it('converts a time with an offset to UTC', async () => {
    expect((await fleet.addReport({reportTime: '2026-03-02T12:00:00.25+08:00'})).reportTime).toBe(
      '2026-03-02T04:00:00.250Z',
    );
  });

  it('saves a consumption mismatch with a finding', async () => {
    await fleet.addReport({
      reportTime: '2026-03-01T12:00:00Z',
      remainingOnBoard: [{fuelType: 'HFO', tonnes: 500}],
    });

    const report = await fleet.addReport({remainingOnBoard: [{fuelType: 'HFO', tonnes: 475}]});

    expect(report.findings).toMatchObject([{kind: 'fuel_imbalance', differenceTonnes: -5}]);
  });

  it('accepts a fuel that the vessel does not list', async () => {
    await fleet.postReport({fuelConsumptions: [buildConsumption(1, 'LNG')]}).expect(201);
  });

  it('works for an archived vessel', async () => {
    await fleet.admin.patch(`/vessels/${fleet.vesselId}`, {isArchived: true}).expect(200);

    await fleet.postReport().expect(201);
  });

  it('stores a later voyage that had departed by the report time', async () => {
    const nextVoyage = await addNextVoyage();

    expect((await fleet.addReport({voyageId: fleet.voyage.id})).voyageId).toBe(nextVoyage.id);
  });

  it.each([
    ['distanceNm', 'too_big', {distanceNm: 701}],
    ['hoursSteamed', 'too_big', {hoursSteamed: 31}],
    ['latitude', 'too_small', {latitude: -91}],
    ['remarks', 'invalid_character', {remarks: '\0'}],
    ['reportTime', 'before_departure', {reportTime: '2025-12-01T00:00:00Z'}],
    ['reportTime', 'time_in_future', {reportTime: addHours(getCurrentTime(), 2)}],
    ['voyageId', 'unknown_voyage', {voyageId: randomUUID()}],
    ['fuelConsumptions.0.tonnes', 'too_small', {fuelConsumptions: [buildConsumption(-1)]}],
    [
      'fuelConsumptions.1',
      'duplicate_entry',
      {fuelConsumptions: [buildConsumption(1), buildConsumption(2)]},
    ],
    ['bunkerings.0.fuelType', 'unknown_fuel_type', {bunkerings: [{fuelType: 'COAL', tonnes: 1}]}],
  ])('refuses %s as %s', async (path, code, fields) => {
    await expectFieldError(fleet.postReport(fields), path, code);
  });

  it('assigns it by time when the voyage that it names was deleted', async () => {
    const {id: voyageId} = await addNextVoyage();
    await fleet.admin.delete(`/voyages/${voyageId}`).expect(204);

    expect((await fleet.addReport({voyageId})).voyageId).toBe(fleet.voyage.id);
  });

  it("refuses another vessel's voyage", async () => {
    const otherVessel = await addVessel(fleet.admin, {imoNumber: '9456783'});

    await expectFieldError(
      otherVessel.postReport({voyageId: fleet.voyage.id}),
      'voyageId',
      'unknown_voyage',
    );
  });

  it('refuses a second report at the same time', async () => {
    await fleet.addReport();

    await expectError(fleet.postReport(), 409, 'duplicate_report_time');
  });
});

describe('resending a report', () => {
  it('stores it once when the requests arrive together', async () => {
    const report = fleet.buildReport();

    const responses = await Promise.all([1, 2, 3].map(() => fleet.postReport(report)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
  });

  it('gives the stored report after a lock', async () => {
    const report = await fleet.addReport();
    await fleet.lockYear(2026);

    expect(await getBody(fleet.postReport({id: report.id}))).toEqual(report);
  });

  it('does not restore a deleted report', async () => {
    const report = await fleet.addReport();
    await deleteReport(report).expect(204);

    await expectError(fleet.postReport({id: report.id}), 409, 'id_conflict');
  });

  it("refuses another user's id", async () => {
    const {id} = await fleet.addReport();

    await expectError(fleet.postReport({id}, await fleet.addMember('officer')), 409, 'id_conflict');
  });
});

describe('updating a report', () => {
  it('replaces a list and keeps the other fields', async () => {
    const remainingOnBoard = [{fuelType: 'HFO', tonnes: 500}];
    const report = await fleet.addReport({fuelConsumptions: TWO_FUELS, remainingOnBoard});
    const fuelConsumptions = [buildConsumption(10, 'LFO')];

    expect(await getBody(patchReport(report, {fuelConsumptions}))).toMatchObject({
      fuelConsumptions,
      remainingOnBoard,
      co2Tonnes: 31.51,
      version: 2,
    });
  });

  it('moves it to the voyage of its new time', async () => {
    await addNextVoyage();

    const report = await getBody(
      patchReport(await fleet.addReport(), {reportTime: '2026-01-05T12:00:00Z'}),
    );

    expect(report).toMatchObject({voyageId: fleet.voyage.id, co2Tonnes: 62.28});
  });

  it('refuses a voyage that departed after it', async () => {
    const {id: voyageId} = await addNextVoyage();
    const report = await fleet.addReport({reportTime: '2026-01-05T12:00:00Z'});

    await expectFieldError(patchReport(report, {voyageId}), 'reportTime', 'before_departure');
  });

  it('replaces one photo with another', async () => {
    const report = await fleet.addReport({photoIds: [randomUUID()]});
    const photoId = randomUUID();

    expect((await getBody(patchReport(report, {photoIds: [photoId]}))).photoUrls).toEqual([
      `https://noonmark.test/media/${photoId}`,
    ]);
  });

  it("refuses another report's time", async () => {
    const {reportTime} = await fleet.addReport({reportTime: '2026-03-01T12:00:00Z'});

    await expectError(
      patchReport(await fleet.addReport(), {reportTime}),
      409,
      'duplicate_report_time',
    );
  });

  it('refuses an outdated version', async () => {
    const report = await fleet.addReport();
    await patchReport(report, {distanceNm: 1}).expect(200);

    await expectError(patchReport(report, {distanceNm: 2}), 409, 'version_conflict');
  });

  it('accepts a repeated patch in any list order after a lock', async () => {
    const report = await fleet.addReport();
    const updatedReport = await getBody(patchReport(report, {fuelConsumptions: TWO_FUELS}));
    await fleet.lockYear(2026);

    expect(await getBody(patchReport(report, {fuelConsumptions: TWO_FUELS.toReversed()}))).toEqual(
      updatedReport,
    );
  });
});

describe("an officer's edit", () => {
  let officer;

  beforeEach(async () => {
    officer = await fleet.addMember('officer');
  });

  async function addOwnReport(ageHours) {
    const report = await fleet.addReport({}, officer);
    await queryDatabase('update noon_reports set created_at = $2 where id = $1', [
      report.id,
      addHours(getCurrentTime(), -ageHours),
    ]);
    return report;
  }

  it('is accepted 71 h after the server received the report', async () => {
    await patchReport(await addOwnReport(71), {distanceNm: 1}, officer).expect(200);
  });

  it('is refused 73 h after the server received the report', async () => {
    const report = await addOwnReport(73);

    await expectError(patchReport(report, {distanceNm: 1}, officer), 403, 'edit_window_expired');
    await expectError(deleteReport(report, officer), 403, 'edit_window_expired');
  });

  it('can be made by an admin after 73 h', async () => {
    await patchReport(await addOwnReport(73), {distanceNm: 1}).expect(200);
  });

  it("is refused for another user's report", async () => {
    await expectError(
      patchReport(await fleet.addReport(), {distanceNm: 1}, officer),
      403,
      'forbidden',
    );
  });

  it('gets period_locked before the author check', async () => {
    const report = await fleet.addReport();
    await fleet.lockYear(2026);

    await expectError(patchReport(report, {distanceNm: 1}, officer), 423, 'period_locked');
  });
});
