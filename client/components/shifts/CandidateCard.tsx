import type { Candidate } from '@salver/core/api/routes/offers';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CheckMark, Icon, radius, space, Stack, Tap, Text, useLayout } from '@/components/ui';
import { WorkerSummary } from './WorkerSummary';
import { useCandidateFormat } from './useCandidateFormat';

interface CandidateCardProps {
  person: Candidate;
  onPress(): void;
}

/** A selectable row of the ranked list. */
export function RankedCard({
  person,
  selected,
  onPress,
}: CandidateCardProps & { selected: boolean }): ReactNode {
  const candidateFormat = useCandidateFormat();
  const isPhone = useLayout() === 'phone';
  return (
    <Tap role="checkbox" aria-checked={selected} onPress={onPress} style={styles.tap}>
      <Card selected={selected}>
        <WorkerSummary
          name={person.name}
          detail={candidateFormat.formatDetail(person)}
          badges={candidateFormat.getBadges(person)}
          score={person.score}
          scoreParts={isPhone ? 'below' : 'inline'}
          leading={
            <Stack gap={2} align="center" style={styles.rank}>
              <CheckMark checked={selected} />
              <Text variant="caption" weight="600" tone="muted" tabular>
                {person.rank}
              </Text>
            </Stack>
          }
        />
      </Card>
    </Tap>
  );
}

/** A pressable row with the score of an eligible worker, or the obstacles of an ineligible one. */
export function CandidateCard({ person, onPress }: CandidateCardProps): ReactNode {
  const candidateFormat = useCandidateFormat();
  return (
    <Card padding={space.md} onPress={onPress} grow>
      <WorkerSummary
        name={person.name}
        detail={candidateFormat.formatDetail(person)}
        badges={candidateFormat.getBadges(person)}
        score={person.obstacles.length === 0 ? person.score : undefined}
        trailing={<Icon name="chevron-right" tone="muted" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ tap: { borderRadius: radius.card }, rank: { minWidth: 22 } });
