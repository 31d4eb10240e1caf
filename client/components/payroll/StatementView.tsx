import type { PayStatement, StatementWithRevisions } from '@salver/core/api/routes/payShapes';
import { sumPartsByKind } from '@salver/core/rules/pay';
import type { ReactNode } from 'react';
import { ExportRow } from '@/components/documents/ExportRow';
import {
  Avatar,
  Banner,
  Card,
  Divider,
  IconButton,
  KeyValue,
  Menu,
  MenuRow,
  Row,
  Section,
  Stack,
  Text,
  joinParts,
  space,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { PaidShiftCard } from './PaidShiftCard';
import { getPayslipStatus, PayslipBadge } from './PayslipBadge';
import { usePeriodName } from './usePeriodName';
import { useRemoveAdjustment } from './useRemoveAdjustment';

interface StatementViewProps {
  statement: StatementWithRevisions;
  /** Shows a remove button on each bonus and voucher. */
  editable?: boolean;
}

/** A worker's pay for a period, with every shift, rate and adjustment behind the total. */
export function StatementView({ statement, editable }: StatementViewProps): ReactNode {
  const t = useText();
  const formatMoney = useMoney();
  const navigate = useNavigate();
  const getPeriodName = usePeriodName();
  const { member, period, payslipId, revision, shifts } = statement;
  return (
    <>
      {statement.replaced && <Banner tone="amber" message={t('payroll.payslip.replaced')} />}
      <Row gap={space.md}>
        <Avatar name={member.name} size={48} />
        <Stack gap={2} grow>
          <Text variant="section" heading={2}>
            {member.name}
          </Text>
          <Text tone="muted">
            {joinParts(
              getPeriodName(period),
              member.payrollNumber,
              revision > 1 && t('payroll.payslip.revision', { revision }),
            )}
          </Text>
        </Stack>
        <PayslipBadge status={getPayslipStatus(statement)} />
      </Row>
      <Stack>
        <EarningsCard statement={statement} editable={editable} />
        <TotalCard statement={statement} />
      </Stack>
      {payslipId ? (
        <Menu>
          <ExportRow
            title={t('payroll.payslip.title')}
            icon="file-text"
            document={{ kind: 'payslip', payslipId }}
          />
          {statement.paidOn ? (
            <ExportRow
              title={t('payroll.payslip.receipt')}
              icon="check-square"
              document={{ kind: 'receipt', payslipId }}
            />
          ) : null}
        </Menu>
      ) : null}
      {shifts.length > 0 && (
        <Section title={t('payroll.payslip.shifts')}>
          {shifts.map((shift) => (
            <PaidShiftCard key={shift.shiftId} shift={shift} />
          ))}
        </Section>
      )}
      <Menu title={t('payroll.payslip.otherRevisions')}>
        {statement.revisions.map((other) => (
          <MenuRow
            key={other.revision}
            title={t('payroll.payslip.revision', { revision: other.revision })}
            hint={formatMoney(other.total)}
            trailing={<PayslipBadge status={getPayslipStatus(other)} />}
            onPress={() => navigate('Payslip', { payslipId: other.payslipId ?? '' })}
          />
        ))}
      </Menu>
    </>
  );
}

function EarningsCard({ statement, editable }: StatementViewProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const removeAdjustment = useRemoveAdjustment();
  const { currency } = useMembership().agency;
  return (
    <Card label={t('payroll.payslip.earnings')}>
      <Text variant="section" heading={2}>
        {t('payroll.payslip.earnings')}
      </Text>
      {sumPartsByKind(statement.shifts, currency).map(({ kind, hours, amount }) => (
        <KeyValue
          key={kind}
          label={joinParts(t(`payroll.kinds.${kind}`), format.hours(hours))}
          value={formatMoney(amount)}
        />
      ))}
      <Divider />
      <KeyValue label={t('payroll.gross')} value={formatMoney(statement.gross)} strong />
      {statement.adjustments.map((adjustment) => {
        const label = joinParts(t(`payroll.kinds.${adjustment.type}`), adjustment.label);
        return (
          <Row key={adjustment.id}>
            <Text tone="soft" grow>
              {label}
            </Text>
            {editable && (
              <IconButton
                icon="trash-2"
                variant="plain"
                label={t('payroll.adjustments.remove', { label })}
                onPress={() => removeAdjustment.run(adjustment, 1)}
              />
            )}
            <Text variant="label" tabular>
              {formatMoney(adjustment.amount)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

function TotalCard({ statement }: { statement: PayStatement }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const { total, alreadyPaid, payable, paidOn } = statement;
  return (
    <Card tint="green" label={t('common.total')} gap={space.sm}>
      <Row wrap justify="space-between">
        <Text variant="section">{t('common.total')}</Text>
        <Text variant="figure" tone="green" tabular>
          {formatMoney(total)}
        </Text>
      </Row>
      {Number(alreadyPaid) !== 0 && (
        <>
          <KeyValue label={t('payroll.alreadyPaid')} value={formatMoney(alreadyPaid)} />
          <KeyValue label={t('payroll.difference')} value={formatMoney(payable)} strong />
        </>
      )}
      <Text variant="caption" tone="soft">
        {joinParts(
          paidOn && t('payroll.payslip.paidOn', { date: format.date(paidOn) }),
          t('payroll.payslip.beforeTax'),
        )}
      </Text>
    </Card>
  );
}
