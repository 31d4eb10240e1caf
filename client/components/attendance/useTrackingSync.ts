import { isCheckedIn } from '@salver/core/rules/punchOptions';
import { MINUTE } from '@salver/core/rules/time';
import { trackedTime } from '@salver/core/rules/tracking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useLocationPermission } from '@/contexts/LocationPermissionContext';
import { useCan, useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBookings } from '@/hooks/useBookings';
import { useLocationConsent } from '@/hooks/useLocationConsent';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { exclusively } from '@/services/exclusively';

/** Keeps the tracker running exactly while the worker is checked in, on any device or by anyone. */
export function useTrackingSync(): void {
  const t = useText();
  const toast = useToast();
  const { tracker } = useServices();
  const { accountId } = useAccount();
  const { agency } = useMembership();
  const isWorker = useCan('work');
  const consent = useLocationConsent();
  const permission = useLocationPermission();
  const { data: roster, readAt = 0 } = useBookings();
  const now = useNow(MINUTE);
  const [retryCount, setRetryCount] = useState(0);

  const isAllowed = isWorker && consent.granted && agency.tracking === 'continuous';
  const isLoaded = roster !== undefined;
  const openEntry = roster?.find((entry) => isCheckedIn(entry, now));

  async function syncTracker(): Promise<void> {
    if (isAllowed && !isLoaded) return;
    const hasPermission = (await permission.refresh()) === 'granted';
    if (!isAllowed || !hasPermission || !accountId || !openEntry?.attendance) {
      await tracker.stop(agency.id);
      // The account may be checked in with another agency.
      if (hasPermission) await tracker.resume();
      return;
    }
    const interval = trackedTime(openEntry.shift, openEntry.attendance);
    const notice = {
      title: t('attendance.tracking.noticeTitle', { event: openEntry.shift.eventName }),
      body: t('attendance.tracking.on'),
    };
    await tracker.start(
      { ...interval, accountId, agencyId: agency.id, assignmentId: openEntry.assignmentId, notice },
      Math.max(readAt, interval.since),
    );
  }

  // Runs are serialised, so that a slow start cannot complete after a later stop.
  const handleChange = useEffectEvent(() => {
    exclusively('trackingSync', syncTracker).catch(() =>
      toast(t('attendance.tracking.failed'), { retry: () => setRetryCount(retryCount + 1) }),
    );
  });
  useEffect(
    () => handleChange(),
    [isAllowed, isLoaded, openEntry?.assignmentId, readAt, permission.status, retryCount],
  );
}
