import {z} from 'zod';

import {voyageRouteSchema} from './voyage-route.schemas.ts';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invite_invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  edit_window_expired: 403,
  not_found: 404,
  duplicate_report_time: 409,
  duplicate_imo_number: 409,
  id_conflict: 409,
  version_conflict: 409,
  voyage_overlap: 409,
  has_reports: 409,
  last_admin: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  period_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const fieldErrorSchema = z
  .object({
    path: z.string().describe('Dotted path of the field, such as fuelConsumptions.0.tonnes'),
    code: z.string(),
    message: z.string(),
  })
  .meta({id: 'FieldError'});

export const apiErrorSchema = z
  .object({
    statusCode: z.int(),
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[]).meta({id: 'ApiErrorCode'}),
    message: z.string(),
    fieldErrors: z.array(fieldErrorSchema).optional(),
    conflictingVoyage: voyageRouteSchema.optional(),
    lockedYears: z.array(z.int()).optional(),
  })
  .meta({id: 'ApiError'});

export type FieldError = z.infer<typeof fieldErrorSchema>;
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
