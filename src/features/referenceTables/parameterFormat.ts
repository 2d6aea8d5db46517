import {formatNumber} from '../../utils/numberFormat';
import {type DecimalSeparator, formatNumberInput} from '../../utils/numberParsing';

const MAX_DECIMAL_COUNT = 9;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** An integer with six or more trailing zeros, which nobody can count at a glance. */
const TRAILING_ZEROS_PATTERN = /^(\d*[1-9])(0{6,})$/;

/** Formats a table value with the decimals that it was entered with. */
export function formatParameter(value: number, minDecimalCount = 0): string {
  const maxDecimalCount = Number.isInteger(value) ? minDecimalCount : MAX_DECIMAL_COUNT;
  return formatNumber(value, maxDecimalCount, minDecimalCount);
}

export function formatCo2Factor(co2Factor: number): string {
  return formatParameter(co2Factor, 3);
}

export function formatPercent(percent: number): string {
  return `${formatParameter(percent)}\u00a0%`;
}

/** Formats 14779e10 as "14,779 × 10¹⁰", with the digits that the IMO table prints. */
export function formatCoefficient(coefficient: number): string {
  const [, significand, zeros] = TRAILING_ZEROS_PATTERN.exec(String(coefficient)) ?? [];
  if (!zeros) {
    return formatParameter(coefficient);
  }
  const exponent = String(zeros.length).replace(/\d/g, digit =>
    SUPERSCRIPT_DIGITS.charAt(Number(digit)),
  );
  return `${formatParameter(Number(significand))}\u00a0×\u00a010${exponent}`;
}

/** Formats 14779e10 as "14779e10", which `readNumberInput` parses to the same number. */
export function formatCoefficientInput(
  coefficient: number | undefined,
  decimalSeparator: DecimalSeparator,
): string {
  const text = formatNumberInput(coefficient, decimalSeparator);
  const [, significand, zeros] = TRAILING_ZEROS_PATTERN.exec(text) ?? [];
  return zeros ? `${significand}e${zeros.length}` : text;
}
