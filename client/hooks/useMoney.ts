import type { Decimal } from '@salver/core/rules/money';
import { useCallback } from 'react';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from './useFormat';

/** Writes amounts in the agency's currency. */
export function useMoney(): (amount: Decimal) => string {
  const format = useFormat();
  const { currency } = useMembership().agency;
  return useCallback((amount) => format.money(amount, currency), [format, currency]);
}
