import {z} from 'zod';

import {createTextSchema, idSchema, yearSchema} from '../../../core/common/fieldSchemas.ts';
import {lockStateSchema} from '../vessel-years/vessel-years.schemas.ts';

export const lockInputSchema = z
  .object({
    vesselId: idSchema,
    year: yearSchema,
    isLocked: z.boolean(),
    reason: createTextSchema(1000, 0).optional(),
  })
  .refine(({isLocked, reason}) => isLocked || Boolean(reason), {
    path: ['reason'],
    message: 'reason is required when isLocked is false',
    params: {code: 'too_small'},
  })
  .meta({id: 'LockInput'});

export const periodLockSchema = z
  .object({
    vesselId: z.uuid(),
    vesselName: z.string(),
    year: z.int(),
    ...lockStateSchema.shape,
    hasData: z.boolean(),
    findingCount: z.int(),
  })
  .meta({id: 'PeriodLock'});

export type LockInput = z.infer<typeof lockInputSchema>;
export type PeriodLock = z.infer<typeof periodLockSchema>;
