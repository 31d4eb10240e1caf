import { getCountries } from 'libphonenumber-js';
import moment from 'moment-timezone';

/** ISO 3166 codes of the countries whose phone numbers Salver can read. */
export const COUNTRIES: string[] = getCountries();

const getPopulation = (zone: string): number => moment.tz.zone(zone)?.population ?? 0;

/** Returns the IANA time zones of `country`, the zone of its largest city first. */
export function listCountryTimeZones(country: string): string[] {
  const zones = moment.tz.zonesForCountry(country) ?? [];
  return [...zones].sort((a, b) => getPopulation(b) - getPopulation(a));
}
