import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {Client, escapeIdentifier, type QueryResult} from 'pg';

import {describeError} from '../src/common/run-main.ts';
import {PACKAGE_DIRECTORY} from '../src/config/package-directory.ts';
import {parseDatabaseUrl} from '../src/config/server-config.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/noonmark_dev';

/** Reads server/.env and the repository's .env. A variable that is already set stays. */
function loadEnvironmentFiles(): void {
  const paths = ['.env', '../.env'].map(path => join(PACKAGE_DIRECTORY, path));
  paths.filter(existsSync).forEach(path => process.loadEnvFile(path));
}

export function getDevDatabaseUrl(): string {
  loadEnvironmentFiles();
  return parseDatabaseUrl({DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env});
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs a statement in the maintenance database of the cluster that `databaseUrl` names. */
async function queryCluster(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${describeError(error)}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const {rowCount} = await queryCluster(databaseUrl, 'select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await queryCluster(
      databaseUrl,
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates an empty database in the cluster of DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(purpose: string): Promise<string> {
  const name = `noonmark_${purpose}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryCluster(databaseUrl, `drop database if exists ${name} with (force)`);
}
