import type { Profile } from '@salver/core/api/routes/people';
import { unique } from '@salver/core/collections';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormMultiChips, FormText } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { LanguagesField } from './LanguagesField';
import { SkillsField } from './SkillsField';

export type ProfileValues = Omit<Profile, 'id' | 'email' | 'emailVerified'>;

/** An agency with more skills than this gets a searchable sheet. */
const MAX_SKILL_CHIPS = 16;

export function OwnContactFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const t = useText();
  const isWorker = useCan('work');
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('people.fields.name')}
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        required
      />
      <FormText
        control={control}
        name="phone"
        label={t('people.fields.phone')}
        hint={isWorker ? t('people.fields.phoneHint') : undefined}
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

export function OwnSkillFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const t = useText();
  const agencySkills = useRead('GET /skills').data;
  const selectedSkills = useWatch({ control, name: 'skills' });
  const names = unique([...(agencySkills ?? []).map(({ name }) => name), ...selectedSkills]);
  return (
    <>
      {names.length > MAX_SKILL_CHIPS ? (
        <SkillsField control={control} name="skills" label={t('people.fields.skills')} />
      ) : (
        <FormMultiChips
          control={control}
          name="skills"
          label={t('people.fields.skills')}
          hint={agencySkills?.length === 0 ? t('people.fields.noSkillsListed') : undefined}
          options={names.map((name) => ({ value: name, label: name }))}
        />
      )}
      <LanguagesField control={control} name="languages" label={t('people.fields.languages')} />
    </>
  );
}
