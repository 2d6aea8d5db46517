import type {AuditChange, AuditEntry} from '../../../api/generated';

export type ChangeTuple = [
  field: string,
  oldValue: AuditChange['oldValue'],
  newValue: AuditChange['newValue'],
];

/** By default, Ada Lindqvist's edit of a noon report. */
export function buildAuditEntry(
  overrides: Partial<AuditEntry>,
  changes: ChangeTuple[] = [],
): AuditEntry {
  return {
    id: 'entry-id',
    entity: 'noon_report',
    entityId: 'entity-id',
    action: 'update',
    vesselId: 'vessel-id',
    vesselName: 'Northern Tern',
    userId: 'user-id',
    userName: 'Ada Lindqvist',
    at: '2026-03-03T08:00:00.000Z',
    subject: '2026-03-02T12:00:00.000Z',
    changes: changes.map(([field, oldValue, newValue]) => ({field, oldValue, newValue})),
    ...overrides,
  };
}
