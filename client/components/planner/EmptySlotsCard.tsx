import type { PlanShiftDetail } from '@salver/core/api/routes/planner';
import type { ReactNode } from 'react';
import { Button, Card, KeyValue, space, Stack, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

interface EmptySlotsCardProps {
  emptyCount: number;
  detail: PlanShiftDetail;
  onAdd(): void;
}

/** Accounts for every unplanned worker, to explain the empty slots of a shift. */
export function EmptySlotsCard({ emptyCount, detail, onAdd }: EmptySlotsCardProps): ReactNode {
  const t = useText();
  const rows = [
    { label: t('planner.stillFree'), count: detail.eligibleCount },
    { label: t('planner.plannedElsewhere'), count: detail.plannedElsewhereCount },
    { label: t('shifts.obstacle.other_offer'), count: detail.otherOfferCount },
    ...detail.excluded.map(({ obstacle, count }) => ({
      label: t(`shifts.obstacle.${obstacle}`),
      count,
    })),
  ].filter(({ count }) => count > 0);
  const title = t('planner.emptySlots', { count: emptyCount });

  return (
    <Card stripe="red" gap={space.sm} label={title}>
      <Stack gap={0}>
        <Text variant="title">{title}</Text>
        <Text tone="muted">{t(rows.length > 0 ? 'planner.restOfTeam' : 'shifts.nobodyElse')}</Text>
      </Stack>
      {rows.map(({ label, count }) => (
        <KeyValue key={label} label={label} value={String(count)} />
      ))}
      {detail.eligibleCount > 0 && (
        <Button
          label={t('shifts.addWorker')}
          icon="user-plus"
          variant="tinted"
          compact
          onPress={onAdd}
        />
      )}
    </Card>
  );
}
