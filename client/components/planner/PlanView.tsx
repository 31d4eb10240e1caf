import type { Plan } from '@salver/core/api/routes/planner';
import { useEffect, useState, type ReactNode } from 'react';
import { SkippedSheet, type SkipReport } from '@/components/shifts/SkippedSheet';
import {
  Button,
  Card,
  EmptyState,
  ProgressBar,
  ReadView,
  Screen,
  space,
  Stack,
  Text,
  useAction,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { PlanReviewView } from './PlanReviewView';
import { usePlanActions } from './usePlanActions';

const POLL_INTERVAL_MS = 400;
const RELOAD_THROTTLE_MS = 1000;

function PlanProgress({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { discardPlan } = usePlanActions();
  const cancel = useAction(() => discardPlan(plan.id));
  const counts = { filled: format.number(plan.filledCount), total: format.number(plan.slotCount) };
  return (
    <Card gap={space.lg}>
      <Stack gap={2}>
        <Text variant="section" heading={2}>
          {t('planner.running')}
        </Text>
        <Text tone="muted" tabular aria-live="polite">
          {plan.progress === 0 ? t('planner.checkingEligibility') : t('planner.bestSoFar', counts)}
        </Text>
      </Stack>
      <ProgressBar value={plan.progress} label={t('planner.running')} />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={cancel.run}
        busy={cancel.busy}
      />
    </Card>
  );
}

function PlanStatus({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { restartPlan, showSetup } = usePlanActions();
  const retry = useAction(() => restartPlan(plan));

  function openCalendar(): void {
    showSetup();
    navigate('Calendar', { view: 'week', date: plan.dates.from });
  }

  if (plan.status === 'running') return <PlanProgress plan={plan} />;
  if (plan.status === 'sent') {
    return (
      <EmptyState
        icon="check-circle"
        tone="green"
        title={t('shifts.offersSent', { count: plan.filledCount })}
        message={t('planner.sentMessage')}
        action={{ label: t('planner.openCalendar'), onPress: openCalendar }}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      title={t('planner.failed')}
      message={t('planner.failedMessage')}
      action={{ label: t('common.retry'), onPress: retry.run, busy: retry.busy }}
    />
  );
}

export function PlanView({ planId }: { planId: string }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { showSetup } = usePlanActions();
  const [skipReport, setSkipReport] = useState<SkipReport>();
  const read = useRead(
    'GET /plans/:planId',
    { params: { planId } },
    { keep: 'never', throttleMs: RELOAD_THROTTLE_MS },
  );
  const { data: plan, reload } = read;
  const isRunning = plan?.status === 'running';

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(reload, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, reload]);

  if (read.refusal?.key === 'not_found') {
    return (
      <Screen>
        <EmptyState
          icon="zap-off"
          title={t('planner.expired')}
          action={{ label: t('planner.newPlan'), onPress: showSetup }}
        />
      </Screen>
    );
  }
  return (
    <>
      {plan?.review ? (
        <PlanReviewView read={read} plan={plan} review={plan.review} onSkipped={setSkipReport} />
      ) : (
        <Screen
          width="form"
          subtitle={plan && format.dateRange(plan.dates)}
          footer={
            plan &&
            plan.status !== 'running' && (
              <Button label={t('planner.newPlan')} variant="secondary" onPress={showSetup} />
            )
          }
        >
          <ReadView read={read}>{(data) => <PlanStatus plan={data} />}</ReadView>
        </Screen>
      )}
      {skipReport && <SkippedSheet {...skipReport} onClose={() => setSkipReport(undefined)} />}
    </>
  );
}
