import { can, type Role } from './permissions';
import { DAY, MINUTE } from './time';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGES_PER_MINUTE = 120;
export const MAX_GROUP_NAME_LENGTH = 80;
export const MAX_GROUP_SIZE = 2000;
export const MESSAGE_PAGE_SIZE = 50;
export const INBOX_PAGE_SIZE = 100;
export const MAX_INBOX_SIZE = 2000;
/** Unread counts stop at this value, which a badge shows as 99+. */
export const MAX_UNREAD_COUNT = 100;
/** A new group member receives this many of the latest key versions, and so the recent history. */
export const NEW_MEMBER_KEY_VERSIONS = 20;
export const LINK_CODE_TTL = 10 * MINUTE;
/** A message that is still unread after this delay gives its recipient a notice. */
export const UNREAD_NOTICE_DELAY = 5 * MINUTE;
/** While a conversation stays unread, new messages give at most one notice in this interval. */
export const UNREAD_NOTICE_REPEAT_INTERVAL = DAY;

export const CONVERSATION_TYPES = ['direct', 'group'] as const;
export type ConversationType = (typeof CONVERSATION_TYPES)[number];

interface Member {
  role: Role;
  active: boolean;
}

/** A direct conversation requires two active members, at least one of them an organiser. */
export const canMessageDirectly = (a: Member, b: Member): boolean =>
  a.active && b.active && (can(a, 'organise') || can(b, 'organise'));

/**
 * Whether `member` must wait for an admin device to wrap the active key. An admin (an organiser, or
 * either party of a direct conversation) may create a new version instead, as may anyone when no
 * version is active.
 */
export function mustWaitForKey(
  member: Member,
  conversation: { type: ConversationType; keyActive: boolean },
  hasKey: boolean,
): boolean {
  const isAdmin = conversation.type === 'direct' || can(member, 'organise');
  return conversation.keyActive && !hasKey && !isAdmin;
}
