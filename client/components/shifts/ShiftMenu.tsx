import type { ShiftDetail } from '@salver/core/api/routes/offers';
import { getStaffingBlocker } from '@salver/core/rules/offers';
import { MINUTE, spanOf } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { CancelShiftSheet } from '@/components/events/CancelShiftSheet';
import { EditShiftSheet } from '@/components/events/EditShiftSheet';
import { Menu, MenuRow } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';

export function ShiftMenu({ shift }: Pick<ShiftDetail, 'shift'>): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { openEventGroup } = useOpenChat();
  const now = useNow(MINUTE);
  const [sheet, setSheet] = useState<'edit' | 'cancel'>();
  const closeSheet = (): void => setSheet(undefined);
  const { id: shiftId, eventId } = shift;
  const started = !shift.draft && now >= spanOf(shift).start;
  return (
    <>
      <Menu>
        {started && !getStaffingBlocker(shift, now) && (
          <MenuRow
            icon="radio"
            tone="green"
            title={t('shifts.watchLive')}
            onPress={() => navigate('Live', { eventId })}
          />
        )}
        {started && (
          <MenuRow
            icon="clock"
            tone="amber"
            title={t('shifts.timesheet')}
            onPress={() => navigate('Timesheets', { shiftId })}
          />
        )}
        <MenuRow
          icon="star"
          tone="violet"
          title={t('common.event')}
          hint={shift.eventName}
          onPress={() => navigate('Event', { eventId })}
        />
        {!shift.draft && (
          <MenuRow
            icon="message-circle"
            tone="green"
            title={t('shifts.eventChat')}
            onPress={() => openEventGroup(eventId)}
          />
        )}
        {!shift.cancelled && !shift.closed && (
          <MenuRow
            icon="edit-2"
            tone="blue"
            title={t('shifts.edit')}
            onPress={() => setSheet('edit')}
          />
        )}
        {!shift.cancelled && (
          <MenuRow
            icon="slash"
            danger
            title={t(shift.draft ? 'shifts.delete' : 'shifts.cancel')}
            onPress={() => setSheet('cancel')}
          />
        )}
      </Menu>
      {sheet === 'edit' && <EditShiftSheet shiftId={shiftId} onClose={closeSheet} />}
      {sheet === 'cancel' && (
        <CancelShiftSheet
          shiftId={shiftId}
          onClose={closeSheet}
          onDeleted={() => navigate.backTo('Event', { eventId })}
        />
      )}
    </>
  );
}
