import { HOUR, overlaps, spanOf, toInstant } from '@salver/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  acceptShift,
  assignWorker,
  autoAssign,
  createRankedWorkers,
  declineShift,
  editShift,
  removeAssignment,
  setShiftOpen,
  withdrawFromShift,
} from '../support/staffing';
import { START_TIME } from '../support/testEnv';

const env = await setUpTestEnv();
const SHIFT_TIMES = [
  { start: '10:00', end: '15:00' },
  { start: '15:00', end: '21:00' },
  { start: '14:00', end: '02:00' },
];
const EXPECTED_REFUSAL_STATUSES = [404, 409];

const listAssignments = (agency) =>
  env.db.selectFrom('assignments').selectAll().where('agencyId', '=', agency.id).execute();

const OPERATIONS = {
  autoAssign: ({ manager, shift, worker }) => autoAssign(manager, shift, [worker]),
  offer: ({ manager, shift, worker }) => assignWorker(manager, shift, worker),
  book: ({ manager, shift, worker }) =>
    assignWorker(manager, shift, worker, {
      mode: 'book',
      waive: ['already_asked', 'booked_elsewhere'],
    }),
  accept: ({ shift, worker }) => acceptShift(worker, shift),
  decline: ({ shift, worker }) => declineShift(worker, shift),
  withdraw: ({ shift, worker }) => withdrawFromShift(worker, shift),
  setOpen: ({ manager, shift, variant }) => setShiftOpen(manager, shift, variant > 0),
  setHeadcount: ({ manager, shift, variant }) =>
    editShift(manager, shift, { headcount: 1 + (variant % 2) }),
  setTimes: ({ manager, shift, variant }) => editShift(manager, shift, SHIFT_TIMES[variant]),
  expire: () => env.advanceClockTo(env.clock.now() + 12 * HOUR),
  async remove({ agency, manager, shift, worker }) {
    const assignment = (await listAssignments(agency)).find(
      ({ shiftId, memberId }) => shiftId === shift.id && memberId === worker.id,
    );
    if (assignment) await removeAssignment(manager, assignment);
  },
};

const anyOperation = fc.record({
  name: fc.oneof(
    fc.constantFrom('accept', 'book', 'offer'),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  shiftIndex: fc.nat(2),
  workerIndex: fc.nat(2),
  variant: fc.nat(2),
});
/** The operations of one batch run concurrently. */
const anyBatches = fc.array(fc.array(anyOperation, { minLength: 1, maxLength: 3 }), {
  minLength: 10,
  maxLength: 16,
});

async function expectInvariants(agency) {
  const shifts = await env.db
    .selectFrom('shifts')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .execute();
  const assignments = await listAssignments(agency);
  const bookings = assignments.filter(({ state }) => state === 'accepted');
  const liveOffers = assignments.filter(
    ({ state, expiresAt }) => state === 'offered' && toInstant(expiresAt) > env.clock.now(),
  );

  for (const shift of shifts) {
    const slotHolders = shift.openToAll ? bookings : [...bookings, ...liveOffers];
    expect(slotHolders.filter(({ shiftId }) => shiftId === shift.id).length).toBeLessThanOrEqual(
      shift.headcount,
    );
  }
  const getSpan = ({ shiftId }) => spanOf(shifts.find(({ id }) => id === shiftId));
  for (const booking of bookings) {
    const overlapping = bookings.filter(
      (other) => other.memberId === booking.memberId && overlaps(getSpan(other), getSpan(booking)),
    );
    expect(overlapping).toEqual([booking]);
  }
}

test('no sequence of operations overfills a shift or double-books a worker', async () => {
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(anyBatches, async (batches) => {
      env.clock.set(START_TIME);
      const agency = await env.createAgency();
      const workers = await createRankedWorkers(agency, ['Ada', 'Ben', 'Cleo']);
      const shifts = await Promise.all(SHIFT_TIMES.map((times) => agency.createShift(times)));

      async function runOperation({ name, shiftIndex, workerIndex, variant }) {
        const { manager } = agency;
        try {
          await OPERATIONS[name]({
            agency,
            manager,
            shift: shifts[shiftIndex],
            worker: workers[workerIndex],
            variant,
          });
          succeeded.add(name);
        } catch (error) {
          if (!EXPECTED_REFUSAL_STATUSES.includes(error.status)) throw error;
        }
      }

      for (const batch of batches) {
        await Promise.all(batch.map(runOperation));
        await expectInvariants(agency);
      }
    }),
    { numRuns: 20 },
  );
  expect(succeeded, 'operations that succeeded at least once').toEqual(
    new Set(Object.keys(OPERATIONS)),
  );
});
