import type {CapacityBasis, CiiReferenceRow} from '../../../../core/cii/ciiReferenceSchemas';
import {
  DEFAULT_CII_REFERENCE_ROWS,
  DEFAULT_REDUCTION_PERCENT_BY_YEAR,
} from '../../../../core/cii/defaultCiiReference';
import {groupBy} from '../../../../core/common/collections';
import type {ShipType} from '../../../../core/vessel/vesselSchemas';

export type CiiRows = readonly CiiReferenceRow[];
export type RowKey = Pick<CiiReferenceRow, 'shipType' | 'minCapacity'>;
/** The part of a row that the row form edits. */
export type ReferenceLine = Omit<CiiReferenceRow, 'reductionPercentByYear'>;

export function findRow(rows: CiiRows, key: Partial<RowKey> = {}): CiiReferenceRow | undefined {
  return rows.find(row => row.shipType === key.shipType && row.minCapacity === key.minCapacity);
}

/** Sorted by `minCapacity`. */
export function listShipTypeRows(rows: CiiRows, shipType: ShipType | null): CiiReferenceRow[] {
  return rows
    .filter(row => row.shipType === shipType)
    .sort((left, right) => left.minCapacity - right.minCapacity);
}

export function findCapacityBasis(rows: CiiRows, shipType: ShipType): CapacityBasis | undefined {
  return rows.find(row => row.shipType === shipType)?.capacityBasis;
}

export function removeRow(rows: CiiRows, key: RowKey | undefined): CiiReferenceRow[] {
  const removedRow = findRow(rows, key);
  return rows.filter(row => row !== removedRow);
}

/** Returns the most common reduction factors of `shipType`, or of the table if it has no row. */
function getInheritedReductions(rows: CiiRows, shipType: ShipType): Record<string, number> {
  const shipTypeRows = listShipTypeRows(rows, shipType);
  const sourceRows = shipTypeRows.length > 0 ? shipTypeRows : rows;
  const groups = groupBy(sourceRows, row => JSON.stringify(row.reductionPercentByYear));
  const [largestGroup] = [...groups.values()].sort((left, right) => right.length - left.length);
  return largestGroup?.[0]?.reductionPercentByYear ?? DEFAULT_REDUCTION_PERCENT_BY_YEAR;
}

/**
 * Replaces the row `replacedKey` with `line`, or adds `line` without that key. A replaced row keeps
 * its reduction factors. Every row of the ship type takes the `capacityBasis` of `line`.
 */
export function upsertRow(
  rows: CiiRows,
  line: ReferenceLine,
  replacedKey?: RowKey,
): CiiReferenceRow[] {
  const {shipType, capacityBasis} = line;
  const replacedRow = findRow(rows, replacedKey);
  const updatedRows = replacedRow
    ? rows.map(row => (row === replacedRow ? {...row, ...line} : row))
    : [...rows, {...line, reductionPercentByYear: getInheritedReductions(rows, shipType)}];
  return updatedRows.map(row => (row.shipType === shipType ? {...row, capacityBasis} : row));
}

function serializeLine(line: ReferenceLine): string {
  const {capacityBasis, referenceCapacity, coefficientA, exponentC, ratingBoundaries} = line;
  return JSON.stringify([
    capacityBasis,
    referenceCapacity,
    coefficientA,
    exponentC,
    ratingBoundaries,
  ]);
}

export function isDefaultLine(line: ReferenceLine): boolean {
  const defaultRow = findRow(DEFAULT_CII_REFERENCE_ROWS, line);
  return defaultRow !== undefined && serializeLine(defaultRow) === serializeLine(line);
}

export function isDefaultTable(rows: CiiRows): boolean {
  const defaultReductions = JSON.stringify(DEFAULT_REDUCTION_PERCENT_BY_YEAR);
  return (
    rows.length === DEFAULT_CII_REFERENCE_ROWS.length &&
    rows.every(
      row => isDefaultLine(row) && JSON.stringify(row.reductionPercentByYear) === defaultReductions,
    )
  );
}
