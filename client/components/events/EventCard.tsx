import type { EventSummary } from '@salver/core/api/routes/events';
import type { ReactNode } from 'react';
import { getCoverageTone } from '@/components/calendar/statusTones';
import {
  Badge,
  Card,
  InfoLine,
  joinParts,
  ProgressBar,
  Row,
  space,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

interface EventCardProps {
  event: EventSummary;
  /** Omits the name and client, under a header that shows them. */
  hideName?: boolean;
  onPress?(): void;
}

export function EventCard({ event, hideName, onPress }: EventCardProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { accepted, headcount, offered } = event;
  const isPublished = event.status === 'published';
  const tone = isPublished ? getCoverageTone(event) : 'neutral';
  const statusText = t(`events.status.${event.status}`);
  const datesText =
    event.startDate === event.endDate
      ? format.date(event.startDate, 'long')
      : format.dateRange({ from: event.startDate, to: event.endDate });
  const coverageText = joinParts(
    t('calendar.shifts', { count: event.shifts }),
    headcount > 0 && t('calendar.booked', { accepted, headcount }),
    offered > 0 && t('calendar.offered', { count: offered }),
  );
  const statusBadge = <Badge label={statusText} tone={isPublished ? 'blue' : 'neutral'} />;
  return (
    <Card
      stripe={tone}
      label={[event.name, datesText, event.venueName, statusText, coverageText].join(', ')}
      gap={space.sm}
      grow={Boolean(onPress)}
      onPress={onPress}
    >
      {!hideName && (
        <Row align="flex-start">
          <Stack gap={0} grow>
            <Text variant="title">{event.name}</Text>
            {event.clientName !== null && (
              <Text variant="label" tone="soft" numberOfLines={1}>
                {event.clientName}
              </Text>
            )}
          </Stack>
          {statusBadge}
        </Row>
      )}
      <Row align="flex-start">
        <Stack gap={space.xs} grow>
          <InfoLine icon="calendar">{datesText}</InfoLine>
          <InfoLine icon="map-pin" tone={event.approximate ? 'amber' : undefined} numberOfLines={2}>
            {joinParts(event.venueName, event.approximate && t('calendar.approximate'))}
          </InfoLine>
          <InfoLine icon="users">{coverageText}</InfoLine>
        </Stack>
        {hideName && statusBadge}
      </Row>
      {headcount > 0 && (
        <ProgressBar value={accepted / headcount} label={t('events.detail.coverage')} tone={tone} />
      )}
    </Card>
  );
}
