import {type SQL, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import {users} from './tables/account.tables.ts';

/** The user's current name, or null after the account was deleted. */
export function selectUserName(userId: PgColumn): SQL<string | null> {
  // Drizzle omits the table name of a selected column unless it is inside a nested fragment.
  return sql`(${sql`select ${users.displayName} from ${users} where ${users.id} = ${userId}`})`;
}
