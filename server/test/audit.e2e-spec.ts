import {beforeEach, expect, it} from 'vitest';

import {createFleetAtSea, getBody} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../core/cii/defaultCiiReference.ts';
import {buildConsumption, PORTS} from '../../core/testing/builders.ts';

const server = useTestServer();
let fleet, admin;

beforeEach(async () => {
  fleet = await createFleetAtSea(server);
  admin = fleet.admin;
});

const getLatestEntry = async () => (await fleet.listAudit())[0];
const listEntities = entries => entries.map(entry => entry.entity);

it('records who changed which values of a report', async () => {
  const {id, reportTime} = await fleet.addReport();

  await admin
    .patch(`/noon-reports/${id}`, {
      version: 1,
      distanceNm: 280,
      fuelConsumptions: [buildConsumption(25)],
    })
    .expect(200);

  expect(await getLatestEntry()).toMatchObject({
    entity: 'noon_report',
    action: 'update',
    userName: 'Ada Admin',
    vesselName: 'Northern Tern',
    subject: reportTime,
    changes: [
      {field: 'distanceNm', oldValue: 300, newValue: 280},
      {field: 'fuelConsumptions.main_engine.HFO', oldValue: 20, newValue: 25},
    ],
  });
});

it("keeps a deleted report's history with its last values", async () => {
  const {id} = await fleet.addReport();

  await admin.delete(`/noon-reports/${id}`).expect(204);

  expect(await fleet.listAudit({entityId: id})).toMatchObject([
    {
      action: 'delete',
      changes: expect.arrayContaining([{field: 'distanceNm', oldValue: 300, newValue: null}]),
    },
    {action: 'create'},
  ]);
});

it('names a voyage by its ports', async () => {
  await admin
    .patch(`/voyages/${fleet.voyage.id}`, {
      version: 1,
      arrivalPort: {...PORTS.houston, name: 'Miami'},
    })
    .expect(200);

  expect(await getLatestEntry()).toMatchObject({
    subject: 'Rotterdam → Miami',
    changes: [{field: 'arrivalPort.name', oldValue: 'Houston', newValue: 'Miami'}],
  });
});

it('keeps the name of a deleted vessel', async () => {
  await admin.delete(`/vessels/${fleet.vesselId}`).expect(204);

  expect(await getLatestEntry()).toMatchObject({
    entity: 'vessel',
    action: 'delete',
    vesselName: 'Northern Tern',
  });
});

it('records the voyages that are deleted with a vessel', async () => {
  await admin.delete(`/vessels/${fleet.vesselId}`).expect(204);

  expect(await fleet.listAudit({entityId: fleet.voyage.id})).toMatchObject([
    {action: 'delete'},
    {action: 'create'},
  ]);
});

it('records an unlock with its reason', async () => {
  await fleet.lockYear(2025);
  await fleet.unlockYear(2025);

  expect(await getLatestEntry()).toMatchObject({
    entity: 'period_lock',
    subject: '2025',
    changes: [
      {field: 'isLocked', oldValue: true, newValue: false},
      {field: 'reason', newValue: 'Correction'},
    ],
  });
});

it('records a role change under the name of the member', async () => {
  const {userId} = await fleet.addMember('officer');

  await admin.patch(`/members/${userId}`, {role: 'viewer'}).expect(200);

  expect(await getLatestEntry()).toMatchObject({
    subject: 'Kari Berg',
    changes: [
      {field: 'role', oldValue: 'officer', newValue: 'viewer'},
      {field: 'vessels', oldValue: 'Northern Tern', newValue: null},
    ],
  });
});

it('records only the changed values of the CII table', async () => {
  const rows = DEFAULT_CII_REFERENCE_ROWS.with(0, {
    ...DEFAULT_CII_REFERENCE_ROWS[0],
    exponentC: 0.6,
  });

  await admin.put('/cii-reference', {rows}).expect(200);

  expect((await getLatestEntry()).changes).toEqual([
    {field: 'version', oldValue: 1, newValue: 2},
    {field: 'bulk.0.exponentC', oldValue: 0.622, newValue: 0.6},
  ]);
});

it('records invites and reset codes without their codes', async () => {
  const resetCode = await fleet.createResetCode(await fleet.addMember('viewer'));
  const invite = await fleet.createInvite('viewer');

  const entries = await fleet.listAudit({limit: 2});

  expect(listEntities(entries)).toEqual(['invite', 'reset_code']);
  expect(JSON.stringify(entries)).not.toMatch(new RegExp(`${invite.code}|${resetCode.code}`));
});

it('records nothing for an update that changes nothing', async () => {
  await admin.patch(`/vessels/${fleet.vesselId}`, {}).expect(200);

  expect((await getLatestEntry()).entity).toBe('voyage');
});

it('filters by vessel', async () => {
  expect(listEntities(await fleet.listAudit({vessel: fleet.vesselId}))).toEqual([
    'voyage',
    'vessel',
  ]);
});

it('continues from the cursor', async () => {
  const {nextCursor} = await getBody(admin.get('/audit?limit=2'));

  const page = await getBody(admin.get(`/audit?limit=2&cursor=${nextCursor}`));

  expect([listEntities(page.items), page.nextCursor]).toEqual([['member', 'company'], null]);
});
