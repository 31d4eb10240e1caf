import type { ShiftPreset } from '@salver/core/api/routes/events';
import { SECOND } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

/** One chip for each of the agency's most used job titles. */
export function ShiftPresetChips({ onSelect }: { onSelect(preset: ShiftPreset): void }): ReactNode {
  const t = useText();
  const presets = useRead('GET /shift-presets', {}, { throttleMs: SECOND }).data?.presets ?? [];
  if (presets.length === 0) return null;
  return (
    <ChipRow>
      {presets.map((preset) => (
        <Chip
          key={preset.jobTitleId}
          label={preset.jobTitle}
          accessibleName={t('events.editor.addPlan', { jobTitle: preset.jobTitle })}
          icon="plus"
          onPress={() => onSelect(preset)}
        />
      ))}
    </ChipRow>
  );
}
