import {mergeChanges} from './mergeChanges';
import {INITIAL_VERSION, type RecordBase, type ReportItem, type VoyageItem} from './queueItems';
import {getChangedFields, hasSameValues} from './recordChanges';
import type {NoonReportRecord} from '../../core/noonReport/noonReportSchemas';
import type {VoyageRecord} from '../../core/voyage/voyageSchemas';
import type {ApiError, NoonReport, Voyage} from '../api/generated';

type SyncRecord = NoonReportRecord | VoyageRecord;

interface QueuedRecord<Record> {
  record: Record;
  base: RecordBase<Record> | null;
  failure: ApiError | null;
}

/** A record as the user sees it: the server's copy, overlaid with the phone's unsent save. */
export interface LocalRecord<
  Record,
  Stored = Record & {version: number},
  Item = QueuedRecord<Record>,
> {
  record: Record;
  stored: Stored | null;
  queueItem: Item | null;
}

export type LocalReport = LocalRecord<NoonReportRecord, NoonReport, ReportItem>;
export type LocalVoyage = LocalRecord<VoyageRecord, Voyage, VoyageItem>;

export function mergeQueueItems<
  Record extends SyncRecord,
  Stored extends Record,
  Item extends QueuedRecord<Record>,
>(storedRecords: readonly Stored[], items: readonly Item[]): LocalRecord<Record, Stored, Item>[] {
  const recordsById = new Map<string, LocalRecord<Record, Stored, Item>>();
  for (const stored of storedRecords) {
    if (!recordsById.has(stored.id)) {
      recordsById.set(stored.id, {record: stored, stored, queueItem: null});
    }
  }
  for (const queueItem of items) {
    const {record} = queueItem;
    const stored = recordsById.get(record.id)?.stored ?? null;
    recordsById.set(record.id, {record, stored, queueItem});
  }
  return [...recordsById.values()];
}

export interface EditStart<Record> {
  /** The values that the form opens with. */
  record: Record;
  /** What the user's changes are measured against. */
  base: RecordBase<Record>;
  /** After a version conflict, the fields that the other person changed, with their values. */
  conflictingChanges: Partial<Record> | null;
}

/** After a version conflict, the edit starts from the other person's version plus the user's changes. */
export function startEdit<Record extends SyncRecord>(
  local: LocalRecord<Record>,
): EditStart<Record> {
  const {record, stored, queueItem} = local;
  if (stored && queueItem?.base && queueItem.failure?.code === 'version_conflict') {
    const conflictingChanges = getChangedFields<Record>(queueItem.base.record, stored);
    return {
      record: mergeChanges<Record>(queueItem.base.record, record, stored),
      base: {version: stored.version, record: stored},
      conflictingChanges,
    };
  }
  const version = (queueItem ? queueItem.base?.version : stored?.version) ?? INITIAL_VERSION;
  return {record, base: {version, record}, conflictingChanges: null};
}

/**
 * Returns the base to save an edit with. The user's own earlier save may have reached the server while
 * the form was open; the newer version is taken only if it holds exactly the values that they saw.
 */
export function resolveEditBase<Record extends SyncRecord>(
  base: RecordBase<Record>,
  stored: (Record & {version: number}) | null | undefined,
): RecordBase<Record> {
  return stored && hasSameValues<Record>(stored, base.record)
    ? {...base, version: stored.version}
    : base;
}
