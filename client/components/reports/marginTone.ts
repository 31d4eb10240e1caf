import type { Decimal } from '@salver/core/rules/money';
import type { Tone } from '@/components/ui';

export function getMarginTone(margin: Decimal | null): Tone {
  if (margin === null) return 'neutral';
  return Number(margin) < 0 ? 'red' : 'green';
}
