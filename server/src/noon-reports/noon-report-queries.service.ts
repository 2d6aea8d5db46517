import {Injectable} from '@nestjs/common';

import {
  NoonReportsRepository,
  type ReportRange,
  type StoredReport,
} from './noon-reports.repository.ts';
import type {NoonReport, NoonReportQuery} from './noon-reports.schemas.ts';
import {MAX_YEAR, MIN_YEAR} from '../../../core/common/fieldSchemas.ts';
import {getYearStartTime, isBefore} from '../../../core/common/time.ts';
import {calculateCo2Tonnes} from '../../../core/factors/co2.ts';
import type {EmissionFactor} from '../../../core/factors/factorSchemas.ts';
import type {Finding} from '../../../core/noonReport/findingSchemas.ts';
import {collectReportFindings} from '../../../core/noonReport/findings.ts';
import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import {calculateYearFraction, getReportPeriod} from '../../../core/noonReport/reportPeriod.ts';
import type {CompanyActor} from '../common/actor.ts';
import {requireFirst} from '../common/api-error.ts';
import {createPage, type Page} from '../common/pagination.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {MediaService} from '../media/media.service.ts';
import {FactorsRepository} from '../reference-tables/factors.repository.ts';
import {ReportLogRepository} from '../vessel-years/report-log.repository.ts';
import {VesselYearsRepository} from '../vessel-years/vessel-years.repository.ts';
import {VoyageLogRepository} from '../vessel-years/voyage-log.repository.ts';

/** Reads reports with their CO₂ and findings. */
@Injectable()
export class NoonReportQueriesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly factors: FactorsRepository,
    private readonly media: MediaService,
    private readonly reportLog: ReportLogRepository,
    private readonly repository: NoonReportsRepository,
    private readonly vessels: VesselYearsRepository,
    private readonly voyageLog: VoyageLogRepository,
  ) {}

  listNoonReports(actor: CompanyActor, query: NoonReportQuery): Promise<Page<NoonReport>> {
    return this.database.readTenantSnapshot(actor.companyId, async transaction => {
      await this.vessels.getVessel(transaction, query.vessel);
      return this.readPage(transaction, await this.resolveRange(transaction, query));
    });
  }

  getNoonReport(actor: CompanyActor, id: string): Promise<NoonReport> {
    return this.database.readTenantSnapshot(actor.companyId, async transaction =>
      this.readReport(transaction, await this.repository.getReport(transaction, id)),
    );
  }

  async readReport(
    transaction: Transaction,
    {id, vesselId, reportTime}: Pick<NoonReportRecord, 'id' | 'vesselId' | 'reportTime'>,
  ): Promise<NoonReport> {
    const range = {vesselId, startTime: reportTime, endTime: reportTime, limit: 1};
    return requireFirst((await this.readPage(transaction, range)).items, 'noon report', id);
  }

  presentReport(report: StoredReport, findings: Finding[], factors: EmissionFactor[]): NoonReport {
    return {
      ...report,
      co2Tonnes: calculateCo2Tonnes(report.fuelConsumptions, factors),
      findings,
      photoUrls: report.photoIds.map(photoId => this.media.getMediaUrl(photoId)),
    };
  }

  private async readPage(transaction: Transaction, range: ReportRange): Promise<Page<NoonReport>> {
    // The row after the page's last one is the report that its findings compare it with.
    const rows = await this.repository.listReports(transaction, {...range, limit: range.limit + 1});
    const rowsInRange = rows.filter(report => !isBefore(report.reportTime, range.startTime));
    const page = createPage(rowsInRange, range.limit, report => report.reportTime);
    const [newest, oldest] = [page.items[0], page.items.at(-1)];
    if (!newest || !oldest) {
      return {items: [], nextCursor: null};
    }
    const factors = await this.factors.listCurrentFactors(transaction);
    const voyages = await this.voyageLog.listVoyagesWithContext(
      transaction,
      range.vesselId,
      oldest.reportTime,
      newest.reportTime,
    );
    const items = page.items.map((report, index) => {
      const voyage = voyages.find(({id}) => id === report.voyageId);
      if (!voyage) {
        throw new RangeError(`voyages lacks voyage ${report.voyageId} of report ${report.id}`);
      }
      const findings = collectReportFindings({report, previousReport: rows[index + 1], voyage});
      return this.presentReport(report, findings, factors);
    });
    return {items, nextCursor: page.nextCursor};
  }

  private async resolveRange(
    transaction: Transaction,
    query: NoonReportQuery,
  ): Promise<ReportRange> {
    const {vessel: vesselId, year, month, before, cursor, limit} = query;
    const [firstMonth, lastMonth] = [month ?? 1, month ?? 12];
    const splitReportTime =
      year && lastMonth === 12 && (await this.findSplitReportTime(transaction, vesselId, year));
    const periodEndMs = splitReportTime
      ? Date.parse(splitReportTime)
      : Date.UTC(year ?? MAX_YEAR, lastMonth) - 1;
    const upperBoundsMs = [before, cursor].flatMap(time => (time ? Date.parse(time) - 1 : []));
    return {
      vesselId,
      startTime: new Date(Date.UTC(year ?? MIN_YEAR, firstMonth - 1)).toISOString(),
      endTime: new Date(Math.min(periodEndMs, ...upperBoundsMs)).toISOString(),
      limit,
    };
  }

  /** Returns the time of the next year's first report if a part of it counts in `year`. */
  private async findSplitReportTime(
    transaction: Transaction,
    vesselId: string,
    year: number,
  ): Promise<string | undefined> {
    const yearEndTime = getYearStartTime(year + 1);
    const lastTime = await this.reportLog.findPreviousReportTime(
      transaction,
      vesselId,
      yearEndTime,
    );
    const nextTime =
      lastTime && (await this.reportLog.findNextReportTime(transaction, vesselId, lastTime));
    if (!lastTime || !nextTime) {
      return undefined;
    }
    const period = getReportPeriod({reportTime: nextTime}, {reportTime: lastTime});
    return calculateYearFraction(period, year) > 0 ? nextTime : undefined;
  }
}
