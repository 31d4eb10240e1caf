import { DAY } from '@salver/core/rules/time';
import { describe, expect, test } from 'vitest';
import { createSommelierFixture } from '../support/planner';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { buildHome, declineShift, getAssignmentStates } from '../support/staffing';

const env = await setUpTestEnv();
const WEEK = { from: '2027-05-03', to: '2027-05-09' };

/** Starts a plan and waits until it is ready. Returns functions that call its routes. */
async function createPlan(organiser, body = { dates: WEEK }) {
  const params = await organiser.call('POST /plans', { body });
  await env.server.runTimedWork();
  const callShiftRoute = (method, shift, body) =>
    organiser.call(`${method} /plans/:planId/shifts/:shiftId`, {
      params: { ...params, shiftId: shift.id },
      body,
    });
  return {
    getReview: async () => (await organiser.call('GET /plans/:planId', { params })).review,
    getShift: (shift) => callShiftRoute('GET', shift),
    listNames: async (shift) =>
      (await callShiftRoute('GET', shift)).planned.map(({ name }) => name),
    changeShift: (shift, change) => callShiftRoute('PATCH', shift, change),
    sendOffers: () => organiser.call('POST /plans/:planId/offers', { params }),
  };
}

describe('the review', () => {
  test('compares the plan with its bound and with shift by shift, and estimates its cost', async () => {
    const { manager, event } = await createSommelierFixture(env);
    const plan = await createPlan(manager, { eventId: event.id });
    expect(await plan.getReview()).toMatchObject({
      plannedCount: 2,
      bound: 2,
      baselineCount: 1,
      estimatedCost: '150.00',
      shifts: [{ names: ['Ben'] }, { names: ['Ada'] }],
    });
  });

  test('accounts for every worker who does not fill an empty slot', async () => {
    const { agency, manager, waiterShift, ben } = await createSommelierFixture(env);
    const otherShift = await agency.createShift({ headcount: 2 });
    await agency.createBooking(otherShift, await agency.createWorker());
    await agency.createOffer(otherShift, await agency.createWorker());
    await agency.createBooking(waiterShift, ben, { state: 'declined' });
    await env.db
      .updateTable('shifts')
      .set({ requiredLanguages: ['fr'] })
      .where('id', '=', waiterShift.id)
      .execute();

    const plan = await createPlan(manager);

    expect((await plan.getReview()).shifts[0].emptySlotCause).toBe('needed_elsewhere');
    expect(await plan.getShift(waiterShift)).toMatchObject({
      planned: [],
      plannedElsewhereCount: 1,
      otherOfferCount: 1,
      excluded: [
        { obstacle: 'already_asked', count: 1 },
        { obstacle: 'booked_elsewhere', count: 1 },
      ],
    });
  });
});

describe('working time', () => {
  /** One worker is booked for 5 h on Monday. Two more 5 h shifts are 8 h apart, overnight. */
  async function planOvernightShifts(agencyValues, workerValues) {
    const agency = await env.createAgency(agencyValues);
    const worker = await agency.createWorker(workerValues);
    await agency.createBooking(await agency.createShift({ date: '2027-05-03' }), worker);
    const evening = await agency.createShift();
    await agency.createShift({ date: '2027-05-08', start: '07:00', end: '12:00' });
    return { evening, plan: await createPlan(agency.manager) };
  }

  test.each([
    ['the minimum rest', { minRestHours: 11 }, {}],
    ["the agency's weekly cap", { weeklyHoursCap: 14 }, {}],
    ["a worker's own weekly cap", { weeklyHoursCap: 48 }, { weeklyHoursCap: 10 }],
  ])('the plan obeys %s', async (_title, agencyValues, workerValues) => {
    const { plan } = await planOvernightShifts(agencyValues, workerValues);
    expect(await plan.getReview()).toMatchObject({ plannedCount: 1, bound: 1 });
  });

  test('without limits, the review warns of less than 11 hours of rest', async () => {
    const { plan, evening } = await planOvernightShifts();
    expect(await plan.getReview()).toMatchObject({ plannedCount: 2, warnedWorkerCount: 1 });
    expect((await plan.getShift(evening)).planned[0].warning).toEqual({
      restHours: 8,
      weekHours: null,
    });
  });

  test('without limits, the review warns of more than 48 hours in a week', async () => {
    const agency = await env.createAgency();
    await agency.createWorker();
    const shifts = await Promise.all(
      [4, 5, 6, 7, 8].map((day) =>
        agency.createShift({ date: `2027-05-0${day}`, start: '08:00', end: '18:00' }),
      ),
    );
    const plan = await createPlan(agency.manager);
    expect((await plan.getShift(shifts[0])).planned[0].warning).toEqual({
      restHours: null,
      weekHours: 50,
    });
  });
});

describe('a manual change', () => {
  test('swaps a planned worker for a free one', async () => {
    const { agency, manager, waiterShift, ben } = await createSommelierFixture(env);
    const cleo = await agency.createWorker({ name: 'Cleo', ...buildHome(3) });
    const plan = await createPlan(manager);
    await plan.changeShift(waiterShift, { removeMemberId: ben.id, addMemberId: cleo.id });
    expect(await plan.listNames(waiterShift)).toEqual(['Cleo']);
  });

  test('drops a planned worker', async () => {
    const { manager, waiterShift, ben } = await createSommelierFixture(env);
    const plan = await createPlan(manager);
    await plan.changeShift(waiterShift, { removeMemberId: ben.id });
    expect(await plan.getReview()).toMatchObject({
      plannedCount: 1,
      estimatedCost: '80.00',
      shifts: [{ emptySlotCause: 'dropped' }, { emptySlotCause: null }],
    });
  });

  test('cannot add a worker who is planned on an overlapping shift', async () => {
    const { manager, waiterShift, ada, ben } = await createSommelierFixture(env);
    const plan = await createPlan(manager);
    const swap = plan.changeShift(waiterShift, { removeMemberId: ben.id, addMemberId: ada.id });
    await expect(swap).rejects.toMatchObject({ key: 'plan_worker_unavailable' });
  });
});

describe('sending a plan', () => {
  test('creates offers that go to the next candidate after a decline', async () => {
    const { agency, manager, sommelierShift, ada } = await createSommelierFixture(env);
    await (await createPlan(manager)).sendOffers();
    await agency.createWorker({ name: 'Cleo', skills: ['Wine'] });
    await declineShift(ada, sommelierShift);
    expect(await getAssignmentStates(env, sommelierShift)).toEqual({
      Ada: 'declined',
      Cleo: 'offered',
    });
  });

  test('skips and reports what changed during the review', async () => {
    const { agency, manager, waiterShift, ada } = await createSommelierFixture(env);
    const plan = await createPlan(manager);
    await agency.createBooking(waiterShift, await agency.createWorker());
    await agency.createOffer(await agency.createShift(), ada);
    expect(await plan.sendOffers()).toMatchObject({
      offered: 0,
      skipped: [
        { name: 'Ben', cause: 'no_slot' },
        { name: 'Ada', cause: 'other_offer' },
      ],
    });
  });

  test('is refused the second time', async () => {
    const plan = await createPlan((await createSommelierFixture(env)).manager);
    expect(await plan.sendOffers()).toEqual({ offered: 2, skipped: [] });
    await expect(plan.sendOffers()).rejects.toMatchObject({ key: 'plan_already_sent' });
  });
});

test('a plan is refused when only drafts have open slots', async () => {
  const agency = await env.createAgency();
  await agency.createShift({ eventId: (await agency.createEvent({ status: 'draft' })).id });
  await expect(createPlan(agency.manager)).rejects.toMatchObject({ key: 'nothing_to_plan' });
});

test('plans are deleted after two days in every agency', async () => {
  const createFixturePlan = async () => createPlan((await createSommelierFixture(env)).manager);
  const plans = [await createFixturePlan(), await createFixturePlan()];
  await env.advanceClockTo(env.clock.now() + 2 * DAY + 1);
  for (const plan of plans)
    await expect(plan.getReview()).rejects.toMatchObject({ key: 'not_found' });
});
