import type { AgencyDetail } from '@salver/core/api/routes/agencies';
import { HOUR, MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  FormInteger,
  FormTiles,
  ReadView,
  Screen,
  Section,
  space,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

type FormValues = Pick<AgencyDetail, 'checkInRadiusM' | 'lateGraceMin' | 'tracking'>;

/** 18:00 UTC, the start of the shift in the example under the grace field. */
const EXAMPLE_START = 18 * HOUR;

function toFormValues({ checkInRadiusM, lateGraceMin, tracking }: AgencyDetail): FormValues {
  return { checkInRadiusM, lateGraceMin, tracking };
}

export default function AttendanceSettingsScreen(): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const toast = useToast();
  const read = useRead('GET /agency');
  const form = useForm<FormValues>({
    values: read.data && toFormValues(read.data),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const graceMinutes = useWatch({ control, name: 'lateGraceMin' }) ?? 0;
  const submit = useSubmit(form, async (body) => {
    await send('PATCH /agency', { body });
    toast(t('common.saved'));
  });

  return (
    <Screen
      width="form"
      dirty={submit.dirty}
      footer={
        read.data && <Button label={t('common.save')} onPress={submit.run} busy={submit.busy} />
      }
    >
      <ReadView read={read}>
        {() => (
          <>
            <Section title={t('agency.attendance.checkIn')}>
              <Card gap={space.lg}>
                <FormInteger
                  control={control}
                  name="checkInRadiusM"
                  label={t('agency.attendance.radius')}
                  hint={t('agency.attendance.radiusHint')}
                  icon="crosshair"
                  suffix="m"
                  required
                />
                <FormInteger
                  control={control}
                  name="lateGraceMin"
                  label={t('agency.attendance.grace')}
                  hint={t('agency.attendance.graceHint', {
                    start: format.time(EXAMPLE_START, 'UTC'),
                    limit: format.time(EXAMPLE_START + graceMinutes * MINUTE, 'UTC'),
                  })}
                  icon="clock"
                  suffix="min"
                  maxLength={4}
                  required
                />
              </Card>
            </Section>
            <Section
              title={t('agency.attendance.tracking')}
              hint={t('agency.attendance.trackingHint')}
            >
              <FormTiles
                control={control}
                name="tracking"
                label={t('agency.attendance.tracking')}
                hideLabel
                options={[
                  {
                    value: 'continuous',
                    label: t('agency.attendance.continuous'),
                    hint: t('agency.attendance.continuousHint'),
                    icon: 'navigation',
                  },
                  {
                    value: 'punches',
                    label: t('agency.attendance.punches'),
                    hint: t('agency.attendance.punchesHint'),
                    icon: 'map-pin',
                  },
                ]}
              />
            </Section>
          </>
        )}
      </ReadView>
    </Screen>
  );
}
