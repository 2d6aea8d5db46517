import type {SerializedError} from '@reduxjs/toolkit';

import type {ApiError} from './generated';

/** No answer from the server: no network, a timeout, or a reply from a proxy or captive portal. */
export const UNREACHABLE = {statusCode: null, code: 'unreachable'} as const;

export type Failure = ApiError | typeof UNREACHABLE;

/** The error type of RTK Query's hooks, which adds exceptions to `Failure`. */
export type QueryError = Failure | SerializedError;

export type ApiResult<Data> = {data: Data; error?: undefined} | {data?: undefined; error: Failure};

export function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'statusCode' in value &&
    typeof value.statusCode === 'number' &&
    'code' in value &&
    typeof value.code === 'string'
  );
}
