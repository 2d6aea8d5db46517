import {Module} from '@nestjs/common';

import {CompaniesController} from './companies.controller.ts';
import {CompaniesRepository} from './companies.repository.ts';
import {CompaniesService} from './companies.service.ts';
import {AccountsModule} from '../accounts/accounts.module.ts';
import {AuditModule} from '../audit/audit.module.ts';
import {MembersModule} from '../members/members.module.ts';

@Module({
  imports: [AccountsModule, AuditModule, MembersModule],
  controllers: [CompaniesController],
  providers: [CompaniesRepository, CompaniesService],
})
export class CompaniesModule {}
