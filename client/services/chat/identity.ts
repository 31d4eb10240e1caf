import { found, invalidField, Refusal } from '@salver/core/api/refusal';
import {
  decryptKeyPair,
  encryptKeyPair,
  generateLinkCode,
  parseLinkCode,
} from '@salver/core/crypto/deviceLink';
import { deriveKeyPair, generateKeyPair, type KeyPair } from '@salver/core/crypto/keys';
import { exclusively } from '../exclusively';
import { observable, type Observable } from '../observable';
import type { ChatScope } from './ChatScope';
import { getStorageKeys } from './storedKeys';

/** The member's key pair: null if only another device has it, and undefined until that is known. */
export interface Identity extends Observable<KeyPair | null | undefined> {
  /** Resolves once secure storage has been read. */
  loaded: Promise<void>;
  /** Compares the local key with `publishedKey`, and publishes the first key if that is null. */
  reconcileKey(publishedKey: string | null): Promise<void>;
  /** Returns the one-use code with which another device can claim the key pair. */
  createLinkCode(): Promise<string>;
  revokeLinkCode(): Promise<void>;
  linkDevice(code: string): Promise<void>;
  /** Replaces the key pair, which makes the existing history unreadable. */
  resetKey(): Promise<void>;
}

export function createIdentity({ member, secrets, getRandomBytes, call }: ChatScope): Identity {
  const { get, set, subscribe } = observable<KeyPair | null | undefined>(undefined);
  const storageKeys = getStorageKeys(member.id);
  let serverPublicKey: string | null = null;

  const withLock = <Result>(task: () => Promise<Result>): Promise<Result> =>
    exclusively(storageKeys.privateKey, task);

  async function readKeyPair(storageKey: string): Promise<KeyPair | undefined> {
    const privateKey = await secrets.getItem(storageKey);
    return privateKey ? deriveKeyPair(privateKey) : undefined;
  }

  /** A new key is stored before it is published, so that a lost response cannot lose the key. */
  async function stageKeyPair(): Promise<KeyPair> {
    const staged = await readKeyPair(storageKeys.stagedPrivateKey);
    if (staged) return staged;
    const keyPair = generateKeyPair(getRandomBytes);
    await secrets.setItem(storageKeys.stagedPrivateKey, keyPair.privateKey);
    return keyPair;
  }

  async function publishKey(
    { publicKey }: KeyPair,
    expectedPublicKey: string | null,
  ): Promise<void> {
    const response = await call('PUT /chat/public-key', { body: { publicKey, expectedPublicKey } });
    serverPublicKey = response.publicKey;
    const staged = await readKeyPair(storageKeys.stagedPrivateKey);
    if (staged && staged.publicKey === serverPublicKey) {
      await secrets.setItem(storageKeys.privateKey, staged.privateKey);
      await secrets.removeItem(storageKeys.stagedPrivateKey);
    }
    const stored = await readKeyPair(storageKeys.privateKey);
    if (stored?.publicKey !== serverPublicKey) set(null);
    else if (get()?.publicKey !== serverPublicKey) set(stored);
  }

  async function isReconciled(publishedKey: string): Promise<boolean> {
    if (get()) return get()?.publicKey === publishedKey;
    // Another tab may have linked this browser since the last check.
    const stored = await readKeyPair(storageKeys.privateKey);
    return publishedKey === serverPublicKey && stored?.publicKey !== publishedKey;
  }

  return {
    get,
    subscribe,
    loaded: withLock(async () => set(await readKeyPair(storageKeys.privateKey))),
    async reconcileKey(publishedKey) {
      if (publishedKey && (await isReconciled(publishedKey))) {
        serverPublicKey = publishedKey;
        return;
      }
      await withLock(async () => {
        const keyPair = (await readKeyPair(storageKeys.privateKey)) ?? (await stageKeyPair());
        await publishKey(keyPair, null);
      });
    },
    createLinkCode: () =>
      withLock(async () => {
        const code = generateLinkCode(getRandomBytes);
        const secret = found(parseLinkCode(code));
        const encrypted = encryptKeyPair(secret, found(get()), member.id, getRandomBytes);
        await call('PUT /chat/device-link', {
          body: { lookupKey: secret.lookupKey, ...encrypted },
        });
        return code;
      }),
    async revokeLinkCode() {
      // If the request fails, the code still expires.
      await withLock(() => call('DELETE /chat/device-link', {})).catch(() => undefined);
    },
    linkDevice: (code) =>
      withLock(async () => {
        const secret = parseLinkCode(code);
        if (!secret) throw invalidField('code', 'link_code_malformed');
        const encrypted = await call('POST /chat/device-link/claim', {
          body: { lookupKey: secret.lookupKey },
        });
        const keyPair = decryptKeyPair(secret, encrypted, member.id);
        if (!keyPair) throw invalidField('code', 'link_code_unknown');
        await secrets.setItem(storageKeys.stagedPrivateKey, keyPair.privateKey);
        await publishKey(keyPair, null);
      }),
    resetKey: () =>
      withLock(async () => {
        const keyPair = await stageKeyPair();
        await publishKey(keyPair, serverPublicKey);
        if (serverPublicKey !== keyPair.publicKey) throw new Refusal('chat_key_outdated');
      }),
  };
}
