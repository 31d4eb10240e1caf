import type { Regions, RegionsQuery } from '@salver/core/api/routes/agencies';
import { unique } from '@salver/core/collections';
import type { Language } from '@salver/core/locales/catalogue';
import { COUNTRIES, listCountryTimeZones } from '@salver/core/rules/countries';
import { getCountryForTimezone, getTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';

const CURRENCY_BY_COUNTRY: Record<string, string | undefined> = countryToCurrency;

/** The tz database also lists a neighbour's zone whose clocks agree, such as Berlin for Denmark. */
function listOwnTimeZones(country: string): string[] {
  const zones = listCountryTimeZones(country);
  const ownZones = zones.filter((zone) => getCountryForTimezone(zone)?.id === country);
  return ownZones.length > 0 ? ownZones : zones;
}

function getDisplayNames(
  language: Language,
  type: Intl.DisplayNamesType,
  codes: string[],
): { code: string; name: string }[] {
  const { compare } = new Intl.Collator(language);
  const names = new Intl.DisplayNames(language, { type });
  return codes
    .map((code) => ({
      code,
      name: (names.of(code) ?? code).replace(/^./, (initial) => initial.toUpperCase()),
    }))
    .sort((a, b) => compare(a.name, b.name));
}

/** `deviceZone` outranks `deviceRegion`, because browsers in any country often report `en-US`. */
function suggestRegion({ deviceZone = '', deviceRegion }: RegionsQuery): Regions['suggested'] {
  const candidates = [getCountryForTimezone(deviceZone)?.id, deviceRegion];
  const country = candidates.find((code) => code && COUNTRIES.includes(code)) ?? '';
  const zones = listOwnTimeZones(country);
  const deviceZoneNames = [deviceZone, getTimezone(deviceZone)?.aliasOf];
  return {
    country,
    currency: CURRENCY_BY_COUNTRY[country] ?? '',
    timeZone: zones.find((zone) => deviceZoneNames.includes(zone)) ?? zones[0] ?? '',
  };
}

/** The server localizes the names because Hermes has no `Intl.DisplayNames`. */
export function listRegions(query: RegionsQuery): Regions {
  const currencies = unique(COUNTRIES.flatMap((code) => CURRENCY_BY_COUNTRY[code] ?? []));
  return {
    countries: getDisplayNames(query.language, 'region', COUNTRIES).map((country) => ({
      ...country,
      currency: CURRENCY_BY_COUNTRY[country.code],
      timeZones: listOwnTimeZones(country.code),
    })),
    currencies: getDisplayNames(query.language, 'currency', currencies),
    suggested: suggestRegion(query),
  };
}
