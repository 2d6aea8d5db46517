export type DecimalSeparator = '.' | ',';

export type NumberParseResult =
  | {status: 'valid'; value: number}
  | {status: 'empty'}
  | {status: 'ambiguous'}
  | {status: 'invalid'};

const PLAIN_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
/** One separator before exactly three digits, as in "74,200". */
const SINGLE_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
/** Groups of three digits, then optional decimals after a different separator. */
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Converts the digits and signs of non-Latin keyboards to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .replace('−', '-')
    .trim();
}

/**
 * Parses a typed number. Both "20.5" and "20,5" are accepted. "74,200" is ambiguous unless the comma
 * is the phone's `decimalSeparator`. Omit that parameter for a value that is always below 1,000.
 */
export function parseNumberText(
  text: string,
  decimalSeparator?: DecimalSeparator,
): NumberParseResult {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') {
    return {status: 'empty'};
  }
  const separator = SINGLE_GROUP_PATTERN.exec(normalizedText)?.[1];
  if (decimalSeparator && separator && separator !== decimalSeparator) {
    return {status: 'ambiguous'};
  }
  if (PLAIN_PATTERN.test(normalizedText)) {
    return {status: 'valid', value: Number(normalizedText.replace(',', '.'))};
  }
  const [, integerPart, , decimals = '0'] = GROUPED_PATTERN.exec(normalizedText) ?? [];
  return integerPart
    ? {status: 'valid', value: Number(`${integerPart.replace(/[^\d-]/g, '')}.${decimals}`)}
    : {status: 'invalid'};
}

/**
 * Converts a number field's text to the input of a schema: the number, null when empty, or the text
 * itself when it is not a number, so that the schema rejects it and the message can name the cause.
 */
export function readNumberInput(
  text: string,
  decimalSeparator?: DecimalSeparator,
): number | string | null {
  const result = parseNumberText(text, decimalSeparator);
  if (result.status === 'valid') {
    return result.value;
  }
  return result.status === 'empty' ? null : text;
}

/** The inverse of `readNumberInput`, for prefilling a field. */
export function formatNumberInput(
  value: number | null | undefined,
  decimalSeparator: DecimalSeparator,
): string {
  return String(value ?? '').replace('.', decimalSeparator);
}

/**
 * `readNumberInput` for a quantity that is usually in the thousands. The app displays 74200 as
 * "74,200", so here that text is ambiguous on a phone with a decimal comma too.
 */
export function readLargeNumberInput(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | string | null {
  return parseNumberText(text, '.').status === 'ambiguous'
    ? text
    : readNumberInput(text, decimalSeparator);
}

/** The inverse of `readLargeNumberInput`. A fourth decimal makes "74,125" unambiguous. */
export function formatLargeNumberInput(
  value: number | null | undefined,
  decimalSeparator: DecimalSeparator,
): string {
  const text = formatNumberInput(value, decimalSeparator);
  return typeof readLargeNumberInput(text, decimalSeparator) === 'string' ? `${text}0` : text;
}
