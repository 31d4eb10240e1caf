import { useAccount } from '@/contexts/AccountContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { ATTENDANCE_LANE } from '@/services/queue/attendanceSenders';
import { useQueue } from './useQueue';

interface LocationConsent {
  granted: boolean;
  /** Queues the change, so it takes effect on this device immediately, also offline. */
  setGranted(granted: boolean): Promise<void>;
}

export function useLocationConsent(): LocationConsent {
  const { queue, tracker } = useServices();
  const { member, agency } = useMembership();
  const { readAt = 0 } = useAccount().me;
  const lastChange = useQueue('consent').findLast(
    (item) => item.agencyId === agency.id && !item.refusal,
  );
  const isNewerThanRead = lastChange && (lastChange.sentAt ?? Infinity) >= readAt;

  return {
    granted: isNewerThanRead ? lastChange.payload.location : member.locationConsent,
    async setGranted(granted) {
      await queue.add({
        kind: 'consent',
        lane: ATTENDANCE_LANE,
        agencyId: agency.id,
        payload: { location: granted },
      });
      if (!granted) await tracker.stop(agency.id);
    },
  };
}
