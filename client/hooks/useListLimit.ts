import { LIST_LIMIT } from '@salver/core/listLimit';
import { useState } from 'react';

interface ListLimit {
  limit: number;
  /** Raises `limit` to one page past `loadedCount`. Repeated calls during a load have no effect. */
  loadMore(loadedCount: number): void;
}

export function useListLimit(): ListLimit {
  const [limit, setLimit] = useState<number>(LIST_LIMIT.step);
  return {
    limit,
    loadMore: (loadedCount) => setLimit(Math.min(loadedCount + LIST_LIMIT.step, LIST_LIMIT.max)),
  };
}
