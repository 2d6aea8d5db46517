import {
  assessCii,
  calculateAttainedCii,
  calculateRequirement,
  CII_FIRST_YEAR,
  type CiiAssessment,
  findReferenceRow,
  getRating,
  type RatedVessel,
} from './ciiRating.ts';
import type {CiiReferenceRow, CiiReferenceTable} from './ciiReferenceSchemas.ts';
import {CII_RATINGS, type CiiResult, type CiiYearRating} from './ciiSchemas.ts';
import {calculateCo2Tonnes} from '../factors/co2.ts';
import type {EmissionFactor} from '../factors/factorSchemas.ts';
import type {VesselYearTotals} from '../totals/aggregateVesselYear.ts';

function calculateMarginPercent({attainedCii, rating, requirement}: CiiAssessment): number | null {
  const limit = rating && requirement?.ratingLimits[CII_RATINGS.indexOf(rating)];
  return limit && attainedCii ? Math.max(0, (limit / attainedCii - 1) * 100) : null;
}

/** MARPOL Annex VI, regulation 28.7. */
function getCorrectivePlanReason(
  {rating, isIndicative}: CiiAssessment,
  year: number,
  earlierYears: readonly CiiYearRating[],
): CiiResult['correctivePlanReason'] {
  if (isIndicative) {
    return null;
  }
  if (rating === 'E') {
    return 'rated_e';
  }
  const wasRatedD = (earlierYear: number): boolean =>
    earlierYear >= CII_FIRST_YEAR &&
    earlierYears.some(item => item.year === earlierYear && item.rating === 'D');
  return rating === 'D' && wasRatedD(year - 1) && wasRatedD(year - 2)
    ? 'rated_d_three_years'
    : null;
}

function projectRatings(
  {attainedCii, capacity}: CiiAssessment,
  row: CiiReferenceRow | undefined,
  baseYear: number,
): CiiYearRating[] {
  if (!row || attainedCii === null) {
    return [];
  }
  const years = Object.keys(row.reductionPercentByYear).map(Number);
  return years.flatMap(year => {
    const requirement = year > baseYear && calculateRequirement(row, capacity, year);
    if (!requirement) {
      return [];
    }
    const rating = getRating(attainedCii, requirement.ratingLimits);
    return {year, attainedCii, requiredCii: requirement.requiredCii, rating};
  });
}

export function calculateCii(
  vessel: RatedVessel,
  totals: VesselYearTotals,
  factors: readonly EmissionFactor[],
  reference: CiiReferenceTable,
  earlierYears: readonly CiiYearRating[] = [],
): CiiResult {
  const {year} = totals.summary;
  const assessment = assessCii(vessel, totals.summary, factors, reference.rows);
  return {
    ...assessment,
    referenceVersion: reference.version,
    marginPercent: calculateMarginPercent(assessment),
    correctivePlanReason: getCorrectivePlanReason(assessment, year, earlierYears),
    months: totals.months.map(({month, fuels, distanceNm}) => ({
      month,
      attainedCii: calculateAttainedCii(
        calculateCo2Tonnes(fuels, factors),
        assessment.capacity,
        distanceNm,
      ),
    })),
    earlierYears: [...earlierYears].sort((left, right) => left.year - right.year),
    projections: projectRatings(assessment, findReferenceRow(vessel, reference.rows), year),
  };
}
