import type { ReactNode } from 'react';
import { StatementView } from '@/components/payroll/StatementView';
import { ReadView, Screen } from '@/components/ui';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';

export default function PayslipScreen(): ReactNode {
  const { payslipId } = useParams('Payslip');
  const read = useRead('GET /payslips/:payslipId', { params: { payslipId } });
  return (
    <Screen width="form" read={read}>
      <ReadView read={read}>{(statement) => <StatementView statement={statement} />}</ReadView>
    </Screen>
  );
}
