import { sql } from 'kysely';
import type { Chore, Sweep } from '../feature';
import type { Runtime } from '../runtime';
import type { AgencyScope } from '../scope';

async function runAlone(sweep: Sweep, scope: AgencyScope): Promise<void> {
  const name = `${sweep.name} ${scope.agency.id}`;
  const { rows } = await sql<{ locked: boolean }>`
    select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as locked`.execute(scope.db);
  if (rows[0]?.locked) await sweep.run(scope);
}

/** A sweep as a chore, in which one agency's failure holds up no other. */
const acrossAgencies = (sweep: Sweep): Chore => ({
  name: sweep.name,
  async run({ agencies, inAgency, now, log, stopping }) {
    for (const agencyId of await agencies.withWorkDue((database) => sweep.due(database, now))) {
      if (stopping.aborted) return;
      await inAgency(agencyId, (scope) => runAlone(sweep, scope)).catch((err: unknown) =>
        log.error({ err, job: sweep.name, agencyId }, 'Timed work failed'),
      );
    }
  },
});

export interface TimedWork {
  /** Starts whatever is not already running. */
  tick(): void;
  /** Runs everything that is due by the clock as it reads now, and waits for it. */
  runDue(): Promise<void>;
}

export function createTimedWork(runtime: Runtime): TimedWork {
  const { features, log } = runtime;
  // Sweeps take turns. Each chore has a line of its own, so that a long backup delays no offer.
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []).map(acrossAgencies);
  const chores = features.flatMap((feature) => feature.chores ?? []).map((chore) => [chore]);
  const running = new Set<Chore[]>();

  function start(line: Chore[]): void {
    if (running.has(line)) return;
    running.add(line);
    runtime.openScope().inBackground(async () => {
      for (const { name, run } of line) {
        await run(runtime.openScope()).catch((err: unknown) =>
          log.error({ err, job: name }, 'Timed work failed'),
        );
      }
      running.delete(line);
    });
  }

  return {
    tick: () => [sweeps, ...chores].forEach(start),
    async runDue() {
      for (const lines of [[], [sweeps], chores]) {
        lines.forEach(start);
        await runtime.settled();
      }
    },
  };
}
