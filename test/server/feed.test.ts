import { addDays } from '@salver/core/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { START_TIME } from '../support/testEnv';

const env = await setUpTestEnv();
let agency;
let worker;
beforeEach(async () => {
  agency = await env.createAgency();
  worker = await agency.createWorker();
});

const createFeedUrl = async (member = worker) => (await member.call('POST /me/feed')).url;
const getStatus = async (url) => (await fetch(url)).status;

/** Fetches a new feed of `member`, and returns the unfolded values of the iCalendar `property`. */
async function readFeedValues(property, member = worker) {
  const text = await (await fetch(await createFeedUrl(member))).text();
  return text
    .replaceAll('\r\n ', '')
    .split(/\r\n|\n|\r/)
    .filter((line) => line.startsWith(`${property}:`))
    .map((line) => line.slice(property.length + 1));
}

test('the feed is off by default', async () => {
  expect(await worker.call('GET /me/feed')).toEqual({ url: null });
});

test.each([
  ['DTSTART', '20270507T160000Z'],
  ['DTEND', '20270507T210000Z'],
  ['SUMMARY', 'Waiter · Spring Gala'],
  ['TRIGGER', '-PT2H'],
])('a booking from 18:00 to 23:00 in Rome has %s:%s', async (property, expected) => {
  await agency.createBooking(await agency.createShift(), worker);
  expect(await readFeedValues(property)).toEqual([expected]);
});

test("a worker's feed omits offers, cancelled shifts and colleagues' bookings", async () => {
  const booked = await agency.createShift({ date: '2027-05-07' });
  await agency.createBooking(booked, worker);
  await agency.createOffer(await agency.createShift({ date: '2027-05-08' }), worker);
  await agency.createBooking(
    await agency.createShift({ date: '2027-05-09', cancelledAt: START_TIME }),
    worker,
  );
  await agency.createBooking(await agency.createShift(), await agency.createWorker());
  expect(await readFeedValues('UID')).toEqual([booked.id]);
});

test("an organiser's feed has one entry for each day of an event", async () => {
  const { id: eventId } = await agency.createEvent({ endDate: '2027-05-08' });
  await agency.createShift({ eventId, start: '10:00', end: '14:00' });
  await agency.createShift({ eventId });
  await agency.createShift({ eventId, date: '2027-05-08' });
  expect(await readFeedValues('DTSTART', agency.manager)).toEqual([
    '20270507T080000Z',
    '20270508T160000Z',
  ]);
});

test("an organiser's entry sums the coverage of the day's shifts", async () => {
  const { id: eventId } = await agency.createEvent();
  await agency.createShift({ eventId, start: '10:00', end: '14:00', headcount: 2 });
  await agency.createBooking(await agency.createShift({ eventId, headcount: 3 }), worker);
  expect(await readFeedValues('DESCRIPTION', agency.manager)).toEqual([
    expect.stringContaining('1 of 5 booked'),
  ]);
});

test("an organiser's feed states that it is truncated after 5,000 entries", async () => {
  const { agencyId, eventId, jobTitleId } = await agency.createShift();
  const laterShifts = Array.from({ length: 5001 }, (_, index) => {
    const date = addDays('2027-05-08', index);
    const times = { date, startsAt: `${date}T10:00Z`, endsAt: `${date}T12:00Z` };
    return { agencyId, eventId, jobTitleId, headcount: 1, ...times };
  });
  await env.db.insertInto('shifts').values(laterShifts).execute();
  const summaries = await readFeedValues('SUMMARY', agency.manager);
  expect(summaries.slice(4999)).toEqual(['Spring Gala', 'Later events are in Salver only']);
});

test('line breaks in an event name add no iCalendar property', async () => {
  const event = await agency.createEvent({ name: 'Gala\r\nUID:a\nUID:b\rUID:c' });
  const shift = await agency.createShift({ eventId: event.id });
  await agency.createBooking(shift, worker);
  expect(await readFeedValues('UID')).toEqual([shift.id]);
});

test.each([
  ['creating a new URL', () => createFeedUrl()],
  ['turning the feed off', () => worker.call('DELETE /me/feed')],
  [
    'deactivation',
    () =>
      agency.manager.call('POST /members/:memberId/deactivate', {
        params: { memberId: worker.id },
      }),
  ],
])('%s revokes the URL', async (_, revoke) => {
  const url = await createFeedUrl();
  expect(await getStatus(url)).toBe(200);
  await revoke();
  expect(await getStatus(url)).toBe(404);
});
