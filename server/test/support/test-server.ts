import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Pool} from 'pg';
import {pino} from 'pino';
import request from 'supertest';
import {afterAll, beforeAll, inject} from 'vitest';

import {parseServerConfig} from '../../src/config/server-config.ts';
import {createApp} from '../../src/create-app.ts';

export const BASE_ENVIRONMENT = {
  DATABASE_URL: inject('databaseUrl'),
  PUBLIC_URL: 'https://noonmark.test',
  JWT_SECRET: 'a-secret-of-at-least-32-characters',
  MEDIA_DIRECTORY: tmpdir(),
  AUTH_RATE_LIMIT_PER_MINUTE: '100000',
};

const pool = new Pool({connectionString: BASE_ENVIRONMENT.DATABASE_URL, allowExitOnIdle: true});

/** Runs one statement as the database owner, to whom no policy applies. */
export async function queryDatabase(text, values) {
  return (await pool.query(text, values)).rows;
}

export async function startTestServer(environment = {}) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'noonmark-media-'));
  const config = parseServerConfig({
    ...BASE_ENVIRONMENT,
    MEDIA_DIRECTORY: mediaDirectory,
    ...environment,
  });
  const logLines = [];
  const app = await createApp(config, pino({}, {write: line => logLines.push(line)}));
  await app.listen(0, '127.0.0.1');
  return {
    app,
    logLines,
    http: request(await app.getUrl()),
    async stop() {
      await app.close();
      await rm(mediaDirectory, {recursive: true});
    },
  };
}

/** Returns a server that runs for the tests of the enclosing suite. */
export function useTestServer(environment) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
  });
  afterAll(() => server.stop());
  return server;
}
