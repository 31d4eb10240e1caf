import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';

const PAGE_SIZE = 50;

export const FIRST_PAGE_QUERY = { search: '', extraCount: PAGE_SIZE };

export interface CandidateSearch {
  text: string;
  setText(text: string): void;
  query: typeof FIRST_PAGE_QUERY;
  loadMore(): void;
}

/** The debounced search text and page size of a candidate list. */
export function useCandidateSearch(): CandidateSearch {
  const [text, setText] = useState('');
  const [extraCount, setExtraCount] = useState(PAGE_SIZE);
  const search = useDebounced(text);
  return {
    text,
    setText,
    query: { search, extraCount },
    loadMore: () => setExtraCount(extraCount + PAGE_SIZE),
  };
}
