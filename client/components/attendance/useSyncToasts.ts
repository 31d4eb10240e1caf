import { Refusal } from '@salver/core/api/refusal';
import { SECOND } from '@salver/core/rules/time';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { useUnsent } from '@/hooks/useQueue';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import { ATTENDANCE_LANE } from '@/services/queue/attendanceSenders';
import { stuckIds } from '@/services/queue/items';
import { dataChanged } from '@/store/revision';

/** An item that is still unsent after this long online is reported as delayed. */
const SYNC_TIMEOUT = 15 * SECOND;

/** Shows the Retry toast when the server refuses an attendance item, or keeps failing on one. */
export function useSyncToasts(): void {
  const t = useText();
  const toast = useToast();
  const getRefusalText = useRefusalText();
  const dispatch = useDispatch();
  const { queue } = useServices();
  const online = useOnline();
  const items = useUnsent().filter(({ lane }) => lane === ATTENDANCE_LANE);
  const blockedIds = stuckIds(items);
  const refusedItem = items.findLast(({ refusal }) => refusal);
  const nextItemId = items.find(({ id }) => !blockedIds.has(id))?.id;

  const reportRefusal = useEffectEvent(() => {
    if (!refusedItem?.refusal) return;
    const { key, facts } = refusedItem.refusal;
    toast(getRefusalText(new Refusal(key, facts)), {
      title: t('attendance.unsent.refused'),
      retry: () => void queue.retry(refusedItem),
    });
    // The device allowed what the server refused, so its data is out of date.
    dispatch(dataChanged());
  });
  useEffect(() => reportRefusal(), [refusedItem?.id]);

  const reportDelay = useEffectEvent(() =>
    toast(t('attendance.unsent.delayed'), { tone: 'amber', retry: () => void queue.flush() }),
  );
  useEffect(() => {
    if (!online || !nextItemId) return;
    const timer = setTimeout(() => reportDelay(), SYNC_TIMEOUT);
    return () => clearTimeout(timer);
  }, [online, nextItemId]);
}
