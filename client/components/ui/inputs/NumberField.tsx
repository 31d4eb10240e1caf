import type { Decimal } from '@salver/core/rules/money';
import { decimalMarkOf, readDecimal, readInteger } from '@salver/core/rules/typedInput';
import { useMemo, type ReactNode } from 'react';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { TypedField, type TypedProps } from './TypedField';

export function DecimalField(props: TypedProps<Decimal>): ReactNode {
  const t = useText();
  const { locale } = useFormat();
  const mark = useMemo(() => decimalMarkOf(locale), [locale]);
  const write = (value: Decimal): string => value.replace('.', mark);
  return (
    <TypedField
      inputMode="decimal"
      {...props}
      read={(text) => readDecimal(text, mark)}
      write={write}
      unreadable={t('shell.badNumber', { example: write('12.50') })}
    />
  );
}

export function MoneyField(props: TypedProps<Decimal>): ReactNode {
  return <DecimalField suffix={useMembership().agency.currency} {...props} />;
}

export function IntegerField(props: TypedProps<number>): ReactNode {
  const t = useText();
  return (
    <TypedField<number>
      inputMode="numeric"
      {...props}
      read={readInteger}
      write={String}
      unreadable={t('problems.whole_number')}
    />
  );
}
