import type { Addition } from '@salver/core/api/routes/offers';
import type { PersonRef, ShiftSummary } from '@salver/core/api/routes/shared';
import { WAIVABLE } from '@salver/core/rules/eligibility';
import type { ReactNode } from 'react';
import { Banner, Button, ReadView, Sheet, Text, useAction, joinParts } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { ScoreBars } from './ScoreBars';
import { WorkerSummary } from './WorkerSummary';
import { useCandidateFormat } from './useCandidateFormat';
import { useShiftFormat } from './useShiftFormat';

interface ConfirmAssignmentSheetProps {
  shift: ShiftSummary;
  person: PersonRef;
  canOffer: boolean;
  onAdd(addition: Addition): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

/** Shows a worker's score and eligibility warnings before a manual offer or booking. */
export function ConfirmAssignmentSheet({
  shift,
  person,
  canOffer,
  onAdd,
  onClose,
  children,
}: ConfirmAssignmentSheetProps): ReactNode {
  const t = useText();
  const candidateFormat = useCandidateFormat();
  const { formatSchedule } = useShiftFormat();
  const params = { shiftId: shift.id, memberId: person.id };
  const read = useRead('GET /shifts/:shiftId/candidates/:memberId', { params }, { keep: 'never' });
  const waive = read.data?.obstacles ?? [];
  const offer = useAction(() => onAdd({ memberId: person.id, mode: 'offer', waive }));
  const book = useAction(() => onAdd({ memberId: person.id, mode: 'book', waive }));
  const hasWarnings = waive.length > 0;
  const isBlocked = waive.some((obstacle) => !WAIVABLE.includes(obstacle));

  return (
    <Sheet
      title={t('shifts.addWorker')}
      subtitle={joinParts(shift.jobTitle, formatSchedule(shift))}
      onClose={onClose}
      footer={
        read.data &&
        !isBlocked && (
          <>
            <Button
              label={t(hasWarnings ? 'shifts.bookAnyway' : 'shifts.bookDirectly')}
              variant={canOffer ? 'secondary' : 'primary'}
              onPress={book.run}
              busy={book.busy}
              disabled={offer.busy}
            />
            {canOffer && (
              <Button
                label={t(hasWarnings ? 'shifts.offerAnyway' : 'shifts.sendOffer')}
                onPress={offer.run}
                busy={offer.busy}
                disabled={book.busy}
              />
            )}
          </>
        )
      }
    >
      <ReadView read={read}>
        {(candidate) => (
          <>
            <WorkerSummary
              name={candidate.name}
              detail={candidateFormat.formatDetail(candidate)}
              badges={candidateFormat.getBadges({ ...candidate, obstacles: [] })}
              score={candidate.score}
            />
            <ScoreBars score={candidate.score} />
            {isBlocked && (
              <Banner
                tone="red"
                title={t('shifts.obstacle.booked_elsewhere')}
                message={t('shifts.overlapBlocked')}
              />
            )}
            {hasWarnings && !isBlocked && (
              <Banner
                tone="amber"
                title={t('shifts.warning')}
                message={waive
                  .map((obstacle) => candidateFormat.formatObstacle(candidate, obstacle))
                  .join('\n')}
              />
            )}
            {!isBlocked && children}
            {!isBlocked && <Text tone="muted">{t('shifts.bookHint')}</Text>}
          </>
        )}
      </ReadView>
    </Sheet>
  );
}
