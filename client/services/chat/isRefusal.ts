import { Refusal, type RefusalKey } from '@salver/core/api/refusal';

export const isRefusal = (error: unknown, key: RefusalKey): boolean =>
  error instanceof Refusal && error.key === key;
