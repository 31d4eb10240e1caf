import type { Decimal } from '@salver/core/rules/money';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';

/** Returns a formatter for hourly rates, such as "€14.00 an hour". */
export function useRateText(): (hourlyRate: Decimal) => string {
  const t = useText();
  const formatMoney = useMoney();
  return (hourlyRate) => t('payroll.rates.perHour', { rate: formatMoney(hourlyRate) });
}
