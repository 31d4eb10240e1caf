import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { text } from 'node:stream/consumers';

interface ToolOptions {
  databaseUrl: string;
  args: string[];
  /** Streams the tool's input or output, and resolves when that is complete. */
  transfer(streams: { stdin: Writable; stdout: Readable }): Promise<void>;
  signal?: AbortSignal;
}

/** The tool could not be started, or it exited with an error. */
export class PostgresToolError extends Error {}

/** Other users of the machine can read a process's arguments, so the password goes in PGPASSWORD. */
function extractPassword(databaseUrl: string): { url: string; env: NodeJS.ProcessEnv } {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  if (!password) return { url: databaseUrl, env: process.env };
  url.password = '';
  url.searchParams.delete('password');
  return { url: url.href, env: { ...process.env, PGPASSWORD: password } };
}

export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  { databaseUrl, args, transfer, signal }: ToolOptions,
): Promise<void> {
  const { url, env } = extractPassword(databaseUrl);
  const child = spawn(tool, [...args, '--no-password', `--dbname=${url}`], { env, signal });

  async function waitForExit(): Promise<void> {
    const [[exitCode], stderr] = await Promise.all([once(child, 'close'), text(child.stderr)]);
    if (exitCode !== 0 && !child.killed) throw new Error(stderr.trim());
  }

  const [exit, transferred] = await Promise.allSettled([
    waitForExit(),
    transfer(child).catch((error: NodeJS.ErrnoException) => {
      // EPIPE means that the tool is already exiting, with its own error message.
      if (error.code !== 'EPIPE') child.kill();
      child.stdout.destroy();
      throw error;
    }),
  ]);
  if (exit.status === 'rejected') {
    throw new PostgresToolError(`${tool} failed: ${(exit.reason as Error).message}`);
  }
  if (transferred.status === 'rejected') throw transferred.reason;
}
