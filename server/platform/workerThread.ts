import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { Refusal } from '@salver/core/api/refusal';
import { serverFolder } from './serverFolder';

/** Work that would hold up other requests. Each file in workers/ serves one. */
export type Task<Input, Output, Progress = never> = (
  input: Input,
  report: (progress: Progress) => void,
) => Promise<Output>;

type Message<Output, Progress> =
  | { output: Output }
  | { progress: Progress }
  | { refusal: Pick<Refusal, 'key' | 'facts' | 'fields'> };

/** Runs the task on this worker thread's input. */
export async function serveTask<Input, Output, Progress>(
  task: Task<Input, Output, Progress>,
): Promise<void> {
  const post = (message: Message<Output, Progress>): void => parentPort?.postMessage(message);
  try {
    post({ output: await task(workerData as Input, (progress) => post({ progress })) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    post({ refusal: { key: error.key, facts: error.facts, fields: error.fields } });
  }
}

function startWorker(name: string, input: unknown): Worker {
  if (import.meta.url.endsWith('.js')) {
    return new Worker(join(serverFolder, 'dist/workers', `${name}.js`), { workerData: input });
  }
  // Run from source, a thread needs a TypeScript loader of its own.
  const source = JSON.stringify(pathToFileURL(join(serverFolder, 'workers', `${name}.ts`)));
  const start = `import('tsx/esm/api').then((tsx) => tsx.register() && import(${source}))`;
  return new Worker(start, { eval: true, execArgv: [], workerData: input });
}

/** Runs workers/<name>.ts on a thread of its own, which the signal ends at once. */
export function runTask<Input, Output, Progress = never>(
  name: string,
  input: Input,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (progress: Progress) => void } = {},
): Promise<Output> {
  signal?.throwIfAborted();
  const worker = startWorker(name, input);
  const end = (): void => void worker.terminate();
  signal?.addEventListener('abort', end);
  return new Promise<Output>((resolve, reject) => {
    worker.on('message', (message: Message<Output, Progress>) => {
      if ('progress' in message) onProgress?.(message.progress);
      else if ('output' in message) resolve(message.output);
      else reject(new Refusal(message.refusal.key, message.refusal.facts, message.refusal.fields));
    });
    worker.on('error', reject);
    worker.on('exit', () => reject(signal?.reason ?? new Error(`The ${name} worker ended early`)));
  }).finally(() => {
    signal?.removeEventListener('abort', end);
    end();
  });
}
