import type {CiiRows} from './ciiRows';
import type {CiiReferenceRow} from '../../../../core/cii/ciiReferenceSchemas';
import {groupBy, removeDuplicates} from '../../../../core/common/collections';

export interface ReductionGroup {
  /** Undefined for the rows that have no factor for the year. */
  percent: number | undefined;
  rows: CiiReferenceRow[];
}

/** Returns each year that any row has a factor for, in ascending order. */
export function listReductionYears(rows: CiiRows): number[] {
  const years = rows.flatMap(row => Object.keys(row.reductionPercentByYear).map(Number));
  return removeDuplicates(years).sort((left, right) => left - right);
}

/** Groups `rows` by their factor for `year`, the largest group first. */
export function groupRowsByReduction(rows: CiiRows, year: number): ReductionGroup[] {
  return [...groupBy(rows, row => row.reductionPercentByYear[year])]
    .map(([percent, groupRows]) => ({percent, rows: groupRows}))
    .sort((left, right) => right.rows.length - left.rows.length);
}

/** Returns undefined unless every row has the same factor for `year`. */
export function findUniformReduction(rows: CiiRows, year: number): number | undefined {
  const groups = groupRowsByReduction(rows, year);
  return groups.length === 1 ? groups[0]?.percent : undefined;
}

export function setReduction(rows: CiiRows, year: number, percent: number): CiiReferenceRow[] {
  return rows.map(row => ({
    ...row,
    reductionPercentByYear: {...row.reductionPercentByYear, [year]: percent},
  }));
}

export function removeReduction(rows: CiiRows, year: number): CiiReferenceRow[] {
  return rows.map(row => {
    const reductionPercentByYear = {...row.reductionPercentByYear};
    delete reductionPercentByYear[year];
    return {...row, reductionPercentByYear};
  });
}
