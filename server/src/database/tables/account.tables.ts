import {sql} from 'drizzle-orm';
import {index, pgPolicy, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {isoTimestamp, NOW} from './columns.ts';

/** Account deletion removes the row, so a record's author column has no foreign key to it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    rank: text(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  // The policy of `members` applies inside the subquery.
  () => [
    pgPolicy('tenant_members', {for: 'select', using: sql`id in (select user_id from members)`}),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_hash_key'),
    previousRefreshTokenHash: text().unique('sessions_previous_refresh_token_hash_key'),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'}),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
