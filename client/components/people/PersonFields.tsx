import type { PersonDetails } from '@salver/core/api/routes/people';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { WeeklyAvailabilityField } from '@/components/availability/WeeklyAvailabilityField';
import { FormDecimal, FormText } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { FormSection } from './FormSection';
import { LanguagesField } from './LanguagesField';
import { SkillsField } from './SkillsField';
import { TownField } from './TownField';
import { TravelDistanceField } from './TravelDistanceField';

export interface PersonValues extends Required<Omit<PersonDetails, 'weeklyHoursCap' | 'email'>> {
  email: string;
  weeklyHoursCap: string;
}

/** Converts form values to a request body. An empty e-mail or cap becomes null. */
export function toPersonDetails({
  email,
  weeklyHoursCap,
  ...values
}: Partial<PersonValues>): PersonDetails {
  const details: PersonDetails = values;
  if (email !== undefined) details.email = email.trim() || null;
  if (weeklyHoursCap !== undefined) {
    details.weeklyHoursCap = weeklyHoursCap === '' ? null : Number(weeklyHoursCap);
  }
  return details;
}

interface PersonFieldsProps {
  control: Control<PersonValues>;
  isWorker: boolean;
  storedHomeArea?: string;
}

/** The fields that a manager edits for another member. */
export function PersonFields({
  control,
  isWorker,
  storedHomeArea = '',
}: PersonFieldsProps): ReactNode {
  const t = useText();
  return (
    <>
      <FormSection title={t('people.sections.contact')}>
        <FormText
          control={control}
          name="name"
          label={t('people.fields.name')}
          icon="user"
          autoComplete="off"
          autoCapitalize="words"
          required
        />
        <FormText
          control={control}
          name="phone"
          label={t('people.fields.phone')}
          icon="phone"
          inputMode="tel"
          autoComplete="off"
        />
        <FormText
          control={control}
          name="email"
          label={t('people.fields.email')}
          hint={t('people.fields.emailHint')}
          icon="mail"
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
      {isWorker && (
        <>
          <FormSection title={t('people.sections.skills')}>
            <SkillsField control={control} name="skills" label={t('people.fields.skills')} />
            <LanguagesField
              control={control}
              name="languages"
              label={t('people.fields.languages')}
            />
          </FormSection>
          <FormSection title={t('people.sections.home')}>
            <TownField control={control} name="home" storedArea={storedHomeArea} />
            <TravelDistanceField control={control} name="maxTravelKm" />
          </FormSection>
          <FormSection title={t('people.sections.employment')}>
            <FormText
              control={control}
              name="payrollNumber"
              label={t('people.fields.payrollNumber')}
              icon="hash"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormDecimal
              control={control}
              name="weeklyHoursCap"
              label={t('people.fields.weeklyHoursCap')}
              hint={t('people.fields.weeklyHoursCapHint')}
              icon="clock"
              suffix="h"
            />
          </FormSection>
          <FormSection title={t('people.availability.weekly')}>
            <WeeklyAvailabilityField control={control} name="availability" />
          </FormSection>
        </>
      )}
    </>
  );
}
