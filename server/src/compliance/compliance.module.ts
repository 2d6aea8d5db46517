import {Module} from '@nestjs/common';

import {ComplianceController} from './compliance.controller.ts';
import {ComplianceService} from './compliance.service.ts';
import {VesselYearsModule} from '../vessel-years/vessel-years.module.ts';

@Module({
  imports: [VesselYearsModule],
  controllers: [ComplianceController],
  providers: [ComplianceService],
})
export class ComplianceModule {}
