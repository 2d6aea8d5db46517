import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type {Response} from 'express';

import type {ApiErrorBody, ApiErrorCode} from './api-error.schemas.ts';
import {ApiError} from './api-error.ts';

/** For the errors that the framework raises before a handler runs. */
const ERROR_CODE_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  [HttpStatus.NOT_FOUND]: 'not_found',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'payload_too_large',
  [HttpStatus.UNSUPPORTED_MEDIA_TYPE]: 'unsupported_media_type',
  [HttpStatus.TOO_MANY_REQUESTS]: 'rate_limited',
};

function convertToApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) {
    return exception;
  }
  if (exception instanceof HttpException && exception.getStatus() < 500) {
    const code = ERROR_CODE_BY_STATUS[exception.getStatus()] ?? 'validation_failed';
    return new ApiError(code, exception.message);
  }
  return new ApiError('internal_error', 'unexpected server error');
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const {body} = convertToApiError(exception);
    if (body.statusCode >= 500 && exception instanceof Error) {
      // pino-http adds `err` to the request's log line.
      response.err = exception;
    }
    this.sendError(response.status(body.statusCode), body);
  }

  protected sendError(response: Response, body: ApiErrorBody): void {
    response.json(body);
  }
}
