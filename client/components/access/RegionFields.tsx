import type { Regions } from '@salver/core/api/routes/agencies';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormSelect, Select, useFormField, type Option } from '@/components/ui';
import { useText } from '@/hooks/useText';

const toZoneOption = (zone: string, countryName?: string): Option => ({
  value: zone,
  label: zone.replace(/_/g, ' '),
  hint: countryName,
});

/** Lists `selectedZone` first, then the other zones of `countryCode`, then all remaining zones. */
function buildZoneOptions(
  { countries }: Regions,
  countryCode: string,
  selectedZone: string,
): Option[] {
  const options = new Map<string, Option>();
  if (selectedZone) options.set(selectedZone, toZoneOption(selectedZone));
  for (const country of [...countries.filter(({ code }) => code === countryCode), ...countries]) {
    for (const zone of country.timeZones) options.set(zone, toZoneOption(zone, country.name));
  }
  return [...options.values()];
}

interface RegionFieldsProps {
  regions: Regions;
  /** Whether selecting a country also selects its currency and time zone. */
  appliesCountryDefaults?: boolean;
  isCurrencyFixed?: boolean;
}

/** The `country`, `currency` and `timeZone` fields of the enclosing `FormProvider`. */
export function RegionFields({
  regions,
  appliesCountryDefaults,
  isCurrencyFixed,
}: RegionFieldsProps): ReactNode {
  const t = useText();
  const { control, setValue } = useFormContext<Regions['suggested']>();
  const country = useFormField<string, Regions['suggested']>({
    control,
    name: 'country',
    required: true,
  });
  const timeZone = useWatch({ control, name: 'timeZone' });

  function selectCountry(countryCode: string): void {
    country.onChange(countryCode);
    const defaults = regions.countries.find(({ code }) => code === countryCode);
    if (!appliesCountryDefaults || !defaults) return;
    setValue('currency', defaults.currency ?? '', { shouldValidate: true });
    if (!defaults.timeZones.includes(timeZone)) {
      setValue('timeZone', defaults.timeZones[0] ?? '', { shouldValidate: true });
    }
  }

  return (
    <>
      <Select
        label={t('agency.country')}
        icon="globe"
        options={regions.countries.map(({ code, name }) => ({ value: code, label: name }))}
        value={country.value}
        error={country.error}
        onChange={selectCountry}
      />
      <FormSelect
        control={control}
        name="currency"
        label={t('agency.currency')}
        icon="credit-card"
        options={regions.currencies.map(({ code, name }) => ({
          value: code,
          label: `${name} (${code})`,
        }))}
        disabled={isCurrencyFixed}
        hint={isCurrencyFixed ? t('problems.currency_fixed') : undefined}
        required
      />
      <FormSelect
        control={control}
        name="timeZone"
        label={t('agency.timeZone')}
        icon="clock"
        options={buildZoneOptions(regions, country.value, timeZone)}
        required
      />
    </>
  );
}
