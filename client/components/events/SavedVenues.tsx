import type { Venue } from '@salver/core/api/routes/venues';
import { useState, type ReactNode } from 'react';
import { Button, Menu } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { VenueRow } from './VenueRow';

const PAGE_SIZE = 20;

interface SavedVenuesProps {
  /** This client's venues are listed first. */
  clientId: string;
  onSelect(venue: Venue): void;
}

export function SavedVenues({ clientId, onSelect }: SavedVenuesProps): ReactNode {
  const t = useText();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const venues = useRead('GET /venues', { query: { sort: 'usage' } }).data?.venues ?? [];
  const sortedVenues = [
    ...venues.filter((venue) => venue.clientId === clientId),
    ...venues.filter((venue) => venue.clientId !== clientId),
  ];
  return (
    <>
      <Menu title={t('events.venue.saved')}>
        {sortedVenues.slice(0, limit).map((venue) => (
          <VenueRow key={venue.id} venue={venue} onPress={() => onSelect(venue)} />
        ))}
      </Menu>
      {venues.length > limit && (
        <Button
          label={t('common.showMore')}
          variant="text"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
