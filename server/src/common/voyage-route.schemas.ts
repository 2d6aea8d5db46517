import {z} from 'zod';

import {timeSchema} from '../../../core/common/fieldSchemas.ts';
import {portSchema} from '../../../core/voyage/voyageSchemas.ts';

export const voyageRouteSchema = z
  .object({
    id: z.uuid(),
    departurePort: portSchema,
    departureTime: timeSchema,
    arrivalPort: portSchema.nullable(),
    arrivalTime: timeSchema.nullable(),
  })
  .meta({id: 'VoyageRoute'});

export type VoyageRoute = z.infer<typeof voyageRouteSchema>;
