import {ConsoleLogger, StandardSchemaValidationPipe} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestExpressApplication} from '@nestjs/platform-express';
import compression from 'compression';
import {join} from 'node:path';
import type {Logger} from 'pino';
import type {z} from 'zod';

import {AppModule} from './app.module.ts';
import {convertIssuesToError} from './common/api-error.ts';
import {ApiExceptionFilter} from './common/api-exception.filter.ts';
import {createRequestLogger} from './common/request-logger.middleware.ts';
import {
  disableCaching,
  getSecurityHeadersOptions,
  requireTls,
} from './common/security.middleware.ts';
import {PACKAGE_DIRECTORY} from './config/package-directory.ts';
import type {ServerConfig} from './config/server-config.ts';

export async function createApp(
  config: ServerConfig,
  requestLogger: Logger,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(() => config),
    {
      abortOnError: false,
      bodyParser: false,
      return503OnClosing: true,
      logger: new ConsoleLogger({json: true, logLevels: ['fatal', 'error', 'warn']}),
    },
  );
  app.set('trust proxy', config.trustProxy);
  app.disable('etag');
  app.useSecurityHeaders(getSecurityHeadersOptions(config));
  app.use(createRequestLogger(requestLogger));
  if (config.isProduction) {
    app.use(requireTls);
  }
  app.use(compression({level: 3}));
  app.useStaticAssets(join(PACKAGE_DIRECTORY, 'assets'), {prefix: '/auth/assets', maxAge: '1d'});
  app.use(disableCaching);
  app.useBodyParser('json', {limit: '512kb'});
  app.useBodyParser('urlencoded', {limit: '16kb', extended: false});
  app.useGlobalFilters(new ApiExceptionFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: issues => convertIssuesToError(issues as z.core.$ZodIssue[]),
    }),
  );
  return app;
}
