import {countMissingDays} from './calendarDays';
import {getUtcYear} from '../../../../core/common/time';
import type {YearResult} from '../../../../core/compliance/complianceSchemas';
import type {FuelNameLookup} from '../../../api/cachedQueries';
import {formatCount} from '../../../utils/numberFormat';

export function hasYearEnded({year, calculatedAt}: YearResult): boolean {
  return getUtcYear(calculatedAt) > year;
}

/**
 * Returns a sentence for each defect of the year as a whole. Findings belong to single reports, so a
 * year can have these defects and no finding.
 */
export function listCompletenessWarnings(
  result: YearResult,
  getFuelName: FuelNameLookup,
): string[] {
  const missingDayCount = countMissingDays(result);
  const balanceWarnings = result.dcs.fuelBalances
    .filter(balance => !balance.isBalanced)
    .map(({fuelType}) => `${getFuelName(fuelType)} does not balance over the year.`);
  return missingDayCount > 0
    ? [`${formatCount(missingDayCount, 'day has', 'days have')} no report.`, ...balanceWarnings]
    : balanceWarnings;
}
