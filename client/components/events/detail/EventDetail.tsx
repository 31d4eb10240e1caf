import type { FullEvent } from '@salver/core/api/routes/events';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BriefingCard } from '@/components/shifts/BriefingCard';
import { Banner, Card, Section, space, Stack, Text, useLayout } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { ApproximateVenueBanner } from '../ApproximateVenueBanner';
import { EditableVenueCard } from '../EditableVenueCard';
import { ScheduleLines } from '../ScheduleLines';
import { VenueSheet } from '../VenueSheet';
import { EventCard } from '../EventCard';
import { EventMainButton } from './EventMainButton';
import { EventMenu } from './EventMenu';
import { EventShifts } from './EventShifts';

export function EventDetail({ event }: { event: FullEvent }): ReactNode {
  const t = useText();
  const hasColumns = useLayout() !== 'phone';
  const [isEditingVenue, setEditingVenue] = useState(false);
  return (
    <Stack gap={space.section} style={hasColumns && styles.columns}>
      <Stack gap={space.section} style={hasColumns && styles.mainColumn}>
        <Stack>
          <EventCard event={event} hideName={hasColumns} />
          {event.status === 'draft' && <Banner message={t('events.detail.draftNote')} />}
          {event.status === 'closed' && (
            <Banner icon="lock" message={t('events.detail.closedNote')} />
          )}
          {event.approximate && <ApproximateVenueBanner venueId={event.venue.id} />}
          <EventMainButton event={event} />
        </Stack>
        <EventShifts event={event} />
      </Stack>
      <Stack gap={space.section} style={hasColumns && styles.sideColumn}>
        <EventMenu event={event} />
        {event.series.length > 0 && (
          <Section title={t('events.detail.series')}>
            {event.series.map((series) => (
              <Card key={series.id} gap={space.xs}>
                <Text variant="title">{series.jobTitle}</Text>
                <ScheduleLines schedule={{ ...series, pattern: 'recurring' }} />
              </Card>
            ))}
          </Section>
        )}
        <Section title={t('common.venue')}>
          <EditableVenueCard venue={event.venue} onEdit={() => setEditingVenue(true)} />
        </Section>
        <BriefingCard briefing={event.briefing} />
        {isEditingVenue && (
          <VenueSheet venue={event.venue} onClose={() => setEditingVenue(false)} />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  mainColumn: { flex: 5 },
  sideColumn: { flex: 3, minWidth: 300 },
});
