import type {Request, RequestHandler, Response} from 'express';
import type {Logger, SerializedError} from 'pino';
import {pinoHttp} from 'pino-http';

import type {SessionUser} from './actor.ts';

type LoggedRequest = Request & {user?: SessionUser};

function describeRequest(request: LoggedRequest, response: Response, fields: object): object {
  return {
    ...fields,
    method: request.method,
    route: request.route?.path,
    statusCode: response.statusCode,
    userId: request.user?.userId,
  };
}

/** Logs the route pattern and never a URL, header or body, which can hold codes and tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<LoggedRequest, Response>({
    logger,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields) =>
      describeRequest(request, response, fields),
    serializers: {
      req: () => undefined,
      res: () => undefined,
      // A PostgreSQL error's other properties quote the values of the failed row.
      err: ({type, message, stack}: SerializedError) => ({type, message, stack}),
    },
  });
}
