import {integer, jsonb, numeric, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {createRangeCheck, createTenantPolicy, isoTimestamp, NOW} from './columns.ts';
import {companyReference} from './company.tables.ts';
import type {CiiReferenceRow} from '../../../../core/cii/ciiReferenceSchemas.ts';

/** `createdBy` is null for the defaults that a company starts with. */
const versionColumns = {
  version: integer().notNull(),
  createdBy: uuid(),
  createdAt: isoTimestamp().notNull().default(NOW),
};

export const emissionFactors = pgTable(
  'emission_factors',
  {
    ...companyReference,
    fuelType: text().notNull(),
    name: text().notNull(),
    co2Factor: numeric('co2_factor', {mode: 'number'}).notNull(),
    ch4Factor: numeric('ch4_factor', {mode: 'number'}).notNull(),
    n2oFactor: numeric('n2o_factor', {mode: 'number'}).notNull(),
    ...versionColumns,
  },
  table => [
    primaryKey({
      name: 'emission_factors_pkey',
      columns: [table.companyId, table.fuelType, table.version],
    }),
    createRangeCheck('co2_factor_range', table.co2Factor, 0, 4),
    createRangeCheck('ch4_factor_range', table.ch4Factor, 0, 1),
    createRangeCheck('n2o_factor_range', table.n2oFactor, 0, 1),
    createTenantPolicy(),
  ],
);

export const ciiReferences = pgTable(
  'cii_references',
  {...companyReference, rows: jsonb().$type<CiiReferenceRow[]>().notNull(), ...versionColumns},
  table => [
    primaryKey({name: 'cii_references_pkey', columns: [table.companyId, table.version]}),
    createTenantPolicy(),
  ],
);
