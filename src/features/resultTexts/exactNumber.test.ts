import {formatExactNumber} from './exactNumber';

describe('formatExactNumber', () => {
  it.each([
    [0.00005, 0, '0.00005'],
    [2.75, 3, '2.750'],
    [3, 3, '3.000'],
    [999_999.999, 0, '999,999.999'],
    [14779e10, 0, '147,790,000,000,000'],
  ])('formats %d with minDecimalCount %d as %s', (value, minDecimalCount, expected) => {
    expect(formatExactNumber(value, minDecimalCount)).toBe(expected);
  });
});
