import {migrateDatabase} from './migrate-database.ts';
import {runMain} from '../common/run-main.ts';
import {parseDatabaseUrl} from '../config/server-config.ts';

await runMain(async () => {
  const rebuiltCount = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(`The database is up to date. Yearly totals rebuilt: ${rebuiltCount}.`);
});
