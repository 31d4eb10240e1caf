import { MAX_REPORT_ROWS, REPORT_PAGE_SIZE } from '@salver/core/rules/reports';
import { useState } from 'react';

interface RowLimit {
  limit: number;
  loadMore(loadedCount: number, totalCount: number): void;
}

/** Doubles the limit on each step, because every request recomputes the whole report. */
export function useRowLimit(): RowLimit {
  const [limit, setLimit] = useState(REPORT_PAGE_SIZE);
  return {
    limit,
    loadMore(loadedCount, totalCount) {
      if (loadedCount < totalCount) setLimit(Math.min(2 * loadedCount, MAX_REPORT_ROWS));
    },
  };
}
