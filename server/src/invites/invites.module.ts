import {Module} from '@nestjs/common';

import {InvitesController} from './invites.controller.ts';
import {InvitesRepository} from './invites.repository.ts';
import {InvitesService} from './invites.service.ts';
import {AccountsModule} from '../accounts/accounts.module.ts';
import {AuditModule} from '../audit/audit.module.ts';
import {MembersModule} from '../members/members.module.ts';

@Module({
  imports: [AccountsModule, AuditModule, MembersModule],
  controllers: [InvitesController],
  providers: [InvitesRepository, InvitesService],
})
export class InvitesModule {}
