const lastTurns = new Map<string, Promise<unknown>>();

/** Runs one piece of work at a time for each name. The background task shares this runtime. */
export function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  // In a browser, Web Locks hold across tabs too.
  const locks: LockManager | undefined = globalThis.navigator?.locks;
  if (locks) return locks.request(`salver.${name}`, work) as Promise<Result>;
  const turn = (lastTurns.get(name) ?? Promise.resolve()).then(work, work);
  lastTurns.set(name, turn);
  return turn;
}
