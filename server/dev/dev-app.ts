import type {NestExpressApplication} from '@nestjs/platform-express';
import {networkInterfaces} from 'node:os';
import {join} from 'node:path';
import {pino} from 'pino';

import {PACKAGE_DIRECTORY} from '../src/config/package-directory.ts';
import {APP_REDIRECT_URI, parseServerConfig} from '../src/config/server-config.ts';
import {createApp} from '../src/create-app.ts';

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(({address}) => address);
}

/** The production app, with development values for what a deployment takes from its environment. */
export async function createDevApp(
  environment: NodeJS.ProcessEnv,
): Promise<NestExpressApplication> {
  const {PORT = '3000', EXPO_PORT = '8081', PREVIEW_PORT = '8082'} = environment;
  const lanAddresses = listLanAddresses();
  const previewOrigins = ['localhost', '127.0.0.1'].map(host => `http://${host}:${PREVIEW_PORT}`);
  const redirectUris = [
    APP_REDIRECT_URI,
    ...previewOrigins.map(origin => `${origin}/auth`),
    ...[...lanAddresses, '127.0.0.1'].map(host => `exp://${host}:${EXPO_PORT}/--/auth`),
  ];
  const config = parseServerConfig({
    PORT,
    PUBLIC_URL: `http://${lanAddresses[0] ?? 'localhost'}:${PORT}`,
    JWT_SECRET: 'development-only-secret-with-no-value',
    MEDIA_DIRECTORY: join(PACKAGE_DIRECTORY, 'tmp/media'),
    AUTH_REDIRECT_URIS: redirectUris.join(','),
    ...environment,
    NODE_ENV: 'development',
  });
  const app = await createApp(config, pino({level: 'warn'}));
  app.enableCors({origin: previewOrigins, maxAge: 600});
  return app;
}
