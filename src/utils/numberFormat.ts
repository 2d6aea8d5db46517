const formatters = new Map<string, Intl.NumberFormat>();

/** Groups by thousands. Omits trailing zeros beyond `minDecimalCount`. */
export function formatNumber(
  value: number,
  maxDecimalCount = 0,
  minDecimalCount = maxDecimalCount,
): string {
  const key = `${minDecimalCount}-${maxDecimalCount}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', {
      minimumFractionDigits: minDecimalCount,
      maximumFractionDigits: maxDecimalCount,
    });
    formatters.set(key, formatter);
  }
  // Rounded here, half away from zero, because the platforms' formatters break ties differently.
  const scale = 10 ** maxDecimalCount;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return `${value < 0 && magnitude > 0 ? '−' : ''}${formatter.format(magnitude)}`;
}

export function formatTonnes(tonnes: number): string {
  return formatNumber(tonnes, 2);
}

export function formatHours(hours: number): string {
  return formatNumber(hours, 1);
}

export function formatCii(cii: number): string {
  return formatNumber(cii, 2);
}

/** Formats 0.5 as "50 %". */
export function formatShare(fraction: number): string {
  return `${formatNumber(fraction * 100, 1, 0)}\u00a0%`;
}

/** Formats a count with its noun: "1 vessel", "1,200 vessels". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
