import {Injectable} from '@nestjs/common';
import {and, eq, type Placeholder, type SQL, sql} from 'drizzle-orm';

import type {LockState} from './vessel-years.schemas.ts';
import type {YearResult} from '../../../core/compliance/complianceSchemas.ts';
import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {periodLocks} from '../database/tables/vessel.tables.ts';
import {selectUserName} from '../database/user-name.sql.ts';

/**
 * A snapshot cannot be recalculated. When `YearResult`, `YearFigures` or `VoyageRecord` changes,
 * increment this and convert the rows of the earlier version in a migration.
 */
const SNAPSHOT_FORMAT_VERSION = 1;

/** Also describes an unlocked year when `period_locks` is outer-joined. */
export const lockStateSelection = {
  isLocked: sql<boolean>`${periodLocks.year} is not null`,
  hasChangedSinceLock: sql<boolean>`${periodLocks.hasChangedSinceLock} is true`,
  lockedBy: periodLocks.lockedBy,
  lockedByName: selectUserName(periodLocks.lockedBy),
  lockedAt: periodLocks.lockedAt,
};

function matchLock(vesselId: string | Placeholder, year: number | Placeholder): SQL | undefined {
  return and(eq(periodLocks.vesselId, vesselId), eq(periodLocks.year, year));
}

const queryLock = prepareQuery(transaction =>
  transaction
    .select({snapshot: periodLocks.snapshot, state: lockStateSelection})
    .from(periodLocks)
    .where(matchLock(sql.placeholder('vesselId'), sql.placeholder('year'))),
);

const queryLockedYears = prepareQuery(transaction =>
  transaction
    .select({year: periodLocks.year})
    .from(periodLocks)
    .where(eq(periodLocks.vesselId, sql.placeholder('vesselId')))
    .orderBy(periodLocks.year),
);

@Injectable()
export class PeriodLocksRepository {
  async listLockedYears(transaction: Transaction, vesselId: string): Promise<number[]> {
    const locks = await queryLockedYears(transaction, {vesselId});
    return locks.map(lock => lock.year);
  }

  async findLock(
    transaction: Transaction,
    vesselId: string,
    year: number,
  ): Promise<{snapshot: YearResult; state: LockState} | undefined> {
    const [lock] = await queryLock(transaction, {vesselId, year});
    return lock;
  }

  async findLockedVoyages(
    transaction: Transaction,
    vesselId: string,
    year: number,
  ): Promise<readonly VoyageRecord[] | undefined> {
    const [lock] = await transaction
      .select({voyages: periodLocks.voyages})
      .from(periodLocks)
      .where(matchLock(vesselId, year));
    return lock?.voyages;
  }

  async insertLock(
    transaction: Transaction,
    lock: Omit<typeof periodLocks.$inferInsert, 'formatVersion'>,
  ): Promise<void> {
    await transaction.insert(periodLocks).values({...lock, formatVersion: SNAPSHOT_FORMAT_VERSION});
  }

  async setHasChangedSinceLock(
    transaction: Transaction,
    vesselId: string,
    year: number,
    hasChangedSinceLock: boolean,
  ): Promise<void> {
    await transaction
      .update(periodLocks)
      .set({hasChangedSinceLock})
      .where(matchLock(vesselId, year));
  }

  async deleteLock(transaction: Transaction, vesselId: string, year: number): Promise<void> {
    await transaction.delete(periodLocks).where(matchLock(vesselId, year));
  }
}
