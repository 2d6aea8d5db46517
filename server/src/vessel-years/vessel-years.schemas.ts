import {z} from 'zod';

import {timeSchema} from '../../../core/common/fieldSchemas.ts';

export const lockStateSchema = z.object({
  isLocked: z.boolean(),
  hasChangedSinceLock: z.boolean(),
  lockedBy: z.uuid().nullable(),
  lockedByName: z.string().nullable(),
  lockedAt: timeSchema.nullable(),
});

export type LockState = z.infer<typeof lockStateSchema>;
