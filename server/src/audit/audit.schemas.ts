import {z} from 'zod';

import {createTextSchema, idSchema, timeSchema} from '../../../core/common/fieldSchemas.ts';
import {createPageSchema, pageLimitSchema} from '../common/pagination.ts';

export const AUDIT_ENTITIES = [
  'company',
  'member',
  'invite',
  'reset_code',
  'vessel',
  'voyage',
  'noon_report',
  'period_lock',
  'emission_factor',
  'cii_reference',
] as const;
export const AUDIT_ACTIONS = ['create', 'update', 'delete'] as const;

const auditValueSchema = z.union([z.string(), z.number(), z.boolean()]).nullable();

const auditChangeSchema = z
  .object({field: z.string(), oldValue: auditValueSchema, newValue: auditValueSchema})
  .meta({id: 'AuditChange'});

const auditEntrySchema = z
  .object({
    id: z.uuid(),
    entity: z.enum(AUDIT_ENTITIES).meta({id: 'AuditEntity'}),
    entityId: z.string(),
    action: z.enum(AUDIT_ACTIONS).meta({id: 'AuditAction'}),
    vesselId: z.uuid().nullable(),
    vesselName: z.string().nullable(),
    userId: z.uuid(),
    userName: z.string().nullable(),
    at: timeSchema,
    subject: z.string().nullable().describe('Identifies the record, also after its deletion'),
    changes: z.array(auditChangeSchema),
  })
  .meta({id: 'AuditEntry'});

export const auditPageSchema = createPageSchema(auditEntrySchema, 'AuditPage');

export const auditQuerySchema = z.object({
  vessel: idSchema.optional(),
  entityId: createTextSchema(100).optional(),
  limit: pageLimitSchema,
  cursor: idSchema.optional(),
});

export type AuditValue = z.infer<typeof auditValueSchema>;
export type AuditChange = z.infer<typeof auditChangeSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
