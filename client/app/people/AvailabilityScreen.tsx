import type { Profile } from '@salver/core/api/routes/people';
import type { ReactNode } from 'react';
import { UnavailableDatesField } from '@/components/availability/UnavailableDatesField';
import { WeeklyAvailabilityField } from '@/components/availability/WeeklyAvailabilityField';
import { FormSection } from '@/components/people/FormSection';
import { PendingScreen } from '@/components/people/PendingScreen';
import { useProfileForm } from '@/components/people/useProfileForm';
import { Button, Grid, Screen, space } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function AvailabilityScreen(): ReactNode {
  const read = useRead('GET /me/profile');
  return read.data ? <AvailabilityForm profile={read.data} /> : <PendingScreen read={read} />;
}

function AvailabilityForm({ profile }: { profile: Profile }): ReactNode {
  const t = useText();
  const { control, save } = useProfileForm(profile);
  return (
    <Screen
      dirty={save.dirty}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      <Grid columns={{ wide: 2 }} gap={space.section}>
        <FormSection
          title={t('people.availability.weekly')}
          hint={t('people.availability.weeklyHint')}
        >
          <WeeklyAvailabilityField control={control} name="availability" />
        </FormSection>
        <FormSection
          title={t('people.availability.daysOff')}
          hint={t('people.availability.daysOffHint')}
        >
          <UnavailableDatesField control={control} name="unavailableDates" />
        </FormSection>
      </Grid>
    </Screen>
  );
}
