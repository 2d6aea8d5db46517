import {Injectable} from '@nestjs/common';

import {CiiReferenceRepository} from './cii-reference.repository.ts';
import type {
  CiiReference,
  CiiReferenceInput,
  CiiReferenceVersion,
} from './reference-tables.schemas.ts';
import type {CiiReferenceRow} from '../../../core/cii/ciiReferenceSchemas.ts';
import {type AuditFields, prefixFields} from '../audit/audit-changes.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanManageCompany, type CompanyActor} from '../common/actor.ts';
import {assertVersion} from '../common/api-error.ts';
import {DatabaseService} from '../database/database.service.ts';

function flattenRow(row: CiiReferenceRow): AuditFields {
  const {shipType, minCapacity, ratingBoundaries, reductionPercentByYear, ...referenceLine} = row;
  const [d1, d2, d3, d4] = ratingBoundaries;
  const reductions = prefixFields('reductionPercent', reductionPercentByYear);
  const fields = {...referenceLine, d1, d2, d3, d4, ...reductions};
  return prefixFields(`${shipType}.${minCapacity}`, fields);
}

function flattenRows(rows: CiiReferenceRow[]): AuditFields {
  return Object.assign({}, ...rows.map(flattenRow));
}

@Injectable()
export class CiiReferenceService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly repository: CiiReferenceRepository,
  ) {}

  getCiiReference(actor: CompanyActor, version?: number): Promise<CiiReference> {
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.repository.getReference(transaction, version),
    );
  }

  listCiiReferenceVersions(actor: CompanyActor): Promise<CiiReferenceVersion[]> {
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.repository.listVersions(transaction),
    );
  }

  updateCiiReference(
    actor: CompanyActor,
    {rows, baseVersion}: CiiReferenceInput,
  ): Promise<CiiReference> {
    assertCanManageCompany(actor);
    return this.database.runCompanyWideTransaction(actor.companyId, async transaction => {
      const current = await this.repository.getReference(transaction);
      assertVersion(current, baseVersion ?? current.version);
      const version = current.version + 1;
      await this.repository.insertVersion(transaction, {
        companyId: actor.companyId,
        createdBy: actor.userId,
        version,
        rows: rows.map(row => ({...row, referenceCapacity: row.referenceCapacity ?? null})),
      });
      await this.audit.recordEvent(transaction, actor, {
        entity: 'cii_reference',
        entityId: String(version),
        subject: String(version),
        before: {version: current.version, ...flattenRows(current.rows)},
        after: {version, ...flattenRows(rows)},
      });
      return this.repository.getReference(transaction);
    });
  }
}
