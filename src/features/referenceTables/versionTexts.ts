import type {CiiReferenceVersion, FactorVersion} from '../../api/generated';
import {formatPersonName} from '../../utils/labels';
import {formatDateTime} from '../../utils/timeFormat';

/** `hasDefaults` is false for a fuel that an admin added, whose version 1 has an author. */
export function describeVersionOrigin(
  {version, createdAt, createdByName}: CiiReferenceVersion | FactorVersion,
  hasDefaults = true,
): string {
  return version === 1 && hasDefaults
    ? 'IMO defaults'
    : `Saved by ${formatPersonName(createdByName)} on ${formatDateTime(createdAt)}`;
}

export const RECALCULATION_NOTE =
  'Results of unlocked years change at once. Locked years stay as they are.';
