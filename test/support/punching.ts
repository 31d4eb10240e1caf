import { instantAt, toIso } from '@salver/core/rules/time';
import { FAR_AWAY, VENUE } from './agency';

export const AT_VENUE = { ...VENUE, accuracyM: 10 };
export const FAR_FIX = { ...FAR_AWAY, accuracyM: 10 };

/** A time in Rome, `HH:mm` or `HH:mm:ss`, on the day of the default shift unless told. */
export const rome = (time, date = '2027-05-07') =>
  toIso(instantAt(date, time.slice(0, 5), 'Europe/Rome') + Number(time.slice(6)) * 1000);

/** A worker who is booked on a shift, by default from 18:00 to 23:00 on 7 May. */
export async function bookedWorker(env, { agency: values, shift: times, worker: record } = {}) {
  const agency = await env.createAgency(values);
  const worker = await agency.createWorker(record);
  const shift = await agency.createShift(times);
  return { agency, worker, shift, assignment: await agency.createBooking(shift, worker) };
}

/** Calls to the punch routes. Unless the body says otherwise, each is made now, at the venue. */
export function punching(env) {
  function stamp() {
    const at = toIso(env.clock.now());
    return { id: crypto.randomUUID(), at, sentAt: at };
  }
  const punch = (direction) => (worker, assignment, body) =>
    worker.call(`POST /assignments/:assignmentId/check-${direction}`, {
      params: { assignmentId: assignment.id },
      body: { ...stamp(), fix: AT_VENUE, ...body },
    });
  return {
    checkIn: punch('in'),
    checkOut: punch('out'),
    rollCall: (organiser, direction, assignments, body) =>
      organiser.call('POST /roll-call', {
        body: { ...stamp(), direction, assignmentIds: assignments.map(({ id }) => id), ...body },
      }),
    ping: (worker, assignment, times, fix = AT_VENUE) =>
      worker.call('POST /assignments/:assignmentId/pings', {
        params: { assignmentId: assignment.id },
        body: { pings: times.map((at) => ({ ...fix, at })) },
      }),
    rowOf: (assignment) =>
      env.db
        .selectFrom('attendances')
        .selectAll()
        .where('assignmentId', '=', assignment.id)
        .executeTakeFirst(),
    async pingTimes(assignment) {
      const pings = await env.db
        .selectFrom('locationPings')
        .innerJoin('attendances', 'attendances.id', 'attendanceId')
        .select('at')
        .where('assignmentId', '=', assignment.id)
        .orderBy('at')
        .execute();
      return pings.map(({ at }) => at);
    },
  };
}
