import {Module} from '@nestjs/common';

import {CiiReferenceController} from './cii-reference.controller.ts';
import {CiiReferenceRepository} from './cii-reference.repository.ts';
import {CiiReferenceService} from './cii-reference.service.ts';
import {FactorsController} from './factors.controller.ts';
import {FactorsRepository} from './factors.repository.ts';
import {FactorsService} from './factors.service.ts';
import {AuditModule} from '../audit/audit.module.ts';

@Module({
  imports: [AuditModule],
  controllers: [CiiReferenceController, FactorsController],
  providers: [CiiReferenceRepository, CiiReferenceService, FactorsRepository, FactorsService],
  exports: [CiiReferenceRepository, FactorsRepository],
})
export class ReferenceTablesModule {}
