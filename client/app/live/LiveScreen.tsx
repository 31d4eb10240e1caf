import { useState, type ReactNode } from 'react';
import { LiveEventView } from '@/components/live/LiveEventView';
import { getDefaultEvent } from '@/components/live/liveRoster';
import { PositionsProvider } from '@/components/live/PositionsContext';
import { RollCallSheet } from '@/components/live/RollCallSheet';
import { useLiveRoster } from '@/components/live/useLiveRoster';
import { Button, EmptyState, joinParts, ReadView, Screen } from '@/components/ui';
import { EventPicker } from '@/components/live/EventPicker';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

export default function LiveScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const getZoneNote = useZoneNote();
  const params = useParams('Live');
  const setParams = useSetParams();
  const read = useLiveRoster();
  const now = useNow();
  const [isRollCallOpen, setIsRollCallOpen] = useState(false);
  const [displayedId, setDisplayedId] = useState<string>();

  const { events = [], roster = [] } = read.data ?? {};
  const eventId = params.eventId ?? displayedId;
  const event = events.find(({ id }) => id === eventId) ?? getDefaultEvent(events, now);
  // The default depends on the time, and must not replace the event while the screen is in use.
  if (event && event.id !== displayedId) setDisplayedId(event.id);
  const hasChoice = events.length > 1;

  return (
    <Screen
      fill
      width="full"
      read={read}
      subtitle={
        event &&
        joinParts(
          !hasChoice && event.name,
          event.venue.name,
          getZoneNote(event.venue.timeZone, now),
        )
      }
      actions={
        event && (
          <Button
            label={t('live.rollCall.title')}
            icon="check-square"
            compact
            onPress={() => setIsRollCallOpen(true)}
          />
        )
      }
      toolbar={
        hasChoice &&
        event && (
          <EventPicker
            events={events}
            roster={roster}
            selected={event}
            onSelect={(id) => setParams({ eventId: id })}
          />
        )
      }
    >
      <ReadView read={read}>
        {() =>
          event ? (
            <PositionsProvider read={read}>
              <LiveEventView key={event.id} event={event} roster={roster} />
            </PositionsProvider>
          ) : (
            <EmptyState
              icon="map"
              title={t('live.empty.title')}
              message={t('live.empty.message')}
              action={{ label: t('live.empty.action'), onPress: () => navigate('Calendar') }}
            />
          )
        }
      </ReadView>
      {isRollCallOpen && event && (
        <RollCallSheet event={event} roster={roster} onClose={() => setIsRollCallOpen(false)} />
      )}
    </Screen>
  );
}
