import {z} from 'zod';

import {
  ciiReferenceInputSchema,
  ciiReferenceRowSchema,
} from '../../../core/cii/ciiReferenceSchemas.ts';
import {timeSchema, versionSchema} from '../../../core/common/fieldSchemas.ts';
import {emissionFactorSchema, factorTableInputSchema} from '../../../core/factors/factorSchemas.ts';

/** `createdByName` is null for a company's default tables and after an account deletion. */
const authorship = {createdAt: timeSchema, createdByName: z.string().nullable()};

export const factorTableBodySchema = factorTableInputSchema.meta({id: 'FactorTableInput'});

export const factorTableSchema = z
  .object({
    factors: z.array(
      emissionFactorSchema.extend({lockedYears: z.array(z.int())}).meta({id: 'EmissionFactor'}),
    ),
  })
  .meta({id: 'FactorTable'});

export const factorVersionSchema = emissionFactorSchema
  .extend(authorship)
  .meta({id: 'FactorVersion'});

export const ciiReferenceBodySchema = ciiReferenceInputSchema
  .extend({
    baseVersion: versionSchema.optional().describe('If sent, it must be the current version'),
  })
  .meta({id: 'CiiReferenceInput'});

export const ciiReferenceQuerySchema = z.object({
  version: z.coerce.number().pipe(versionSchema).optional(),
});

export const ciiReferenceVersionSchema = z
  .object({version: z.int(), ...authorship})
  .meta({id: 'CiiReferenceVersion'});

export const ciiReferenceSchema = ciiReferenceVersionSchema
  .extend({rows: z.array(ciiReferenceRowSchema)})
  .meta({id: 'CiiReference'});

export type FactorTableInput = z.infer<typeof factorTableBodySchema>;
export type FactorTable = z.infer<typeof factorTableSchema>;
export type FactorVersion = z.infer<typeof factorVersionSchema>;
export type CiiReferenceInput = z.infer<typeof ciiReferenceBodySchema>;
export type CiiReferenceQuery = z.infer<typeof ciiReferenceQuerySchema>;
export type CiiReferenceVersion = z.infer<typeof ciiReferenceVersionSchema>;
export type CiiReference = z.infer<typeof ciiReferenceSchema>;
