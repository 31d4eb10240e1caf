/** The part of the Web Locks API that is used. The DOM types are not available under Node. */
interface WebLocks {
  request<Result>(name: string, callback: () => Promise<Result>): Promise<Result>;
}

const lastRuns = new Map<string, Promise<unknown>>();

/** Runs `task` under a mutex for `name`. A phone's background task shares this JS runtime. */
export function exclusively<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  // In a browser, Web Locks hold across tabs too.
  const locks = (globalThis as { navigator?: { locks?: WebLocks } }).navigator?.locks;
  if (locks) return locks.request(`salver.${name}`, task);
  const run = (lastRuns.get(name) ?? Promise.resolve()).then(task, task);
  lastRuns.set(name, run);
  return run;
}
