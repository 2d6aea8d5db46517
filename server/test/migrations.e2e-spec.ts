import {Client} from 'pg';
import {afterEach, beforeEach, expect, it} from 'vitest';

import {createFleetAtSea} from './support/fleet.ts';
import {startTestServer} from './support/test-server.ts';
import {createTemporaryDatabase, dropDatabase} from '../dev/databases.ts';
import journal from '../migrations/meta/_journal.json' with {type: 'json'};
import {migrateDatabase} from '../src/commands/migrate-database.ts';

let databaseUrl, server;

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase('test');
  server = await startTestServer({DATABASE_URL: databaseUrl});
});

afterEach(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

async function runQuery(text) {
  const client = new Client(databaseUrl);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

it('applies each migration once when three instances migrate together', async () => {
  await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  expect(await runQuery('select from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});

it('rebuilds the totals of an older format version', async () => {
  await migrateDatabase(databaseUrl);
  const fleet = await createFleetAtSea(server);
  await fleet.addReport();
  await runQuery(`update vessel_years set format_version = 0, summary = '{}', details = '{}'`);

  await migrateDatabase(databaseUrl);

  expect((await fleet.getCompliance(2026)).dcs.co2Tonnes).toBe(62.28);
});

it('keeps times in a database with another time zone and date style', async () => {
  const name = new URL(databaseUrl).pathname.slice(1);
  await runQuery(`alter database ${name} set timezone = 'Asia/Kathmandu'`);
  await runQuery(`alter database ${name} set datestyle = 'SQL, DMY'`);
  await migrateDatabase(databaseUrl);
  const fleet = await createFleetAtSea(server);

  const report = await fleet.addReport({reportTime: '2026-03-04T22:00:00.000Z'});

  expect(report).toMatchObject({reportTime: '2026-03-04T22:00:00.000Z', co2Tonnes: 62.28});
});
