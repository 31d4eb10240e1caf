import { getCountries } from 'libphonenumber-js';
import moment from 'moment-timezone';

/** ISO 3166 codes of the countries whose phone numbers Salver can read. */
export const COUNTRIES: string[] = getCountries();

export const timeZonesOf = (country: string): string[] => moment.tz.zonesForCountry(country) ?? [];
