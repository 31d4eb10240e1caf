import { z } from 'zod';
import { done, download, requiredText } from '../fields';
import type { RouteGroup } from '../route';

const feed = z.object({ url: z.string().nullable() });

export const feedRoutes = {
  'GET /me/feed': {
    summary: 'The address of my calendar feed, if it is on',
    access: 'participate',
    response: feed,
  },
  'POST /me/feed': {
    summary: 'Give my calendar feed a new address, which ends any earlier one',
    access: 'participate',
    response: feed,
    quiet: true,
  },
  'DELETE /me/feed': {
    summary: 'Turn my calendar feed off',
    access: 'participate',
    response: done,
    quiet: true,
  },
  'GET /feeds/:token/shifts.ics': {
    summary: "A member's shifts in iCalendar format",
    access: 'public',
    params: z.object({ token: requiredText(100) }),
    response: download,
  },
} satisfies RouteGroup;
