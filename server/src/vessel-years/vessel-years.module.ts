import {Module} from '@nestjs/common';

import {PeriodLocksRepository} from './period-locks.repository.ts';
import {ReportLogRepository} from './report-log.repository.ts';
import {VesselActivityRepository} from './vessel-activity.repository.ts';
import {VesselYearsRepository} from './vessel-years.repository.ts';
import {VesselYearsService} from './vessel-years.service.ts';
import {VoyageLogRepository} from './voyage-log.repository.ts';
import {YearFiguresRepository} from './year-figures.repository.ts';
import {YearResultsService} from './year-results.service.ts';
import {ReferenceTablesModule} from '../reference-tables/reference-tables.module.ts';

@Module({
  imports: [ReferenceTablesModule],
  providers: [
    PeriodLocksRepository,
    ReportLogRepository,
    VesselActivityRepository,
    VesselYearsRepository,
    VesselYearsService,
    VoyageLogRepository,
    YearFiguresRepository,
    YearResultsService,
  ],
  exports: [
    PeriodLocksRepository,
    ReportLogRepository,
    VesselYearsRepository,
    VesselYearsService,
    VoyageLogRepository,
    YearResultsService,
  ],
})
export class VesselYearsModule {}
