import type { Facts, RefusalKey } from '@salver/core/api/refusal';
import type { Fix } from '@salver/core/rules/geo';
import type { Instant } from '@salver/core/rules/time';

interface PunchPayload {
  direction: 'in' | 'out';
  /** The last server time that the device had seen when this was recorded. */
  lastServerTime: Instant | null;
  /** For display on the Unsent screen only. */
  eventName: string;
  timeZone: string;
}

/** What each kind of item carries. */
export interface QueuePayloads {
  punch: PunchPayload & { assignmentId: string; fix: Fix | null; claim: boolean };
  rollCall: PunchPayload & { assignmentIds: string[]; scheduled: boolean };
  ping: { assignmentId: string; fix: Fix };
  message: { conversationId: string; text: string };
  consent: { location: boolean };
}

export type QueueKind = keyof QueuePayloads;

export interface NewItem<Kind extends QueueKind> {
  kind: Kind;
  payload: QueuePayloads[Kind];
  agencyId: string;
  /** Items of one lane go out in order, and no lane holds up another. */
  lane: string;
  id?: string;
  /** The device's time, where that is not the moment of saving. */
  recordedAt?: Instant;
  /** An earlier item, whose refusal holds this one back. */
  dependsOn?: string;
}

interface SavedItem<Kind extends QueueKind> extends NewItem<Kind> {
  id: string;
  recordedAt: Instant;
  accountId: string;
  /** Counts up, since a device's clock may go back. */
  position: number;
  /** Whether it has had to wait for a connection. */
  offline: boolean;
  /** The server's final answer. The item stays until it is retried or discarded. */
  refusal?: { key: RefusalKey; facts: Facts };
  /** Set once delivered, on a kind whose sender keeps receipts. */
  sentAt?: Instant;
}

export type QueueItem<Kind extends QueueKind = QueueKind> = { [K in Kind]: SavedItem<K> }[Kind];

export const isUnsent = (item: QueueItem): boolean => item.sentAt === undefined;

export const ofKind = <Kind extends QueueKind>(
  items: readonly QueueItem[],
  kind: Kind,
): QueueItem<Kind>[] => items.filter((item) => item.kind === kind) as QueueItem<Kind>[];

/** The ids of the refused items, and of those that they hold back. */
export function stuckIds(items: readonly QueueItem[]): Set<string> {
  const stuck = new Set<string>();
  for (const { id, refusal, dependsOn } of items) {
    if (refusal || (dependsOn && stuck.has(dependsOn))) stuck.add(id);
  }
  return stuck;
}
