import {Injectable} from '@nestjs/common';
import {and, between, eq, type SQL, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import type {Port, VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {voyages} from '../database/tables/log.tables.ts';

function selectPort(name: PgColumn, countryCode: PgColumn, isEuPort: PgColumn): SQL {
  return sql`case when ${name} is not null then
    json_build_object('name', ${name}, 'countryCode', ${countryCode}, 'isEuPort', ${isEuPort}) end`;
}

export const voyageRecordSelection = {
  id: voyages.id,
  vesselId: voyages.vesselId,
  departurePort: sql<Port>`${selectPort(voyages.departurePortName, voyages.departureCountryCode, voyages.isDepartureEuPort)}`,
  departureTime: voyages.departureTime,
  arrivalPort: sql<Port | null>`${selectPort(voyages.arrivalPortName, voyages.arrivalCountryCode, voyages.isArrivalEuPort)}`,
  arrivalTime: voyages.arrivalTime,
  isArrivalPortOfCall: voyages.isArrivalPortOfCall,
  etsExemption: voyages.etsExemption,
};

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

const queryVoyagesWithContext = prepareQuery(transaction =>
  transaction
    .select(voyageRecordSelection)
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
  listVoyagesWithContext(
    transaction: Transaction,
    vesselId: string,
    startTime: string,
    endTime: string,
  ): Promise<VoyageRecord[]> {
    return queryVoyagesWithContext(transaction, {vesselId, startTime, endTime});
  }

  async findNextDepartureTime(
    transaction: Transaction,
    vesselId: string,
    time: string,
  ): Promise<string | undefined> {
    const [voyage] = await transaction
      .select({departureTime})
      .from(voyages)
      .where(and(eq(voyages.vesselId, vesselId), sql`${departureTime} > ${time}`))
      .orderBy(departureTime)
      .limit(1);
    return voyage?.departureTime;
  }
}
