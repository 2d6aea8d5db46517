import {Module} from '@nestjs/common';

import {AccountsController} from './accounts.controller.ts';
import {AccountsRepository} from './accounts.repository.ts';
import {AccountsService} from './accounts.service.ts';
import {MembersModule} from '../members/members.module.ts';

@Module({
  imports: [MembersModule],
  controllers: [AccountsController],
  providers: [AccountsRepository, AccountsService],
  exports: [AccountsService],
})
export class AccountsModule {}
