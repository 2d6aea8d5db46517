import {z} from 'zod';

import {hasValidCheckDigit, normalizeImoNumber} from './imoNumber.ts';
import {
  countryCodeSchema,
  createQuantitySchema,
  createRuleIssue,
  createTextSchema,
  idSchema,
  MAX_YEAR,
  rejectDuplicatesBy,
} from '../common/fieldSchemas.ts';
import {fuelTypeSchema} from '../factors/factorSchemas.ts';

export const SHIP_TYPES = [
  'bulk',
  'tanker',
  'container',
  'general_cargo',
  'gas',
  'lng',
  'roro',
  'ropax',
  'cruise',
  'refrigerated_cargo',
  'combination_carrier',
  'vehicle_carrier',
  'high_speed_ropax',
  'other',
] as const;
export const ICE_CLASSES = ['ia_super', 'ia', 'ib', 'ic'] as const;
export const FUEL_MEASUREMENT_METHODS = [
  'delivery_notes',
  'flow_meters',
  'tank_monitoring',
] as const;

export const MAX_VESSEL_FUEL_COUNT = 20;

export const shipTypeSchema = z.enum(SHIP_TYPES).meta({id: 'ShipType'});

const imoNumberSchema = z
  .string()
  .max(32)
  .overwrite(normalizeImoNumber)
  .superRefine((imoNumber, context) => {
    if (!/^\d{7}$/.test(imoNumber)) {
      context.addIssue(createRuleIssue('invalid_imo_length', 'imoNumber must have 7 digits'));
    } else if (!hasValidCheckDigit(imoNumber)) {
      context.addIssue(
        createRuleIssue('invalid_check_digit', `imoNumber ${imoNumber} has an invalid check digit`),
      );
    }
  });

export const vesselInputSchema = z.object({
  name: createTextSchema(120),
  imoNumber: imoNumberSchema,
  shipType: shipTypeSchema,
  deadweightTonnes: createQuantitySchema(1_000_000, 1),
  grossTonnage: createQuantitySchema(1_000_000, 1),
  flagCountryCode: countryCodeSchema,
  buildYear: z.int().min(1850).max(MAX_YEAR),
  fuelTypes: z
    .array(fuelTypeSchema)
    .min(1)
    .max(MAX_VESSEL_FUEL_COUNT)
    .superRefine(rejectDuplicatesBy(fuelType => fuelType)),
  photoId: idSchema.nullish(),
  isArchived: z.boolean().optional(),
  netTonnage: createQuantitySchema(1_000_000).nullish(),
  mainEnginePowerKw: createQuantitySchema(1_000_000).nullish(),
  auxiliaryEnginePowerKw: createQuantitySchema(1_000_000).nullish(),
  attainedEedi: createQuantitySchema(10_000).nullish(),
  attainedEexi: createQuantitySchema(10_000).nullish(),
  iceClass: z.enum(ICE_CLASSES).nullish(),
  fuelMeasurementMethod: z.enum(FUEL_MEASUREMENT_METHODS).nullish(),
  mainEngineMethaneSlipPercent: createQuantitySchema(20).nullish(),
  auxiliaryEngineMethaneSlipPercent: createQuantitySchema(20).nullish(),
});

/** The vessel data that a result depends on or prints, and that a period lock freezes. */
export const vesselParticularsSchema = z
  .object({
    name: z.string(),
    imoNumber: z.string(),
    shipType: shipTypeSchema,
    deadweightTonnes: z.number(),
    grossTonnage: z.number(),
    flagCountryCode: z.string(),
    buildYear: z.int(),
    netTonnage: z.number().nullable(),
    mainEnginePowerKw: z.number().nullable(),
    auxiliaryEnginePowerKw: z.number().nullable(),
    attainedEedi: z.number().nullable(),
    attainedEexi: z.number().nullable(),
    iceClass: z.enum(ICE_CLASSES).nullable(),
    fuelMeasurementMethod: z.enum(FUEL_MEASUREMENT_METHODS).nullable(),
    mainEngineMethaneSlipPercent: z.number().nullable(),
    auxiliaryEngineMethaneSlipPercent: z.number().nullable(),
  })
  .meta({id: 'VesselParticulars'});

export type ShipType = (typeof SHIP_TYPES)[number];
export type IceClass = (typeof ICE_CLASSES)[number];
export type FuelMeasurementMethod = (typeof FUEL_MEASUREMENT_METHODS)[number];
export type VesselInput = z.infer<typeof vesselInputSchema>;
export type VesselParticulars = z.infer<typeof vesselParticularsSchema>;
