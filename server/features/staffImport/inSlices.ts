import { setImmediate } from 'node:timers/promises';
import { chunks } from '@salver/core/collections';

const SLICE = 1000;

/** Works through a long list, and lets other requests be answered between its slices. */
export async function inSlices<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => unknown,
): Promise<void> {
  for (const slice of chunks(items, SLICE)) {
    await work(slice);
    await setImmediate();
  }
}
