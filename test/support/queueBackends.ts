import { createHttpApiClient } from '@/services/httpApiClient';
import { createFakeServer } from './fakeApi';
import { bookedWorker, punching } from './punching';

// Both backends have a worker and a colleague, booked from 18:00 to 23:00 on 7 May 2027.

export async function createFakeBackend({ clock }) {
  const server = createFakeServer(clock);
  const assignmentId = server.addBooking({ memberId: 'worker' });
  return {
    agencyId: 'agency-1',
    assignmentId,
    colleagueAssignmentId: server.addBooking({ memberId: 'colleague' }),
    signIn: async (user) => ({ accountId: user, sessionToken: user, refreshToken: user }),
    createApi: (session) => server.createClient(() => session.get().accountId),
    getAttendance: async (id = assignmentId) => server.getAttendance(id),
    getPingTimes: async () => server.getPingTimes(assignmentId),
    setCancelled: async (cancelled) => server.updateBooking(assignmentId, { cancelled }),
  };
}

export async function createRealBackend(env) {
  const { agency, worker, shift, assignment } = await bookedWorker(env, {
    shift: { headcount: 2 },
  });
  const colleague = await agency.createWorker({ name: 'Bruno Bassi' });
  const users = { worker, colleague, manager: agency.manager };
  const { rowOf, pingTimes } = punching(env);
  return {
    agencyId: agency.id,
    assignmentId: assignment.id,
    colleagueAssignmentId: (await agency.createBooking(shift, colleague)).id,
    signIn: (user) => users[user].signIn(),
    createApi: (session, connection) => createHttpApiClient(env.url, session, connection),
    getAttendance: async (id = assignment.id) => (await rowOf({ id })) ?? null,
    getPingTimes: () => pingTimes(assignment),
    setCancelled: (cancelled) =>
      env.db
        .updateTable('shifts')
        .set({ cancelledAt: cancelled ? shift.startsAt : null })
        .where('id', '=', shift.id)
        .execute(),
  };
}
