import {z} from 'zod';

import {ciiRatingSchema} from '../../../core/cii/ciiSchemas.ts';
import {timeSchema} from '../../../core/common/fieldSchemas.ts';
import {reportStatusSchema} from '../../../core/noonReport/noonReportSchemas.ts';
import {vesselInputSchema, vesselParticularsSchema} from '../../../core/vessel/vesselSchemas.ts';
import {voyageRouteSchema} from '../common/voyage-route.schemas.ts';

export const vesselBodySchema = vesselInputSchema.meta({id: 'VesselInput'});

export const vesselPatchSchema = vesselInputSchema.partial().meta({id: 'VesselPatch'});

export const vesselSchema = z
  .object({
    id: z.uuid(),
    ...vesselParticularsSchema.shape,
    fuelTypes: z.array(z.string()),
    photoId: z.uuid().nullable(),
    isArchived: z.boolean(),
    ciiRating: ciiRatingSchema.nullable(),
    currentVoyage: voyageRouteSchema.nullable(),
    latestReportTime: timeSchema.nullable(),
    latestReportStatus: reportStatusSchema.nullable(),
    firstDataYear: z.int().nullable(),
    lockedYears: z.array(z.int()),
  })
  .meta({id: 'Vessel'});

export type VesselPatch = z.infer<typeof vesselPatchSchema>;
export type Vessel = z.infer<typeof vesselSchema>;
