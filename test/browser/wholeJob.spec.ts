import { screenUrl } from '@salver/core/screens';
import { readSheet } from 'read-excel-file/node';
import { AT_VENUE } from '../support/punching';
import { createAgency, createInvite, joinAgency, signIn, TEST_LOGINS } from './steps/access';
import { checkIn, checkOut } from './steps/attendance';
import {
  addBonus,
  approveTimesheetRow,
  exportPayrollExcel,
  finalizePeriod,
  generatePayslips,
  openLatestPayslip,
  startPayPeriod,
} from './steps/payroll';
import { completeOnboarding } from './steps/people';
import { createEvent, openShift } from './steps/scheduling';
import { acceptOffer, autoAssignShift, getOfferCard, openOffers } from './steps/staffing';
import { expect, test } from './support/fixtures';

test.use({ envOptions: { withProviders: true, withMail: true } });

test('an empty installation goes from sign-in to a paid shift', async ({
  openScreen,
  advanceClockTo,
}) => {
  const workerName = TEST_LOGINS.worker.name;
  const manager = await openScreen(null, 'SignIn', { device: 'pc' });
  const worker = await openScreen(null, 'SignIn', { device: 'phone', position: AT_VENUE });

  await test.step('the manager creates an agency and an event', async () => {
    await signIn(manager, TEST_LOGINS.manager);
    await createAgency(manager);
    await createEvent(manager, {
      name: 'Spring Gala',
      client: 'Rossi Catering',
      venue: { name: 'Palazzo Reale' },
      date: '2027-05-07',
      shifts: [
        {
          jobTitle: { name: 'Waiter', hourlyRate: '15,00' },
          start: '9.30',
          end: '19.30',
          headcount: 1,
          skills: ['Wine service'],
        },
      ],
    });
  });

  await test.step('the worker joins by invite and completes onboarding', async () => {
    await joinAgency(worker, await createInvite(manager), TEST_LOGINS.worker);
    await completeOnboarding(worker, { name: workerName, skills: ['Wine service'] });
    await openOffers(worker);
  });

  await test.step('the offer arrives live, and accepting it fills the shift', async () => {
    await manager.getByRole('tab', { name: 'Calendar' }).click();
    await openShift(manager, { eventName: 'Spring Gala' });
    await autoAssignShift(manager);
    await expect(getOfferCard(worker, 'Spring Gala')).toContainText('€165.00');
    await acceptOffer(worker, 'Spring Gala');
    await manager.getByRole('button', { name: /^Notifications/ }).click();
    await expect(manager.getByText(/is filled|Shift filled/)).toBeVisible();
  });

  await test.step('the worker checks in and out', async () => {
    await advanceClockTo('2027-05-07T07:30:00Z');
    await worker.goto(screenUrl('Calendar'));
    await checkIn(worker);
    await advanceClockTo('2027-05-07T17:30:00Z');
    await checkOut(worker);
  });

  await test.step('the manager approves the hours and runs payroll', async () => {
    await manager.getByRole('tab', { name: 'Timesheets' }).click();
    await approveTimesheetRow(manager, workerName);
    await manager.getByRole('button', { name: 'Go to Payroll' }).click();
    await startPayPeriod(manager);
    await addBonus(manager, workerName, '20');
    await generatePayslips(manager);
    await finalizePeriod(manager);
    const [, workerRow] = await readSheet(await exportPayrollExcel(manager));
    expect(workerRow).toEqual(expect.arrayContaining([workerName, 185]));
  });

  await expect(await openLatestPayslip(worker)).toContainText('€185.00');
});
