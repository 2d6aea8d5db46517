import type {YearResult} from './complianceSchemas.ts';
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

/**
 * Returns whether the vessel's log now gives other tonnes, miles, hours or ETS shares than the
 * `snapshot` of its lock. Edits of particulars or reference tables do not count, and neither does
 * closing a voyage at its planned port.
 */
export function hasChangedSinceLock(snapshot: YearResult, totals: VesselYearTotals): boolean {
  const {dcs, ets} = snapshot;
  const hasSameActivity = ACTIVITY_KEYS.every(key => dcs[key] === totals[key]);
  const hasSameFuel = areRowsEqual(
    dcs.fuels.flatMap(({fuelType, consumers}) =>
      consumers.map(({consumer, tonnes}) => [fuelType, consumer, tonnes]),
    ),
    totals.fuelConsumptions.map(({fuelType, consumer, tonnes}) => [fuelType, consumer, tonnes]),
  );
  const hasSameEtsShares = areRowsEqual(
    ets.voyages.map(leg => [leg.category, leg.scopeFactor, leg.fuelTonnes]),
    totals.etsLegs.map(leg => [leg.category, leg.scopeFactor, sumTonnes(leg.fuelConsumptions)]),
  );
  return !hasSameActivity || !hasSameFuel || (ets.isInScope && !hasSameEtsShares);
}
