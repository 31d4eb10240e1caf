import type { Point } from '@salver/core/rules/geo';

/** The device name of a phone, or of a browser tab outside the dev page. */
export const DEFAULT_DEVICE = 'default';

export type PositionOverride = { mode: 'denied' } | { mode: 'venue' | 'away'; point: Point };

/** The simulation state that the development app polls from `GET /state` of the dev page. */
export interface DevState {
  clockOffsetMs: number;
  /** By device name. A device without an entry uses its real position. */
  positions: Record<string, PositionOverride | undefined>;
}
