import type { PayPeriod } from '@salver/core/api/routes/payShapes';
import type { PeriodStatus } from '@salver/core/rules/payPeriods';
import type { ReactNode } from 'react';
import { Badge, type IconName, type Tone } from '@/components/ui';
import { useText } from '@/hooks/useText';

export const PERIOD_STYLES: Record<PeriodStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'amber', icon: 'unlock' },
  finalized: { tone: 'blue', icon: 'lock' },
  paid: { tone: 'green', icon: 'check' },
};

export function PeriodBadge({ period }: { period: PayPeriod }): ReactNode {
  const t = useText();
  const status = period.reopened ? 'reopened' : period.status;
  return <Badge {...PERIOD_STYLES[period.status]} label={t(`payroll.statuses.${status}`)} />;
}
