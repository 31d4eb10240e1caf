import { panned, zoomed, type Camera, type Offset } from '@salver/core/rules/mapProjection';
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import { Platform, type GestureResponderEvent, type View, type ViewProps } from 'react-native';
import type { SurfaceProps } from './mapProps';

const TAP_SLOP = 6;
const KEY_STEP = 40;

const KEYS: Partial<Record<string, (camera: Camera) => Camera>> = {
  ArrowLeft: (camera) => panned(camera, { x: KEY_STEP, y: 0 }),
  ArrowRight: (camera) => panned(camera, { x: -KEY_STEP, y: 0 }),
  ArrowUp: (camera) => panned(camera, { x: 0, y: KEY_STEP }),
  ArrowDown: (camera) => panned(camera, { x: 0, y: -KEY_STEP }),
  '+': (camera) => zoomed(camera, 1),
  '=': (camera) => zoomed(camera, 1),
  '-': (camera) => zoomed(camera, -1),
};

/** The middle of the fingers on the page, and how far apart they are: 0 for one finger. */
type Grip = Offset & { spread: number };

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

const minus = (a: Offset, b: Offset): Offset => ({ x: a.x - b.x, y: a.y - b.y });

interface PlanGestures {
  handlers: ViewProps & { ref: Ref<View> };
  /** The keyboard is in use, so the middle of the map is where Enter will press. */
  aiming: boolean;
}

/** Drag, pinch and tap everywhere, and the wheel and the keyboard in a browser. */
export function usePlanGestures(
  { camera, onCamera, size }: SurfaceProps,
  onPress: (at: Offset) => void,
): PlanGestures {
  const ref = useRef<View>(null);
  const gesture = useRef<{ camera: Camera; grip: Grip; middle: Offset; moved: boolean }>(null);
  const [aiming, setAiming] = useState(false);

  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const box = (event.currentTarget as Element).getBoundingClientRect();
    const focus = minus(event, { x: box.x + box.width / 2, y: box.y + box.height / 2 });
    // A trackpad's pinch arrives as a finer wheel with Ctrl held.
    onCamera(
      zoomed(camera, Math.max(-1, Math.min(1, -event.deltaY / (event.ctrlKey ? 60 : 200))), focus),
    );
  });
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const move = KEYS[event.key];
    if (event.ctrlKey || event.metaKey || event.altKey || (!move && event.key !== 'Enter')) return;
    event.preventDefault();
    setAiming(true);
    if (move) onCamera(move(camera));
    else onPress({ x: 0, y: 0 });
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as unknown as HTMLElement;
    const listening = new AbortController();
    const { signal } = listening;
    element.addEventListener('wheel', (event) => onWheel(event), { signal, passive: false });
    element.addEventListener('keydown', (event) => onKey(event), { signal });
    element.addEventListener('blur', () => setAiming(false), { signal });
    return () => listening.abort();
  }, []);

  const handlers: PlanGestures['handlers'] = {
    ref,
    tabIndex: 0,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const middle = {
        x: pageX - locationX + size.width / 2,
        y: pageY - locationY + size.height / 2,
      };
      gesture.current = { camera, grip: gripOf(event), middle, moved: false };
      // Keeps Android's scroll view from taking the drag.
      return true;
    },
    onResponderMove(event) {
      const start = gesture.current;
      if (!start) return;
      const grip = gripOf(event);
      if (Boolean(grip.spread) !== Boolean(start.grip.spread)) {
        gesture.current = { ...start, camera, grip, moved: true };
        return;
      }
      const drag = minus(grip, start.grip);
      start.moved ||= grip.spread > 0 || Math.hypot(drag.x, drag.y) > TAP_SLOP;
      const levels = grip.spread && Math.log2(grip.spread / start.grip.spread);
      if (start.moved)
        onCamera(panned(zoomed(start.camera, levels, minus(start.grip, start.middle)), drag));
    },
    onResponderRelease() {
      const start = gesture.current;
      if (start && !start.moved) onPress(minus(start.grip, start.middle));
    },
  };
  return { handlers, aiming };
}
