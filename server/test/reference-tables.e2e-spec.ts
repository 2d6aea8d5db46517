import {beforeEach, describe, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {createFleetAtSea, getBody} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../core/cii/defaultCiiReference.ts';
import {DEFAULT_EMISSION_FACTORS} from '../../core/factors/defaultFactors.ts';
import {buildConsumption} from '../../core/testing/builders.ts';

const server = useTestServer();
let fleet, admin;

beforeEach(async () => {
  fleet = await createFleetAtSea(server);
  admin = fleet.admin;
});

describe('emission factors', () => {
  const CHANGED_HFO = {fuelType: 'HFO', name: 'HFO', co2Factor: 3};
  const putFactors = async (...factors) =>
    (await getBody(admin.put('/factors', {factors}))).factors;

  it('start as the defaults', async () => {
    expect((await getBody(admin.get('/factors'))).factors).toMatchObject(DEFAULT_EMISSION_FACTORS);
  });

  it('get no new version when they are sent unchanged', async () => {
    expect(await putFactors(...DEFAULT_EMISSION_FACTORS)).toMatchObject(DEFAULT_EMISSION_FACTORS);
  });

  it("give a new fuel HFO's CH₄ and N₂O factors", async () => {
    const factors = await putFactors({fuelType: 'B30', name: 'Biodiesel', co2Factor: 2.2});

    expect(factors.at(-1)).toMatchObject({
      fuelType: 'B30',
      ch4Factor: 0.00005,
      n2oFactor: 0.00018,
      version: 1,
    });
  });

  it('keep the CH₄ and N₂O factors that a change omits', async () => {
    const factors = await putFactors({fuelType: 'LNG', name: 'LNG', co2Factor: 2.7});

    expect(factors[3]).toMatchObject({
      co2Factor: 2.7,
      ch4Factor: 0,
      n2oFactor: 0.00011,
      version: 2,
    });
  });

  it.each(['NULL', '__proto__', 'B30 "bio", {a}\\b'])(
    'carry the fuelType %j through a vessel and a lock',
    async fuelType => {
      await putFactors({fuelType, name: 'Biodiesel', co2Factor: 2});
      const vessel = await getBody(
        admin.patch(`/vessels/${fleet.vesselId}`, {fuelTypes: [fuelType]}),
      );
      await fleet.addReport({fuelConsumptions: [buildConsumption(1, vessel.fuelTypes[0])]});
      await fleet.lockYear(2026);

      expect((await putFactors()).at(-1)).toMatchObject({fuelType, lockedYears: [2026]});
    },
  );

  it('change an unlocked result at once', async () => {
    await fleet.addReport();

    await putFactors(CHANGED_HFO);

    expect((await fleet.getCompliance(2026)).dcs.fuels).toMatchObject([
      {co2Tonnes: 60, factorVersion: 2},
    ]);
  });

  it('can be changed for a fuel that no locked year used', async () => {
    await fleet.addReport({
      fuelConsumptions: [buildConsumption(5, 'LFO'), buildConsumption(0, 'HFO')],
    });
    await fleet.lockYear(2026);

    expect((await putFactors(CHANGED_HFO))[0]).toMatchObject({co2Factor: 3, lockedYears: []});
  });

  it('keep their earlier versions', async () => {
    await putFactors(CHANGED_HFO);

    expect((await getBody(admin.get('/factors/versions'))).slice(0, 2)).toMatchObject([
      {version: 2, co2Factor: 3, createdByName: 'Ada Admin'},
      {version: 1, co2Factor: 3.114, createdByName: null},
    ]);
  });

  it("refuse another fuel's name in any letter case", async () => {
    const factors = [{fuelType: 'B30', name: 'METHANOL', co2Factor: 2.2}];

    await expectFieldError(admin.put('/factors', {factors}), 'factors.0.name', 'duplicate_entry');
  });

  it('are limited to 100 fuels in all', async () => {
    const factors = Array.from({length: 92}, (_, index) => ({
      fuelType: `F${index}`,
      name: 'Fuel',
      co2Factor: 1,
    }));

    await expectFieldError(admin.put('/factors', {factors}), 'factors', 'too_big');
  });
});

describe('the CII reference table', () => {
  const rows = [{...DEFAULT_CII_REFERENCE_ROWS[0], coefficientA: 5000}];

  it('starts as the defaults', async () => {
    expect(await getBody(admin.get('/cii-reference'))).toMatchObject({
      version: 1,
      rows: DEFAULT_CII_REFERENCE_ROWS,
    });
  });

  it('is replaced whole by a new version', async () => {
    await admin.put('/cii-reference', {rows}).expect(200);

    expect(await getBody(admin.get('/cii-reference'))).toMatchObject({version: 2, rows});
  });

  it('lists its versions newest first', async () => {
    await admin.put('/cii-reference', {rows}).expect(200);

    expect(await getBody(admin.get('/cii-reference/versions'))).toMatchObject([
      {version: 2, createdByName: 'Ada Admin'},
      {version: 1},
    ]);
  });

  it('serves an earlier version', async () => {
    await admin.put('/cii-reference', {rows}).expect(200);

    expect((await getBody(admin.get('/cii-reference?version=1'))).rows).toEqual(
      DEFAULT_CII_REFERENCE_ROWS,
    );
  });

  it('refuses an edit of an outdated version', async () => {
    await admin.put('/cii-reference', {rows, baseVersion: 1}).expect(200);

    await expectError(
      admin.put('/cii-reference', {rows: [], baseVersion: 1}),
      409,
      'version_conflict',
    );
  });

  it('answers not_found for an unknown version', async () => {
    await expectError(admin.get('/cii-reference?version=2'), 404, 'not_found');
  });

  it('refuses boundaries that do not ascend', async () => {
    const request = admin.put('/cii-reference', {
      rows: [{...rows[0], ratingBoundaries: [0.9, 0.8, 1.1, 1.2]}],
    });

    await expectFieldError(request, 'rows.0.ratingBoundaries.1', 'boundaries_not_ascending');
  });
});
