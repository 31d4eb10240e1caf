import { getDisplayStatus, type CalendarShift } from '@salver/core/rules/calendar';
import { MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { STATUS_TONES } from './statusTones';

export function ShiftStatusBadge({ shift }: { shift: CalendarShift }): ReactNode {
  const t = useText();
  const status = getDisplayStatus(shift, useNow(MINUTE));
  return <Badge label={t(`calendar.status.${status}`)} tone={STATUS_TONES[status]} />;
}
