import type {INestApplicationContext} from '@nestjs/common';
import type {PgInsertValue, PgTable} from 'drizzle-orm/pg-core';

import type {GeneratedLog} from './generate-log.ts';
import {addHours, sortByTime} from '../../../core/common/time.ts';
import {buildAuditRow} from '../../src/audit/audit-event.ts';
import type {Author} from '../../src/common/actor.ts';
import {describeCreate} from '../../src/common/record-write.ts';
import {DatabaseService, type Transaction} from '../../src/database/database.service.ts';
import {auditEntries} from '../../src/database/tables/company.tables.ts';
import {
  FUEL_LIST_NAMES,
  FUEL_TABLES,
  noonReports,
  voyages,
} from '../../src/database/tables/log.tables.ts';
import {buildReportEvent} from '../../src/noon-reports/noon-report-audit.ts';
import {VesselYearsService} from '../../src/vessel-years/vessel-years.service.ts';
import {buildVoyageEvent} from '../../src/voyages/voyage-audit.ts';
import {buildVoyageColumns} from '../../src/voyages/voyages.repository.ts';

const ROWS_PER_INSERT = 500;
const FILING_DELAY_HOURS = 0.25;

export interface AuthoredLog extends GeneratedLog {
  vessel: {id: string; name: string};
  author: Author;
}

async function insertRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    await transaction.insert(table).values(rows.slice(index, index + ROWS_PER_INSERT));
  }
}

async function insertLog(transaction: Transaction, log: AuthoredLog): Promise<void> {
  const {companyId, userId: createdBy} = log.author;
  const voyageRows = log.voyages.map(voyage => ({
    ...buildVoyageColumns(voyage),
    companyId,
    createdBy,
  }));
  const reportRows = log.reports.map(report => {
    const createdAt = addHours(report.reportTime, FILING_DELAY_HOURS);
    return {...report, companyId, createdBy, createdAt, updatedAt: createdAt};
  });
  await insertRows(transaction, voyages, voyageRows);
  await insertRows(transaction, noonReports, reportRows);
  for (const listName of FUEL_LIST_NAMES) {
    const fuelRows = log.reports.flatMap(({vesselId, reportTime, [listName]: items}) =>
      items.map(item => ({companyId, vesselId, reportTime, ...item})),
    );
    await insertRows(transaction, FUEL_TABLES[listName], fuelRows);
  }
}

async function insertLogs(transaction: Transaction, logs: AuthoredLog[]): Promise<void> {
  for (const log of logs) {
    await insertLog(transaction, log);
  }
  const auditRows = logs.flatMap(({vessel, author, ...log}) => [
    ...log.voyages.map(voyage => ({
      ...buildAuditRow(author, buildVoyageEvent(vessel, describeCreate(voyage))),
      at: voyage.departureTime,
    })),
    ...log.reports.map(report => ({
      ...buildAuditRow(author, buildReportEvent(vessel, describeCreate(report))),
      at: addHours(report.reportTime, FILING_DELAY_HOURS),
    })),
  ]);
  await insertRows(
    transaction,
    auditEntries,
    sortByTime(auditRows, row => row.at),
  );
}

/** Stores whole logs in bulk, with audit entries in time order and the totals of `years`. */
export function storeLogs(
  app: INestApplicationContext,
  companyId: string,
  logs: AuthoredLog[],
  years: number[],
): Promise<void> {
  const vesselYears = app.get(VesselYearsService);
  return app.get(DatabaseService).runTenantTransaction(companyId, async transaction => {
    await insertLogs(transaction, logs);
    for (const log of logs) {
      const vessel = await vesselYears.beginVesselWrite(transaction, log.vessel.id);
      await vesselYears.recalculateYears(transaction, vessel, years);
    }
  });
}
