import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  numeric,
  type PgColumn,
  pgEnum,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {createRangeCheck, createTenantPolicy, isoTimestamp, NOW, quantity} from './columns.ts';
import {createVesselForeignKey, vesselReference} from './vessel.tables.ts';
import {CONSUMERS, REPORT_STATUSES} from '../../../../core/noonReport/noonReportSchemas.ts';
import {ETS_EXEMPTIONS} from '../../../../core/voyage/voyageSchemas.ts';

export const etsExemption = pgEnum('ets_exemption', ETS_EXEMPTIONS);
export const reportStatus = pgEnum('report_status', REPORT_STATUSES);
export const fuelConsumer = pgEnum('fuel_consumer', CONSUMERS);

export const voyages = pgTable(
  'voyages',
  {
    id: uuid().primaryKey(),
    ...vesselReference,
    departurePortName: text().notNull(),
    departureCountryCode: text().notNull(),
    isDepartureEuPort: boolean().notNull(),
    departureTime: isoTimestamp().notNull(),
    arrivalPortName: text(),
    arrivalCountryCode: text(),
    isArrivalEuPort: boolean(),
    arrivalTime: isoTimestamp(),
    isArrivalPortOfCall: boolean().notNull(),
    etsExemption: etsExemption(),
    version: integer().notNull().default(1),
    createdBy: uuid().notNull(),
  },
  table => [
    unique('voyages_vessel_key').on(table.id, table.vesselId, table.companyId),
    unique('voyages_departure_time_key').on(table.vesselId, table.departureTime),
    check('arrival_after_departure', sql`arrival_time > departure_time`),
    check(
      'arrival_port_complete',
      sql`num_nulls(arrival_port_name, arrival_country_code, is_arrival_eu_port) in (0, 3)`,
    ),
    createVesselForeignKey(table),
    createTenantPolicy(),
  ],
);

export const noonReports = pgTable(
  'noon_reports',
  {
    id: uuid().primaryKey(),
    ...vesselReference,
    voyageId: uuid().notNull(),
    reportTime: isoTimestamp().notNull(),
    status: reportStatus().notNull(),
    latitude: numeric({precision: 9, scale: 6, mode: 'number'}).notNull(),
    longitude: numeric({precision: 9, scale: 6, mode: 'number'}).notNull(),
    distanceNm: quantity().notNull(),
    hoursSteamed: quantity().notNull(),
    cargoTonnes: quantity().notNull(),
    shorePowerKwh: quantity(),
    remarks: text(),
    photoIds: uuid().array().notNull(),
    version: integer().notNull().default(1),
    createdBy: uuid().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  table => [
    unique('noon_reports_report_time_key').on(table.companyId, table.vesselId, table.reportTime),
    index('noon_reports_voyage_index').on(table.voyageId),
    foreignKey({
      name: 'voyage_fkey',
      columns: [table.voyageId, table.vesselId, table.companyId],
      foreignColumns: [voyages.id, voyages.vesselId, voyages.companyId],
    }),
    createRangeCheck('latitude_range', table.latitude, -90, 90),
    createRangeCheck('longitude_range', table.longitude, -180, 180),
    check(
      'quantities_not_negative',
      sql`least(distance_nm, hours_steamed, cargo_tonnes, shore_power_kwh) >= 0`,
    ),
    createTenantPolicy(),
  ],
);

/** A fuel row references its report by vessel and time, so that a year is one index range. */
const fuelColumns = {
  ...vesselReference,
  reportTime: isoTimestamp().notNull(),
  fuelType: text().notNull(),
  tonnes: quantity().notNull(),
};

function createFuelConstraints(
  tableName: string,
  {companyId, vesselId, reportTime, fuelType}: Record<keyof typeof fuelColumns, PgColumn>,
  ...additionalKeyColumns: PgColumn[]
): PgTableExtraConfigValue[] {
  return [
    primaryKey({
      name: `${tableName}_pkey`,
      columns: [companyId, vesselId, reportTime, fuelType, ...additionalKeyColumns],
    }),
    foreignKey({
      name: 'noon_report_fkey',
      columns: [companyId, vesselId, reportTime],
      foreignColumns: [noonReports.companyId, noonReports.vesselId, noonReports.reportTime],
    }).onDelete('cascade'),
    check('tonnes_not_negative', sql`tonnes >= 0`),
    createTenantPolicy(),
  ];
}

export const fuelConsumptions = pgTable(
  'fuel_consumptions',
  {...fuelColumns, consumer: fuelConsumer().notNull()},
  table => createFuelConstraints('fuel_consumptions', table, table.consumer),
);

export const remainingOnBoard = pgTable('remaining_on_board', fuelColumns, table =>
  createFuelConstraints('remaining_on_board', table),
);

export const bunkerings = pgTable('bunkerings', fuelColumns, table =>
  createFuelConstraints('bunkerings', table),
);

/** The lists of a `NoonReportRecord` that are stored in child tables. */
export const FUEL_LIST_NAMES = ['fuelConsumptions', 'remainingOnBoard', 'bunkerings'] as const;
export const FUEL_TABLES = {fuelConsumptions, remainingOnBoard, bunkerings};
