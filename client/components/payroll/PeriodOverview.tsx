import type { PeriodPayroll } from '@salver/core/api/routes/payroll';
import { hasDifferenceDue } from '@salver/core/rules/payPeriods';
import { useState, type ReactNode } from 'react';
import { ExportButtons } from '@/components/documents/ExportButtons';
import {
  Banner,
  Button,
  ButtonBar,
  Card,
  Grid,
  IconButton,
  Row,
  Stack,
  Text,
  useAction,
  useConfirm,
  useLayout,
  useToast,
  type Stat,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { FinalizeSheet } from './FinalizeSheet';
import { MarkPaidSheet } from './MarkPaidSheet';
import { PeriodAdjustmentsSheet } from './PeriodAdjustmentsSheet';
import { PERIOD_STYLES, PeriodBadge } from './PeriodBadge';
import { PeriodMenuSheet } from './PeriodMenuSheet';
import { usePeriodName } from './usePeriodName';

type SheetName = 'finalize' | 'markPaid' | 'adjustments' | 'menu';

/** A period's totals and warnings, with the next step of closing it as the main action. */
export function PeriodOverview({ payroll }: { payroll: PeriodPayroll }): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const send = useSend();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { period, lines, unapprovedRows } = payroll;
  const periodName = usePeriodName()(period);
  const periodId = period.id;
  const isOpen = period.status === 'open';
  const needsPayslips = lines.some(({ payslipId }) => payslipId === null);

  const generatePayslips = useAction(async () => {
    const { count } = await send('POST /pay-periods/:periodId/payslips', { params: { periodId } });
    toast(t('payroll.generatedToast', { count }));
  });

  function reviewTimesheets(): void {
    closeSheet();
    navigate('Timesheets', { from: period.from, to: period.to });
  }

  return (
    <Stack>
      {isOpen && unapprovedRows > 0 && (
        <Banner
          tone="amber"
          message={t('payroll.unapprovedRows', { count: unapprovedRows })}
          action={{ label: t('payroll.review'), onPress: reviewTimesheets }}
        />
      )}
      {payroll.keepsOldTerms && <OldTermsBanner periodId={periodId} />}
      <Card stripe={PERIOD_STYLES[period.status].tone} label={t('payroll.overview')}>
        <Row>
          <Row wrap grow>
            <Text variant="section" heading={2}>
              {periodName}
            </Text>
            <PeriodBadge period={period} />
            {period.status === 'paid' && period.paidOn ? (
              <Text tone="muted">{format.date(period.paidOn)}</Text>
            ) : null}
          </Row>
          <IconButton
            icon="more-horizontal"
            label={t('payroll.moreActions')}
            onPress={() => setOpenSheet('menu')}
          />
        </Row>
        <PeriodTotals payroll={payroll} />
        <Grid columns={{ tablet: 2 }}>
          <ButtonBar>
            {isOpen && needsPayslips && (
              <Button
                label={t('payroll.generate')}
                icon="file-plus"
                compact
                onPress={generatePayslips.run}
                busy={generatePayslips.busy}
              />
            )}
            {isOpen && !needsPayslips && (
              <Button
                label={t('payroll.finalize.action')}
                icon="lock"
                compact
                onPress={() => setOpenSheet('finalize')}
              />
            )}
            {period.status === 'finalized' && (
              <Button
                label={t('payroll.markPaid.action')}
                icon="check-circle"
                compact
                onPress={() => setOpenSheet('markPaid')}
              />
            )}
            <Button
              label={t('payroll.bonuses')}
              accessibleName={t('payroll.adjustments.title')}
              icon="gift"
              variant="secondary"
              compact
              onPress={() => setOpenSheet('adjustments')}
            />
          </ButtonBar>
          <ExportButtons
            document={{ kind: 'payroll', periodId }}
            disabled={lines.length === 0}
            compact
          />
        </Grid>
      </Card>
      {openSheet === 'finalize' && (
        <FinalizeSheet
          payroll={payroll}
          onReviewTimesheets={reviewTimesheets}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'markPaid' && <MarkPaidSheet payroll={payroll} onClose={closeSheet} />}
      {openSheet === 'menu' && <PeriodMenuSheet payroll={payroll} onClose={closeSheet} />}
      {openSheet === 'adjustments' && (
        <PeriodAdjustmentsSheet period={period} onClose={closeSheet} />
      )}
    </Stack>
  );
}

function PeriodTotals({ payroll }: { payroll: PeriodPayroll }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const isPhone = useLayout() === 'phone';
  const { period, lines, totals } = payroll;
  const differenceStats: Stat[] = [
    { label: t('payroll.alreadyPaid'), value: formatMoney(totals.paid) },
    { label: t('payroll.due'), value: formatMoney(totals.due), tone: 'amber' },
  ];
  const stats: Stat[] = [
    { label: t('common.total'), value: formatMoney(totals.total), tone: 'green' },
    { label: t('payroll.workers'), value: format.number(lines.length) },
    { label: t('common.hours'), value: format.number(totals.hours) },
    { label: t('payroll.overtimeHours'), value: format.number(totals.overtimeHours) },
    ...(hasDifferenceDue(period) ? differenceStats : []),
  ];
  return (
    <Grid columns={{ phone: 2, tablet: 4, wide: stats.length }}>
      {stats.map(({ label, value, tone }) => (
        <Stack key={label} gap={0} role="group" aria-label={label}>
          <Text variant={isPhone ? 'header' : 'figure'} weight="700" tone={tone} tabular>
            {value}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Grid>
  );
}

function OldTermsBanner({ periodId }: { periodId: string }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const applyTerms = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('payroll.oldTerms.title'),
      message: t('payroll.oldTerms.warning'),
      action: t('payroll.oldTerms.action'),
    });
    if (!isConfirmed) return;
    await send('POST /pay-periods/:periodId/current-terms', { params: { periodId } });
  });
  return (
    <Banner
      message={t('payroll.oldTerms.message')}
      action={{
        label: t('payroll.oldTerms.action'),
        onPress: applyTerms.run,
        busy: applyTerms.busy,
      }}
    />
  );
}
