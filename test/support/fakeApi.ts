import { found, Refusal } from '@salver/core/api/refusal';
import { applyRosterPunch } from '@salver/core/rules/roster';
import { readStamp } from '@salver/core/rules/stamp';
import { localSpan, toInstant, toIso } from '@salver/core/rules/time';
import { isTracked, trackedTime } from '@salver/core/rules/tracking';

const TIME_ZONE = 'Europe/Rome';
const EVENT = {
  id: 'event-1',
  name: 'Spring Gala',
  venue: {
    id: 'venue-1',
    name: 'Palazzo Reale',
    address: 'Piazza del Duomo 12, Milano',
    lat: 45.46,
    lng: 9.19,
    radiusM: 200,
    timeZone: TIME_ZONE,
    approximate: false,
  },
  briefing: { dressCode: '', meetingPoint: 'Staff door', contact: '', notes: '' },
};

function buildShift({ date = '2027-05-07', start = '18:00', end = '23:00' } = {}) {
  const span = localSpan(date, start, end, TIME_ZONE);
  return {
    id: `shift-${span.start}`,
    eventId: EVENT.id,
    eventName: EVENT.name,
    jobTitle: 'Waiter',
    timeZone: TIME_ZONE,
    date,
    startsAt: toIso(span.start),
    endsAt: toIso(span.end),
    cancelled: false,
  };
}

/**
 * An in-memory agency with one event. It serves the queued routes and the reads that they affect,
 * and decides with the rules in core/. Any other route fails as if offline.
 */
export function createFakeServer(clock) {
  let roster = [];
  const punchIds = new Set();
  const withdrawnMemberIds = new Set();

  const getEntry = (assignmentId) =>
    found(roster.find((entry) => entry.assignmentId === assignmentId));
  const listOwnEntries = (memberId) => roster.filter((entry) => entry.memberId === memberId);
  const getOwnEntry = (memberId, { assignmentId }) =>
    found(listOwnEntries(memberId).find((entry) => entry.assignmentId === assignmentId));

  function recordPunch(body, punch) {
    if (punchIds.has(body.id)) return {};
    roster = applyRosterPunch(roster, { ...body, ...readStamp(body, clock.now()), ...punch });
    punchIds.add(body.id);
    return {};
  }

  function recordOwnPunch(direction, memberId, { params, body }) {
    const { assignmentId } = getOwnEntry(memberId, params);
    return recordPunch(body, { direction, assignmentIds: [assignmentId] });
  }

  function storePings(memberId, { params, body }) {
    const { attendance, booking, pings } = getOwnEntry(memberId, params);
    if (!attendance || withdrawnMemberIds.has(memberId)) return { tracking: false };
    const interval = trackedTime(booking, attendance);
    for (const ping of body.pings.filter(({ at }) => isTracked(interval, toInstant(at)))) {
      pings.set(ping.at, { ...ping, pageOnly: body.pageOnly });
    }
    return { tracking: attendance.status === 'open' && clock.now() < interval.until };
  }

  function setConsent(memberId, { body }) {
    if (body.location) withdrawnMemberIds.delete(memberId);
    else withdrawnMemberIds.add(memberId);
    return {};
  }

  function serializeEntry({ booking, pings, shift, ...entry }) {
    const { booked, radiusOverridden, cancelled } = booking;
    const position = [...pings.values()].at(-1) ?? null;
    return {
      ...entry,
      booked,
      radiusOverridden,
      noShow: false,
      position,
      shift: { ...shift, cancelled },
    };
  }

  function getLiveDay() {
    const crew = roster.map(serializeEntry);
    const shifts = [...new Map(crew.map(({ shift }) => [shift.id, shift])).values()].map(
      (shift) => ({
        ...shift,
        crew: crew.filter((member) => member.shift.id === shift.id),
      }),
    );
    return { events: shifts.length > 0 ? [{ ...EVENT, shifts }] : [], punchIds: [...punchIds] };
  }

  const handlers = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /live': getLiveDay,
    'GET /me/bookings': (memberId) => ({
      bookings: listOwnEntries(memberId).map(serializeEntry),
      events: [EVENT],
      punchIds: [...punchIds],
    }),
    'POST /assignments/:assignmentId/check-in': (...args) => recordOwnPunch('in', ...args),
    'POST /assignments/:assignmentId/check-out': (...args) => recordOwnPunch('out', ...args),
    'POST /assignments/:assignmentId/pings': storePings,
    'POST /roll-call': (_memberId, { body }) => recordPunch(body, { fix: null, byOrganiser: true }),
    'PUT /me/consent': setConsent,
  };

  return {
    /** Books a member on a shift, by default 18:00 to 23:00 on 7 May 2027. Returns the id. */
    addBooking({ memberId, name = 'Wanda Villa', phone = '+393331234567', ...times }) {
      const assignmentId = `assignment-${roster.length + 1}`;
      const shift = buildShift(times);
      const booking = {
        ...shift,
        venue: EVENT.venue,
        booked: true,
        radiusOverridden: false,
        graceMin: 10,
      };
      roster.push({
        assignmentId,
        memberId,
        name,
        phone,
        shift,
        booking,
        attendance: null,
        pings: new Map(),
      });
      return assignmentId;
    },
    updateBooking: (assignmentId, changes) =>
      Object.assign(getEntry(assignmentId).booking, changes),
    getAttendance: (assignmentId) => getEntry(assignmentId).attendance,
    getPingTimes: (assignmentId) => [...getEntry(assignmentId).pings.keys()],
    hasConsent: (memberId) => !withdrawnMemberIds.has(memberId),
    /** Returns an `ApiClient` that makes each call as the member that `getMemberId` returns. */
    createClient: (getMemberId) => ({
      async call(route, request) {
        if (!handlers[route]) throw new Refusal('offline');
        return handlers[route](getMemberId(), request);
      },
    }),
  };
}
