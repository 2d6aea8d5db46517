import {z} from 'zod';

import {
  inviteRedemptionSchema,
  passwordChangeSchema,
  passwordSchema,
  profileInputSchema,
} from '../../../core/account/accountSchemas.ts';
import {roleSchema} from '../members/members.schemas.ts';

const membershipSchema = z
  .object({
    companyId: z.uuid(),
    companyName: z.string(),
    role: roleSchema,
    vesselIds: z.array(z.uuid()),
    adminNames: z.array(z.string()),
  })
  .meta({id: 'Membership'});

export const profileSchema = z
  .object({
    userId: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    rank: z.string().nullable(),
    membership: membershipSchema.nullable(),
  })
  .meta({id: 'Profile'});

export const profilePatchSchema = profileInputSchema.partial().meta({id: 'ProfilePatch'});

export const passwordChangeBodySchema = passwordChangeSchema.meta({id: 'PasswordChange'});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, {abort: true})
  .check(z.email({pattern: z.regexes.html5Email}));

export const signInFormSchema = z
  .object({email: emailSchema, password: passwordChangeSchema.shape.currentPassword})
  .meta({id: 'SignInForm'});

export const signUpFormSchema = z
  .object({
    displayName: profileInputSchema.shape.displayName,
    email: emailSchema,
    password: passwordSchema,
  })
  .meta({id: 'SignUpForm'});

export const passwordResetFormSchema = z
  .object({
    email: emailSchema,
    resetCode: inviteRedemptionSchema.shape.code,
    password: passwordSchema,
  })
  .meta({id: 'PasswordResetForm'});

export type SignInForm = z.infer<typeof signInFormSchema>;
export type SignUpForm = z.infer<typeof signUpFormSchema>;
export type PasswordResetForm = z.infer<typeof passwordResetFormSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
export type PasswordChange = z.infer<typeof passwordChangeBodySchema>;
