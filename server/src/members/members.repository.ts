import {Injectable} from '@nestjs/common';
import {and, arrayContains, asc, eq, inArray, isNull, or, sql} from 'drizzle-orm';

import type {Member, MemberAccess} from './members.schemas.ts';
import type {Author} from '../common/actor.ts';
import type {Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {users} from '../database/tables/account.tables.ts';
import {NOW} from '../database/tables/columns.ts';
import {invites, members, resetCodes} from '../database/tables/company.tables.ts';
import {vessels} from '../database/tables/vessel.tables.ts';

const queryAdmins = prepareQuery(transaction =>
  transaction
    .select({displayName: users.displayName})
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(isNull(members.removedAt), eq(members.role, 'admin')))
    .orderBy(users.displayName),
);

@Injectable()
export class MembersRepository {
  /** Returns the current members, or only the one with `userId`. */
  listMembers(transaction: Transaction, userId?: string): Promise<Member[]> {
    return transaction
      .select({
        userId: members.userId,
        email: users.email,
        displayName: users.displayName,
        rank: users.rank,
        role: members.role,
        vesselIds: members.vesselIds,
      })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(and(isNull(members.removedAt), userId ? eq(members.userId, userId) : undefined))
      .orderBy(sql`lower(${users.displayName})`, asc(users.email));
  }

  async listAdminNames(transaction: Transaction): Promise<string[]> {
    return (await queryAdmins(transaction)).map(admin => admin.displayName);
  }

  /** Returns false if the user is a current member of this company. */
  async insertMember(transaction: Transaction, member: Author & MemberAccess): Promise<boolean> {
    const {rowCount} = await transaction
      .insert(members)
      .values(member)
      .onConflictDoUpdate({
        target: [members.companyId, members.userId],
        set: {role: member.role, vesselIds: member.vesselIds, removedAt: null},
        setWhere: sql`${members.removedAt} is not null`,
      });
    return rowCount === 1;
  }

  async updateAccess(
    transaction: Transaction,
    userId: string,
    access: MemberAccess,
  ): Promise<void> {
    await transaction.update(members).set(access).where(eq(members.userId, userId));
  }

  async removeMember(transaction: Transaction, userId: string): Promise<void> {
    await transaction.update(members).set({removedAt: NOW}).where(eq(members.userId, userId));
  }

  /** Voids the reset code for `userId`, and the invites and reset codes that the user issued. */
  async deleteCodes(transaction: Transaction, userId: string): Promise<void> {
    await transaction
      .delete(invites)
      .where(and(eq(invites.createdBy, userId), isNull(invites.usedBy)));
    await transaction
      .delete(resetCodes)
      .where(or(eq(resetCodes.userId, userId), eq(resetCodes.createdBy, userId)));
  }

  async replaceResetCode(
    transaction: Transaction,
    code: typeof resetCodes.$inferInsert,
  ): Promise<void> {
    await transaction.delete(resetCodes).where(eq(resetCodes.userId, code.userId));
    await transaction.insert(resetCodes).values(code);
  }

  countVessels(transaction: Transaction): Promise<number> {
    return transaction.$count(vessels);
  }

  async getVesselNames(
    transaction: Transaction,
    vesselIds: string[],
  ): Promise<Map<string, string>> {
    const rows = await transaction
      .select({id: vessels.id, name: vessels.name})
      .from(vessels)
      .where(inArray(vessels.id, vesselIds));
    return new Map(rows.map(({id, name}) => [id, name]));
  }

  async unassignVessel(transaction: Transaction, vesselId: string): Promise<void> {
    for (const table of [members, invites]) {
      await transaction
        .update(table)
        .set({vesselIds: sql`array_remove(${table.vesselIds}, ${vesselId})`})
        .where(arrayContains(table.vesselIds, [vesselId]));
    }
  }
}
