import {z} from 'zod';

import {removeDuplicates} from '../common/collections.ts';
import {createTextSchema, idSchema, rejectUnstorableText} from '../common/fieldSchemas.ts';
import {ROLES} from '../permissions/permissions.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const ONE_TIME_CODE_LENGTH = 8;

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(256)
  .superRefine(rejectUnstorableText);

export const companyInputSchema = z.object({name: createTextSchema(120)});

export const profileInputSchema = z.object({
  displayName: createTextSchema(120),
  rank: createTextSchema(80, 0).nullable(),
});

export const memberAccessSchema = z.object({
  role: z.enum(ROLES).meta({id: 'Role'}),
  vesselIds: z.array(idSchema).max(2000).overwrite(removeDuplicates),
});

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1).max(256),
  newPassword: passwordSchema,
});

/** Removes spaces and hyphens from an invite or reset code and converts it to upper case. */
export function normalizeOneTimeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export const inviteRedemptionSchema = z.object({
  code: createTextSchema(64).overwrite(normalizeOneTimeCode),
});
