import type { Plan } from '@salver/core/api/routes/planner';
import type { BodyOf } from '@salver/core/api/table';
import { useSetParams } from '@/hooks/useParams';
import { useSend } from '@/hooks/useSend';

export type PlanRequestBody = BodyOf<'POST /plans'>;

interface PlanActions {
  startPlan(body: PlanRequestBody): Promise<void>;
  /** Starts a new plan for the event and dates of `plan`. */
  restartPlan(plan: Plan, timeLimitSeconds?: number): Promise<void>;
  discardPlan(planId: string): Promise<void>;
  showSetup(): void;
}

/** The Planner screen keeps the current plan in its `planId` parameter, which these actions set. */
export function usePlanActions(): PlanActions {
  const send = useSend();
  const setParams = useSetParams();

  function setPlanId(planId: string | undefined): void {
    setParams({ planId, eventId: undefined, from: undefined, to: undefined });
  }

  async function startPlan(body: PlanRequestBody): Promise<void> {
    const { planId } = await send('POST /plans', { body }, { quiet: true });
    setPlanId(planId);
  }

  function restartPlan({ eventId, dates }: Plan, timeLimitSeconds?: number): Promise<void> {
    return startPlan(eventId ? { eventId, timeLimitSeconds } : { dates, timeLimitSeconds });
  }

  async function discardPlan(planId: string): Promise<void> {
    await send('DELETE /plans/:planId', { params: { planId } }, { quiet: true });
    setPlanId(undefined);
  }

  return { startPlan, restartPlan, discardPlan, showSetup: () => setPlanId(undefined) };
}
