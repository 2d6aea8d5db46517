import {Injectable} from '@nestjs/common';
import {and, between, desc, eq, getTableColumns, gt, lt, type SQL, sql} from 'drizzle-orm';

import type {ReportFuel} from '../../../core/noonReport/consumptionCheck.ts';
import type {Consumer, NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {selectJsonObject} from '../database/json-object.sql.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {FUEL_TABLES, noonReports} from '../database/tables/log.tables.ts';

export type WithoutFuel<Report> = Omit<Report, keyof ReportFuel>;
type ReportKey = Pick<NoonReportRecord, 'vesselId' | 'reportTime'>;
type QuantityTuple = [reportTimeMs: number, tonnes: number, fuelType: string];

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

const queryReports = prepareQuery(transaction =>
  transaction
    .select({report: selectJsonObject<WithoutFuel<NoonReportRecord>>(reportRecordSelection)})
    .from(noonReports)
    .where(isInReportRange)
    .orderBy(desc(reportTime)),
);

function selectFuelTuples<Tuple>(listName: keyof ReportFuel, keyColumns: SQL): SQL<Tuple[]> {
  const reportTimeMs = sql`round(date_part('epoch', report_time) * 1000)::bigint`;
  return sql`array_to_json(array(
    select json_build_array(${reportTimeMs}, tonnes, ${keyColumns}) from ${FUEL_TABLES[listName]}
    where vessel_id = ${sql.placeholder('vesselId')}
      and report_time between ${sql.placeholder('startTime')} and ${sql.placeholder('endTime')}
    order by report_time, ${keyColumns}))`;
}

const queryFuel = prepareQuery(transaction =>
  transaction
    .select({
      fuelConsumptions: selectFuelTuples<[...QuantityTuple, Consumer]>(
        'fuelConsumptions',
        sql`fuel_type, consumer`,
      ),
      remainingOnBoard: selectFuelTuples<QuantityTuple>('remainingOnBoard', sql`fuel_type`),
      bunkerings: selectFuelTuples<QuantityTuple>('bunkerings', sql`fuel_type`),
    })
    .from(sql`(select) single_row`),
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
  async listReports(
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
    rows: {report: Row}[],
  ): Promise<(Row & ReportFuel)[]> {
    const [newest, oldest] = [rows[0]?.report, rows.at(-1)?.report];
    if (!newest || !oldest) {
      return [];
    }
    const reports = rows.map(({report}) =>
      Object.assign<Row, ReportFuel>(report, {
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
    for (const tuples of await queryFuel(transaction, range)) {
      for (const [timeMs, tonnes, fuelType, consumer] of tuples.fuelConsumptions) {
        reportsByTimeMs.get(timeMs)?.fuelConsumptions.push({fuelType, consumer, tonnes});
      }
      for (const listName of ['remainingOnBoard', 'bunkerings'] as const) {
        for (const [timeMs, tonnes, fuelType] of tuples[listName]) {
          reportsByTimeMs.get(timeMs)?.[listName].push({fuelType, tonnes});
        }
      }
    }
    return reports;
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
