import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { deriveWrappingKey, generateKeyPair, wrapKey } from '@salver/core/crypto/keys';
import { decryptMessage } from '@salver/core/crypto/messages';
import { describe, expect, test, vi } from 'vitest';
import { createDirectConversation, listStoredMessages } from '../support/chatApi';
import { findLeakedSecrets } from '../support/findLeakedSecrets';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { getConversationKey, setUpGroup, startDevice, waitUntil } from './support/chatGroup';

const env = await setUpTestEnv({ settings: { logLevel: 'debug' } });
const DETAIL_ROUTE = 'GET /conversations/:conversationId';
const MESSAGES_ROUTE = 'GET /conversations/:conversationId/messages';

describe('secrets at rest', () => {
  async function sendSecretMessage() {
    const { marta, wanda, groupId } = await setUpGroup(env);
    await marta.sendTexts(groupId, 'marzipan');
    await wanda.chat.sync();
    const [{ cipherText }] = await listStoredMessages(wanda.user, groupId);
    const secrets = [
      'marzipan',
      await wanda.chat.identity.createLinkCode(),
      await getConversationKey(wanda, groupId),
      Buffer.from(wanda.chat.identity.get().privateKey, 'base64url'),
    ];
    return { wanda, cipherText, secrets };
  }

  test('a full database dump contains no plaintext, unwrapped key or link code', async () => {
    const { cipherText, secrets } = await sendSecretMessage();
    const dump = execFileSync('pg_dump', [env.settings.databaseUrl], { encoding: 'utf8' });
    expect(dump).toContain(cipherText);
    expect(findLeakedSecrets(dump, secrets)).toEqual([]);
  });

  test('the server log contains no plaintext, unwrapped key or link code', async () => {
    const { secrets } = await sendSecretMessage();
    const log = env.logLines.join('');
    expect(log).toContain('/chat/device-link');
    expect(findLeakedSecrets(log, secrets)).toEqual([]);
  });

  test('the device cache contains no plaintext, unwrapped key or link code', async () => {
    const { wanda, cipherText, secrets } = await sendSecretMessage();
    const keys = await wanda.storage.getAllKeys();
    const values = await Promise.all(keys.map((key) => wanda.storage.getItem(key)));
    expect(values.join()).toContain(cipherText);
    expect(findLeakedSecrets(values.join(), secrets)).toEqual([]);
  });
});

describe('a removed member', () => {
  test('receives no further messages on their socket', async () => {
    const { marta, luca, groupId, removeMember } = await setUpGroup(env);
    const positions = [];
    luca.realtime.on('message.new', ({ position }) => positions.push(position));
    await marta.sendTexts(groupId, 'Before');
    await removeMember(luca.user);
    await marta.sendTexts(groupId, 'After');
    // The response arrives after any event that was emitted earlier on the same socket.
    await luca.realtime.call('presence', {});
    expect(positions).toEqual([1]);
  });

  test('cannot fetch messages', async () => {
    const { luca, groupId, removeMember } = await setUpGroup(env);
    await removeMember(luca.user);
    await expect(listStoredMessages(luca.user, groupId)).rejects.toMatchObject({
      key: 'not_found',
    });
  });

  test('cannot decrypt a later message with their old key', async () => {
    const { marta, wanda, luca, groupId, removeMember } = await setUpGroup(env);
    await wanda.sendTexts(groupId, 'Before');
    const oldKey = await getConversationKey(luca, groupId);
    await removeMember(luca.user);
    await wanda.sendTexts(groupId, 'After');
    const [before, after] = await listStoredMessages(marta.user, groupId);
    expect(decryptMessage(oldKey, before).text).toBe('Before');
    expect(decryptMessage(oldKey, after)).toBeNull();
  });
});

describe('a new member', () => {
  async function addNewWorker({ agency, addMember }) {
    const worker = await agency.createWorker({ name: 'Nina Russo' });
    await addMember(worker);
    return startDevice(env, worker);
  }

  async function setUpGroupWithAdminOffline() {
    const group = await setUpGroup(env);
    await group.marta.sendTexts(group.groupId, 'Black shirts');
    group.marta.goOffline();
    return { ...group, nina: await addNewWorker(group) };
  }

  test('has their message held as pending until an admin device comes online', async () => {
    const { marta, wanda, nina, groupId } = await setUpGroupWithAdminOffline();
    await wanda.chat.sync();
    await nina.sendTexts(groupId, 'Hello all');
    expect(nina.queue.get().map(({ refusal }) => refusal)).toEqual([undefined]);
    await marta.goOnline();
    await waitUntil(() => nina.getTexts(groupId)).toEqual(['Black shirts', 'Hello all']);
  });

  test('can message an offline organiser directly without waiting', async () => {
    const { marta, nina } = await setUpGroupWithAdminOffline();
    const directId = await createDirectConversation(nina.user, marta.user);
    await nina.sendTexts(directId, 'Where do we meet?');
    nina.goOffline();
    await marta.goOnline();
    expect(marta.getTexts(directId)).toEqual(['Where do we meet?']);
  });

  test('gets a new key version from an admin who also lacks the active one', async () => {
    const { agency, wanda, nina, groupId, addMember } = await setUpGroupWithAdminOffline();
    const carlo = await agency.createCoordinator();
    await addMember(carlo);
    await nina.sendTexts(groupId, 'Anyone?');
    await startDevice(env, carlo);
    await waitUntil(() => wanda.getTexts(groupId)).toEqual(['Black shirts', 'Anyone?']);
  });

  test('reads messages of earlier key versions', async () => {
    const group = await setUpGroup(env);
    const { marta, luca, groupId } = group;
    await marta.sendTexts(groupId, 'Briefing');
    await group.removeMember(luca.user);
    await marta.sendTexts(groupId, 'Luca is ill');
    const nina = await addNewWorker(group);
    await waitUntil(() => nina.getTexts(groupId)).toEqual(['Briefing', 'Luca is ill']);
  });

  test.each(['before', 'after'])(
    'who joins %s the only organiser starts afresh has no locked messages',
    async (order) => {
      const { agency, marta, groupId, addMember } = await setUpGroup(env);
      const worker = await agency.createWorker({ name: 'Nina Russo' });
      await marta.sendTexts(groupId, 'Briefing');
      if (order === 'before') await addMember(worker);
      await marta.chat.identity.resetKey();
      if (order === 'after') await addMember(worker);
      const { conversations } = await worker.call('GET /conversations');
      expect(conversations).toMatchObject([{ unreadCount: 0 }]);
      expect(await listStoredMessages(worker, groupId)).toEqual([]);
    },
  );

  test('who is an organiser reads a direct message sent before they had a key pair', async () => {
    const { agency, wanda } = await setUpGroup(env);
    const coordinator = await agency.createCoordinator();
    const directId = await createDirectConversation(wanda.user, coordinator);
    await wanda.sendTexts(directId, 'Welcome');
    const carlo = await startDevice(env, coordinator);
    await waitUntil(() => carlo.getTexts(directId)).toEqual(['Welcome']);
  });
});

test('two devices that create a key version concurrently end up with the same key', async () => {
  const { marta, wanda, groupId } = await setUpGroup(env);
  // A barrier makes both devices see that there is no key before either creates one.
  const arrived = new Set();
  for (const device of [marta, wanda]) {
    device.interceptResponse = async (route, response) => {
      if (route !== DETAIL_ROUTE || response.keyVersion > 0) return response;
      arrived.add(device);
      await vi.waitUntil(() => arrived.size === 2, 20_000);
      return response;
    };
  }

  await Promise.all([
    marta.sendTexts(groupId, 'From Marta'),
    wanda.sendTexts(groupId, 'From Wanda'),
  ]);

  const key = await getConversationKey(marta, groupId);
  const messages = await listStoredMessages(marta.user, groupId);
  const texts = messages.map((message) => decryptMessage(key, message).text);
  expect(texts.sort()).toEqual(['From Marta', 'From Wanda']);
  expect(await getConversationKey(wanda, groupId)).toEqual(key);
});

describe('with a tampered response', () => {
  /** Returns what `device` shows when the server's messages are replaced by `transform(messages)`. */
  async function getTamperedTexts(device, conversationId, transform) {
    device.interceptResponse = (route, response) =>
      route === MESSAGES_ROUTE ? { ...response, messages: transform(response.messages) } : response;
    await device.chat.getThread(conversationId).reload();
    return device.getTexts(conversationId);
  }

  test('a message with a changed sender is invalid', async () => {
    const { marta, wanda, luca, groupId } = await setUpGroup(env);
    await marta.sendTexts(groupId, 'Stay late');
    const changeSender = ([message]) => [{ ...message, senderId: luca.user.id }];
    expect(await getTamperedTexts(wanda, groupId, changeSender)).toEqual(['invalid']);
  });

  test('a replayed message is invalid', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    await marta.sendTexts(groupId, 'Stay late');
    const replayMessage = ([message]) => [message, { ...message, position: 2 }];
    expect(await getTamperedTexts(wanda, groupId, replayMessage)).toEqual(['Stay late', 'invalid']);
  });

  test('a message moved from another conversation is invalid', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    const directId = await createDirectConversation(marta.user, wanda.user);
    await marta.sendTexts(directId, 'Go home early');
    await marta.sendTexts(groupId, 'Stay late');
    await wanda.chat.sync();
    const directMessages = await listStoredMessages(wanda.user, directId);
    expect(await getTamperedTexts(wanda, groupId, () => directMessages)).toEqual(['invalid']);
  });

  test('a key that no member wrapped is not used for sending', async () => {
    const { marta, wanda, groupId } = await setUpGroup(env);
    await marta.sendTexts(groupId, 'First');
    const outsider = generateKeyPair(randomBytes);
    const wrappingKey = deriveWrappingKey(outsider, wanda.chat.identity.get().publicKey);
    const header = { conversationId: groupId, version: 1, memberId: wanda.user.id };
    const encrypted = wrapKey(wrappingKey, randomBytes(64), header, randomBytes);
    const key = { ...header, ...encrypted, wrapperPublicKey: outsider.publicKey };
    wanda.interceptResponse = (route, response) =>
      route === DETAIL_ROUTE ? { ...response, key } : response;

    await wanda.sendTexts(groupId, 'Second');

    await waitUntil(() => marta.getTexts(groupId)).toEqual(['First', 'Second']);
  });
});
