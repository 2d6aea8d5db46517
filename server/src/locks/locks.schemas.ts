import {z} from 'zod';

import {lockStateSchema} from '../vessel-years/vessel-years.schemas.ts';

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

export type PeriodLock = z.infer<typeof periodLockSchema>;
