import {z} from 'zod';

import {createTextSchema, idSchema, yearSchema} from '../common/fieldSchemas.ts';
import {getCurrentTime, getUtcYear} from '../common/time.ts';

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
  .refine(({isLocked, year}) => !isLocked || year <= getUtcYear(getCurrentTime()), {
    path: ['year'],
    message: 'year must have begun when isLocked is true',
    params: {code: 'time_in_future'},
  })
  .meta({id: 'LockInput'});

export type LockInput = z.infer<typeof lockInputSchema>;
