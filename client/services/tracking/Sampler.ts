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
  /** Call it as the bundle loads: a phone may start the app in the background to hand over a fix. */
  deliverTo(listener: SampleListener): void;
  start(notice: SamplingNotice): Promise<void>;
  stop(): Promise<void>;
}
