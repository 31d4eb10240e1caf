import type { WorkSummary } from '@salver/core/api/routes/people';
import { useState, type ReactNode } from 'react';
import { ShiftCard } from '@/components/calendar/ShiftCard';
import { Badge, Button, Card, ReadView, Section, Segments, StatStrip, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const COLLAPSED_SHIFT_COUNT = 3;

export function PersonWork({ memberId }: { memberId: string }): ReactNode {
  const read = useRead('GET /members/:memberId/work-summary', { params: { memberId } });
  return (
    <ReadView read={read}>
      {(summary) => (
        <>
          <WorkTotalsSection {...summary} />
          <UpcomingShiftsSection {...summary} />
        </>
      )}
    </ReadView>
  );
}

function WorkTotalsSection({ totals }: WorkSummary): ReactNode {
  const t = useText();
  const format = useFormat();
  const [period, setPeriod] = useState<keyof typeof totals>('thisMonth');
  const { hours, shiftCount, lateCount, absentCount } = totals[period];
  return (
    <Section title={t('people.person.work')}>
      <Segments
        label={t('common.dates')}
        options={[
          { value: 'thisMonth', label: t('common.thisMonth') },
          { value: 'lastMonth', label: t('common.lastMonth') },
          { value: 'allTime', label: t('people.person.allTime') },
        ]}
        value={period}
        onChange={setPeriod}
      />
      <StatStrip
        stats={[
          { label: t('common.hours'), value: format.number(hours) },
          { label: t('people.person.shifts'), value: shiftCount },
          {
            label: t('people.person.late'),
            value: lateCount,
            tone: lateCount > 0 ? 'amber' : undefined,
          },
          {
            label: t('people.person.absent'),
            value: absentCount,
            tone: absentCount > 0 ? 'red' : undefined,
          },
        ]}
      />
    </Section>
  );
}

function UpcomingShiftsSection({ upcoming, upcomingCount }: WorkSummary): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleShifts = isExpanded ? upcoming : upcoming.slice(0, COLLAPSED_SHIFT_COUNT);
  const omittedCount = upcomingCount - upcoming.length;
  return (
    <Section title={t('people.person.upcoming')}>
      {upcoming.length === 0 && (
        <Card>
          <Text tone="muted">{t('people.person.noUpcoming')}</Text>
        </Card>
      )}
      {visibleShifts.map((shift) => (
        <ShiftCard
          key={shift.id}
          shift={{ ...shift, mine: shift.booked ? 'accepted' : 'offered' }}
          showDate
          badge={
            shift.booked ? (
              <Badge label={t('people.person.booked')} tone="blue" />
            ) : (
              <Badge label={t('people.person.offered')} tone="violet" />
            )
          }
          onPress={() => navigate('Shift', { shiftId: shift.id })}
        />
      ))}
      {visibleShifts.length < upcoming.length && (
        <Button
          label={t('common.showMore')}
          variant="secondary"
          compact
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && omittedCount > 0 && (
        <Text tone="muted" align="center">
          {t('people.person.laterShifts', { count: omittedCount })}
        </Text>
      )}
    </Section>
  );
}
