import type {DcsConsumer, DcsFuel, DcsResult} from './dcsSchemas.ts';
import {getDayIndex, getUtcYear} from '../common/time.ts';
import {calculateCo2Tonnes, getEmissionFactor} from '../factors/co2.ts';
import type {EmissionFactor} from '../factors/factorSchemas.ts';
import {sumFuelTonnes} from '../noonReport/consumptionCheck.ts';
import {
  CONSUMERS,
  type FuelConsumption,
  type FuelQuantity,
} from '../noonReport/noonReportSchemas.ts';
import type {VesselYearTotals} from '../totals/aggregateVesselYear.ts';
import {sumTonnes} from '../totals/fuelSums.ts';
import type {VesselParticulars} from '../vessel/vesselSchemas.ts';

/** MARPOL Annex VI, regulation 27. */
export const DCS_MIN_GROSS_TONNAGE = 5000;

/** Returns the consumers that used `fuelType`, or any fuel when it is omitted. */
export function listConsumers(totals: VesselYearTotals, fuelType?: string): DcsConsumer[] {
  return CONSUMERS.map(consumer => {
    const isIncluded = (item: FuelConsumption): boolean =>
      item.consumer === consumer && (fuelType === undefined || item.fuelType === fuelType);
    return {
      consumer,
      tonnes: sumTonnes(totals.fuelConsumptions.filter(isIncluded)),
      notUnderWayTonnes: sumTonnes(totals.notUnderWayFuelConsumptions.filter(isIncluded)),
    };
  }).filter(({tonnes}) => tonnes > 0);
}

function calculateFuel(
  fuel: FuelQuantity,
  totals: VesselYearTotals,
  factors: readonly EmissionFactor[],
): DcsFuel {
  const {fuelType, tonnes} = fuel;
  const {name, co2Factor, ch4Factor, n2oFactor, version} = getEmissionFactor(factors, fuelType);
  return {
    fuelType,
    name,
    tonnes,
    notUnderWayTonnes: sumFuelTonnes(totals.notUnderWayFuelConsumptions, fuelType),
    co2Factor,
    ch4Factor,
    n2oFactor,
    factorVersion: version,
    co2Tonnes: calculateCo2Tonnes([fuel], factors),
    consumers: listConsumers(totals, fuelType),
  };
}

export function countReportedDays({dayStatuses}: VesselYearTotals): number {
  return dayStatuses.filter(status => status !== null).length;
}

/** A report can be up to 1 h in the future, so a reported day after today also counts. */
function countElapsedDays({summary, dayStatuses}: VesselYearTotals, currentTime: string): number {
  const todayIndex = getDayIndex(currentTime, summary.year);
  return dayStatuses.filter((status, dayIndex) => dayIndex <= todayIndex || status !== null).length;
}

/** A vessel that is not in scope still gets its totals, which the fleet report shows. */
export function calculateDcs(
  vessel: Pick<VesselParticulars, 'grossTonnage'>,
  totals: VesselYearTotals,
  factors: readonly EmissionFactor[],
  currentTime: string,
): DcsResult {
  const {year, fuels, distanceNm, reportCount} = totals.summary;
  return {
    isInScope: vessel.grossTonnage >= DCS_MIN_GROSS_TONNAGE,
    dueDate: `${year + 1}-03-31`,
    co2Tonnes: calculateCo2Tonnes(fuels, factors),
    fuelTonnes: sumTonnes(fuels),
    distanceNm,
    distanceUnderWayNm: totals.distanceUnderWayNm,
    distanceNotUnderWayNm: totals.distanceNotUnderWayNm,
    hoursUnderWay: totals.hoursUnderWay,
    ladenDistanceNm: totals.ladenDistanceNm,
    transportWorkTonneNm: totals.transportWorkTonneNm,
    shorePowerKwh: totals.shorePowerKwh,
    reportCount,
    reportedDayCount: countReportedDays(totals),
    elapsedDayCount: countElapsedDays(totals, currentTime),
    isYearEndCovered: totals.yearEndSplits.some(({report}) => getUtcYear(report.reportTime) > year),
    dayStatuses: totals.dayStatuses,
    fuels: fuels.map(fuel => calculateFuel(fuel, totals, factors)),
    consumers: listConsumers(totals),
    months: totals.months.map(month => ({
      ...month,
      fuelTonnes: sumTonnes(month.fuels),
      co2Tonnes: calculateCo2Tonnes(month.fuels, factors),
    })),
    fuelBalances: totals.fuelBalances,
    yearEndSplits: totals.yearEndSplits,
  };
}
