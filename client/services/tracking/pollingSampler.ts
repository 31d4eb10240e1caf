import type { Fix } from '@salver/core/rules/geo';
import { SECOND } from '@salver/core/rules/time';
import type { SampleListener, Sampler } from './Sampler';

const OFFER_EVERY = 2 * SECOND;

/** Samples on a timer while the app is open. A fix is only taken when the listener wants one. */
export function pollingSampler(currentFix: () => Promise<Fix | null>): Sampler {
  let listener: SampleListener | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let offering: Promise<unknown> | undefined;
  const offer = (): void => {
    offering ??= listener?.(currentFix).finally(() => (offering = undefined));
  };
  return {
    pageOnly: true,
    deliverTo: (next) => void (listener = next),
    start: async () => void (timer ??= setInterval(offer, OFFER_EVERY)),
    async stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
