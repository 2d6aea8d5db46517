import type {FleetTotals, YearFigures} from './complianceSchemas.ts';
import {assessCii, type RatedVessel} from '../cii/ciiRating.ts';
import type {CiiReferenceTable} from '../cii/ciiReferenceSchemas.ts';
import {CII_RATINGS} from '../cii/ciiSchemas.ts';
import {sumBy} from '../common/numbers.ts';
import {calculateTaxableEmissions} from '../ets/calculateEts.ts';
import {calculateCo2Tonnes} from '../factors/co2.ts';
import type {EmissionFactor} from '../factors/factorSchemas.ts';
import type {YearSummary} from '../totals/aggregateVesselYear.ts';
import {sumTonnes} from '../totals/fuelSums.ts';

export interface ReferenceTables {
  factors: readonly EmissionFactor[];
  ciiReference: CiiReferenceTable;
}

/** Calls the same functions as `calculateYearResult`, so the two always agree. */
export function calculateYearFigures(
  vessel: RatedVessel,
  summary: YearSummary,
  {factors, ciiReference}: ReferenceTables,
): YearFigures {
  const ets = calculateTaxableEmissions(vessel, summary, factors);
  const cii = assessCii(vessel, summary, factors, ciiReference.rows);
  return {
    year: summary.year,
    hasData: summary.reportCount > 0,
    findingCount: summary.findingCount,
    co2Tonnes: calculateCo2Tonnes(summary.fuels, factors),
    fuelTonnes: sumTonnes(summary.fuels),
    distanceNm: summary.distanceNm,
    isEtsInScope: ets.isInScope,
    etsTaxableTonnes: ets.taxableTonnes,
    ciiStatus: cii.status,
    isCiiIndicative: cii.isIndicative,
    attainedCii: cii.attainedCii,
    requiredCii: cii.requiredCii,
    ciiRating: cii.rating,
  };
}

export function calculateFleetTotals(rows: readonly YearFigures[]): FleetTotals {
  return {
    co2Tonnes: sumBy(rows, row => row.co2Tonnes),
    etsTaxableTonnes: sumBy(rows, row => row.etsTaxableTonnes),
    fuelTonnes: sumBy(rows, row => row.fuelTonnes),
    distanceNm: sumBy(rows, row => row.distanceNm),
    ratings: CII_RATINGS.map(rating => ({
      rating,
      vesselCount: rows.filter(row => row.ciiRating === rating).length,
    })),
  };
}
