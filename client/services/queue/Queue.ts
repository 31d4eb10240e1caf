import type { RequestOf, ResponseOf, RouteKey } from '@salver/core/api/table';
import type { NewItem, QueueItem, QueueKind, QueuePayloads } from './items';
import type { QueueContents } from './itemStore';

export interface Delivery<Kind extends QueueKind> {
  /** Calls a route for the item's agency, and only ever as the account that recorded the item. */
  call<Key extends RouteKey>(route: Key, request: RequestOf<Key>): Promise<ResponseOf<Key>>;
  /** The item and those that go out with it. */
  batch: QueueItem<Kind>[];
}

export interface Sender<Kind extends QueueKind> {
  /** A refusal is final unless it is `passing` or `unauthenticated`. All else is tried again. */
  send(item: QueueItem<Kind>, delivery: Delivery<Kind>): Promise<unknown>;
  /** How many items go out at once, in a lane that holds this kind alone. */
  batchSize?: number;
  /** A lane that must have gone out first. */
  behind?: string;
  /** A refused item is dropped instead of being shown. */
  expendable?: boolean;
  /** A delivered item stays for a while, since the saved reads may not show its effect yet. */
  keepsReceipts?: boolean;
}

/** What this device has recorded for the server. Nothing leaves it until the server has it. */
export interface Queue extends QueueContents {
  /** Resolves once the item is saved, and sends it as soon as it can. */
  add<Kind extends QueueKind>(item: NewItem<Kind>): Promise<QueueItem<Kind>>;
  /** Items of a kind wait until it has a sender. The result takes the sender away again. */
  register<Kind extends QueueKind>(kind: Kind, sender: Sender<Kind>): () => void;
  /** Tries every lane now, and resolves when each is empty or has met a fault. It never fails. */
  flush(): Promise<void>;
  /** Sends a refused item again, with a new payload if one is given. */
  retry<Kind extends QueueKind>(
    item: QueueItem<Kind>,
    payload?: QueuePayloads[Kind],
  ): Promise<void>;
  discard(item: QueueItem): Promise<void>;
  /** Stops sending. What is saved stays saved. */
  close(): void;
}
