import {
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { outgoingMessage } from '@salver/core/api/routes/chatSchemas';
import { decodeBase64, decryptBytes, encodeBase64, encryptBytes } from '@salver/core/crypto/aead';
import {
  decryptKeyPair,
  encryptKeyPair,
  generateLinkCode,
  parseLinkCode,
} from '@salver/core/crypto/deviceLink';
import {
  deriveWrappingKey,
  generateConversationKey,
  generateKeyPair,
  unwrapKey,
  wrapKey,
} from '@salver/core/crypto/keys';
import { decryptMessage, encryptMessage } from '@salver/core/crypto/messages';
import { MAX_MESSAGE_LENGTH } from '@salver/core/rules/chat';
import fc from 'fast-check';
import { flattenedDecrypt, FlattenedEncrypt } from 'jose';
import { describe, expect, test } from 'vitest';

const key = new Uint8Array(generateConversationKey(randomBytes));
const arbitraryBytes = (length) => fc.uint8Array({ minLength: length, maxLength: length });

describe('A256CBC-HS512', () => {
  const jweHeader = { alg: 'dir', enc: 'A256CBC-HS512' };
  const protectedHeader = encodeBase64(Buffer.from(JSON.stringify(jweHeader)));
  const arbitraryPlaintext = fc.uint8Array({ maxLength: 80, size: 'max' });

  test('decrypts the output of jose', () =>
    fc.assert(
      fc.asyncProperty(arbitraryBytes(64), arbitraryPlaintext, async (secret, plaintext) => {
        const jwe = await new FlattenedEncrypt(plaintext)
          .setProtectedHeader(jweHeader)
          .encrypt(secret);
        const cipherText = encodeBase64(Buffer.concat([jwe.ciphertext, jwe.tag].map(decodeBase64)));
        expect(decryptBytes(secret, { nonce: jwe.iv, cipherText }, jwe.protected)).toEqual(
          plaintext,
        );
      }),
    ));

  test('produces output that jose decrypts', () =>
    fc.assert(
      fc.asyncProperty(arbitraryBytes(64), arbitraryPlaintext, async (secret, plaintext) => {
        const { nonce, cipherText } = encryptBytes(secret, plaintext, protectedHeader, randomBytes);
        const bytes = decodeBase64(cipherText);
        const jwe = {
          protected: protectedHeader,
          iv: nonce,
          ciphertext: encodeBase64(bytes.slice(0, -32)),
          tag: encodeBase64(bytes.slice(-32)),
        };
        expect((await flattenedDecrypt(jwe, secret)).plaintext).toEqual(plaintext);
      }),
    ));

  test('rejects a ciphertext whose first block was moved into the nonce', () => {
    const { nonce, cipherText } = encryptBytes(key, randomBytes(40), 'data', randomBytes);
    const bytes = Buffer.concat([nonce, cipherText].map(decodeBase64));
    const shifted = {
      nonce: encodeBase64(bytes.subarray(0, 32)),
      cipherText: encodeBase64(bytes.subarray(32)),
    };
    expect(decryptBytes(key, shifted, 'data')).toBeNull();
  });
});

describe('a message', () => {
  const header = {
    id: crypto.randomUUID(),
    conversationId: crypto.randomUUID(),
    keyVersion: 3,
    senderId: crypto.randomUUID(),
  };
  const encryptText = (text) => ({
    ...header,
    ...encryptMessage(key, { text, writtenAt: 5 }, header, randomBytes),
  });

  test('round-trips any text, including a lone surrogate', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(decryptMessage(key, encryptText(text))).toEqual({ text, writtenAt: 5 });
      }),
      { examples: [['\ud83d'], ['\ufeffcaffè ☕ "19:00"\n']] },
    );
  });

  test('is rejected if any bit is flipped', () => {
    const message = encryptText('Doors open at seven');
    fc.assert(
      fc.property(fc.constantFrom('nonce', 'cipherText'), fc.nat(), (field, bitIndex) => {
        const bytes = decodeBase64(message[field]);
        bytes[(bitIndex >> 3) % bytes.length] ^= 1 << (bitIndex % 8);
        expect(decryptMessage(key, { ...message, [field]: encodeBase64(bytes) })).toBeNull();
      }),
    );
  });

  test.each([
    ['another id', { id: crypto.randomUUID() }],
    ['another conversation', { conversationId: crypto.randomUUID() }],
    ['another sender', { senderId: crypto.randomUUID() }],
    ['another key version', { keyVersion: 4 }],
    ['an empty ciphertext', { cipherText: '' }],
    ['a nonce that is not base64', { nonce: '*' }],
  ])('is rejected with %s', (_, overrides) => {
    expect(decryptMessage(key, { ...encryptText('Hello'), ...overrides })).toBeNull();
  });

  test('is rejected if its authentic content is not a string', () => {
    expect(decryptMessage(key, encryptText({ not: 'text' }))).toBeNull();
  });

  test('of the maximum length passes the request schema in its largest encoding', () => {
    const message = encryptText('\u0001'.repeat(MAX_MESSAGE_LENGTH));
    expect(outgoingMessage.safeParse(message).success).toBe(true);
  });
});

describe('key wrapping', () => {
  const marta = generateKeyPair(randomBytes);
  const wanda = generateKeyPair(randomBytes);
  const wrappingKey = deriveWrappingKey(marta, wanda.publicKey);
  const header = { conversationId: 'gala', version: 1, memberId: 'wanda' };
  const wrapped = { ...header, ...wrapKey(wrappingKey, key, header, randomBytes) };

  test('derives the same wrapping key as node:crypto', () => {
    const toJwk = ({ publicKey, privateKey }) => ({
      format: 'jwk',
      key: { kty: 'OKP', crv: 'X25519', x: publicKey, d: privateKey },
    });
    const secret = diffieHellman({
      privateKey: createPrivateKey(toJwk(marta)),
      publicKey: createPublicKey(toJwk(wanda)),
    });
    const info = `salver wrap ${[marta.publicKey, wanda.publicKey].sort().join(' ')}`;
    expect(wrappingKey).toEqual(new Uint8Array(hkdfSync('sha512', secret, '', info, 64)));
  });

  test('lets the recipient unwrap the key', () => {
    expect(unwrapKey(deriveWrappingKey(wanda, marta.publicKey), wrapped)).toEqual(key);
  });

  test('rejects a low-order public key', () => {
    expect(deriveWrappingKey(marta, encodeBase64(new Uint8Array(32)))).toBeNull();
  });

  test.each([{ conversationId: 'bar' }, { version: 2 }, { memberId: 'luca' }])(
    'rejects a wrapped key presented with %o',
    (overrides) => {
      expect(unwrapKey(wrappingKey, { ...wrapped, ...overrides })).toBeNull();
    },
  );
});

describe('a link code', () => {
  const arbitraryCode = arbitraryBytes(16).map((bytes) => generateLinkCode(() => bytes));

  test('transfers a key pair', () => {
    const keyPair = generateKeyPair(randomBytes);
    const code = generateLinkCode(randomBytes);
    const encrypted = encryptKeyPair(parseLinkCode(code), keyPair, 'wanda', randomBytes);
    expect(decryptKeyPair(parseLinkCode(code), encrypted, 'wanda')).toEqual(keyPair);
  });

  test('parses regardless of case, separators and look-alike characters', () => {
    fc.assert(
      fc.property(arbitraryCode, (code) => {
        const input = code
          .toLowerCase()
          .replaceAll('-', ' ')
          .replaceAll('0', 'o')
          .replaceAll('1', 'l');
        expect(parseLinkCode(` ${input}\n`).lookupKey).toBe(parseLinkCode(code).lookupKey);
      }),
      { numRuns: 20 },
    );
  });

  test('is malformed if a character is missing', () => {
    expect(parseLinkCode(generateLinkCode(randomBytes).slice(1))).toBeNull();
  });
});
