import type { Regions } from '@salver/core/api/routes/agencies';
import { useCalendars, useLocales } from 'expo-localization';
import { useLanguage } from '@/contexts/LanguageContext';
import { useRead, type Read } from '@/hooks/useRead';

/** Reads the countries, currencies and time zones, with the defaults for this device. */
export function useRegions(): Read<Regions> {
  const { language } = useLanguage();
  const deviceZone = useCalendars()[0]?.timeZone ?? undefined;
  const deviceRegion = useLocales()[0]?.regionCode ?? undefined;
  return useRead('GET /regions', { query: { language, deviceZone, deviceRegion } });
}
