import { describe, expect, test } from 'vitest';
import { bookedWorker, punching, rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { checkIn, checkOut, rowOf } = punching(env);

const approveRow = ({ agency, assignment }) =>
  agency.manager.call('POST /timesheets/approve', { body: { assignmentIds: [assignment.id] } });

test('an 18:04 check-in that arrives three times, with a check-out at 23:02, pays 5 h on time', async () => {
  const booking = await bookedWorker(env);
  const { agency, worker, shift, assignment } = booking;
  const id = crypto.randomUUID();
  env.clock.set(rome('18:04'));
  for (let attempt = 0; attempt < 3; attempt++) await checkIn(worker, assignment, { id });
  env.clock.set(rome('23:02'));
  await checkOut(worker, assignment);
  await approveRow(booking);

  const query = { shiftId: shift.id };
  expect((await agency.manager.call('GET /timesheets/totals', { query })).hours).toBe(5);
  const timesheet = await agency.manager.call('GET /timesheets', { query });
  expect(timesheet).toMatchObject({ rows: [{ late: false, approved: true }] });
  const history = await worker.call('GET /history', { query: {} });
  expect(history.totals.approved).toBe('70.00');
});

describe('a phone 40 minutes fast that checks in at 18:40, is corrected, and checks out at 18:20', () => {
  async function recordPunches() {
    const booking = await bookedWorker(env);
    env.clock.set(rome('18:00'));
    await checkIn(booking.worker, booking.assignment, { at: rome('18:40'), sentAt: rome('18:40') });
    env.clock.set(rome('18:20'));
    await checkOut(booking.worker, booking.assignment);
    return booking;
  }

  test('keeps both times, flagged for clock skew', async () => {
    const { assignment } = await recordPunches();
    expect(await rowOf(assignment)).toMatchObject({
      checkInAt: rome('18:40'),
      checkOutAt: rome('18:20'),
      flags: ['clock_skew'],
    });
  });

  test('cannot be approved', async () => {
    expect(await approveRow(await recordPunches())).toMatchObject({ approvedCount: 0 });
  });

  test('can be approved after a correction', async () => {
    const booking = await recordPunches();
    await booking.agency.manager.call('PUT /timesheets/:assignmentId', {
      params: { assignmentId: booking.assignment.id },
      body: { inAt: rome('18:00'), outAt: rome('18:20'), breakMin: 0, reason: 'Wrong clock' },
    });
    expect(await approveRow(booking)).toMatchObject({ approvedCount: 1 });
  });
});
