import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  json,
  type PgColumn,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {createTenantPolicy, isoTimestamp, quantity} from './columns.ts';
import {companyReference} from './company.tables.ts';
import type {YearFigures, YearResult} from '../../../../core/compliance/complianceSchemas.ts';
import type {ReportStatus} from '../../../../core/noonReport/noonReportSchemas.ts';
import type {VesselYearTotals, YearSummary} from '../../../../core/totals/aggregateVesselYear.ts';
import {
  FUEL_MEASUREMENT_METHODS,
  ICE_CLASSES,
  SHIP_TYPES,
} from '../../../../core/vessel/vesselSchemas.ts';
import type {VoyageRecord} from '../../../../core/voyage/voyageSchemas.ts';
import type {VoyageRoute} from '../../common/voyage-route.schemas.ts';

export const shipType = pgEnum('ship_type', SHIP_TYPES);
export const iceClass = pgEnum('ice_class', ICE_CLASSES);
export const fuelMeasurementMethod = pgEnum('fuel_measurement_method', FUEL_MEASUREMENT_METHODS);

export interface VesselActivity {
  currentVoyage: VoyageRoute;
  latestReportTime: string | null;
  latestReportStatus: ReportStatus | null;
  firstDataYear: number | null;
}

export const vessels = pgTable(
  'vessels',
  {
    id: uuid().primaryKey(),
    ...companyReference,
    name: text().notNull(),
    imoNumber: text().notNull(),
    shipType: shipType().notNull(),
    deadweightTonnes: quantity().notNull(),
    grossTonnage: quantity().notNull(),
    flagCountryCode: text().notNull(),
    buildYear: integer().notNull(),
    fuelTypes: text().array().notNull(),
    /** No foreign key: the photo can be uploaded after the record that names it. */
    photoId: uuid(),
    isArchived: boolean().notNull().default(false),
    netTonnage: quantity(),
    mainEnginePowerKw: quantity(),
    auxiliaryEnginePowerKw: quantity(),
    attainedEedi: quantity(),
    attainedEexi: quantity(),
    iceClass: iceClass(),
    fuelMeasurementMethod: fuelMeasurementMethod(),
    mainEngineMethaneSlipPercent: quantity(),
    auxiliaryEngineMethaneSlipPercent: quantity(),
    /** Derived from the log on each write. Null until the vessel has a voyage. */
    activity: json().$type<VesselActivity>(),
  },
  table => [
    unique('vessels_company_key').on(table.companyId, table.id),
    unique('vessels_imo_number_key').on(table.companyId, table.imoNumber),
    check('capacity_positive', sql`deadweight_tonnes > 0 and gross_tonnage > 0`),
    createTenantPolicy(),
  ],
);

export const vesselReference = {companyId: uuid().notNull(), vesselId: uuid().notNull()};

export function createVesselForeignKey(table: {
  companyId: PgColumn;
  vesselId: PgColumn;
}): ForeignKeyBuilder {
  return foreignKey({
    name: 'vessel_fkey',
    columns: [table.companyId, table.vesselId],
    foreignColumns: [vessels.companyId, vessels.id],
  });
}

/** The output of `aggregateVesselYear` for each year with reports. It can always be rebuilt. */
export const vesselYears = pgTable(
  'vessel_years',
  {
    ...vesselReference,
    year: integer().notNull(),
    formatVersion: integer().notNull(),
    summary: json().$type<YearSummary>().notNull(),
    details: json().$type<Omit<VesselYearTotals, 'summary'>>().notNull(),
  },
  table => [
    primaryKey({name: 'vessel_years_pkey', columns: [table.companyId, table.vesselId, table.year]}),
    index('vessel_years_company_index').on(table.companyId, table.year),
    createVesselForeignKey(table),
    createTenantPolicy(),
  ],
);

export const periodLocks = pgTable(
  'period_locks',
  {
    ...vesselReference,
    year: integer().notNull(),
    lockedBy: uuid().notNull(),
    lockedAt: isoTimestamp().notNull(),
    hasChangedSinceLock: boolean().notNull().default(false),
    /** The fuels whose factors the lock protects. */
    fuelTypes: text().array().notNull(),
    formatVersion: integer().notNull(),
    vesselName: text().notNull(),
    imoNumber: text().notNull(),
    shipType: shipType().notNull(),
    figures: json().$type<YearFigures>().notNull(),
    snapshot: json().$type<YearResult>().notNull(),
    voyages: json().$type<readonly VoyageRecord[]>().notNull(),
  },
  table => [
    primaryKey({name: 'period_locks_pkey', columns: [table.companyId, table.vesselId, table.year]}),
    index('period_locks_company_index').on(table.companyId, table.year),
    createVesselForeignKey(table),
    createTenantPolicy(),
  ],
);
