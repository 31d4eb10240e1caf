import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import type { DevNetwork } from './network';

const POLL_INTERVAL_MS = 250;

/** Starts Expo's development server on this terminal, where it prints its QR code and key commands. */
export function startExpo({ isLan, publicHost, ports }: DevNetwork): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = ['start', '--port', String(ports.app), isLan ? '--lan' : '--localhost'];
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_SERVER_URL: `http://${publicHost}:${ports.api}`,
      EXPO_PUBLIC_DEV_PAGE_URL: `http://${publicHost}:${ports.devPage}`,
      ...(isLan && { REACT_NATIVE_PACKAGER_HOSTNAME: publicHost }),
    },
  });
}

export async function waitForExpo(appUrl: string): Promise<void> {
  const isReady = (): Promise<boolean> =>
    fetch(`${appUrl}/status`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isReady())) await setTimeout(POLL_INTERVAL_MS);
}
