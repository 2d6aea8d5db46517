/** A value is an outlier beyond this many times the range of the reference values. */
const OUTLIER_RANGE_FACTOR = 1.25;
/** The least range of the reference values, as a fraction of the highest. */
const MIN_RANGE_FRACTION = 0.3;
const PADDING_FRACTION = 0.18;

export interface ChartDomain {
  min: number;
  max: number;
}

/**
 * Returns a value range that holds `referenceValues` (the rating limits and the year's attained CII)
 * and each of `monthlyValues` that is near them. A month spent in port can be 100 times higher.
 */
export function calculateChartDomain(
  monthlyValues: readonly number[],
  referenceValues: readonly number[],
): ChartDomain {
  const low = Math.min(...referenceValues);
  const high = Math.max(...referenceValues);
  const referenceRange = high === 0 ? 1 : Math.max(high - low, high * MIN_RANGE_FRACTION);
  const tolerance = referenceRange * OUTLIER_RANGE_FACTOR;
  const inliers = monthlyValues.filter(
    value => value >= low - tolerance && value <= high + tolerance,
  );
  const min = Math.min(low, ...inliers);
  const max = Math.max(high, ...inliers);
  const padding = Math.max(max - min, referenceRange) * PADDING_FRACTION;
  return {min: Math.max(0, min - padding), max: max + padding};
}

/** Returns the distance of `value` from the top of the plot, from 0 to 1. An outlier is clamped. */
export function getVerticalFraction(value: number, {min, max}: ChartDomain): number {
  return Math.min(1, Math.max(0, (max - value) / (max - min)));
}

/** Returns an SVG path through `points` that is interrupted at each null. */
export function buildLinePath(points: readonly ({x: number; y: number} | null)[]): string {
  return points
    .flatMap((point, index) =>
      point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : [],
    )
    .join(' ');
}

/** Drops each label that is closer than `minSpacing` to the last one kept. */
export function removeOverlappingLabels<Label extends {y: number}>(
  labels: readonly Label[],
  minSpacing: number,
): Label[] {
  const keptLabels: Label[] = [];
  for (const label of labels) {
    const previousLabel = keptLabels.at(-1);
    if (!previousLabel || Math.abs(label.y - previousLabel.y) >= minSpacing) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}
