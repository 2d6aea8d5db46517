import {z} from 'zod';

import {idSchema, timeSchema} from '../../../core/common/fieldSchemas.ts';
import {
  fleetTotalsSchema,
  yearFiguresSchema,
  yearResultSchema,
} from '../../../core/compliance/complianceSchemas.ts';
import {noonReportRecordSchema} from '../../../core/noonReport/noonReportSchemas.ts';
import {shipTypeSchema} from '../../../core/vessel/vesselSchemas.ts';
import {yearParameterSchema} from '../common/query.schemas.ts';
import {lockStateSchema} from '../vessel-years/vessel-years.schemas.ts';
import {voyageRecordSchema} from '../voyages/voyages.schemas.ts';

export const complianceQuerySchema = z.object({vessel: idSchema, year: yearParameterSchema});

export const complianceSchema = yearResultSchema
  .extend({vesselId: z.uuid(), ...lockStateSchema.shape})
  .meta({id: 'Compliance'});

const logEntrySchema = z
  .object({report: noonReportRecordSchema, yearFraction: z.number()})
  .meta({id: 'ComplianceLogEntry'});

export const complianceLogSchema = z
  .object({
    compliance: complianceSchema,
    entries: z.array(logEntrySchema),
    voyages: z.array(voyageRecordSchema),
  })
  .meta({id: 'ComplianceLog'});

const fleetReportRowSchema = yearFiguresSchema
  .extend({
    vesselId: z.uuid(),
    name: z.string(),
    imoNumber: z.string(),
    shipType: shipTypeSchema,
    isArchived: z.boolean(),
    isLocked: z.boolean(),
    hasChangedSinceLock: z.boolean(),
  })
  .meta({id: 'FleetReportRow'});

export const fleetReportSchema = z
  .object({
    year: z.int(),
    calculatedAt: timeSchema,
    vessels: z.array(fleetReportRowSchema),
    totals: fleetTotalsSchema,
  })
  .meta({id: 'FleetReport'});

export type ComplianceQuery = z.infer<typeof complianceQuerySchema>;
export type Compliance = z.infer<typeof complianceSchema>;
export type ComplianceLog = z.infer<typeof complianceLogSchema>;
export type FleetReport = z.infer<typeof fleetReportSchema>;
