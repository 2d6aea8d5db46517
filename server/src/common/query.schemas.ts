import {z} from 'zod';

import {idSchema, inputTimeSchema, MAX_YEAR, MIN_YEAR} from '../../../core/common/fieldSchemas.ts';
import {getUtcYear} from '../../../core/common/time.ts';

export const yearParameterSchema = z.coerce.number().int().min(MIN_YEAR).max(MAX_YEAR);

export const timeParameterSchema = inputTimeSchema.refine(
  time => getUtcYear(time) >= MIN_YEAR && getUtcYear(time) <= MAX_YEAR,
  {
    message: `time must be in the years ${MIN_YEAR} to ${MAX_YEAR}`,
  },
);

export const idParamsSchema = z.object({id: idSchema});

export const yearQuerySchema = z.object({year: yearParameterSchema});

export type IdParams = z.infer<typeof idParamsSchema>;
export type YearQuery = z.infer<typeof yearQuerySchema>;
