import type { Skill } from '@salver/core/api/routes/skills';
import { useState, type ReactNode } from 'react';
import { SkillSheet } from '@/components/people/SkillSheet';
import {
  Card,
  EmptyState,
  Icon,
  joinParts,
  List,
  ReadView,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function SkillsScreen(): ReactNode {
  const t = useText();
  const read = useRead('GET /skills/use');
  const [sheet, setSheet] = useState<{ skill?: Skill }>();
  const addAction = { label: t('people.skills.add'), onPress: () => setSheet({}) };
  return (
    <Screen fill read={read} fab={addAction}>
      <ReadView read={read}>
        {(skills) => (
          <List
            items={skills}
            keyOf={({ id }) => id}
            columns={{ tablet: 2, wide: 3 }}
            renderItem={(skill) => (
              <Card stripe="violet" grow onPress={() => setSheet({ skill })}>
                <Row>
                  <Stack gap={2} grow>
                    <Text variant="title">{skill.name}</Text>
                    <Text tone="muted">
                      {joinParts(
                        t('people.team.count', { count: skill.people }),
                        t('people.skills.shiftCount', { count: skill.upcomingShifts }),
                      )}
                    </Text>
                  </Stack>
                  <Icon name="edit-2" tone="muted" />
                </Row>
              </Card>
            )}
            empty={
              <EmptyState
                icon="award"
                title={t('people.skills.emptyTitle')}
                message={t('people.skills.emptyMessage')}
                action={addAction}
              />
            }
          />
        )}
      </ReadView>
      {sheet && (
        <SkillSheet
          skill={sheet.skill}
          allSkills={read.data ?? []}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
