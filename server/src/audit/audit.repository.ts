import {Injectable} from '@nestjs/common';
import {and, desc, eq, lt, sql} from 'drizzle-orm';

import type {AuditEntry, AuditQuery} from './audit.schemas.ts';
import type {Transaction} from '../database/database.service.ts';
import {auditEntries} from '../database/tables/company.tables.ts';
import {vessels} from '../database/tables/vessel.tables.ts';
import {selectUserName} from '../database/user-name.sql.ts';

export type AuditRow = typeof auditEntries.$inferInsert;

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

@Injectable()
export class AuditRepository {
  async insertEntries(transaction: Transaction, rows: AuditRow[]): Promise<void> {
    await transaction.insert(auditEntries).values(rows);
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

  async hasEntry(
    transaction: Transaction,
    entity: AuditEntry['entity'],
    entityId: string,
  ): Promise<boolean> {
    const rows = await transaction
      .select({id: auditEntries.id})
      .from(auditEntries)
      .where(and(eq(auditEntries.entityId, entityId), eq(auditEntries.entity, entity)));
    return rows.length > 0;
  }
}
