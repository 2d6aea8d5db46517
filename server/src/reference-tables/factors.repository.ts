import {Injectable} from '@nestjs/common';
import {desc, sql} from 'drizzle-orm';

import type {FactorVersion} from './reference-tables.schemas.ts';
import type {EmissionFactor} from '../../../core/factors/factorSchemas.ts';
import type {Author} from '../common/actor.ts';
import type {Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {emissionFactors} from '../database/tables/reference.tables.ts';
import {periodLocks} from '../database/tables/vessel.tables.ts';
import {selectUserName} from '../database/user-name.sql.ts';

const {fuelType, name, co2Factor, ch4Factor, n2oFactor, version, createdAt} = emissionFactors;
const factorSelection = {fuelType, name, co2Factor, ch4Factor, n2oFactor, version};

const queryCurrentFactors = prepareQuery(transaction =>
  transaction
    .selectDistinctOn([fuelType], factorSelection)
    .from(emissionFactors)
    .orderBy(fuelType, desc(version)),
);

@Injectable()
export class FactorsRepository {
  listCurrentFactors(transaction: Transaction): Promise<EmissionFactor[]> {
    return queryCurrentFactors(transaction);
  }

  /** Newest version first. */
  listVersions(transaction: Transaction): Promise<FactorVersion[]> {
    const createdByName = selectUserName(emissionFactors.createdBy);
    return transaction
      .select({...factorSelection, createdAt, createdByName})
      .from(emissionFactors)
      .orderBy(desc(version));
  }

  listLockedFuelYears(transaction: Transaction): Promise<{fuelType: string; year: number}[]> {
    return transaction
      .selectDistinct({
        fuelType: sql<string>`unnest(${periodLocks.fuelTypes})`,
        year: periodLocks.year,
      })
      .from(periodLocks)
      .orderBy(periodLocks.year);
  }

  async insertVersion(
    transaction: Transaction,
    author: Author,
    factor: EmissionFactor,
  ): Promise<void> {
    await transaction
      .insert(emissionFactors)
      .values({...factor, companyId: author.companyId, createdBy: author.userId});
  }
}
