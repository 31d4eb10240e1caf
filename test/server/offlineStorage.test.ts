import { DAY } from '@salver/core/rules/time';
import { expect, test } from 'vitest';
import { createReadCache } from '@/services/readCache';
import { createMemoryStore } from '../../bench/support/memoryStore';
import { rome } from '../support/punching';
import { createRealBackend } from '../support/queueBackends';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { createNetwork, launchServices } from '../support/testDevice';

const MEGABYTE = 1_000_000;

const env = await setUpTestEnv({ now: rome('18:04') });

const buildEntry = (size, values) => ({
  data: 'x'.repeat(size),
  readAt: 0,
  essential: true,
  ...values,
});

/** Like Android's storage: it cannot read a value over 2 MB, and holds `capacity` in total. */
function createLimitedStore(capacity = 6 * MEGABYTE) {
  const store = createMemoryStore();
  return {
    ...store,
    async getItem(key) {
      const value = await store.getItem(key);
      if (value?.length > 2 * MEGABYTE) throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key, value) {
      const otherKeys = (await store.getAllKeys()).filter((otherKey) => otherKey !== key);
      const usedSize = (await Promise.all(otherKeys.map(store.getItem))).join('').length;
      if (usedSize + value.length > capacity) throw new Error('Database or disk is full');
      await store.setItem(key, value);
    },
  };
}

async function launchOffline(disk) {
  const backend = await createRealBackend(env);
  const network = { ...createNetwork(), offline: true };
  const launchApp = () => launchServices({ ...backend, clock: env.clock, disk, network });
  const app = await launchApp();
  await app.session.save(await backend.signIn('worker'));
  return { backend, network, app, launchApp };
}

test('a queued check-in syncs once after a restart with an unreadable 3 MB calendar', async () => {
  const disk = createLimitedStore();
  const { backend, network, app, launchApp } = await launchOffline(disk);
  await disk.setItem('cache.calendar', JSON.stringify(buildEntry(3 * MEGABYTE)));
  await app.savePunch(backend.assignmentId, 'in');
  app.queue.close();

  network.offline = false;
  const restartedApp = await launchApp();
  await restartedApp.queue.flush();

  expect(await restartedApp.cache.get('calendar')).toBeNull();
  expect(network.routes).toEqual(['POST /assignments/:assignmentId/check-in']);
  expect(await backend.getAttendance()).toMatchObject({ checkInAt: rome('18:04') });
});

test('a check-in evicts the cache when storage is full', async () => {
  const { backend, app } = await launchOffline(createLimitedStore(10_000));
  await app.cache.put('calendar', buildEntry(9_300));
  expect(await app.cache.get('calendar')).not.toBeNull();

  await app.savePunch(backend.assignmentId, 'in');

  expect(app.listUnsent()).toHaveLength(1);
  expect(await app.cache.get('calendar')).toBeNull();
});

test('a 3 MB response is not cached', async () => {
  const disk = createLimitedStore();
  await createReadCache(disk).put('calendar', buildEntry(3 * MEGABYTE));
  expect(await disk.getAllKeys()).toEqual([]);
});

test.each([
  [
    'a recent entry before an essential one',
    { essential: false, readAt: 9 * DAY },
    10,
    { readAt: 2 * DAY },
  ],
  ['a large essential entry before a small one', { readAt: DAY }, 1000, { readAt: 0 }],
  [
    'an expired essential entry before a recent one',
    { readAt: 0 },
    10,
    { essential: false, readAt: 9 * DAY },
  ],
])('the cache evicts %s', async (_title, evictedValues, evictedSize, keptValues) => {
  const disk = createMemoryStore();
  const cache = createReadCache(disk);
  await cache.put('kept', buildEntry(10, keptValues));
  await cache.put('evicted', buildEntry(evictedSize, evictedValues));
  await cache.evictEntry();
  expect(await disk.getAllKeys()).toEqual(['cache.kept']);
});
