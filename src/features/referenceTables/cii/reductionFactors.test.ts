import {
  findUniformReduction,
  listReductionYears,
  removeReduction,
  setReduction,
} from './reductionFactors';
import {buildRow} from './testing/buildRow';

const rows = [
  buildRow({reductionPercentByYear: {2025: 9, 2026: 11}}),
  buildRow({shipType: 'tanker', reductionPercentByYear: {2024: 7, 2025: 9, 2026: 15}}),
];

it('lists the years of all rows in ascending order', () => {
  expect(listReductionYears(rows)).toEqual([2024, 2025, 2026]);
});

describe('findUniformReduction', () => {
  it('returns the factor that all rows share', () => {
    expect(findUniformReduction(rows, 2025)).toBe(9);
  });

  it('returns undefined when the factors differ', () => {
    expect(findUniformReduction(rows, 2026)).toBeUndefined();
  });

  it('returns undefined when a row has no factor', () => {
    expect(findUniformReduction(rows, 2024)).toBeUndefined();
  });
});

it('sets one year in all rows and keeps the differences of other years', () => {
  expect(setReduction(rows, 2025, 10).map(row => row.reductionPercentByYear)).toEqual([
    {2025: 10, 2026: 11},
    {2024: 7, 2025: 10, 2026: 15},
  ]);
});

it('removes one year from all rows and keeps the differences of other years', () => {
  expect(removeReduction(rows, 2025).map(row => row.reductionPercentByYear)).toStrictEqual([
    {2026: 11},
    {2024: 7, 2026: 15},
  ]);
});
