import {Injectable} from '@nestjs/common';

import {type AuditEvent, buildAuditRow} from './audit-event.ts';
import {AuditRepository} from './audit.repository.ts';
import type {AuditEntry, AuditQuery} from './audit.schemas.ts';
import {assertCanManageCompany, type Author, type CompanyActor} from '../common/actor.ts';
import {ApiError} from '../common/api-error.ts';
import {createPage, type Page} from '../common/pagination.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';

@Injectable()
export class AuditService {
  constructor(
    private readonly database: DatabaseService,
    private readonly repository: AuditRepository,
  ) {}

  async listAuditEntries(actor: CompanyActor, query: AuditQuery): Promise<Page<AuditEntry>> {
    assertCanManageCompany(actor);
    const entries = await this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.repository.listEntries(transaction, {...query, limit: query.limit + 1}),
    );
    return createPage(entries, query.limit, entry => entry.id);
  }

  /** Appends an entry in the write's own transaction, unless it is an update that changed nothing. */
  async recordEvent(transaction: Transaction, author: Author, event: AuditEvent): Promise<void> {
    const row = buildAuditRow(author, event);
    if (row.action !== 'update' || row.changes.length > 0) {
      await this.repository.insertEntry(transaction, row);
    }
  }

  /** Returns the vessel of a record that exists or once existed. */
  findVesselId(
    transaction: Transaction,
    entity: 'voyage' | 'noon_report',
    id: string,
  ): Promise<string | null> {
    return this.repository.findVesselId(transaction, entity, id);
  }

  /** A delayed resend must not restore a deleted record. */
  async assertIdIsUnused(
    transaction: Transaction,
    entity: 'voyage' | 'noon_report',
    id: string,
  ): Promise<void> {
    if (await this.findVesselId(transaction, entity, id)) {
      throw new ApiError('id_conflict', `${entity} ${id} was deleted or belongs to another user`);
    }
  }
}
