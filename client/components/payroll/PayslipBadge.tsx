import type { PayrollLine } from '@salver/core/api/routes/payShapes';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '@/components/ui';
import { useText } from '@/hooks/useText';

const STATUS_TONES = {
  missing: 'neutral',
  draft: 'amber',
  issued: 'blue',
  paid: 'green',
  replaced: 'neutral',
} satisfies Record<string, Tone>;
type PayslipStatus = keyof typeof STATUS_TONES;

export function getPayslipStatus(line: PayrollLine): PayslipStatus {
  if (line.payslipId === null) return 'missing';
  if (line.issuedAt === null) return 'draft';
  if (line.replaced) return 'replaced';
  return line.paidOn ? 'paid' : 'issued';
}

export function PayslipBadge({ status }: { status: PayslipStatus }): ReactNode {
  const t = useText();
  return <Badge tone={STATUS_TONES[status]} label={t(`payroll.payslip.statuses.${status}`)} />;
}
