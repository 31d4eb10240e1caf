import type { ReactNode } from 'react';
import { getCoverageTone } from '@/components/calendar/statusTones';
import { Badge, Menu, MenuRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const MAX_EVENT_COUNT = 5;

/** The next published events that have open slots. Renders nothing if there are none. */
export function UnderstaffedEvents({ onSelect }: { onSelect(eventId: string): void }): ReactNode {
  const t = useText();
  const format = useFormat();
  const upcoming = useRead('GET /events', { query: { list: 'upcoming' } }).data?.events ?? [];
  const events = upcoming
    .filter(({ status, hasOpenSlots }) => status === 'published' && hasOpenSlots)
    .slice(0, MAX_EVENT_COUNT);
  return (
    <Menu title={t('planner.understaffedEvents')}>
      {events.map((event) => (
        <MenuRow
          key={event.id}
          title={event.name}
          hint={format.dateRange({ from: event.startDate, to: event.endDate })}
          trailing={
            <Badge label={`${event.accepted}/${event.headcount}`} tone={getCoverageTone(event)} />
          }
          onPress={() => onSelect(event.id)}
        />
      ))}
    </Menu>
  );
}
