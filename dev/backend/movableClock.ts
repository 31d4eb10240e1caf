import { toInstant, type Clock, type Instant } from '@salver/core/rules/time';

export interface MovableClock extends Clock {
  set(at: Instant | string): void;
  advance(ms: number): void;
}

/** A clock that can be set. Between moves it follows `base`, which may well stand still. */
export function movableClock(base: () => Instant): MovableClock {
  let offset = 0;
  return {
    now: () => base() + offset,
    set(at) {
      offset = (typeof at === 'string' ? toInstant(at) : at) - base();
    },
    advance(ms) {
      offset += ms;
    },
  };
}
