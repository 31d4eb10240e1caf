import { describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  acceptShift,
  assignWorker,
  createStaffingFixture,
  declineShift,
  getAssignmentStates,
  getShiftDetail,
  listNoticeKinds,
  removeAssignment,
  withdrawFromShift,
} from '../support/staffing';

const env = await setUpTestEnv();

describe('a manual assignment', () => {
  test('books a worker directly and notifies them', async () => {
    const { manager, shift, ben } = await createStaffingFixture(env);
    await assignWorker(manager, shift, ben, { mode: 'book' });
    expect(await getAssignmentStates(env, shift)).toEqual({ Ben: 'accepted' });
    expect(await listNoticeKinds(env, ben)).toEqual(['booked']);
  });

  test('retracts the offer whose slot a direct booking takes', async () => {
    const { manager, shift, ada, ben } = await createStaffingFixture(env);
    await assignWorker(manager, shift, ada);
    await assignWorker(manager, shift, ben, { mode: 'book' });
    expect(await listNoticeKinds(env, ada)).toEqual(['offer', 'offer_withdrawn']);
  });

  test('requires a waiver for an ineligible worker', async () => {
    const { manager, shift, ada } = await createStaffingFixture(env, { requiredSkills: ['Wine'] });
    await expect(assignWorker(manager, shift, ada)).rejects.toMatchObject({ key: 'waiver_needed' });
    await assignWorker(manager, shift, ada, { waive: ['missing_skills'] });
    expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'offered' });
  });

  test("requires a waiver to exceed a worker's own weekly cap", async () => {
    const { agency, manager, shift } = await createStaffingFixture(env);
    const student = await agency.createWorker({ weeklyHoursCap: 4 });
    await expect(assignWorker(manager, shift, student, { mode: 'book' })).rejects.toMatchObject({
      key: 'waiver_needed',
    });
  });

  test('cannot waive an overlap', async () => {
    const { agency, manager, shift, ada } = await createStaffingFixture(env);
    await agency.createBooking(await agency.createShift(), ada);
    const request = assignWorker(manager, shift, ada, {
      mode: 'book',
      waive: ['booked_elsewhere'],
    });
    await expect(request).rejects.toMatchObject({ key: 'worker_booked_elsewhere' });
  });

  test('cannot exceed the headcount', async () => {
    const { agency, manager, shift, ada, ben } = await createStaffingFixture(env);
    await agency.createBooking(shift, ada);
    await expect(assignWorker(manager, shift, ben, { mode: 'book' })).rejects.toMatchObject({
      key: 'shift_full',
    });
  });
});

describe('a removal', () => {
  test('reopens the slot and notifies the worker', async () => {
    const { agency, manager, shift, ada } = await createStaffingFixture(env);
    await removeAssignment(manager, await agency.createBooking(shift, ada));
    expect((await getShiftDetail(manager, shift)).shift.accepted).toBe(0);
    expect(await listNoticeKinds(env, ada)).toEqual(['removed']);
  });

  test('is refused after check-in', async () => {
    const { agency, manager, shift, ada } = await createStaffingFixture(env);
    const { assignmentId } = await agency.createAttendance(shift, ada);
    await expect(removeAssignment(manager, { id: assignmentId })).rejects.toMatchObject({
      key: 'remove_checked_in',
    });
  });

  test('of a no-show keeps the absence and books the replacement', async () => {
    const { agency, manager, shift, ada, ben } = await createStaffingFixture(env);
    const booking = await agency.createBooking(shift, ada);
    env.clock.set('2027-05-07T16:30:00Z');
    await manager.call('POST /assignments/:assignmentId/replace', {
      params: { assignmentId: booking.id },
      body: { by: { memberId: ben.id, mode: 'book' } },
    });
    expect((await getShiftDetail(manager, shift)).crew).toMatchObject([
      { name: 'Ada', state: 'removed', cause: 'no_show' },
      { name: 'Ben', state: 'accepted' },
    ]);
  });
});

describe('a series offer', () => {
  /** Offers Ada a series on the Tuesdays 4, 11 and 18 May. */
  async function offerSeries(workerValues) {
    const agency = await env.createAgency();
    const ada = await agency.createWorker({ name: 'Ada', ...workerValues });
    const recurring = {
      pattern: 'recurring',
      weekdays: [2],
      from: '2027-05-04',
      until: '2027-05-18',
      jobTitleId: (await agency.createJobTitle()).id,
      start: '18:00',
      end: '23:00',
      headcount: 1,
    };
    const event = await agency.manager.call('POST /events', {
      body: {
        name: 'Quiz night',
        venueId: (await agency.createVenue()).id,
        startDate: recurring.from,
        endDate: recurring.until,
        shifts: [recurring],
      },
    });
    const shifts = await env.db
      .selectFrom('shifts')
      .select('id')
      .where('eventId', '=', event.id)
      .orderBy('date')
      .execute();
    const result = await assignWorker(agency.manager, shifts[0], ada, { following: true });
    const listStates = () =>
      Promise.all(shifts.map(async (shift) => (await getAssignmentStates(env, shift)).Ada));
    return { ada, shifts, result, listStates };
  }

  test('is one offer and one notice', async () => {
    const { ada } = await offerSeries();
    const { offers } = await ada.call('GET /offers');
    expect(offers).toMatchObject([{ dates: ['2027-05-04', '2027-05-11', '2027-05-18'] }]);
    expect(await listNoticeKinds(env, ada)).toEqual(['offer']);
  });

  test('is accepted with one request', async () => {
    const { ada, shifts, listStates } = await offerSeries();
    await acceptShift(ada, shifts[0]);
    expect(await listStates()).toEqual(['accepted', 'accepted', 'accepted']);
  });

  test('is declined with one request', async () => {
    const { ada, shifts, listStates } = await offerSeries();
    await declineShift(ada, shifts[0]);
    expect(await listStates()).toEqual(['declined', 'declined', 'declined']);
  });

  test('skips and reports an unavailable date', async () => {
    const { result } = await offerSeries({ unavailableDates: ['2027-05-11'] });
    expect(result).toEqual({
      added: 2,
      skipped: [{ date: '2027-05-11', cause: 'unavailable_date' }],
    });
  });

  test('can be withdrawn from one shift onwards', async () => {
    const { ada, shifts, listStates } = await offerSeries();
    await acceptShift(ada, shifts[0]);
    await withdrawFromShift(ada, shifts[1], { following: true });
    expect(await listStates()).toEqual(['accepted', 'removed', 'removed']);
  });
});
