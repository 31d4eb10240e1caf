import type { Venue } from '@salver/core/api/routes/venues';
import { matchesSearch } from '@salver/core/search';
import { useState, type ReactNode } from 'react';
import { EditableVenueCard } from '@/components/events/EditableVenueCard';
import { VenueSheet } from '@/components/events/VenueSheet';
import { EmptyState, joinParts, List } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function VenueList({ venues, search }: { venues: Venue[]; search: string }): ReactNode {
  const t = useText();
  const [editedVenue, setEditedVenue] = useState<Venue>();
  return (
    <>
      <List
        items={venues.filter(({ name, address, clientName }) =>
          matchesSearch(joinParts(name, address, clientName), search),
        )}
        keyOf={(venue) => venue.id}
        columns={{ tablet: 2 }}
        renderItem={(venue) => (
          <EditableVenueCard venue={venue} showClient onEdit={() => setEditedVenue(venue)} />
        )}
        empty={
          venues.length > 0 ? (
            <EmptyState icon="search" title={t('common.noMatches')} />
          ) : (
            <EmptyState
              icon="map-pin"
              title={t('events.venue.empty')}
              message={t('events.venue.emptyHint')}
            />
          )
        }
      />
      {editedVenue && <VenueSheet venue={editedVenue} onClose={() => setEditedVenue(undefined)} />}
    </>
  );
}
