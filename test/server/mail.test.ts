import { DAY, MINUTE, SECOND } from '@salver/core/rules/time';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createEmailAddress, listMail } from '../support/mail';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { START_TIME } from '../support/testEnv';

const env = await setUpTestEnv({ withMail: true });
const BATCH_DELAY = 20 * SECOND;
let agency;
beforeEach(async () => {
  agency = await env.createAgency();
});
afterEach(async () => {
  env.mail.isAvailable = true;
  await env.db.deleteFrom('outbox').execute();
});

const advanceClockBy = (duration) => env.advanceClockTo(env.clock.now() + duration);
const countMail = (members) => members.map(({ email }) => listMail(env, email).length);
const createRecipient = (values, owner = agency) =>
  owner.createWorker({ email: createEmailAddress(), emailVerifiedAt: START_TIME, ...values });
const createRecipients = (count) =>
  Promise.all(Array.from({ length: count }, () => createRecipient()));

async function offerShift(workers, values, owner = agency) {
  const shift = await owner.createShift({ headcount: workers.length, ...values });
  await owner.manager.call('POST /shifts/:shiftId/auto-assign', {
    params: { shiftId: shift.id },
    body: { memberIds: workers.map(({ id }) => id) },
  });
  return shift;
}

describe('notice mail', () => {
  test('an offer is mailed with a link to its shift', async () => {
    const worker = await createRecipient();
    const shift = await offerShift([worker]);
    await advanceClockBy(BATCH_DELAY);
    expect(listMail(env, worker.email)).toMatchObject([
      {
        subject: 'New shift offer · Spring Gala',
        text: expect.stringContaining(`${env.url}/app/shifts/${shift.id}?agency=${agency.id}`),
      },
    ]);
  });

  test('many offers at once make one e-mail', async () => {
    const worker = await createRecipient();
    for (const day of [10, 11, 12, 13, 14]) await offerShift([worker], { date: `2027-05-${day}` });
    await advanceClockBy(BATCH_DELAY);
    expect(listMail(env, worker.email)).toMatchObject([
      { subject: '5 updates from Aurora Staffing' },
    ]);
  });

  test("it is written in the member's language", async () => {
    const worker = await createRecipient({ language: 'it' });
    await offerShift([worker]);
    await advanceClockBy(BATCH_DELAY);
    expect(listMail(env, worker.email)[0].text).toContain('Una novità da Aurora Staffing');
  });

  test('markup in an event name stays text', async () => {
    const worker = await createRecipient();
    const event = await agency.createEvent({ name: '<b>Gala</b>' });
    await offerShift([worker], { eventId: event.id });
    await advanceClockBy(BATCH_DELAY);
    const [{ html }] = listMail(env, worker.email);
    expect(html).toContain('&lt;b&gt;Gala&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  test.each([
    ['an unconfirmed address', { emailVerifiedAt: null }],
    ['no consent', { notificationConsentAt: null }],
  ])('a member with %s gets none', async (_, values) => {
    const workers = [await createRecipient(values), await createRecipient()];
    await offerShift(workers);
    await advanceClockBy(BATCH_DELAY);
    expect(countMail(workers)).toEqual([0, 1]);
  });

  test('only the muted topic is left out', async () => {
    const workers = await createRecipients(2);
    await workers[0].call('PUT /me/mail-topics', { body: { topic: 'offers', enabled: false } });
    await workers[1].call('PUT /me/mail-topics', { body: { topic: 'pay', enabled: false } });
    await offerShift(workers);
    await advanceClockBy(BATCH_DELAY);
    expect(countMail(workers)).toEqual([0, 1]);
  });

  test('two agencies mail the same person separately', async () => {
    const otherAgency = await env.createAgency({ name: 'Sol Eventos' });
    const worker = await createRecipient();
    await offerShift([worker]);
    await offerShift(
      [await createRecipient({ email: worker.email }, otherAgency)],
      {},
      otherAgency,
    );
    await advanceClockBy(BATCH_DELAY);
    const headings = listMail(env, worker.email).map(({ text }) => text.split('\n')[0]);
    expect(headings.sort()).toEqual([
      'An update from Aurora Staffing',
      'An update from Sol Eventos',
    ]);
  });
});

describe('delivery', () => {
  test('a mail server that is down for a day, across a restart, loses no mail', async () => {
    const workers = await createRecipients(8);
    env.mail.isAvailable = false;
    await offerShift(workers);
    await advanceClockBy(BATCH_DELAY);
    await env.restartServer();
    await advanceClockBy(DAY);
    expect(countMail(workers)).toEqual(Array(8).fill(0));

    env.mail.isAvailable = true;
    await advanceClockBy(15 * MINUTE);
    expect(countMail(workers)).toEqual(Array(8).fill(1));
  });

  test('two servers send each e-mail once', async () => {
    const workers = await createRecipients(20);
    const otherServer = await env.addServer();
    await offerShift(workers);
    env.clock.advance(BATCH_DELAY);
    await Promise.all([env.server.runTimedWork(), otherServer.runTimedWork()]);
    await otherServer.close();
    await advanceClockBy(15 * MINUTE);
    expect(countMail(workers)).toEqual(Array(20).fill(1));
  });

  test('rejected recipients do not delay the others', async () => {
    const rejected = await Promise.all(
      [1, 2, 3, 4].map((index) => createRecipient({ email: `${index}@example.invalid` })),
    );
    const workers = await createRecipients(4);
    await offerShift([...rejected, ...workers]);
    await advanceClockBy(BATCH_DELAY);
    expect(countMail(workers)).toEqual([1, 1, 1, 1]);
  });

  test('a sign-in code that expired during an outage is not sent', async () => {
    const email = createEmailAddress();
    env.mail.isAvailable = false;
    await env.anonymous.call('POST /auth/email/code', { body: { email, language: 'en' } });
    await env.server.runTimedWork();
    env.mail.isAvailable = true;
    await advanceClockBy(15 * MINUTE);
    expect(listMail(env, email)).toEqual([]);
  });
});

describe('the mail status', () => {
  const sendTestMail = (email) =>
    agency.manager.call('POST /system/mail/test', { body: { email } });

  test.each([
    [true, null],
    [false, 'unreachable'],
  ])('with isAvailable=%s the fault is %s', async (isAvailable, fault) => {
    env.mail.isAvailable = isAvailable;
    expect(await agency.manager.call('GET /system/mail')).toEqual({
      sender: env.settings.mail.from,
      fault,
    });
  });

  test('a test e-mail is delivered before the response', async () => {
    const email = createEmailAddress();
    await sendTestMail(email);
    expect(listMail(env, email)).toMatchObject([{ subject: 'Salver can send e-mail' }]);
  });

  test('a test e-mail reports a rejected recipient', async () => {
    expect(await sendTestMail('nobody@example.invalid')).toEqual({ fault: 'letter_refused' });
  });
});
