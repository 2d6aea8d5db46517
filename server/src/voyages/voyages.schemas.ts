import {z} from 'zod';

import {idSchema} from '../../../core/common/fieldSchemas.ts';
import {etsScopeSchema} from '../../../core/ets/etsSchemas.ts';
import {
  etsExemptionSchema,
  VOYAGE_STATUSES,
  voyageInputSchema,
  voyagePatchSchema,
} from '../../../core/voyage/voyageSchemas.ts';
import {createPageSchema, pageLimitSchema} from '../common/pagination.ts';
import {timeParameterSchema} from '../common/query.schemas.ts';
import {voyageRouteSchema} from '../common/voyage-route.schemas.ts';

export const voyageBodySchema = voyageInputSchema.meta({id: 'VoyageInput'});

export const voyagePatchBodySchema = voyagePatchSchema.meta({id: 'VoyagePatch'});

export const voyageRecordSchema = voyageRouteSchema
  .extend({
    vesselId: z.uuid(),
    isArrivalPortOfCall: z.boolean(),
    etsExemption: etsExemptionSchema.nullable(),
  })
  .meta({id: 'VoyageRecord'});

export const voyageSchema = voyageRecordSchema
  .extend({
    status: z.enum(VOYAGE_STATUSES).meta({id: 'VoyageStatus'}),
    version: z.int(),
    etsScope: etsScopeSchema,
    co2Tonnes: z.number(),
    portStayCo2Tonnes: z.number(),
  })
  .meta({id: 'Voyage'});

export const voyagePageSchema = createPageSchema(voyageSchema, 'VoyagePage');

export const voyageQuerySchema = z.object({
  vessel: idSchema,
  limit: pageLimitSchema,
  cursor: timeParameterSchema.optional(),
});

export type VoyagePatch = z.infer<typeof voyagePatchBodySchema>;
export type Voyage = z.infer<typeof voyageSchema>;
export type VoyageQuery = z.infer<typeof voyageQuerySchema>;
