import {getDevDatabaseUrl} from './databases.ts';
import {startDevServer} from './dev-server.ts';
import {runMain} from '../src/common/run-main.ts';

await runMain(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const app = await startDevServer({...process.env, DATABASE_URL: databaseUrl});
  app.enableShutdownHooks();
});
