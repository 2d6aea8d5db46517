import {beforeEach, describe, expect, it} from 'vitest';

import {addVessel, createFleet} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../core/cii/defaultCiiReference.ts';
import {buildConsumption, PORTS} from '../../core/testing/builders.ts';

const server = useTestServer();
let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
});

const patchVessel = changes => fleet.admin.patch(`/vessels/${fleet.vesselId}`, changes).expect(200);

describe("a vessel's year", () => {
  it('has no data without reports', async () => {
    expect(await fleet.getCompliance(2026)).toMatchObject({
      hasData: false,
      isLocked: false,
      cii: {status: 'no_data'},
    });
  });

  it('gives the DCS figures of four consecutive days', async () => {
    const buildGasOil = (tonnes, consumer = 'auxiliary_engine') =>
      buildConsumption(tonnes, 'MDO_MGO', consumer);
    const days = [
      ['at_sea', 300, 24, 50_000, [buildConsumption(24), buildGasOil(2)]],
      [
        'at_anchor',
        12,
        2,
        50_000,
        [buildGasOil(1, 'main_engine'), buildGasOil(2), buildGasOil(0.5, 'boiler')],
      ],
      ['at_berth', 0, 0, 0, [buildGasOil(1.5)], 1200],
      ['at_sea', 280, 22, 0, [buildConsumption(19)]],
    ];
    await fleet.addVoyage();
    for (const [index, day] of days.entries()) {
      const [status, distanceNm, hoursSteamed, cargoTonnes, fuelConsumptions, shorePowerKwh] = day;
      const reportTime = `2026-03-0${index + 2}T12:00:00Z`;
      await fleet.addReport({
        reportTime,
        status,
        distanceNm,
        hoursSteamed,
        cargoTonnes,
        fuelConsumptions,
        shorePowerKwh,
      });
    }

    expect((await fleet.getCompliance(2026)).dcs).toMatchObject({
      fuels: [
        {fuelType: 'HFO', tonnes: 43},
        {fuelType: 'MDO_MGO', tonnes: 7, notUnderWayTonnes: 5},
      ],
      co2Tonnes: 156.344,
      distanceNm: 592,
      distanceUnderWayNm: 580,
      hoursUnderWay: 46,
      ladenDistanceNm: 312,
      transportWorkTonneNm: 15_600_000,
      shorePowerKwh: 1200,
    });
  });

  it('leaves the scope when the gross tonnage falls to 4,999', async () => {
    await patchVessel({grossTonnage: 4999});

    expect(await fleet.getCompliance(2026)).toMatchObject({
      dcs: {isInScope: false},
      ets: {isInScope: false},
    });
  });

  it.each([
    [2025, 'houston', {inScopeCo2Tonnes: 550, taxableTonnes: 385}],
    [2026, 'hamburg', {inScopeCo2Tonnes: 1100, taxableTonnes: 1100}],
  ])('taxes 1,100 t CO₂ in %i from Rotterdam to %s', async (year, portName, expected) => {
    await fleet.addVoyage({departureTime: `${year}-03-01T00:00:00Z`, arrivalPort: PORTS[portName]});
    await fleet.addReport({
      reportTime: `${year}-03-02T00:00:00Z`,
      fuelConsumptions: [buildConsumption(800, 'METHANOL')],
    });

    expect((await fleet.getCompliance(year)).ets).toMatchObject(expected);
  });

  it('is rated C at once by a new reference line that equals its attained CII', async () => {
    await fleet.addVoyage();
    await fleet.addReport();
    const {attainedCii} = (await fleet.getCompliance(2026)).cii;
    const row = {
      ...DEFAULT_CII_REFERENCE_ROWS[0],
      coefficientA: attainedCii,
      exponentC: 0,
      reductionPercentByYear: {2026: 0},
    };

    await fleet.admin.put('/cii-reference', {rows: [row]}).expect(200);

    expect((await fleet.getCompliance(2026)).cii).toMatchObject({rating: 'C', referenceVersion: 2});
  });

  it('lists the frozen rating of an earlier locked year', async () => {
    await fleet.addVoyage({departureTime: '2024-03-01T00:00:00Z'});
    await fleet.addReport({reportTime: '2024-03-02T00:00:00Z'});
    await fleet.addReport({reportTime: '2025-03-02T00:00:00Z'});
    await fleet.lockYear(2024);

    await patchVessel({deadweightTonnes: 5000});

    expect((await fleet.getCompliance(2026)).cii.earlierYears).toMatchObject([
      {year: 2024, rating: 'A'},
      {year: 2025, rating: 'E'},
    ]);
  });
});

describe("a year's log", () => {
  let voyage, splitReport;

  beforeEach(async () => {
    voyage = await fleet.addVoyage({
      departureTime: '2025-12-30T00:00:00Z',
      arrivalTime: '2026-01-05T00:00:00Z',
    });
    await fleet.addReport({reportTime: '2025-12-31T06:00:00Z', remarks: 'Calm'});
    splitReport = await fleet.addReport({reportTime: '2026-01-01T06:00:00Z', remarks: 'Gale'});
    await fleet.addReport({reportTime: '2026-01-02T06:00:00Z'});
  });

  it("has each report's share in the year", async () => {
    const {entries, compliance} = await fleet.getLog(2025);

    expect([entries.map(entry => entry.yearFraction), compliance.dcs.fuelTonnes]).toEqual([
      [1, 0.75],
      35,
    ]);
  });

  it('has the remarks of whole and split reports', async () => {
    expect((await fleet.getLog(2025)).entries.map(({report}) => report.remarks)).toEqual([
      'Calm',
      'Gale',
    ]);
  });

  it("has only its reports' voyages", async () => {
    await fleet.addVoyage();

    expect((await fleet.getLog(2025)).voyages).toMatchObject([{id: voyage.id}]);
  });

  it('keeps a split report that was deleted after the lock', async () => {
    await fleet.lockYear(2025);
    const {entries} = await fleet.getLog(2025);

    await fleet.admin.delete(`/noon-reports/${splitReport.id}`).expect(204);

    expect((await fleet.getLog(2025)).entries).toEqual(entries);
  });
});

describe('the fleet report', () => {
  it('sums the vessels', async () => {
    for (const vessel of [
      fleet,
      await addVessel(fleet.admin, {imoNumber: '9456783', grossTonnage: 4000}),
    ]) {
      await vessel.addVoyage();
      await vessel.addReport();
    }

    expect((await fleet.getFleetReport(2026)).totals).toMatchObject({
      co2Tonnes: 124.56,
      etsTaxableTonnes: 31.14,
    });
  });

  it('lists an archived vessel only in a year with data', async () => {
    await fleet.addVoyage();
    await fleet.addReport();

    await patchVessel({isArchived: true});

    expect((await fleet.getFleetReport(2026)).vessels).toHaveLength(1);
    expect((await fleet.getFleetReport(2025)).vessels).toEqual([]);
  });
});
