import type { PeriodPayroll } from '@salver/core/api/routes/payroll';
import { MAX_NOTE_LENGTH } from '@salver/core/rules/timesheets';
import { useState, type ReactNode } from 'react';
import { ExportRow } from '@/components/documents/ExportRow';
import { Menu, MenuRow, Sheet, useAction, useAskReason, useConfirm } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { PeriodDatesSheet } from './PeriodDatesSheet';
import { usePeriodName } from './usePeriodName';

interface PeriodMenuSheetProps {
  payroll: PeriodPayroll;
  onClose(): void;
}

export function PeriodMenuSheet({ payroll, onClose }: PeriodMenuSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const askReason = useAskReason();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const { period, lines } = payroll;
  const periodName = usePeriodName()(period);
  const params = { periodId: period.id };
  const wasNeverFinalized = period.status === 'open' && !period.reopened;

  const reopenPeriod = useAction(async () => {
    const reason = await askReason({
      title: t('payroll.reopen.title', { period: periodName }),
      message: t(period.paidOn ? 'payroll.reopen.paidMessage' : 'payroll.reopen.message'),
      action: t('payroll.reopen.action'),
      maxLength: MAX_NOTE_LENGTH,
    });
    if (reason === null) return;
    await send('POST /pay-periods/:periodId/reopen', { params, body: { reason } });
    onClose();
  });

  const deletePeriod = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('payroll.periods.deleteTitle', { period: periodName }),
      message: t('payroll.periods.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /pay-periods/:periodId', { params });
    onClose();
  });

  return (
    <Sheet title={periodName} onClose={onClose}>
      <Menu>
        {lines.length > 0 && (
          <ExportRow
            title={t('payroll.allPayslips')}
            icon="file-text"
            document={{ kind: 'payslips', ...params }}
          />
        )}
        {period.status === 'paid' && lines.length > 0 && (
          <ExportRow
            title={t('payroll.allReceipts')}
            icon="check-square"
            document={{ kind: 'receipts', ...params }}
          />
        )}
      </Menu>
      <Menu>
        {period.status !== 'open' && (
          <MenuRow
            title={t('payroll.reopen.action')}
            hint={t('payroll.reopen.hint')}
            icon="unlock"
            tone="amber"
            onPress={reopenPeriod.run}
          />
        )}
        {wasNeverFinalized && (
          <MenuRow
            title={t('payroll.periods.editDates')}
            icon="calendar"
            onPress={() => setIsEditingDates(true)}
          />
        )}
        {wasNeverFinalized && (
          <MenuRow
            title={t('payroll.periods.delete')}
            icon="trash-2"
            danger
            onPress={deletePeriod.run}
          />
        )}
      </Menu>
      {isEditingDates && (
        <PeriodDatesSheet period={period} onClose={() => setIsEditingDates(false)} />
      )}
    </Sheet>
  );
}
