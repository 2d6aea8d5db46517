import {buildVessel} from './builders.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from '../cii/defaultCiiReference.ts';
import {getYearStartTime} from '../common/time.ts';
import type {YearResult} from '../compliance/complianceSchemas.ts';
import type {ReferenceTables} from '../compliance/yearFigures.ts';
import {calculateYearResult, type YearResultInput} from '../compliance/yearResult.ts';
import {DEFAULT_EMISSION_FACTORS} from '../factors/defaultFactors.ts';
import {aggregateVesselYear} from '../totals/aggregateVesselYear.ts';
import type {VesselLog} from '../totals/logEntries.ts';

export const DEFAULT_TABLES: ReferenceTables = {
  factors: DEFAULT_EMISSION_FACTORS,
  ciiReference: {version: 1, rows: DEFAULT_CII_REFERENCE_ROWS},
};

/** Runs both calculation steps, by default for `buildVessel()` once `year` has ended. */
export function calculateResult(
  log: VesselLog,
  year: number,
  overrides: Partial<YearResultInput> = {},
): YearResult {
  return calculateYearResult({
    vessel: buildVessel(),
    totals: aggregateVesselYear(log, year),
    tables: DEFAULT_TABLES,
    earlierFigures: [],
    calculatedAt: getYearStartTime(year + 1),
    ...overrides,
  });
}
