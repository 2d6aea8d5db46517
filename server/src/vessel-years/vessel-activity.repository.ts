import {Injectable} from '@nestjs/common';
import {desc, eq, sql} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';

import type {VesselRow} from './vessel-years.repository.ts';
import {readVoyageRoute, voyageRouteSelection} from './voyage-log.repository.ts';
import {aliasFields, prepareBulkQuery} from '../database/bulk-query.ts';
import type {Transaction} from '../database/database.service.ts';
import {noonReports, voyages} from '../database/tables/log.tables.ts';
import {type VesselActivity, vessels, vesselYears} from '../database/tables/vessel.tables.ts';

const vesselId = sql.placeholder('vesselId');

const activitySelection = {
  ...voyageRouteSelection,
  voyageId: voyages.id,
  latestReportTime: noonReports.reportTime,
  latestReportStatus: noonReports.status,
  firstDataYear: sql<
    number | null
  >`(select min(year) from ${vesselYears} where vessel_id = ${vesselId})`,
};

// The subquery takes its table's name, so that the table's columns refer to it.
const latestReport = sql`(
  select report_time, status from ${noonReports} where vessel_id = ${vesselId}
  order by report_time desc limit 1) ${noonReports}`;

const queryActivity = prepareBulkQuery(transaction =>
  transaction
    .select(aliasFields(activitySelection))
    .from(voyages)
    .leftJoin(latestReport, sql`true`)
    .where(eq(voyages.vesselId, vesselId))
    .orderBy(desc(voyages.departureTime))
    .limit(1),
);

@Injectable()
export class VesselActivityRepository {
  /** Copies the ends of the vessel's log to its row, so that the fleet list need not look them up. */
  async refreshActivity(transaction: Transaction, vessel: VesselRow): Promise<void> {
    const [row] = await queryActivity(transaction, {vesselId: vessel.id});
    const activity: VesselActivity | null = row
      ? {
          currentVoyage: readVoyageRoute(row.voyageId, row),
          latestReportTime: row.latestReportTime,
          latestReportStatus: row.latestReportStatus,
          firstDataYear: row.firstDataYear,
        }
      : null;
    if (!isDeepStrictEqual(activity, vessel.activity)) {
      await transaction.update(vessels).set({activity}).where(eq(vessels.id, vessel.id));
    }
  }
}
