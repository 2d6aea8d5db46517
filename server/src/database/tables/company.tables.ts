import {sql} from 'drizzle-orm';
import {
  bigint,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './account.tables.ts';
import {createTenantPolicy, isoTimestamp, NOW} from './columns.ts';
import {ROLES} from '../../../../core/permissions/permissions.ts';
import {AUDIT_ACTIONS, AUDIT_ENTITIES, type AuditChange} from '../../audit/audit.schemas.ts';

export const memberRole = pgEnum('member_role', ROLES);
export const auditEntity = pgEnum('audit_entity', AUDIT_ENTITIES);
export const auditAction = pgEnum('audit_action', AUDIT_ACTIONS);

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  () => [createTenantPolicy('id')],
);

export const companyReference = {
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
};

/** A removed member's row stays, so that the company can still read the name on its records. */
export const members = pgTable(
  'members',
  {
    ...companyReference,
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    role: memberRole().notNull(),
    vesselIds: uuid().array().notNull(),
    removedAt: isoTimestamp(),
  },
  table => [
    primaryKey({name: 'members_pkey', columns: [table.companyId, table.userId]}),
    uniqueIndex('members_active_user_index')
      .on(table.userId)
      .where(sql`removed_at is null`),
    createTenantPolicy(),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...companyReference,
    code: text().notNull().unique(),
    role: memberRole().notNull(),
    vesselIds: uuid().array().notNull(),
    expiresAt: isoTimestamp().notNull(),
    createdBy: uuid().notNull(),
    usedBy: uuid(),
  },
  table => [index('invites_company_index').on(table.companyId), createTenantPolicy()],
);

/** `companyId` and `createdBy` are null for a code that the server command issued. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().references(() => companies.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    codeHash: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
    createdBy: uuid(),
  },
  table => [index('reset_codes_user_index').on(table.userId), createTenantPolicy()],
);

export const media = pgTable(
  'media',
  {
    ...companyReference,
    id: uuid().notNull(),
    /** Relative to MEDIA_DIRECTORY. Null while the id is only reserved for `createdBy`. */
    filePath: text(),
    createdBy: uuid().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  table => [
    primaryKey({name: 'media_pkey', columns: [table.companyId, table.id]}),
    createTenantPolicy(),
  ],
);

/** An entry outlives the vessel, record and user that it names, so it references none of them. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    ...companyReference,
    entity: auditEntity().notNull(),
    entityId: text().notNull(),
    action: auditAction().notNull(),
    vesselId: uuid(),
    vesselName: text(),
    userId: uuid().notNull(),
    at: isoTimestamp()
      .notNull()
      .default(sql`clock_timestamp()`),
    subject: text(),
    subjectUserId: uuid(),
    changes: jsonb().$type<AuditChange[]>().notNull(),
  },
  table => [
    index('audit_entries_company_index').on(table.companyId, table.sequenceNumber),
    index('audit_entries_vessel_index').on(table.vesselId, table.sequenceNumber),
    index('audit_entries_entity_index').on(table.entityId, table.sequenceNumber),
    createTenantPolicy(),
  ],
);
