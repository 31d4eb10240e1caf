import { z } from 'zod';
import { LANGUAGES } from '../../locales/catalogue';
import { MAILED_CODE_LENGTH, PROVIDER_KINDS } from '../../rules/signIn';
import { done, email, freeText, id, problem, redirect, requiredText } from '../fields';
import type { RouteGroup } from '../route';

export const sessionTokens = z.object({
  accountId: id('account'),
  sessionToken: z.string(),
  refreshToken: z.string(),
});
export type SessionTokens = z.infer<typeof sessionTokens>;

/** A code from an e-mail, with whatever spaces it was copied with. */
export const mailedCode = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine((code) => /^\d+$/.test(code) && code.length === MAILED_CODE_LENGTH, problem('bad_code'))
  .meta({ examples: ['204816'] });

const idToken = z.object({ idToken: requiredText(16_000) });
const providerParams = z.object({ provider: requiredText(60) });

const providerReturn = z.object({
  state: freeText(200).optional(),
  code: freeText(8000).optional(),
  error: freeText(200).optional(),
  /** Apple's JSON with the person's name, sent on the first sign-in only. */
  user: freeText(2000).optional(),
});
export type ProviderReturn = z.infer<typeof providerReturn>;

const authorizeQuery = z.object({
  redirect_uri: requiredText(300),
  state: requiredText(200),
  code_challenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .meta({ examples: ['A'.repeat(43)] }),
  code_challenge_method: z.literal('S256'),
});
export type AuthorizeQuery = z.infer<typeof authorizeQuery>;

const provider = z.object({ id: z.string(), kind: z.enum(PROVIDER_KINDS), name: z.string() });
export type SignInProvider = z.infer<typeof provider>;

const signInMethod = z.object({
  id: id('signInMethod'),
  kind: z.enum([...PROVIDER_KINDS, 'email']),
  name: z.string(),
  email: z.string().nullable(),
});
export type SignInMethod = z.infer<typeof signInMethod>;

const signedInDevice = z.object({
  id: id('session'),
  device: z.string(),
  createdAt: z.string(),
  refreshedAt: z.string(),
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDevice>;

export const authRoutes = {
  'GET /auth/methods': {
    summary: 'The ways to sign in',
    access: 'public',
    response: z.object({ providers: z.array(provider), email: z.boolean() }),
  },
  'GET /auth/authorize/:provider': {
    summary: 'Send the browser to a sign-in provider',
    access: 'public',
    params: providerParams,
    query: authorizeQuery,
    response: redirect,
  },
  'GET /auth/callback/:provider': {
    summary: 'Where a provider sends the browser back to',
    access: 'public',
    params: providerParams,
    query: providerReturn,
    response: redirect,
  },
  'POST /auth/callback/:provider': {
    summary: 'Where Apple posts the browser back to',
    access: 'public',
    params: providerParams,
    body: providerReturn,
    response: redirect,
  },
  'POST /auth/token': {
    summary: "Trade a one-use code and its verifier for the provider's ID token",
    access: 'public',
    body: z.object({ code: requiredText(200), verifier: requiredText(128) }),
    response: idToken,
  },
  'POST /auth/sso': {
    summary: "Sign in with a provider's ID token",
    access: 'public',
    body: idToken,
    response: sessionTokens,
  },
  'POST /auth/email/code': {
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: z.object({ email, language: z.enum(LANGUAGES) }),
    response: done,
  },
  'POST /auth/email': {
    summary: 'Sign in with an e-mailed code',
    access: 'public',
    body: z.object({
      email,
      code: mailedCode,
      /** The answer to `maybe_other_method`: that sign-in is somebody else's. */
      separate: z.boolean().default(false),
    }),
    response: sessionTokens,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: requiredText(200) }),
    response: sessionTokens,
  },
  'POST /auth/sign-out': {
    summary: 'End this session',
    access: 'account',
    response: done,
  },
  'GET /account': {
    summary: 'My ways to sign in, and my signed-in devices',
    access: 'account',
    response: z.object({ methods: z.array(signInMethod), devices: z.array(signedInDevice) }),
  },
  'DELETE /account': {
    summary: 'Delete an account that is in no agency',
    access: 'account',
    response: done,
  },
  'POST /account/methods/sso': {
    summary: "Add a provider's sign-in to my account",
    access: 'account',
    body: idToken,
    response: done,
  },
  'POST /account/methods/email': {
    summary: 'Add sign-in by e-mailed code to my account',
    access: 'account',
    body: z.object({ email, code: mailedCode }),
    response: done,
  },
  'DELETE /account/methods/:methodId': {
    summary: 'Remove one of my ways to sign in',
    access: 'account',
    params: z.object({ methodId: id('signInMethod') }),
    response: done,
  },
  'DELETE /account/sessions/:sessionId': {
    summary: 'Sign one of my devices out',
    access: 'account',
    params: z.object({ sessionId: id('session') }),
    response: done,
  },
  'DELETE /account/sessions': {
    summary: 'Sign all my other devices out',
    access: 'account',
    response: done,
  },
} satisfies RouteGroup;
