import { weekOf } from '@salver/core/rules/time';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  FormDateRange,
  IconTile,
  joinParts,
  Loading,
  Menu,
  MenuRow,
  Row,
  Screen,
  space,
  Stack,
  Text,
  useAction,
  useSubmit,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { UnderstaffedEvents } from './UnderstaffedEvents';
import { usePlanActions, type PlanRequestBody } from './usePlanActions';

function WorkingTimeMenu(): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const agency = useRead('GET /agency').data;
  if (!agency) return null;
  const { minRestHours, weeklyHoursCap } = agency;
  const limits = joinParts(
    minRestHours !== null && t('planner.restLimit', { hours: format.hours(minRestHours) }),
    weeklyHoursCap !== null && t('planner.weekLimit', { hours: format.hours(weeklyHoursCap) }),
  );
  return (
    <Menu>
      <MenuRow
        icon="moon"
        tone="violet"
        title={t('planner.workingTime.title')}
        hint={limits || t('planner.noLimits')}
        onPress={navigate.canOpen('WorkingTime') ? () => navigate('WorkingTime') : undefined}
      />
    </Menu>
  );
}

/** Lets the organiser choose what to plan. `initialRequest` is started on mount. */
export function PlanSetup({ initialRequest }: { initialRequest?: PlanRequestBody }): ReactNode {
  const t = useText();
  const { startPlan } = usePlanActions();
  const form = useForm({ defaultValues: { dates: weekOf(useToday()) } });
  const submit = useSubmit(form, startPlan);
  const start = useAction(startPlan);

  const startInitialRequest = useEffectEvent(() => {
    if (initialRequest) void start.run(initialRequest);
  });
  useEffect(() => startInitialRequest(), []);

  if (start.busy) {
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  }
  return (
    <Screen width="form">
      <Card gap={space.lg}>
        <Row gap={space.md} align="flex-start">
          <IconTile name="zap" tone="amber" />
          <Stack gap={2} grow>
            <Text variant="section" heading={2}>
              {t('planner.setupTitle')}
            </Text>
            <Text tone="muted">{t('planner.setupMessage')}</Text>
          </Stack>
        </Row>
        <FormDateRange
          control={form.control}
          name="dates"
          label={t('common.dates')}
          presets={['today', 'thisWeek', 'nextWeek', 'thisMonth']}
          required
        />
        <Button label={t('planner.start')} icon="zap" onPress={submit.run} busy={submit.busy} />
      </Card>
      <UnderstaffedEvents onSelect={(eventId) => start.run({ eventId })} />
      <WorkingTimeMenu />
    </Screen>
  );
}
