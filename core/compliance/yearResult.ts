import type {YearFigures, YearResult} from './complianceSchemas.ts';
import type {ReferenceTables} from './yearFigures.ts';
import {calculateCii} from '../cii/calculateCii.ts';
import type {CiiYearRating} from '../cii/ciiSchemas.ts';
import {calculateDcs} from '../dcs/calculateDcs.ts';
import {calculateEts} from '../ets/calculateEts.ts';
import type {VesselYearTotals} from '../totals/aggregateVesselYear.ts';
import {type VesselParticulars, vesselParticularsSchema} from '../vessel/vesselSchemas.ts';

export interface YearResultInput {
  vessel: VesselParticulars;
  totals: VesselYearTotals;
  tables: ReferenceTables;
  /** The vessel's figures for the years before this one; for a locked year, its frozen figures. */
  earlierFigures: readonly YearFigures[];
  calculatedAt: string;
}

function listRatedYears(figures: readonly YearFigures[]): CiiYearRating[] {
  return figures.flatMap(({year, attainedCii, requiredCii, ciiRating}) =>
    ciiRating && attainedCii !== null && requiredCii !== null
      ? {year, attainedCii, requiredCii, rating: ciiRating}
      : [],
  );
}

export function calculateYearResult(input: YearResultInput): YearResult {
  const {vessel, totals, earlierFigures, calculatedAt} = input;
  const {factors, ciiReference} = input.tables;
  return {
    year: totals.summary.year,
    calculatedAt,
    hasData: totals.summary.reportCount > 0,
    // Parsing drops the fields of a full vessel that are not particulars.
    vessel: vesselParticularsSchema.parse(vessel),
    findings: totals.findings,
    dcs: calculateDcs(vessel, totals, factors, calculatedAt),
    ets: calculateEts(vessel, totals, factors),
    cii: calculateCii(vessel, totals, factors, ciiReference, listRatedYears(earlierFigures)),
  };
}
