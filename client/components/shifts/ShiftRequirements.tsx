import type { ShiftDetail } from '@salver/core/api/routes/offers';
import type { ReactNode } from 'react';
import { useSpokenLanguages } from '@/components/people/useSpokenLanguages';
import { InfoLine } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function ShiftRequirements({ shift }: Pick<ShiftDetail, 'shift'>): ReactNode {
  const t = useText();
  const { namesOf } = useSpokenLanguages();
  const { unpaidBreakMin, requiredSkills, optionalSkills, requiredLanguages } = shift;
  return (
    <>
      {unpaidBreakMin > 0 && (
        <InfoLine icon="coffee">{t('shifts.unpaidBreak', { count: unpaidBreakMin })}</InfoLine>
      )}
      {requiredSkills.length > 0 && (
        <InfoLine icon="award">{t('shifts.needs', { names: requiredSkills.join(', ') })}</InfoLine>
      )}
      {optionalSkills.length > 0 && (
        <InfoLine icon="star">
          {t('shifts.niceToHave', { names: optionalSkills.join(', ') })}
        </InfoLine>
      )}
      {requiredLanguages.length > 0 && (
        <InfoLine icon="message-circle">{namesOf(requiredLanguages)}</InfoLine>
      )}
    </>
  );
}
