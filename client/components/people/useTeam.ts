import type { TeamFilter } from '@salver/core/api/routes/people';
import type { ResponseOf } from '@salver/core/api/table';
import { TEAM_PAGE } from '@salver/core/rules/profile';
import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead, type Read } from '@/hooks/useRead';

export type TeamPage = ResponseOf<'GET /members'>;

/** The first people that pass the filter, and more of them as a list is scrolled. */
export function useTeam({ search = '', ...rest }: Partial<TeamFilter>): {
  read: Read<TeamPage>;
  loadMore(): void;
} {
  const filter = { ...rest, search: useDebounced(search.trim()) || undefined };
  const key = JSON.stringify(filter);
  const [grown, setGrown] = useState<{ key: string; limit: number }>();
  const limit = grown?.key === key ? grown.limit : TEAM_PAGE.first;
  const read = useRead(
    'GET /members',
    { query: { ...filter, limit } },
    { holdPrevious: true, keep: filter.search ? 'never' : 'recent', throttleMs: 1000 },
  );
  const loadMore = (): void => {
    const more = !read.fetching && !read.refusal && limit < (read.data?.total ?? 0);
    if (more) setGrown({ key, limit: Math.min(2 * limit, TEAM_PAGE.most) });
  };
  return { read, loadMore };
}
