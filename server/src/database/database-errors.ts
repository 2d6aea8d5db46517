import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';

import type {ApiErrorCode} from '../common/api-error.schemas.ts';
import {ApiError} from '../common/api-error.ts';

/** SQLSTATE: connection exception, insufficient resources, and server shutdown. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;

const ERRORS_BY_CONSTRAINT: Record<string, [ApiErrorCode, string]> = {
  vessels_imo_number_key: ['duplicate_imo_number', 'the company has a vessel with this imoNumber'],
  noon_reports_report_time_key: ['duplicate_report_time', 'the vessel has a report at reportTime'],
  noon_reports_pkey: ['id_conflict', 'another noon report has this id'],
  voyages_pkey: ['id_conflict', 'another voyage has this id'],
  members_user_id_users_id_fk: ['unauthenticated', 'the account was deleted'],
  members_active_user_index: ['forbidden', 'the user is already a member of a company'],
};

export function createUnavailableError(cause: unknown): ApiError {
  return Object.assign(new ApiError('database_unavailable', 'PostgreSQL is unavailable'), {cause});
}

/** Also unwraps drizzle's error, whose message lists the query's parameters and must not be logged. */
export function translateDatabaseError(error: unknown): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof DatabaseError)) {
    return cause;
  }
  if (UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '')) {
    return createUnavailableError(cause);
  }
  const constraintError = cause.constraint && ERRORS_BY_CONSTRAINT[cause.constraint];
  return constraintError ? new ApiError(...constraintError) : cause;
}
