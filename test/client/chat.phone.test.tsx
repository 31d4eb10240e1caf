import { randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '@salver/core/api/refusal';
import {
  deriveWrappingKey,
  generateConversationKey,
  generateKeyPair,
  wrapKey,
} from '@salver/core/crypto/keys';
import { decryptMessage, encryptMessage } from '@salver/core/crypto/messages';
import { toIso } from '@salver/core/rules/time';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createMemoryStore } from '../../bench/support/memoryStore';
import { NOW, renderApp } from './support/renderApp';

jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  return {
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

const getRandomBytes = (length) => new Uint8Array(randomBytes(length));
const conversationId = 'conversation-1';
const PRIVATE_KEY_NAME = 'chatKey.member-1';
const wanda = {
  id: 'member-1',
  name: 'Wanda Villa',
  role: 'worker',
  readPosition: 0,
  ...generateKeyPair(getRandomBytes),
};
const marta = {
  id: 'member-2',
  name: 'Marta Moretti',
  role: 'manager',
  readPosition: 0,
  ...generateKeyPair(getRandomBytes),
};
const conversationKey = generateConversationKey(getRandomBytes);
const keyHeader = { conversationId, version: 1, memberId: wanda.id };
const wrappedKey = {
  ...keyHeader,
  ...wrapKey(deriveWrappingKey(marta, wanda.publicKey), conversationKey, keyHeader, getRandomBytes),
  wrapperPublicKey: marta.publicKey,
};
const messageHeader = { id: randomUUID(), conversationId, keyVersion: 1, senderId: marta.id };
const firstMessage = {
  ...messageHeader,
  ...encryptMessage(
    conversationKey,
    { text: 'Black shirts ☕', writtenAt: NOW },
    messageHeader,
    getRandomBytes,
  ),
  position: 1,
  senderName: marta.name,
  sentAt: toIso(NOW),
};
const group = {
  id: conversationId,
  type: 'group',
  name: 'Bar team',
  eventId: null,
  eventDate: null,
  peerId: null,
};

const storeMessage = ({ body }) => ({
  ...body,
  position: 2,
  senderId: wanda.id,
  senderName: wanda.name,
  sentAt: toIso(NOW),
});

async function renderChat(screenName, { isLinked = true, hasKey = true } = {}) {
  const secrets = createMemoryStore();
  if (isLinked) await secrets.setItem(PRIVATE_KEY_NAME, wanda.privateKey);
  const keys = hasKey ? [wrappedKey] : [];
  const postMessage = jest.fn(storeMessage);
  const putReadPosition = jest.fn(() => ({}));
  const replies = {
    'GET /conversations': {
      conversations: [{ ...group, unreadCount: 1, lastMessage: firstMessage }],
      hasMore: false,
      keys,
      publicKey: wanda.publicKey,
    },
    'GET /conversations/:conversationId': {
      ...group,
      keyVersion: 1,
      keyActive: true,
      key: keys[0] ?? null,
      readOnly: false,
      members: [marta, wanda],
    },
    'GET /conversations/:conversationId/messages': {
      messages: [firstMessage],
      keys,
      olderMessages: 'none',
    },
    'GET /chat/pending-keys': { keys: [], blockedConversationIds: [] },
    'PUT /chat/public-key': { publicKey: wanda.publicKey },
    'PUT /conversations/:conversationId/read': putReadPosition,
    'POST /messages': postMessage,
  };
  const params = screenName === 'Conversation' ? { conversationId } : {};
  const { session } = await renderApp(screenName, {
    role: 'worker',
    params,
    replies,
    device: { secrets },
  });
  return { session, secrets, postMessage, putReadPosition };
}

async function sendText(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function signOut({ removeKey }) {
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  if (removeKey)
    await userEvent.press(screen.getByRole('checkbox', { name: /Remove my chat key/ }));
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

test('the list shows a decrypted preview and the unread count', async () => {
  await renderChat('Chat');
  expect(
    await screen.findByRole('button', { name: /^Bar team, 1 unread, Marta: Black shirts ☕/ }),
  ).toBeOnTheScreen();
});

test('opening a conversation marks it as read', async () => {
  const { putReadPosition } = await renderChat('Chat');
  await userEvent.press(await screen.findByRole('button', { name: /^Bar team/ }));
  await screen.findByText('Black shirts ☕');
  await waitFor(() => expect(putReadPosition.mock.lastCall?.[0].body).toEqual({ position: 1 }));
});

test('a message leaves the phone encrypted with the conversation key', async () => {
  const { postMessage } = await renderChat('Conversation');
  await sendText('On my way');
  await screen.findByLabelText('Sent');
  const [{ body }] = postMessage.mock.lastCall;
  expect(Object.keys(body).sort()).toEqual([
    'cipherText',
    'conversationId',
    'id',
    'keyVersion',
    'nonce',
  ]);
  expect(decryptMessage(conversationKey, { ...body, senderId: wanda.id }).text).toBe('On my way');
});

test('a refused message can be retried from its bubble', async () => {
  const { postMessage } = await renderChat('Conversation');
  postMessage.mockRejectedValueOnce(new Refusal('chat_not_allowed'));
  await sendText('On my way');
  await screen.findByText('Not sent. You can no longer write to this person.');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('an overlong message stays in the composer with an explanation', async () => {
  await renderChat('Conversation');
  await sendText('x'.repeat(4003));
  expect(screen.getByText('This message is 3 characters too long.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(4003));
});

test('a draft is kept after going back to the list', async () => {
  await renderChat('Chat');
  await userEvent.press(await screen.findByRole('button', { name: /^Bar team/ }));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Running la');
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Bar team/ }));
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Running la');
});

test('the thread is padded by the height of the keyboard', async () => {
  await renderChat('Conversation');
  await screen.findByText('Black shirts ☕');
  const thread = screen.getByLabelText('Conversation');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  await act(() => thread.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  expect(thread).toHaveStyle({ paddingBottom: 300 });
});

test('a member without the group key is told to wait, and can message an organiser', async () => {
  await renderChat('Conversation', { hasKey: false });
  expect(await screen.findByText('Waiting to be let in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message an organiser now' })).toBeOnTheScreen();
});

test('a malformed link code is reported at its field', async () => {
  await renderChat('ChatDevices', { isLinked: false });
  fireEvent.changeText(await screen.findByLabelText('Link code'), 'ABCD');
  await userEvent.press(screen.getByRole('button', { name: 'Link this device' }));
  expect(
    await screen.findByText('Check the code: it has 26 letters and digits.'),
  ).toBeOnTheScreen();
});

test('signing out keeps the chat key by default', async () => {
  const { session, secrets } = await renderChat('More');
  await signOut({ removeKey: false });
  await waitFor(() => expect(session.get()).toBeNull());
  expect(await secrets.getItem(PRIVATE_KEY_NAME)).toBe(wanda.privateKey);
});

test('signing out removes the chat key on request', async () => {
  const { secrets } = await renderChat('More');
  await signOut({ removeKey: true });
  await waitFor(async () => expect(await secrets.getAllKeys()).toEqual([]));
});
