import { isCheckedIn } from '@salver/core/rules/punchOptions';
import { MINUTE } from '@salver/core/rules/time';
import { trackedTime } from '@salver/core/rules/tracking';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useToast } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useLocationPermission } from '@/contexts/LocationPermissionContext';
import { useCan, useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBookings } from '@/hooks/useBookings';
import { useLocationConsent } from '@/hooks/useLocationConsent';
import { useNow } from '@/hooks/useNow';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useText } from '@/hooks/useText';
import { exclusively } from '@/services/exclusively';
import type { TrackingTarget } from '@/services/tracking/tracker';

/** Runs the tracker while the worker is checked in, whichever device or organiser made the punch. */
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

  const isAllowed = isWorker && consent.granted && agency.tracking === 'continuous';
  const isLoading = isAllowed && roster === undefined;
  const openEntry = isAllowed ? roster?.find((entry) => isCheckedIn(entry, now)) : undefined;

  function buildTarget(): TrackingTarget | undefined {
    if (!accountId || !openEntry?.attendance) return undefined;
    const { assignmentId, shift, attendance } = openEntry;
    const notice = {
      title: t('attendance.tracking.noticeTitle', { event: shift.eventName }),
      body: t('attendance.tracking.on'),
    };
    return {
      ...trackedTime(shift, attendance),
      accountId,
      agencyId: agency.id,
      assignmentId,
      notice,
    };
  }

  async function updateTracker(target: TrackingTarget | undefined): Promise<void> {
    const hasPermission = (await permission.refresh()) === 'granted';
    if (target && hasPermission) return tracker.start(target, Math.max(readAt, target.since));
    await tracker.stop(agency.id);
    // The account may be checked in with another agency.
    if (hasPermission) await tracker.resume();
  }

  function syncTracker(): void {
    if (isLoading) return;
    const target = buildTarget();
    // Updates are serialised, so that a slow start cannot complete after a later stop.
    exclusively('trackingSync', () => updateTracker(target)).catch(() => {
      // Android refuses a start from the background. `useOnForeground` then repeats it.
      if (!target || AppState.currentState === 'background') return;
      toast(t('attendance.tracking.failed'), { retry: syncTracker });
    });
  }

  useOnForeground(syncTracker);
  const handleChange = useEffectEvent(syncTracker);
  useEffect(() => handleChange(), [isLoading, openEntry?.assignmentId, readAt, permission.status]);
}
