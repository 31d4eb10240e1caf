import type { ConversationMember } from '@salver/core/api/routes/chatSchemas';
import type { Instant } from '@salver/core/rules/time';
import { exclusively } from '../exclusively';
import { readJson } from '../KeyValueStore';
import { observable, type Observable } from '../observable';
import type { ChatScope } from './ChatScope';
import { getStorageKeys } from './storedKeys';

/** By member id. `changedAt` is when this device saw a public key that differed from the pinned one. */
export type PinnedKeys = Record<string, { publicKey: string; changedAt?: Instant }>;

export interface KeyPins extends Observable<PinnedKeys> {
  /** Loads the stored pins, then pins the public keys of `members`. */
  pinKeys(members: Pick<ConversationMember, 'id' | 'publicKey'>[]): Promise<void>;
}

/** Trust on first use: the server cannot replace a known public key without the thread showing it. */
export function createKeyPins({ member, storage, clock, isRunning }: ChatScope): KeyPins {
  const { get, set, subscribe } = observable<PinnedKeys>({});
  const storageKey = getStorageKeys(member.id).pinnedKeys;
  return {
    get,
    subscribe,
    pinKeys: (members) =>
      exclusively(storageKey, async () => {
        const pins = (await readJson<PinnedKeys>(storage, storageKey)) ?? {};
        let isChanged = false;
        for (const { id, publicKey } of members) {
          if (!publicKey || id === member.id || pins[id]?.publicKey === publicKey) continue;
          pins[id] = { publicKey, changedAt: pins[id] ? clock.now() : undefined };
          isChanged = true;
        }
        if (isChanged && isRunning()) await storage.setItem(storageKey, JSON.stringify(pins));
        set(pins);
      }),
  };
}
