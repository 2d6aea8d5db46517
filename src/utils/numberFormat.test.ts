import {formatCount, formatTonnes} from './numberFormat';

describe('formatTonnes', () => {
  it.each([
    [68.692, '68.69'],
    [19_077.6, '19,077.60'],
    [1865.325, '1,865.33'],
    [1.005, '1.01'],
    [-5, '−5.00'],
    [-0.001, '0.00'],
  ])('formats %d as %s', (tonnes, expected) => {
    expect(formatTonnes(tonnes)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [1, '1 vessel'],
    [1200, '1,200 vessels'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'vessel')).toBe(expected);
  });
});
