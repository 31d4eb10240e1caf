import { once } from 'node:events';
import { MAX_MESSAGES_PER_MINUTE } from '@salver/core/rules/chat';
import { SECOND } from '@salver/core/rules/time';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  connectDummySender,
  createDirectConversation,
  listStoredMessages,
} from '../support/chatApi';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
let manager, wanda, conversationId, socket, sendMessage;

beforeEach(async () => {
  const agency = await env.createAgency();
  manager = agency.manager;
  wanda = await agency.createWorker();
  conversationId = await createDirectConversation(wanda, manager);
  ({ socket, sendMessage } = await connectDummySender(wanda, conversationId));
});

const deactivateWanda = () =>
  manager.call('POST /members/:memberId/deactivate', { params: { memberId: wanda.id } });

test('the sender receives message.ack', async () => {
  const [[ack], { response }] = await Promise.all([once(socket, 'message.ack'), sendMessage()]);
  expect(ack).toEqual(response);
});

test('a message larger than one NOTIFY payload reaches a recipient on another server', async () => {
  const secondServer = await env.addServer();
  onTestFinished(secondServer.close);
  const recipient = await manager.withServer(secondServer).connectSocket();
  const [[received], { response }] = await Promise.all([
    once(recipient, 'message.new'),
    sendMessage({ cipherText: 'c'.repeat(30_000) }),
  ]);
  expect(received).toEqual(response);
});

test('a resent message is stored once', async () => {
  const { response: original } = await sendMessage();
  expect(await sendMessage({ id: original.id })).toEqual({ response: original });
  expect(await listStoredMessages(wanda, conversationId)).toEqual([original]);
});

test('an oversized message is refused without closing the socket', async () => {
  const { refusal } = await sendMessage({ cipherText: 'c'.repeat(500_000) });
  expect(refusal.fields).toMatchObject({ cipherText: { key: 'too_long' } });
  expect(socket.connected).toBe(true);
});

test('a message over the rate limit is refused with the time to wait', async () => {
  for (let count = 0; count < MAX_MESSAGES_PER_MINUTE; count++) await sendMessage();
  env.clock.advance(15 * SECOND);
  const { refusal } = await sendMessage();
  expect(refusal).toMatchObject({ key: 'rate_limited', facts: { seconds: 45 } });
});

test('concurrent calls over the per-socket limit are refused', async () => {
  const replies = await Promise.all(Array.from({ length: 100 }, () => sendMessage()));
  const outcomes = new Set(replies.map(({ refusal }) => refusal?.key ?? 'sent'));
  expect(outcomes).toEqual(new Set(['sent', 'rate_limited']));
});

test('deactivating a member closes their socket', async () => {
  const [[reason]] = await Promise.all([once(socket, 'disconnect'), deactivateWanda()]);
  expect(reason).toBe('io server disconnect');
});

test('a deactivated member cannot connect', async () => {
  await deactivateWanda();
  await expect(wanda.connectSocket()).rejects.toThrow('forbidden');
});
