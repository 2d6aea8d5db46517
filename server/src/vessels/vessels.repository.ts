import {Injectable} from '@nestjs/common';
import {eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import type {Vessel} from './vessels.schemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {selectJsonObject} from '../database/json-object.sql.ts';
import {type PreparedQuery, prepareQuery} from '../database/prepared-query.ts';
import {noonReports, voyages} from '../database/tables/log.tables.ts';
import {periodLocks, vessels, vesselYears} from '../database/tables/vessel.tables.ts';
import type {VesselRow} from '../vessel-years/vessel-years.repository.ts';
import {voyageRecordSelection} from '../vessel-years/voyage-log.repository.ts';
import {
  type FigureSource,
  figureSourceSelection,
  matchVesselYear,
  VESSEL_ORDER,
} from '../vessel-years/year-figures.repository.ts';

/** The vessel's `ciiRating` is left for the caller to resolve from the figure source. */
type VesselOverview = FigureSource & {vessel: Omit<Vessel, 'ciiRating'>};

const {companyId, ...vesselColumns} = getTableColumns(vessels);
const {id, departurePort, departureTime, arrivalPort, arrivalTime} = voyageRecordSelection;

const vesselSelection = {
  ...vesselColumns,
  currentVoyage: sql`(
    select ${selectJsonObject({id, departurePort, departureTime, arrivalPort, arrivalTime})}
    from ${voyages} where vessel_id = ${vessels.id} order by departure_time desc limit 1)`,
  latestReportTime: noonReports.reportTime,
  latestReportStatus: noonReports.status,
  firstDataYear: sql`(select min(year) from ${vesselYears} where vessel_id = ${vessels.id})`,
  lockedYears: sql`array(select year from ${periodLocks} where vessel_id = ${vessels.id} order by year)`,
};

const latestReport = sql`(
  select report_time, status from ${noonReports} where vessel_id = ${vessels.id}
  order by report_time desc limit 1) ${noonReports}`;

function prepareOverviewQuery(filter?: SQL): PreparedQuery<VesselOverview[]> {
  return prepareQuery(transaction =>
    transaction
      .select({
        vessel: selectJsonObject<VesselOverview['vessel']>(vesselSelection),
        ...figureSourceSelection,
      })
      .from(vessels)
      .leftJoinLateral(latestReport, sql`true`)
      .leftJoin(vesselYears, matchVesselYear(vesselYears))
      .leftJoin(periodLocks, matchVesselYear(periodLocks))
      .where(filter)
      .orderBy(...VESSEL_ORDER),
  );
}

const queryOverviews = prepareOverviewQuery();
const queryOverview = prepareOverviewQuery(eq(vessels.id, sql.placeholder('vesselId')));

@Injectable()
export class VesselsRepository {
  /** Returns every vessel, or only the one with `vesselId`, with the stored figures of `year`. */
  listOverviews(
    transaction: Transaction,
    year: number,
    vesselId?: string,
  ): Promise<VesselOverview[]> {
    return (vesselId ? queryOverview : queryOverviews)(transaction, {year, vesselId});
  }

  async insertVessel(transaction: Transaction, vessel: typeof vessels.$inferInsert): Promise<void> {
    await transaction.insert(vessels).values(vessel);
  }

  async updateVessel(transaction: Transaction, vessel: VesselRow): Promise<void> {
    await transaction.update(vessels).set(vessel).where(eq(vessels.id, vessel.id));
  }

  /** Also deletes the vessel's voyages. */
  async deleteVessel(transaction: Transaction, vesselId: string): Promise<void> {
    await transaction.delete(vessels).where(eq(vessels.id, vesselId));
  }
}
