import type {YearResult} from './complianceSchemas.ts';
import {countReportedDays, listConsumers} from '../dcs/calculateDcs.ts';
import type {DcsConsumer} from '../dcs/dcsSchemas.ts';
import type {VesselYearTotals} from '../totals/aggregateVesselYear.ts';
import {sumTonnes} from '../totals/fuelSums.ts';

const ACTIVITY_KEYS = [
  'distanceUnderWayNm',
  'distanceNotUnderWayNm',
  'hoursUnderWay',
  'ladenDistanceNm',
  'transportWorkTonneNm',
  'shorePowerKwh',
] as const;

function areRowsEqual(left: unknown[][], right: unknown[][]): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function listFuelRows(fuelType: string, consumers: readonly DcsConsumer[]): unknown[][] {
  return consumers.map(use => [fuelType, use.consumer, use.tonnes, use.notUnderWayTonnes]);
}

/**
 * Returns whether the vessel's log now gives other tonnes, miles, hours, reported days or ETS shares
 * than the `snapshot` of its lock. Edits of particulars or reference tables do not count, and neither
 * does closing a voyage at its planned port.
 */
export function hasChangedSinceLock(snapshot: YearResult, totals: VesselYearTotals): boolean {
  const {dcs, ets} = snapshot;
  const hasSameActivity =
    ACTIVITY_KEYS.every(key => dcs[key] === totals[key]) &&
    dcs.reportedDayCount === countReportedDays(totals);
  const hasSameFuel = areRowsEqual(
    dcs.fuels.flatMap(({fuelType, consumers}) => listFuelRows(fuelType, consumers)),
    totals.summary.fuels.flatMap(({fuelType}) =>
      listFuelRows(fuelType, listConsumers(totals, fuelType)),
    ),
  );
  const hasSameEtsShares = areRowsEqual(
    ets.voyages.map(leg => [leg.category, leg.scopeFactor, leg.fuelTonnes]),
    totals.etsLegs.map(leg => [leg.category, leg.scopeFactor, sumTonnes(leg.fuelConsumptions)]),
  );
  return !hasSameActivity || !hasSameFuel || (ets.isInScope && !hasSameEtsShares);
}
