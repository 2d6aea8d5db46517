import {isDefaultTable, removeRow, upsertRow} from './ciiRows';
import {setReduction} from './reductionFactors';
import {buildLine, buildRow} from './testing/buildRow';
import {
  DEFAULT_CII_REFERENCE_ROWS,
  DEFAULT_REDUCTION_PERCENT_BY_YEAR,
} from '../../../../core/cii/defaultCiiReference';

const smallBulk = buildRow({reductionPercentByYear: {2026: 20}});
const largeBulk = buildRow({minCapacity: 279_000});
const tanker = buildRow({shipType: 'tanker'});
const container = buildRow({shipType: 'container'});

describe('upsertRow', () => {
  it('keeps the reduction factors of a row whose minCapacity changes', () => {
    const rows = upsertRow([smallBulk, largeBulk], buildLine({minCapacity: 500}), smallBulk);

    expect(rows).toEqual([{...smallBulk, minCapacity: 500}, largeBulk]);
  });

  it('applies capacityBasis to all rows of the ship type and to no other', () => {
    const line = buildLine({capacityBasis: 'gt'});

    const rows = upsertRow([smallBulk, largeBulk, tanker], line, smallBulk);

    expect(rows.map(row => row.capacityBasis)).toEqual(['gt', 'gt', 'dwt']);
  });

  it('gives a new row the reduction factors of its ship type', () => {
    const rows = upsertRow([smallBulk, tanker, container], buildLine({minCapacity: 500}));

    expect(rows[3]?.reductionPercentByYear).toEqual({2026: 20});
  });

  it('gives the first row of a ship type the most common reduction factors', () => {
    const rows = upsertRow([smallBulk, tanker, container], buildLine({shipType: 'other'}));

    expect(rows[3]?.reductionPercentByYear).toEqual({2026: 11});
  });

  it('gives the first row of an empty table the default reduction factors', () => {
    const [row] = upsertRow([], buildLine());

    expect(row?.reductionPercentByYear).toEqual(DEFAULT_REDUCTION_PERCENT_BY_YEAR);
  });
});

describe('removeRow', () => {
  it('matches both shipType and minCapacity', () => {
    const rows = removeRow([smallBulk, largeBulk, tanker], {shipType: 'bulk', minCapacity: 0});

    expect(rows).toEqual([largeBulk, tanker]);
  });
});

describe('isDefaultTable', () => {
  const defaults = DEFAULT_CII_REFERENCE_ROWS;

  it('ignores the order of rows', () => {
    expect(isDefaultTable([...defaults].reverse())).toBe(true);
  });

  it.each([
    ['a removed row', removeRow(defaults, tanker)],
    ['a changed exponent', upsertRow(defaults, buildLine({exponentC: 0.6}), smallBulk)],
    ['an added year', setReduction(defaults, 2031, 25)],
  ])('returns false after %s', (_change, rows) => {
    expect(isDefaultTable(rows)).toBe(false);
  });
});
