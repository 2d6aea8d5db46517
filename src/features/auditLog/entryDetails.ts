import {describeUpdate, describeValue} from './changeSentences';
import {describeCiiReferenceChanges} from './ciiReferenceChanges';
import {findFieldFormat} from './fieldFormats';
import type {FuelNameLookup} from '../../api/cachedQueries';
import type {AuditChange, AuditEntry} from '../../api/generated';

const UNKNOWN_FIELD_TEXT = 'Update the app to see one more value.';

function describePhotoChange({oldValue, newValue}: AuditChange): string {
  if (oldValue === null) {
    return 'Photo added.';
  }
  return newValue === null ? 'Photo removed.' : 'Photo replaced.';
}

/** Whether the headline or another change of `entry` already says what `field` says. */
function isRedundant({field}: AuditChange, entry: AuditEntry): boolean {
  return (
    field === 'isLocked' ||
    (field === 'photoIds' && entry.changes.some(change => change.field === 'photoCount'))
  );
}

/** Returns one line for each changed field, or for each value of a created or deleted record. */
export function listEntryDetails(entry: AuditEntry, getFuelName: FuelNameLookup): string[] {
  if (entry.entity === 'cii_reference') {
    return describeCiiReferenceChanges(entry.changes);
  }
  const describeChange = entry.action === 'update' ? describeUpdate : describeValue;
  return entry.changes
    .filter(change => !isRedundant(change, entry))
    .map(change => {
      if (change.field === 'photoId' || change.field === 'photoIds') {
        return describePhotoChange(change);
      }
      const format = findFieldFormat(change.field, getFuelName);
      return format ? describeChange(change, format) : UNKNOWN_FIELD_TEXT;
    });
}
