import {Injectable} from '@nestjs/common';
import {and, eq, gt, isNull, lt, or, sql} from 'drizzle-orm';

import type {Credential} from '../accounts/passwords.ts';
import type {SessionUser} from '../common/actor.ts';
import {runAccountTransaction} from '../database/account-transaction.ts';
import {DatabaseService} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {authorizationCodes, sessions, users} from '../database/tables/account.tables.ts';
import {NOW} from '../database/tables/columns.ts';
import {companies, members} from '../database/tables/company.tables.ts';

type AuthorizationCode = typeof authorizationCodes.$inferSelect;

interface TokenRotation {
  previousRefreshTokenHash: string;
  refreshTokenHash: string;
  expiresAt: string;
}

const querySessionUser = prepareQuery(database =>
  database
    .select({
      user: {
        userId: users.id,
        email: users.email,
        displayName: users.displayName,
        rank: users.rank,
      },
      company: {companyId: companies.id, companyName: companies.name},
      member: {role: members.role, vesselIds: members.vesselIds},
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, and(eq(members.userId, users.id), isNull(members.removedAt)))
    .leftJoin(companies, eq(companies.id, members.companyId))
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns false, and stores nothing, if `credential` is void. Also deletes the expired codes. */
  async insertAuthorizationCode(
    {userId, passwordHash}: Credential,
    code: Omit<AuthorizationCode, 'userId'>,
  ): Promise<boolean> {
    await this.database.runUnrestricted(database =>
      database.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, NOW)),
    );
    return runAccountTransaction(this.database, userId, async (transaction, storedHash) => {
      const isValid = storedHash === passwordHash;
      if (isValid) {
        await transaction.insert(authorizationCodes).values({...code, userId});
      }
      return isValid;
    });
  }

  /**
   * Replaces the unexpired code that equals `code` with `session`, and returns whether there was one.
   * Also deletes the user's expired sessions.
   */
  async exchangeAuthorizationCode(
    code: Omit<AuthorizationCode, 'userId' | 'expiresAt'>,
    session: Omit<typeof sessions.$inferInsert, 'userId'>,
  ): Promise<boolean> {
    const isValidCode = and(
      eq(authorizationCodes.codeHash, code.codeHash),
      eq(authorizationCodes.codeChallenge, code.codeChallenge),
      gt(authorizationCodes.expiresAt, NOW),
    );
    const [storedCode] = await this.database.runUnrestricted(database =>
      database.select().from(authorizationCodes).where(isValidCode),
    );
    if (storedCode?.redirectUri !== code.redirectUri) {
      return false;
    }
    const {userId} = storedCode;
    return runAccountTransaction(this.database, userId, async transaction => {
      const {rowCount} = await transaction.delete(authorizationCodes).where(isValidCode);
      if (rowCount === 0) {
        return false;
      }
      await transaction
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), lt(sessions.expiresAt, NOW)));
      await transaction.insert(sessions).values({...session, userId});
      return true;
    });
  }

  /** Returns the session's id, or undefined if no unexpired session accepts the previous token. */
  async rotateRefreshToken(rotation: TokenRotation): Promise<string | undefined> {
    const hasToken = or(
      eq(sessions.refreshTokenHash, rotation.previousRefreshTokenHash),
      eq(sessions.previousRefreshTokenHash, rotation.previousRefreshTokenHash),
    );
    const [session] = await this.database.runUnrestricted(database =>
      database
        .update(sessions)
        .set(rotation)
        .where(and(hasToken, gt(sessions.expiresAt, NOW)))
        .returning({id: sessions.id}),
    );
    return session?.id;
  }

  async findSessionUser(sessionId: string): Promise<SessionUser | undefined> {
    const [row] = await this.database.runUnrestricted(database =>
      querySessionUser(database, {sessionId}),
    );
    if (!row) {
      return undefined;
    }
    const {user, company, member} = row;
    return {...user, sessionId, membership: company && member && {...company, ...member}};
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.runUnrestricted(database =>
      database.delete(sessions).where(eq(sessions.id, sessionId)),
    );
  }
}
