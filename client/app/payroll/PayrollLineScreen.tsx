import { useState, type ReactNode } from 'react';
import { AdjustmentSheet } from '@/components/payroll/AdjustmentSheet';
import { StatementView } from '@/components/payroll/StatementView';
import { Button, ReadView, Screen } from '@/components/ui';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function PayrollLineScreen(): ReactNode {
  const t = useText();
  const { periodId, memberId } = useParams('PayrollLine');
  const read = useRead('GET /pay-periods/:periodId/members/:memberId', {
    params: { periodId, memberId },
  });
  const [isAdding, setIsAdding] = useState(false);
  const isOpen = read.data?.period.status === 'open';
  const addLabel = t('payroll.adjustments.add');
  return (
    <Screen
      width="form"
      read={read}
      footer={isOpen && <Button label={addLabel} icon="gift" onPress={() => setIsAdding(true)} />}
    >
      <ReadView read={read}>
        {(statement) => <StatementView statement={statement} editable={isOpen} />}
      </ReadView>
      {isAdding && (
        <AdjustmentSheet
          title={addLabel}
          subtitle={read.data?.member.name}
          memberIds={[memberId]}
          resolvePeriodId={() => periodId}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
