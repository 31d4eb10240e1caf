import type { CrewMember } from '@salver/core/api/routes/offers';
import type { ShiftSummary } from '@salver/core/api/routes/shared';
import { isOnCrew, isReminderDue } from '@salver/core/rules/offers';
import { spanOf, type Instant } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Badge, joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { ASSIGNMENT_STATUS_TONES, getAssignmentStatus } from './assignmentStatus';
import { WorkerSummary, type WorkerBadge } from './WorkerSummary';
import { useCandidateFormat } from './useCandidateFormat';

interface CrewRowProps {
  shift: ShiftSummary;
  person: CrewMember;
  now: Instant;
}

/** One assignment: the worker, its status and its deadline. */
export function CrewRow({ shift, person, now }: CrewRowProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { getContactBadges } = useCandidateFormat();
  const { expiresAt, withdrawalReason } = person;
  const span = spanOf(shift);
  const status = getAssignmentStatus(person);

  function getStatusBadge(): WorkerBadge {
    if (person.checkedIn) return { label: t('shifts.checkedIn'), tone: 'green' };
    if (status === 'accepted' && person.confirmed)
      return { label: t('shifts.confirmed'), tone: 'green' };
    return { label: t(`shifts.status.${status}`), tone: ASSIGNMENT_STATUS_TONES[status] };
  }

  const awaitsConfirmation = status === 'accepted' && !person.confirmed && !person.checkedIn;
  const detail = joinParts(
    status === 'offered' &&
      expiresAt &&
      t('shifts.expires', { time: format.dateTime(expiresAt, shift.timeZone) }),
    awaitsConfirmation && isReminderDue(span, now) && now < span.start && t('shifts.notConfirmed'),
    isOnCrew(person) && person.withSeries && t('shifts.regular'),
    withdrawalReason && `“${withdrawalReason}”`,
  );
  return (
    <WorkerSummary
      name={person.name}
      detail={detail}
      badges={
        (status === 'offered' || awaitsConfirmation) && now < span.end
          ? getContactBadges(person)
          : []
      }
      trailing={<Badge {...getStatusBadge()} />}
    />
  );
}
