import { afterAll, beforeEach } from 'vitest';
import { START, startStage } from './stage';

/** One stage for a Vitest file. Each test starts at the same time, and makes its own agency. */
export async function withStage(options) {
  const stage = await startStage(options);
  beforeEach(() => stage.clock.set(options?.now ?? START));
  afterAll(() => stage.stop());
  return stage;
}
