import type { ShiftVenue } from '@salver/core/api/routes/shared';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { VenueMap } from '@/components/map';
import { Button, ButtonBar, Card, Section, Stack, Text, useAction, useCopy } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** Builds a URL for the device's maps app. An `approximate` venue is searched by name and address. */
function buildMapsUrl({ lat, lng, name, address, approximate }: ShiftVenue): string {
  const query = encodeURIComponent(approximate ? `${name}, ${address}` : `${lat},${lng}`);
  return Platform.select({
    ios: `maps:?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.google.com/maps/search/?api=1&query=${query}`,
  });
}

export function VenueCard({ venue }: { venue: ShiftVenue }): ReactNode {
  const t = useText();
  const copy = useCopy();
  const openMaps = useAction(() => openURL(buildMapsUrl(venue)));
  return (
    <Section title={t('common.venue')}>
      <Card>
        <Stack gap={2}>
          <Text variant="title">{venue.name}</Text>
          {venue.address ? (
            <Text tone="muted" selectable>
              {venue.address}
            </Text>
          ) : null}
        </Stack>
        <VenueMap label={t('shifts.mapOf', { name: venue.name })} venue={venue} height={220} />
        <ButtonBar>
          <Button
            label={t('shifts.openInMaps')}
            icon="navigation"
            variant="tinted"
            compact
            onPress={openMaps.run}
          />
          {venue.address ? (
            <Button
              label={t('shifts.copyAddress')}
              icon="copy"
              variant="secondary"
              compact
              onPress={() => copy(venue.address)}
            />
          ) : null}
        </ButtonBar>
      </Card>
    </Section>
  );
}
