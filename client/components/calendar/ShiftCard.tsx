import { standingOf, type CalendarShift } from '@salver/core/rules/calendar';
import { MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Badge, Card, InfoLine, Row, space, Stack, Text } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { STANDING_TONES } from './standing';
import { useShiftWords } from './useShiftWords';

export function StandingBadge({ shift }: { shift: CalendarShift }): ReactNode {
  const t = useText();
  const standing = standingOf(shift, useNow(MINUTE));
  return <Badge label={t(`calendar.standing.${standing}`)} tone={STANDING_TONES[standing]} />;
}

interface ShiftCardProps {
  shift: CalendarShift;
  /** A card that can be pressed must have no control among its children. */
  onPress?(): void;
  selected?: boolean;
  showDate?: boolean;
  /** Leaves out the event and venue, under a heading that names them. */
  withinEvent?: boolean;
  /** Stands in for the shift's own badge. */
  badge?: ReactNode;
  children?: ReactNode;
}

export function ShiftCard({
  shift,
  onPress,
  selected,
  showDate,
  withinEvent,
  badge,
  children,
}: ShiftCardProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const words = useShiftWords();
  const organiser = useCan('organise');
  const standing = standingOf(shift, useNow(MINUTE));
  return (
    <Card
      stripe={STANDING_TONES[standing]}
      label={words.spoken(shift, standing)}
      gap={space.sm}
      grow={Boolean(onPress)}
      {...{ onPress, selected }}
    >
      <Row align="flex-start">
        <Stack gap={0} grow>
          <Text variant="title" numberOfLines={2}>
            {shift.jobTitle}
          </Text>
          {!withinEvent && (
            <Text variant="label" tone="soft" numberOfLines={2}>
              {shift.eventName}
            </Text>
          )}
        </Stack>
        {badge ?? <StandingBadge shift={shift} />}
      </Row>
      <Stack gap={space.xs}>
        <InfoLine icon={shift.seriesId ? 'repeat' : 'clock'}>
          {showDate && `${format.date(shift.date, 'weekday')} · `}
          {words.times(shift)}
        </InfoLine>
        {!withinEvent && (
          <InfoLine icon="map-pin" tone={shift.approximate ? 'amber' : undefined} numberOfLines={2}>
            {shift.venueName}
            {shift.approximate && ` · ${t('calendar.approximate')}`}
          </InfoLine>
        )}
        {organiser && !shift.cancelled && <InfoLine icon="users">{words.staffing(shift)}</InfoLine>}
        {standing === 'open' && (
          <InfoLine icon="users">
            {t('calendar.placesLeft', { count: shift.headcount - shift.accepted })}
          </InfoLine>
        )}
      </Stack>
      {children}
    </Card>
  );
}
