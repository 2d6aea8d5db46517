import {Module} from '@nestjs/common';

import {VoyagePresenterService} from './voyage-presenter.service.ts';
import {VoyageWriterService} from './voyage-writer.service.ts';
import {VoyagesController} from './voyages.controller.ts';
import {VoyagesRepository} from './voyages.repository.ts';
import {VoyagesService} from './voyages.service.ts';
import {AuditModule} from '../audit/audit.module.ts';
import {ReferenceTablesModule} from '../reference-tables/reference-tables.module.ts';
import {VesselYearsModule} from '../vessel-years/vessel-years.module.ts';

@Module({
  imports: [AuditModule, ReferenceTablesModule, VesselYearsModule],
  controllers: [VoyagesController],
  providers: [VoyagePresenterService, VoyageWriterService, VoyagesRepository, VoyagesService],
  exports: [VoyagesRepository],
})
export class VoyagesModule {}
