import {z} from 'zod';

import {capacityBasisSchema} from './ciiReferenceSchemas.ts';

export const CII_RATINGS = ['A', 'B', 'C', 'D', 'E'] as const;

export const ciiRatingSchema = z.enum(CII_RATINGS).meta({id: 'CiiRating'});

export const ciiStatusSchema = z
  .enum(['rated', 'no_data', 'no_distance', 'reference_missing'])
  .meta({id: 'CiiStatus'});

/** How the required CII of one year follows from its reference row. */
const ciiRequirementSchema = z
  .object({
    referenceCapacity: z.number(),
    coefficientA: z.number(),
    exponentC: z.number(),
    referenceCii: z.number(),
    reductionPercent: z.number(),
    requiredCii: z.number(),
    ratingBoundaries: z.array(z.number()),
    /** The highest attained CII of the ratings A to D: `ratingBoundaries` × `requiredCii`. */
    ratingLimits: z.array(z.number()),
  })
  .meta({id: 'CiiRequirement'});

const yearRatingSchema = z
  .object({
    year: z.int(),
    attainedCii: z.number(),
    requiredCii: z.number(),
    rating: ciiRatingSchema,
  })
  .meta({id: 'CiiYearRating'});

/** CII values are in grams of CO₂ per capacity unit and nautical mile. */
export const ciiResultSchema = z
  .object({
    status: ciiStatusSchema,
    isIndicative: z.boolean(),
    capacity: z.number(),
    capacityBasis: capacityBasisSchema,
    attainedCii: z.number().nullable(),
    requiredCii: z.number().nullable(),
    rating: ciiRatingSchema.nullable(),
    referenceVersion: z.int(),
    requirement: ciiRequirementSchema.nullable(),
    /** How far the attained CII can rise before the next worse rating; null for E. */
    marginPercent: z.number().nullable(),
    correctivePlanReason: z.enum(['rated_e', 'rated_d_three_years']).nullable(),
    months: z.array(z.object({month: z.int(), attainedCii: z.number().nullable()})),
    earlierYears: z.array(yearRatingSchema),
    /** The rating of this year's attained CII in each later year that has a reduction factor. */
    projections: z.array(yearRatingSchema),
  })
  .meta({id: 'CiiResult'});

export type CiiRating = (typeof CII_RATINGS)[number];
export type CiiStatus = z.infer<typeof ciiStatusSchema>;
export type CiiRequirement = z.infer<typeof ciiRequirementSchema>;
export type CiiYearRating = z.infer<typeof yearRatingSchema>;
export type CiiResult = z.infer<typeof ciiResultSchema>;
