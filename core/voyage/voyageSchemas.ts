import {z} from 'zod';

import {
  countryCodeSchema,
  createRuleIssue,
  createTextSchema,
  eventTimeSchema,
  idSchema,
  versionSchema,
} from '../common/fieldSchemas.ts';
import {isBefore} from '../common/time.ts';

export const ETS_EXEMPTIONS = ['outermost_region', 'small_island', 'public_service'] as const;
export const VOYAGE_STATUSES = ['open', 'closed', 'locked'] as const;

export const etsExemptionSchema = z.enum(ETS_EXEMPTIONS).meta({id: 'EtsExemption'});

export const portSchema = z
  .object({name: createTextSchema(120), countryCode: countryCodeSchema, isEuPort: z.boolean()})
  .meta({id: 'Port'});

const voyageFieldsSchema = z.object({
  departurePort: portSchema,
  departureTime: eventTimeSchema,
  arrivalPort: portSchema.nullable(),
  arrivalTime: eventTimeSchema.nullable(),
  isArrivalPortOfCall: z.boolean(),
  etsExemption: etsExemptionSchema.nullable(),
});
const {shape} = voyageFieldsSchema;

export const voyageInputSchema = voyageFieldsSchema
  .extend({
    id: idSchema,
    vesselId: idSchema,
    arrivalPort: shape.arrivalPort.default(null),
    arrivalTime: shape.arrivalTime.default(null),
    isArrivalPortOfCall: shape.isArrivalPortOfCall.default(true),
    etsExemption: shape.etsExemption.default(null),
  })
  .superRefine(({departureTime, arrivalPort, arrivalTime}, context) => {
    if (arrivalTime && !arrivalPort) {
      context.addIssue(
        createRuleIssue('arrival_port_required', 'arrivalTime requires arrivalPort', [
          'arrivalPort',
        ]),
      );
    }
    if (arrivalTime && !isBefore(departureTime, arrivalTime)) {
      context.addIssue(
        createRuleIssue(
          'arrival_before_departure',
          `arrivalTime ${arrivalTime} must be after departureTime ${departureTime}`,
          ['arrivalTime'],
        ),
      );
    }
  });

/** The changed fields. Validate the merged voyage with `voyageInputSchema`. */
export const voyagePatchSchema = voyageFieldsSchema.partial().extend({version: versionSchema});

export type EtsExemption = (typeof ETS_EXEMPTIONS)[number];
export type VoyageStatus = (typeof VOYAGE_STATUSES)[number];
export type Port = z.infer<typeof portSchema>;
export type VoyageRecord = z.infer<typeof voyageInputSchema>;
