import type { Profile } from '@salver/core/api/routes/people';
import type { ReactNode } from 'react';
import { ContactEmailCard } from '@/components/notifications/ContactEmailCard';
import { FormSection } from '@/components/people/FormSection';
import { HomeField } from '@/components/people/HomeField';
import { OwnContactFields, OwnSkillFields } from '@/components/people/OwnProfileFields';
import { PendingScreen } from '@/components/people/PendingScreen';
import { TravelDistanceField } from '@/components/people/TravelDistanceField';
import { useProfileForm } from '@/components/people/useProfileForm';
import { Button, Screen, Stack } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function ProfileScreen(): ReactNode {
  const read = useRead('GET /me/profile');
  return read.data ? <ProfileForm profile={read.data} /> : <PendingScreen read={read} />;
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const t = useText();
  const isWorker = useCan('work');
  const { control, save } = useProfileForm(profile);
  return (
    <Screen
      width="form"
      dirty={save.dirty}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      <Stack>
        <FormSection title={t('people.sections.contact')}>
          <OwnContactFields control={control} />
        </FormSection>
        <ContactEmailCard />
      </Stack>
      {isWorker && (
        <>
          <FormSection title={t('people.sections.skills')}>
            <OwnSkillFields control={control} />
          </FormSection>
          <FormSection title={t('people.sections.home')} hint={t('people.sections.homeHint')}>
            <HomeField control={control} name="home" />
            <TravelDistanceField control={control} name="maxTravelKm" />
          </FormSection>
        </>
      )}
    </Screen>
  );
}
