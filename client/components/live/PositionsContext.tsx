import type { LastPosition } from '@salver/core/api/routes/live';
import { MINUTE, SECOND, type Instant } from '@salver/core/rules/time';
import { use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { InViewContext } from '@/contexts/InViewContext';
import { requiredContext } from '@/contexts/requiredContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Read } from '@/hooks/useRead';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import type { LiveEntry } from './liveRoster';

/** Socket updates are rendered in batches, so the frame cost does not depend on the ping rate. */
const RENDER_INTERVAL = SECOND / 2;
/** Socket updates are not cached, so the read is reloaded this long after one. */
const CACHE_REFRESH_DELAY = MINUTE;

interface PositionUpdate {
  position: LastPosition | null;
  receivedAt: Instant;
}

type GetPosition = (entry: LiveEntry) => LastPosition | null;

const [PositionsContext, useGetPosition] = requiredContext<GetPosition>('PositionsContext');
export { useGetPosition };

interface PositionsProviderProps {
  read: Pick<Read<unknown>, 'readAt' | 'reload'>;
  children: ReactNode;
}

/** Provides each worker's latest position, from `read` or from `attendance.update` events. */
export function PositionsProvider({ read, children }: PositionsProviderProps): ReactNode {
  const { readAt = 0, reload } = read;
  const { clock } = useServices();
  const isVisible = use(InViewContext);
  const buffer = useRef(new Map<string, PositionUpdate>());
  const [updates, setUpdates] = useState<ReadonlyMap<string, PositionUpdate>>(new Map());

  useSocketEvent('attendance.update', (event) => {
    for (const { assignmentId, position } of event.updates) {
      buffer.current.set(assignmentId, { position, receivedAt: clock.now() });
    }
  });

  useEffect(() => {
    if (!isVisible) return;
    const timer = setInterval(() => {
      const batch = buffer.current;
      if (batch.size === 0) return;
      buffer.current = new Map();
      setUpdates((previous) => new Map([...previous, ...batch]));
    }, RENDER_INTERVAL);
    return () => clearInterval(timer);
  }, [isVisible]);

  const isCacheStale = [...updates.values()].some(({ receivedAt }) => receivedAt > readAt);
  useEffect(() => {
    if (!isCacheStale) return;
    const timer = setTimeout(reload, CACHE_REFRESH_DELAY);
    return () => clearTimeout(timer);
  }, [isCacheStale, readAt, reload]);

  const getPosition = useCallback<GetPosition>(
    ({ assignmentId, attendance, position }) => {
      if (attendance?.status !== 'open') return null;
      const update = updates.get(assignmentId);
      if (!update) return position;
      if (update.position && position) {
        return update.position.at > position.at ? update.position : position;
      }
      return update.receivedAt > readAt ? update.position : position;
    },
    [updates, readAt],
  );

  return <PositionsContext value={getPosition}>{children}</PositionsContext>;
}
