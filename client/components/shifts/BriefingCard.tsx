import type { Briefing } from '@salver/core/api/routes/shared';
import type { ReactNode } from 'react';
import { Card, Icon, Row, Section, space, Stack, Text, type IconName } from '@/components/ui';
import { useText } from '@/hooks/useText';

const ICONS: Record<keyof Briefing, IconName> = {
  dressCode: 'tag',
  meetingPoint: 'flag',
  contact: 'phone',
  notes: 'file-text',
};

export function BriefingCard({ briefing }: { briefing: Briefing }): ReactNode {
  const t = useText();
  const topics = (Object.keys(ICONS) as (keyof Briefing)[]).filter((topic) => briefing[topic]);
  if (topics.length === 0) return null;
  return (
    <Section title={t('shifts.briefing.title')}>
      <Card gap={space.lg}>
        {topics.map((topic) => (
          <Row key={topic} gap={space.md} align="flex-start">
            <Icon name={ICONS[topic]} tone="blue" />
            <Stack gap={2} grow>
              <Text variant="caption" weight="500" tone="muted">
                {t(`shifts.briefing.${topic}`)}
              </Text>
              <Text selectable>{briefing[topic]}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
