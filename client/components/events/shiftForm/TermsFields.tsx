import { useState, type ReactNode } from 'react';
import { LanguagesField } from '@/components/people/LanguagesField';
import { SkillsField } from '@/components/people/SkillsField';
import { Button, FormInteger, FormMoney } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useText } from '@/hooks/useText';
import type { ShiftFieldProps } from './ScheduleFields';

interface TermsFieldsProps extends ShiftFieldProps {
  /** Whether optional skills, break and rate are visible from the start. */
  initiallyExpanded: boolean;
}

export function TermsFields({ control, initiallyExpanded }: TermsFieldsProps): ReactNode {
  const t = useText();
  const canSetRate = useCan('manage');
  const [isExpanded, setExpanded] = useState(initiallyExpanded);
  return (
    <>
      <SkillsField
        control={control}
        name="requiredSkills"
        label={t('events.shift.requiredSkills')}
        hint={t('events.shift.requiredSkillsHint')}
        placeholder={t('common.none')}
      />
      <LanguagesField
        control={control}
        name="requiredLanguages"
        label={t('events.shift.languages')}
        hint={t('events.shift.rankingHint')}
        placeholder={t('common.none')}
      />
      {isExpanded ? (
        <>
          <SkillsField
            control={control}
            name="optionalSkills"
            label={t('events.shift.optionalSkills')}
            hint={t('events.shift.rankingHint')}
            placeholder={t('common.none')}
          />
          <FormInteger
            control={control}
            name="unpaidBreakMin"
            label={t('events.shift.unpaidBreak')}
            icon="coffee"
            suffix={t('events.shift.minutes')}
          />
          {canSetRate && (
            <FormMoney
              control={control}
              name="hourlyRate"
              label={t('events.shift.rate')}
              hint={t('events.shift.rateHint')}
              nullable
            />
          )}
        </>
      ) : (
        <Button
          label={t('events.shift.moreOptions')}
          icon="sliders"
          variant="text"
          compact
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
