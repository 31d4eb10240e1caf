import { formatFor } from '@salver/core/format';
import { AUDIT_PAGE_SIZE } from '@salver/server/features/audit/listEntries';
import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';
import { describeEntry } from '@/components/audit/describeEntry';
import { catalogue } from '@/locales/en';
import { createIssuedPayslip, setChargeRate } from '../support/documents';
import { createPayAgency, JUNE_FIRST } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

const getPage = (manager, query = {}) => manager.call('GET /audit-log', { query });
const listEntries = async (manager, query) => (await getPage(manager, query)).entries;
const insertEntry = (agency, values) =>
  agency.insert('auditLog', {
    at: JUNE_FIRST,
    action: 'member_deactivated',
    actorId: agency.manager.id,
    ...values,
  });

describe('paging', () => {
  test('returns every entry once, newest first', async () => {
    const agency = await env.createAgency();
    const expected = [];
    for (let index = 0; index <= AUDIT_PAGE_SIZE; index++)
      expected.unshift((await insertEntry(agency)).id);
    const firstPage = await getPage(agency.manager);
    const lastPage = await getPage(agency.manager, { cursor: firstPage.nextCursor });
    expect([...firstPage.entries, ...lastPage.entries].map(({ number }) => number)).toEqual(
      expected,
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  async function approveThreeRows() {
    const { agency, manager, recordWork, approveRows } = await createPayAgency(env);
    const dates = ['2027-05-07', '2027-05-08', '2027-05-09'];
    await insertEntry(agency);
    await approveRows(
      await Promise.all(dates.map((date) => recordWork({ date, status: 'closed' }))),
    );
    await insertEntry(agency);
    return manager;
  }

  test('collapses a bulk approval into one entry', async () => {
    const entries = await listEntries(await approveThreeRows());
    expect(entries.map(({ batchSize }) => batchSize)).toEqual([1, 3, 1]);
  });

  test('expands a collapsed entry', async () => {
    const manager = await approveThreeRows();
    const [, batch] = await listEntries(manager);
    const entries = await listEntries(manager, { batch: batch.number });
    expect(entries.map(({ shift }) => shift.date).sort()).toEqual([
      '2027-05-07',
      '2027-05-08',
      '2027-05-09',
    ]);
  });
});

describe('filters', () => {
  test('by category', async () => {
    const agency = await env.createAgency();
    await insertEntry(agency);
    await insertEntry(agency, { action: 'period_paid' });
    expect(await listEntries(agency.manager, { category: 'pay' })).toMatchObject([
      { action: 'period_paid' },
    ]);
  });

  test('by member', async () => {
    const { agency, manager, worker } = await createPayAgency(env);
    await insertEntry(agency);
    await insertEntry(agency, { memberId: worker.id });
    expect(await listEntries(manager, { memberId: worker.id })).toMatchObject([
      { memberName: worker.name },
    ]);
  });

  test("by date in the agency's time zone", async () => {
    const agency = await env.createAgency();
    await insertEntry(agency, { at: '2027-05-31T21:59:00Z' });
    const { id } = await insertEntry(agency, { at: '2027-05-31T22:00:00Z' });
    await insertEntry(agency, { at: '2027-06-01T22:00:00Z' });
    expect(
      await listEntries(agency.manager, { from: '2027-06-01', to: '2027-06-01' }),
    ).toMatchObject([{ number: id }]);
  });
});

describe('sentences', async () => {
  const t = await createInstance({
    lng: 'en',
    resources: { en: { translation: catalogue } },
    interpolation: { escapeValue: false },
  }).init();

  async function describeLatestEntry(manager) {
    const [entry] = await listEntries(manager);
    const { sentence, details } = describeEntry(entry, {
      t,
      format: formatFor('en-GB'),
      currency: 'EUR',
    });
    return [sentence, ...details];
  }

  test('a correction shows the shift and both sets of times', async () => {
    const { manager, recordWork, correctRow } = await createPayAgency(env);
    await correctRow(await recordWork({ status: 'closed' }), {
      outAt: '2027-05-07T20:30:00Z',
      breakMin: 15,
    });
    expect(await describeLatestEntry(manager)).toEqual([
      'Marta Moretti corrected Wanda Villa’s times',
      'Spring Gala · Waiter · 7 May 2027',
      '18:00 – 23:00 → 18:00 – 22:30 (15 min break)',
    ]);
  });

  test('a finalized period shows its dates and total', async () => {
    const { manager } = await createIssuedPayslip(env);
    expect(await describeLatestEntry(manager)).toEqual([
      'Marta Moretti finalized a pay period',
      '1 May – 31 May 2027',
      '1 payslip of €70.00',
    ]);
  });

  test('a payment shows its amount and date', async () => {
    const { manager, period } = await createIssuedPayslip(env);
    await period.markPaid();
    expect(await describeLatestEntry(manager)).toContain('€70.00 paid on 1 Jun 2027');
  });

  test('a charge rate shows the old and the new rate', async () => {
    const { agency, manager, jobTitle } = await createPayAgency(env);
    const client = await agency.createClient();
    await setChargeRate(manager, client, jobTitle, '20');
    await setChargeRate(manager, client, jobTitle, '22.5', '2027-06-01');
    expect(await describeLatestEntry(manager)).toEqual([
      'Marta Moretti changed what Rossi Catering is charged for Waiter',
      '€20.00 → €22.50',
      'From 1 Jun 2027',
    ]);
  });

  test('a setting shows its name and both values', async () => {
    const { manager } = await env.createAgency();
    await manager.call('PATCH /agency', { body: { checkInRadiusM: 350 } });
    expect(await describeLatestEntry(manager)).toContain('Check-in radius (m): 200 → 350');
  });
});
