import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { schedulingAgency } from './scheduling';

const env = await setUpTestEnv();
const problem = (path, key) => ({ fields: { [path]: { key } } });

test('saving an event makes its fixed, recurring and custom shifts, and stretches its dates', async () => {
  const { create, read, fixed, weekly, waiter } = await schedulingAgency(env);
  const days = [
    { date: '2027-05-08', start: '09:30', end: '13:00', headcount: 4 },
    { date: '2027-05-09', start: '22:00', end: '02:00', headcount: 6 },
  ];
  const event = await create([
    fixed(),
    weekly(),
    { pattern: 'custom', jobTitleId: waiter.id, days },
  ]);

  expect(await read(event)).toMatchObject({
    status: 'published',
    startDate: '2027-05-03',
    endDate: '2027-05-30',
    shifts: 11,
    headcount: 28,
    series: [{ jobTitle: 'Waiter', weekdays: [1, 3], until: '2027-05-30' }],
  });
  expect(event.shifts.filter(({ pattern }) => pattern === 'custom')).toMatchObject([
    { startsAt: '2027-05-08T07:30:00.000Z', endsAt: '2027-05-08T11:00:00.000Z', headcount: 4 },
    { date: '2027-05-09', endsAt: '2027-05-10T00:00:00.000Z', headcount: 6 },
  ]);
});

test("shifts are entered on the venue's clock, not the agency's", async () => {
  const { agency, create, fixed } = await schedulingAgency(env);
  const venue = await agency.createVenue({ timeZone: 'America/New_York' });
  const { shifts } = await create([fixed({ start: '21:00' })], { venueId: venue.id });
  expect(shifts).toMatchObject([{ date: '2027-05-07', startsAt: '2027-05-08T01:00:00.000Z' }]);
});

test('skills take the spelling that the agency has, and new ones join its list', async () => {
  const { agency, manager, create, fixed } = await schedulingAgency(env);
  await agency.insert('skills', { name: 'Bartender' });
  const { shifts } = await create([
    fixed({ requiredSkills: ['bartender', 'BARTENDER'], optionalSkills: ['Wine'] }),
  ]);
  expect(shifts).toMatchObject([{ requiredSkills: ['Bartender'], optionalSkills: ['Wine'] }]);
  expect(await manager.call('GET /skills')).toHaveLength(2);
});

test('a bad shift is refused at its field, and nothing is saved', async () => {
  const { agency, manager, create, fixed, weekly } = await schedulingAgency(env);
  const archived = await agency.createJobTitle({
    name: 'Usher',
    archivedAt: '2027-01-01T00:00:00Z',
  });
  await expect(create([fixed(), fixed({ end: '18:00' })])).rejects.toMatchObject(
    problem('shifts.1.end', 'shift_without_length'),
  );
  await expect(create([weekly({ until: 'soon' })])).rejects.toMatchObject(
    problem('shifts.0.until', 'bad_date'),
  );
  await expect(create([fixed({ jobTitleId: archived.id })])).rejects.toMatchObject(
    problem('shifts.0.jobTitleId', 'job_title_retired'),
  );
  await expect(
    create([weekly({ from: '2000-01-01' }), weekly({ from: '2020-01-01' })]),
  ).rejects.toMatchObject({
    key: 'too_many_shifts',
  });
  expect((await manager.call('GET /events', { query: {} })).events).toEqual([]);
});

test("only a manager sets or sees a shift's own rate, and a coordinator's work keeps it", async () => {
  const { agency, create, edit, fixed, shiftsOf } = await schedulingAgency(env);
  const coordinator = await agency.createCoordinator();
  const priced = fixed({ hourlyRate: '21.50' });
  await expect(create([priced], {}, coordinator)).rejects.toMatchObject({ key: 'forbidden' });

  const event = await create([priced]);
  const [shift] = event.shifts;
  await expect(edit(shift, { hourlyRate: null }, coordinator)).rejects.toMatchObject({
    key: 'forbidden',
  });
  await edit(shift, { headcount: 5 }, coordinator);
  expect(
    await coordinator.call('GET /shifts/:shiftId/plan', { params: { shiftId: shift.id } }),
  ).toMatchObject({ headcount: 5, hourlyRate: null });
  const copy = await coordinator.call('POST /events/:eventId/copy', {
    params: event.params,
    body: { name: 'Summer Gala', startDate: '2027-07-02' },
  });
  expect(await shiftsOf(copy)).toMatchObject([{ hourlyRate: '21.50' }]);
});

test('a copy keeps local times and the briefing, and leaves people and cancelled shifts behind', async () => {
  const { agency, manager, create, cancel, fixed, weekly, read, shiftsOf } =
    await schedulingAgency(env);
  const event = await create(
    [fixed(), fixed({ date: '2027-05-08' }), weekly({ from: '2027-05-10', until: '2027-05-16' })],
    { dressCode: 'Black tie' },
  );
  await agency.createBooking(event.shifts[0], await agency.createWorker());
  await cancel(event.shifts[1]);
  env.clock.set('2027-10-01T08:00:00Z');

  const copy = await manager.call('POST /events/:eventId/copy', {
    params: event.params,
    body: { name: 'Winter Gala', startDate: '2027-12-03', draft: true },
  });
  expect((await shiftsOf(copy)).map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
    '12-03T17:00',
    '12-06T17:00',
    '12-08T17:00',
  ]);
  expect(await read({ params: { eventId: copy.id } })).toMatchObject({
    status: 'draft',
    endDate: '2027-12-12',
    accepted: 0,
    briefing: { dressCode: 'Black tie' },
  });
});

test('a draft can be deleted with its series, and a published event cannot', async () => {
  const { manager, create, read, weekly } = await schedulingAgency(env);
  const [draft, published] = [await create([weekly()], { draft: true }), await create([weekly()])];
  await manager.call('DELETE /events/:eventId', { params: draft.params });
  await expect(read(draft)).rejects.toMatchObject({ key: 'not_found' });
  await expect(
    manager.call('DELETE /events/:eventId', { params: published.params }),
  ).rejects.toMatchObject({ key: 'only_drafts_are_deleted' });
});

test('closing an event cancels what has not started, ends its series and stops edits', async () => {
  const { agency, manager, create, update, weekly, liveDates, noticesOf } =
    await schedulingAgency(env);
  const worker = await agency.createWorker();
  const event = await create([weekly({ until: '2028-12-31' })]);
  await agency.createBooking(event.shifts[5], worker);
  const setStatus = (status) =>
    manager.call('PUT /events/:eventId/status', { params: event.params, body: { status } });

  env.clock.set('2027-05-05T17:00:00Z');
  await setStatus('closed');
  expect(await noticesOf(worker)).toEqual(['shift_cancelled']);
  await expect(update(event, {})).rejects.toMatchObject({ key: 'event_is_closed' });

  await setStatus('published');
  await env.advanceClockTo('2027-07-01T08:00:00Z');
  expect(await liveDates(event)).toEqual(['05-03', '05-05']);
});

test('new dates that would leave a shift out are refused at the date', async () => {
  const { create, update, fixed } = await schedulingAgency(env);
  const event = await create([fixed(), fixed({ date: '2027-05-09' })]);
  await expect(update(event, { endDate: '2027-05-08' })).rejects.toMatchObject(
    problem('endDate', 'leaves_shift_out'),
  );
});

test('postponing an event by a day takes its shifts and its crew along', async () => {
  const { agency, create, update, fixed, liveDates, noticesOf } = await schedulingAgency(env);
  const worker = await agency.createWorker();
  const event = await create([fixed(), fixed({ date: '2027-05-08' })]);
  for (const shift of event.shifts) await agency.createBooking(shift, worker);

  await update(event, { startDate: '2027-05-08', endDate: '2027-05-09', moveShifts: true });
  expect(await liveDates(event)).toEqual(['05-08', '05-09']);
  await update(event, { startDate: '2027-05-07', endDate: '2027-05-08', moveShifts: true });
  expect(await liveDates(event)).toEqual(['05-07', '05-08']);
  expect(await noticesOf(worker)).toContain('shift_changed');
});

test('a new venue tells everyone booked and keeps clock times, while a new name tells nobody', async () => {
  const { agency, create, update, fixed, shiftsOf, noticesOf } = await schedulingAgency(env);
  const worker = await agency.createWorker();
  const event = await create([fixed()]);
  await agency.createBooking(event.shifts[0], worker);
  await update(event, { name: 'Spring Ball' });
  expect(await noticesOf(worker)).toEqual([]);

  const lisbon = await agency.createVenue({ timeZone: 'Europe/Lisbon' });
  await update(event, { venueId: lisbon.id });
  expect(await shiftsOf(event)).toMatchObject([{ startsAt: '2027-05-07T17:00:00.000Z' }]);
  expect(await noticesOf(worker)).toEqual(['shift_changed']);
});

test('the list puts what is coming first, and its search forgives accents and a typo', async () => {
  const { agency, manager } = await schedulingAgency(env);
  await agency.createEvent({ name: 'Easter brunch', startDate: '2027-03-28' });
  await agency.createEvent({ name: 'Muñoz wedding', startDate: '2027-06-12' });
  await agency.createEvent({ name: 'Trade fair', startDate: '2027-05-20', status: 'draft' });
  const names = async (query) =>
    (await manager.call('GET /events', { query })).events.map(({ name }) => name);

  expect(await names({})).toEqual(['Trade fair', 'Muñoz wedding', 'Easter brunch']);
  expect(await names({ list: 'past' })).toEqual(['Easter brunch']);
  expect(await names({ list: 'draft' })).toEqual(['Trade fair']);
  expect(await names({ search: 'munoz weding' })).toEqual(['Muñoz wedding']);
  expect(await names({ search: '%' })).toEqual([]);
  expect(await manager.call('GET /events', { query: { limit: 2 } })).toMatchObject({ more: true });
});

test('an event has open slots until each is booked or on offer', async () => {
  const { agency, create, read, fixed } = await schedulingAgency(env);
  const event = await create([fixed({ headcount: 2 })]);
  await agency.createBooking(event.shifts[0], await agency.createWorker());
  expect(await read(event)).toMatchObject({ offered: 0, hasOpenSlots: true });
  await agency.createOffer(event.shifts[0], await agency.createWorker());
  expect(await read(event)).toMatchObject({ offered: 1, hasOpenSlots: false });
});

test('a shift preset has the skills that its job title most often requires', async () => {
  const { manager, create, fixed, weekly } = await schedulingAgency(env);
  await create([weekly({ requiredSkills: ['Tray'] }), fixed({ requiredSkills: ['Flambé'] })]);
  const { presets } = await manager.call('GET /shift-presets');
  expect(presets).toMatchObject([{ jobTitle: 'Waiter', requiredSkills: ['Tray'] }]);
});

test('shift presets list the job titles that are not archived, most used first', async () => {
  const { agency, manager, create, fixed } = await schedulingAgency(env);
  await agency.createJobTitle({ name: 'Chef' });
  await agency.createJobTitle({ name: 'Butler', archivedAt: '2027-05-01T00:00:00Z' });
  await create([fixed()]);
  const { presets } = await manager.call('GET /shift-presets');
  expect(presets.map(({ jobTitle }) => jobTitle)).toEqual(['Waiter', 'Chef']);
});
