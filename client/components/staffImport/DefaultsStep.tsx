import type { ImportPreview } from '@salver/core/api/routes/staffImport';
import { AVAILABILITY_PRESET_NAMES, type AvailabilityPreset } from '@salver/core/rules/profile';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { FormSection } from '@/components/people/FormSection';
import { TravelDistanceField } from '@/components/people/TravelDistanceField';
import { Card, FormChips, FormText, space, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export interface ImportDefaults {
  availability: AvailabilityPreset | 'none';
  maxTravelKm: number;
  town: string;
}

interface DefaultsStepProps {
  control: Control<ImportDefaults>;
  preview: ImportPreview;
}

export function DefaultsStep({ control, preview }: DefaultsStepProps): ReactNode {
  const t = useText();
  const missingTownCount = preview.people.filter(({ homeArea }) => homeArea === '').length;
  return (
    <>
      <FormSection title={t('staffImport.defaults.title')} hint={t('staffImport.defaults.hint')}>
        <FormChips
          control={control}
          name="availability"
          label={t('people.availability.title')}
          options={[
            ...AVAILABILITY_PRESET_NAMES.map((value) => ({
              value,
              label: t(`people.availability.presets.${value}`),
            })),
            { value: 'none', label: t('staffImport.defaults.noAvailability') },
          ]}
        />
        <TravelDistanceField control={control} name="maxTravelKm" />
        {missingTownCount > 0 && (
          <FormText
            control={control}
            name="town"
            label={t('staffImport.defaults.town')}
            hint={t('staffImport.defaults.townHint', { count: missingTownCount })}
            icon="home"
            autoCapitalize="words"
          />
        )}
      </FormSection>
      {preview.newSkills.length > 0 && (
        <Card stripe="violet" gap={space.xs}>
          <Text variant="title">{t('staffImport.defaults.newSkills')}</Text>
          <Text tone="soft" numberOfLines={8}>
            {preview.newSkills.join(', ')}
          </Text>
        </Card>
      )}
    </>
  );
}
