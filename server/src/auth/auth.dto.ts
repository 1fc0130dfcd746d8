import { z } from 'zod';
import { accountSchema } from '../account/account.dto.js';

const MAX_PARAMETER_LENGTH = 512;

/** The query of the hosted page. With no `redirect_uri`, the sign-in is for the web collection. */
export const signInRequestSchema = z.object({
  redirect_uri: z.string().max(MAX_PARAMETER_LENGTH).optional(),
  code_challenge: z.base64url().length(43).optional(),
  state: z.string().max(MAX_PARAMETER_LENGTH).optional(),
  lang: z.string().max(35).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionRequestSchema = z
  .object({
    code: z.string().max(MAX_PARAMETER_LENGTH),
    codeVerifier: z
      .string()
      .regex(/^[\w.~-]{43,128}$/)
      .describe('The PKCE verifier whose S256 challenge opened the sign-in page.'),
  })
  .meta({ id: 'SessionRequest' });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionSchema = z
  .object({
    token: z.string(),
    expiresAt: z.iso.datetime(),
    renewAfter: z.iso.datetime().describe('Call POST /auth/renew once this time has passed.'),
    account: accountSchema,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
