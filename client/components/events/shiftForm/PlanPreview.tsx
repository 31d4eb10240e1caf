import { seriesHorizon } from '@salver/core/rules/recurrence';
import { previewSchedules } from '@salver/core/rules/schedulePreview';
import type { Schedule } from '@salver/core/rules/shiftPlan';
import { HOUR } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Card, joinParts, Row, space, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';

const MAX_LISTED_DATES = 8;

/** The shifts that saving `schedules` creates. Renders nothing until there is at least one. */
export function PlanPreview({ schedules }: { schedules: Schedule[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const preview = previewSchedules(schedules, seriesHorizon(useNow(HOUR)));
  const { dates, continuesUntil } = preview;
  const [firstDate] = dates;
  if (!firstDate && !continuesUntil) return null;
  const hiddenCount = dates.length - MAX_LISTED_DATES;
  return (
    <>
      <Card tint="blue" label={t('events.editor.preview')} gap={space.xs}>
        <Text variant="caption" weight="600" tone="blue">
          {t('events.editor.preview')}
        </Text>
        <Text variant="title" tone="blue">
          {joinParts(
            t('calendar.shifts', { count: preview.shiftCount }),
            t('events.slots', { count: preview.slotCount }),
          )}
        </Text>
        <Row wrap gap={space.md} style={styles.dates}>
          {dates.slice(0, MAX_LISTED_DATES).map((date) => (
            <Text key={date} tone="blue">
              {format.date(date, 'weekday')}
            </Text>
          ))}
          {hiddenCount > 0 && <Text tone="blue">{t('calendar.more', { count: hiddenCount })}</Text>}
        </Row>
        {continuesUntil && (
          <Text variant="caption" tone="blue">
            {t('events.shift.beyondHorizon', { date: format.date(continuesUntil) })}
          </Text>
        )}
      </Card>
      {firstDate && firstDate < today && (
        <Banner tone="amber" message={t('events.shift.inPast', { date: format.date(firstDate) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ dates: { rowGap: 0 } });
