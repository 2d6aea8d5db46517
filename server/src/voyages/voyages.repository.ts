import {Injectable} from '@nestjs/common';
import {and, desc, eq, inArray, lt, sql} from 'drizzle-orm';

import type {VoyageQuery} from './voyages.schemas.ts';
import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import type {Author} from '../common/actor.ts';
import type {Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {noonReports, voyages} from '../database/tables/log.tables.ts';
import {readVoyageRecord} from '../vessel-years/voyage-log.repository.ts';

export interface StoredVoyage extends VoyageRecord {
  version: number;
  createdBy: string;
}

type VoyageColumns = Omit<typeof voyages.$inferInsert, 'companyId' | 'createdBy'>;

function readStoredVoyage(row: typeof voyages.$inferSelect): StoredVoyage {
  return {version: row.version, createdBy: row.createdBy, ...readVoyageRecord(row)};
}

const queryVoyage = prepareQuery(transaction =>
  transaction
    .select()
    .from(voyages)
    .where(eq(voyages.id, sql.placeholder('id'))),
);

export function buildVoyageColumns({
  departurePort,
  arrivalPort,
  ...fields
}: VoyageRecord): VoyageColumns {
  return {
    ...fields,
    departurePortName: departurePort.name,
    departureCountryCode: departurePort.countryCode,
    isDepartureEuPort: departurePort.isEuPort,
    arrivalPortName: arrivalPort?.name ?? null,
    arrivalCountryCode: arrivalPort?.countryCode ?? null,
    isArrivalEuPort: arrivalPort?.isEuPort ?? null,
  };
}

@Injectable()
export class VoyagesRepository {
  async findVoyage(transaction: Transaction, id: string): Promise<StoredVoyage | undefined> {
    const [row] = await queryVoyage(transaction, {id});
    return row && readStoredVoyage(row);
  }

  async listVoyages(
    transaction: Transaction,
    {vessel, cursor, limit}: VoyageQuery,
  ): Promise<StoredVoyage[]> {
    const rows = await transaction
      .select()
      .from(voyages)
      .where(
        and(eq(voyages.vesselId, vessel), cursor ? lt(voyages.departureTime, cursor) : undefined),
      )
      .orderBy(desc(voyages.departureTime))
      .limit(limit);
    return rows.map(readStoredVoyage);
  }

  async insertVoyage(
    transaction: Transaction,
    author: Author,
    voyage: VoyageRecord,
  ): Promise<void> {
    await transaction.insert(voyages).values({
      ...buildVoyageColumns(voyage),
      companyId: author.companyId,
      createdBy: author.userId,
    });
  }

  async updateVoyage(transaction: Transaction, voyage: VoyageRecord): Promise<void> {
    await transaction
      .update(voyages)
      .set({...buildVoyageColumns(voyage), version: sql`${voyages.version} + 1`})
      .where(eq(voyages.id, voyage.id));
  }

  async deleteVoyage(transaction: Transaction, id: string): Promise<void> {
    await transaction.delete(voyages).where(eq(voyages.id, id));
  }

  listAssignedReports(
    transaction: Transaction,
    voyageIds: string[],
  ): Promise<{id: string; voyageId: string; reportTime: string}[]> {
    const {id, voyageId, reportTime} = noonReports;
    return transaction
      .select({id, voyageId, reportTime})
      .from(noonReports)
      .where(inArray(voyageId, voyageIds));
  }

  /** Leaves the reports' versions, so that an edit that is queued on a phone still applies. */
  async assignReports(
    transaction: Transaction,
    reportIds: string[],
    voyageId: string,
  ): Promise<void> {
    await transaction.update(noonReports).set({voyageId}).where(inArray(noonReports.id, reportIds));
  }
}
