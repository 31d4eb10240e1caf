import type { LastPosition } from '@salver/core/api/routes/live';
import { isPositionStale } from '@salver/core/rules/tracking';
import { useMembership } from '@/contexts/MembershipContext';
import { useNow } from '@/hooks/useNow';

/** An agency that takes positions only at punches expects no pings, so none is ever stale. */
export function useIsPositionStale(): (position: LastPosition) => boolean {
  const { tracking } = useMembership().agency;
  const now = useNow();
  return (position) => tracking === 'continuous' && isPositionStale(position, now);
}
