import type { Attention } from '@salver/core/api/routes/dashboard';
import type { ReactNode } from 'react';
import { Badge, Banner, Grid, joinParts, Menu, MenuRow, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

export function AttentionList({ attention }: { attention: Attention }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { notArrivedCount, reviewCount, cleanCount, unfilled } = attention;
  if (notArrivedCount + reviewCount + cleanCount + unfilled.shiftCount === 0) {
    return <Banner tone="green" message={t('dashboard.attention.none')} />;
  }
  const cleanRowsText = t('dashboard.attention.clean', { count: cleanCount });
  return (
    <Section title={t('dashboard.attention.title')}>
      <Grid columns={{ wide: unfilled.shiftCount > 0 ? 2 : 1 }}>
        <Menu>
          {notArrivedCount > 0 && (
            <MenuRow
              icon="user-x"
              tone="red"
              title={t('dashboard.attention.notArrived', { count: notArrivedCount })}
              hint={t('dashboard.attention.notArrivedHint')}
              onPress={() => navigate('Live')}
            />
          )}
          {reviewCount + cleanCount > 0 && (
            <MenuRow
              icon="clipboard"
              tone="amber"
              title={
                reviewCount > 0
                  ? t('dashboard.attention.review', { count: reviewCount })
                  : cleanRowsText
              }
              hint={reviewCount > 0 && cleanCount > 0 ? cleanRowsText : t('timesheets.title')}
              onPress={() => navigate('Timesheets')}
            />
          )}
          {unfilled.shiftCount > 0 && (
            <MenuRow
              icon="users"
              tone="violet"
              title={t('dashboard.attention.unfilled', { count: unfilled.shiftCount })}
              hint={t('dashboard.attention.unfilledHint', { count: unfilled.slotCount })}
              onPress={() => navigate('Planner', { from: unfilled.from, to: unfilled.to })}
            />
          )}
        </Menu>
        {unfilled.shiftCount > 0 && <UnfilledShifts shifts={unfilled.earliestShifts} />}
      </Grid>
    </Section>
  );
}

function UnfilledShifts({
  shifts,
}: {
  shifts: Attention['unfilled']['earliestShifts'];
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  return (
    <Menu>
      {shifts.map((shift) => (
        <MenuRow
          key={shift.id}
          title={shift.eventName}
          hint={joinParts(shift.jobTitle, format.dateTime(shift.startsAt, shift.timeZone))}
          trailing={
            <Badge
              label={t('dashboard.attention.needed', { count: shift.headcount - shift.accepted })}
              tone={shift.accepted === 0 ? 'red' : 'amber'}
            />
          }
          onPress={() => navigate('Shift', { shiftId: shift.id })}
        />
      ))}
    </Menu>
  );
}
