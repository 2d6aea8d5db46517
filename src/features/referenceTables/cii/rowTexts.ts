import {type CiiRows, listShipTypeRows, type ReferenceLine} from './ciiRows';
import type {CapacityBasis} from '../../../../core/cii/ciiReferenceSchemas';
import {SHIP_TYPE_LABELS} from '../../../utils/labels';
import {CAPACITY_UNITS} from '../../resultTexts/ciiTexts';
import {formatParameter} from '../parameterFormat';

export const CAPACITY_BASIS_LABELS: Record<CapacityBasis, string> = {
  dwt: 'Deadweight',
  gt: 'Gross tonnage',
};

/** "65,000 to under 100,000 dwt". The band ends where the ship type's next row begins. */
export function formatSizeBand(row: ReferenceLine, rows: CiiRows): string {
  const {shipType, minCapacity} = row;
  const unit = CAPACITY_UNITS[row.capacityBasis];
  const nextRow = listShipTypeRows(rows, shipType).find(other => other.minCapacity > minCapacity);
  const minText = formatParameter(minCapacity);
  if (!nextRow) {
    return minCapacity === 0 ? 'All sizes' : `${minText}\u00a0${unit} and above`;
  }
  const maxText = `${formatParameter(nextRow.minCapacity)}\u00a0${unit}`;
  return minCapacity === 0 ? `Under ${maxText}` : `${minText} to under ${maxText}`;
}

export function formatRowName(row: ReferenceLine, rows: CiiRows): string {
  return `${SHIP_TYPE_LABELS[row.shipType]} · ${formatSizeBand(row, rows)}`;
}

export function describeRowRemoval({shipType, minCapacity}: ReferenceLine, rows: CiiRows): string {
  return listShipTypeRows(rows, shipType).some(row => row.minCapacity < minCapacity)
    ? 'Its vessels will be rated by the row for the next smaller size.'
    : 'Its vessels will show “Reference data missing” and get no rating.';
}
