import type {INestApplication} from '@nestjs/common';

import {createDatabaseIfMissing} from './databases.ts';
import {seedDemoFleet} from './demo-fleet/seed-demo-fleet.ts';
import {DEMO_LOGINS} from './demo-logins.ts';
import {createDevApp} from './dev-app.ts';
import {migrateDatabase} from '../src/commands/migrate-database.ts';
import {ServerConfig} from '../src/config/server-config.ts';
import {DatabaseService} from '../src/database/database.service.ts';
import {users} from '../src/database/tables/account.tables.ts';

async function listenOnPort(app: INestApplication, port: number): Promise<void> {
  await app.init();
  // Nest would also log the failure, as a second message.
  app.useLogger(false);
  await app.listen(port).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Stop the process that uses it, or set PORT.`)
      : error;
  });
}

/** Prepares the database before it listens, so an answering server has the whole demo fleet. */
export async function startDevServer(
  environment: NodeJS.ProcessEnv & {DATABASE_URL: string},
): Promise<INestApplication> {
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);
  const app = await createDevApp(environment);
  if ((await app.get(DatabaseService).runUnrestricted(database => database.$count(users))) === 0) {
    console.log('Seeding the demo fleet...');
    await seedDemoFleet(app);
  }
  const {port} = app.get(ServerConfig);
  await listenOnPort(app, port);
  console.log(`Noonmark server: http://localhost:${port}\nTest logins:`);
  for (const [role, {email, password}] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(8)} ${email.padEnd(22)} ${password}`);
  }
  return app;
}
