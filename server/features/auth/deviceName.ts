import { BRAND } from '@salver/core/brand';

// In both lists the first match wins, since browsers name their ancestors too.
const BROWSERS = {
  Edge: /Edg\w*\//,
  Opera: /OPR\//,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
  [BRAND.name]: /okhttp|CFNetwork/,
};

const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  iOS: /CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** Enough of a user agent for its owner to know the device by, such as "Chrome · Windows". */
export const deviceName = (userAgent: string): string =>
  [BROWSERS, SYSTEMS]
    .flatMap((names) => Object.entries(names).find(([, sign]) => sign.test(userAgent))?.[0] ?? [])
    .join(' · ');
