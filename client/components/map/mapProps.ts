import type { Point } from '@salver/core/rules/geo';
import type { Area, Camera, Size } from '@salver/core/rules/mapProjection';
import { Platform } from 'react-native';
import type { Tone } from '@/components/ui';

export interface MapPin extends Point {
  id: string;
  /** A person's name. The pin shows its initials. */
  label: string;
  /** A second line under the label of the selected pin. */
  detail?: string;
  tone: Tone;
}

export interface VenueMapProps {
  /** For screen readers. */
  label: string;
  /** The main pin, with a ring if it has a radius. */
  venue?: (Area & { name?: string }) | null;
  pins?: readonly MapPin[];
  selectedId?: string;
  onPinPress?(id: string): void;
  ownPosition?: (Point & { accuracyM?: number }) | null;
  /** Makes a press, or Enter, choose a point. Hand it back as `venue`. */
  onDrop?(point: Point): void;
  /** What stays in view until the person moves the map. */
  fit?: 'all' | 'venue';
  /** Where to look while there is nothing to show. */
  near?: Area | null;
  /** Makes the map a rounded box of this height. Otherwise it fills its parent. */
  height?: number;
  /** The room that the screen's own overlays take. */
  inset?: { top?: number; bottom?: number };
}

/** What draws the ground and the pins: Google's map, or the site plan. */
export interface SurfaceProps extends Pick<
  VenueMapProps,
  'label' | 'venue' | 'selectedId' | 'onPinPress' | 'ownPosition' | 'onDrop'
> {
  pins: readonly MapPin[];
  size: Size;
  inset: { top: number; bottom: number };
  camera: Camera;
  onCamera(camera: Camera): void;
}

/** Beyond this many, pins are dots without initials. */
export const MOST_LETTERED_PINS = 40;

/** The venue's pin, with its point at the origin. */
export const VENUE_PIN_PATH = 'M0 0C-4-8-14-15-14-26a14 14 0 1 1 28 0C14-15 4-8 0 0z';

/** Names an SVG group for screen readers. On phones react-native-svg ignores `aria-label`. */
export const named = (label: string): object =>
  Platform.OS === 'web'
    ? { role: 'img', 'aria-label': label }
    : { accessible: true, accessibilityLabel: label };
