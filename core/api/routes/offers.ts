import { z } from 'zod';
import { OBSTACLES } from '../../rules/eligibility';
import { LONGEST_WITHDRAWAL_REASON, RELEASE_CAUSES } from '../../rules/offers';
import { done, freeText, id, money, requiredText } from '../fields';
import type { RouteGroup } from '../route';
import { assignmentState, briefing, personRef, shiftSummary, shiftVenue } from './shared';

export const obstacle = z.enum(OBSTACLES);

export const score = z.object({
  total: z.number(),
  skills: z.number(),
  languages: z.number(),
  distance: z.number(),
  fairness: z.number(),
});

/** How many workers each rule keeps out. A worker counts once, under their first obstacle. */
export const obstacleCounts = z.array(z.object({ obstacle, count: z.number() }));
export type ObstacleCounts = z.infer<typeof obstacleCounts>;

/** Why an offer that an organiser had chosen was not sent after all. */
export const skipCause = z.enum([...OBSTACLES, 'inactive', 'no_slot', 'shift_gone', 'other_offer']);
export type SkipCause = z.infer<typeof skipCause>;

/** Whether an offer reaches them: by e-mail, or at least in the app. */
const reach = { hasEmail: z.boolean(), hasAccount: z.boolean() };

export const candidate = personRef.extend({
  ...reach,
  /** Null outside the ranked list. */
  rank: z.number().nullable(),
  score,
  homeArea: z.string(),
  distanceM: z.number().nullable(),
  maxTravelKm: z.number(),
  weekHours: z.number(),
  missingSkills: z.array(z.string()),
  missingLanguages: z.array(z.string()),
  /** They hold an offer for another shift at the same time. */
  otherOffer: z.boolean(),
  obstacles: z.array(obstacle),
});
export type Candidate = z.infer<typeof candidate>;

export const candidateReview = z.object({
  openSlots: z.number(),
  eligibleCount: z.number(),
  excluded: obstacleCounts,
  candidates: z.array(candidate),
  hasMore: z.boolean(),
});
export type CandidateReview = z.infer<typeof candidateReview>;

export const candidateFilter = z.object({
  show: z.enum(['eligible', 'others', 'all']).default('eligible'),
  obstacle: obstacle.optional(),
  search: freeText(100).default(''),
  /** The page size is the number of open slots plus `extraCount`. */
  extraCount: z.coerce.number<number>().int().min(0).max(20_000).default(50),
});
export type CandidateFilter = z.infer<typeof candidateFilter>;

const assignmentDetail = z.object({
  state: assignmentState,
  cause: z.enum(RELEASE_CAUSES).nullable(),
  expiresAt: z.string().nullable(),
  confirmed: z.boolean(),
  withSeries: z.boolean(),
  checkedIn: z.boolean(),
  /** The later shifts of the series that they are booked on or offered. */
  followingCount: z.number(),
});
export type AssignmentDetail = z.infer<typeof assignmentDetail>;

const crewMember = assignmentDetail.extend({
  ...reach,
  assignmentId: id('assignment'),
  memberId: id('member'),
  name: z.string(),
  phone: z.string(),
  score: z.number().nullable(),
  withdrawalReason: z.string(),
});
export type CrewMember = z.infer<typeof crewMember>;

/** What a worker can say yes to: one shift, or a series that is answered as one. */
const offer = z.object({
  shift: shiftSummary,
  /** Null for an open shift, which lasts until it is full. */
  expiresAt: z.string().nullable(),
  dates: z.array(z.string()),
  distanceM: z.number().nullable(),
  /** Of the first shift. */
  pay: z.object({ hourlyRate: money, total: money }),
});
export type Offer = z.infer<typeof offer>;

const shiftDetail = z.object({
  shift: shiftSummary.extend({
    /** The URL of the Shift screen, for sharing an offer. */
    url: z.string(),
    closed: z.boolean(),
    autoAssigned: z.boolean(),
    unpaidBreakMin: z.number(),
    requiredSkills: z.array(z.string()).readonly(),
    optionalSkills: z.array(z.string()).readonly(),
    requiredLanguages: z.array(z.string()).readonly(),
  }),
  venue: shiftVenue,
  /** Null for a worker who can no longer work the shift. */
  briefing: briefing.nullable(),
  /** For organisers: everyone who has been asked. */
  crew: z.array(crewMember).nullable(),
  /** For a worker. */
  workerView: z
    .object({
      assignment: assignmentDetail.nullable(),
      offer: offer.nullable(),
      pay: offer.shape.pay,
      /** What keeps them from taking an open shift. */
      obstacles: z.array(obstacle),
    })
    .nullable(),
});
export type ShiftDetail = z.infer<typeof shiftDetail>;

const ofShift = z.object({ shiftId: id('shift') });
const ofAssignment = z.object({ assignmentId: id('assignment') });
const following = z.boolean().default(false);

const addition = z.object({
  memberId: id('member'),
  mode: z.enum(['offer', 'book']),
  /** The warnings that the organiser has seen and overrules. */
  waive: z.array(obstacle).max(OBSTACLES.length).readonly().default([]),
});
export type Addition = z.infer<typeof addition>;

export const offerRoutes = {
  'GET /shifts/:shiftId': {
    summary: 'A shift: with its crew for an organiser, and with their own place for a worker',
    access: 'participate',
    params: ofShift,
    response: shiftDetail,
  },
  'GET /shifts/:shiftId/candidates': {
    summary: 'The eligible workers, best first, or the others with what keeps them out',
    access: 'organise',
    params: ofShift,
    query: candidateFilter,
    response: candidateReview,
  },
  'GET /shifts/:shiftId/candidates/:memberId': {
    summary: 'The score of one worker, and the obstacles that a manual assignment must waive',
    access: 'organise',
    params: ofShift.extend({ memberId: id('member') }),
    response: candidate,
  },
  'POST /shifts/:shiftId/auto-assign': {
    summary: 'Offer the shift to the reviewed candidates, and pass on any slot that falls free',
    access: 'organise',
    params: ofShift,
    body: z.object({ memberIds: z.array(id('member')).min(1).max(5000) }),
    response: z.object({
      offered: z.number(),
      skipped: z.array(personRef.extend({ cause: skipCause })),
    }),
  },
  'DELETE /shifts/:shiftId/auto-assign': {
    summary: 'Stop passing on the slots that fall free',
    access: 'organise',
    params: ofShift,
    response: done,
  },
  'POST /shifts/:shiftId/assignments': {
    summary:
      'Offer the shift to one worker or book them, and with `following` the rest of its series',
    access: 'organise',
    params: ofShift,
    body: addition.extend({ following }),
    response: z.object({
      added: z.number(),
      skipped: z.array(z.object({ date: z.string(), cause: skipCause })),
    }),
  },
  'PUT /shifts/:shiftId/open': {
    summary: 'Open the shift to everyone eligible, or close it again',
    access: 'organise',
    params: ofShift,
    body: z.object({ open: z.boolean() }),
    response: z.object({ notifiedCount: z.number() }),
  },
  'POST /assignments/:assignmentId/remove': {
    summary: 'Take a worker off a shift, or take their offer back',
    access: 'organise',
    params: ofAssignment,
    body: z.object({ following }),
    response: done,
  },
  'POST /assignments/:assignmentId/replace': {
    summary: "Free a no-show's slot and keep their absence; then ask one worker, or everyone",
    access: 'organise',
    params: ofAssignment,
    body: z.object({ by: addition.optional(), open: z.boolean().default(false) }),
    response: z.object({ notifiedCount: z.number() }),
  },

  'GET /offers': {
    summary: 'My live offers, and the open shifts that I could take',
    access: 'work',
    response: z.object({ offers: z.array(offer), open: z.array(offer) }),
  },
  'POST /shifts/:shiftId/accept': {
    summary: 'Accept my offer, with its series if it has one, or take a slot of an open shift',
    access: 'work',
    params: ofShift,
    response: z.object({ booked: z.number(), missedDates: z.array(z.string()) }),
  },
  'POST /shifts/:shiftId/decline': {
    summary: 'Decline my offer, with its series if it has one',
    access: 'work',
    params: ofShift,
    response: done,
  },
  'POST /shifts/:shiftId/withdraw': {
    summary: 'Give up a shift that I am booked on',
    access: 'work',
    params: ofShift,
    body: z.object({ reason: requiredText(LONGEST_WITHDRAWAL_REASON), following }),
    response: done,
  },
  'POST /shifts/:shiftId/confirm': {
    summary: 'Answer the day-before reminder: I will be there',
    access: 'work',
    params: ofShift,
    response: done,
  },
} satisfies RouteGroup;
