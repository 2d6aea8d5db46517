import {Module} from '@nestjs/common';

import {VesselsController} from './vessels.controller.ts';
import {VesselsRepository} from './vessels.repository.ts';
import {VesselsService} from './vessels.service.ts';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {MembersModule} from '../members/members.module.ts';
import {ReferenceTablesModule} from '../reference-tables/reference-tables.module.ts';
import {VesselYearsModule} from '../vessel-years/vessel-years.module.ts';

@Module({
  imports: [AuditModule, MediaModule, MembersModule, ReferenceTablesModule, VesselYearsModule],
  controllers: [VesselsController],
  providers: [VesselsRepository, VesselsService],
})
export class VesselsModule {}
