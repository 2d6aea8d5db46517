export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/**
 * Sums `getValue` over `items`. The result is rounded to 9 decimals, which removes binary
 * floating-point residue (0.1 + 0.2 gives 0.3) and is far below any reported precision.
 */
export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) {
    total += getValue(item);
  }
  return Number.isInteger(total) ? total : roundToDecimals(total, 9);
}

export function convertToKilograms(tonnes: number): number {
  return Math.round(tonnes * 1000);
}
