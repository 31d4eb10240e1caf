import { expect, test } from 'vitest';
import { replayPayCase } from '../replay/pay';
import { MAY } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

const TEN_HOURS = {
  worker: 'A',
  jobTitle: 'Waiter',
  date: '2027-05-03',
  start: '08:00',
  end: '18:00',
  checkIn: '2027-05-03T06:00:00Z',
  checkOut: '2027-05-03T16:00:00Z',
};

async function getPayslips(overrides) {
  const { payslips } = await replayPayCase(env, {
    timeZone: 'Europe/Rome',
    currency: 'EUR',
    period: MAY,
    jobTitles: [{ name: 'Waiter', hourlyRate: '15.00' }],
    work: [TEN_HOURS],
    ...overrides,
  });
  return payslips;
}

test('10 hours at 15.00 with a 20.00 bonus pay 185.00', async () => {
  expect(
    await getPayslips({ adjustments: [{ worker: 'A', type: 'bonus', amount: '20.00' }] }),
  ).toEqual([{ worker: 'A', hours: 10, overtimeHours: 2, gross: 165, total: 185 }]);
});

test('an unpaid break comes off before overtime is counted', async () => {
  expect(await getPayslips({ work: [{ ...TEN_HOURS, unpaidBreakMin: 45 }] })).toEqual([
    { worker: 'A', hours: 9.25, overtimeHours: 1.25, gross: 148.13, total: 148.13 },
  ]);
});

test('touching shifts as waiter and bartender are both booked and pay 180.00', async () => {
  const handover = '2027-05-03T13:00:00Z';
  const payslips = await getPayslips({
    jobTitles: [
      { name: 'Waiter', hourlyRate: '12.00' },
      { name: 'Bartender', hourlyRate: '16.00' },
    ],
    work: [
      {
        ...TEN_HOURS,
        start: '10:00',
        end: '15:00',
        checkIn: '2027-05-03T08:00:00Z',
        checkOut: handover,
      },
      {
        ...TEN_HOURS,
        jobTitle: 'Bartender',
        start: '15:00',
        end: '21:00',
        checkIn: handover,
        checkOut: '2027-05-03T19:00:00Z',
      },
    ],
  });
  expect(payslips).toEqual([{ worker: 'A', hours: 11, overtimeHours: 3, gross: 180, total: 180 }]);
});

test('22:00 to 06:00 on the night that clocks go forward is 7 hours', async () => {
  const payslips = await getPayslips({
    period: { from: '2027-03-01', to: '2027-03-27' },
    jobTitles: [{ name: 'Waiter', hourlyRate: '14.00' }],
    work: [
      {
        ...TEN_HOURS,
        date: '2027-03-27',
        start: '22:00',
        end: '06:00',
        checkIn: '2027-03-27T21:00:00Z',
        checkOut: '2027-03-28T04:00:00Z',
      },
    ],
  });
  expect(payslips).toMatchObject([{ hours: 7, total: 98 }]);
});

test('work outside the period is left out', async () => {
  expect(await getPayslips({ period: { from: '2027-05-04', to: '2027-05-31' } })).toEqual([]);
});

test("a refused punch fails with the product's message", async () => {
  const work = [{ ...TEN_HOURS, checkIn: '2027-05-03T05:00:00Z' }];
  await expect(getPayslips({ work })).rejects.toThrow('work[0]: It is too early.');
});
