import { z } from 'zod';
import { done, freeText, id, integer, point, requiredText, timeZone } from '../fields';
import type { RouteGroup } from '../route';

const clientDetails = z.object({
  name: requiredText(120),
  contact: freeText(200).default(''),
  notes: freeText(2000).default(''),
});

const client = z.object({
  id: id('client'),
  name: z.string(),
  contact: z.string(),
  notes: z.string(),
  venues: z.number(),
  approximateVenues: z.number(),
  events: z.number(),
  upcomingEvents: z.number(),
});
export type Client = z.infer<typeof client>;

const venueDetails = point.extend({
  name: requiredText(120),
  clientId: id('client').nullable().default(null),
  address: freeText(300).default(''),
  timeZone,
  /** Null where the agency's radius applies. */
  radiusM: integer(20, 10_000).nullable().default(null),
  /** The pin is a town's centre, which cannot anchor a check-in radius. */
  approximate: z.boolean().default(false),
});
export type VenueDetails = z.infer<typeof venueDetails>;

export const venue = point.extend({
  id: id('venue'),
  name: z.string(),
  clientId: id('client').nullable(),
  clientName: z.string().nullable(),
  address: z.string(),
  timeZone: z.string(),
  radiusM: z.number().nullable(),
  approximate: z.boolean(),
});
export type Venue = z.infer<typeof venue>;

const ofClient = z.object({ clientId: id('client') });
const ofVenue = z.object({ venueId: id('venue') });

export const venueRoutes = {
  'GET /clients': {
    summary: 'The clients, by name',
    access: 'organise',
    response: z.object({ clients: z.array(client) }),
  },
  'GET /clients/:clientId': {
    summary: 'One client',
    access: 'organise',
    params: ofClient,
    response: client,
  },
  'POST /clients': {
    summary: 'Add a client',
    access: 'organise',
    body: clientDetails,
    response: client,
  },
  'PUT /clients/:clientId': {
    summary: 'Edit a client',
    access: 'organise',
    params: ofClient,
    body: clientDetails,
    response: client,
  },
  'DELETE /clients/:clientId': {
    summary: 'Delete a client that has no events. Its venues stay',
    access: 'manage',
    params: ofClient,
    response: done,
  },
  'GET /venues': {
    summary: 'The saved venues. A search of name, address and client forgives accents and typos',
    access: 'organise',
    query: z.object({
      search: freeText(200).optional(),
      clientId: id('client').optional(),
      /** `usage` lists the venues with the most events first. */
      sort: z.enum(['name', 'usage']).default('name'),
    }),
    response: z.object({ venues: z.array(venue) }),
  },
  'GET /venues/:venueId': {
    summary: 'One venue',
    access: 'organise',
    params: ofVenue,
    response: venue,
  },
  'POST /venues': {
    summary: 'Add a venue',
    access: 'organise',
    body: venueDetails,
    response: venue,
  },
  'PUT /venues/:venueId': {
    summary: 'Edit a venue. In another time zone, its shifts keep their times on the clock',
    access: 'organise',
    params: ofVenue,
    body: venueDetails,
    response: venue,
  },
  'DELETE /venues/:venueId': {
    summary: 'Delete a venue that no event uses',
    access: 'organise',
    params: ofVenue,
    response: done,
  },
} satisfies RouteGroup;
