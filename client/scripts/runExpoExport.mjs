import { spawnSync } from 'node:child_process';

/** Runs `expo export` with `args`, offline and without telemetry. Exits the process on failure. */
export function runExpoExport(args) {
  const { status } = spawnSync('expo', ['export', ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}
