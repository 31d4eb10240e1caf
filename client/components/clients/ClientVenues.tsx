import type { Venue } from '@salver/core/api/routes/venues';
import { useState, type ReactNode } from 'react';
import { EditableVenueCard } from '@/components/events/EditableVenueCard';
import { VenueSheet } from '@/components/events/VenueSheet';
import { Button, Grid, ReadView, Section, Text } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export function ClientVenues({ clientId }: { clientId: string }): ReactNode {
  const t = useText();
  const read = useRead('GET /venues', { query: { clientId } });
  const [sheet, setSheet] = useState<{ venue?: Venue }>();
  return (
    <Section
      title={t('events.venue.title')}
      action={
        <Button
          label={t('events.venue.add')}
          icon="plus"
          variant="tinted"
          compact
          onPress={() => setSheet({})}
        />
      }
    >
      <ReadView read={read}>
        {({ venues }) =>
          venues.length === 0 ? (
            <Text tone="muted">{t('events.venue.emptyHint')}</Text>
          ) : (
            <Grid columns={{ tablet: 2, wide: 3 }}>
              {venues.map((venue) => (
                <EditableVenueCard
                  key={venue.id}
                  venue={venue}
                  onEdit={() => setSheet({ venue })}
                />
              ))}
            </Grid>
          )
        }
      </ReadView>
      {sheet && (
        <VenueSheet venue={sheet.venue} clientId={clientId} onClose={() => setSheet(undefined)} />
      )}
    </Section>
  );
}
