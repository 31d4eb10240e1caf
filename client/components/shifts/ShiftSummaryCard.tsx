import type { ShiftSummary } from '@salver/core/api/routes/shared';
import type { ReactNode } from 'react';
import { Card, InfoLine, Row, space, Stack, Text, type Tone, joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useShiftFormat } from './useShiftFormat';

interface ShiftSummaryCardProps {
  shift: ShiftSummary;
  venueName: string;
  /** Omits the job title and event, under a header that shows them. */
  hideTitle?: boolean;
  tone: Tone;
  badge: ReactNode;
  /** Additional `InfoLine` elements. */
  lines?: ReactNode;
  children?: ReactNode;
}

/** The job title, event, times and venue of a shift. */
export function ShiftSummaryCard({
  shift,
  venueName,
  hideTitle,
  tone,
  badge,
  lines,
  children,
}: ShiftSummaryCardProps): ReactNode {
  const format = useFormat();
  const { formatTitle, formatTimes, formatDuration } = useShiftFormat();
  return (
    <Card stripe={tone} label={formatTitle(shift)}>
      {!hideTitle && (
        <Row align="flex-start">
          <Stack gap={0} grow>
            <Text variant="header" heading={2}>
              {shift.jobTitle}
            </Text>
            <Text tone="muted">{shift.eventName}</Text>
          </Stack>
          {badge}
        </Row>
      )}
      <Row align="flex-start">
        <Stack gap={space.sm} grow>
          <InfoLine icon="calendar">{format.date(shift.date, 'long')}</InfoLine>
          <InfoLine icon="clock">{joinParts(formatTimes(shift), formatDuration(shift))}</InfoLine>
          <InfoLine icon="map-pin">{venueName}</InfoLine>
          {lines}
        </Stack>
        {hideTitle && badge}
      </Row>
      {children}
    </Card>
  );
}
