import {
  noonReportPatchSchema,
  type NoonReportRecord,
} from '../../core/noonReport/noonReportSchemas';
import {voyagePatchSchema, type VoyageRecord} from '../../core/voyage/voyageSchemas';

type SyncRecord = NoonReportRecord | VoyageRecord;

/** The server assigns `version`, and assigns `voyageId` from the report's time. */
const REPORT_FIELDS = Object.keys(
  noonReportPatchSchema.omit({version: true, voyageId: true}).shape,
);
const VOYAGE_FIELDS = Object.keys(voyagePatchSchema.omit({version: true}).shape);

/** Serializes `value` so that the order of array items and object keys makes no difference. */
function serializeUnordered(value: unknown): string {
  if (Array.isArray(value)) {
    return `[${value.map(serializeUnordered).sort().join()}]`;
  }
  if (typeof value === 'object' && value !== null) {
    const members = Object.entries(value).map(
      ([key, item]) => `${key}:${serializeUnordered(item)}`,
    );
    return `{${members.sort().join()}}`;
  }
  return JSON.stringify(value);
}

/** Returns the editable fields of `after` whose value differs in `before`. */
export function getChangedFields<Record extends SyncRecord>(
  before: Record,
  after: Record,
): Partial<Record> {
  const editableFields = 'reportTime' in after ? REPORT_FIELDS : VOYAGE_FIELDS;
  const changedFields: Partial<Record> = {};
  for (const field in after) {
    if (
      editableFields.includes(field) &&
      serializeUnordered(before[field]) !== serializeUnordered(after[field])
    ) {
      changedFields[field] = after[field];
    }
  }
  return changedFields;
}

export function hasSameValues<Record extends SyncRecord>(left: Record, right: Record): boolean {
  return Object.keys(getChangedFields(left, right)).length === 0;
}
