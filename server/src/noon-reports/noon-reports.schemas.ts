import {z} from 'zod';

import {idSchema, timeSchema} from '../../../core/common/fieldSchemas.ts';
import {findingSchema} from '../../../core/noonReport/findingSchemas.ts';
import {
  noonReportInputSchema,
  noonReportPatchSchema,
  noonReportRecordSchema,
} from '../../../core/noonReport/noonReportSchemas.ts';
import {createPageSchema, pageLimitSchema} from '../common/pagination.ts';
import {timeParameterSchema, yearParameterSchema} from '../common/query.schemas.ts';

export const noonReportBodySchema = noonReportInputSchema.meta({id: 'NoonReportInput'});

export const noonReportPatchBodySchema = noonReportPatchSchema.meta({id: 'NoonReportPatch'});

export const noonReportSchema = noonReportRecordSchema
  .extend({
    co2Tonnes: z.number(),
    findings: z.array(findingSchema),
    photoUrls: z.array(z.string()),
    createdBy: z.uuid(),
    createdByName: z.string().nullable(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
    version: z.int(),
  })
  .meta({id: 'NoonReport'});

export const noonReportPageSchema = createPageSchema(noonReportSchema, 'NoonReportPage');

export const noonReportQuerySchema = z
  .object({
    vessel: idSchema,
    year: yearParameterSchema.optional(),
    month: z.coerce.number().int().min(1).max(12).optional(),
    before: timeParameterSchema.optional(),
    limit: pageLimitSchema,
    cursor: timeParameterSchema.optional(),
  })
  .refine(({year, month}) => month === undefined || year !== undefined, {
    path: ['year'],
    message: 'month requires year',
  });

export type NoonReportPatch = z.infer<typeof noonReportPatchBodySchema>;
export type NoonReport = z.infer<typeof noonReportSchema>;
export type NoonReportQuery = z.infer<typeof noonReportQuerySchema>;
