import type { PlanShiftSummary } from '@salver/core/api/routes/planner';
import type { ReactNode } from 'react';
import { getCoverageTone } from '@/components/calendar/statusTones';
import { useShiftFormat } from '@/components/shifts/useShiftFormat';
import { Badge, Card, InfoLine, joinParts, Row, space, Stack, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

interface PlanShiftCardProps {
  summary: PlanShiftSummary;
  onPress(): void;
}

export function PlanShiftCard({ summary, onPress }: PlanShiftCardProps): ReactNode {
  const t = useText();
  const { formatSchedule } = useShiftFormat();
  const { shift, slotCount, plannedCount, eligibleCount, emptySlotCause, warningCount } = summary;
  const tone = getCoverageTone({ accepted: plannedCount, headcount: slotCount });
  const names = summary.names.join(', ');
  const unnamedCount = plannedCount - summary.names.length;
  return (
    <Card stripe={tone} gap={space.sm} onPress={onPress} grow>
      <Row align="flex-start">
        <Stack gap={0} grow>
          <Text variant="title" numberOfLines={2}>
            {shift.jobTitle}
          </Text>
          <Text variant="label" tone="soft" numberOfLines={2}>
            {shift.eventName}
          </Text>
        </Stack>
        <Badge
          label={t('planner.plannedOf', { planned: plannedCount, total: slotCount })}
          tone={tone}
        />
      </Row>
      <Stack gap={space.xs}>
        <InfoLine icon="clock">{formatSchedule(shift)}</InfoLine>
        {names ? (
          <InfoLine icon="users">
            {unnamedCount > 0 ? t('planner.namesAndMore', { names, count: unnamedCount }) : names}
          </InfoLine>
        ) : null}
        {emptySlotCause && (
          <InfoLine icon="user-x" tone="red">
            {joinParts(
              t('planner.emptySlots', { count: slotCount - plannedCount }),
              t(`planner.emptyCause.${emptySlotCause}`, { count: eligibleCount }),
            )}
          </InfoLine>
        )}
        {warningCount > 0 && (
          <InfoLine icon="alert-triangle" tone="amber">
            {t('planner.shiftWarning', { count: warningCount })}
          </InfoLine>
        )}
      </Stack>
    </Card>
  );
}
