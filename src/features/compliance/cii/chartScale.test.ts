import {
  buildLinePath,
  calculateChartDomain,
  getVerticalFraction,
  removeOverlappingLabels,
} from './chartScale';

const RATING_LIMITS = [3.2, 3.5, 3.94, 4.39];

describe('calculateChartDomain', () => {
  it('is not changed by an outlier', () => {
    const referenceValues = [...RATING_LIMITS, 3.9];

    expect(calculateChartDomain([3.6, 4.1, 380], referenceValues)).toEqual(
      calculateChartDomain([3.6, 4.1], referenceValues),
    );
  });

  it('extends beyond the outer rating limits, so that the A and E bands show', () => {
    const {min, max} = calculateChartDomain([3.7], [...RATING_LIMITS, 3.7]);

    expect(min).toBeLessThan(3.2);
    expect(max).toBeGreaterThan(4.39);
  });

  it('includes a month that is moderately above the rating limits', () => {
    expect(calculateChartDomain([3.7, 5.2], [...RATING_LIMITS, 3.9]).max).toBeGreaterThan(5.2);
  });

  it('includes every month of a vessel that is far above the rating limits all year', () => {
    expect(calculateChartDomain([11, 12, 14], [...RATING_LIMITS, 12]).max).toBeGreaterThan(14);
  });

  it.each([0, 7])('has a positive range when the only value is %d', value => {
    const {min, max} = calculateChartDomain([value], [value]);

    expect(max).toBeGreaterThan(min);
  });

  it('does not extend below 0', () => {
    expect(calculateChartDomain([0.1], [...RATING_LIMITS, 0.1]).min).toBe(0);
  });
});

describe('getVerticalFraction', () => {
  it.each([
    [380, 0],
    [5, 0.25],
    [1, 1],
  ])('maps %d to %d in the domain 2 to 6', (value, expectedFraction) => {
    expect(getVerticalFraction(value, {min: 2, max: 6})).toBe(expectedFraction);
  });
});

describe('buildLinePath', () => {
  it('starts a new segment after a null', () => {
    const points = [{x: 0, y: 5}, {x: 10, y: 6}, null, {x: 30, y: 7}];

    expect(buildLinePath(points)).toBe('M0 5 L10 6 M30 7');
  });
});

describe('removeOverlappingLabels', () => {
  it('measures the spacing from the last label that it kept', () => {
    const labels = [{y: 100}, {y: 93}, {y: 86}, {y: 80}];

    expect(removeOverlappingLabels(labels, 12)).toEqual([{y: 100}, {y: 86}]);
  });
});
