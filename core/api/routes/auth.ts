import { z } from 'zod';
import { done, id, requiredText } from '../fields';
import type { RouteGroup } from '../route';

export const sessionTokens = z.object({
  accountId: id('account'),
  sessionToken: z.string(),
  refreshToken: z.string(),
});
export type SessionTokens = z.infer<typeof sessionTokens>;

export const authRoutes = {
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
} satisfies RouteGroup;
