import {formatNumber} from '../../utils/numberFormat';

const MAX_DECIMAL_COUNT = 9;

/** Formats an entered value, such as a factor, with all of its decimals. */
export function formatExactNumber(value: number, minDecimalCount = 0): string {
  // A CII coefficient can have 15 digits, which leaves a double no precision for decimals.
  const maxDecimalCount = Number.isInteger(value) ? minDecimalCount : MAX_DECIMAL_COUNT;
  return formatNumber(value, maxDecimalCount, minDecimalCount);
}
