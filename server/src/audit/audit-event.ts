import {type AuditFields, listChanges} from './audit-changes.ts';
import type {AuditRow} from './audit.repository.ts';
import type {Author} from '../common/actor.ts';

/** A write, as the record's fields before and after it. */
export interface AuditEvent extends Pick<
  AuditRow,
  'entity' | 'entityId' | 'subject' | 'subjectUserId'
> {
  vessel?: {id: string; name: string};
  before: AuditFields | null;
  after: AuditFields | null;
  /** Defaults to `create` when `before` is null, `delete` when `after` is, and otherwise `update`. */
  action?: AuditRow['action'];
}

function getDefaultAction({before, after}: AuditEvent): AuditRow['action'] {
  if (!before) {
    return 'create';
  }
  return after ? 'update' : 'delete';
}

export function buildAuditRow({companyId, userId}: Author, event: AuditEvent): AuditRow {
  const {vessel, before, after, action = getDefaultAction(event), ...identity} = event;
  return {
    ...identity,
    companyId,
    userId,
    action,
    vesselId: vessel?.id,
    vesselName: vessel?.name,
    changes: listChanges(before, after),
  };
}
