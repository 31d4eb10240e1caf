import type { PayslipSummary } from '@salver/core/api/routes/history';
import type { ReactNode } from 'react';
import { ExportButtons } from '@/components/documents/ExportButtons';
import { PayslipBadge } from '@/components/payroll/PayslipBadge';
import { usePeriodName } from '@/components/payroll/usePeriodName';
import {
  Button,
  ButtonBar,
  Card,
  Divider,
  KeyValue,
  Row,
  Stack,
  Text,
  joinParts,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

export function PayslipCard({ payslip }: { payslip: PayslipSummary }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const navigate = useNavigate();
  const periodName = usePeriodName()(payslip);
  const { id: payslipId, paidOn, revision } = payslip;
  return (
    <Card label={periodName} grow>
      <Row align="flex-start">
        <Stack gap={2} grow>
          <Text variant="title">{periodName}</Text>
          <Text tone="muted" tabular>
            {joinParts(
              format.hours(payslip.hours),
              revision > 1 && t('payroll.payslip.revision', { revision }),
              paidOn && t('payroll.payslip.paidOn', { date: format.date(paidOn) }),
            )}
          </Text>
        </Stack>
        <PayslipBadge status={paidOn ? 'paid' : 'issued'} />
      </Row>
      <Divider />
      <KeyValue label={t('common.total')} value={formatMoney(payslip.total)} strong />
      <ButtonBar>
        <Button
          label={t('history.viewPayslip')}
          accessibleName={`${t('history.viewPayslip')}: ${periodName}`}
          icon="eye"
          variant="secondary"
          compact
          onPress={() => navigate('Payslip', { payslipId })}
        />
        <ExportButtons
          key={payslipId}
          document={{ kind: 'payslip', payslipId }}
          formats={['pdf']}
          labels={{ pdf: t('common.download') }}
          subject={periodName}
          primary
          compact
        />
      </ButtonBar>
    </Card>
  );
}
