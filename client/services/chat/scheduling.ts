/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;
let sliceDeadline = 0;
let nextSlice: Promise<void> | undefined;

function waitForNextSlice(): Promise<void> {
  nextSlice ??= new Promise((resolve) => {
    setTimeout(() => {
      sliceDeadline = performance.now() + TIME_SLICE_MS;
      nextSlice = undefined;
      resolve();
    });
  });
  return nextSlice;
}

/** Runs `step` in a time slice that all callers share, yielding to the UI between slices. */
export async function runInTimeSlice<Result>(step: () => Result): Promise<Result> {
  while (performance.now() > sliceDeadline) await waitForNextSlice();
  return step();
}

export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each task starts after the previous one has settled. */
export function createSerialExecutor(): SerialExecutor {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previous.then(task, task);
    previous = result;
    return result;
  };
}

/** Calls made before a run of `task` starts share that run. A call during a run schedules another. */
export function coalesceCalls(
  task: () => Promise<void>,
  runSerially: SerialExecutor = createSerialExecutor(),
): () => Promise<void> {
  let scheduledRun: Promise<void> | undefined;
  return () => {
    scheduledRun ??= runSerially(() => {
      scheduledRun = undefined;
      return task();
    });
    return scheduledRun;
  };
}
