import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/**
 * A phone number in E.164, from the way that it is written in the country, or undefined if it is
 * none. A spreadsheet that stores it as a number has dropped its `+`, `00` or leading zero.
 */
export function toE164(text: string, country: string): string | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const read = (written: string) => parsePhoneNumberFromString(written, { defaultCountry });
  const asWritten = read(text);
  if (asWritten?.isValid()) return asWritten.number;
  if (/^[1-9]\d+$/.test(text)) {
    const restored = [read(`0${text}`), read(`+${text}`)].find((phone) => phone?.isValid());
    if (restored) return restored.number;
  }
  // New ranges come into use before the library knows them, so a mobile's length is enough.
  return asWritten?.isPossible() && /^\d{9,10}$/.test(asWritten.nationalNumber)
    ? asWritten.number
    : undefined;
}

/** A stored number in groups of digits, as people read it. */
export const writePhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
