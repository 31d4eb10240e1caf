import type { ReactNode } from 'react';
import { PlanSetup } from '@/components/planner/PlanSetup';
import { PlanView } from '@/components/planner/PlanView';
import { useParams } from '@/hooks/useParams';

/** Shows the plan `planId`. Without one, `eventId` or `from` and `to` start a plan immediately. */
export default function PlannerScreen(): ReactNode {
  const { planId, eventId, from, to } = useParams('Planner');
  if (planId) return <PlanView key={planId} planId={planId} />;
  const dates = from && to ? { from, to } : undefined;
  const initialRequest = eventId || dates ? { eventId, dates } : undefined;
  return <PlanSetup key={JSON.stringify(initialRequest)} initialRequest={initialRequest} />;
}
