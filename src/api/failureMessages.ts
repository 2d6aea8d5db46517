import {Keyboard} from 'react-native';
import {toast} from 'sonner-native';

import {type Failure, isApiError, type QueryError} from './failure';
import type {VoyageRoute} from './generated';
import {EDIT_WINDOW_HOURS} from '../../core/permissions/permissions';
import {describeRuleCode} from '../utils/issueMessages';
import {formatRoute} from '../utils/labels';
import {formatDateTime} from '../utils/timeFormat';

export interface FailureText {
  title: string;
  message: string;
}

const UNEXPECTED_TEXT = {title: 'Something went wrong', message: 'Try again in a moment.'};

const FAILURE_TEXTS: Record<string, FailureText> = {
  unreachable: {
    title: 'No connection',
    message: 'This needs the server. Try again when you are back online.',
  },
  validation_failed: {title: 'A value was not accepted', message: 'Check what you entered.'},
  invite_invalid: {title: 'Invalid or expired code', message: 'Ask your admin for a new one.'},
  unauthenticated: {title: 'Signed out', message: 'Sign in again to continue.'},
  forbidden: {
    title: 'Not allowed',
    message: 'Your role or your vessels do not allow this. Ask a company admin.',
  },
  edit_window_expired: {
    title: 'Too late to edit',
    message: `Officers can edit a report for ${EDIT_WINDOW_HOURS} hours. Ask a company admin to correct it.`,
  },
  not_found: {title: 'No longer there', message: 'Someone may have deleted this record.'},
  duplicate_report_time: {
    title: 'Duplicate report time',
    message: 'The vessel already has a report at this time.',
  },
  duplicate_imo_number: {
    title: 'IMO number in use',
    message: 'Another vessel in your fleet has this IMO number.',
  },
  id_conflict: {title: 'Already deleted', message: 'This record arrived, and was deleted since.'},
  version_conflict: {
    title: 'Changed by someone else',
    message: 'Their version was kept. Review it before you send your changes again.',
  },
  voyage_overlap: {title: 'Voyages overlap', message: 'Another voyage covers the same time.'},
  has_reports: {
    title: 'It has noon reports',
    message: 'Every noon report needs a vessel, and a voyage that departed before it.',
  },
  last_admin: {title: 'The company needs an admin', message: 'Make someone else an admin first.'},
  payload_too_large: {title: 'File too large', message: 'Remove it and take the photo again.'},
  unsupported_media_type: {
    title: 'File type not supported',
    message: 'Remove it and add a JPEG or PNG photo.',
  },
  period_locked: {title: 'Period locked', message: 'A company admin can unlock the year.'},
  rate_limited: {title: 'Too many attempts', message: 'Wait a minute, then try again.'},
  database_unavailable: {title: 'The server is busy', message: 'Try again in a moment.'},
  internal_error: UNEXPECTED_TEXT,
} satisfies Record<Failure['code'], FailureText>;

export function describeOverlap(voyage: Omit<VoyageRoute, 'id'>): string {
  const departure = formatDateTime(voyage.departureTime);
  const period = voyage.arrivalTime
    ? `${departure} to ${formatDateTime(voyage.arrivalTime)}`
    : `open since ${departure}`;
  return `Overlaps the voyage “${formatRoute(voyage)}” (${period})`;
}

/** Returns the user's words for a failed request. The server's `message` is technical. */
export function describeFailure(error: QueryError): FailureText {
  const text = FAILURE_TEXTS[error.code ?? ''] ?? UNEXPECTED_TEXT;
  if (!isApiError(error)) {
    return text;
  }
  if (error.conflictingVoyage) {
    return {...text, message: `${describeOverlap(error.conflictingVoyage)}.`};
  }
  const fieldError = error.fieldErrors?.[0];
  return fieldError ? {...text, message: `${describeRuleCode(fieldError.code)}.`} : text;
}

export function showFailureToast(error: QueryError): void {
  const {title, message} = describeFailure(error);
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  toast.error(title, {description: message});
}
