import {parseUtc} from '../../../core/common/time';
import type {Vessel} from '../../api/generated';

/** Last year's DCS data is due on 31 March. */
const LAST_CLOSING_MONTH = 3;

/** Returns last year while the vessel still has to close it, and otherwise the current year. */
export function getDefaultYear(
  {firstDataYear, lockedYears}: Pick<Vessel, 'firstDataYear' | 'lockedYears'>,
  currentTime: string,
): number {
  const date = parseUtc(currentTime);
  const lastYear = date.year() - 1;
  const isClosingLastYear =
    date.month() + 1 <= LAST_CLOSING_MONTH &&
    firstDataYear !== null &&
    firstDataYear <= lastYear &&
    !lockedYears.includes(lastYear);
  return isClosingLastYear ? lastYear : date.year();
}
