import { ADVISED_LIMITS, type WorkingTimeLimits } from '@salver/core/rules/workingTime';
import type { ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  FormDecimal,
  FormSwitch,
  Menu,
  MenuRow,
  ReadView,
  Screen,
  space,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

type LimitName = keyof WorkingTimeLimits;

interface LimitValues {
  enabled: boolean;
  hours: string;
}

type FormValues = Record<LimitName, LimitValues>;

function toFormValues(limits: WorkingTimeLimits): FormValues {
  const toLimitValues = (name: LimitName): LimitValues => ({
    enabled: limits[name] !== null,
    hours: String(limits[name] ?? ADVISED_LIMITS[name]),
  });
  return {
    minRestHours: toLimitValues('minRestHours'),
    weeklyHoursCap: toLimitValues('weeklyHoursCap'),
  };
}

const toLimit = ({ enabled, hours }: LimitValues): number | null =>
  enabled ? Number(hours) : null;

function LimitCard({
  control,
  name,
}: {
  control: Control<FormValues>;
  name: LimitName;
}): ReactNode {
  const t = useText();
  const enabled = useWatch({ control, name: `${name}.enabled` });
  return (
    <Card>
      <FormSwitch
        control={control}
        name={`${name}.enabled`}
        label={t(`planner.workingTime.${name}.title`)}
        hint={t(`planner.workingTime.${name}.hint`)}
      />
      {enabled && (
        <FormDecimal
          control={control}
          name={`${name}.hours`}
          label={t(`planner.workingTime.${name}.field`)}
          icon="clock"
          suffix="h"
          required
        />
      )}
    </Card>
  );
}

export default function WorkingTimeScreen(): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const navigate = useNavigate();
  const read = useRead('GET /agency');
  const form = useForm<FormValues>({ values: read.data && toFormValues(read.data) });

  async function saveLimits({ minRestHours, weeklyHoursCap }: FormValues): Promise<void> {
    const body = { minRestHours: toLimit(minRestHours), weeklyHoursCap: toLimit(weeklyHoursCap) };
    await send('PATCH /agency', { body });
    toast(t('common.saved'));
  }
  const submit = useSubmit(form, saveLimits, (path) => `${path}.hours`);

  return (
    <Screen
      width="form"
      gap={space.lg}
      dirty={submit.dirty}
      footer={
        read.data && <Button label={t('common.save')} onPress={submit.run} busy={submit.busy} />
      }
    >
      <ReadView read={read}>
        {() => (
          <>
            <Banner message={t('planner.workingTime.effect')} />
            <LimitCard control={form.control} name="minRestHours" />
            <LimitCard control={form.control} name="weeklyHoursCap" />
            <Menu>
              <MenuRow
                icon="users"
                tone="green"
                title={t('planner.workingTime.workerCap')}
                hint={t('planner.workingTime.workerCapHint')}
                onPress={() => navigate('Team')}
              />
            </Menu>
          </>
        )}
      </ReadView>
    </Screen>
  );
}
