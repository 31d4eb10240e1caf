import { BRAND } from '@salver/core/brand';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Mark, Menu, MenuRow, Screen, space, Stack, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { appVersion } from '@/services/installation';

const CREDITS = [
  { name: 'GeoNames', use: 'places', icon: 'map-pin', url: 'https://www.geonames.org' },
  { name: 'OpenAddresses', use: 'addresses', icon: 'map', url: 'https://openaddresses.io' },
  {
    name: 'date-holidays',
    use: 'holidays',
    icon: 'calendar',
    url: 'https://github.com/commenthol/date-holidays',
  },
] as const;

export default function AboutScreen(): ReactNode {
  const t = useText();
  return (
    <Screen width="form">
      <Stack gap={space.sm} align="center">
        <Mark size={80} />
        <Text variant="brand" tone="primary">
          {BRAND.name}
        </Text>
        <Text variant="large" tone="soft" align="center">
          {t('common.tagline')}
        </Text>
        <Text tone="muted">{t('shell.about.version', { version: appVersion })}</Text>
      </Stack>
      <Menu title={t('shell.about.credits')}>
        {CREDITS.map(({ name, use, icon, url }) => (
          <MenuRow
            key={name}
            title={name}
            hint={t(`shell.about.${use}`)}
            icon={icon}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Menu>
    </Screen>
  );
}
