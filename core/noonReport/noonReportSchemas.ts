import {z} from 'zod';

import {
  createQuantitySchema,
  createTextSchema,
  eventTimeSchema,
  idSchema,
  rejectDuplicatesBy,
  timeSchema,
  versionSchema,
} from '../common/fieldSchemas.ts';
import {roundToDecimals} from '../common/numbers.ts';
import {fuelTypeSchema} from '../factors/factorSchemas.ts';
import {MAX_VESSEL_FUEL_COUNT} from '../vessel/vesselSchemas.ts';

export const REPORT_STATUSES = ['at_sea', 'at_berth', 'at_anchor'] as const;
export const CONSUMERS = ['main_engine', 'auxiliary_engine', 'boiler', 'other'] as const;

export const MAX_HOURS_STEAMED = 30;
export const MAX_REPORT_PHOTO_COUNT = 20;

export const reportStatusSchema = z.enum(REPORT_STATUSES).meta({id: 'ReportStatus'});
export const consumerSchema = z.enum(CONSUMERS).meta({id: 'Consumer'});

const fuelConsumptionSchema = z
  .object({
    fuelType: fuelTypeSchema,
    consumer: consumerSchema,
    tonnes: createQuantitySchema(10_000),
  })
  .meta({id: 'FuelConsumption'});

const fuelQuantitySchema = z
  .object({fuelType: fuelTypeSchema, tonnes: createQuantitySchema(1_000_000)})
  .meta({id: 'FuelQuantity'});

const fuelQuantityListSchema = z
  .array(fuelQuantitySchema)
  .max(MAX_VESSEL_FUEL_COUNT)
  .superRefine(rejectDuplicatesBy(quantity => quantity.fuelType));

function createCoordinateSchema(maxDegrees: number): z.ZodNumber {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite(degrees => roundToDecimals(degrees, 6));
}

const noonReportFieldsSchema = z.object({
  voyageId: idSchema,
  reportTime: eventTimeSchema,
  status: reportStatusSchema,
  latitude: createCoordinateSchema(90),
  longitude: createCoordinateSchema(180),
  distanceNm: createQuantitySchema(700),
  hoursSteamed: createQuantitySchema(MAX_HOURS_STEAMED),
  cargoTonnes: createQuantitySchema(1_000_000),
  shorePowerKwh: createQuantitySchema(10_000_000).nullable(),
  remarks: createTextSchema(5000, 0).nullable(),
  photoIds: z
    .array(idSchema)
    .max(MAX_REPORT_PHOTO_COUNT)
    .superRefine(rejectDuplicatesBy(photoId => photoId)),
  fuelConsumptions: z
    .array(fuelConsumptionSchema)
    .max(MAX_VESSEL_FUEL_COUNT * CONSUMERS.length)
    .superRefine(rejectDuplicatesBy(({fuelType, consumer}) => `${consumer} ${fuelType}`)),
  remainingOnBoard: fuelQuantityListSchema,
  bunkerings: fuelQuantityListSchema,
});
const {shape} = noonReportFieldsSchema;

/**
 * A stored report, with every field present. It does not read the clock, so a report that was once
 * valid stays readable. Validate new input with `noonReportInputSchema`.
 */
export const noonReportRecordSchema = noonReportFieldsSchema
  .extend({id: idSchema, vesselId: idSchema, reportTime: timeSchema})
  .meta({id: 'NoonReportRecord'});

export const noonReportInputSchema = noonReportRecordSchema.extend({
  reportTime: shape.reportTime,
  shorePowerKwh: shape.shorePowerKwh.default(null),
  remarks: shape.remarks.default(null),
  photoIds: shape.photoIds.default([]),
  remainingOnBoard: shape.remainingOnBoard.default([]),
  bunkerings: shape.bunkerings.default([]),
});

export const noonReportPatchSchema = noonReportFieldsSchema
  .partial()
  .extend({version: versionSchema});

export type ReportStatus = (typeof REPORT_STATUSES)[number];
export type Consumer = (typeof CONSUMERS)[number];
export type FuelConsumption = z.infer<typeof fuelConsumptionSchema>;
export type FuelQuantity = z.infer<typeof fuelQuantitySchema>;
export type NoonReportRecord = z.infer<typeof noonReportRecordSchema>;
