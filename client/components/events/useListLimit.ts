import { LONGEST_LIST } from '@salver/core/rules/eventStatus';
import { useState } from 'react';

interface ListLimit {
  limit: number;
  /** Undefined once `limit` is the server's maximum. */
  increaseLimit?(): void;
}

/** The `limit` of a list request. It doubles on demand, and resets when `queryKey` changes. */
export function useListLimit(initialLimit: number, queryKey: string = ''): ListLimit {
  const [state, setState] = useState({ queryKey, limit: initialLimit });
  const limit = state.queryKey === queryKey ? state.limit : initialLimit;
  if (limit === LONGEST_LIST) return { limit };
  return {
    limit,
    increaseLimit: () => setState({ queryKey, limit: Math.min(2 * limit, LONGEST_LIST) }),
  };
}
