import { VENUE } from './agency';

const METRES_PER_DEGREE = 111_195;

/** The `createWorker` columns for a home `km` north of `VENUE`. */
export const buildHome = (km) => ({
  homeLat: VENUE.lat + (km * 1000) / METRES_PER_DEGREE,
  homeLng: VENUE.lng,
});

/** Creates one worker per name, each 1 km farther from the venue, so they rank in that order. */
export const createRankedWorkers = (agency, names) =>
  Promise.all(names.map((name, index) => agency.createWorker({ name, ...buildHome(index + 1) })));

/** Creates an agency with one shift and the workers Ada, Ben and Cleo, who rank in that order. */
export async function createStaffingFixture(env, shiftValues, agencyValues) {
  const agency = await env.createAgency(agencyValues);
  const [ada, ben, cleo] = await createRankedWorkers(agency, ['Ada', 'Ben', 'Cleo']);
  const shift = await agency.createShift(shiftValues);
  return { agency, manager: agency.manager, shift, ada, ben, cleo };
}

const callShiftRoute = (route) => (user, shift, body) =>
  user.call(route, { params: { shiftId: shift.id }, body });

export const getShiftDetail = callShiftRoute('GET /shifts/:shiftId');
export const acceptShift = callShiftRoute('POST /shifts/:shiftId/accept');
export const declineShift = callShiftRoute('POST /shifts/:shiftId/decline');
export const confirmShift = callShiftRoute('POST /shifts/:shiftId/confirm');
export const editShift = callShiftRoute('PATCH /shifts/:shiftId');

export const withdrawFromShift = (worker, shift, body) =>
  callShiftRoute('POST /shifts/:shiftId/withdraw')(worker, shift, { reason: 'Ill', ...body });

export const setShiftOpen = (organiser, shift, open = true) =>
  callShiftRoute('PUT /shifts/:shiftId/open')(organiser, shift, { open });

export const autoAssign = (organiser, shift, workers) =>
  callShiftRoute('POST /shifts/:shiftId/auto-assign')(organiser, shift, {
    memberIds: workers.map(({ id }) => id),
  });

export const assignWorker = (organiser, shift, worker, body) =>
  callShiftRoute('POST /shifts/:shiftId/assignments')(organiser, shift, {
    memberId: worker.id,
    mode: 'offer',
    ...body,
  });

export const removeAssignment = (organiser, assignment, body = {}) =>
  organiser.call('POST /assignments/:assignmentId/remove', {
    params: { assignmentId: assignment.id },
    body,
  });

export const listCandidates = (organiser, shift, query = {}) =>
  organiser.call('GET /shifts/:shiftId/candidates', { params: { shiftId: shift.id }, query });

/** Resolves to the stored state of each assignment of `shift`, keyed by worker name. */
export async function getAssignmentStates(env, shift) {
  const rows = await env.db
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['name', 'state'])
    .where('shiftId', '=', shift.id)
    .execute();
  return Object.fromEntries(rows.map(({ name, state }) => [name, state]));
}

/** Resolves to the kinds of the notices of `member`, oldest first. */
export async function listNoticeKinds(env, member) {
  const rows = await env.db
    .selectFrom('notices')
    .select('kind')
    .where('memberId', '=', member.id)
    .orderBy('position')
    .execute();
  return rows.map(({ kind }) => kind);
}
