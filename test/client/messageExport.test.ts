import { SENT_MESSAGE_PAGE_SIZE } from '@salver/server/features/privacy/export/sentMessages';
import { beforeEach, expect, test } from 'vitest';
import { fetchSentMessages } from '@/services/chat/sentMessages';
import { createMemoryStore } from '../../bench/support/memoryStore';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { setUpGroup } from './support/chatGroup';

const env = await setUpTestEnv();
let marta, wanda, groupId;

beforeEach(async () => {
  ({ marta, wanda, groupId } = await setUpGroup(env));
});

const exportMessages = ({ user, secrets }) =>
  fetchSentMessages({ member: user, secrets }, (offset) =>
    user.call('GET /me/messages', { query: { offset } }),
  );

test("the export has the text of the member's own messages only", async () => {
  await marta.sendTexts(groupId, 'Who can come at six?');
  await wanda.sendTexts(groupId, 'Ci sarò 👍');
  expect(await exportMessages(wanda)).toMatchObject([{ text: 'Ci sarò 👍' }]);
});

test('direct messages can be exported after a deletion request', async () => {
  const body = { memberId: marta.user.id };
  const direct = await wanda.user.call('POST /conversations/direct', { body });
  await wanda.sendTexts(direct.id, 'Goodbye');
  await wanda.user.call('POST /me/deletion-request', { body: {} });
  expect(await exportMessages(wanda)).toMatchObject([
    { conversationName: marta.user.name, text: 'Goodbye' },
  ]);
});

test('a device without the private key exports no text', async () => {
  await marta.sendTexts(groupId, 'Hello');
  const unlinkedDevice = { user: marta.user, secrets: createMemoryStore() };
  expect(await exportMessages(unlinkedDevice)).toMatchObject([{ text: null }]);
});

test('the export continues past the first page', async () => {
  await marta.sendTexts(groupId, 'Hello');
  const message = await env.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', groupId)
    .executeTakeFirst();
  const copies = Array.from({ length: SENT_MESSAGE_PAGE_SIZE }, (_, index) => ({
    ...message,
    id: crypto.randomUUID(),
    position: index + 2,
  }));
  await env.db.insertInto('messages').values(copies).execute();
  expect(await exportMessages(marta)).toHaveLength(SENT_MESSAGE_PAGE_SIZE + 1);
});
