import {formatSizeBand} from './rowTexts';
import {buildRow} from './testing/buildRow';

it('ends each size band at the next row of the same ship type', () => {
  const rows = [
    buildRow({minCapacity: 100_000}),
    buildRow({minCapacity: 0}),
    buildRow({minCapacity: 65_000}),
    buildRow({shipType: 'tanker'}),
  ];

  expect(rows.map(row => formatSizeBand(row, rows))).toEqual([
    '100,000\u00a0dwt and above',
    'Under 65,000\u00a0dwt',
    '65,000 to under 100,000\u00a0dwt',
    'All sizes',
  ]);
});
