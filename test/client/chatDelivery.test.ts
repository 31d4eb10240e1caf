import { Refusal } from '@salver/core/api/refusal';
import { MAX_MESSAGE_LENGTH, MESSAGE_PAGE_SIZE } from '@salver/core/rules/chat';
import { HOUR } from '@salver/core/rules/time';
import { BUS_APPLICATION_NAME } from '@salver/server/platform/realtime/messageBus';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDirectConversation } from '../support/chatApi';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { restartDevice, setUpGroup, startDevice, waitUntil } from './support/chatGroup';

const env = await setUpTestEnv();
const buildTexts = (first, count) =>
  Array.from({ length: count }, (_, index) => `Message ${first + index}`);

describe('offline', () => {
  test('queued messages survive a restart and are sent in order', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    wanda.goOffline();
    await wanda.sendTexts(groupId, 'In the cellar', 'No signal');
    await restartDevice(env, wanda);
    await waitUntil(() => marta.getTexts(groupId)).toEqual(['In the cellar', 'No signal']);
  });

  test('a queued message is encrypted with the key that is active when it is sent', async () => {
    const { marta, wanda, luca, groupId, removeMember } = await setUpGroup(env);
    await wanda.sendTexts(groupId, 'First');
    wanda.goOffline();
    await wanda.sendTexts(groupId, 'Second');
    await removeMember(luca.user);
    await wanda.goOnline();
    await waitUntil(() => marta.getThreadData(groupId)?.messages).toMatchObject([
      { keyVersion: 1 },
      { keyVersion: 2, content: { text: 'Second' } },
    ]);
  });

  test('a queued message keeps the time at which it was written', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    const writtenAt = env.clock.now();
    wanda.goOffline();
    await wanda.sendTexts(groupId, 'No signal');
    env.clock.advance(HOUR);
    await wanda.goOnline();
    await waitUntil(() => marta.getThreadData(groupId)?.messages).toMatchObject([
      { content: { writtenAt } },
    ]);
  });

  test('a recent thread that was never opened is readable after a restart', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    wanda.goOffline();
    await marta.sendTexts(groupId, 'Use the side door');
    await wanda.goOnline();
    const restarted = await restartDevice(env, wanda, { offline: true });
    await waitUntil(() => restarted.getTexts(groupId)).toEqual(['Use the side door']);
  });

  test('a read position is kept when the inbox reloads', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    await marta.sendTexts(groupId, 'One', 'Two');
    await waitUntil(wanda.getInboxEntries).toMatchObject([{ unreadCount: 2 }]);
    wanda.goOffline();
    await wanda.chat.inbox.markRead(groupId, 2);
    await wanda.goOnline();
    expect(wanda.getInboxEntries()).toMatchObject([{ unreadCount: 0 }]);
  });
});

describe('sending', () => {
  test('a message to an agency with no socket is stored once after a lost response', async () => {
    const wanda = await (await env.createAgency()).createWorker();
    const otherAgency = await env.createAgency({ name: 'Bellavista Events' });
    const membership = await otherAgency.createWorker({ accountId: wanda.accountId });
    const office = await startDevice(env, otherAgency.manager);
    const phone = await startDevice(env, wanda);
    const conversationId = await createDirectConversation(membership, otherAgency.manager);
    let requestCount = 0;
    phone.interceptResponse = (route, response) => {
      if (route !== 'POST /messages') return response;
      requestCount++;
      if (requestCount === 1) throw new Refusal('offline');
      return response;
    };

    await phone.chats.byAgencyId.get(otherAgency.id).queueMessage(conversationId, 'Free on Sunday');
    await phone.queue.flush();
    await office.chat.sync();

    expect(requestCount).toBe(2);
    expect(office.getTexts(conversationId)).toEqual(['Free on Sunday']);
  });

  test('a refused message stays in the queue until a retry succeeds', async () => {
    const { marta, luca, groupId, addMember, removeMember } = await setUpGroup(env);
    await removeMember(luca.user);
    await luca.sendTexts(groupId, 'Am I still on?');
    expect(luca.queue.get()).toMatchObject([{ refusal: { key: 'not_found' } }]);
    await addMember(luca.user);
    await luca.queue.retry(luca.queue.get()[0]);
    await waitUntil(() => marta.getTexts(groupId)).toEqual(['Am I still on?']);
  });

  test('a text over the maximum length is refused before it is queued', async () => {
    const { wanda, groupId } = await setUpGroup(env);
    const text = 'x'.repeat(MAX_MESSAGE_LENGTH + 1);
    await expect(wanda.chat.queueMessage(groupId, text)).rejects.toThrow('chat_message_too_long');
  });

  test('own messages do not count as unread', async () => {
    const { marta, groupId } = await setUpGroup(env);
    await marta.sendTexts(groupId, 'One', 'Two');
    expect(marta.getInboxEntries()).toMatchObject([
      { unreadCount: 0, lastMessage: { position: 2 } },
    ]);
  });

  test('the sender receives the read position of a recipient', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    await marta.sendTexts(groupId, 'One', 'Two');
    await wanda.chat.inbox.markRead(groupId, 2);
    await waitUntil(() => marta.getThreadData(groupId).conversation.members).toContainEqual(
      expect.objectContaining({ id: wanda.user.id, readPosition: 2 }),
    );
  });
});

describe('paging', () => {
  const texts = buildTexts(1, MESSAGE_PAGE_SIZE + 12);

  test('a loaded thread catches up on more than one page of missed messages', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    await wanda.sendTexts(groupId, 'Going underground');
    wanda.goOffline();
    await marta.sendTexts(groupId, ...texts);
    await wanda.goOnline();
    expect(wanda.getTexts(groupId)).toEqual(['Going underground', ...texts]);
  });

  test('a thread loads its latest page first and older pages on request', async () => {
    const { marta, luca, groupId } = await setUpGroup(env);
    luca.goOffline();
    await marta.sendTexts(groupId, ...texts);
    await luca.goOnline();
    expect(luca.getTexts(groupId)).toEqual(texts.slice(-MESSAGE_PAGE_SIZE));
    await luca.chat.getThread(groupId).loadOlderMessages();
    expect(luca.getTexts(groupId)).toEqual(texts);
  });
});

describe('with two servers', () => {
  async function startSecondServer() {
    const server = await env.addServer();
    onTestFinished(server.close);
    return server;
  }

  async function terminateFanOutConnections() {
    const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = ${BUS_APPLICATION_NAME}
        and datname = current_database()`.execute(env.db);
    expect(rows).toHaveLength(2);
  }

  const getMemberIds = (...devices) => new Set(devices.map(({ user }) => user.id));

  test('every message arrives once and in order when the fan-out is cut and restored', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    const remote = await restartDevice(env, wanda, await startSecondServer());
    await marta.sendTexts(groupId, ...buildTexts(1, 5));
    await waitUntil(() => remote.getTexts(groupId)).toEqual(buildTexts(1, 5));

    await terminateFanOutConnections();
    await remote.sendTexts(groupId, ...buildTexts(6, 2));
    await waitUntil(remote.queue.get).toEqual([]);
    await marta.sendTexts(groupId, ...buildTexts(8, 2));
    await waitUntil(() => remote.getTexts(groupId)).toEqual(buildTexts(1, 9));

    await remote.sendTexts(groupId, ...buildTexts(10, 3));
    await waitUntil(() => remote.getTexts(groupId)).toEqual(buildTexts(1, 12));
    await waitUntil(() => marta.getTexts(groupId)).toEqual(buildTexts(1, 12));
  });

  test('an organiser sees members connect and disconnect on the other server', async () => {
    const { agency, marta, wanda, luca } = await setUpGroup(env);
    const carlo = await startDevice(
      env,
      await agency.createCoordinator(),
      await startSecondServer(),
    );
    await waitUntil(carlo.chat.onlineMemberIds.get).toEqual(
      getMemberIds(marta, wanda, luca, carlo),
    );
    luca.goOffline();
    await waitUntil(carlo.chat.onlineMemberIds.get).toEqual(getMemberIds(marta, wanda, carlo));
  });

  test('a worker sees the presence of organisers only', async () => {
    const { agency, marta, wanda } = await setUpGroup(env);
    const carlo = await startDevice(
      env,
      await agency.createCoordinator(),
      await startSecondServer(),
    );
    await waitUntil(wanda.chat.onlineMemberIds.get).toEqual(getMemberIds(marta, carlo));
  });

  test('the members of a server that shuts down go offline', async () => {
    const agency = await env.createAgency();
    const server = await env.addServer();
    const marta = await startDevice(env, agency.manager);
    const carlo = await startDevice(env, await agency.createCoordinator(), server);
    await waitUntil(marta.chat.onlineMemberIds.get).toEqual(getMemberIds(marta, carlo));
    await server.close();
    await waitUntil(marta.chat.onlineMemberIds.get).toEqual(getMemberIds(marta));
  });
});
