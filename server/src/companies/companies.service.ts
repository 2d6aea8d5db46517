import {Injectable} from '@nestjs/common';
import {randomUUID} from 'node:crypto';

import {CompaniesRepository} from './companies.repository.ts';
import type {CompanyInput} from './companies.schemas.ts';
import type {Profile} from '../accounts/accounts.schemas.ts';
import {AccountsService} from '../accounts/accounts.service.ts';
import {AuditService} from '../audit/audit.service.ts';
import type {SessionUser} from '../common/actor.ts';
import {DatabaseService} from '../database/database.service.ts';
import type {MemberAccess} from '../members/members.schemas.ts';
import {MembersService} from '../members/members.service.ts';

@Injectable()
export class CompaniesService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly members: MembersService,
    private readonly repository: CompaniesRepository,
  ) {}

  async createCompany(user: SessionUser, {name}: CompanyInput): Promise<Profile> {
    const companyId = randomUUID();
    const author = {companyId, userId: user.userId};
    const access: MemberAccess = {role: 'admin', vesselIds: []};
    await this.database.runTenantTransaction(companyId, async transaction => {
      await this.repository.insertCompany(transaction, companyId, name);
      await this.audit.recordEvent(transaction, author, {
        entity: 'company',
        entityId: companyId,
        subject: name,
        before: null,
        after: {name},
      });
      await this.members.joinCompany(transaction, author, access);
    });
    return this.accounts.getProfile({
      ...user,
      membership: {companyId, companyName: name, ...access},
    });
  }
}
