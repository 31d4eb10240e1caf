import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CLOSING_DRAG, ENTRY_OFFSET, SETTLE_MS, type DragPanelProps } from './drag';

export function DragPanel({
  draggable,
  handle,
  onDragAway,
  style,
  children,
}: DragPanelProps): ReactNode {
  const offset = useSharedValue(draggable ? ENTRY_OFFSET : 0);
  useEffect(() => offset.set(withTiming(0, { duration: SETTLE_MS })), [offset]);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .enabled(draggable)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY + velocityY / 10 > CLOSING_DRAG) scheduleOnRN(onDragAway);
      offset.set(withTiming(0, { duration: SETTLE_MS }));
    });

  // On Android a modal is its own window, so its gestures need their own root.
  return (
    <Animated.View style={[style, moved]}>
      <GestureHandlerRootView style={styles.handle}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{handle}</View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ handle: { flexGrow: 0 } });
