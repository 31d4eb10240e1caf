import { expect } from '@playwright/test';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** A worker's table row on a PC, or their card on a phone. */
export const getWorkerItem = (page, name) =>
  page.getByRole('main').getByRole('row', { name }).or(page.getByRole('button', { name }));

/** On the JobTitles screen. */
export async function createJobTitle(page, { name, hourlyRate }) {
  await getButton(page, 'New job title').click();
  const sheet = page.getByRole('dialog', { name: 'New job title' });
  await sheet.getByRole('textbox', { name: 'Name' }).fill(name);
  await sheet.getByRole('textbox', { name: 'Hourly rate' }).fill(hourlyRate);
  await getButton(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
}

/** On the Timesheets screen, opens the only row of the worker `name`. Returns the row's sheet. */
export async function openTimesheetRow(page, name) {
  await getWorkerItem(page, name).click();
  return page.getByRole('dialog', { name });
}

/** On the Timesheets screen, approves the only row of the worker `name`. */
export async function approveTimesheetRow(page, name) {
  const sheet = await openTimesheetRow(page, name);
  await getButton(sheet, 'Approve').click();
  await expect(page.getByText(`Hours approved for ${name}`)).toBeVisible();
}

/** On the Payroll screen, creates the proposed period. */
export async function startPayPeriod(page) {
  await page.getByRole('button', { name: /^Start / }).click();
  await getButton(page.getByRole('dialog', { name: 'New period' }), 'Save').click();
  await expect(page.getByRole('group', { name: 'Overview' })).toBeVisible();
}

/** On the Payroll screen, adds a bonus to the line of the worker `name`, and returns to Payroll. */
export async function addBonus(page, name, amount) {
  await getWorkerItem(page, name).click();
  await getButton(page, 'Add bonus or voucher').click();
  const sheet = page.getByRole('dialog', { name: 'Add bonus or voucher' });
  await sheet.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await getButton(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
  await getButton(page, 'Back').click();
}

/** On the Payroll screen. */
export async function generatePayslips(page) {
  await getButton(page, 'Generate payslips').click();
  await expect(getButton(page, 'Finalize')).toBeVisible();
}

/** On the Payroll screen, after `generatePayslips`. */
export async function finalizePeriod(page) {
  await getButton(page, 'Finalize').click();
  await getButton(page.getByRole('dialog'), 'Finalize').click();
  await expect(getButton(page, 'Mark paid')).toBeVisible();
}

/** On the Payroll screen, after `finalizePeriod`. */
export async function markPeriodPaid(page) {
  await getButton(page, 'Mark paid').click();
  await getButton(page.getByRole('dialog'), 'Mark paid').click();
  await expect(page.getByText('Marked as paid')).toBeVisible();
}

/** On the Payroll screen. Resolves to the path of the downloaded workbook. */
export async function exportPayrollExcel(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export Excel').click();
  return (await download).path();
}

/** From any of a worker's tabs, opens their latest payslip. Returns its total card. */
export async function openLatestPayslip(page) {
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('tab', { name: 'Payslips' }).click();
  await page
    .getByRole('button', { name: /^View: / })
    .first()
    .click();
  return page.getByRole('group', { name: 'Total' });
}
