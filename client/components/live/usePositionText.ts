import type { LastPosition } from '@salver/core/api/routes/live';
import { joinParts } from '@/components/ui';
import { useAgo } from '@/hooks/useAgo';
import { useText } from '@/hooks/useText';

/** Returns a formatter for the age of a position, with a note if it came from a browser. */
export function usePositionText(): (position: LastPosition) => string {
  const t = useText();
  const formatAge = useAgo();
  return ({ at, pageOnly }) =>
    joinParts(t('live.seen', { ago: formatAge(at) }), pageOnly && t('live.pageOnly'));
}
