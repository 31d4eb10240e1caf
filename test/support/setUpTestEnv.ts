import { afterAll, beforeEach } from 'vitest';
import { START_TIME, startTestEnv } from './testEnv';

/** Starts one test environment for a Vitest file, and resets its clock before each test. */
export async function setUpTestEnv(options) {
  const env = await startTestEnv(options);
  beforeEach(() => env.clock.set(options?.now ?? START_TIME));
  afterAll(() => env.stop());
  return env;
}
