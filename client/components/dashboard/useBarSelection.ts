import { useState, type KeyboardEvent } from 'react';
import { Platform, type ViewProps } from 'react-native';

/** How far each arrow key and screen reader action moves the selection. */
const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  decrement: -1,
  increment: 1,
};

interface BarSelection {
  selectedIndex: number | undefined;
  clearSelection(): void;
  /** For the view that spans the bars. */
  viewProps: ViewProps;
}

/** Selects one of `barCount` bars by touch, drag, hover, arrow keys or screen reader. */
export function useBarSelection(barCount: number, width: number): BarSelection {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const clearSelection = (): void => setSelectedIndex(undefined);
  const selectIndex = (index: number): void =>
    setSelectedIndex(Math.max(0, Math.min(barCount - 1, index)));
  const selectAtX = (x: number): void => selectIndex(Math.floor((x / width) * barCount));

  function moveSelection(command: string): void {
    const step = STEPS[command];
    if (step) selectIndex(selectedIndex === undefined ? 0 : selectedIndex + step);
  }

  const viewProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => selectAtX(nativeEvent.locationX),
    onResponderMove: ({ nativeEvent }) => selectAtX(nativeEvent.locationX),
    // The enclosing scroll view has taken over the gesture.
    onResponderTerminate: clearSelection,
    onPointerMove: ({ nativeEvent }) => selectAtX(nativeEvent.offsetX),
    onPointerLeave({ nativeEvent }) {
      if (nativeEvent.pointerType === 'mouse') clearSelection();
    },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => moveSelection(nativeEvent.actionName),
    ...(Platform.OS === 'web' && { onKeyDown: ({ key }: KeyboardEvent) => moveSelection(key) }),
  };
  return { selectedIndex, clearSelection, viewProps };
}
