import fc from 'fast-check';
import {expect, it} from 'vitest';

import {createFleet, createFleetAtSea, getBody} from './support/fleet.ts';
import {useTestServer} from './support/test-server.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../core/cii/defaultCiiReference.ts';
import {addHours, getYearStartTime} from '../../core/common/time.ts';
import {calculateYearResult} from '../../core/compliance/yearResult.ts';
import {DEFAULT_EMISSION_FACTORS} from '../../core/factors/defaultFactors.ts';
import {noonReportRecordSchema, REPORT_STATUSES} from '../../core/noonReport/noonReportSchemas.ts';
import {buildConsumption, buildVessel, PORTS} from '../../core/testing/builders.ts';
import {aggregateVesselYear} from '../../core/totals/aggregateVesselYear.ts';

const YEARS = [2023, 2024, 2025, 2026];
const TABLES = {
  factors: DEFAULT_EMISSION_FACTORS,
  ciiReference: {version: 1, rows: DEFAULT_CII_REFERENCE_ROWS},
};
const server = useTestServer();

// The times cluster around New Year, where one write affects several years.
const timeArbitrary = fc
  .tuple(fc.integer({min: 2024, max: 2026}), fc.noBias(fc.integer({min: -10, max: 10})))
  .map(([year, stepCount]) => addHours(getYearStartTime(year), stepCount * 6));

const reportArbitrary = fc.record({
  reportTime: timeArbitrary,
  remarks: fc.constantFrom(null, 'Gale'),
  status: fc.constantFrom(...REPORT_STATUSES),
  fuelConsumptions: fc
    .integer({min: 0, max: 40})
    .map(tonnes => [buildConsumption(tonnes), buildConsumption(1.5, 'LNG', 'boiler')]),
  remainingOnBoard: fc.array(fc.record({fuelType: fc.constant('HFO'), tonnes: fc.nat(500)}), {
    maxLength: 1,
  }),
});

const voyageArbitrary = fc
  .record({
    departureTime: timeArbitrary,
    departurePort: fc.constantFrom(PORTS.rotterdam, PORTS.houston),
    arrivalPort: fc.constantFrom(PORTS.hamburg, PORTS.lagos),
    isArrivalPortOfCall: fc.constantFrom(true, true, false),
    etsExemption: fc.constantFrom(null, null, null, 'small_island'),
  })
  .map(voyage => ({...voyage, arrivalTime: addHours(voyage.departureTime, 6)}));

const writeArbitrary = fc
  .tuple(
    fc.oneof(
      fc.record({path: fc.constant('/noon-reports'), fields: reportArbitrary}),
      fc.record({path: fc.constant('/voyages'), fields: voyageArbitrary}),
    ),
    fc.constantFrom('post', 'post', 'post', 'patch', 'delete'),
    fc.nat(1000),
  )
  .map(([target, method, index]) => ({...target, method, index}));

async function applyWrite(fleet, {path, method, fields, index}) {
  const {items} = await getBody(fleet.admin.get(path).query({vessel: fleet.vesselId}));
  // The oldest voyage is never changed, so that every report time has a voyage.
  const candidates = path === '/voyages' ? items.slice(0, -1) : items;
  const record = candidates[index % candidates.length];
  if (record && method !== 'post') {
    return fleet.admin[method](`${path}/${record.id}`, {version: record.version, ...fields});
  }
  return path === '/voyages' ? fleet.postVoyage(fields) : fleet.postReport(fields);
}

async function expectResultsOfWholeLog(fleet) {
  const [reports, voyages] = await Promise.all([
    fleet.listReports({limit: 500}),
    fleet.listVoyages({limit: 500}),
  ]);
  const log = {
    reports: reports.items.map(report => noonReportRecordSchema.parse(report)),
    voyages: voyages.items,
  };
  for (const {year, calculatedAt, dcs, ets, findings} of await Promise.all(
    YEARS.map(fleet.getCompliance),
  )) {
    const totals = aggregateVesselYear(log, year);
    const expected = calculateYearResult({
      vessel: buildVessel(),
      totals,
      tables: TABLES,
      earlierFigures: [],
      calculatedAt,
    });

    expect([dcs, ets, findings]).toEqual([expected.dcs, expected.ets, expected.findings]);
  }
}

async function expectFleetReportOfOwnResults(fleet) {
  for (const {year, dcs, ets, cii, findings} of await Promise.all(YEARS.map(fleet.getCompliance))) {
    expect((await fleet.getFleetReport(year)).vessels).toMatchObject([
      {
        co2Tonnes: dcs.co2Tonnes,
        etsTaxableTonnes: ets.taxableTonnes,
        ciiRating: cii.rating,
        findingCount: findings.length,
      },
    ]);
  }
}

it("equal the whole log's result and the fleet report after any sequence of writes", async () => {
  const property = fc.asyncProperty(
    fc.array(writeArbitrary, {minLength: 40, maxLength: 40}),
    async writes => {
      const fleet = await createFleet(server);
      await fleet.addVoyage({
        departureTime: '2023-06-01T00:00:00Z',
        arrivalTime: '2023-06-09T00:00:00Z',
      });
      for (const write of writes) {
        const {status} = await applyWrite(fleet, write);

        expect([200, 201, 204, 409]).toContain(status);
        await expectResultsOfWholeLog(fleet);
      }
      await expectFleetReportOfOwnResults(fleet);
    },
  );

  await fc.assert(property, {seed: 2026, numRuns: 6, endOnFailure: true});
});

it("equal the whole log's result after concurrent writes", async () => {
  const fleet = await createFleetAtSea(server);

  await Promise.all(
    Array.from({length: 30}, (_, day) =>
      fleet.addReport({reportTime: addHours('2025-12-17T12:00:00Z', day * 24)}),
    ),
  );

  await expectResultsOfWholeLog(fleet);
});
