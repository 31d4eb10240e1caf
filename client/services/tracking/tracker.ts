import { toIso, type Clock, type Instant } from '@salver/core/rules/time';
import {
  isPingDue,
  isTracked,
  PINGS_PER_REQUEST,
  type TrackedTime,
} from '@salver/core/rules/tracking';
import { exclusively } from '../exclusively';
import { readJson, type KeyValueStore } from '../KeyValueStore';
import { observable, type Observable } from '../observable';
import { ATTENDANCE_LANE } from '../queue/attendanceSenders';
import type { Queue } from '../queue/Queue';
import type { SessionStore } from '../sessionStore';
import type { SampleListener, Sampler, SamplingNotice } from './Sampler';

const STORAGE_KEY = 'tracking';

export interface TrackingTarget extends TrackedTime {
  accountId: string;
  agencyId: string;
  assignmentId: string;
  notice: SamplingNotice;
}

interface TrackingState extends TrackingTarget {
  lastPingAt: Instant | null;
  /** When the server answered that tracking had ended, if it did. */
  endedAt?: Instant;
}

/** Queues a ping every `PING_INTERVAL` for one attendance. Its value is whether it is sampling. */
export interface Tracker extends Observable<boolean> {
  /**
   * `confirmedAt` is the time of the data that shows the attendance as open. The call is ignored if
   * the server has ended tracking since then.
   */
  start(target: TrackingTarget, confirmedAt: Instant): Promise<void>;
  /** Restarts sampling for the stored target. Android allows this in the foreground only. */
  resume(): Promise<void>;
  /** Stops sampling, unless the target belongs to an agency other than `agencyId`. */
  stop(agencyId: string): Promise<void>;
}

interface TrackerParts {
  storage: KeyValueStore;
  session: SessionStore;
  queue: Queue;
  sampler: Sampler;
  clock: Clock;
}

/** The state is kept in storage, because the OS may start a new process for any location update. */
export function createTracker({ storage, session, queue, sampler, clock }: TrackerParts): Tracker {
  const sampling = observable(false);
  let hasNewPing = false;

  const saveState = (state: TrackingState): Promise<void> =>
    storage.setItem(STORAGE_KEY, JSON.stringify(state));

  const withState = <Result>(
    callback: (state: TrackingState | null) => Promise<Result>,
  ): Promise<Result> =>
    exclusively(STORAGE_KEY, async () => callback(await readJson(storage, STORAGE_KEY)));

  async function startSampling(notice: SamplingNotice): Promise<void> {
    if (sampling.get()) return;
    await sampler.start(notice);
    sampling.set(true);
  }

  async function stopSampling(): Promise<void> {
    sampling.set(false);
    await sampler.stop();
  }

  async function clearState(): Promise<void> {
    await storage.removeItem(STORAGE_KEY);
    await stopSampling();
  }

  /** Returns `state` if it is still valid at `time`. Otherwise stops sampling and returns null. */
  async function validateState(
    state: TrackingState | null,
    time: Instant,
  ): Promise<TrackingState | null> {
    const tokens = session.get() ?? (await session.reload());
    const isOwn = state !== null && state.accountId === tokens?.accountId;
    if (isOwn && state.endedAt === undefined && time <= state.until) return state;
    await stopSampling();
    return null;
  }

  const isDue = (state: TrackingState, time: Instant): boolean =>
    isTracked(state, time) && isPingDue(state.lastPingAt, time);

  const handleSample: SampleListener = async (takeFix, takenAt = clock.now()) => {
    const current = await withState((state) => validateState(state, takenAt));
    if (!current || !isDue(current, takenAt)) return;

    // A fix can take seconds. The lock is released meanwhile, so the state is checked again.
    const fix = await takeFix();
    await withState(async (state) => {
      if (!fix || state?.assignmentId !== current.assignmentId || !isDue(state, takenAt)) return;
      const { agencyId, assignmentId } = state;
      await queue.add({
        kind: 'ping',
        lane: `pings.${assignmentId}`,
        agencyId,
        recordedAt: takenAt,
        payload: { assignmentId, fix },
      });
      hasNewPing = true;
      await saveState({ ...state, lastPingAt: takenAt });
    });
  };

  const endTracking = (assignmentId: string): Promise<void> =>
    withState(async (state) => {
      if (state?.assignmentId !== assignmentId) return;
      await saveState({ ...state, endedAt: clock.now() });
      await stopSampling();
    });

  /** iOS can deliver a fix every second, and a flush for each would bypass the queue's backoff. */
  async function flushNewPings(): Promise<void> {
    if (!hasNewPing) return;
    hasNewPing = false;
    await queue.flush();
  }

  sampler.deliverTo(handleSample, flushNewPings);

  queue.register('ping', {
    batchSize: PINGS_PER_REQUEST,
    behind: ATTENDANCE_LANE,
    expendable: true,
    async send({ payload: { assignmentId } }, { call, batch }) {
      const pings = batch.map((item) => ({ ...item.payload.fix, at: toIso(item.recordedAt) }));
      const { tracking } = await call('POST /assignments/:assignmentId/pings', {
        params: { assignmentId },
        body: { pings, pageOnly: sampler.pageOnly },
      });
      if (!tracking) await endTracking(assignmentId);
    },
  });

  session.subscribe(() => {
    if (session.get() === null) void withState(clearState);
  });

  return {
    get: sampling.get,
    subscribe: sampling.subscribe,
    start: (target, confirmedAt) =>
      withState(async (state) => {
        const previous = state?.assignmentId === target.assignmentId ? state : null;
        if (previous?.endedAt !== undefined && confirmedAt <= previous.endedAt) return;
        await saveState({ ...target, lastPingAt: previous?.lastPingAt ?? null });
        await startSampling(target.notice);
      }),
    resume: () =>
      withState(async (state) => {
        const current = await validateState(state, clock.now());
        if (current) await startSampling(current.notice);
      }),
    stop: (agencyId) =>
      withState(async (state) => {
        if (state?.agencyId === agencyId) await clearState();
      }),
  };
}
