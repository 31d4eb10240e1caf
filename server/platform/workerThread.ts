import { on } from 'node:events';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parentPort, Worker } from 'node:worker_threads';
import { Refusal } from '@salver/core/api/refusal';
import { serverFolder } from './serverFolder';

/** CPU-bound work that would block the event loop. Each file in workers/ serves one. */
export type Task<Input, Output, Progress = never> = (
  input: Input,
  reportProgress: (progress: Progress) => void,
) => Promise<Output>;

type TaskMessage<Output, Progress> =
  | { output: Output }
  | { progress: Progress }
  | { refusal: Pick<Refusal, 'key' | 'facts' | 'fields'> };

interface TaskOptions<Progress> {
  /** Aborting terminates the thread. */
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
  /** How long to keep the thread after a successful task, so that the next one can reuse it. */
  idleTimeoutMs?: number;
}

/** At most one idle thread for each worker name. */
const idleWorkers = new Map<string, { worker: Worker; timer: NodeJS.Timeout }>();

/** Runs `task` for each input that this worker thread receives. */
export async function serveTask<Input, Output, Progress>(
  task: Task<Input, Output, Progress>,
): Promise<void> {
  if (!parentPort) throw new Error('serveTask must be called on a worker thread');
  const postMessage = (message: TaskMessage<Output, Progress>): void =>
    parentPort?.postMessage(message);
  for await (const [input] of on(parentPort, 'message')) {
    try {
      postMessage({ output: await task(input as Input, (progress) => postMessage({ progress })) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      postMessage({ refusal: { key: error.key, facts: error.facts, fields: error.fields } });
    }
  }
}

function startWorker(name: string): Worker {
  if (import.meta.url.endsWith('.js')) {
    return new Worker(join(serverFolder, 'dist/workers', `${name}.js`));
  }
  // When the server runs from source, each thread must register its own TypeScript loader.
  const sourceUrl = JSON.stringify(pathToFileURL(join(serverFolder, 'workers', `${name}.ts`)));
  const script = `import('tsx/esm/api').then((tsx) => tsx.register() && import(${sourceUrl}))`;
  return new Worker(script, { eval: true, execArgv: [] });
}

function takeIdleWorker(name: string): Worker | undefined {
  const idle = idleWorkers.get(name);
  idleWorkers.delete(name);
  clearTimeout(idle?.timer);
  idle?.worker.ref();
  return idle?.worker;
}

function releaseWorker(name: string, worker: Worker, idleTimeoutMs: number): void {
  if (idleTimeoutMs === 0 || idleWorkers.has(name)) {
    void worker.terminate();
    return;
  }
  const timer = setTimeout(() => void takeIdleWorker(name)?.terminate(), idleTimeoutMs).unref();
  worker.unref();
  idleWorkers.set(name, { worker, timer });
}

async function waitForOutput<Output, Progress>(
  worker: Worker,
  { signal, onProgress }: TaskOptions<Progress>,
): Promise<Output> {
  for await (const [data] of on(worker, 'message', { signal, close: ['exit'] })) {
    const message = data as TaskMessage<Output, Progress>;
    if ('output' in message) return message.output;
    if ('progress' in message) onProgress?.(message.progress);
    else throw new Refusal(message.refusal.key, message.refusal.facts, message.refusal.fields);
  }
  throw new Error('Worker thread exited before sending its output');
}

/** Runs the task of workers/<name>.ts on a worker thread. */
export async function runTask<Input, Output, Progress = never>(
  name: string,
  input: Input,
  options: TaskOptions<Progress> = {},
): Promise<Output> {
  const { signal, idleTimeoutMs = 0 } = options;
  signal?.throwIfAborted();
  const worker = takeIdleWorker(name) ?? startWorker(name);
  try {
    worker.postMessage(input);
    const output = await waitForOutput<Output, Progress>(worker, options);
    releaseWorker(name, worker, idleTimeoutMs);
    return output;
  } catch (error) {
    // Without a listener, an error from the terminating thread would crash the process.
    void worker.on('error', () => undefined).terminate();
    signal?.throwIfAborted();
    throw error;
  }
}
