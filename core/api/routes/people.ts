import { z } from 'zod';
import { ROLES } from '../../rules/permissions';
import {
  hasDuration,
  hasValidStart,
  MEMBER_STATES,
  PROFILE_LIMITS as LIMITS,
  TEAM_PAGE,
} from '../../rules/profile';
import {
  clockTime,
  date,
  done,
  download,
  email,
  freeText,
  id,
  integer,
  point,
  problem,
  requiredText,
  spokenLanguage,
} from '../fields';
import type { RouteGroup } from '../route';
import { personRef, shiftSummary } from './shared';
import { skillName, skillNames } from './skills';

const windows = z
  .array(
    z
      .object({ from: clockTime, to: clockTime })
      .refine(hasValidStart, problem('bad_time', 'from'))
      .refine(hasDuration, problem('empty_window', 'to'))
      .meta({ examples: [{ from: '17:00', to: '03:00' }] }),
  )
  .max(LIMITS.windowsPerDay);

/** By weekday, where 0 is Sunday. */
const availability = z
  .strictObject({
    0: windows,
    1: windows,
    2: windows,
    3: windows,
    4: windows,
    5: windows,
    6: windows,
  })
  .partial();

const home = point.extend({ area: freeText(LIMITS.homeArea) });
export type Home = z.infer<typeof home>;

const ownDetails = z.object({
  name: requiredText(LIMITS.name),
  phone: freeText(LIMITS.phone).meta({ examples: ['+39 333 123 4567'] }),
  skills: skillNames,
  languages: z.array(spokenLanguage).max(LIMITS.languages),
  home: home.nullable(),
  maxTravelKm: integer(1, LIMITS.travelKm),
  availability,
  unavailableDates: z.array(date).max(LIMITS.unavailableDates),
});

const managedDetails = ownDetails
  .extend({
    email: email.nullable(),
    payrollNumber: freeText(LIMITS.payrollNumber),
    /** Null where the agency's cap applies. */
    weeklyHoursCap: z.number().min(1).max(168).nullable(),
  })
  .partial();
export type PersonDetails = z.infer<typeof managedDetails>;

export const consentChoices = z
  .object({ location: z.boolean(), notifications: z.boolean() })
  .partial();
export type ConsentChoices = z.infer<typeof consentChoices>;

const contactCard = personRef.extend({
  phone: z.string(),
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  skills: z.array(z.string()),
  languages: z.array(z.string()),
});

const workPattern = {
  maxTravelKm: z.number(),
  availability,
  unavailableDates: z.array(z.string()),
};

const profile = contactCard.extend({ ...workPattern, home: home.nullable() });
export type Profile = z.infer<typeof profile>;

/** A member as organisers see them: with a home area, and never its coordinates. */
const teamMember = contactCard.extend({
  role: z.enum(ROLES),
  state: z.enum(MEMBER_STATES),
  /** False until an account is attached to the record. */
  signedIn: z.boolean(),
  homeArea: z.string(),
});
export type TeamMember = z.infer<typeof teamMember>;

const person = teamMember.extend({
  ...workPattern,
  hasHome: z.boolean(),
  erased: z.boolean(),
  weeklyHoursCap: z.number().nullable(),
  /** For managers only. */
  payrollNumber: z.string().optional(),
  createdAt: z.string(),
});
export type Person = z.infer<typeof person>;

const workTotals = z.object({
  shiftCount: z.number(),
  hours: z.number(),
  lateCount: z.number(),
  absentCount: z.number(),
});
export type WorkTotals = z.infer<typeof workTotals>;

const workSummary = z.object({
  totals: z.object({ thisMonth: workTotals, lastMonth: workTotals, allTime: workTotals }),
  /** Sorted by start time and truncated. `upcomingCount` is the full count. */
  upcoming: z.array(shiftSummary.extend({ booked: z.boolean() })),
  upcomingCount: z.number(),
});
export type WorkSummary = z.infer<typeof workSummary>;

const teamFilter = z.object({
  search: freeText(100).optional(),
  skill: skillName.optional(),
  language: spokenLanguage.optional(),
  role: z.enum([...ROLES, 'organiser']).optional(),
  state: z.enum([...MEMBER_STATES, 'all']).default('active'),
  /** People with no account, no verified address, or no home or availability to be ranked by. */
  lacking: z.enum(['account', 'email', 'profile']).optional(),
});
export type TeamFilter = z.infer<typeof teamFilter>;

export const memberParams = z.object({ memberId: id('member') });

export const peopleRoutes = {
  'GET /me/profile': {
    summary: 'My profile and availability',
    access: 'participate',
    response: profile,
  },
  'PATCH /me/profile': {
    summary: 'Change parts of my profile',
    access: 'participate',
    body: ownDetails.partial(),
    response: done,
  },
  'POST /me/onboarding': {
    summary: 'Save my first profile and what I consent to',
    access: 'participate',
    body: ownDetails.partial().extend({ consent: consentChoices }),
    response: done,
  },
  'GET /members': {
    summary: 'A page of the team, by name',
    access: 'organise',
    query: teamFilter.extend({
      offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
      limit: z.coerce.number<number>().int().min(1).max(TEAM_PAGE.most).default(TEAM_PAGE.first),
    }),
    response: z.object({ members: z.array(teamMember), total: z.number() }),
  },
  'GET /members/export': {
    summary: 'The team as an Excel file',
    access: 'manage',
    query: teamFilter,
    response: download,
    perMinute: 120,
  },
  'POST /members': {
    summary: 'Add a worker, who can be booked and paid before they ever sign in',
    access: 'manage',
    body: managedDetails.extend({ name: ownDetails.shape.name }),
    response: personRef,
  },
  'GET /members/:memberId': {
    summary: "A person's profile and availability",
    access: 'organise',
    params: memberParams,
    response: person,
  },
  'GET /members/:memberId/work-summary': {
    summary: "A person's upcoming shifts, hours, and how often they were late or absent",
    access: 'organise',
    params: memberParams,
    response: workSummary,
  },
  'PATCH /members/:memberId': {
    summary: "Change parts of a person's profile",
    access: 'manage',
    params: memberParams,
    body: managedDetails,
    response: done,
  },
  'PUT /members/:memberId/role': {
    summary: "Change a person's role. The agency always keeps a manager",
    access: 'manage',
    params: memberParams,
    body: z.object({ role: z.enum(ROLES) }),
    response: done,
  },
  'POST /members/:memberId/deactivate': {
    summary: 'Deactivate a person, which frees their future shifts',
    access: 'manage',
    params: memberParams,
    response: done,
  },
  'POST /members/:memberId/reactivate': {
    summary: 'Reactivate a person',
    access: 'manage',
    params: memberParams,
    response: done,
  },
} satisfies RouteGroup;
