import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../theme/tokens';

/** Scrolls to a view inside the nearest `Scroller`. */
export const RevealContext = createContext<((view: View) => void) | undefined>(undefined);

/** The scrolling body of a screen, sheet or pane. */
export function Scroller(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const reveal = useCallback((view: View) => {
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.gutter }),
    );
  }, []);
  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        innerViewRef={content}
        keyboardShouldPersistTaps="handled"
        // A keyboard can scroll only what can take the focus.
        tabIndex={Platform.OS === 'web' && contentHeight > height ? 0 : undefined}
        style={{ outlineOffset: -2 }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, next) => setContentHeight(next)}
        {...props}
      />
    </RevealContext>
  );
}
