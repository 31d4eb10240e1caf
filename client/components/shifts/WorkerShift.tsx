import type { ShiftDetail } from '@salver/core/api/routes/offers';
import { getStaffingBlocker } from '@salver/core/rules/offers';
import { MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { ShiftPunchActions } from '@/components/attendance/ShiftPunchActions';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { Badge, Banner, Divider, Menu, MenuRow } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { ASSIGNMENT_STATUS_TONES, getAssignmentStatus } from './assignmentStatus';
import { BookingActions } from './BookingActions';
import { BriefingCard } from './BriefingCard';
import { DetailColumns } from './DetailColumns';
import { OfferActions } from './OfferActions';
import { PayLine, SeriesLine } from './OfferTerms';
import { ShiftRequirements } from './ShiftRequirements';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { VenueCard } from './VenueCard';
import type { WorkerBadge } from './WorkerSummary';

interface WorkerShiftProps extends Pick<ShiftDetail, 'shift' | 'venue' | 'briefing'> {
  workerView: NonNullable<ShiftDetail['workerView']>;
  twoColumns?: boolean;
}

/** Explains why a worker who is not booked on the shift cannot accept it. */
function UnavailableBanner({
  shift,
  workerView,
}: Pick<WorkerShiftProps, 'shift' | 'workerView'>): ReactNode {
  const t = useText();
  const blocker = getStaffingBlocker(shift, useNow(MINUTE));
  const { assignment, obstacles } = workerView;
  const status = assignment && getAssignmentStatus(assignment);

  if (shift.cancelled) return <Banner tone="red" message={t('shifts.ownStatus.cancelled')} />;
  if (status && status !== 'offered' && status !== 'accepted' && status !== 'unbooked') {
    return <Banner tone="amber" message={t(`shifts.ownStatus.${status}`)} />;
  }
  if (obstacles.length > 0) {
    const message = obstacles.map((obstacle) => t(`shifts.obstacle.${obstacle}`)).join('\n');
    return <Banner tone="amber" title={t('shifts.ineligible')} message={message} />;
  }
  return <Banner message={t(`refusals.${blocker ?? 'shift_full'}`)} />;
}

export function WorkerShift({
  shift,
  venue,
  briefing,
  workerView,
  twoColumns,
}: WorkerShiftProps): ReactNode {
  const t = useText();
  const { openEventGroup } = useOpenChat();
  const { assignment, offer, pay } = workerView;
  const isBooked = assignment?.state === 'accepted' && !shift.cancelled;

  function getStatusBadge(): WorkerBadge {
    if (shift.cancelled) return { label: t('shifts.status.cancelled'), tone: 'red' };
    if (!assignment || offer?.expiresAt === null)
      return { label: t('shifts.openShift'), tone: 'amber' };
    const status = getAssignmentStatus(assignment);
    return { label: t(`shifts.status.${status}`), tone: ASSIGNMENT_STATUS_TONES[status] };
  }

  const badge = getStatusBadge();
  return (
    <DetailColumns twoColumns={twoColumns} aside={<VenueCard venue={venue} />}>
      <ShiftSummaryCard
        shift={shift}
        venueName={venue.name}
        hideTitle={twoColumns}
        tone={badge.tone}
        badge={<Badge {...badge} />}
        lines={<ShiftRequirements shift={shift} />}
      >
        {offer && <SeriesLine dates={offer.dates} />}
        {(offer || isBooked) && (
          <>
            <Divider />
            <PayLine pay={pay} shiftCount={offer?.dates.length} />
          </>
        )}
        {offer && <OfferActions offer={offer} />}
      </ShiftSummaryCard>
      {!offer && !isBooked && !assignment?.checkedIn && (
        <UnavailableBanner shift={shift} workerView={workerView} />
      )}
      <ShiftPunchActions shiftId={shift.id} />
      {isBooked && <BookingActions shift={shift} assignment={assignment} />}
      {briefing && <BriefingCard briefing={briefing} />}
      {isBooked && (
        <Menu>
          <MenuRow
            icon="message-circle"
            tone="green"
            title={t('shifts.eventChat')}
            onPress={() => openEventGroup(shift.eventId)}
          />
        </Menu>
      )}
    </DetailColumns>
  );
}
