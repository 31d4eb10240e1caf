/** Well-formed values. The server cannot distinguish them from real ones. */
const DUMMY_CIPHERTEXT = { nonce: 'n'.repeat(22), cipherText: 'c'.repeat(64) };
const DUMMY_PUBLIC_KEY = 'k'.repeat(43);

export async function createGroup(organiser, members, name = 'Bar team') {
  const memberIds = members.map(({ id }) => id);
  const { id } = await organiser.call('POST /conversations', { body: { name, memberIds } });
  return id;
}

export const updateGroup = (organiser, conversationId, body) =>
  organiser.call('PATCH /conversations/:conversationId', { params: { conversationId }, body });

export async function createDirectConversation(user, peer) {
  const { id } = await user.call('POST /conversations/direct', { body: { memberId: peer.id } });
  return id;
}

export async function getEventGroupId(user, eventId) {
  const { id } = await user.call('POST /conversations/event', { body: { eventId } });
  return id;
}

export const getConversation = (user, conversationId) =>
  user.call('GET /conversations/:conversationId', { params: { conversationId } });

export async function listStoredMessages(user, conversationId) {
  const params = { conversationId };
  const { messages } = await user.call('GET /conversations/:conversationId/messages', { params });
  return messages;
}

export async function listConversationNames(user, query) {
  const { conversations } = await user.call('GET /conversations', { query });
  return conversations.map(({ name }) => name);
}

/** Creates the first key version with dummy values, and connects a socket to send through. */
export async function connectDummySender(sender, conversationId) {
  const publicKey = DUMMY_PUBLIC_KEY;
  await sender.call('PUT /chat/public-key', { body: { publicKey, expectedPublicKey: null } });
  await sender.call('POST /conversations/:conversationId/keys', {
    params: { conversationId },
    body: { version: 1, keys: [{ ...DUMMY_CIPHERTEXT, memberId: sender.id, publicKey }] },
  });
  const socket = await sender.connectSocket();
  const sendMessage = (overrides) =>
    socket.emitWithAck('message.send', {
      id: crypto.randomUUID(),
      conversationId,
      keyVersion: 1,
      ...DUMMY_CIPHERTEXT,
      ...overrides,
    });
  return { socket, sendMessage };
}
