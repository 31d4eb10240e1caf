import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { createDataSubject, eraseAsManager, SUBJECT } from '../support/dataSubject';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

const SEARCH_TERMS = [...Object.values(SUBJECT), 'Zenobia', 'Quarantotto', '987 6501'].map(
  (value) => String(value).toLowerCase(),
);
const findTerms = (text) => SEARCH_TERMS.filter((term) => text.toLowerCase().includes(term));

async function dumpDatabase() {
  const { stdout } = await promisify(execFile)('pg_dump', [env.settings.databaseUrl], {
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Returns the content of all stored files as text, with workbooks decompressed. */
async function readStoredFiles() {
  const files = await env.db.selectFrom('files').select(['name', 'content']).execute();
  const parts = files.flatMap(({ name, content }) =>
    name.endsWith('.xlsx') ? Object.values(unzipSync(content)) : [content],
  );
  return Buffer.concat(parts).toString();
}

const findRow = (table, id) =>
  env.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

describe('after a member with data in every table is erased', () => {
  let fixture;
  let before;
  const getPayroll = () =>
    fixture.manager.call('GET /pay-periods/:periodId', { params: { periodId: fixture.period.id } });

  beforeAll(async () => {
    fixture = await createDataSubject(env);
    before = {
      dump: await dumpDatabase(),
      files: await readStoredFiles(),
      payroll: await getPayroll(),
    };
    await eraseAsManager(fixture.manager, fixture.worker);
    await env.server.runTimedWork();
  });

  test('a full dump contains none of their data', async () => {
    expect(findTerms(before.dump)).toEqual(SEARCH_TERMS);
    expect(findTerms(await dumpDatabase())).toEqual([]);
  });

  test('no stored file contains their data', async () => {
    expect(before.files).toContain(SUBJECT.payrollNumber);
    expect(findTerms(await readStoredFiles())).toEqual([]);
  });

  test('the server log contains none of their data', () => {
    expect(findTerms(env.logLines.join(''))).toEqual([]);
  });

  test('payroll totals are unchanged', async () => {
    expect(before.payroll.totals.total).toBe('185.00');
    expect((await getPayroll()).totals).toEqual(before.payroll.totals);
  });

  test('their record has a pseudonym', async () => {
    const person = await fixture.manager.call('GET /members/:memberId', {
      params: { memberId: fixture.worker.id },
    });
    expect(person).toMatchObject({
      erased: true,
      name: expect.stringMatching(/^Former member [0-9A-F]{6}$/),
    });
  });

  test('their session is rejected', async () => {
    expect((await fixture.worker.request('GET /me')).status).toBe(401);
  });

  test('the text around a mention of them is kept', async () => {
    expect(await findRow('events', fixture.shift.eventId)).toMatchObject({
      contact: 'Head waiter […], […]',
      notes: 'Write to […].',
    });
  });

  test("a colleague's profile is unchanged", async () => {
    const { id, name, phone, homeLat } = fixture.colleague;
    expect(await findRow('members', id)).toMatchObject({ name, phone, homeLat, erasedAt: null });
  });

  test('they cannot be reactivated', async () => {
    const response = await fixture.manager.request('POST /members/:memberId/reactivate', {
      params: { memberId: fixture.worker.id },
    });
    expect(response.status).toBe(404);
  });
});

describe('redaction of mentions', () => {
  test.each([
    ['Ana Gil', 'Ask Susana Gilardi', 'Ask Susana Gilardi'],
    ['Bar', 'Meet at the bar', 'Meet at the bar'],
    ['Niccolò D’Angelo', "Ask niccolò d'angelo first", 'Ask […] first'],
    ['J. (Jo) Smith+', 'J. (Jo) Smith+ or Jx Jo Smith', '[…] or Jx Jo Smith'],
    ['Ana Gil', 'Call +39 333-123-4567 or 0039 3331234567', 'Call […] or […]'],
  ])('erasing "%s" turns "%s" into "%s"', async (name, notes, expected) => {
    const agency = await env.createAgency();
    const event = await agency.createEvent({ notes });
    await eraseAsManager(agency.manager, await agency.createWorker({ name }));
    expect((await findRow('events', event.id)).notes).toBe(expected);
  });

  test('a name that a remaining member shares is kept', async () => {
    const agency = await env.createAgency();
    const event = await agency.createEvent({ notes: 'Ask Wanda Villa' });
    await agency.createWorker();
    await eraseAsManager(agency.manager, await agency.createWorker());
    expect((await findRow('events', event.id)).notes).toBe('Ask Wanda Villa');
  });

  test("another agency's audit log is unchanged", async () => {
    const agency = await env.createAgency();
    const otherAgency = await env.createAgency();
    const entry = await otherAgency.insert('auditLog', {
      at: agency.createdAt,
      action: 'period_reopened',
      reason: 'For Wanda Villa',
    });
    await eraseAsManager(agency.manager, await agency.createWorker());
    expect((await findRow('auditLog', entry.id)).reason).toBe('For Wanda Villa');
  });
});

test('an account keeps its membership of another agency', async () => {
  const agency = await env.createAgency();
  const otherAgency = await env.createAgency();
  const worker = await agency.createWorker();
  await otherAgency.createWorker({ accountId: worker.accountId });
  await eraseAsManager(agency.manager, worker);
  await env.server.runTimedWork();
  expect((await worker.call('GET /me')).memberships).toMatchObject([
    { agency: { id: otherAgency.id }, member: { name: 'Wanda Villa' } },
  ]);
});
