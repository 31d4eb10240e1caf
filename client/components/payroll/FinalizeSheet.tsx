import type { PeriodPayroll } from '@salver/core/api/routes/payroll';
import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import type { ReactNode } from 'react';
import { RowBadges } from '@/components/timesheets/RowBadges';
import {
  Banner,
  Button,
  Card,
  KeyValue,
  Sheet,
  Stack,
  Text,
  joinParts,
  space,
  useAction,
  useToast,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { usePeriodName } from './usePeriodName';

const LISTED_ROW_COUNT = 5;

interface FinalizeSheetProps {
  payroll: PeriodPayroll;
  onReviewTimesheets(): void;
  onClose(): void;
}

export function FinalizeSheet({
  payroll: { period, lines, totals, unapprovedRows },
  onReviewTimesheets,
  onClose,
}: FinalizeSheetProps): ReactNode {
  const t = useText();
  const formatMoney = useMoney();
  const getPeriodName = usePeriodName();
  const send = useSend();
  const toast = useToast();
  const hasEnded = period.to < useToday();
  const hasUnapproved = unapprovedRows > 0;
  const query = { from: period.from, to: period.to };
  const rows = useRead('GET /timesheets', { query }, { keep: 'never' }).data?.rows ?? [];
  const listedRows = rows
    .filter((row) => !row.approved && row.state !== 'absent')
    .slice(0, LISTED_ROW_COUNT);
  const hasOpenDisputes = rows.some((row) => row.approved && row.state === 'review');

  const finalize = useAction(async () => {
    await send('POST /pay-periods/:periodId/finalize', {
      params: { periodId: period.id },
      body: { leaveUnapproved: hasUnapproved, expectedTotal: totals.total },
    });
    toast(t('payroll.finalize.toast'));
    onClose();
  });

  const footer = (
    <>
      <Button
        label={t(hasUnapproved ? 'payroll.finalize.anyway' : 'payroll.finalize.action')}
        variant={hasUnapproved ? 'secondary' : 'primary'}
        onPress={finalize.run}
        busy={finalize.busy}
      />
      {hasUnapproved && <Button label={t('payroll.review')} onPress={onReviewTimesheets} />}
    </>
  );
  return (
    <Sheet
      title={t('payroll.finalize.title', { period: getPeriodName(period) })}
      onClose={onClose}
      footer={footer}
    >
      {hasUnapproved && <UnapprovedRows rows={listedRows} count={unapprovedRows} />}
      {hasOpenDisputes && (
        <Banner
          tone="amber"
          message={t('payroll.finalize.openDisputes')}
          action={
            hasUnapproved ? undefined : { label: t('payroll.review'), onPress: onReviewTimesheets }
          }
        />
      )}
      {!hasEnded && <Banner tone="amber" message={t('payroll.finalize.notEnded')} />}
      <Card>
        <KeyValue label={t('payroll.payslips')} value={lines.length} />
        <KeyValue label={t('common.total')} value={formatMoney(totals.total)} strong />
        {period.paidOn && <KeyValue label={t('payroll.due')} value={formatMoney(totals.due)} />}
      </Card>
      <Text tone="soft">{t('payroll.finalize.message')}</Text>
    </Sheet>
  );
}

function UnapprovedRows({ rows, count }: { rows: TimesheetRow[]; count: number }): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <Stack>
      <Banner tone="amber" message={t('refusals.rows_unapproved', { count })} />
      {rows.map((row) => (
        <Stack key={row.assignmentId} gap={space.xs}>
          <Text variant="label">
            {joinParts(row.memberName, format.date(row.date, 'weekday'), row.eventName)}
          </Text>
          <RowBadges row={row} />
        </Stack>
      ))}
      {rows.length > 0 && count > rows.length && (
        <Text tone="muted">{t('payroll.finalize.moreRows', { count: count - rows.length })}</Text>
      )}
    </Stack>
  );
}
