import {z} from 'zod';

import {ciiRatingSchema, ciiResultSchema, ciiStatusSchema} from '../cii/ciiSchemas.ts';
import {timeSchema} from '../common/fieldSchemas.ts';
import {dcsResultSchema} from '../dcs/dcsSchemas.ts';
import {etsResultSchema} from '../ets/etsSchemas.ts';
import {findingSchema} from '../noonReport/findingSchemas.ts';
import {vesselParticularsSchema} from '../vessel/vesselSchemas.ts';

/** The result of one vessel and year. A period lock stores it as its snapshot. */
export const yearResultSchema = z.object({
  year: z.int(),
  calculatedAt: timeSchema,
  hasData: z.boolean(),
  vessel: vesselParticularsSchema,
  findings: z.array(findingSchema),
  dcs: dcsResultSchema,
  ets: etsResultSchema,
  cii: ciiResultSchema,
});

/** The headline figures of one vessel and year, for the fleet views. */
export const yearFiguresSchema = z.object({
  year: z.int(),
  hasData: z.boolean(),
  findingCount: z.int(),
  co2Tonnes: z.number(),
  fuelTonnes: z.number(),
  distanceNm: z.number(),
  isEtsInScope: z.boolean(),
  etsTaxableTonnes: z.number(),
  ciiStatus: ciiStatusSchema,
  isCiiIndicative: z.boolean(),
  attainedCii: z.number().nullable(),
  requiredCii: z.number().nullable(),
  ciiRating: ciiRatingSchema.nullable(),
});

export const fleetTotalsSchema = z
  .object({
    co2Tonnes: z.number(),
    etsTaxableTonnes: z.number(),
    fuelTonnes: z.number(),
    distanceNm: z.number(),
    ratings: z.array(z.object({rating: ciiRatingSchema, vesselCount: z.int()})),
  })
  .meta({id: 'FleetTotals'});

export type YearResult = z.infer<typeof yearResultSchema>;
export type YearFigures = z.infer<typeof yearFiguresSchema>;
export type FleetTotals = z.infer<typeof fleetTotalsSchema>;
