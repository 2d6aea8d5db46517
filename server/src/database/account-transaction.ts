import {eq} from 'drizzle-orm';

import type {DatabaseService, Transaction} from './database.service.ts';
import {users} from './tables/account.tables.ts';

/**
 * An unrestricted transaction that first locks the user's row, so that no sign-in overlaps a password
 * change. `storedPasswordHash` is undefined if the account was deleted.
 */
export function runAccountTransaction<Result>(
  database: DatabaseService,
  userId: string,
  callback: (transaction: Transaction, storedPasswordHash: string | undefined) => Promise<Result>,
): Promise<Result> {
  return database.runUnrestricted(connection =>
    connection.transaction(async () => {
      const [user] = await connection
        .select({passwordHash: users.passwordHash})
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update');
      return callback(connection, user?.passwordHash);
    }),
  );
}
