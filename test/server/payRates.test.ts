import { NO_PREMIUMS } from '@salver/core/rules/premiums';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPayAgency } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

let fixture;
let period;
beforeEach(async () => {
  fixture = await createPayAgency(env);
  period = await fixture.createPeriod();
  await fixture.recordWork({ date: '2027-05-01' });
  await fixture.recordWork({ date: '2027-05-20' });
});

const listGrossAmounts = async () =>
  (await period.getStatement(fixture.worker)).shifts.map(({ gross }) => gross);
const listJobTitles = async (user = fixture.manager) =>
  (await user.call('GET /job-titles')).jobTitles;
const updateJobTitle = (body) =>
  fixture.manager.call('PATCH /job-titles/:jobTitleId', {
    params: { jobTitleId: fixture.jobTitle.id },
    body,
  });

describe('job titles and rates', () => {
  const RAISE = { hourlyRate: '16.00', fromDate: '2027-05-10' };
  const createWaiter = () =>
    fixture.manager.call('POST /job-titles', { body: { name: 'WAITER', hourlyRate: '10' } });

  async function deleteTitleRate(index) {
    const [{ pay }] = await listJobTitles();
    return fixture.manager.call('DELETE /rates/:rateId', {
      params: { rateId: pay.rates[index].id },
    });
  }

  test('a new rate applies only from its date', async () => {
    await updateJobTitle({ rate: RAISE });
    expect(await listGrossAmounts()).toEqual(['70.00', '80.00']);
  });

  test('removing a rate restores the previous one', async () => {
    await updateJobTitle({ rate: RAISE });
    await deleteTitleRate(1);
    expect(await listGrossAmounts()).toEqual(['70.00', '70.00']);
  });

  test("a title's first rate cannot be removed", async () => {
    await expect(deleteTitleRate(0)).rejects.toMatchObject({ key: 'first_rate_stays' });
  });

  test("a worker's own rate applies from its date", async () => {
    await fixture.manager.call('POST /members/:memberId/rates', {
      params: { memberId: fixture.worker.id },
      body: { ...RAISE, jobTitleId: fixture.jobTitle.id },
    });
    expect(await listGrossAmounts()).toEqual(['70.00', '80.00']);
  });

  test('a duplicate name is refused in any letter case', async () => {
    await expect(createWaiter()).rejects.toMatchObject({ fields: { name: { key: 'name_taken' } } });
  });

  test('work under an archived title is still paid', async () => {
    await updateJobTitle({ archived: true });
    expect(await listGrossAmounts()).toEqual(['70.00', '70.00']);
  });

  test('a coordinator sees titles without rates', async () => {
    expect(await listJobTitles(await fixture.agency.createCoordinator())).toMatchObject([
      { name: 'Waiter', pay: null },
    ]);
  });
});

describe('a 50% holiday premium', () => {
  beforeEach(() =>
    fixture.manager.call('PUT /premiums', { body: { ...NO_PREMIUMS, holidayPercent: '50' } }),
  );

  const saveHoliday = (date, observed) =>
    fixture.manager.call('PUT /holidays', { body: { date, observed, name: 'Holiday' } });

  test("applies on the country's public holidays", async () => {
    expect(await listGrossAmounts()).toEqual(['105.00', '70.00']);
  });

  test('does not apply on a holiday that the agency switched off', async () => {
    await saveHoliday('2027-05-01', false);
    expect(await listGrossAmounts()).toEqual(['70.00', '70.00']);
  });

  test('applies on a holiday that the agency added', async () => {
    await saveHoliday('2027-05-20', true);
    expect(await listGrossAmounts()).toEqual(['105.00', '105.00']);
  });
});
