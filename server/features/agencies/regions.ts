import type { ResponseOf } from '@salver/core/api/table';
import { unique } from '@salver/core/collections';
import type { Language } from '@salver/core/locales/catalogue';
import { COUNTRIES, timeZonesOf } from '@salver/core/rules/countries';
import countryToCurrency from 'country-to-currency';

const currencyOf: Record<string, string | undefined> = countryToCurrency;

/** Named here, because phones have no `Intl.DisplayNames`. */
export function regionsIn(language: Language): ResponseOf<'GET /regions'> {
  const { compare } = new Intl.Collator(language);
  function named(type: Intl.DisplayNamesType, codes: string[]): { code: string; name: string }[] {
    const names = new Intl.DisplayNames(language, { type });
    return codes
      .map((code) => ({
        code,
        name: (names.of(code) ?? code).replace(/^./, (c) => c.toUpperCase()),
      }))
      .sort((a, b) => compare(a.name, b.name));
  }
  return {
    countries: named('region', COUNTRIES).map((country) => ({
      ...country,
      currency: currencyOf[country.code],
      timeZones: timeZonesOf(country.code),
    })),
    currencies: named('currency', unique(COUNTRIES.flatMap((code) => currencyOf[code] ?? []))),
  };
}
