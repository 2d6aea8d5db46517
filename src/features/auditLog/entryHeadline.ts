import type {AuditAction, AuditEntry} from '../../api/generated';
import {formatPersonName} from '../../utils/labels';
import {formatFullDateTime} from '../../utils/timeFormat';

type Predicate = [verb: string, object: string];

const DEFAULT_VERBS: Record<AuditAction, string> = {
  create: 'added',
  update: 'edited',
  delete: 'deleted',
};

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getVerb({action}: AuditEntry, verbs: Partial<Record<AuditAction, string>> = {}): string {
  return verbs[action] ?? DEFAULT_VERBS[action];
}

function getMemberPredicate({action, entityId, userId, subject}: AuditEntry): Predicate {
  const name = formatPersonName(subject);
  switch (action) {
    case 'create':
      return ['joined', 'the company'];
    case 'update':
      return ['changed', `the access of ${name}`];
    case 'delete':
      return entityId === userId
        ? ['left', 'the company']
        : ['removed', `${name} from the company`];
  }
}

function getVesselPredicate(entry: AuditEntry): Predicate {
  const archiving = entry.changes.find(({field}) => field === 'isArchived');
  const update = archiving && (archiving.newValue ? 'archived' : 'restored');
  return [getVerb(entry, {update}), `the vessel ${entry.subject}`];
}

/** The subject is "Rotterdam → Santos", or the departure port alone. */
function getVoyagePredicate(entry: AuditEntry): Predicate {
  const hasArrived = entry.changes.some(
    ({field, oldValue}) => field === 'arrivalTime' && oldValue === null,
  );
  const route = entry.subject?.includes('→') ? entry.subject : `from ${entry.subject}`;
  return [
    getVerb(entry, hasArrived ? {update: 'closed'} : {create: 'opened'}),
    `the voyage ${route}`,
  ];
}

function getPredicate(entry: AuditEntry): Predicate {
  const subject = entry.subject ?? '';
  switch (entry.entity) {
    case 'company':
      return [getVerb(entry, {create: 'created'}), `the company ${subject}`];
    case 'member':
      return getMemberPredicate(entry);
    case 'invite':
      return [getVerb(entry, {create: 'created', delete: 'revoked'}), 'an invite code'];
    case 'reset_code':
      return ['issued', `a password reset code for ${formatPersonName(entry.subject)}`];
    case 'vessel':
      return getVesselPredicate(entry);
    case 'voyage':
      return getVoyagePredicate(entry);
    case 'noon_report':
      return [
        getVerb(entry, {create: 'filed'}),
        `the noon report of ${formatFullDateTime(subject)}`,
      ];
    case 'period_lock':
      return [getVerb(entry, {create: 'locked', delete: 'unlocked'}), subject];
    case 'emission_factor':
      return [getVerb(entry), `the fuel ${subject}`];
    case 'cii_reference':
      return ['saved', `version ${subject} of the CII reference table`];
    default:
      // An entity that a newer server added.
      return [getVerb(entry), 'a record'];
  }
}

/** "Ada Lindqvist closed the voyage Rotterdam → Santos" */
export function formatHeadline(entry: AuditEntry): string {
  const author = entry.userName ?? capitalizeText(formatPersonName(null));
  return [author, ...getPredicate(entry)].join(' ');
}

/** "Edited by Ada Lindqvist", for the history on the record's own screen. */
export function formatHistoryHeadline(entry: AuditEntry): string {
  const [verb] = getPredicate(entry);
  return `${capitalizeText(verb)} by ${formatPersonName(entry.userName)}`;
}
