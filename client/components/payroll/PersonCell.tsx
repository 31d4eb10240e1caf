import type { ReactNode } from 'react';
import { Avatar, Row, Stack, Text } from '@/components/ui';

export function PersonCell({ name, caption }: { name: string; caption?: string }): ReactNode {
  return (
    <Row>
      <Avatar name={name} size={32} />
      <Stack gap={0} grow>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
