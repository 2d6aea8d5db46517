import {Injectable} from '@nestjs/common';
import {and, between, desc, eq, getTableColumns, gt, lt, type SQL, sql} from 'drizzle-orm';

import type {ReportFuel} from '../../../core/noonReport/consumptionCheck.ts';
import type {FuelQuantity, NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import {aliasFields, prepareBulkQuery} from '../database/bulk-query.ts';
import type {Transaction} from '../database/database.service.ts';
import {type PreparedQuery, prepareQuery} from '../database/prepared-query.ts';
import {
  bunkerings,
  fuelConsumptions,
  noonReports,
  remainingOnBoard,
} from '../database/tables/log.tables.ts';

type ReportKey = Pick<NoonReportRecord, 'vesselId' | 'reportTime'>;

const {companyId, version, createdBy, createdAt, updatedAt, ...recordColumns} =
  getTableColumns(noonReports);

export const reportRecordSelection = recordColumns;

const {reportTime} = noonReports;
const isOfVessel = eq(noonReports.vesselId, sql.placeholder('vesselId'));

/** The reports from `startTime` to `endTime`, both inclusive, and the last one before them. */
export const isInReportRange = and(
  isOfVessel,
  between(
    reportTime,
    sql`coalesce(
      (select max(${reportTime}) from ${noonReports}
        where ${isOfVessel} and ${reportTime} < ${sql.placeholder('startTime')}),
      '-infinity')`,
    sql.placeholder('endTime'),
  ),
);

const queryReports = prepareBulkQuery(transaction =>
  transaction
    .select(aliasFields({...reportRecordSelection, remarks: sql<string | null>`null`}))
    .from(noonReports)
    .where(isInReportRange)
    .orderBy(desc(reportTime)),
);

const queryRemarks = prepareBulkQuery(transaction =>
  transaction
    .select(aliasFields({id: noonReports.id, remarks: noonReports.remarks}))
    .from(noonReports)
    .where(sql`${noonReports.id} = any(${sql.placeholder('ids')})`),
);

type FuelTable = typeof fuelConsumptions | typeof remainingOnBoard | typeof bunkerings;

function selectTimeMs(table: FuelTable): SQL<number> {
  return sql`round(date_part('epoch', ${table.reportTime}) * 1000)`;
}

function matchFuelRange(table: FuelTable): SQL | undefined {
  return and(
    eq(table.vesselId, sql.placeholder('vesselId')),
    between(table.reportTime, sql.placeholder('startTime'), sql.placeholder('endTime')),
  );
}

const queryConsumptions = prepareBulkQuery(transaction => {
  const {fuelType, consumer, tonnes} = fuelConsumptions;
  return transaction
    .select(aliasFields({timeMs: selectTimeMs(fuelConsumptions), fuelType, consumer, tonnes}))
    .from(fuelConsumptions)
    .where(matchFuelRange(fuelConsumptions))
    .orderBy(fuelConsumptions.reportTime, fuelType, consumer);
});

function prepareQuantityQuery(
  table: FuelTable,
): PreparedQuery<(FuelQuantity & {timeMs: number})[]> {
  const {fuelType, tonnes} = table;
  return prepareBulkQuery(transaction =>
    transaction
      .select(aliasFields({timeMs: selectTimeMs(table), fuelType, tonnes}))
      .from(table)
      .where(matchFuelRange(table))
      .orderBy(table.reportTime, fuelType),
  );
}

const queryRemainingOnBoard = prepareQuantityQuery(remainingOnBoard);
const queryBunkerings = prepareQuantityQuery(bunkerings);

const queryPreviousReportTime = prepareQuery(transaction =>
  transaction
    .select({reportTime})
    .from(noonReports)
    .where(and(isOfVessel, lt(reportTime, sql.placeholder('time'))))
    .orderBy(desc(reportTime))
    .limit(1),
);

const queryNextReportTime = prepareQuery(transaction =>
  transaction
    .select({reportTime})
    .from(noonReports)
    .where(and(isOfVessel, gt(reportTime, sql.placeholder('time'))))
    .orderBy(reportTime)
    .limit(1),
);

/** Reads a vessel's reports as the calculations need them. */
@Injectable()
export class ReportLogRepository {
  /**
   * Returns the reports from `startTime` to `endTime`, and the last report before them. Without their
   * remarks, they are read from indexes alone.
   */
  async listReportsWithoutRemarks(
    transaction: Transaction,
    vesselId: string,
    startTime: string,
    endTime: string,
  ): Promise<NoonReportRecord[]> {
    const rows = await queryReports(transaction, {vesselId, startTime, endTime});
    return this.attachFuel(transaction, rows);
  }

  /** Adds their fuel lists to `rows`, which are consecutive reports of a vessel, newest first. */
  async attachFuel<Row extends ReportKey>(
    transaction: Transaction,
    rows: Row[],
  ): Promise<(Row & ReportFuel)[]> {
    const [newest, oldest] = [rows[0], rows.at(-1)];
    if (!newest || !oldest) {
      return [];
    }
    const reports = rows.map(row =>
      Object.assign<Row, ReportFuel>(row, {
        fuelConsumptions: [],
        remainingOnBoard: [],
        bunkerings: [],
      }),
    );
    const reportsByTimeMs = new Map(reports.map(report => [Date.parse(report.reportTime), report]));
    const range = {
      vesselId: newest.vesselId,
      startTime: oldest.reportTime,
      endTime: newest.reportTime,
    };
    for (const {timeMs, fuelType, consumer, tonnes} of await queryConsumptions(
      transaction,
      range,
    )) {
      reportsByTimeMs.get(timeMs)?.fuelConsumptions.push({fuelType, consumer, tonnes});
    }
    for (const {timeMs, fuelType, tonnes} of await queryRemainingOnBoard(transaction, range)) {
      reportsByTimeMs.get(timeMs)?.remainingOnBoard.push({fuelType, tonnes});
    }
    for (const {timeMs, fuelType, tonnes} of await queryBunkerings(transaction, range)) {
      reportsByTimeMs.get(timeMs)?.bunkerings.push({fuelType, tonnes});
    }
    return reports;
  }

  /** Sets the stored remarks on `reports`, in place. */
  async attachRemarks(
    transaction: Transaction,
    reports: readonly NoonReportRecord[],
  ): Promise<void> {
    const rows = await queryRemarks(transaction, {ids: reports.map(report => report.id)});
    const remarksById = new Map(rows.map(({id, remarks}) => [id, remarks]));
    for (const report of reports) {
      report.remarks = remarksById.get(report.id) ?? null;
    }
  }

  async findPreviousReportTime(
    transaction: Transaction,
    vesselId: string,
    time: string,
  ): Promise<string | undefined> {
    const [report] = await queryPreviousReportTime(transaction, {vesselId, time});
    return report?.reportTime;
  }

  async findNextReportTime(
    transaction: Transaction,
    vesselId: string,
    time: string,
  ): Promise<string | undefined> {
    const [report] = await queryNextReportTime(transaction, {vesselId, time});
    return report?.reportTime;
  }
}
