import {Injectable} from '@nestjs/common';
import {eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import {aliasFields, type BulkRow, prepareBulkQuery} from '../database/bulk-query.ts';
import type {Transaction} from '../database/database.service.ts';
import type {PreparedQuery} from '../database/prepared-query.ts';
import {voyages} from '../database/tables/log.tables.ts';
import {periodLocks, vessels, vesselYears} from '../database/tables/vessel.tables.ts';
import type {VesselRow} from '../vessel-years/vessel-years.repository.ts';
import {readVoyageRecord} from '../vessel-years/voyage-log.repository.ts';
import {
  figureSourceSelection,
  matchVesselYear,
  sortByVesselName,
} from '../vessel-years/year-figures.repository.ts';

const {companyId, ...vesselColumns} = getTableColumns(vessels);

const overviewSelection = {
  ...vesselColumns,
  ...figureSourceSelection,
  // JSON is decoded natively, and PostgreSQL's array syntax in JavaScript.
  fuelTypes: sql<string[]>`to_json(${vessels.fuelTypes})`,
  lockedYears: sql<number[]>`to_json(
    array(select year from ${periodLocks} where vessel_id = ${vessels.id} order by year))`,
};

/** A vessel with its locked years and what is stored of one year's figures. */
export type VesselOverview = BulkRow<typeof overviewSelection>;

function prepareOverviewQuery(filter?: SQL): PreparedQuery<VesselOverview[]> {
  return prepareBulkQuery(transaction =>
    transaction
      .select(aliasFields(overviewSelection))
      .from(vessels)
      .leftJoin(vesselYears, matchVesselYear(vesselYears))
      .leftJoin(periodLocks, matchVesselYear(periodLocks))
      .where(filter),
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
    const runQuery = vesselId ? queryOverview : queryOverviews;
    return runQuery(transaction, {year, vesselId}).then(sortByVesselName);
  }

  async insertVessel(transaction: Transaction, vessel: typeof vessels.$inferInsert): Promise<void> {
    await transaction.insert(vessels).values(vessel);
  }

  async updateVessel(transaction: Transaction, vessel: VesselRow): Promise<void> {
    await transaction.update(vessels).set(vessel).where(eq(vessels.id, vessel.id));
  }

  async deleteVoyages(transaction: Transaction, vesselId: string): Promise<VoyageRecord[]> {
    const rows = await transaction
      .delete(voyages)
      .where(eq(voyages.vesselId, vesselId))
      .returning();
    return rows.map(readVoyageRecord);
  }

  async deleteVessel(transaction: Transaction, vesselId: string): Promise<void> {
    await transaction.delete(vessels).where(eq(vessels.id, vesselId));
  }
}
