import {z} from 'zod';

import {createTextSchema, idSchema, yearSchema} from '../common/fieldSchemas.ts';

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

export type LockInput = z.infer<typeof lockInputSchema>;
