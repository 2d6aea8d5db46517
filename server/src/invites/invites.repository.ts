import {Injectable} from '@nestjs/common';
import {and, desc, eq, gt, isNull} from 'drizzle-orm';

import type {Invite} from './invites.schemas.ts';
import type {MemberAccess} from '../members/members.schemas.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {NOW} from '../database/tables/columns.ts';
import {companies, invites} from '../database/tables/company.tables.ts';

const isUsable = and(isNull(invites.usedBy), gt(invites.expiresAt, NOW));
const accessSelection = {role: invites.role, vesselIds: invites.vesselIds};

@Injectable()
export class InvitesRepository {
  constructor(private readonly database: DatabaseService) {}

  async findInvite(
    code: string,
  ): Promise<{companyId: string; companyName: string; usedBy: string | null} | undefined> {
    const [invite] = await this.database.runUnrestricted(database =>
      database
        .select({companyId: companies.id, companyName: companies.name, usedBy: invites.usedBy})
        .from(invites)
        .innerJoin(companies, eq(companies.id, invites.companyId))
        .where(eq(invites.code, code)),
    );
    return invite;
  }

  listUsableInvites(transaction: Transaction): Promise<Invite[]> {
    return transaction
      .select({code: invites.code, ...accessSelection, expiresAt: invites.expiresAt})
      .from(invites)
      .where(isUsable)
      .orderBy(desc(invites.expiresAt));
  }

  async insertInvite(transaction: Transaction, invite: typeof invites.$inferInsert): Promise<void> {
    await transaction.insert(invites).values(invite);
  }

  async consumeInvite(
    transaction: Transaction,
    code: string,
    userId: string,
  ): Promise<MemberAccess | undefined> {
    const [access] = await transaction
      .update(invites)
      .set({usedBy: userId})
      .where(and(eq(invites.code, code), isUsable))
      .returning(accessSelection);
    return access;
  }

  async deleteUnusedInvite(
    transaction: Transaction,
    code: string,
  ): Promise<(MemberAccess & {id: string}) | undefined> {
    const [invite] = await transaction
      .delete(invites)
      .where(and(eq(invites.code, code), isNull(invites.usedBy)))
      .returning({id: invites.id, ...accessSelection});
    return invite;
  }
}
