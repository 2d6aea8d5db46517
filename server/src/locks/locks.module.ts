import {Module} from '@nestjs/common';

import {LocksController} from './locks.controller.ts';
import {LocksService} from './locks.service.ts';
import {AuditModule} from '../audit/audit.module.ts';
import {VesselYearsModule} from '../vessel-years/vessel-years.module.ts';

@Module({
  imports: [AuditModule, VesselYearsModule],
  controllers: [LocksController],
  providers: [LocksService],
})
export class LocksModule {}
