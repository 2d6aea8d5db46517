import {roundToDecimals, sumBy} from './numbers.ts';

describe('roundToDecimals', () => {
  it.each([
    [1.2344, 1.234],
    [1.2346, 1.235],
    [-1.2346, -1.235],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundToDecimals(value, 3)).toBe(expected);
  });

  it('never returns negative zero', () => {
    expect(roundToDecimals(-0.0001, 3)).toBe(0);
  });
});

describe('sumBy', () => {
  it('removes floating-point error', () => {
    expect(sumBy([0.1, 0.2], value => value)).toBe(0.3);
  });
});
