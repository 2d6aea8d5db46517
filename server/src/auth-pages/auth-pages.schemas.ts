import {z} from 'zod';

/** The OAuth 2 authorization request. There is one client, so `client_id` is ignored. */
export const authorizationQuerySchema = z.object({
  redirect_uri: z.string().max(2048),
  state: z.string().max(512).optional(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export type AuthorizationQuery = z.infer<typeof authorizationQuerySchema>;
