import { Refusal } from '@salver/core/api/refusal';
import { checkInRefusal, whereabouts } from '@salver/core/rules/checkIn';
import type { Direction, Punch } from '@salver/core/rules/punches';
import { isCheckedIn } from '@salver/core/rules/punchOptions';
import { useState } from 'react';
import { useAction, useConfirm, useToast } from '@/components/ui';
import { useLocationPermission } from '@/contexts/LocationPermissionContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useLocationConsent } from '@/hooks/useLocationConsent';
import { useText } from '@/hooks/useText';
import { playHaptic } from '@/services/haptics';
import type { PositionPermission } from '@/services/position';
import { enqueuePunch } from '@/services/queue/enqueuePunch';
import type { LivePosition } from './useLivePosition';
import { useExplainLocation, useRequestLocation } from './useLocationPrompts';

interface PunchActions {
  checkIn(): void;
  checkOut(): void;
  /** Repeats the check-in that was refused for distance, as a claim. */
  sendClaim(): void;
  /** Why the device refused the last check-in. */
  refusal: Refusal | undefined;
  busy: boolean;
}

/** Validates a punch on `entry` against the cached rules, then saves it in the queue. */
export function usePunch(
  entry: BookedShift,
  roster: readonly BookedShift[],
  livePosition?: LivePosition,
): PunchActions {
  const t = useText();
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const services = useServices();
  const { clock, connection, position, tracker } = services;
  const { agency } = useMembership();
  const consent = useLocationConsent();
  const permission = useLocationPermission();
  const explainLocation = useExplainLocation();
  const requestLocation = useRequestLocation();
  const [refusal, setRefusal] = useState<Refusal>();

  /** Only a check-in prompts, and only if the OS has not asked before. */
  async function resolvePermission(direction: Direction): Promise<PositionPermission> {
    const status = await permission.refresh();
    const shouldPrompt = status === 'undetermined' && direction === 'in';
    return shouldPrompt && (await explainLocation()) ? permission.request() : status;
  }

  async function savePunch(target: BookedShift, punch: Punch): Promise<void> {
    const { eventName, timeZone } = target.shift;
    const { assignmentId } = target;
    await enqueuePunch(services, { agencyId: agency.id, assignmentId, eventName, timeZone }, punch);
    if (punch.direction === 'out' && isCheckedIn(target, punch.at)) await tracker.stop(agency.id);
  }

  const confirmSwitch = ({ shift }: BookedShift): Promise<boolean> =>
    confirm({
      title: t('attendance.switchShift.title'),
      message: t('attendance.switchShift.message', { job: shift.jobTitle, event: shift.eventName }),
      action: t('attendance.switchShift.action'),
    });

  function reportSuccess({ direction, at, claim }: Punch, isPermissionDenied: boolean): void {
    playHaptic('Success');
    const time = format.time(at, entry.shift.timeZone);
    const title = t(`attendance.saved.${claim ? 'claim' : direction}`, { time });
    if (isPermissionDenied && direction === 'in') {
      toast(t('attendance.saved.withoutLocation'), {
        title,
        tone: 'amber',
        retry: requestLocation,
      });
    } else if (connection.get()) {
      toast(title);
    } else {
      toast(t('attendance.saved.offline'), { title });
    }
  }

  const { run, busy } = useAction(async (direction: Direction, allowClaim: boolean) => {
    const isCheckIn = direction === 'in';
    const openEntry = isCheckIn
      ? roster.find((other) => other !== entry && isCheckedIn(other, clock.now()))
      : undefined;
    if (openEntry && !(await confirmSwitch(openEntry))) return;

    const status = consent.granted ? await resolvePermission(direction) : undefined;
    // The time is read before the fix, so that a slow fix cannot make the worker late.
    const at = clock.now();
    const fix = status === 'granted' ? await position.currentFix({ silent: !isCheckIn }) : null;
    livePosition?.setFix(fix);

    const cause = isCheckIn ? checkInRefusal(entry.booking, at, fix) : null;
    const claim = allowClaim && cause?.key === 'too_far';
    if (cause && !claim) {
      playHaptic('Error');
      setRefusal(new Refusal(cause.key, cause.facts));
      return;
    }

    const punch = { direction, at, fix, claim };
    if (openEntry) await savePunch(openEntry, { direction: 'out', at, fix });
    await savePunch(entry, punch);
    setRefusal(undefined);
    reportSuccess(punch, status === 'denied');
  });

  const isAtVenue =
    livePosition?.fix && whereabouts(livePosition.fix, entry.venue).side === 'inside';
  const isObsolete = refusal?.key === 'too_far' && (isAtVenue || entry.booking.radiusOverridden);
  return {
    checkIn: () => void run('in', false),
    checkOut: () => void run('out', false),
    sendClaim: () => void run('in', true),
    refusal: isObsolete ? undefined : refusal,
    busy,
  };
}
