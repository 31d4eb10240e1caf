import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

/** Voicemail ranges are excluded: Italy's overlap with Spanish numbers that lost their `+`. */
function isCallable(phone: PhoneNumber | undefined): boolean {
  // With the `max` metadata, exactly the valid numbers have a type.
  const type = phone?.getType();
  return type !== undefined && type !== 'VOICEMAIL';
}

/**
 * Converts `text`, as written in `country`, to E.164. Returns undefined if it is not a phone number.
 * Restores the `+` or leading zero that a spreadsheet drops from a numeric cell.
 */
export function convertToE164(text: string, country: string): string | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const parsePhone = (value: string) => parsePhoneNumberFromString(value, { defaultCountry });
  const phone = parsePhone(text);
  if (isCallable(phone)) return phone?.number;
  if (/^[1-9]\d{6,}$/.test(text)) {
    const restored = [parsePhone(`0${text}`), parsePhone(`+${text}`)].find(isCallable);
    if (restored) return restored.number;
  }
  // New ranges come into use before the library lists them, so a mobile number's length suffices.
  const hasMobileLength = phone?.isPossible() && /^\d{9,10}$/.test(phone.nationalNumber);
  return hasMobileLength ? phone?.number : undefined;
}

/** A stored number in groups of digits, as people read it. */
export const writePhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
