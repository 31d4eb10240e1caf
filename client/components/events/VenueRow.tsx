import type { Venue } from '@salver/core/api/routes/venues';
import type { ReactNode } from 'react';
import { joinParts, MenuRow } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function VenueRow({ venue, onPress }: { venue: Venue; onPress(): void }): ReactNode {
  const t = useText();
  return (
    <MenuRow
      title={venue.name}
      hint={joinParts(venue.address, venue.approximate && t('calendar.approximate'))}
      icon="map-pin"
      tone={venue.approximate ? 'amber' : 'blue'}
      onPress={onPress}
    />
  );
}
