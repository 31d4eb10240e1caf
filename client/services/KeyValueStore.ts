/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keeps private keys. Its own keys may hold only letters, digits, `.`, `-` and `_`. */
export type SecretStore = Omit<KeyValueStore, 'getAllKeys'>;

export async function readJson<Value>(store: SecretStore, key: string): Promise<Value | null> {
  const text = await store.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export const keysWithPrefix = async (store: KeyValueStore, prefix: string): Promise<string[]> =>
  (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
