import { chatRoutes, chatSocketCalls } from '@salver/core/api/routes/chat';
import { can } from '@salver/core/rules/permissions';
import { handle, type Feature } from '../../platform/feature';
import { createKeyVersion, listPendingKeys, storePendingKeys } from './conversationKeys';
import {
  createGroup,
  deleteGroup,
  getOrCreateDirectConversation,
  listContacts,
  updateGroup,
} from './conversations';
import {
  claimDeviceLink,
  deleteDeviceLink,
  deleteExpiredDeviceLinks,
  saveDeviceLink,
} from './deviceLinks';
import { getEventGroup, syncGroupsForEvents, syncGroupsForShifts } from './eventGroups';
import { getConversationDetail, listConversations } from './inbox';
import { eraseChatData, removeFromAllGroups, syncChangedMembers } from './memberChanges';
import { getPublicKey, setPublicKey } from './memberKeys';
import { listMessages, sendMessage, setReadPosition } from './messages';
import { createUnreadNotices } from './unreadNotices';

export const chat: Feature = {
  routes: handle(chatRoutes, {
    'GET /conversations': (scope, { query }) => listConversations(scope, query),
    'POST /conversations': (scope, { body }) => createGroup(scope, body),
    'POST /conversations/direct': (scope, { body }) =>
      getOrCreateDirectConversation(scope, body.memberId),
    'POST /conversations/event': (scope, { body }) => getEventGroup(scope, body.eventId),
    'GET /conversations/:conversationId': (scope, { params }) =>
      getConversationDetail(scope, params.conversationId),
    'PATCH /conversations/:conversationId': (scope, { params, body }) =>
      updateGroup(scope, params.conversationId, body),
    'DELETE /conversations/:conversationId': (scope, { params }) =>
      deleteGroup(scope, params.conversationId),
    'POST /conversations/:conversationId/leave': (scope, { params }) =>
      updateGroup(scope, params.conversationId, { remove: [scope.member.id] }),
    'GET /conversations/:conversationId/messages': (scope, { params, query }) =>
      listMessages(scope, params.conversationId, query.before),
    'PUT /conversations/:conversationId/read': (scope, { params, body }) =>
      setReadPosition(scope, params.conversationId, body.position),
    'POST /conversations/:conversationId/keys': (scope, { params, body }) =>
      createKeyVersion(scope, params.conversationId, body),
    'POST /messages': sendMessage,
    'GET /chat/contacts': async (scope) => ({ contacts: await listContacts(scope) }),
    'PUT /chat/public-key': async (scope, { body }) => {
      await setPublicKey(scope, body);
      return { publicKey: await getPublicKey(scope) };
    },
    'GET /chat/pending-keys': listPendingKeys,
    'POST /chat/pending-keys': async (scope, { body }) => ({
      storedCount: await storePendingKeys(scope, body.keys),
    }),
    'PUT /chat/device-link': (scope, { body }) => saveDeviceLink(scope, body),
    'DELETE /chat/device-link': deleteDeviceLink,
    'POST /chat/device-link/claim': (scope, { body }) => claimDeviceLink(scope, body.lookupKey),
  }),
  socketCalls: handle(chatSocketCalls, {
    'message.send': sendMessage,
    presence: async (scope) => ({
      online: scope.listOnlineMemberIds({ organisersOnly: !can(scope.member, 'organise') }),
    }),
  }),
  reactions: {
    eventsSaved: (scope, { eventIds }) => syncGroupsForEvents(scope, eventIds),
    crewChanged: (scope, { shiftIds }) => syncGroupsForShifts(scope, shiftIds),
    membersChanged: (scope, { memberIds }) => syncChangedMembers(scope, memberIds),
    memberDeactivated: (scope, { memberId }) => removeFromAllGroups(scope, memberId),
    memberErasing: (scope, { memberId }) => eraseChatData(scope, memberId),
  },
  sweeps: [createUnreadNotices, deleteExpiredDeviceLinks],
};
