import {Injectable} from '@nestjs/common';
import {and, eq, gt, ne} from 'drizzle-orm';

import type {Credential} from './passwords.ts';
import {runAccountTransaction} from '../database/account-transaction.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {authorizationCodes, sessions, users} from '../database/tables/account.tables.ts';
import {NOW} from '../database/tables/columns.ts';
import {resetCodes} from '../database/tables/company.tables.ts';

type User = typeof users.$inferSelect;

/** Revokes everything that the old password or a reset code gave, except `retainedSessionId`. */
async function replacePassword(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
  retainedSessionId?: string,
): Promise<void> {
  const isOtherSession = retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined;
  await transaction.delete(resetCodes).where(eq(resetCodes.userId, userId));
  await transaction.update(users).set({passwordHash}).where(eq(users.id, userId));
  await transaction.delete(authorizationCodes).where(eq(authorizationCodes.userId, userId));
  await transaction.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
}

@Injectable()
export class AccountsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the user's id, or undefined if the email already has an account. */
  async insertUser(user: typeof users.$inferInsert): Promise<string | undefined> {
    const [row] = await this.database.runUnrestricted(database =>
      database.insert(users).values(user).onConflictDoNothing().returning({id: users.id}),
    );
    return row?.id;
  }

  async findUserByEmail(email: string): Promise<User | undefined> {
    const [user] = await this.database.runUnrestricted(database =>
      database.select().from(users).where(eq(users.email, email)),
    );
    return user;
  }

  async updateProfile(userId: string, profile: Pick<User, 'displayName' | 'rank'>): Promise<void> {
    await this.database.runUnrestricted(database =>
      database.update(users).set(profile).where(eq(users.id, userId)),
    );
  }

  /** Returns false, and changes nothing, if `credential` is void. */
  changePassword(credential: Credential, newHash: string, sessionId: string): Promise<boolean> {
    return runAccountTransaction(
      this.database,
      credential.userId,
      async (transaction, storedHash) => {
        const isValid = storedHash === credential.passwordHash;
        if (isValid) {
          await replacePassword(transaction, credential.userId, newHash, sessionId);
        }
        return isValid;
      },
    );
  }

  /** Returns false, and changes nothing, unless the user has an unexpired code with `codeHash`. */
  resetPassword(userId: string, passwordHash: string, codeHash: string): Promise<boolean> {
    const isValidCode = and(
      eq(resetCodes.userId, userId),
      eq(resetCodes.codeHash, codeHash),
      gt(resetCodes.expiresAt, NOW),
    );
    return runAccountTransaction(this.database, userId, async transaction => {
      const [code] = await transaction.delete(resetCodes).where(isValidCode).returning();
      if (code) {
        await replacePassword(transaction, userId, passwordHash);
      }
      return code !== undefined;
    });
  }

  async deleteUser(userId: string): Promise<void> {
    await this.database.runUnrestricted(database =>
      database.delete(users).where(eq(users.id, userId)),
    );
  }
}
