import {createTemporaryDatabase, dropDatabase} from '../../dev/databases.ts';
import {migrateDatabase} from '../../src/commands/migrate-database.ts';

/** The test files share one database. Each test creates its own company in it. */
export async function setup(project) {
  const databaseUrl = await createTemporaryDatabase('test');
  await migrateDatabase(databaseUrl);
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
