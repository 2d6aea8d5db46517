import {Injectable} from '@nestjs/common';
import {and, eq, gt, isNull, lt, or, sql} from 'drizzle-orm';

import type {SessionUser} from '../common/actor.ts';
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

  /** Also deletes the expired codes. */
  insertAuthorizationCode(code: AuthorizationCode): Promise<void> {
    return this.database.runUnrestricted(async database => {
      await database.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, NOW));
      await database.insert(authorizationCodes).values(code);
    });
  }

  async consumeAuthorizationCode(codeHash: string): Promise<AuthorizationCode | undefined> {
    const [code] = await this.database.runUnrestricted(database =>
      database
        .delete(authorizationCodes)
        .where(
          and(eq(authorizationCodes.codeHash, codeHash), gt(authorizationCodes.expiresAt, NOW)),
        )
        .returning(),
    );
    return code;
  }

  /** Also deletes the user's expired sessions. */
  insertSession(session: typeof sessions.$inferInsert): Promise<void> {
    return this.database.runUnrestricted(async database => {
      await database
        .delete(sessions)
        .where(and(eq(sessions.userId, session.userId), lt(sessions.expiresAt, NOW)));
      await database.insert(sessions).values(session);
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
