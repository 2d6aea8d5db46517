import {CII_RATINGS} from '../../../core/cii/ciiSchemas';
import type {FleetReportRow} from '../../api/generated';
import {sortByName} from '../../utils/nameOrder';
import {CII_STATUS_TEXTS} from '../resultTexts/ciiTexts';

export type FleetColumn = 'name' | 'co2' | 'ets' | 'cii';

export interface FleetSort {
  column: FleetColumn;
  isDescending: boolean;
}

export const DEFAULT_SORT: FleetSort = {column: 'co2', isDescending: true};

/** Returns null for a vessel with no reports, whose emissions are unknown and not 0. */
export function getCo2Tonnes(row: FleetReportRow): number | null {
  return row.hasData ? row.co2Tonnes : null;
}

/** Returns null for a vessel with no reports, or outside the scope of EU ETS. */
export function getTaxableTonnes(row: FleetReportRow): number | null {
  return row.hasData && row.isEtsInScope ? row.etsTaxableTonnes : null;
}

/** Says why a figure of `row` is missing or is for information only. */
export function listFigureRemarks(row: FleetReportRow): string[] {
  return [
    row.hasData && !row.isEtsInScope && 'Not in scope of EU ETS',
    row.ciiStatus !== 'rated' && CII_STATUS_TEXTS[row.ciiStatus].title,
    row.ciiStatus === 'rated' && row.isCiiIndicative && 'Indicative rating',
  ].filter(remark => remark !== false);
}

function getRatingIndex({ciiRating}: FleetReportRow): number | null {
  return ciiRating && CII_RATINGS.indexOf(ciiRating);
}

const SORT_VALUE_GETTERS = {co2: getCo2Tonnes, ets: getTaxableTonnes, cii: getRatingIndex};

/** A second tap reverses the order. Names start from A, and figures from the highest or worst. */
export function getNextSort(sort: FleetSort, column: FleetColumn): FleetSort {
  return {column, isDescending: sort.column === column ? !sort.isDescending : column !== 'name'};
}

/** Rows without a value come last in both directions. Equal rows are in name order. */
export function sortFleetRows(
  rows: readonly FleetReportRow[],
  {column, isDescending}: FleetSort,
): FleetReportRow[] {
  const rowsByName = sortByName(rows);
  if (column === 'name') {
    return isDescending ? rowsByName.reverse() : rowsByName;
  }
  const getValue = SORT_VALUE_GETTERS[column];
  return rowsByName.sort((leftRow, rightRow) => {
    const [left, right] = [getValue(leftRow), getValue(rightRow)];
    if (left === null || right === null) {
      return Number(left === null) - Number(right === null);
    }
    return isDescending ? right - left : left - right;
  });
}
