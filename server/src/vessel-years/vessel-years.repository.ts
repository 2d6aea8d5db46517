import {Injectable} from '@nestjs/common';
import {and, between, eq, ne, sql} from 'drizzle-orm';

import {
  TOTALS_FORMAT_VERSION,
  type VesselYearTotals,
} from '../../../core/totals/aggregateVesselYear.ts';
import {requireFirst} from '../common/api-error.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {vessels, vesselYears} from '../database/tables/vessel.tables.ts';

export type VesselRow = typeof vessels.$inferSelect;
export type VesselKey = Pick<VesselRow, 'id' | 'companyId'>;

export interface YearRange {
  firstYear: number;
  lastYear: number;
}

const hasVesselId = eq(vessels.id, sql.placeholder('vesselId'));

const queryVessel = prepareQuery(transaction =>
  transaction.select().from(vessels).where(hasVesselId),
);

const queryVesselForUpdate = prepareQuery(transaction =>
  transaction.select().from(vessels).where(hasVesselId).for('no key update'),
);

const queryTotals = prepareQuery(transaction =>
  transaction
    .select({summary: vesselYears.summary, details: vesselYears.details})
    .from(vesselYears)
    .where(
      and(
        eq(vesselYears.vesselId, sql.placeholder('vesselId')),
        between(vesselYears.year, sql.placeholder('firstYear'), sql.placeholder('lastYear')),
      ),
    ),
);

const upsertTotals = prepareQuery(transaction =>
  transaction
    .insert(vesselYears)
    .values({
      companyId: sql.placeholder('companyId'),
      vesselId: sql.placeholder('vesselId'),
      year: sql.placeholder('year'),
      formatVersion: TOTALS_FORMAT_VERSION,
      summary: sql.placeholder('summary'),
      details: sql.placeholder('details'),
    })
    .onConflictDoUpdate({
      target: [vesselYears.companyId, vesselYears.vesselId, vesselYears.year],
      set: {
        formatVersion: TOTALS_FORMAT_VERSION,
        summary: sql`excluded.summary`,
        details: sql`excluded.details`,
      },
    }),
);

@Injectable()
export class VesselYearsRepository {
  constructor(private readonly database: DatabaseService) {}

  async getVessel(transaction: Transaction, vesselId: string): Promise<VesselRow> {
    return requireFirst(await queryVessel(transaction, {vesselId}), 'vessel', vesselId);
  }

  /** Every write that concerns a vessel starts here. Concurrent writers would corrupt its totals. */
  async getVesselForUpdate(transaction: Transaction, vesselId: string): Promise<VesselRow> {
    return requireFirst(await queryVesselForUpdate(transaction, {vesselId}), 'vessel', vesselId);
  }

  async listTotals(
    transaction: Transaction,
    vesselId: string,
    range: YearRange,
  ): Promise<VesselYearTotals[]> {
    const rows = await queryTotals(transaction, {vesselId, ...range});
    return rows.map(({summary, details}) => ({summary, ...details}));
  }

  /** A year without reports has no row. */
  async saveTotals(
    transaction: Transaction,
    vessel: VesselKey,
    totals: VesselYearTotals,
  ): Promise<void> {
    const {id: vesselId, companyId} = vessel;
    const {summary, ...details} = totals;
    const {year} = summary;
    if (summary.reportCount > 0) {
      await upsertTotals(transaction, {companyId, vesselId, year, summary, details});
    } else {
      await transaction
        .delete(vesselYears)
        .where(and(eq(vesselYears.vesselId, vesselId), eq(vesselYears.year, year)));
    }
  }

  /** Returns the years of all companies whose totals have another format version. */
  listOutdatedYears(): Promise<{companyId: string; vesselId: string; year: number}[]> {
    const {companyId, vesselId, year, formatVersion} = vesselYears;
    return this.database.runUnrestricted(database =>
      database
        .select({companyId, vesselId, year})
        .from(vesselYears)
        .where(ne(formatVersion, TOTALS_FORMAT_VERSION)),
    );
  }
}
