import type { Reach } from '@salver/core/api/routes/shiftPlans';
import { useState, type ReactNode } from 'react';
import { Button, ReadView, Sheet, Text, useAction, useToast } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { SeriesScopeTiles } from './shiftForm/SeriesScopeTiles';
import { useEditableShift } from './shiftForm/useEditableShift';

interface CancelShiftSheetProps {
  shiftId: string;
  onClose(): void;
  /** Called if the shift belonged to a draft, and so was deleted instead of cancelled. */
  onDeleted?(): void;
}

export function CancelShiftSheet({
  shiftId,
  onClose,
  onDeleted,
}: CancelShiftSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const { read, subtitle } = useEditableShift(shiftId);
  const [reach, setReach] = useState<Reach>('this');
  const isDraft = read.data?.draft ?? false;
  const textKey = isDraft ? 'events.deleteShift' : 'events.cancel';

  const cancelShift = useAction(async () => {
    const { cancelled } = await send('POST /shifts/:shiftId/cancel', {
      params: { shiftId },
      body: { reach },
    });
    toast(t(isDraft ? 'events.shift.deleted' : 'events.shift.cancelled', { count: cancelled }));
    onClose();
    if (isDraft) onDeleted?.();
  });

  const buttons = (
    <>
      <Button label={t('events.keep')} variant="secondary" onPress={onClose} />
      <Button
        label={t(reach === 'this' ? `${textKey}.action` : `${textKey}.actionFollowing`)}
        variant="danger"
        onPress={cancelShift.run}
        busy={cancelShift.busy}
      />
    </>
  );
  return (
    <Sheet
      title={t(`${textKey}.title`)}
      subtitle={subtitle}
      onClose={onClose}
      footer={read.data && buttons}
    >
      <ReadView read={read}>
        {(shift) => (
          <>
            <Text variant="large" tone="soft">
              {t(`${textKey}.message`)}
            </Text>
            <SeriesScopeTiles shift={shift} value={reach} onChange={setReach} />
          </>
        )}
      </ReadView>
    </Sheet>
  );
}
