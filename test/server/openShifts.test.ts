import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  acceptShift,
  buildHome,
  createStaffingFixture,
  getAssignmentStates,
  listNoticeKinds,
  removeAssignment,
  setShiftOpen,
  withdrawFromShift,
} from '../support/staffing';

const env = await setUpTestEnv();

async function createOpenShift() {
  const fixture = await createStaffingFixture(env);
  const distant = await fixture.agency.createWorker({ name: 'Distant', ...buildHome(300) });
  const { notifiedCount } = await setShiftOpen(fixture.manager, fixture.shift);
  return { ...fixture, distant, notifiedCount };
}

const countOpenShifts = async (worker) => (await worker.call('GET /offers')).open.length;

test('opening a shift notifies only the eligible workers', async () => {
  const { cleo, distant, notifiedCount } = await createOpenShift();
  expect(notifiedCount).toBe(3);
  expect(await listNoticeKinds(env, cleo)).toEqual(['open_shift']);
  expect(await listNoticeKinds(env, distant)).toEqual([]);
});

test('an open shift is listed only for eligible workers', async () => {
  const { cleo, distant } = await createOpenShift();
  expect(await countOpenShifts(cleo)).toBe(1);
  expect(await countOpenShifts(distant)).toBe(0);
});

test('the first worker to accept gets the slot', async () => {
  const { shift, ada, cleo } = await createOpenShift();
  await acceptShift(cleo, shift);
  await expect(acceptShift(ada, shift)).rejects.toMatchObject({ key: 'shift_full' });
  expect(await getAssignmentStates(env, shift)).toEqual({ Cleo: 'accepted' });
});

test('an ineligible worker cannot accept an open shift', async () => {
  const { shift, distant } = await createOpenShift();
  await expect(acceptShift(distant, shift)).rejects.toMatchObject({ key: 'open_shift_unsuitable' });
});

test('a worker removed by an organiser cannot accept the open shift', async () => {
  const { agency, manager, shift, ada } = await createOpenShift();
  await removeAssignment(manager, await agency.createBooking(shift, ada));
  await expect(acceptShift(ada, shift)).rejects.toMatchObject({ key: 'offer_gone' });
});

test('a withdrawal from a full open shift notifies the other workers again', async () => {
  const { shift, ada, ben } = await createOpenShift();
  await acceptShift(ada, shift);
  await withdrawFromShift(ada, shift);
  expect(await listNoticeKinds(env, ben)).toEqual(['open_shift', 'open_shift']);
  expect(await listNoticeKinds(env, ada)).toEqual(['open_shift']);
});

test('closing an open shift removes it from the list', async () => {
  const { manager, shift, ada } = await createOpenShift();
  await setShiftOpen(manager, shift, false);
  expect(await countOpenShifts(ada)).toBe(0);
});
