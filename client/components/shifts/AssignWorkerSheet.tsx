import type { Addition } from '@salver/core/api/routes/offers';
import type { PersonRef, ShiftSummary } from '@salver/core/api/routes/shared';
import { openSlots } from '@salver/core/rules/offers';
import { toInstant } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Banner, SwitchRow, useToast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { ConfirmAssignmentSheet } from './ConfirmAssignmentSheet';
import { SkippedSheet, type SkipReport } from './SkippedSheet';

interface AssignWorkerSheetProps {
  shift: ShiftSummary;
  person: PersonRef;
  /** True if the worker has a live offer for `shift`. Booking them accepts it. */
  hasOffer?: boolean;
  onClose(): void;
  onDone(): void;
}

/** Manually assigns `person` to `shift`, and optionally to the following shifts of its series. */
export function AssignWorkerSheet({
  shift,
  person,
  hasOffer,
  onClose,
  onDone,
}: AssignWorkerSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const toast = useToast();
  const hasEnded = useNow() >= toInstant(shift.endsAt);
  const [following, setFollowing] = useState(false);
  const [skipReport, setSkipReport] = useState<SkipReport>();
  const allSlotsOffered = openSlots(shift) === 0;

  async function assignWorker(addition: Addition): Promise<void> {
    const { added, skipped } = await send('POST /shifts/:shiftId/assignments', {
      params: { shiftId: shift.id },
      body: { ...addition, following },
    });
    const title = t(`shifts.added.${addition.mode}`, { name: person.name, count: added });
    if (skipped.length > 0) {
      const rows = skipped.map(({ date, cause }) => ({
        label: format.date(date, 'weekday'),
        cause,
      }));
      return setSkipReport({ title, message: t('shifts.datesSkipped'), skipped: rows });
    }
    toast(title);
    onDone();
  }

  if (skipReport) return <SkippedSheet {...skipReport} onClose={onDone} />;
  return (
    <ConfirmAssignmentSheet
      shift={shift}
      person={person}
      canOffer={!hasEnded && !allSlotsOffered && !hasOffer}
      onAdd={assignWorker}
      onClose={onClose}
    >
      {allSlotsOffered && !hasOffer && !hasEnded && <Banner message={t('shifts.allOnOffer')} />}
      {shift.seriesId && (
        <SwitchRow
          label={t('shifts.wholeSeries')}
          hint={t('shifts.wholeSeriesHint')}
          value={following}
          onChange={setFollowing}
        />
      )}
    </ConfirmAssignmentSheet>
  );
}
