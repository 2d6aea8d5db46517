import {Module} from '@nestjs/common';

import {MembersController} from './members.controller.ts';
import {MembersRepository} from './members.repository.ts';
import {MembersService} from './members.service.ts';
import {AuditModule} from '../audit/audit.module.ts';

@Module({
  imports: [AuditModule],
  controllers: [MembersController],
  providers: [MembersRepository, MembersService],
  exports: [MembersService],
})
export class MembersModule {}
