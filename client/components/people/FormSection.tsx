import type { ReactNode } from 'react';
import { Card, Section, space } from '@/components/ui';

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps): ReactNode {
  return (
    <Section title={title} hint={hint}>
      <Card gap={space.lg}>{children}</Card>
    </Section>
  );
}
