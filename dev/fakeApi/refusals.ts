import type {z} from 'zod';

import {getIssueCode} from '../../core/common/fieldSchemas';
import type {ApiError, ApiErrorCode} from '../../src/api/generated';

/** Thrown by a handler, and sent as the error envelope. */
export class Refusal extends Error {
  readonly body: ApiError;

  constructor(statusCode: number, code: ApiErrorCode, details: Partial<ApiError> = {}) {
    super(`request refused with code ${code}`);
    this.body = {statusCode, code, message: this.message, ...details};
  }
}

export function createFieldRefusal(path: string, code: string): Refusal {
  const message = `${path} is invalid: ${code}`;
  return new Refusal(400, 'validation_failed', {fieldErrors: [{path, code, message}]});
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = result.error.issues.map(issue => ({
    path: issue.path.join('.'),
    code: getIssueCode(issue),
    message: issue.message,
  }));
  throw new Refusal(400, 'validation_failed', {fieldErrors});
}

export function getRow<Row>(rowsById: Map<string, Row>, id: unknown): Row {
  const row = rowsById.get(String(id));
  if (!row) {
    throw new Refusal(404, 'not_found');
  }
  return row;
}

export function assertPermission(isPermitted: boolean): void {
  if (!isPermitted) {
    throw new Refusal(403, 'forbidden');
  }
}

export function assertVersion(stored: {version: number}, version: number): void {
  if (stored.version !== version) {
    throw new Refusal(409, 'version_conflict');
  }
}

export function assertUnusedId(usedIds: Set<string>, id: string): void {
  if (usedIds.has(id)) {
    throw new Refusal(409, 'id_conflict');
  }
}
