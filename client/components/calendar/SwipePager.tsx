import { getPagedDate } from '@salver/core/rules/calendarView';
import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useCalendar } from './CalendarContext';

const MIN_SWIPE_DISTANCE = 32;

/** Pages the calendar on a horizontal swipe. Taps and vertical scrolling pass through. */
export function SwipePager({ children }: { children: ReactNode }): ReactNode {
  const { view, selectedDate, today, selectDate } = useCalendar();
  const touchStart = useRef({ x: 0, y: 0 });

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    touchStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isHorizontalSwipe({ nativeEvent }: GestureResponderEvent): boolean {
    const distanceX = Math.abs(nativeEvent.pageX - touchStart.current.x);
    const distanceY = Math.abs(nativeEvent.pageY - touchStart.current.y);
    return distanceX > MIN_SWIPE_DISTANCE && distanceX > 2 * distanceY;
  }

  function handleRelease(event: GestureResponderEvent): void {
    if (!isHorizontalSwipe(event)) return;
    const offset = event.nativeEvent.pageX < touchStart.current.x ? 1 : -1;
    selectDate(getPagedDate(view, selectedDate, offset, today));
  }

  return (
    <View
      onStartShouldSetResponderCapture={recordTouchStart}
      onMoveShouldSetResponderCapture={isHorizontalSwipe}
      onResponderRelease={handleRelease}
    >
      {children}
    </View>
  );
}
