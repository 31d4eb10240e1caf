import type { Profile } from '@salver/core/api/routes/people';
import { AVAILABILITY_PRESETS, availableDays } from '@salver/core/rules/profile';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { WeeklyAvailabilityField } from '@/components/availability/WeeklyAvailabilityField';
import { ContactEmailCard } from '@/components/notifications/ContactEmailCard';
import { HomeField } from '@/components/people/HomeField';
import {
  OwnContactFields,
  OwnSkillFields,
  type ProfileValues,
} from '@/components/people/OwnProfileFields';
import { TravelDistanceField } from '@/components/people/TravelDistanceField';
import { LocationConsentCard, NotificationConsentCard } from '@/components/privacy/ConsentCards';
import {
  Button,
  Card,
  IconButton,
  ReadView,
  Screen,
  space,
  Stack,
  StepBar,
  Text,
  useSubmit,
} from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useLanguage } from '@/contexts/LanguageContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useSignOut } from '@/hooks/useSignOut';
import { useText } from '@/hooks/useText';

const STEPS = ['details', 'home', 'availability', 'consent'] as const;

export default function OnboardingScreen(): ReactNode {
  const read = useRead('GET /me/profile', {}, { keep: 'never' });
  if (read.data) return <OnboardingForm profile={read.data} />;
  return (
    <Screen width="form" actions={<AccountActions />}>
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  );
}

function AccountActions(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const signOut = useSignOut();
  const membershipCount = useAccount().me.data?.memberships.length ?? 0;
  return (
    <>
      {membershipCount > 1 && (
        <IconButton
          icon="repeat"
          label={t('people.onboarding.switchAgency')}
          onPress={() => navigate('Agencies')}
        />
      )}
      <IconButton icon="log-out" label={t('common.signOut')} onPress={signOut} />
    </>
  );
}

/** Each step is saved as it is completed, so errors appear on their own step. */
function OnboardingForm({ profile }: { profile: Profile }): ReactNode {
  const t = useText();
  const send = useSend();
  const navigate = useNavigate();
  const { me } = useAccount();
  const { agency } = useMembership();
  const { language } = useLanguage();
  const [stepIndex, setStepIndex] = useState(0);
  const [consent, setConsent] = useState({ location: false, notifications: false });
  const step = STEPS[stepIndex] ?? 'details';

  const hasAvailability = availableDays(profile.availability).length > 0;
  const form = useForm<ProfileValues>({
    defaultValues: {
      ...profile,
      languages: profile.languages.length > 0 ? profile.languages : [language],
      availability: hasAvailability ? profile.availability : AVAILABILITY_PRESETS.anyTime,
    },
  });
  const { control } = form;

  const submitStep = useSubmit(form, async (values) => {
    if (step === 'consent') {
      await send('POST /me/onboarding', { body: { consent } });
      await me.reload();
      return;
    }
    const { name, phone, skills, languages, home, maxTravelKm, availability } = values;
    const bodyByStep = {
      details: { name, phone, skills, languages },
      home: { home, maxTravelKm },
      availability: { availability },
    };
    await send('PATCH /me/profile', { body: bodyByStep[step] });
    setStepIndex(stepIndex + 1);
  });

  const goBack = (): void => setStepIndex(stepIndex - 1);
  useAndroidBack(stepIndex > 0, goBack);

  return (
    <Screen
      // Remounting resets the scroll position for each step.
      key={step}
      width="form"
      subtitle={agency.name}
      gap={space.lg}
      actions={<AccountActions />}
      toolbar={
        <StepBar
          steps={STEPS.map((name) => t(`people.onboarding.steps.${name}`))}
          current={stepIndex}
        />
      }
      footer={
        <>
          {stepIndex > 0 && (
            <Button
              label={t('people.onboarding.previous')}
              variant="secondary"
              disabled={submitStep.busy}
              onPress={goBack}
            />
          )}
          <Button
            label={t(step === 'consent' ? 'people.onboarding.finish' : 'common.next')}
            busy={submitStep.busy}
            onPress={submitStep.run}
          />
        </>
      }
    >
      <Stack gap={space.xs}>
        <Text variant="header" heading={2}>
          {t(`people.onboarding.headings.${step}`)}
        </Text>
        <Text tone="muted">{t(`people.onboarding.hints.${step}`)}</Text>
      </Stack>
      {step === 'details' && (
        <>
          <Card gap={space.lg}>
            <OwnContactFields control={control} />
          </Card>
          <Card gap={space.lg}>
            <OwnSkillFields control={control} />
          </Card>
        </>
      )}
      {step === 'home' && (
        <>
          <Card>
            <HomeField control={control} name="home" required />
          </Card>
          <Card>
            <TravelDistanceField control={control} name="maxTravelKm" />
          </Card>
        </>
      )}
      {step === 'availability' && (
        <Card>
          <WeeklyAvailabilityField control={control} name="availability" />
        </Card>
      )}
      {step === 'consent' && (
        <>
          <LocationConsentCard
            granted={consent.location}
            onChange={(location) => setConsent({ ...consent, location })}
          />
          <NotificationConsentCard
            granted={consent.notifications}
            onChange={(notifications) => setConsent({ ...consent, notifications })}
          />
          <ContactEmailCard />
          <Button
            label={t('privacy.policy.hint')}
            icon="shield"
            variant="text"
            compact
            onPress={() => navigate('Privacy')}
          />
        </>
      )}
    </Screen>
  );
}
