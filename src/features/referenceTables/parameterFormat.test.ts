import {formatCoefficient, formatCoefficientInput, formatParameter} from './parameterFormat';

it.each([
  [0.00005, '0.00005'],
  [0.3885, '0.3885'],
  [123_456_789_012, '123,456,789,012'],
])('formats the parameter %d as %s', (value, expected) => {
  expect(formatParameter(value)).toBe(expected);
});

it.each([
  [14779e10, '14,779 × 10¹⁰'],
  [14405e7, '14,405 × 10⁷'],
  [4600, '4,600'],
  [9.827, '9.827'],
])('formats the coefficient %d as %s', (coefficient, expected) => {
  expect(formatCoefficient(coefficient).replace(/\u00a0/g, ' ')).toBe(expected);
});

it('prefills a large coefficient in exponent notation', () => {
  expect(formatCoefficientInput(14779e10, ',')).toBe('14779e10');
});
