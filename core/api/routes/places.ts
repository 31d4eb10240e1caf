import { z } from 'zod';
import { point, requiredText } from '../fields';
import type { RouteGroup } from '../route';

export const place = point.extend({
  /** The address, or the town's name. */
  label: z.string(),
  /** The town that the place is in or nearest to. */
  area: z.string(),
  /** The position is only the middle of a town or a street. */
  approximate: z.boolean(),
  timeZone: z.string(),
});
export type Place = z.infer<typeof place>;

export const foundPlace = place.extend({
  kind: z.enum(['town', 'street', 'address']),
  /** What tells it from others of the same name, such as its region or postcode. */
  detail: z.string(),
});
export type FoundPlace = z.infer<typeof foundPlace>;

export const placeRoutes = {
  'GET /places': {
    summary: 'Search towns and street addresses, whatever the accents and despite typos',
    access: 'participate',
    query: z.object({ text: requiredText(120).meta({ examples: ['via roma 12 milano'] }) }),
    response: z.object({ places: z.array(foundPlace) }),
  },
  'POST /places/describe': {
    summary: 'The nearest town to a position, and its time zone',
    access: 'participate',
    // In the body, so that nobody's home appears in an address that a proxy may log.
    body: point,
    response: place,
    quiet: true,
  },
  'GET /places/coverage': {
    summary: 'Whether the operator has loaded street addresses',
    access: 'participate',
    response: z.object({ hasStreets: z.boolean() }),
  },
} satisfies RouteGroup;
