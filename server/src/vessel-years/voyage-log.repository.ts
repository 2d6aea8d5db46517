import {Injectable} from '@nestjs/common';
import {and, between, eq, getTableColumns, gt, sql} from 'drizzle-orm';

import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import type {VoyageRoute} from '../common/voyage-route.schemas.ts';
import {aliasFields, type BulkRow, prepareBulkQuery} from '../database/bulk-query.ts';
import type {Transaction} from '../database/database.service.ts';
import {voyages} from '../database/tables/log.tables.ts';

const {companyId, version, createdBy, ...recordColumns} = getTableColumns(voyages);
const {id, vesselId, isArrivalPortOfCall, etsExemption, ...routeColumns} = recordColumns;

export const voyageRouteSelection = routeColumns;

type VoyageRow = BulkRow<typeof recordColumns>;

export function readVoyageRoute(voyageId: string, row: BulkRow<typeof routeColumns>): VoyageRoute {
  const {arrivalPortName: name, arrivalCountryCode: countryCode, isArrivalEuPort: isEuPort} = row;
  return {
    id: voyageId,
    departurePort: {
      name: row.departurePortName,
      countryCode: row.departureCountryCode,
      isEuPort: row.isDepartureEuPort,
    },
    departureTime: row.departureTime,
    arrivalPort: name && countryCode && isEuPort !== null ? {name, countryCode, isEuPort} : null,
    arrivalTime: row.arrivalTime,
  };
}

export function readVoyageRecord(row: VoyageRow): VoyageRecord {
  const {vesselId, isArrivalPortOfCall, etsExemption} = row;
  return {vesselId, isArrivalPortOfCall, etsExemption, ...readVoyageRoute(row.id, row)};
}

const {departureTime} = voyages;
const isOfVessel = eq(voyages.vesselId, sql.placeholder('vesselId'));
const portOfCallDepartures = sql`
  select ${departureTime} from ${voyages} where ${isOfVessel} and ${voyages.isArrivalPortOfCall}`;

// A voyage's ETS scope depends on its own passage and on both adjacent ones. They lie within the
// third voyage to a port of call on either side; a bound is null where there are fewer than three.
const contextStartTime = sql`(${portOfCallDepartures}
  and ${departureTime} < ${sql.placeholder('startTime')} order by 1 desc offset 2 limit 1)`;
const contextEndTime = sql`(${portOfCallDepartures}
  and ${departureTime} > ${sql.placeholder('endTime')} order by 1 offset 2 limit 1)`;

const queryVoyagesWithContext = prepareBulkQuery(transaction =>
  transaction
    .select(aliasFields(recordColumns))
    .from(voyages)
    .where(
      and(
        isOfVessel,
        between(
          departureTime,
          sql`coalesce(${contextStartTime}, '-infinity')`,
          sql`coalesce(${contextEndTime}, 'infinity')`,
        ),
      ),
    )
    .orderBy(departureTime),
);

/** Reads a vessel's voyages as the calculations need them. */
@Injectable()
export class VoyageLogRepository {
  /** Returns the voyages between the two times and those that decide their scope, oldest first. */
  async listVoyagesWithContext(
    transaction: Transaction,
    vesselId: string,
    startTime: string,
    endTime: string,
  ): Promise<VoyageRecord[]> {
    const rows = await queryVoyagesWithContext(transaction, {vesselId, startTime, endTime});
    return rows.map(readVoyageRecord);
  }

  async findNextDepartureTime(
    transaction: Transaction,
    vesselId: string,
    time: string,
  ): Promise<string | undefined> {
    const [voyage] = await transaction
      .select({departureTime})
      .from(voyages)
      .where(and(eq(voyages.vesselId, vesselId), gt(departureTime, time)))
      .orderBy(departureTime)
      .limit(1);
    return voyage?.departureTime;
  }
}
