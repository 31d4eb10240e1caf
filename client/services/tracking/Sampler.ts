import type { Fix } from '@salver/core/rules/geo';
import type { Instant } from '@salver/core/rules/time';

/** A chance of a position. `takenAt` is set where the system has already taken the fix. */
export type SampleListener = (take: () => Promise<Fix | null>, takenAt?: Instant) => Promise<void>;

/** What Android shows for as long as positions are taken. */
export interface SamplingNotice {
  title: string;
  body: string;
}

/** Offers positions between `start` and `stop`, more often than they are wanted. */
export interface Sampler {
  /** Whether it works only while the app is open on screen. */
  pageOnly: boolean;
  /**
   * Must be called while the bundle loads, because the OS may launch the app headless to deliver a
   * fix. A background task awaits `beforeSuspend` after each batch of fixes.
   */
  deliverTo(listener: SampleListener, beforeSuspend: () => Promise<void>): void;
  start(notice: SamplingNotice): Promise<void>;
  stop(): Promise<void>;
}
