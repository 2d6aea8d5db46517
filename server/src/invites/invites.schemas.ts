import {z} from 'zod';

import {inviteRedemptionSchema} from '../../../core/account/accountSchemas.ts';
import {timeSchema} from '../../../core/common/fieldSchemas.ts';
import {roleSchema, vesselIdsSchema} from '../members/members.schemas.ts';

export const inviteInputSchema = z
  .object({role: roleSchema, vesselIds: vesselIdsSchema.default([])})
  .meta({id: 'InviteInput'});

export const inviteSchema = z
  .object({code: z.string(), role: roleSchema, vesselIds: z.array(z.uuid()), expiresAt: timeSchema})
  .meta({id: 'Invite'});

export const inviteRedemptionBodySchema = inviteRedemptionSchema.meta({id: 'InviteRedemption'});

export const inviteParamsSchema = z.object(inviteRedemptionSchema.shape);

export type InviteInput = z.infer<typeof inviteInputSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InviteCode = z.infer<typeof inviteParamsSchema>;
