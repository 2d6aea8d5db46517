import {Injectable} from '@nestjs/common';

import {MembersRepository} from './members.repository.ts';
import type {Member, MemberAccess, MemberPatch, ResetCode} from './members.schemas.ts';
import {addHours, getCurrentTime} from '../../../core/common/time.ts';
import type {AuditFields} from '../audit/audit-changes.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanManageCompany, type Author, type CompanyActor} from '../common/actor.ts';
import {ApiError, createFieldError, requireFirst} from '../common/api-error.ts';
import {generateOneTimeCode, hashSecret} from '../common/secrets.ts';
import {
  DatabaseService,
  type Transaction,
  type TransactionCallback,
} from '../database/database.service.ts';

const RESET_CODE_LIFETIME_HOURS = 24;

@Injectable()
export class MembersService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly repository: MembersRepository,
  ) {}

  listMembers(actor: CompanyActor): Promise<Member[]> {
    assertCanManageCompany(actor);
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.repository.listMembers(transaction),
    );
  }

  listAdminNames(companyId: string): Promise<string[]> {
    return this.database.readTenantSnapshot(companyId, transaction =>
      this.repository.listAdminNames(transaction),
    );
  }

  updateMember(actor: CompanyActor, userId: string, patch: MemberPatch): Promise<Member> {
    return this.runAdminTransaction(actor, async transaction => {
      const member = await this.getMember(transaction, userId);
      const access = await this.validateAccess(transaction, {...member, ...patch});
      if (access.role !== member.role) {
        await this.assertNotLastAdmin(transaction, userId);
        await this.repository.deleteCodes(transaction, userId);
      }
      await this.repository.updateAccess(transaction, userId, access);
      await this.recordAccessChange(transaction, actor, userId, member, access);
      return {...member, ...access};
    });
  }

  deleteMember(actor: CompanyActor, userId: string): Promise<void> {
    return this.runAdminTransaction(actor, async transaction => {
      await this.assertNotLastAdmin(transaction, userId);
      await this.removeMember(transaction, actor, userId);
    });
  }

  /** The last admin can leave only a company that has no vessel and no other member. */
  leaveCompany(author: Author): Promise<void> {
    return this.database.runCompanyWideTransaction(author.companyId, async transaction => {
      const members = await this.repository.listMembers(transaction);
      if (members.length > 1 || (await this.repository.countVessels(transaction)) > 0) {
        await this.assertNotLastAdmin(transaction, author.userId);
      }
      await this.removeMember(transaction, author, author.userId);
    });
  }

  async joinCompany(transaction: Transaction, author: Author, access: MemberAccess): Promise<void> {
    if (!(await this.repository.insertMember(transaction, {...author, ...access}))) {
      throw new ApiError('forbidden', `user ${author.userId} is already a member of the company`);
    }
    await this.recordAccessChange(transaction, author, author.userId, null, access);
  }

  createResetCode(actor: CompanyActor, userId: string): Promise<ResetCode> {
    return this.runAdminTransaction(actor, async transaction => {
      const member = await this.getMember(transaction, userId);
      if (member.role === 'admin') {
        throw new ApiError('forbidden', "only the server command issues an admin's reset code");
      }
      await this.audit.recordEvent(transaction, actor, {
        entity: 'reset_code',
        entityId: userId,
        subjectUserId: userId,
        before: null,
        after: {},
      });
      return this.issueResetCode(transaction, userId, actor);
    });
  }

  createOperatorResetCode(userId: string): Promise<ResetCode> {
    return this.database.runUnrestricted(database => this.issueResetCode(database, userId));
  }

  /** Checks the role again under the company lock, so that a just-demoted admin grants nothing. */
  runAdminTransaction<Result>(
    actor: CompanyActor,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    assertCanManageCompany(actor);
    return this.database.runCompanyWideTransaction(actor.companyId, async transaction => {
      assertCanManageCompany(await this.getMember(transaction, actor.userId));
      return callback(transaction);
    });
  }

  /** Rejects an unknown vessel, and drops the assignments of a role other than officer. */
  async validateAccess(transaction: Transaction, access: MemberAccess): Promise<MemberAccess> {
    const {role, vesselIds} = access;
    const vesselNames = await this.repository.getVesselNames(transaction, vesselIds);
    const index = vesselIds.findIndex(vesselId => !vesselNames.has(vesselId));
    if (index !== -1) {
      const message = `vessel ${vesselIds[index]} does not exist`;
      throw createFieldError(`vesselIds.${index}`, 'unknown_vessel', message);
    }
    return {role, vesselIds: role === 'officer' ? vesselIds : []};
  }

  async flattenAccess(transaction: Transaction, access: MemberAccess): Promise<AuditFields> {
    const vesselNames = await this.repository.getVesselNames(transaction, access.vesselIds);
    return {role: access.role, vessels: [...vesselNames.values()].sort().join(', ') || null};
  }

  unassignVessel(transaction: Transaction, vesselId: string): Promise<void> {
    return this.repository.unassignVessel(transaction, vesselId);
  }

  private async getMember(transaction: Transaction, userId: string): Promise<Member> {
    return requireFirst(await this.repository.listMembers(transaction, userId), 'member', userId);
  }

  private async removeMember(
    transaction: Transaction,
    author: Author,
    userId: string,
  ): Promise<void> {
    const member = await this.getMember(transaction, userId);
    await this.repository.deleteCodes(transaction, userId);
    await this.repository.removeMember(transaction, userId);
    await this.recordAccessChange(transaction, author, userId, member, null);
  }

  private async assertNotLastAdmin(transaction: Transaction, userId: string): Promise<void> {
    const members = await this.repository.listMembers(transaction);
    if (!members.some(member => member.role === 'admin' && member.userId !== userId)) {
      throw new ApiError('last_admin', `user ${userId} is the company's only admin`);
    }
  }

  private async issueResetCode(
    transaction: Transaction,
    userId: string,
    issuer?: Author,
  ): Promise<ResetCode> {
    const code = generateOneTimeCode();
    const expiresAt = addHours(getCurrentTime(), RESET_CODE_LIFETIME_HOURS);
    await this.repository.replaceResetCode(transaction, {
      userId,
      codeHash: hashSecret(code),
      expiresAt,
      companyId: issuer?.companyId,
      createdBy: issuer?.userId,
    });
    return {code, expiresAt};
  }

  private async recordAccessChange(
    transaction: Transaction,
    author: Author,
    userId: string,
    before: MemberAccess | null,
    after: MemberAccess | null,
  ): Promise<void> {
    await this.audit.recordEvent(transaction, author, {
      entity: 'member',
      entityId: userId,
      subjectUserId: userId,
      before: before && (await this.flattenAccess(transaction, before)),
      after: after && (await this.flattenAccess(transaction, after)),
    });
  }
}
