import type { PayPeriod } from '@salver/core/api/routes/payShapes';
import type { DateRange } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow, ChoiceSheet } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { PERIOD_STYLES } from './PeriodBadge';
import { usePeriodName } from './usePeriodName';

const RECENT_PERIOD_COUNT = 3;

interface PeriodChipsProps {
  /** Latest first. */
  periods: readonly PayPeriod[];
  /** The dates of the next period, offered as the first chip. */
  proposed: DateRange;
  selectedId: string;
  onCreate(): void;
  onSelect(periodId: string): void;
}

export function PeriodChips({
  periods,
  proposed,
  selectedId,
  onCreate,
  onSelect,
}: PeriodChipsProps): ReactNode {
  const t = useText();
  const getPeriodName = usePeriodName();
  const [isChoosing, setIsChoosing] = useState(false);
  const visiblePeriods = periods.filter(
    ({ id }, index) => index < RECENT_PERIOD_COUNT || id === selectedId,
  );
  return (
    <ChipRow scroll role="group" aria-label={t('payroll.periods.period')}>
      <Chip
        label={getPeriodName(proposed)}
        accessibleName={t('payroll.periods.start', { period: getPeriodName(proposed) })}
        icon="plus"
        onPress={onCreate}
      />
      {visiblePeriods.map((period) => (
        <Chip
          key={period.id}
          role="radio"
          label={getPeriodName(period)}
          icon={PERIOD_STYLES[period.status].icon}
          selected={period.id === selectedId}
          onPress={() => onSelect(period.id)}
        />
      ))}
      {visiblePeriods.length < periods.length && (
        <Chip
          label={t('payroll.periods.earlier')}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <ChoiceSheet
          title={t('payroll.periods.period')}
          options={periods.map((period) => ({
            value: period.id,
            label: getPeriodName(period),
            hint: t(`payroll.statuses.${period.status}`),
          }))}
          chosen={[selectedId]}
          onPick={onSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ChipRow>
  );
}
