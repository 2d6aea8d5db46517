import {z} from 'zod';

const secretSchema = z.string().min(1).max(512);

export const tokenRequestSchema = z
  .discriminatedUnion('grant_type', [
    z.object({
      grant_type: z.literal('authorization_code'),
      code: secretSchema,
      code_verifier: secretSchema,
      redirect_uri: z.string().max(2048),
    }),
    z.object({grant_type: z.literal('refresh_token'), refresh_token: secretSchema}),
  ])
  .meta({id: 'TokenRequest'});

export const tokenResponseSchema = z
  .object({
    access_token: z.string(),
    token_type: z.literal('Bearer'),
    expires_in: z.int(),
    refresh_token: z.string(),
  })
  .meta({id: 'TokenResponse'});

/** RFC 6749, section 5.2. */
export const oauthErrorSchema = z
  .object({
    error: z.enum(['invalid_request', 'invalid_grant', 'unsupported_grant_type']),
    error_description: z.string(),
  })
  .meta({id: 'OAuthError'});

export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type AuthorizationCodeGrant = Extract<TokenRequest, {grant_type: 'authorization_code'}>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
export type OAuthErrorBody = z.infer<typeof oauthErrorSchema>;
