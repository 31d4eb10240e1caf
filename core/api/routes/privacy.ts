import { z } from 'zod';
import { done } from '../fields';
import type { RouteGroup } from '../route';
import { consentChoices } from './people';

export const privacyRoutes = {
  'GET /me/consent': {
    summary: 'Since when I have consented to location and to notifications, if I do',
    access: 'ownRecords',
    response: z.object({ location: z.string().nullable(), notifications: z.string().nullable() }),
  },
  'PUT /me/consent': {
    summary: 'Give or withdraw consent',
    access: 'ownRecords',
    body: consentChoices,
    response: done,
  },
} satisfies RouteGroup;
