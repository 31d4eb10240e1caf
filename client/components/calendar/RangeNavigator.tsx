import { getPagedDate, getViewRange } from '@salver/core/rules/calendarView';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  MonthPicker,
  radius,
  Row,
  Sheet,
  size,
  space,
  Tap,
  Text,
  useLayout,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';

/** The current range between previous and next buttons. Pressing the range opens a date picker. */
export function RangeNavigator(): ReactNode {
  const t = useText();
  const format = useFormat();
  const isPhone = useLayout() === 'phone';
  const { view, selectedDate, today, selectDate } = useCalendar();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const titles = {
    month: format.date(selectedDate, 'month'),
    week: format.dateRange(getViewRange('week', selectedDate)),
    day: format.date(selectedDate, isPhone ? 'weekday' : 'long'),
  };

  function pickDate(date: string): void {
    selectDate(date);
    setPickerOpen(false);
  }

  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t(`calendar.previous.${view}`)}
        onPress={() => selectDate(getPagedDate(view, selectedDate, -1, today))}
      />
      <Tap
        label={`${titles[view]}, ${t('calendar.goToDate')}`}
        onPress={() => setPickerOpen(true)}
        style={[styles.title, isPhone ? styles.phoneTitle : styles.wideTitle]}
      >
        <Text variant="section" numberOfLines={1} aria-live="polite" maxFontSizeMultiplier={1.3}>
          {titles[view]}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Tap>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t(`calendar.next.${view}`)}
        onPress={() => selectDate(getPagedDate(view, selectedDate, 1, today))}
      />
      {isPickerOpen && (
        <Sheet
          title={t('calendar.goToDate')}
          narrow
          onClose={() => setPickerOpen(false)}
          footer={
            <Button label={t('common.today')} variant="secondary" onPress={() => pickDate(today)} />
          }
        >
          <MonthPicker chosen={[selectedDate]} onPick={pickDate} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.inner,
  },
  phoneTitle: { flex: 1 },
  // A minimum width keeps the next button under the pointer while the title changes.
  wideTitle: { minWidth: 250 },
});
