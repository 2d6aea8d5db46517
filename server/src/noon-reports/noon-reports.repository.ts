import {Injectable} from '@nestjs/common';
import {and, desc, eq, sql} from 'drizzle-orm';

import type {NoonReport} from './noon-reports.schemas.ts';
import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import type {Author} from '../common/actor.ts';
import {createNotFoundError, requireFirst} from '../common/api-error.ts';
import {aliasFields, prepareBulkQuery} from '../database/bulk-query.ts';
import type {Transaction} from '../database/database.service.ts';
import {createPlaceholders, prepareQuery} from '../database/prepared-query.ts';
import {NOW} from '../database/tables/columns.ts';
import {FUEL_LIST_NAMES, FUEL_TABLES, noonReports} from '../database/tables/log.tables.ts';
import {selectUserName} from '../database/user-name.sql.ts';
import {
  isInReportRange,
  ReportLogRepository,
  reportRecordSelection,
} from '../vessel-years/report-log.repository.ts';

export type StoredReport = Omit<NoonReport, 'co2Tonnes' | 'findings' | 'photoUrls'>;

export interface ReportRange {
  vesselId: string;
  /** Both times are inclusive. */
  startTime: string;
  endTime: string;
  limit: number;
}

const metadataSelection = {
  createdBy: noonReports.createdBy,
  createdByName: selectUserName(noonReports.createdBy),
  createdAt: noonReports.createdAt,
  updatedAt: noonReports.updatedAt,
  version: noonReports.version,
};
const storedReportSelection = aliasFields({...reportRecordSelection, ...metadataSelection});

const queryReport = prepareBulkQuery(transaction =>
  transaction
    .select(storedReportSelection)
    .from(noonReports)
    .where(eq(noonReports.id, sql.placeholder('id'))),
);

const queryReports = prepareBulkQuery(transaction =>
  transaction
    .select(storedReportSelection)
    .from(noonReports)
    .where(isInReportRange)
    .orderBy(desc(noonReports.reportTime))
    .limit(sql.placeholder('limit')),
);

const insertReportRow = prepareQuery(transaction => {
  const {companyId, createdBy} = noonReports;
  return transaction
    .insert(noonReports)
    .values(createPlaceholders({...reportRecordSelection, companyId, createdBy}))
    .returning(metadataSelection);
});

async function insertFuelRows(
  transaction: Transaction,
  companyId: string,
  report: NoonReportRecord,
): Promise<void> {
  const {vesselId, reportTime} = report;
  for (const listName of FUEL_LIST_NAMES) {
    const rows = report[listName].map(item => ({...item, companyId, vesselId, reportTime}));
    if (rows.length > 0) {
      await transaction.insert(FUEL_TABLES[listName]).values(rows);
    }
  }
}

@Injectable()
export class NoonReportsRepository {
  constructor(private readonly reportLog: ReportLogRepository) {}

  async findReport(transaction: Transaction, id: string): Promise<StoredReport | undefined> {
    const rows = await queryReport(transaction, {id});
    const [report] = await this.reportLog.attachFuel(transaction, rows);
    return report;
  }

  async getReport(transaction: Transaction, id: string): Promise<StoredReport> {
    const report = await this.findReport(transaction, id);
    if (!report) {
      throw createNotFoundError('noon report', id);
    }
    return report;
  }

  /** Newest first. The last report before `range.startTime` follows, if the limit allows. */
  async listReports(transaction: Transaction, range: ReportRange): Promise<StoredReport[]> {
    return this.reportLog.attachFuel(transaction, await queryReports(transaction, {...range}));
  }

  async insertReport(
    transaction: Transaction,
    author: Author,
    report: NoonReportRecord,
  ): Promise<StoredReport> {
    const {companyId, userId} = author;
    const rows = await insertReportRow(transaction, {...report, companyId, createdBy: userId});
    await insertFuelRows(transaction, companyId, report);
    return {...report, ...requireFirst(rows, 'noon report', report.id)};
  }

  async updateReport(
    transaction: Transaction,
    companyId: string,
    before: NoonReportRecord,
    after: NoonReportRecord,
  ): Promise<void> {
    for (const table of Object.values(FUEL_TABLES)) {
      await transaction
        .delete(table)
        .where(and(eq(table.vesselId, before.vesselId), eq(table.reportTime, before.reportTime)));
    }
    await transaction
      .update(noonReports)
      .set({...after, version: sql`${noonReports.version} + 1`, updatedAt: NOW})
      .where(eq(noonReports.id, after.id));
    await insertFuelRows(transaction, companyId, after);
  }

  async deleteReport(transaction: Transaction, id: string): Promise<void> {
    await transaction.delete(noonReports).where(eq(noonReports.id, id));
  }
}
