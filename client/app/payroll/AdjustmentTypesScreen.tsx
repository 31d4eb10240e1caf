import type { AdjustmentType } from '@salver/core/api/routes/payroll';
import { useState, type ReactNode } from 'react';
import { ADJUSTMENT_ICONS } from '@/components/payroll/AdjustmentSheet';
import { AdjustmentTypeSheet } from '@/components/payroll/AdjustmentTypeSheet';
import { EmptyState, Menu, MenuRow, ReadView, Screen, joinParts } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function AdjustmentTypesScreen(): ReactNode {
  const t = useText();
  const formatMoney = useMoney();
  const read = useRead('GET /adjustment-types');
  const [editor, setEditor] = useState<{ adjustmentType?: AdjustmentType }>();
  const createAction = { label: t('payroll.types.new'), onPress: () => setEditor({}) };
  const hasTypes = Boolean(read.data?.types.length);
  return (
    <Screen width="form" read={read} fab={hasTypes && createAction}>
      <ReadView read={read}>
        {({ types }) =>
          hasTypes ? (
            <Menu>
              {types.map((adjustmentType) => (
                <MenuRow
                  key={adjustmentType.id}
                  icon={ADJUSTMENT_ICONS[adjustmentType.type]}
                  tone="green"
                  title={adjustmentType.label}
                  hint={joinParts(
                    t(`payroll.kinds.${adjustmentType.type}`),
                    adjustmentType.amount && formatMoney(adjustmentType.amount),
                  )}
                  onPress={() => setEditor({ adjustmentType })}
                />
              ))}
            </Menu>
          ) : (
            <EmptyState
              icon="gift"
              title={t('payroll.types.none')}
              message={t('payroll.types.noneHint')}
              action={createAction}
            />
          )
        }
      </ReadView>
      {editor && <AdjustmentTypeSheet {...editor} onClose={() => setEditor(undefined)} />}
    </Screen>
  );
}
