import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {join} from 'node:path';

import {runInCommandContext} from './command-context.ts';
import {PACKAGE_DIRECTORY} from '../config/package-directory.ts';
import {DatabaseService} from '../database/database.service.ts';
import {VesselYearsService} from '../vessel-years/vessel-years.service.ts';

/** Applies the pending migrations, and returns the number of yearly totals that it rebuilt. */
export function migrateDatabase(databaseUrl: string): Promise<number> {
  return runInCommandContext(databaseUrl, async context => {
    await context.get(DatabaseService).runUnrestricted(async database => {
      // A concurrent run waits here until this connection closes, and then finds nothing pending.
      await database.execute(sql`select pg_advisory_lock(hashtext('noonmark migrations'))`);
      await migrate(database, {migrationsFolder: join(PACKAGE_DIRECTORY, 'migrations')});
    });
    return context.get(VesselYearsService).rebuildOutdatedTotals();
  });
}
