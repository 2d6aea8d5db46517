import {INITIAL_VERSION, type RecordItem} from './queueItems';
import {hasSameValues} from './recordChanges';
import type {ApiError, ApiErrorCode, NoonReport, Voyage} from '../api/generated';

/** Refusals that prove the values were not stored, and that a later edit may resolve. */
const VALUE_REFUSAL_CODES: readonly ApiErrorCode[] = [
  'validation_failed',
  'duplicate_report_time',
  'voyage_overlap',
  'has_reports',
  'period_locked',
];

export function getRecordToSend<Item extends RecordItem>(item: Item): Item['record'] {
  return item.earlierRecords[0] ?? item.record;
}

/** Returns `item` after the user saved `edit`, a later save of the same record. */
export function applyEdit<Item extends RecordItem>(item: Item, edit: Item): Item {
  const isRebased = (edit.base?.version ?? 0) > (item.base?.version ?? 0);
  if (item.failure?.code === 'version_conflict' && isRebased) {
    // The form showed the other person's version, so the edit starts from that one.
    return {...edit, sequence: item.sequence};
  }
  const wasRefused = item.failure !== null && VALUE_REFUSAL_CODES.includes(item.failure.code);
  const earlierRecords = wasRefused ? [] : [...item.earlierRecords, item.record];
  return {...item, earlierRecords, record: edit.record, failure: null};
}

/** Returns `item` after the server answered its request with `stored`, or null when it is done. */
export function applyConfirmation<Item extends RecordItem>(
  item: Item,
  stored: NoonReport | Voyage,
): Item | null {
  const sentRecord = getRecordToSend(item);
  const isStoredAsSent = hasSameValues<Item['record']>(stored, sentRecord);
  if (!item.base && !isStoredAsSent && stored.version === INITIAL_VERSION) {
    // A delayed request stored an earlier save, so this one still has to follow as a PATCH.
    return {...item, base: {version: stored.version, record: stored}};
  }
  if (item.earlierRecords.length === 0) {
    return null;
  }
  // If someone else has changed the record, the outdated version makes the next PATCH fail.
  const version = isStoredAsSent ? stored.version : (item.base?.version ?? INITIAL_VERSION);
  return {
    ...item,
    base: {version, record: sentRecord},
    earlierRecords: item.earlierRecords.slice(1),
  };
}

/** Returns `item` after the server refused its request. */
export function applyRefusal<Item extends RecordItem>(item: Item, failure: ApiError): Item {
  const isSuperseded = item.earlierRecords.length > 0 && VALUE_REFUSAL_CODES.includes(failure.code);
  return isSuperseded
    ? {...item, earlierRecords: item.earlierRecords.slice(1)}
    : {...item, failure};
}
