import type { CandidateReview } from '@salver/core/api/routes/offers';
import { useRead, type Read } from '@/hooks/useRead';
import { useCandidateSearch, type CandidateSearch } from './useCandidateSearch';

/** Reads the eligible workers for `shiftId`, followed by the ineligible ones. */
export function useAllCandidates(shiftId: string): {
  read: Read<CandidateReview>;
  search: CandidateSearch;
} {
  const search = useCandidateSearch();
  const read = useRead(
    'GET /shifts/:shiftId/candidates',
    { params: { shiftId }, query: { ...search.query, show: 'all' } },
    { keep: 'never', holdPrevious: true },
  );
  return { read, search };
}
