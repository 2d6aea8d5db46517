import {
  formatLargeNumberInput,
  formatNumberInput,
  parseNumberText,
  readLargeNumberInput,
  readNumberInput,
} from './numberParsing';

describe('parseNumberText', () => {
  it.each([
    ['20.5', 20.5],
    ['20,5', 20.5],
    [' 20.50 ', 20.5],
    ['.5', 0.5],
    ['20.', 20],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['74 200', 74_200],
    ['74\u202f200,5', 74_200.5],
    ['74’200', 74_200],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1_234_567],
    ['−3', -3],
    ['２０', 20],
    ['٢٠٫٥', 20.5],
    ['14779e10', 14_779e10],
  ])('reads %j as %d with either decimal separator', (text, value) => {
    expect(parseNumberText(text, '.')).toEqual({status: 'valid', value});
    expect(parseNumberText(text, ',')).toEqual({status: 'valid', value});
  });

  it.each([
    ['74,200', '.'],
    ['74.200', ','],
  ])('returns ambiguous for %j when the decimal separator is %j', (text, separator) => {
    expect(parseNumberText(text, separator)).toEqual({status: 'ambiguous'});
  });

  it('reads three decimals after the phone’s own separator', () => {
    expect(parseNumberText('74,200', ',')).toEqual({status: 'valid', value: 74.2});
  });

  it.each(['abc', '1.2.3', '20 5', '1,23,4', '-', '.', '0x10', 'Infinity'])(
    'returns invalid for %j',
    text => {
      expect(parseNumberText(text, '.')).toEqual({status: 'invalid'});
    },
  );
});

describe('readLargeNumberInput', () => {
  it('does not read the displayed form of 74200 as a decimal on a phone with a decimal comma', () => {
    expect(readLargeNumberInput('74,200', ',')).toBe('74,200');
  });

  it('reads a prefilled value with three decimals back', () => {
    expect(readLargeNumberInput(formatLargeNumberInput(74.125, ','), ',')).toBe(74.125);
  });
});

describe('readNumberInput', () => {
  it('returns null, not 0, for blank text', () => {
    expect(readNumberInput('  ', '.')).toBeNull();
  });

  it.each(['.', ','])(
    'reads a prefilled value back when the decimal separator is %j',
    separator => {
      expect(readNumberInput(formatNumberInput(20.125, separator), separator)).toBe(20.125);
    },
  );
});
