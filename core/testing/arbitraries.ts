import fc from 'fast-check';

import {buildLog, buildVessel, PORTS} from './builders.ts';
import {addHours, getYearStartTime} from '../common/time.ts';
import {CONSUMERS, REPORT_STATUSES} from '../noonReport/noonReportSchemas.ts';
import type {VesselLog} from '../totals/logEntries.ts';
import {ICE_CLASSES, SHIP_TYPES, type VesselParticulars} from '../vessel/vesselSchemas.ts';
import {ETS_EXEMPTIONS, type VoyageRecord} from '../voyage/voyageSchemas.ts';

const SEED = 9_074_729;
const RUN_COUNT = 200;

export function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
}

/** A quantity from 0 to `max` with three decimals. */
function createQuantityArbitrary(max: number): fc.Arbitrary<number> {
  return fc.option(fc.nat(max * 1000), {nil: 0}).map(thousandths => thousandths / 1000);
}

const fuelTypeArbitrary = fc.constantFrom('HFO', 'MDO_MGO', 'LNG', 'METHANOL');

const fuelQuantitiesArbitrary = fc.uniqueArray(
  fc.record({fuelType: fuelTypeArbitrary, tonnes: createQuantityArbitrary(2000)}),
  {selector: ({fuelType}) => fuelType, maxLength: 2},
);

/** Mostly multiples of 6, so that events coincide with midnight, each other and the 30 h limit. */
const intervalHoursArbitrary = fc.oneof(
  {weight: 15, arbitrary: fc.constantFrom(6, 12, 24, 24, 30, 36)},
  {weight: 1, arbitrary: fc.integer({min: 1, max: 80})},
);

const reportArbitrary = fc.record({
  intervalHours: intervalHoursArbitrary,
  status: fc.constantFrom(...REPORT_STATUSES),
  latitude: fc.integer({min: 40, max: 50}),
  distanceNm: createQuantityArbitrary(700),
  hoursSteamed: createQuantityArbitrary(30),
  cargoTonnes: createQuantityArbitrary(200_000),
  shorePowerKwh: fc.option(createQuantityArbitrary(20_000)),
  fuelConsumptions: fc.uniqueArray(
    fc.record({
      fuelType: fuelTypeArbitrary,
      consumer: fc.constantFrom(...CONSUMERS),
      tonnes: createQuantityArbitrary(100),
    }),
    {selector: ({fuelType, consumer}) => `${fuelType} ${consumer}`, maxLength: 4},
  ),
  remainingOnBoard: fuelQuantitiesArbitrary,
  bunkerings: fuelQuantitiesArbitrary,
});

const voyageArbitrary = fc.record({
  durationHours: intervalHoursArbitrary,
  stayHours: fc.option(intervalHoursArbitrary, {nil: 0}),
  arrivalPort: fc.constantFrom(...Object.values(PORTS)),
  isArrivalPortOfCall: fc.constantFrom(true, true, false),
  etsExemption: fc.oneof(
    {weight: 5, arbitrary: fc.constant(null)},
    {weight: 1, arbitrary: fc.constantFrom(...ETS_EXEMPTIONS)},
  ),
});

export interface LogSample {
  log: VesselLog;
  /** The two consecutive years that hold every report of `log`. */
  years: number[];
  /** One of `years`. */
  year: number;
}

/** A valid log that starts ten days before a New Year at which an ETS rule changes. */
export const logSampleArbitrary: fc.Arbitrary<LogSample> = fc
  .record({
    firstYear: fc.constantFrom(2023, 2025, 2030),
    yearIndex: fc.nat(1),
    isLastVoyageOpen: fc.boolean(),
    voyages: fc.array(voyageArbitrary, {minLength: 1, maxLength: 16, size: 'max'}),
    reports: fc.array(reportArbitrary, {maxLength: 35, size: 'max'}),
  })
  .map(({firstYear, yearIndex, isLastVoyageOpen, voyages, reports}) => {
    const startTime = addHours(getYearStartTime(firstYear + 1), -240);

    let departure: Pick<VoyageRecord, 'departurePort' | 'departureTime'> = {
      departurePort: PORTS.rotterdam,
      departureTime: startTime,
    };
    const timedVoyages = voyages.map(({durationHours, stayHours, ...fields}, index) => {
      const arrivalTime = addHours(departure.departureTime, durationHours);
      const isOpen = isLastVoyageOpen && index === voyages.length - 1;
      const voyage = {...departure, ...fields, arrivalTime: isOpen ? null : arrivalTime};
      departure = {
        departurePort: fields.arrivalPort,
        departureTime: addHours(arrivalTime, stayHours),
      };
      return voyage;
    });

    let reportTime = startTime;
    const timedReports = reports.map(({intervalHours, ...fields}) => {
      reportTime = addHours(reportTime, intervalHours);
      return {...fields, reportTime};
    });

    return {
      log: buildLog(timedVoyages, timedReports),
      years: [firstYear, firstYear + 1],
      year: firstYear + yearIndex,
    };
  });

export const vesselArbitrary: fc.Arbitrary<VesselParticulars> = fc
  .record({
    shipType: fc.constantFrom(...SHIP_TYPES),
    deadweightTonnes: fc.integer({min: 1000, max: 400_000}),
    grossTonnage: fc.constantFrom(4999, 5000, 32_000, 60_000),
    iceClass: fc.option(fc.constantFrom(...ICE_CLASSES)),
    mainEngineMethaneSlipPercent: fc.constantFrom(null, 0.2, 1.7),
    auxiliaryEngineMethaneSlipPercent: fc.constantFrom(null, 2.6),
  })
  .map(buildVessel);
