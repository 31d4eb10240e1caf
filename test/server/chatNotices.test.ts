import { noticePath } from '@salver/core/noticeText';
import { UNREAD_NOTICE_DELAY } from '@salver/core/rules/chat';
import { DAY, MINUTE } from '@salver/core/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { connectDummySender, createDirectConversation } from '../support/chatApi';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
let manager, wanda, conversationId, sendMessage;

beforeEach(async () => {
  const agency = await env.createAgency();
  manager = agency.manager;
  wanda = await agency.createWorker();
  conversationId = await createDirectConversation(manager, wanda);
  ({ sendMessage } = await connectDummySender(manager, conversationId));
});

const advanceClockBy = (duration) => env.advanceClockTo(env.clock.now() + duration);
const listNotices = async (user) => (await user.call('GET /notices')).notices;
const markRead = (position) =>
  wanda.call('PUT /conversations/:conversationId/read', {
    params: { conversationId },
    body: { position },
  });

async function sendAndWaitForDelay() {
  await sendMessage();
  await advanceClockBy(UNREAD_NOTICE_DELAY);
}

test('a message that stays unread gives a notice that links to its conversation', async () => {
  await sendAndWaitForDelay();
  const notices = await listNotices(wanda);
  expect(notices).toMatchObject([{ kind: 'unread_message', about: { name: 'Marta Moretti' } }]);
  expect(noticePath(notices[0])).toBe(`/app/chat/${conversationId}`);
});

test('the sender gets no notice', async () => {
  await sendAndWaitForDelay();
  expect(await listNotices(manager)).toEqual([]);
});

test('the delay counts from the first unread message', async () => {
  await sendMessage();
  await markRead(1);
  await advanceClockBy(MINUTE);
  await sendMessage();
  await advanceClockBy(UNREAD_NOTICE_DELAY - 1);
  expect(await listNotices(wanda)).toEqual([]);
  await advanceClockBy(1);
  expect(await listNotices(wanda)).toHaveLength(1);
});

test('further unread messages give at most one notice a day', async () => {
  await sendAndWaitForDelay();
  await sendAndWaitForDelay();
  expect(await listNotices(wanda)).toHaveLength(1);
  await advanceClockBy(DAY);
  await sendAndWaitForDelay();
  expect(await listNotices(wanda)).toHaveLength(2);
});

test('a message after the conversation was read gives a new notice', async () => {
  await sendAndWaitForDelay();
  await markRead(1);
  await sendAndWaitForDelay();
  expect(await listNotices(wanda)).toHaveLength(2);
});

test('reading the conversation marks its notice as read', async () => {
  await sendAndWaitForDelay();
  await markRead(1);
  const notices = await env.db
    .selectFrom('notices')
    .select('readAt')
    .where('memberId', '=', wanda.id)
    .execute();
  expect(notices).toEqual([{ readAt: expect.any(String) }]);
});
