import type { Plan, PlanReview } from '@salver/core/api/routes/planner';
import { PLAN_TIME_LIMITS } from '@salver/core/rules/planning';
import { ADVISED_LIMITS } from '@salver/core/rules/workingTime';
import type { ReactNode } from 'react';
import {
  Banner,
  Card,
  KeyValue,
  Stack,
  StatStrip,
  useAction,
  useLayout,
  type Stat,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';
import { usePlanActions } from './usePlanActions';

interface PlanSummaryProps {
  plan: Plan;
  review: PlanReview;
}

/** States whether the plan reaches its bound. Hidden if a manual change took it below the bound. */
function BoundBanner({ plan, review }: PlanSummaryProps): ReactNode {
  const t = useText();
  const { restartPlan } = usePlanActions();
  const searchLonger = useAction(() => restartPlan(plan, PLAN_TIME_LIMITS.extended));
  const { plannedCount, bound, baselineCount } = review;

  if (bound === 0) return <Banner tone="amber" message={t('planner.nobodyEligible')} />;
  if (plannedCount >= bound) {
    const gain = plannedCount - baselineCount;
    const message = gain > 0 ? t('planner.gain', { count: gain }) : t('planner.nothingSentYet');
    return <Banner tone="green" title={t('planner.atBound')} message={message} />;
  }
  if (plan.filledCount === bound) return null;
  return (
    <Banner
      icon="clock"
      title={t('planner.timedOut')}
      message={t('planner.timedOutMessage', { count: bound - plan.filledCount })}
      action={{
        label: t('planner.searchLonger'),
        onPress: searchLonger.run,
        busy: searchLonger.busy,
      }}
    />
  );
}

export function PlanSummary({ plan, review }: PlanSummaryProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const isPhone = useLayout() === 'phone';
  const slotStats: Stat[] = [
    {
      label: t('planner.filledOf', { total: format.number(plan.slotCount) }),
      value: format.number(review.plannedCount),
      tone: review.plannedCount === plan.slotCount ? 'green' : 'blue',
    },
    { label: t('planner.bound'), value: format.number(review.bound) },
    { label: t('planner.baseline'), value: format.number(review.baselineCount), tone: 'muted' },
  ];
  const costStat = { label: t('planner.estimatedCost'), value: formatMoney(review.estimatedCost) };

  return (
    <Stack>
      <StatStrip stats={isPhone ? slotStats : [...slotStats, costStat]} />
      {isPhone && (
        <Card label={costStat.label}>
          <KeyValue {...costStat} strong />
        </Card>
      )}
      <BoundBanner plan={plan} review={review} />
      {review.warnedWorkerCount > 0 && (
        <Banner
          tone="amber"
          message={t('planner.workingTimeWarning', {
            count: review.warnedWorkerCount,
            ...ADVISED_LIMITS,
          })}
        />
      )}
    </Stack>
  );
}
