import type { FullEvent } from '@salver/core/api/routes/events';
import { earlier, later } from '@salver/core/rules/recurrence';
import { MAX_REPORT_DAYS } from '@salver/core/rules/reports';
import { addDays, isWithin } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { CrewBonusSheet } from '@/components/payroll/CrewBonusSheet';
import { Menu, MenuRow } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { CopyEventSheet } from './CopyEventSheet';
import { useEventActions } from './useEventActions';

export function EventMenu({ event }: { event: FullEvent }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const today = useToday();
  const isManager = useCan('manage');
  const { openEventGroup } = useOpenChat();
  const { closeEvent, deleteDraft } = useEventActions(event);
  const [openSheet, setOpenSheet] = useState<'copy' | 'bonus'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { id: eventId, clientId, status, startDate, endDate } = event;
  const isToday = isWithin(today, { from: startDate, to: endDate });
  const calendarDate = isToday ? today : startDate;
  const hasStarted = status !== 'draft' && startDate <= today;
  const lastWorkedDate = earlier(endDate, today);
  const workedFilter = {
    eventId,
    from: later(startDate, addDays(lastWorkedDate, 1 - MAX_REPORT_DAYS)),
    to: lastWorkedDate,
  };
  return (
    <>
      <Menu>
        {status === 'published' && isToday && (
          <MenuRow
            icon="radio"
            tone="green"
            title={t('shifts.watchLive')}
            onPress={() => navigate('Live', { eventId })}
          />
        )}
        {status !== 'draft' && (
          <MenuRow
            icon="message-circle"
            tone="green"
            title={t('events.detail.chat')}
            onPress={() => openEventGroup(eventId)}
          />
        )}
        <MenuRow
          icon="calendar"
          tone="blue"
          title={t('events.detail.showOnCalendar')}
          onPress={() => navigate('Calendar', { date: calendarDate, eventId })}
        />
        {hasStarted && (
          <MenuRow
            icon="clock"
            tone="amber"
            title={t('timesheets.title')}
            onPress={() => navigate('Timesheets', workedFilter)}
          />
        )}
        {hasStarted && isManager && (
          <MenuRow
            icon="bar-chart-2"
            tone="green"
            title={t('events.detail.cost')}
            onPress={() => navigate('Reports', { ...workedFilter, view: 'jobTitle' })}
          />
        )}
        {isManager && event.accepted > 0 && (
          <MenuRow
            icon="gift"
            tone="amber"
            title={t('payroll.adjustments.forCrew')}
            onPress={() => setOpenSheet('bonus')}
          />
        )}
        {isManager && clientId !== null && (
          <MenuRow
            icon="briefcase"
            tone="blue"
            title={t('common.client')}
            hint={event.clientName ?? undefined}
            onPress={() => navigate('Client', { clientId })}
          />
        )}
        <MenuRow
          icon="copy"
          tone="violet"
          title={t('events.copy.title')}
          onPress={() => setOpenSheet('copy')}
        />
        {status === 'published' && (
          <MenuRow icon="lock" danger title={t('events.detail.close')} onPress={closeEvent.run} />
        )}
        {status === 'draft' && (
          <MenuRow
            icon="trash-2"
            danger
            title={t('events.detail.delete')}
            onPress={deleteDraft.run}
          />
        )}
      </Menu>
      {openSheet === 'copy' && <CopyEventSheet event={event} onClose={closeSheet} />}
      {openSheet === 'bonus' && <CrewBonusSheet eventId={eventId} onClose={closeSheet} />}
    </>
  );
}
