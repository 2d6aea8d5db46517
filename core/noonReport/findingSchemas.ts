import {z} from 'zod';

import {timeSchema} from '../common/fieldSchemas.ts';

const source = {noonReportId: z.string(), voyageId: z.string(), reportTime: timeSchema};

/** A doubt about a report that never blocks saving, with the figures that its message needs. */
export const findingSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...source,
      kind: z.literal('report_gap'),
      previousReportTime: timeSchema,
      gapHours: z.number(),
    }),
    z.object({
      ...source,
      kind: z.literal('fuel_imbalance'),
      fuelType: z.string(),
      bunkeredTonnes: z.number(),
      reportedTonnes: z.number(),
      expectedTonnes: z.number(),
      differenceTonnes: z.number(),
    }),
    z.object({
      ...source,
      kind: z.literal('missing_delivery_note'),
      bunkerings: z.array(z.object({fuelType: z.string(), tonnes: z.number()})),
    }),
    z.object({
      ...source,
      kind: z.literal('hours_exceed_period'),
      hoursSteamed: z.number(),
      periodHours: z.number(),
    }),
    z.object({
      ...source,
      kind: z.literal('implausible_speed'),
      distanceNm: z.number(),
      hoursSteamed: z.number(),
    }),
    z.object({
      ...source,
      kind: z.literal('position_discontinuity'),
      distanceNm: z.number(),
      greatCircleNm: z.number(),
    }),
    z.object({...source, kind: z.literal('no_fuel_under_way'), distanceNm: z.number()}),
    z.object({
      ...source,
      kind: z.literal('missing_arrival_report'),
      hoursSteamed: z.number(),
      /** The voyage's arrival time if it lies strictly inside the report's period. */
      arrivalTime: timeSchema.nullable(),
    }),
    z.object({...source, kind: z.literal('missing_departure_report'), departureTime: timeSchema}),
    z.object({...source, kind: z.literal('at_sea_after_arrival'), arrivalTime: timeSchema}),
  ])
  .meta({id: 'Finding'});

export type Finding = z.infer<typeof findingSchema>;
export type FindingKind = Finding['kind'];
export type FindingSource = Pick<Finding, keyof typeof source>;
