import {Injectable} from '@nestjs/common';
import {and, between, desc, eq, getTableColumns, gt, lt, type SQL, sql} from 'drizzle-orm';

import type {
  FuelConsumption,
  FuelQuantity,
  NoonReportRecord,
} from '../../../core/noonReport/noonReportSchemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {
  bunkerings,
  fuelConsumptions,
  noonReports,
  remainingOnBoard,
} from '../database/tables/log.tables.ts';

function selectFuelRows<Item>(
  table: typeof fuelConsumptions | typeof remainingOnBoard | typeof bunkerings,
  columns: SQL,
): SQL<Item[]> {
  return sql`(${sql`
    select coalesce(json_agg(item), '[]') from (
      select fuel_type as "fuelType", ${columns} from ${table}
      where vessel_id = ${noonReports.vesselId} and report_time = ${noonReports.reportTime}
    ) item`})`;
}

const {companyId, version, createdBy, createdAt, updatedAt, ...recordColumns} =
  getTableColumns(noonReports);

export const reportRecordSelection = {
  ...recordColumns,
  fuelConsumptions: selectFuelRows<FuelConsumption>(fuelConsumptions, sql`consumer, tonnes`),
  remainingOnBoard: selectFuelRows<FuelQuantity>(remainingOnBoard, sql`tonnes`),
  bunkerings: selectFuelRows<FuelQuantity>(bunkerings, sql`tonnes`),
};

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

const queryReports = prepareQuery(transaction =>
  transaction.select(reportRecordSelection).from(noonReports).where(isInReportRange),
);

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
  /** Returns the reports from `startTime` to `endTime`, and the last report before them. */
  listReports(
    transaction: Transaction,
    vesselId: string,
    startTime: string,
    endTime: string,
  ): Promise<NoonReportRecord[]> {
    return queryReports(transaction, {vesselId, startTime, endTime});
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
