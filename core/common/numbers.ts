/** Never returns −0, which is formatted as "-0" and is not deeply equal to a stored 0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const roundedValue = Math.round(value * scale) / scale;
  return roundedValue === 0 ? 0 : roundedValue;
}

/** Rounds to 9 decimals, far below any reported precision, so that 0.1 + 0.2 gives 0.3. */
export function removeFloatingPointError(value: number): number {
  return Number.isInteger(value) ? value : roundToDecimals(value, 9);
}

/** Sums `getValue` over `items` and removes the floating-point error of the result. */
export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) {
    total += getValue(item);
  }
  return removeFloatingPointError(total);
}

export function convertToKilograms(tonnes: number): number {
  return Math.round(tonnes * 1000);
}
