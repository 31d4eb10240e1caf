import { deriveWrappingKey, unwrapKey } from '@salver/core/crypto/keys';
import { expect, onTestFinished } from 'vitest';
import { createGroup, getConversation, updateGroup } from '../../support/chatApi';
import { startChatDevice } from '../../support/chatDevice';

export const waitUntil = (getValue) => expect.poll(getValue, { timeout: 20_000 });

/** Starts a chat device that is stopped when the test finishes. */
export async function startDevice(env, user, options) {
  const device = await startChatDevice(env, user, options);
  onTestFinished(device.stop);
  return device;
}

export function restartDevice(env, { user, storage, secrets, stop }, options) {
  stop();
  return startDevice(env, user, { storage, secrets, ...options });
}

/** Creates a group of a manager and two workers. `marta`, `wanda` and `luca` are their devices. */
export async function setUpGroup(env) {
  const agency = await env.createAgency();
  const marta = await startDevice(env, agency.manager);
  const wanda = await startDevice(env, await agency.createWorker());
  const luca = await startDevice(env, await agency.createWorker({ name: 'Luca Greco' }));
  const groupId = await createGroup(agency.manager, [wanda.user, luca.user]);
  const addMember = ({ id }) => updateGroup(agency.manager, groupId, { add: [id] });
  const removeMember = ({ id }) => updateGroup(agency.manager, groupId, { remove: [id] });
  return { agency, marta, wanda, luca, groupId, addMember, removeMember };
}

export async function getConversationKey({ user, chat }, conversationId) {
  const { key } = await getConversation(user, conversationId);
  const wrappingKey = deriveWrappingKey(chat.identity.get(), key.wrapperPublicKey);
  return unwrapKey(wrappingKey, { ...key, memberId: user.id });
}
