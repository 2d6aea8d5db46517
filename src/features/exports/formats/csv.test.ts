import {parse} from 'papaparse';

import {encodeCsv} from './csv';
import {buildTonnesCell} from './exportDocument';

describe('encodeCsv', () => {
  it('starts with a byte order mark, so that Excel reads accents', () => {
    expect(encodeCsv([['Gdańsk']])).toBe('\ufeffGdańsk');
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1+1\nsecond line', '＝1+1'])(
    'prefixes the text %j with an apostrophe',
    text => {
      expect(parse(encodeCsv([[text, 'next']]), {newline: '\r\n'}).data).toEqual([
        [`'${text}`, 'next'],
      ]);
    },
  );

  it('writes a negative number without an apostrophe', () => {
    expect(encodeCsv([[-3.25]])).toBe('\ufeff-3.25');
  });

  it('keeps commas, quotes and line breaks inside one field', () => {
    const rows = [
      ['a', 'b'],
      ['Sea "rough", 6 Bft\nSlowed down', 'next'],
    ];

    expect(parse(encodeCsv(rows)).data).toEqual(rows);
  });

  it('writes the unrounded value of a formatted cell', () => {
    expect(encodeCsv([[buildTonnesCell(1234.5678)]])).toBe('\ufeff1234.5678');
  });

  it('writes null as an empty field and 0 as 0', () => {
    expect(encodeCsv([[null, 0]])).toBe('\ufeff,0');
  });

  it('pads short rows to the longest row', () => {
    expect(encodeCsv([['a'], ['b', 'c']])).toBe('\ufeffa,\r\nb,c');
  });
});
