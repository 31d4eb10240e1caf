import { expect, test } from 'vitest';
import { FAR_AWAY, VENUE } from '../support/agency';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { schedulingAgency } from './scheduling';

const env = await setUpTestEnv();
const place = { ...VENUE, name: 'Palazzo Reale', timeZone: 'Europe/Rome' };

test('a business with several locations is one client, whose name is taken once', async () => {
  const coordinator = await (await env.createAgency()).createCoordinator();
  const { id } = await coordinator.call('POST /clients', { body: { name: 'Gruppo Sole' } });
  await coordinator.call('POST /venues', { body: { ...place, clientId: id } });
  await coordinator.call('POST /venues', { body: { ...place, clientId: id, approximate: true } });

  expect(await coordinator.call('GET /clients')).toMatchObject({
    clients: [{ name: 'Gruppo Sole', venues: 2, approximateVenues: 1 }],
  });
  await expect(
    coordinator.call('POST /clients', { body: { name: ' gruppo SOLE ' } }),
  ).rejects.toMatchObject({ fields: { name: { key: 'name_taken' } } });
});

test.each([
  ['caffe', ['Caffè Cavour']],
  ['CAFFÉ cavur', ['Caffè Cavour']],
  ['vila erba', ['Villa Erba']],
  ['vil', ['Villa Erba']],
  ['cernobio', ['Villa Erba']],
  ['palazo realle', ['Palazzo Reale']],
  ['plaazzo', ['Palazzo Reale']],
  ['gruppo sole', ['Caffè Cavour']],
  ['stadium', []],
])('searching saved venues for "%s" finds %j', async (search, expected) => {
  const agency = await env.createAgency();
  const client = await agency.insert('clients', { name: 'Gruppo Sole' });
  await agency.createVenue();
  await agency.createVenue({ name: 'Caffè Cavour', address: 'Via Manzoni 3', clientId: client.id });
  await agency.createVenue({ name: 'Villa Erba', address: 'Largo Visconti 4, Cernobbio' });
  const { venues } = await agency.manager.call('GET /venues', { query: { search } });
  expect(venues.map(({ name }) => name)).toEqual(expected);
});

test('nudging a pin is only logged, and moving it across town also tells the crew', async () => {
  const { agency, manager, venue, create, fixed, noticesOf } = await schedulingAgency(env);
  const worker = await agency.createWorker();
  await agency.createBooking((await create([fixed()])).shifts[0], worker);
  const moveTo = (point) =>
    manager.call('PUT /venues/:venueId', {
      params: { venueId: venue.id },
      body: { ...place, ...point },
    });

  await moveTo(FAR_AWAY);
  expect(await noticesOf(worker)).toEqual([]);
  const log = env.db.selectFrom('auditLog').selectAll().where('subjectId', '=', venue.id);
  expect(await log.execute()).toMatchObject([{ action: 'venue_moved', facts: { movedM: 500 } }]);

  await moveTo({ lat: 45.52, lng: 9.08 });
  expect(await noticesOf(worker)).toEqual(['shift_changed']);
});

test("correcting a venue's time zone keeps its shifts' times on the clock", async () => {
  const { manager, venue, create, fixed, shiftsOf } = await schedulingAgency(env);
  const event = await create([fixed()]);
  await manager.call('PUT /venues/:venueId', {
    params: { venueId: venue.id },
    body: { ...place, timeZone: 'Atlantic/Canary' },
  });
  expect(await shiftsOf(event)).toMatchObject([{ startsAt: '2027-05-07T17:00:00.000Z' }]);
});

test('clients and venues can be deleted until an event uses them', async () => {
  const agency = await env.createAgency();
  const { call } = agency.manager;
  const [used, unused] = await Promise.all(
    ['Used', 'Unused'].map(async (name) => {
      const { id: clientId } = await agency.insert('clients', { name });
      return { clientId, venueId: (await agency.createVenue({ name, clientId })).id };
    }),
  );
  await agency.createEvent(used);

  await call('DELETE /clients/:clientId', { params: unused });
  await call('DELETE /venues/:venueId', { params: unused });
  await expect(call('DELETE /clients/:clientId', { params: used })).rejects.toMatchObject({
    key: 'client_has_events',
  });
  await expect(call('DELETE /venues/:venueId', { params: used })).rejects.toMatchObject({
    key: 'venue_has_events',
  });
  expect(await call('GET /venues', { query: {} })).toMatchObject({ venues: [{ name: 'Used' }] });
});

test('sorting by usage lists the venue with the most events first', async () => {
  const { agency, manager, create } = await schedulingAgency(env);
  await agency.createVenue({ name: 'Arena' });
  await create([]);
  const { venues } = await manager.call('GET /venues', { query: { sort: 'usage' } });
  expect(venues.map(({ name }) => name)).toEqual(['Palazzo Reale', 'Arena']);
});
