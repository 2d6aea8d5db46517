import type {z} from 'zod';

import {
  type ApiErrorBody,
  type ApiErrorCode,
  type FieldError,
  STATUS_BY_ERROR_CODE,
} from './api-error.schemas.ts';
import {getIssueCode} from '../../../core/common/fieldSchemas.ts';

const MAX_FIELD_ERROR_COUNT = 100;

type ErrorDetails = Omit<ApiErrorBody, 'statusCode' | 'code' | 'message'>;

/** An expected failure, which the exception filter sends as the error envelope. */
export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.body = {statusCode: STATUS_BY_ERROR_CODE[code], code, message, ...details};
  }
}

function createValidationError(fieldErrors: readonly FieldError[]): ApiError {
  return new ApiError('validation_failed', 'request validation failed', {
    fieldErrors: fieldErrors.slice(0, MAX_FIELD_ERROR_COUNT),
  });
}

export function createFieldError(path: string, code: string, message: string): ApiError {
  return createValidationError([{path, code, message}]);
}

export function convertIssuesToError(issues: readonly z.core.$ZodIssue[]): ApiError {
  return createValidationError(
    issues.map(issue => ({
      path: issue.path.join('.'),
      code: getIssueCode(issue),
      message: issue.message,
    })),
  );
}

export function createNotFoundError(entityName: string, id: string | number): ApiError {
  return new ApiError('not_found', `${entityName} ${id} does not exist`);
}

export function createPeriodLockedError(lockedYears: number[]): ApiError {
  return new ApiError('period_locked', `locked years refuse the write: ${lockedYears.join(', ')}`, {
    lockedYears,
  });
}

/** Validates a value that did not pass through the validation pipe. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw convertIssuesToError(result.error.issues);
  }
  return result.data;
}

/** Returns the first of `rows`, which were queried by `id`, or throws `not_found`. */
export function requireFirst<Row>(
  [row]: readonly Row[],
  entityName: string,
  id: string | number,
): Row {
  if (!row) {
    throw createNotFoundError(entityName, id);
  }
  return row;
}

export function assertVersion(stored: {version: number}, version: number): void {
  if (stored.version !== version) {
    throw new ApiError(
      'version_conflict',
      `version must be ${stored.version}, received ${version}`,
    );
  }
}
