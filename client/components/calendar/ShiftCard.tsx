import { getDisplayStatus, type CalendarShift } from '@salver/core/rules/calendar';
import { MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Card, InfoLine, Row, space, Stack, Text } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { ShiftStatusBadge } from './ShiftStatusBadge';
import { STATUS_TONES } from './statusTones';
import { useShiftText } from './useShiftText';

interface ShiftCardProps {
  shift: CalendarShift;
  /** A card that can be pressed must have no control among its children. */
  onPress?(): void;
  selected?: boolean;
  showDate?: boolean;
  /** Leaves out the event and venue, under a heading that names them. */
  withinEvent?: boolean;
  /** Replaces the status badge. */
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
  const shiftText = useShiftText();
  const isOrganiser = useCan('organise');
  const status = getDisplayStatus(shift, useNow(MINUTE));
  return (
    <Card
      stripe={STATUS_TONES[status]}
      label={shiftText.formatLabel(shift, status)}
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
        {badge ?? <ShiftStatusBadge shift={shift} />}
      </Row>
      <Stack gap={space.xs}>
        <InfoLine icon={shift.seriesId ? 'repeat' : 'clock'}>
          {showDate && `${format.date(shift.date, 'weekday')} · `}
          {shiftText.formatTimes(shift)}
        </InfoLine>
        {!withinEvent && (
          <InfoLine icon="map-pin" tone={shift.approximate ? 'amber' : undefined} numberOfLines={2}>
            {shift.venueName}
            {shift.approximate && ` · ${t('calendar.approximate')}`}
          </InfoLine>
        )}
        {isOrganiser && !shift.cancelled && (
          <InfoLine icon="users">{shiftText.formatStaffing(shift)}</InfoLine>
        )}
        {status === 'open' && (
          <InfoLine icon="users">
            {t('calendar.slotsLeft', { count: shift.headcount - shift.accepted })}
          </InfoLine>
        )}
      </Stack>
      {children}
    </Card>
  );
}
