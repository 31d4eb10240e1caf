import type { KeyValueStore, SecretStore } from '../KeyValueStore';

interface StorageKeys {
  privateKey: string;
  /** Holds a new private key until the server has confirmed its public key. */
  stagedPrivateKey: string;
  pinnedKeys: string;
}

export const getStorageKeys = (memberId: string): StorageKeys => ({
  privateKey: `chatKey.${memberId}`,
  stagedPrivateKey: `chatKey.${memberId}.staged`,
  pinnedKeys: `chatPins.${memberId}`,
});

/** Deletes the members' chat keys from this device. Without another device, history is lost. */
export async function deleteChatKeys(
  { secrets, storage }: { secrets: SecretStore; storage: KeyValueStore },
  memberIds: readonly string[],
): Promise<void> {
  for (const storageKeys of memberIds.map(getStorageKeys)) {
    await secrets.removeItem(storageKeys.privateKey);
    await secrets.removeItem(storageKeys.stagedPrivateKey);
    await storage.removeItem(storageKeys.pinnedKeys);
  }
}
