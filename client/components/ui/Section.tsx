import type { ReactNode } from 'react';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  hint?: string;
  /** A compact button or a badge, at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Stack role="group" aria-label={title}>
      <Row>
        <Stack gap={2} grow>
          <Text variant="section" heading={2}>
            {title}
          </Text>
          {hint ? <Text tone="muted">{hint}</Text> : null}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
