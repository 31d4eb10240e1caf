import { unpackShifts } from '@salver/core/rules/calendar';
import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { acceptShift, assignWorker } from '../support/staffing';
import { schedulingAgency } from './scheduling';

const env = await setUpTestEnv();
const MAY = { from: '2027-05-01', to: '2027-05-31' };
const [TUESDAY, THURSDAY, SATURDAY] = [2, 4, 6];

/** A worker who has accepted the offer of a series on Tuesday 4 and Thursday 6 May. */
async function createRegular(workerValues) {
  const { agency, manager, create, weekly, edit } = await schedulingAgency(env);
  const worker = await agency.createWorker(workerValues);
  const { shifts } = await create([weekly({ weekdays: [TUESDAY, THURSDAY], until: '2027-05-09' })]);
  await assignWorker(manager, shifts[0], worker, { following: true });
  await acceptShift(worker, shifts[0]);

  const editSeries = (changes) => edit(shifts[0], { reach: 'following', ...changes });
  async function listBookedDays() {
    const bookedShifts = unpackShifts(await worker.call('GET /calendar', { query: MAY }));
    return bookedShifts.map(({ date }) => Number(date.slice(8)));
  }
  return { editSeries, listBookedDays };
}

test('a regular is booked on the shifts that extend their series', async () => {
  const { editSeries, listBookedDays } = await createRegular();
  await editSeries({ until: '2027-05-16' });
  expect(await listBookedDays()).toEqual([4, 6, 11, 13]);
});

test('a regular is not booked on a weekday that is added to their series', async () => {
  const { editSeries, listBookedDays } = await createRegular();
  await editSeries({ weekdays: [TUESDAY, THURSDAY, SATURDAY] });
  expect(await listBookedDays()).toEqual([4, 6]);
});

test('a regular is not booked on a weekday that their offer skipped', async () => {
  const availability = { [TUESDAY]: [{ from: '00:00', to: '24:00' }] };
  const { editSeries, listBookedDays } = await createRegular({ availability });
  await editSeries({ until: '2027-05-16' });
  expect(await listBookedDays()).toEqual([4, 11]);
});
