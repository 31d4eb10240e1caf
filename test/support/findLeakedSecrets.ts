const ENCODINGS = ['utf8', 'hex', 'base64', 'base64url'];

/** Returns each encoding of `secrets` (strings or bytes) that occurs in `text`. */
export const findLeakedSecrets = (text, secrets) =>
  secrets
    .flatMap((secret) => ENCODINGS.map((encoding) => Buffer.from(secret).toString(encoding)))
    .filter((encoded) => text.includes(encoded));
