import {z} from 'zod';

import {memberAccessSchema} from '../../../core/account/accountSchemas.ts';
import {idSchema, timeSchema} from '../../../core/common/fieldSchemas.ts';

export const {role: roleSchema, vesselIds: vesselIdsSchema} = memberAccessSchema.shape;

export const memberSchema = z
  .object({
    userId: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    rank: z.string().nullable(),
    role: roleSchema,
    vesselIds: z.array(z.uuid()),
  })
  .meta({id: 'Member'});

export const memberPatchSchema = z
  .object({role: roleSchema.optional(), vesselIds: vesselIdsSchema.optional()})
  .meta({id: 'MemberPatch'});

export const memberParamsSchema = z.object({userId: idSchema});

export const resetCodeSchema = z
  .object({code: z.string(), expiresAt: timeSchema})
  .meta({id: 'ResetCode'});

export type Member = z.infer<typeof memberSchema>;
export type MemberAccess = Pick<Member, 'role' | 'vesselIds'>;
export type MemberPatch = z.infer<typeof memberPatchSchema>;
export type MemberParams = z.infer<typeof memberParamsSchema>;
export type ResetCode = z.infer<typeof resetCodeSchema>;
