import {Injectable} from '@nestjs/common';
import {randomUUID} from 'node:crypto';

import {InvitesRepository} from './invites.repository.ts';
import type {Invite, InviteInput} from './invites.schemas.ts';
import {addHours, getCurrentTime} from '../../../core/common/time.ts';
import type {Profile} from '../accounts/accounts.schemas.ts';
import {AccountsService} from '../accounts/accounts.service.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanManageCompany, type CompanyActor, type SessionUser} from '../common/actor.ts';
import {ApiError} from '../common/api-error.ts';
import {generateOneTimeCode} from '../common/secrets.ts';
import {DatabaseService} from '../database/database.service.ts';
import {MembersService} from '../members/members.service.ts';

const INVITE_LIFETIME_HOURS = 7 * 24;

function createInviteInvalidError(): ApiError {
  return new ApiError('invite_invalid', 'code is unknown, used, revoked or expired');
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly members: MembersService,
    private readonly repository: InvitesRepository,
  ) {}

  listInvites(actor: CompanyActor): Promise<Invite[]> {
    assertCanManageCompany(actor);
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.repository.listUsableInvites(transaction),
    );
  }

  createInvite(actor: CompanyActor, input: InviteInput): Promise<Invite> {
    return this.members.runAdminTransaction(actor, async transaction => {
      const id = randomUUID();
      const invite = {
        code: generateOneTimeCode(),
        ...(await this.members.validateAccess(transaction, input)),
        expiresAt: addHours(getCurrentTime(), INVITE_LIFETIME_HOURS),
      };
      const {companyId, userId} = actor;
      await this.repository.insertInvite(transaction, {
        ...invite,
        id,
        companyId,
        createdBy: userId,
      });
      await this.audit.recordEvent(transaction, actor, {
        entity: 'invite',
        entityId: id,
        before: null,
        after: await this.members.flattenAccess(transaction, invite),
      });
      return invite;
    });
  }

  deleteInvite(actor: CompanyActor, code: string): Promise<void> {
    return this.members.runAdminTransaction(actor, async transaction => {
      const invite = await this.repository.deleteUnusedInvite(transaction, code);
      if (!invite) {
        throw new ApiError('not_found', 'no unused invite has this code');
      }
      await this.audit.recordEvent(transaction, actor, {
        entity: 'invite',
        entityId: invite.id,
        before: await this.members.flattenAccess(transaction, invite),
        after: null,
      });
    });
  }

  async redeemInvite(user: SessionUser, code: string): Promise<Profile> {
    const invite = await this.repository.findInvite(code);
    if (!invite) {
      throw createInviteInvalidError();
    }
    const {usedBy, ...company} = invite;
    const isRepeated = usedBy === user.userId && user.membership?.companyId === company.companyId;
    if (isRepeated) {
      return this.accounts.getProfile(user);
    }
    const author = {companyId: company.companyId, userId: user.userId};
    const membership = await this.database.runCompanyWideTransaction(
      company.companyId,
      async transaction => {
        const access = await this.repository.consumeInvite(transaction, code, user.userId);
        if (!access) {
          throw createInviteInvalidError();
        }
        await this.members.joinCompany(transaction, author, access);
        return {...company, ...access};
      },
    );
    return this.accounts.getProfile({...user, membership});
  }
}
