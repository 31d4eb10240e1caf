import type { ReactNode } from 'react';
import { EventCard } from '@/components/events/EventCard';
import { useListLimit } from '@/components/events/useListLimit';
import { Button, Grid, ReadView, Section, Text } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const INITIAL_LIMIT = 6;

export function ClientEvents({ clientId }: { clientId: string }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { limit, increaseLimit } = useListLimit(INITIAL_LIMIT);
  const read = useRead('GET /events', { query: { clientId, limit } }, { holdPrevious: true });
  return (
    <Section
      title={t('events.title')}
      action={
        <Button
          label={t('events.new')}
          icon="plus"
          variant="tinted"
          compact
          onPress={() => navigate('NewEvent', { clientId })}
        />
      }
    >
      <ReadView read={read}>
        {({ events, more }) => (
          <>
            {events.length === 0 && <Text tone="muted">{t('events.empty.all')}</Text>}
            <Grid columns={{ tablet: 2, wide: 3 }}>
              {events.map((event) => (
                <EventCard
                  key={event.id}
                  event={event}
                  onPress={() => navigate('Event', { eventId: event.id })}
                />
              ))}
            </Grid>
            {more && increaseLimit && (
              <Button label={t('common.showMore')} variant="text" onPress={increaseLimit} />
            )}
          </>
        )}
      </ReadView>
    </Section>
  );
}
