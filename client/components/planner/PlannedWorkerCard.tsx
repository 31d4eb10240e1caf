import type { PlannedWorker } from '@salver/core/api/routes/planner';
import type { ReactNode } from 'react';
import { useCandidateFormat } from '@/components/shifts/useCandidateFormat';
import { WorkerSummary, type WorkerBadge } from '@/components/shifts/WorkerSummary';
import { Card, Icon } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

interface PlannedWorkerCardProps {
  worker: PlannedWorker;
  onPress(): void;
}

export function PlannedWorkerCard({ worker, onPress }: PlannedWorkerCardProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { formatDetail, getBadges } = useCandidateFormat();
  const warningBadges = (['weekHours', 'restHours'] as const).flatMap((name): WorkerBadge[] => {
    const hours = worker.warning?.[name] ?? null;
    if (hours === null) return [];
    return [
      {
        label: t(`planner.warning.${name}`, { hours: format.hours(hours) }),
        tone: 'amber',
        icon: 'alert-triangle',
      },
    ];
  });
  return (
    <Card onPress={onPress}>
      <WorkerSummary
        name={worker.name}
        detail={formatDetail(worker)}
        badges={[...warningBadges, ...getBadges(worker)]}
        score={worker.score}
        scoreParts="below"
        trailing={<Icon name="chevron-right" tone="muted" />}
      />
    </Card>
  );
}
