import { describe, expect, test } from 'vitest';
import { createPayAgency, JUNE_FIRST, MAY } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

/** `createPayAgency` sets the clock to 10:00 on this date. */
const TODAY = '2027-06-01';
const JUNE = { from: TODAY, to: '2027-06-30' };

const getDashboard = (user, query) => user.call('GET /dashboard', { query: { ...MAY, ...query } });
const getTotals = async (user, query) => (await getDashboard(user, query)).totals;
const getAttention = (user) => user.call('GET /dashboard/attention');

describe('coverage', () => {
  test('counts accepted assignments, and not offers', async () => {
    const { agency, manager, worker } = await createPayAgency(env);
    const shift = await agency.createShift({ headcount: 4 });
    await agency.createBooking(shift, worker);
    await agency.createOffer(shift, await agency.createWorker());
    expect(await getTotals(manager)).toMatchObject({ accepted: 1, headcount: 4 });
  });

  test('excludes draft and cancelled shifts', async () => {
    const { agency, manager } = await createPayAgency(env);
    const draft = await agency.createEvent({ status: 'draft' });
    await agency.createShift({ eventId: draft.id });
    await agency.createShift({ cancelledAt: JUNE_FIRST });
    expect((await getTotals(manager)).headcount).toBe(0);
  });
});

describe('cost', () => {
  test('includes a deactivated worker', async () => {
    const { agency, manager, recordWork } = await createPayAgency(env);
    const worker = await agency.createWorker({ deactivatedAt: '2027-05-10T08:00:00Z' });
    await recordWork({ worker, date: '2027-05-04', start: '10:00', end: '16:30' });
    expect((await getTotals(manager)).cost).toBe('91.00');
  });

  test('includes time worked on a cancelled shift', async () => {
    const { manager, recordWork } = await createPayAgency(env);
    await recordWork({ cancelledAt: JUNE_FIRST });
    expect((await getTotals(manager)).cost).toBe('70.00');
  });

  test('shows unapproved work separately', async () => {
    const { manager, recordWork } = await createPayAgency(env);
    await recordWork({ status: 'closed' });
    expect(await getTotals(manager)).toMatchObject({
      cost: '0.00',
      unapprovedCost: '70.00',
      scheduledCost: '0.00',
    });
  });

  test('shows booked work separately', async () => {
    const { agency, manager, worker } = await createPayAgency(env);
    await agency.createBooking(
      await agency.createShift({ date: '2027-06-05', headcount: 3 }),
      worker,
    );
    expect(await getTotals(manager, JUNE)).toMatchObject({ cost: '0.00', scheduledCost: '70.00' });
  });

  test('does not count a worker who left early as scheduled too', async () => {
    const { manager, recordWork } = await createPayAgency(env);
    const attendance = { checkOutAt: '2027-06-01T07:00:00Z' };
    await recordWork({ date: TODAY, start: '08:00', end: '16:00', status: 'closed', attendance });
    expect(await getTotals(manager, JUNE)).toMatchObject({
      unapprovedCost: '14.00',
      scheduledCost: '0.00',
    });
  });

  test("counts a bonus on its period's last day", async () => {
    const { manager, worker, createPeriod } = await createPayAgency(env);
    await (await createPeriod()).addAdjustment(worker, '25');
    const { days } = await getDashboard(manager);
    expect(days.filter(({ cost }) => cost !== '0.00')).toMatchObject([
      { date: MAY.to, cost: '25.00' },
    ]);
  });

  test('excludes bonuses and other events under an event filter', async () => {
    const { manager, worker, recordWork, createPeriod } = await createPayAgency(env);
    const { shift } = await recordWork();
    await recordWork({ date: '2027-05-08' });
    await (await createPeriod()).addAdjustment(worker, '25');
    expect((await getTotals(manager, { eventId: shift.eventId })).cost).toBe('70.00');
  });
});

describe('today', () => {
  test('counts a late worker as present', async () => {
    const { manager, recordWork } = await createPayAgency(env);
    await recordWork({ date: TODAY, start: '06:00', end: '09:00', attendance: { late: true } });
    expect((await getDashboard(manager)).today).toMatchObject({ present: 1, late: 1 });
  });

  test.each([
    ['absent', '06:00', '09:00'],
    ['notArrived', '09:00', '12:00'],
    ['expected', '18:00', '23:00'],
  ])('counts a worker as %s without a check-in for %s to %s', async (state, start, end) => {
    const { agency, manager, worker } = await createPayAgency(env);
    await agency.createBooking(await agency.createShift({ date: TODAY, start, end }), worker);
    const noWorkers = { present: 0, late: 0, absent: 0, notArrived: 0, expected: 0 };
    expect((await getDashboard(manager)).today).toEqual({ ...noWorkers, [state]: 1 });
  });
});

describe('attention', () => {
  test('lists only the unfilled shifts of the next 7 days', async () => {
    const { agency, manager, worker } = await createPayAgency(env);
    const unfilledShift = await agency.createShift({ date: '2027-06-03', headcount: 3 });
    await agency.createBooking(unfilledShift, worker);
    await agency.createBooking(await agency.createShift({ date: '2027-06-04' }), worker);
    await agency.createShift({ date: '2027-05-31' });
    await agency.createShift({ date: '2027-06-09' });
    expect((await getAttention(manager)).unfilled).toMatchObject({
      shiftCount: 1,
      slotCount: 2,
      earliestShifts: [{ id: unfilledShift.id }],
    });
  });

  test('counts a missing worker on a shift that began yesterday', async () => {
    const { agency, manager, worker } = await createPayAgency(env);
    await agency.createBooking(
      await agency.createShift({ date: MAY.to, start: '23:00', end: '11:00' }),
      worker,
    );
    expect((await getAttention(manager)).notArrivedCount).toBe(1);
  });

  test('counts flagged and clean rows separately', async () => {
    const { manager, recordWork } = await createPayAgency(env);
    await recordWork({ status: 'closed', attendance: { flags: ['no_location'] } });
    await recordWork({ status: 'closed', date: '2027-05-08' });
    expect(await getAttention(manager)).toMatchObject({ reviewCount: 1, cleanCount: 1 });
  });
});
