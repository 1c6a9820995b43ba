import { z } from 'zod';

const clientIdSchema = z.literal('croquis');

/** Field names follow RFC 6749 and RFC 7636. */
export const authorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: clientIdSchema,
  redirect_uri: z.string().meta({ description: 'Exactly one of AUTH_REDIRECT_URIS' }),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().max(1024).optional(),
  login_hint: z.string().optional().meta({ description: 'Initial value of the email field' }),
});

export const tokenRequestSchema = z.object({
  grant_type: z.literal('authorization_code'),
  client_id: clientIdSchema,
  redirect_uri: z.string(),
  code: z.string(),
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const tokenResponseSchema = z
  .object({
    token_type: z.literal('Bearer'),
    access_token: z.string(),
    refresh_token: z.string(),
    expires_in: z.int(),
  })
  .meta({ id: 'OAuthTokens' });

export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
