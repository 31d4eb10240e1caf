import type { FullEvent } from '@salver/core/api/routes/events';
import { isWithin } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { ShiftCard } from '@/components/calendar/ShiftCard';
import { Button, Card, ChipGroup, Grid, ReadView, Section, Text } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { AddShiftSheet } from '../AddShiftSheet';
import { useListLimit } from '../useListLimit';

const INITIAL_LIMIT = 10;
const PERIODS = ['upcoming', 'past'] as const;
type Period = (typeof PERIODS)[number];

export function EventShifts({ event }: { event: FullEvent }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>(
    event.endDate < today ? 'past' : 'upcoming',
  );
  const [isAdding, setAdding] = useState(false);
  const hasStarted = event.startDate <= today;
  const when = hasStarted ? selectedPeriod : 'upcoming';
  const { limit, increaseLimit } = useListLimit(INITIAL_LIMIT, when);
  const read = useRead(
    'GET /events/:eventId/shifts',
    { params: { eventId: event.id }, query: { when, limit } },
    { holdPrevious: true },
  );
  const eventDates = { from: event.startDate, to: event.endDate };

  const addButton = event.status !== 'closed' && (
    <Button
      label={t('events.addShift')}
      icon="plus"
      variant="tinted"
      compact
      onPress={() => setAdding(true)}
    />
  );
  return (
    <Section title={t('events.shifts')} action={addButton}>
      {hasStarted && (
        <ChipGroup
          label={t('common.dates')}
          hideLabel
          options={PERIODS.map((value) => ({ value, label: t(`events.lists.${value}`) }))}
          value={when}
          onChange={setSelectedPeriod}
        />
      )}
      <ReadView read={read}>
        {({ shifts, more }) => (
          <>
            {shifts.length === 0 ? (
              <Card>
                <Text tone="muted" align="center">
                  {t(
                    when === 'past'
                      ? 'events.detail.noPastShifts'
                      : 'events.detail.noUpcomingShifts',
                  )}
                </Text>
              </Card>
            ) : (
              <Grid columns={{ wide: 2 }}>
                {shifts.map((shift) => (
                  <ShiftCard
                    key={shift.id}
                    shift={shift}
                    showDate
                    withinEvent
                    onPress={() => navigate('Shift', { shiftId: shift.id })}
                  />
                ))}
              </Grid>
            )}
            {more && increaseLimit && (
              <Button label={t('common.showMore')} variant="text" onPress={increaseLimit} />
            )}
          </>
        )}
      </ReadView>
      {isAdding && (
        <AddShiftSheet
          eventId={event.id}
          eventName={event.name}
          timeZone={event.venue.timeZone}
          dates={isWithin(today, eventDates) ? { ...eventDates, from: today } : eventDates}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
