import { once } from 'node:events';
import { DAY, toIso } from '@salver/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEmailAddress, takeMailedCode } from '../support/mail';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { signInWithEmail } from '../support/signIn';

const env = await setUpTestEnv({ withMail: true });
let agency;
let worker;
beforeEach(async () => {
  agency = await env.createAgency();
  worker = await agency.createWorker();
});

const insertNotice = (member = worker, owner = agency) =>
  owner.insert('notices', { memberId: member.id, kind: 'paid', createdAt: toIso(env.clock.now()) });
const getUnreadCount = async (member = worker) => (await member.call('GET /notices/unread')).count;
const listNoticeIds = async (query) =>
  (await worker.call('GET /notices', { query })).notices.map(({ id }) => id);

async function offerShift() {
  const shift = await agency.createShift();
  await agency.manager.call('POST /shifts/:shiftId/auto-assign', {
    params: { shiftId: shift.id },
    body: { memberIds: [worker.id] },
  });
  return shift;
}

describe('notices', () => {
  test('an offer is stored as an unread notice with its shift', async () => {
    const shift = await offerShift();
    expect((await worker.call('GET /notices')).notices).toMatchObject([
      { kind: 'offer', read: false, shift: { id: shift.id, eventName: 'Spring Gala' } },
    ]);
  });

  test("a new notice is announced on its member's socket", async () => {
    const socket = await worker.connectSocket();
    const announcement = once(socket, 'notice.new');
    await offerShift();
    expect(await announcement).toEqual([{ agencyId: agency.id }]);
    socket.close();
  });

  test('the list is newest first and stops at its limit', async () => {
    const notices = [await insertNotice(), await insertNotice(), await insertNotice()];
    expect(await listNoticeIds({ limit: 2 })).toEqual([notices[2].id, notices[1].id]);
  });

  test('a notice that is marked as read leaves the unread list', async () => {
    const [first, second] = [await insertNotice(), await insertNotice()];
    await worker.call('POST /notices/:noticeId/read', { params: { noticeId: first.id } });
    expect(await listNoticeIds({ unread: true })).toEqual([second.id]);
  });

  test("marking all as read leaves a colleague's notices unread", async () => {
    const colleague = await agency.createWorker();
    await Promise.all([insertNotice(), insertNotice(), insertNotice(colleague)]);
    await worker.call('POST /notices/read');
    expect([await getUnreadCount(), await getUnreadCount(colleague)]).toEqual([0, 1]);
  });

  test('an account has an unread count for each agency', async () => {
    const otherAgency = await env.createAgency();
    await insertNotice(
      await otherAgency.createWorker({ accountId: worker.accountId }),
      otherAgency,
    );
    expect((await worker.call('GET /account/unread')).counts).toEqual({
      [agency.id]: 0,
      [otherAgency.id]: 1,
    });
  });

  test('notices are deleted after 180 days', async () => {
    await insertNotice();
    env.clock.advance(2 * DAY);
    const newer = await insertNotice();
    await env.advanceClockTo(env.clock.now() + 179 * DAY);
    expect(await listNoticeIds()).toEqual([newer.id]);
  });
});

describe('the contact address', () => {
  const proposeAddress = (email, member = worker) =>
    member.call('PUT /me/email', { body: { email } });
  const confirmAddress = (body, member = worker) => member.call('POST /me/email/confirm', { body });

  async function requestCode(email = createEmailAddress()) {
    await proposeAddress(email);
    return { email, code: await takeMailedCode(env, email) };
  }

  test('is confirmed by its code', async () => {
    const body = await requestCode();
    await confirmAddress(body);
    expect(await worker.call('GET /me/email')).toMatchObject({
      email: body.email,
      confirmed: true,
    });
  });

  test('stays in use until its replacement is confirmed', async () => {
    const body = await requestCode();
    await confirmAddress(body);
    await requestCode();
    expect(await worker.call('GET /me/email')).toMatchObject({
      email: body.email,
      confirmed: true,
    });
  });

  test('needs no code when a sign-in method has verified it', async () => {
    const email = createEmailAddress();
    const member = await agency.createWorker({
      accountId: (await signInWithEmail(env, email)).accountId,
    });
    expect(await proposeAddress(email, member)).toEqual({ codeSent: false });
    expect(await member.call('GET /me/email')).toMatchObject({ email, confirmed: true });
  });

  test("is not confirmed by a colleague's code", async () => {
    await expect(
      confirmAddress(await requestCode(), await agency.createWorker()),
    ).rejects.toHaveProperty('fields.code');
  });

  test('has a code that cannot sign in', async () => {
    const body = await requestCode();
    await expect(env.anonymous.call('POST /auth/email', { body })).rejects.toHaveProperty(
      'fields.code',
    );
  });

  test('has a code that five wrong attempts invalidate', async () => {
    const body = await requestCode();
    const wrongBody = { ...body, code: body.code === '000000' ? '000001' : '000000' };
    await Promise.allSettled(Array.from({ length: 5 }, () => confirmAddress(wrongBody)));
    await expect(confirmAddress(body)).rejects.toHaveProperty('fields.code.key', 'code_expired');
  });
});
