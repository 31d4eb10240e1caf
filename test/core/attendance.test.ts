import { checkInRefusal, isSkewed, whereabouts } from '@salver/core/rules/checkIn';
import { presenceOf } from '@salver/core/rules/presence';
import {
  canIncludeInRollCall,
  getCurrentEntry,
  getNextDirection,
} from '@salver/core/rules/punchOptions';
import { applyPendingPunches, applyRosterPunch } from '@salver/core/rules/roster';
import { DAY, HOUR, MINUTE, toIso } from '@salver/core/rules/time';
import { isPingDue, PING_INTERVAL } from '@salver/core/rules/tracking';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const START = Date.parse('2027-05-07T16:00:00Z');
const VENUE = { lat: 45.46, lng: 9.19, radiusM: 200, timeZone: 'Europe/Rome' };

const buildEntry = (assignmentId, startHour, endHour) => ({
  assignmentId,
  memberId: 'worker',
  attendance: null,
  booking: {
    startsAt: toIso(START + startHour * HOUR),
    endsAt: toIso(START + endHour * HOUR),
    booked: true,
    cancelled: false,
    radiusOverridden: false,
    graceMin: 10,
    venue: VENUE,
  },
});
const ROSTER = [buildEntry('first', 0, 5), buildEntry('second', 5, 8), buildEntry('third', 24, 29)];
const { booking: BOOKING } = ROSTER[0];

const buildPunch = (direction, assignmentId, hour) => ({
  direction,
  assignmentIds: [assignmentId],
  at: START + hour * HOUR,
  fix: null,
});
const findEntry = (roster, { assignmentIds }) =>
  roster.find(({ assignmentId }) => assignmentId === assignmentIds[0]);

const anyTime = fc.integer({ min: -60, max: 11 * 60 }).map((minutes) => START + minutes * MINUTE);
const anyFix = fc.record({
  lat: fc.integer({ min: 0, max: 500 }).map((step) => VENUE.lat + step / 100_000),
  lng: fc.constant(VENUE.lng),
  accuracyM: fc.integer({ min: 0, max: 300 }),
});
const anyPunch = fc.record({
  direction: fc.constantFrom('in', 'out'),
  assignmentIds: fc.constantFrom(['first'], ['second']),
  at: anyTime,
  fix: fc.option(anyFix),
  offline: fc.boolean(),
  claim: fc.boolean(),
  byOrganiser: fc.boolean(),
});
const anyRoster = fc
  .array(anyPunch, { maxLength: 8 })
  .map((punches) => applyPendingPunches(ROSTER, punches));

const assertProperty = (...args) => fc.assert(fc.property(...args), { numRuns: 500 });

describe('after any sequence of punches', () => {
  test('a worker has at most one open attendance', () => {
    assertProperty(anyRoster, (roster) => {
      expect(roster.filter(({ attendance }) => attendance?.status === 'open').length).toBeLessThan(
        2,
      );
    });
  });

  test('an offline check-in is kept, as the check-in or as an extra punch', () => {
    assertProperty(anyRoster, anyPunch, (roster, basePunch) => {
      const punch = { ...basePunch, direction: 'in', offline: true };
      const { attendance } = findEntry(applyRosterPunch(roster, punch), punch);
      expect([attendance.checkInAt, ...attendance.extraPunches.map(({ at }) => at)]).toContain(
        toIso(punch.at),
      );
    });
  });

  test('another punch never changes a valid check-in', () => {
    assertProperty(anyRoster, anyPunch, (roster, punch) => {
      const { attendance } = roster[0];
      fc.pre(attendance?.claim === null);
      expect(applyPendingPunches(roster, [punch])[0].attendance.checkInAt).toBe(
        attendance.checkInAt,
      );
    });
  });

  test('a check-out before the check-in is flagged for review', () => {
    assertProperty(anyRoster, fc.integer({ min: 1, max: HOUR }), (roster, earlierBy) => {
      const { attendance } = roster[0];
      fc.pre(attendance?.status === 'open');
      const punch = {
        ...buildPunch('out', 'first', 0),
        at: Date.parse(attendance.checkInAt) - earlierBy,
      };
      expect(applyRosterPunch(roster, punch)[0].attendance.flags).toContain('clock_skew');
    });
  });

  test('a roll call that the app offers is not refused', () => {
    const anyMode = fc.record({ direction: fc.constantFrom('in', 'out'), scheduled: fc.boolean() });
    assertProperty(anyRoster, anyMode, anyTime, (roster, mode, at) => {
      fc.pre(canIncludeInRollCall(roster[0], mode, at));
      const punch = { ...mode, assignmentIds: ['first'], at, fix: null, byOrganiser: true };
      expect(() => applyRosterPunch(roster, punch)).not.toThrow();
    });
  });
});

test('the Check in button is offered exactly when the time rules allow a check-in', () => {
  assertProperty(anyTime, (now) => {
    expect(getNextDirection(ROSTER[0], now) === 'in').toBe(
      checkInRefusal(BOOKING, now, null) === null,
    );
  });
});

test('a less accurate fix is never refused where the exact one is allowed', () => {
  assertProperty(anyFix, (fix) => {
    fc.pre(whereabouts({ ...fix, accuracyM: 0 }, VENUE).side === 'inside');
    expect(checkInRefusal(BOOKING, START, fix)).toBeNull();
  });
});

test('the age of a record is never clock skew', () => {
  assertProperty(fc.integer({ min: 0, max: 30 * DAY }), (age) => {
    const times = { at: START, sentAt: START + age, lastServerTime: START - HOUR };
    expect(isSkewed(times, START + age)).toBe(false);
  });
});

test('a worker without a check-in is Absent only after the shift ends', () => {
  assertProperty(anyTime, (now) => {
    expect(presenceOf(BOOKING, { attendance: null }, 10, now) === 'absent').toBe(
      now > START + 5 * HOUR,
    );
  });
});

test('a ping is due after the device clock is set back', () => {
  expect(isPingDue(START, START - PING_INTERVAL)).toBe(true);
});

test('one roll call cannot check a worker in to two shifts', () => {
  const punch = {
    ...buildPunch('in', 'first', 5),
    assignmentIds: ['first', 'second'],
    byOrganiser: true,
  };
  expect(() => applyRosterPunch(ROSTER, punch)).toThrow('two_shifts_at_once');
});

describe('the shift on the Check in tab', () => {
  const checkIn = buildPunch('in', 'second', 5);
  const checkOut = buildPunch('out', 'second', 8);
  test.each([
    ['the next one before any has opened', [], -5, 'first'],
    ['the open one, although the next has opened', [buildPunch('in', 'first', 0)], 4.75, 'first'],
    ['the one just checked out of', [checkIn, checkOut], 9, 'second'],
    ['the next one 2 hours after a check-out', [checkIn, checkOut], 10, 'third'],
    ['the one with a missed check-out', [checkIn], 20, 'second'],
    ['the next one, over 12 hours after a missed check-out', [checkIn], 23, 'third'],
    ['the one with an old missed check-out, if no other is left', [checkIn], 30, 'second'],
    ['the one that has opened, despite a missed check-out', [checkIn], 24, 'third'],
    ['none after the last one', [], 30, undefined],
  ])('is %s', (_title, punches, hour, expectedId) => {
    const roster = applyPendingPunches(ROSTER, punches);
    expect(getCurrentEntry(roster, START + hour * HOUR)?.assignmentId).toBe(expectedId);
  });
});
