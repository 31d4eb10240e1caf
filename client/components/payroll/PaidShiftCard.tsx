import type { PaidShift } from '@salver/core/api/routes/payShapes';
import type { ReactNode } from 'react';
import { useRowText } from '@/components/timesheets/useRowText';
import {
  Badge,
  Card,
  Divider,
  KeyValue,
  Row,
  Stack,
  Text,
  joinParts,
  space,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

/** One shift of a payslip as hours × rate. For an organiser it opens the shift's timesheet. */
export function PaidShiftCard({ shift }: { shift: PaidShift }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const navigate = useNavigate();
  const { formatTimes } = useRowText();
  const openTimesheet = (): void => navigate('Timesheets', { shiftId: shift.shiftId });
  return (
    <Card gap={space.sm} onPress={navigate.canOpen('Timesheets') ? openTimesheet : undefined}>
      <Row align="flex-start">
        <Stack gap={2} grow>
          <Text variant="title">{shift.eventName}</Text>
          <Text tone="muted">{joinParts(format.date(shift.date, 'weekday'), shift.jobTitle)}</Text>
          <Text tone="muted" tabular>
            {formatTimes(shift)}
          </Text>
        </Stack>
        <Stack gap={space.xs} align="flex-end">
          <Text variant="title" tabular>
            {formatMoney(shift.gross)}
          </Text>
          {shift.rateSource !== 'title' && (
            <Badge label={t(`payroll.rates.source.${shift.rateSource}`)} />
          )}
        </Stack>
      </Row>
      {shift.parts.length > 0 && <Divider />}
      {shift.parts.map(({ kind, hours, rate, amount }) => (
        <KeyValue
          key={kind}
          label={joinParts(
            t(`payroll.kinds.${kind}`),
            `${format.hours(hours)}\u00a0×\u00a0${formatMoney(rate)}`,
          )}
          value={formatMoney(amount)}
        />
      ))}
    </Card>
  );
}
