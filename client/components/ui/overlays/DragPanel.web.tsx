import { useEffect, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { CLOSING_DRAG, ENTRY_OFFSET, SETTLE_MS, type DragPanelProps } from './drag';

const calm = (): boolean => matchMedia('(prefers-reduced-motion: reduce)').matches;

/** A browser moves the panel with a CSS transition, which spares it two large libraries. */
export function DragPanel({
  draggable,
  handle,
  onDragAway,
  style,
  children,
}: DragPanelProps): ReactNode {
  const [offset, setOffset] = useState(() => (draggable && !calm() ? ENTRY_OFFSET : 0));
  const [grabbedAt, setGrabbedAt] = useState<number>();
  useEffect(() => {
    const frame = requestAnimationFrame(() => setOffset(0));
    return () => cancelAnimationFrame(frame);
  }, []);

  const dragged = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - (grabbedAt ?? nativeEvent.pageY));
  const release = (event: GestureResponderEvent): void => {
    if (dragged(event) > CLOSING_DRAG) onDragAway();
    setGrabbedAt(undefined);
    setOffset(0);
  };

  return (
    <View
      style={[style, grabbedAt === undefined && settling, { transform: [{ translateY: offset }] }]}
    >
      <View
        style={draggable && grabbable}
        onStartShouldSetResponder={() => draggable}
        onResponderGrant={({ nativeEvent }) => setGrabbedAt(nativeEvent.pageY)}
        onResponderMove={(event) => setOffset(dragged(event))}
        onResponderRelease={release}
        onResponderTerminate={release}
      >
        {handle}
      </View>
      {children}
    </View>
  );
}

const settling = { transition: `transform ${SETTLE_MS}ms ease-out` } as ViewStyle;
const grabbable = { touchAction: 'none', userSelect: 'none' } as ViewStyle;
