import { getCalendarRange, unpackShifts } from '@salver/core/rules/calendar';
import { expect, test } from 'vitest';
import { generateAgency } from '../../bench/generator/agency';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { schedulingAgency } from './scheduling';

const env = await setUpTestEnv();
const MAY = { from: '2027-05-01', to: '2027-05-31' };
const calendarOf = async (person, query = MAY) =>
  unpackShifts(await person.call('GET /calendar', { query }));

test('an organiser sees every shift of the range in time order, with its coverage', async () => {
  const { agency, manager, create, fixed } = await schedulingAgency(env);
  const { shifts } = await create([fixed({ date: '2027-05-31', start: '23:30', end: '04:00' })]);
  await create([fixed({ date: '2027-05-01', start: '00:30' })], { name: 'Rave', draft: true });
  await create([fixed({ date: '2027-04-30', end: '03:00' }), fixed({ date: '2027-06-19' })]);
  await agency.createBooking(shifts[0], await agency.createWorker());
  await agency.createOffer(shifts[0], await agency.createWorker());

  expect(await calendarOf(manager)).toMatchObject([
    { date: '2027-05-01', eventName: 'Rave', draft: true, accepted: 0 },
    { date: '2027-05-31', venueName: 'Palazzo Reale', jobTitle: 'Waiter', accepted: 1, offered: 1 },
  ]);
  expect(await manager.call('GET /calendar', { query: MAY })).toMatchObject({
    nextDate: '2027-06-19',
  });
});

test('shifts with the same times are ordered by event name, then by job title', async () => {
  const { agency, manager, create, fixed } = await schedulingAgency(env);
  const chef = await agency.createJobTitle({ name: 'Chef' });
  await create([fixed(), fixed({ jobTitleId: chef.id })], { name: 'Wedding' });
  await create([fixed()], { name: 'Ball' });

  expect(await calendarOf(manager)).toMatchObject([
    { eventName: 'Ball', jobTitle: 'Waiter' },
    { eventName: 'Wedding', jobTitle: 'Chef' },
    { eventName: 'Wedding', jobTitle: 'Waiter' },
  ]);
});

test('a worker sees their shifts, their live offers and open shifts, and nothing else', async () => {
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  const on = (day, record) => agency.createShift({ date: `2027-05-${day}`, ...record });
  await agency.createBooking(await on(10), worker);
  await agency.createOffer(await on(11, { openToAll: true }), worker);
  await on(12, { openToAll: true });
  await agency.createOffer(await on(13), worker, { expiresAt: '2027-05-03T05:00:00Z' });
  await agency.createBooking(await on(14), worker, { state: 'declined' });
  await agency.createBooking(await on(15), await agency.createWorker());
  await on(16, { openToAll: true, requiredSkills: ['Sommelier'] });
  await on(17, { openToAll: true, eventId: (await agency.createEvent({ status: 'draft' })).id });
  await agency.createShift({ date: '2027-06-02' });

  expect(await calendarOf(worker)).toMatchObject([
    { date: '2027-05-10', mine: 'accepted' },
    { date: '2027-05-11', mine: 'offered' },
    { date: '2027-05-12', mine: 'open' },
  ]);
  expect(await worker.call('GET /calendar', { query: MAY })).toMatchObject({ nextDate: null });
});

test('the six-week grid of a month of 1,500 shifts fits into one offline cache entry', async () => {
  const { manager } = await generateAgency(env, {
    seed: 1,
    workers: 10,
    months: 1,
    shiftsPerMonth: 1500,
  });
  const page = await manager.call('GET /calendar', { query: getCalendarRange(MAY.from) });
  expect(page.shifts.length).toBeGreaterThan(2000);
  expect(JSON.stringify(page).length).toBeLessThan(600_000);
});

test('a range that is reversed or too long is refused', async () => {
  const { manager } = await env.createAgency();
  await expect(calendarOf(manager, { ...MAY, to: '2027-04-01' })).rejects.toMatchObject({
    fields: { to: { key: 'ends_before_start' } },
  });
  await expect(calendarOf(manager, { ...MAY, to: '2028-01-01' })).rejects.toMatchObject({
    key: 'range_too_long',
  });
});

test("a new agency's first steps are ticked off as they are done", async () => {
  const agency = await env.createAgency();
  const steps = () => agency.manager.call('GET /calendar/first-steps');
  expect(await steps()).toEqual({ jobTitles: false, team: false, event: false });
  await agency.createShift();
  await agency.createWorker();
  expect(await steps()).toEqual({ jobTitles: true, team: true, event: true });
});
