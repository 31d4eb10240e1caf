import { z } from 'zod';
import { LANGUAGES } from '../../locales/catalogue';
import { COUNTRIES } from '../../rules/countries';
import { HIGHEST_LIMITS } from '../../rules/workingTime';
import { freeText, id, integer, problem, requiredText, timeZone } from '../fields';
import type { RouteGroup } from '../route';
import { trackingMode } from './me';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const agencyBasics = z.object({
  name: requiredText(80),
  country: z
    .string()
    .refine((code) => COUNTRIES.includes(code), problem('bad_country'))
    .meta({ examples: ['IT'] }),
  currency: z
    .string()
    .refine((code) => CURRENCIES.has(code), problem('bad_currency'))
    .meta({ examples: ['EUR'] }),
  timeZone,
});

const agencySettings = agencyBasics.extend({
  legalName: freeText(160),
  address: freeText(300),
  taxNumber: freeText(40),
  checkInRadiusM: integer(20, 5000),
  lateGraceMin: integer(0, 120),
  tracking: trackingMode,
  minRestHours: z.number().min(1).max(HIGHEST_LIMITS.minRestHours).nullable(),
  weeklyHoursCap: z.number().min(1).max(HIGHEST_LIMITS.weeklyHoursCap).nullable(),
});
export type AgencySettings = z.infer<typeof agencySettings>;

const agencyDetail = agencySettings.extend({ id: id('agency'), currencyFixed: z.boolean() });
export type AgencyDetail = z.infer<typeof agencyDetail>;

/** What a person says of themselves when they create or join an agency. */
export const newcomer = z.object({
  memberName: requiredText(120),
  language: z.enum(LANGUAGES),
});
export type Newcomer = z.infer<typeof newcomer>;

const named = z.object({ code: z.string(), name: z.string() });

const regionsQuery = z.object({
  language: z.enum(LANGUAGES),
  deviceZone: timeZone.optional().catch(undefined),
  deviceRegion: freeText(8).optional(),
});
export type RegionsQuery = z.infer<typeof regionsQuery>;

const regions = z.object({
  countries: z.array(
    named.extend({ currency: z.string().optional(), timeZones: z.array(z.string()) }),
  ),
  currencies: z.array(named),
  /** Defaults for a new agency on the device in the query. An unknown value is empty. */
  suggested: z.object({ country: z.string(), currency: z.string(), timeZone: z.string() }),
});
export type Regions = z.infer<typeof regions>;

export const agencyRoutes = {
  'POST /agencies': {
    summary: 'Create an agency and become its manager',
    access: 'account',
    body: agencyBasics.extend({ ...newcomer.shape, mailNotices: z.boolean().default(false) }),
    response: z.object({ agencyId: id('agency') }),
  },
  'GET /agency': {
    summary: 'The settings of the agency',
    access: 'organise',
    response: agencyDetail,
  },
  'PATCH /agency': {
    summary: 'Change any of the settings of the agency',
    access: 'manage',
    body: agencySettings.partial(),
    response: agencyDetail,
  },
  'GET /regions': {
    summary: 'The countries, currencies and time zones that an agency can choose from',
    access: 'account',
    query: regionsQuery,
    response: regions,
  },
} satisfies RouteGroup;
