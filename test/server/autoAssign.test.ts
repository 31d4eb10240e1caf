import { describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  acceptShift,
  autoAssign,
  buildHome,
  createStaffingFixture,
  declineShift,
  getAssignmentStates,
  listCandidates,
  listNoticeKinds,
  withdrawFromShift,
} from '../support/staffing';

const env = await setUpTestEnv();
const getNames = ({ candidates }) => candidates.map(({ name }) => name);

describe('the ranking', () => {
  test('lists only eligible workers, best score first', async () => {
    const { agency, manager, shift } = await createStaffingFixture(env);
    await agency.createWorker({ name: 'Distant', ...buildHome(300) });
    await agency.createWorker({ name: 'Inactive', deactivatedAt: '2027-05-01T00:00:00Z' });
    expect(getNames(await listCandidates(manager, shift))).toEqual(['Ada', 'Ben', 'Cleo']);
  });

  test('gives the obstacles of each excluded worker', async () => {
    const { agency, manager, shift } = await createStaffingFixture(env);
    await agency.createWorker({ name: 'Away', unavailableDates: ['2027-05-07'] });
    await agency.createWorker({ name: 'New', homeLat: null, homeLng: null, availability: {} });
    const { candidates } = await listCandidates(manager, shift, { show: 'others' });
    expect(candidates).toMatchObject([
      { name: 'Away', obstacles: ['unavailable_date'] },
      { name: 'New', obstacles: ['no_home', 'no_availability'], distanceM: null },
    ]);
  });

  test('does not reveal home coordinates or an exact distance', async () => {
    const agency = await env.createAgency();
    await agency.createWorker(buildHome(1.234));
    const { candidates } = await listCandidates(agency.manager, await agency.createShift());
    expect(candidates[0].distanceM).toBe(1300);
    expect(JSON.stringify(candidates)).not.toMatch(/"(lat|lng|home|homeLat)"/);
  });

  test('counts the accepted hours of the week of the shift for fairness', async () => {
    const { agency, manager, shift, ada } = await createStaffingFixture(env);
    for (const date of ['2027-05-02', '2027-05-03', '2027-05-09', '2027-05-10']) {
      await agency.createBooking(await agency.createShift({ date }), ada);
    }
    await agency.createOffer(await agency.createShift({ date: '2027-05-05' }), ada);
    const { candidates } = await listCandidates(manager, shift, { search: 'ada' });
    expect(candidates).toMatchObject([{ weekHours: 10, score: { fairness: 7.5 } }]);
  });

  test('returns one page of the open slots plus extraCount', async () => {
    const { manager, shift } = await createStaffingFixture(env);
    const page = await listCandidates(manager, shift, { extraCount: 1 });
    expect(getNames(page)).toEqual(['Ada', 'Ben']);
    expect(page).toMatchObject({ eligibleCount: 3, hasMore: true });
  });
});

describe('sending the reviewed offers', () => {
  test('offers the open slots to the best scores and reports the rest', async () => {
    const { manager, shift, ada, ben, cleo } = await createStaffingFixture(env, { headcount: 2 });
    expect(await autoAssign(manager, shift, [cleo, ben, ada])).toMatchObject({
      offered: 2,
      skipped: [{ name: 'Cleo', cause: 'no_slot' }],
    });
  });

  test('skips a worker who was booked elsewhere during the review', async () => {
    const { agency, manager, shift, ada } = await createStaffingFixture(env);
    await agency.createBooking(await agency.createShift(), ada);
    expect(await autoAssign(manager, shift, [ada])).toMatchObject({
      offered: 0,
      skipped: [{ name: 'Ada', cause: 'booked_elsewhere' }],
    });
  });

  test('is refused for a draft event', async () => {
    const { agency, manager, ada } = await createStaffingFixture(env);
    const event = await agency.createEvent({ status: 'draft' });
    const draft = await agency.createShift({ eventId: event.id });
    await expect(autoAssign(manager, draft, [ada])).rejects.toMatchObject({
      key: 'staffing_draft',
    });
  });
});

describe('an auto-assigned slot', () => {
  test('goes to the next candidate after a decline', async () => {
    const { manager, shift, ada } = await createStaffingFixture(env);
    await autoAssign(manager, shift, [ada]);
    await declineShift(ada, shift);
    expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'declined', Ben: 'offered' });
  });

  test('goes to the next candidate after a withdrawal', async () => {
    const { manager, shift, ada } = await createStaffingFixture(env);
    await autoAssign(manager, shift, [ada]);
    await acceptShift(ada, shift);
    await withdrawFromShift(ada, shift);
    expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'removed', Ben: 'offered' });
  });

  test('goes to the next candidate when its worker accepts an overlapping shift', async () => {
    const { agency, manager, shift, ada } = await createStaffingFixture(env);
    const overlapping = await agency.createShift();
    await autoAssign(manager, shift, [ada]);
    await agency.createOffer(overlapping, ada);
    await acceptShift(ada, overlapping);
    expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'removed', Ben: 'offered' });
  });

  test('skips a candidate who would get less than the minimum rest', async () => {
    const { agency, manager, shift, ada, ben } = await createStaffingFixture(
      env,
      {},
      { minRestHours: 11 },
    );
    const breakfast = await agency.createShift({
      date: '2027-05-08',
      start: '07:00',
      end: '11:00',
    });
    await agency.createBooking(breakfast, ben);
    await autoAssign(manager, shift, [ada]);
    await declineShift(ada, shift);
    expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'declined', Cleo: 'offered' });
  });

  test('notifies organisers when no candidate is left', async () => {
    const { manager, shift, ada, ben, cleo } = await createStaffingFixture(env);
    await autoAssign(manager, shift, [ada]);
    for (const worker of [ada, ben, cleo]) await declineShift(worker, shift);
    expect(await listNoticeKinds(env, manager)).toEqual(['nobody_left']);
  });

  test('stays open after auto-assign is stopped', async () => {
    const { manager, shift, ada } = await createStaffingFixture(env);
    await autoAssign(manager, shift, [ada]);
    await manager.call('DELETE /shifts/:shiftId/auto-assign', { params: { shiftId: shift.id } });
    await declineShift(ada, shift);
    expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'declined' });
  });
});
