import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const STATE_DIRECTORY = new URL('../../.cache/dev/', import.meta.url);

/** Values that outlive a restart, so that sessions stay valid and the clock does not jump back. */
export interface SavedState {
  sessionSecret: string;
  clockOffsetMs: number;
  save(): void;
}

/** Loads the state that belongs to `databaseUrl`. With `reset`, it starts from new values. */
export function loadSavedState(databaseUrl: string, reset: boolean): SavedState {
  const databaseHash = createHash('sha256').update(databaseUrl).digest('hex').slice(0, 12);
  const file = new URL(`${databaseHash}.json`, STATE_DIRECTORY);
  const stored = !reset && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
  const state: SavedState = {
    sessionSecret: randomBytes(32).toString('hex'),
    clockOffsetMs: 0,
    ...stored,
    save() {
      mkdirSync(STATE_DIRECTORY, { recursive: true });
      writeFileSync(file, JSON.stringify(state), { mode: 0o600 });
    },
  };
  state.save();
  return state;
}
