import {Injectable} from '@nestjs/common';
import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm';

import type {Vessel} from './vessels.schemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {noonReports, voyages} from '../database/tables/log.tables.ts';
import {periodLocks, vessels, vesselYears} from '../database/tables/vessel.tables.ts';
import type {VesselRow} from '../vessel-years/vessel-years.repository.ts';
import {voyageRecordSelection} from '../vessel-years/voyage-log.repository.ts';
import {
  type FigureSource,
  figureSourceSelection,
  VESSEL_ORDER,
} from '../vessel-years/year-figures.repository.ts';

type VesselOverview = Omit<Vessel, 'ciiRating'> & FigureSource;

const {companyId: _companyId, ...vesselColumns} = getTableColumns(vessels);

@Injectable()
export class VesselsRepository {
  /** Returns every vessel, or only the one with `vesselId`, with the stored figures of `year`. */
  listOverviews(
    transaction: Transaction,
    year: number,
    vesselId?: string,
  ): Promise<VesselOverview[]> {
    const voyage = transaction
      .select({
        id: voyages.id,
        departurePort: voyageRecordSelection.departurePort.as('departure_port'),
        departureTime: voyages.departureTime,
        arrivalPort: voyageRecordSelection.arrivalPort.as('arrival_port'),
        arrivalTime: voyages.arrivalTime,
      })
      .from(voyages)
      .where(eq(voyages.vesselId, vessels.id))
      .orderBy(desc(voyages.departureTime))
      .limit(1)
      .as('voyage');
    const report = transaction
      .select({reportTime: noonReports.reportTime, status: noonReports.status})
      .from(noonReports)
      .where(eq(noonReports.vesselId, vessels.id))
      .orderBy(desc(noonReports.reportTime))
      .limit(1)
      .as('report');
    const {id, departurePort, departureTime, arrivalPort, arrivalTime} = voyage;
    return transaction
      .select({
        ...vesselColumns,
        ...figureSourceSelection,
        currentVoyage: {id, departurePort, departureTime, arrivalPort, arrivalTime},
        latestReportTime: report.reportTime,
        latestReportStatus: report.status,
        firstDataYear: sql<number | null>`
          (select min(year) from ${vesselYears} where vessel_id = ${vessels.id})`,
        lockedYears: sql<number[]>`
          array(select year from ${periodLocks} where vessel_id = ${vessels.id} order by year)`,
      })
      .from(vessels)
      .leftJoinLateral(voyage, sql`true`)
      .leftJoinLateral(report, sql`true`)
      .leftJoin(vesselYears, and(eq(vesselYears.vesselId, vessels.id), eq(vesselYears.year, year)))
      .leftJoin(periodLocks, and(eq(periodLocks.vesselId, vessels.id), eq(periodLocks.year, year)))
      .where(vesselId ? eq(vessels.id, vesselId) : undefined)
      .orderBy(...VESSEL_ORDER);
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
