import { z } from 'zod';
import { LANGUAGES } from '../../locales/catalogue';
import { ROLES } from '../../rules/permissions';
import { done, id } from '../fields';
import type { RouteGroup } from '../route';

/** `punches` takes a position at check-in and check-out only. */
export const trackingMode = z.enum(['continuous', 'punches']);

export const membership = z.object({
  member: z.object({
    id: id('member'),
    name: z.string(),
    role: z.enum(ROLES),
    active: z.boolean(),
    language: z.enum(LANGUAGES),
    onboarded: z.boolean(),
    locationConsent: z.boolean(),
  }),
  agency: z.object({
    id: id('agency'),
    name: z.string(),
    country: z.string(),
    currency: z.string(),
    timeZone: z.string(),
    checkInRadiusM: z.number(),
    lateGraceMin: z.number(),
    tracking: trackingMode,
  }),
});
export type Membership = z.infer<typeof membership>;

export const meRoutes = {
  'GET /me': {
    summary: 'The signed-in account and its place in each agency',
    access: 'account',
    response: z.object({
      account: z.object({ id: id('account'), name: z.string() }),
      memberships: z.array(membership),
    }),
  },
  'PUT /me/language': {
    summary: 'Set the language of my e-mails and documents',
    access: 'ownRecords',
    body: z.object({ language: z.enum(LANGUAGES) }),
    response: done,
    quiet: true,
  },
} satisfies RouteGroup;
