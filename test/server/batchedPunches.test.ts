import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { FAR_FIX, punching } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { SHIFT_START } from './support/checkInLoad';

const CREW_SIZE = 40;
const env = await setUpTestEnv({ now: SHIFT_START });
const { checkIn, rowOf } = punching(env);

/** Books a crew. `last` is the booking whose request is sent last, and so joins a batch. */
async function createCrew() {
  const agency = await env.createAgency();
  const shift = await agency.createShift({ headcount: CREW_SIZE });
  const bookings = [];
  for (let index = 0; index < CREW_SIZE; index++) {
    const worker = await agency.createWorker();
    await worker.getToken();
    bookings.push({ worker, assignment: await agency.createBooking(shift, worker), body: {} });
  }
  return { agency, shift, bookings, last: bookings.at(-1) };
}

/** Resolves to 'ok' or the refusal key for each booking. */
const checkInTogether = (bookings) =>
  Promise.all(
    bookings.map(({ worker, assignment, body }) =>
      checkIn(worker, assignment, body).then(
        () => 'ok',
        ({ key }) => key,
      ),
    ),
  );

const expectOnlyLastRefused = (results, key) =>
  expect(results).toEqual([...Array(CREW_SIZE - 1).fill('ok'), key]);

describe('simultaneous check-ins', () => {
  test('share transactions', async () => {
    const { agency, bookings } = await createCrew();
    await checkInTogether(bookings);

    const { rows } =
      await sql`select xmin::text from attendances where agency_id = ${agency.id}`.execute(env.db);
    expect(rows).toHaveLength(CREW_SIZE);
    expect(new Set(rows.map(({ xmin }) => xmin)).size).toBeLessThan(CREW_SIZE);
  });

  test('each keep their own position', async () => {
    const { bookings } = await createCrew();
    for (const [index, { body }] of bookings.entries()) {
      body.fix = { lat: 45.46 + index / 100_000, lng: 9.19, accuracyM: 10 };
    }
    await checkInTogether(bookings);

    for (const { assignment, body } of bookings) {
      expect((await rowOf(assignment)).checkInLat).toBe(body.fix.lat);
    }
  });

  test('refuse only the worker who is too far away', async () => {
    const { bookings, last } = await createCrew();
    last.body.fix = FAR_FIX;

    expectOnlyLastRefused(await checkInTogether(bookings), 'too_far');
  });

  test("refuse only the worker who names a colleague's assignment", async () => {
    const { agency, shift, bookings, last } = await createCrew();
    last.assignment = await agency.createBooking(shift, await agency.createWorker());

    expectOnlyLastRefused(await checkInTogether(bookings), 'not_found');
  });

  test('refuse only the worker whose session has ended', async () => {
    const { bookings, last } = await createCrew();
    await env.db.deleteFrom('sessions').where('accountId', '=', last.worker.accountId).execute();

    expectOnlyLastRefused(await checkInTogether(bookings), 'unauthenticated');
  });
});
