import {Injectable} from '@nestjs/common';
import {and, desc, eq, getTableColumns, lt, sql} from 'drizzle-orm';

import type {AuditEntry, AuditQuery} from './audit.schemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {createPlaceholders, prepareQuery} from '../database/prepared-query.ts';
import {auditEntries} from '../database/tables/company.tables.ts';
import {vessels} from '../database/tables/vessel.tables.ts';
import {selectUserName} from '../database/user-name.sql.ts';

const {id, sequenceNumber, at, ...writtenColumns} = getTableColumns(auditEntries);

export type AuditRow = typeof auditEntries.$inferInsert;

const insertAuditRow = prepareQuery(transaction =>
  transaction.insert(auditEntries).values(createPlaceholders(writtenColumns)),
);

const entrySelection = {
  id: auditEntries.id,
  entity: auditEntries.entity,
  entityId: auditEntries.entityId,
  action: auditEntries.action,
  vesselId: auditEntries.vesselId,
  vesselName: sql<string | null>`coalesce(${vessels.name}, ${auditEntries.vesselName})`,
  userId: auditEntries.userId,
  userName: selectUserName(auditEntries.userId),
  at: auditEntries.at,
  subject: sql<string | null>`
    coalesce(${auditEntries.subject}, ${selectUserName(auditEntries.subjectUserId)})`,
  changes: auditEntries.changes,
};

const queryVesselIds = prepareQuery(transaction =>
  transaction
    .select({vesselId: auditEntries.vesselId})
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.entityId, sql.placeholder('entityId')),
        eq(auditEntries.entity, sql.placeholder('entity')),
      ),
    ),
);

@Injectable()
export class AuditRepository {
  async insertEntry(transaction: Transaction, row: AuditRow): Promise<void> {
    // Every placeholder needs a key.
    await insertAuditRow(transaction, {subject: null, subjectUserId: null, ...row});
  }

  listEntries(transaction: Transaction, query: AuditQuery): Promise<AuditEntry[]> {
    const {sequenceNumber} = auditEntries;
    const cursorSequenceNumber =
      query.cursor &&
      transaction
        .select({sequenceNumber})
        .from(auditEntries)
        .where(eq(auditEntries.id, query.cursor));
    return transaction
      .select(entrySelection)
      .from(auditEntries)
      .leftJoin(vessels, eq(vessels.id, auditEntries.vesselId))
      .where(
        and(
          query.vessel ? eq(auditEntries.vesselId, query.vessel) : undefined,
          query.entityId ? eq(auditEntries.entityId, query.entityId) : undefined,
          cursorSequenceNumber ? lt(sequenceNumber, cursorSequenceNumber) : undefined,
        ),
      )
      .orderBy(desc(sequenceNumber))
      .limit(query.limit);
  }

  async findVesselId(
    transaction: Transaction,
    entity: AuditEntry['entity'],
    entityId: string,
  ): Promise<string | null> {
    const [entry] = await queryVesselIds(transaction, {entity, entityId});
    return entry?.vesselId ?? null;
  }
}
