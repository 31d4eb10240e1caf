import type { Venue } from '@salver/core/api/routes/venues';
import { useState, type ReactNode } from 'react';
import { Banner, useAction } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { VenueSheet } from './VenueSheet';

/** Warns an organiser of an approximate venue, and opens its editor. */
export function ApproximateVenueBanner({ venueId }: { venueId: string }): ReactNode {
  const t = useText();
  const send = useSend();
  const [editedVenue, setEditedVenue] = useState<Venue>();
  const openEditor = useAction(async () => {
    setEditedVenue(await send('GET /venues/:venueId', { params: { venueId } }, { quiet: true }));
  });
  return (
    <>
      <Banner
        tone="amber"
        title={t('events.venue.approximateTitle')}
        message={t('events.venue.approximateMessage')}
        action={{ label: t('events.venue.setPin'), onPress: openEditor.run, busy: openEditor.busy }}
      />
      {editedVenue && <VenueSheet venue={editedVenue} onClose={() => setEditedVenue(undefined)} />}
    </>
  );
}
