import { z } from 'zod';
import { REVIEW_FLAGS } from '../../rules/attendanceFlags';
import { CHECK_IN_REFUSALS } from '../../rules/checkIn';
import { DIRECTIONS, MOST_IN_ROLL_CALL } from '../../rules/punches';
import { PINGS_PER_REQUEST } from '../../rules/tracking';
import { done, id, instant, point } from '../fields';
import type { RouteGroup } from '../route';
import { briefing, shiftSummary, shiftVenue } from './shared';

const EARTH_CIRCUMFERENCE_M = 40_075_000;

const fix = point.extend({ accuracyM: z.number().min(0).max(EARTH_CIRCUMFERENCE_M) });

/** What every queued record says of itself. */
const stamp = z.object({
  /** Chosen by the device. A record with an id that the server already has changes nothing. */
  id: z.uuid(),
  /** The device's time when it was recorded. */
  at: instant,
  /** The device's time when it was sent. */
  sentAt: instant,
  lastServerTime: instant.nullable().default(null),
  offline: z.boolean().default(false),
});
export type Stamp = z.infer<typeof stamp>;

const ownPunch = stamp.extend({ fix: fix.nullable().default(null) });

export const assignmentParams = z.object({ assignmentId: id('assignment') });

export const attendanceRecord = z.object({
  status: z.enum(['open', 'closed', 'approved']),
  checkInAt: z.string(),
  checkOutAt: z.string().nullable(),
  outAutomatic: z.boolean(),
  corrected: z.boolean(),
  correctedInAt: z.string().nullable(),
  correctedOutAt: z.string().nullable(),
  late: z.boolean(),
  offlineRecorded: z.boolean(),
  flags: z.array(z.enum(REVIEW_FLAGS)),
  claim: z.enum(['pending', 'accepted', 'rejected']).nullable(),
  claimCause: z.enum(CHECK_IN_REFUSALS).nullable(),
  extraPunches: z.array(z.object({ kind: z.enum(DIRECTIONS), at: z.string() })),
});

/** One worker's place on a shift, with what has been recorded of it. */
export const posting = z.object({
  assignmentId: id('assignment'),
  booked: z.boolean(),
  noShow: z.boolean(),
  radiusOverridden: z.boolean(),
  attendance: attendanceRecord.nullable(),
});

/** The caller's own punches that an answer reflects. The device lays any others over it. */
export const punchIds = z.array(z.string());

export const attendanceRoutes = {
  'GET /me/bookings': {
    summary: 'My booked shifts, with all that checking in offline needs',
    access: 'work',
    response: z.object({
      bookings: z.array(posting.extend({ shift: shiftSummary })),
      events: z.array(z.object({ id: id('event'), venue: shiftVenue, briefing })),
      punchIds,
    }),
  },
  'POST /assignments/:assignmentId/check-in': {
    summary: 'Check in, or with `claim` tell the organisers that I am at the venue',
    access: 'ownRecords',
    params: assignmentParams,
    body: ownPunch.extend({ claim: z.boolean().default(false) }),
    response: done,
  },
  'POST /assignments/:assignmentId/check-out': {
    summary: 'Check out',
    access: 'ownRecords',
    params: assignmentParams,
    body: ownPunch,
    response: done,
  },
  'POST /assignments/:assignmentId/pings': {
    summary: 'Store the positions taken while I was checked in, and learn whether to go on',
    access: 'ownRecords',
    params: assignmentParams,
    body: z.object({
      pings: z
        .array(fix.extend({ at: instant }))
        .min(1)
        .max(PINGS_PER_REQUEST),
      /** They come from a browser, which takes positions only while the page is open. */
      pageOnly: z.boolean().default(false),
    }),
    response: z.object({ tracking: z.boolean() }),
    quiet: true,
  },
  'POST /roll-call': {
    summary: 'Check people in or out on their behalf',
    access: 'organise',
    body: stamp.extend({
      direction: z.enum(DIRECTIONS),
      assignmentIds: z.array(id('assignment')).min(1).max(MOST_IN_ROLL_CALL),
      /** Use each shift's scheduled start or end where that has passed. */
      scheduled: z.boolean().default(false),
    }),
    response: done,
  },
} satisfies RouteGroup;
