import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface DragPanelProps {
  draggable: boolean;
  /** The part that can be dragged. */
  handle: ReactNode;
  onDragAway(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** How far below its place a panel starts, and how far a drag must take it to close it. */
export const ENTRY_OFFSET = 64;
export const CLOSING_DRAG = 96;
export const SETTLE_MS = 160;
