import {beforeEach, describe, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {createFleetAtSea, getBody} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {addHours} from '../../core/common/time.ts';
import {PORTS} from '../../core/testing/builders.ts';

const server = useTestServer();
let fleet, admin, report;

beforeEach(async () => {
  fleet = await createFleetAtSea(server);
  admin = fleet.admin;
  report = await fleet.addReport({reportTime: '2025-12-31T12:00:00Z'});
});

const patchReport = ({id}, changes) => admin.patch(`/noon-reports/${id}`, {version: 1, ...changes});
const patchVoyage = changes => admin.patch(`/voyages/${fleet.voyage.id}`, {version: 1, ...changes});
const putHfoFactor = changes =>
  admin.put('/factors', {factors: [{fuelType: 'HFO', name: 'HFO', co2Factor: 3.114, ...changes}]});

describe('a locked year', () => {
  let lock, snapshot;

  beforeEach(async () => {
    lock = await fleet.lockYear(2025);
    snapshot = await fleet.getCompliance(2025);
  });

  it('names who locked it and when', () => {
    expect(snapshot).toMatchObject({
      isLocked: true,
      lockedBy: admin.userId,
      lockedByName: 'Ada Admin',
      lockedAt: lock.lockedAt,
    });
  });

  it('is in the list of locks', async () => {
    expect(await getBody(admin.get('/locks?year=2025'))).toEqual([
      {...lock, vesselName: 'Northern Tern', isLocked: true, hasData: true},
    ]);
  });

  it.each([
    ['a new report', () => fleet.postReport({reportTime: '2025-12-20T12:00:00Z'})],
    ['a report edit', () => patchReport(report, {distanceNm: 1})],
    ['a report delete', () => admin.delete(`/noon-reports/${report.id}`)],
    ['moving a report out', () => patchReport(report, {reportTime: '2026-02-01T12:00:00Z'})],
    [
      'moving a report in',
      async () => patchReport(await fleet.addReport(), {reportTime: '2025-12-20T12:00:00Z'}),
    ],
    [
      'a new voyage',
      () =>
        fleet.postVoyage({
          departureTime: '2025-01-01T00:00:00Z',
          arrivalTime: '2025-01-09T00:00:00Z',
        }),
    ],
    ['a change of a departure', () => patchVoyage({departurePort: PORTS.lagos})],
    [
      'a change of a departure with an outdated version',
      () => patchVoyage({departurePort: PORTS.lagos, version: 9}),
    ],
    ['an arrival', () => patchVoyage({arrivalTime: '2025-12-31T20:00:00Z'})],
    ['a voyage delete', () => admin.delete(`/voyages/${fleet.voyage.id}`)],
    ["a change of a used fuel's CO₂ factor", () => putHfoFactor({co2Factor: 3})],
    ["a change of a used fuel's CH₄ factor", () => putHfoFactor({ch4Factor: 0})],
  ])('refuses %s', async (_name, sendRequest) => {
    await expectError(sendRequest(), 423, 'period_locked', {lockedYears: [2025]});
  });

  it.each([
    [
      "an edit of the vessel's tonnage",
      () => admin.patch(`/vessels/${fleet.vesselId}`, {grossTonnage: 4000, deadweightTonnes: 5000}),
    ],
    [
      "an edit of the vessel's identity",
      () =>
        admin.patch(`/vessels/${fleet.vesselId}`, {
          name: 'Renamed',
          imoNumber: '9456783',
          shipType: 'tanker',
        }),
    ],
    ['a new CII table', () => admin.put('/cii-reference', {rows: []})],
    ['a new name of a used fuel', () => putHfoFactor({name: 'Heavy fuel oil'})],
    [
      'an arrival at the planned port in the next year',
      () => patchVoyage({arrivalTime: '2026-01-10T00:00:00Z'}),
    ],
    [
      'a repeated lock',
      () => admin.put('/locks', {vesselId: fleet.vesselId, year: 2025, isLocked: true}),
    ],
  ])('keeps its result after %s', async (_name, sendRequest) => {
    const {vessels} = await fleet.getFleetReport(2025);

    await sendRequest().expect(200);

    expect(await fleet.getCompliance(2025)).toEqual(snapshot);
    expect((await fleet.getFleetReport(2025)).vessels).toEqual(vessels);
  });

  it.each([
    ['the report of 1 January', () => fleet.addReport({reportTime: '2026-01-01T12:00:00Z'})],
    ['a diversion', () => patchVoyage({arrivalPort: PORTS.hamburg}).expect(200)],
  ])('keeps its result and is marked as changed after %s', async (_name, changeYear) => {
    await changeYear();

    expect(await fleet.getCompliance(2025)).toEqual({...snapshot, hasChangedSinceLock: true});
    expect((await fleet.getFleetReport(2025)).vessels).toMatchObject([
      {hasChangedSinceLock: true, co2Tonnes: 62.28},
    ]);
  });

  it('keeps the voyages of its log after a diversion', async () => {
    await patchVoyage({arrivalPort: PORTS.hamburg}).expect(200);

    expect((await fleet.getLog(2025)).voyages).toMatchObject([{arrivalPort: PORTS.houston}]);
  });

  it('is no longer marked when the change is undone', async () => {
    const {id} = await fleet.addReport({reportTime: '2026-01-01T12:00:00Z'});

    await admin.delete(`/noon-reports/${id}`).expect(204);

    expect(await fleet.getCompliance(2025)).toEqual(snapshot);
  });

  it('takes in a change when it is unlocked and locked again', async () => {
    await fleet.addReport({reportTime: '2026-01-01T12:00:00Z'});

    await fleet.unlockYear(2025);
    await fleet.lockYear(2025);

    expect(await fleet.getCompliance(2025)).toMatchObject({
      hasChangedSinceLock: false,
      dcs: {fuelTonnes: 30},
    });
  });

  it('locks a voyage that departed in it once that voyage is closed', async () => {
    expect((await getBody(patchVoyage({arrivalTime: '2026-01-10T00:00:00Z'}))).status).toBe(
      'locked',
    );
  });

  it("lets a locked voyage take the next year's reports", async () => {
    await patchVoyage({arrivalTime: '2026-01-10T00:00:00Z'}).expect(200);

    await fleet.postReport({reportTime: '2026-01-09T12:00:00Z'}).expect(201);
  });

  it.each([undefined, '  '])('is not unlocked with the reason %j', async reason => {
    const request = admin.put('/locks', {
      vesselId: fleet.vesselId,
      year: 2025,
      isLocked: false,
      reason,
    });

    await expectFieldError(request, 'reason', 'too_small');
  });
});

it("refuses an earlier year's voyage delete that would move a locked report", async () => {
  await fleet.addVoyage({departureTime: '2024-11-01T00:00Z', arrivalTime: '2024-11-20T00:00Z'});
  const {id} = await fleet.addVoyage({
    departureTime: '2024-12-01T00:00Z',
    arrivalTime: '2024-12-30T00:00Z',
  });
  await fleet.addReport({voyageId: id, reportTime: '2025-01-03T12:00Z', status: 'at_berth'});
  await fleet.lockYear(2025);

  await expectError(admin.delete(`/voyages/${id}`), 423, 'period_locked', {lockedYears: [2025]});
});

it('refuses to lock a year that has not begun', async () => {
  await expectFieldError(
    admin.put('/locks', {vesselId: fleet.vesselId, year: 2100, isLocked: true}),
    'year',
    'time_in_future',
  );
});

describe('a lock in a race', () => {
  it('has every accepted report in its snapshot and refuses the others', async () => {
    const responses = [];
    let hourCount = 0;
    async function writeUntilRefused() {
      let response;
      do {
        response = await fleet.postReport({
          reportTime: addHours('2025-12-02T00:00:00Z', ++hourCount / 60),
        });
        responses.push(response);
      } while (response.status === 201);
    }

    await Promise.all([
      writeUntilRefused(),
      writeUntilRefused(),
      writeUntilRefused(),
      fleet.lockYear(2025),
    ]);

    const acceptedCount = responses.filter(({status}) => status === 201).length;
    expect(responses.filter(({status}) => status === 423)).toHaveLength(3);
    expect((await fleet.getCompliance(2025)).dcs.reportCount).toBe(1 + acceptedCount);
  });

  it('has a concurrent factor change in its snapshot or refuses it', async () => {
    for (let round = 1; round <= 10; round++) {
      await Promise.all([fleet.lockYear(2025), putHfoFactor({co2Factor: 3 + round / 100})]);

      const {factors} = await getBody(admin.get('/factors'));
      expect((await fleet.getCompliance(2025)).dcs.fuels[0].co2Factor).toBe(factors[0].co2Factor);
      await fleet.unlockYear(2025);
    }
  });
});
