import {Catch, HttpStatus} from '@nestjs/common';
import type {Response} from 'express';

import type {OAuthErrorBody} from './sessions.schemas.ts';
import type {ApiErrorBody} from '../common/api-error.schemas.ts';
import {ApiExceptionFilter} from '../common/api-exception.filter.ts';

function convertToOAuthError(error: ApiErrorBody, hasGrantType: boolean): OAuthErrorBody {
  if (error.code === 'unauthenticated') {
    return {error: 'invalid_grant', error_description: error.message};
  }
  const [fieldError] = error.fieldErrors ?? [];
  const isUnsupported = hasGrantType && fieldError?.path === 'grant_type';
  return {
    error: isUnsupported ? 'unsupported_grant_type' : 'invalid_request',
    error_description: fieldError ? `${fieldError.path}: ${fieldError.message}` : error.message,
  };
}

/** Sends the token endpoint's refusals in OAuth's format. Server failures keep the envelope. */
@Catch()
export class OAuthExceptionFilter extends ApiExceptionFilter {
  protected override sendError(response: Response, body: ApiErrorBody): void {
    if (body.code === 'unauthenticated' || body.code === 'validation_failed') {
      const hasGrantType = Boolean(response.req.body?.grant_type);
      response.status(HttpStatus.BAD_REQUEST).json(convertToOAuthError(body, hasGrantType));
    } else {
      super.sendError(response, body);
    }
  }
}
