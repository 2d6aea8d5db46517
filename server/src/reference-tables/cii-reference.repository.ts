import {Injectable} from '@nestjs/common';
import {desc, eq, max, sql} from 'drizzle-orm';

import type {CiiReference, CiiReferenceVersion} from './reference-tables.schemas.ts';
import {requireFirst} from '../common/api-error.ts';
import type {Transaction} from '../database/database.service.ts';
import {prepareQuery} from '../database/prepared-query.ts';
import {ciiReferences} from '../database/tables/reference.tables.ts';
import {selectUserName} from '../database/user-name.sql.ts';

const versionSelection = {
  version: ciiReferences.version,
  createdAt: ciiReferences.createdAt,
  createdByName: selectUserName(ciiReferences.createdBy),
};

const queryReference = prepareQuery(transaction => {
  const latestVersion = transaction
    .select({version: max(ciiReferences.version)})
    .from(ciiReferences);
  return transaction
    .select({...versionSelection, rows: ciiReferences.rows})
    .from(ciiReferences)
    .where(
      eq(ciiReferences.version, sql`coalesce(${sql.placeholder('version')}, ${latestVersion})`),
    );
});

@Injectable()
export class CiiReferenceRepository {
  /** Returns the latest version when `version` is omitted. */
  async getReference(transaction: Transaction, version?: number): Promise<CiiReference> {
    return requireFirst(await queryReference(transaction, {version}), 'CII version', version ?? 1);
  }

  listVersions(transaction: Transaction): Promise<CiiReferenceVersion[]> {
    return transaction
      .select(versionSelection)
      .from(ciiReferences)
      .orderBy(desc(ciiReferences.version));
  }

  async insertVersion(
    transaction: Transaction,
    row: typeof ciiReferences.$inferInsert,
  ): Promise<void> {
    await transaction.insert(ciiReferences).values(row);
  }
}
