import {z} from 'zod';

import {createTextSchema, rejectDuplicatesBy} from '../common/fieldSchemas.ts';

export const MAX_FUEL_TYPE_COUNT = 100;

/** The identifier of a fuel, such as `MDO_MGO`. */
export const fuelTypeSchema = createTextSchema(40);

/** Factors are in tonnes of gas per tonne of fuel. Pure carbon gives 3.667 t CO₂. */
export const factorInputSchema = z
  .object({
    fuelType: fuelTypeSchema,
    name: createTextSchema(40),
    co2Factor: z.number().min(0).max(4),
    ch4Factor: z.number().min(0).max(0.1).optional(),
    n2oFactor: z.number().min(0).max(0.1).optional(),
  })
  .meta({id: 'EmissionFactorInput'});

export const factorTableInputSchema = z.object({
  factors: z
    .array(factorInputSchema)
    .max(MAX_FUEL_TYPE_COUNT)
    .superRefine(rejectDuplicatesBy(factor => factor.fuelType)),
});

export const emissionFactorSchema = z.object({
  fuelType: z.string(),
  name: z.string(),
  co2Factor: z.number(),
  ch4Factor: z.number(),
  n2oFactor: z.number(),
  version: z.int(),
});

export type FactorInput = z.infer<typeof factorInputSchema>;
export type EmissionFactor = z.infer<typeof emissionFactorSchema>;

type NamedFuel = Pick<FactorInput, 'fuelType' | 'name'>;

/** Returns whether another fuel of `factors` has the name of `fuel`, in any letter case. */
export function isFuelNameTaken(factors: readonly NamedFuel[], fuel: NamedFuel): boolean {
  return factors.some(
    ({fuelType, name}) =>
      fuelType !== fuel.fuelType && name.toLowerCase() === fuel.name.toLowerCase(),
  );
}
