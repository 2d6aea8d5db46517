import {z} from 'zod';

import {ETS_CATEGORIES, ETS_OUT_OF_SCOPE_REASONS} from './etsRules.ts';
import {timeSchema} from '../common/fieldSchemas.ts';
import {etsExemptionSchema, portSchema} from '../voyage/voyageSchemas.ts';

const etsCategorySchema = z.enum(ETS_CATEGORIES).meta({id: 'EtsCategory'});

/** The share of emissions that is in scope, with the facts that decide it. */
export const etsScopeSchema = z
  .object({
    category: etsCategorySchema,
    scopeFactor: z.number(),
    /** The ports of call at each end. They skip every stop that is no port of call. */
    startPortOfCall: portSchema,
    endPortOfCall: portSchema.nullable(),
    hasIntermediateStop: z.boolean(),
    exemption: etsExemptionSchema.nullable(),
  })
  .meta({id: 'EtsScope'});

/** A voyage, or the port stay at one of its ends. */
const etsLegSchema = etsScopeSchema.extend({
  voyageId: z.string(),
  kind: z.enum(['departure_stay', 'voyage', 'arrival_stay']),
  departurePort: portSchema,
  departureTime: timeSchema,
  arrivalPort: portSchema.nullable(),
  arrivalTime: timeSchema.nullable(),
});

const emissions = {co2Tonnes: z.number(), inScopeCo2Tonnes: z.number()};

export const etsResultSchema = z
  .object({
    isInScope: z.boolean(),
    outOfScopeReason: z.enum(ETS_OUT_OF_SCOPE_REASONS).nullable(),
    isProvisional: z.boolean(),
    phaseInFactor: z.number(),
    inScopeCo2Tonnes: z.number(),
    taxableTonnes: z.number(),
    ch4N2oCo2eTonnes: z.number(),
    unburntLngCo2Tonnes: z.number(),
    iceClassDeductionTonnes: z.number(),
    allowanceTonnes: z.number(),
    surrenderDate: z.iso.date(),
    categories: z.array(z.object({category: etsCategorySchema, ...emissions})),
    voyages: z.array(
      etsLegSchema.extend({fuelTonnes: z.number(), ...emissions}).meta({id: 'EtsLegResult'}),
    ),
  })
  .meta({id: 'EtsResult'});

export type EtsScope = z.infer<typeof etsScopeSchema>;
export type EtsLeg = z.infer<typeof etsLegSchema>;
export type EtsLegKind = EtsLeg['kind'];
export type EtsResult = z.infer<typeof etsResultSchema>;
