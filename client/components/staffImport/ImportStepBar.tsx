import type { ReactNode } from 'react';
import { StepBar } from '@/components/ui';
import { useText } from '@/hooks/useText';

const STEPS = ['file', 'columns', 'review', 'defaults'] as const;
export type ImportStep = (typeof STEPS)[number];

export function ImportStepBar({ step }: { step: ImportStep }): ReactNode {
  const t = useText();
  return (
    <StepBar
      steps={STEPS.map((name) => t(`staffImport.steps.${name}`))}
      current={STEPS.indexOf(step)}
    />
  );
}
