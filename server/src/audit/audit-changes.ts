import type {AuditChange, AuditValue} from './audit.schemas.ts';

/** A record as flat, scalar fields. A missing field equals null. */
export type AuditFields = Record<string, AuditValue | undefined>;

/** `before` is null for a created record and `after` for a deleted one. */
export function listChanges(before: AuditFields | null, after: AuditFields | null): AuditChange[] {
  return Object.keys({...before, ...after})
    .map(field => ({field, oldValue: before?.[field] ?? null, newValue: after?.[field] ?? null}))
    .filter(({oldValue, newValue}) => oldValue !== newValue);
}

export function areFieldsEqual(left: AuditFields, right: AuditFields): boolean {
  return listChanges(left, right).length === 0;
}

export function prefixFields(prefix: string, fields: AuditFields): AuditFields {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [`${prefix}.${field}`, value]),
  );
}
