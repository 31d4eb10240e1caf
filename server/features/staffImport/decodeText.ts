import type { LegacyEncoding } from '@salver/core/rules/staffFile/fields';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_RADIUS_BYTES = 4 * 1024;
/** chardet gives at most this confidence to an encoding for which it has no evidence. */
const BASELINE_CONFIDENCE = 10;

const DEFAULT_CODE_PAGE = 'windows-1252';
const COUNTRIES_BY_CODE_PAGE = {
  'windows-1250': ['AL', 'BA', 'CZ', 'HR', 'HU', 'ME', 'PL', 'RO', 'RS', 'SI', 'SK'],
  'windows-1251': ['BG', 'BY', 'MK', 'RU', 'UA'],
  'windows-1253': ['CY', 'GR'],
  'windows-1254': ['TR'],
  'windows-1257': ['EE', 'LT', 'LV'],
};

/** Returns the code page in which Excel for Windows saves CSV files in `country`. */
function getCodePage(country: string): string {
  const entries = Object.entries(COUNTRIES_BY_CODE_PAGE);
  return entries.find(([, countries]) => countries.includes(country))?.[0] ?? DEFAULT_CODE_PAGE;
}

/** Returns the bytes around the first non-ASCII one. chardet takes seconds on a whole large file. */
function getEncodingSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  // An odd offset would swap the byte order of UTF-16.
  const start = Math.max(0, index - (index % 2) - SAMPLE_RADIUS_BYTES);
  return bytes.subarray(start, start + 2 * SAMPLE_RADIUS_BYTES);
}

/**
 * chardet identifies only the Unicode encodings here. It ranks code pages by the letter frequencies
 * of prose, so in a list of names it often reads "Niccolò" as "Niccolň".
 */
function detectEncoding(bytes: Uint8Array, country: string): string {
  const unicodeMatch = analyse(getEncodingSample(bytes)).find(
    ({ name, confidence }) => /^UTF-(8|16)/.test(name) && confidence > BASELINE_CONFIDENCE,
  );
  return unicodeMatch?.name ?? getCodePage(country);
}

export const decodeText = (bytes: Uint8Array, country: string, encoding?: LegacyEncoding): string =>
  iconv.decode(Buffer.from(bytes), encoding ?? detectEncoding(bytes, country));
