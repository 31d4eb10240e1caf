import { decryptMessage } from '@salver/core/crypto/messages';
import { LINK_CODE_TTL } from '@salver/core/rules/chat';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteChatKeys } from '@/services/chat/storedKeys';
import { listStoredMessages } from '../support/chatApi';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  getConversationKey,
  restartDevice,
  setUpGroup,
  startDevice,
  waitUntil,
} from './support/chatGroup';

const env = await setUpTestEnv();
const UNKNOWN_CODE = { fields: { code: { key: 'link_code_unknown' } } };
let marta, wanda, groupId, secondDevice;

beforeEach(async () => {
  ({ marta, wanda, groupId } = await setUpGroup(env));
  await marta.sendTexts(groupId, 'History');
  secondDevice = await startDevice(env, wanda.user);
});

describe('a second device', () => {
  test('does not replace the published key by signing in', async () => {
    const { publicKey } = await wanda.user.call('GET /conversations');
    expect(publicKey).toBe(wanda.chat.identity.get().publicKey);
    expect(secondDevice.chat.identity.get()).toBeNull();
  });

  test('reads the history once linked', async () => {
    await secondDevice.chat.identity.linkDevice(await wanda.chat.identity.createLinkCode());
    await waitUntil(() => secondDevice.getTexts(groupId)).toEqual(['History']);
  });

  test('sends messages that the first device shows', async () => {
    await secondDevice.chat.identity.linkDevice(await wanda.chat.identity.createLinkCode());
    await secondDevice.sendTexts(groupId, 'From the tablet');
    await waitUntil(() => wanda.getTexts(groupId)).toEqual(['History', 'From the tablet']);
  });
});

describe('a link code', () => {
  test('expires', async () => {
    const code = await wanda.chat.identity.createLinkCode();
    env.clock.advance(LINK_CODE_TTL);
    await expect(secondDevice.chat.identity.linkDevice(code)).rejects.toMatchObject(UNKNOWN_CODE);
  });

  test('works once', async () => {
    const code = await wanda.chat.identity.createLinkCode();
    await secondDevice.chat.identity.linkDevice(code);
    await expect(secondDevice.chat.identity.linkDevice(code)).rejects.toMatchObject(UNKNOWN_CODE);
  });

  test('can be revoked', async () => {
    const code = await wanda.chat.identity.createLinkCode();
    await wanda.chat.identity.revokeLinkCode();
    await expect(secondDevice.chat.identity.linkDevice(code)).rejects.toMatchObject(UNKNOWN_CODE);
  });

  test('is unknown to another member', async () => {
    const code = await wanda.chat.identity.createLinkCode();
    await expect(marta.chat.identity.linkDevice(code)).rejects.toMatchObject(UNKNOWN_CODE);
  });
});

describe('a key reset', () => {
  test('makes the history unreadable', async () => {
    await secondDevice.chat.identity.resetKey();
    await marta.sendTexts(groupId, 'Later');
    await marta.chat.sync();
    await waitUntil(() => secondDevice.getTexts(groupId)).toEqual(['Later']);
    expect(secondDevice.getThreadData(groupId).olderMessages).toBe('unreadable');
  });

  test('does not report the last earlier message as tampered', async () => {
    await secondDevice.chat.identity.resetKey();
    await secondDevice.chat.sync();
    expect(secondDevice.getInboxEntries()[0].lastMessage.content).toBe('keyMissing');
  });

  test('unlinks the lost device', async () => {
    await secondDevice.chat.identity.resetKey();
    await waitUntil(wanda.chat.identity.get).toBeNull();
  });

  test('makes later messages undecryptable with the lost conversation key', async () => {
    const lostKey = await getConversationKey(wanda, groupId);
    await secondDevice.chat.identity.resetKey();
    await marta.sendTexts(groupId, 'Later');
    const [history, later] = await listStoredMessages(marta.user, groupId);
    expect(decryptMessage(lostKey, history).text).toBe('History');
    expect(decryptMessage(lostKey, later)).toBeNull();
  });

  test('is recorded as a key change by the other members', async () => {
    await secondDevice.chat.identity.resetKey();
    await marta.chat.getThread(groupId).reload();
    expect(marta.chat.keyPins.get()[wanda.user.id].changedAt).toBe(env.clock.now());
  });

  test('keeps the new key if the confirming response is lost', async () => {
    wanda.interceptResponse = () => Promise.reject(new Error('Connection reset'));
    await expect(wanda.chat.identity.resetKey()).rejects.toThrow('Connection reset');
    await marta.sendTexts(groupId, 'Still there?');
    const restarted = await restartDevice(env, wanda);
    expect(restarted.getTexts(groupId)).toEqual(['Still there?']);
  });
});

describe('the private key', () => {
  test('survives an expired session', async () => {
    await env.db.deleteFrom('sessions').where('accountId', '=', wanda.user.accountId).execute();
    await wanda.chat.sync();
    expect(wanda.session.get()).toBeNull();
    const restarted = await restartDevice(env, wanda);
    expect(restarted.getTexts(groupId)).toEqual(['History']);
  });

  test('is removed by deleteChatKeys', async () => {
    wanda.stop();
    await deleteChatKeys(wanda, [wanda.user.id]);
    const restarted = await restartDevice(env, wanda);
    expect(restarted.chat.identity.get()).toBeNull();
  });
});
