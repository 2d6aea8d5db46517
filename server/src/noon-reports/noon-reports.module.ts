import {Module} from '@nestjs/common';

import {NoonReportQueriesService} from './noon-report-queries.service.ts';
import {NoonReportsController} from './noon-reports.controller.ts';
import {NoonReportsRepository} from './noon-reports.repository.ts';
import {NoonReportsService} from './noon-reports.service.ts';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {ReferenceTablesModule} from '../reference-tables/reference-tables.module.ts';
import {VesselYearsModule} from '../vessel-years/vessel-years.module.ts';
import {VoyagesModule} from '../voyages/voyages.module.ts';

@Module({
  imports: [AuditModule, MediaModule, ReferenceTablesModule, VesselYearsModule, VoyagesModule],
  controllers: [NoonReportsController],
  providers: [NoonReportQueriesService, NoonReportsRepository, NoonReportsService],
})
export class NoonReportsModule {}
