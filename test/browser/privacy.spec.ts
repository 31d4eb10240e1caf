import readExcelFile from 'read-excel-file/node';
import { pressButton } from './steps/people';
import { expect, test } from './support/fixtures';

const confirmDialog = (page, action) => pressButton(page.getByRole('dialog'), action);

test('a worker downloads their data', async ({ env, openScreen }) => {
  const worker = await (await env.createAgency()).createWorker();
  const page = await openScreen(worker, 'MyData', { device: 'phone' });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Download my data');

  const [{ data }] = await readExcelFile(await (await download).path());
  expect(data).toContainEqual(['Home position', '45.478, 9.19']);
});

test('a worker withdraws location consent', async ({ env, openScreen }) => {
  const worker = await (await env.createAgency()).createWorker();
  const page = await openScreen(worker, 'MyData', { device: 'phone' });
  await page.getByRole('switch', { name: 'Share my location at work' }).click();

  await expect.poll(async () => (await worker.call('GET /me/consent')).location).toBeNull();
});

test("a manager confirms a worker's deletion request", async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  const workerPage = await openScreen(await agency.createWorker(), 'MyData', { device: 'phone' });
  await pressButton(workerPage, 'Request deletion');
  await confirmDialog(workerPage, 'Request deletion');
  await expect(workerPage.getByText('Deletion requested on 3 May 2027')).toBeVisible();

  const page = await openScreen(agency.manager, 'Team');
  await pressButton(page, 'Show');
  await page.getByRole('row', { name: /Wanda Villa/ }).click();
  await pressButton(page, 'Confirm erasure');
  await confirmDialog(page, 'Erase');

  await expect(page.getByText(/^Former member/)).toBeVisible();
  await workerPage.reload();
  await expect(workerPage).toHaveURL(/sign-in/);
});

test('the last member closes the agency and is signed out', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();
  const page = await openScreen(manager, 'MyData');
  await pressButton(page, 'Close the agency');
  await confirmDialog(page, 'Close the agency');
  await pressButton(page, 'Close and erase now');
  await confirmDialog(page, 'Erase');

  await expect(page).toHaveURL(/sign-in/);
});
