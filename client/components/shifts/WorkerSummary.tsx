import type { Score } from '@salver/core/rules/score';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Row, space, Stack, Text, type IconName, type Tone } from '@/components/ui';
import { ScoreBars, ScoreTotal } from './ScoreBars';

export interface WorkerBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

interface WorkerSummaryProps {
  name: string;
  detail: string;
  badges: WorkerBadge[];
  score?: Score;
  /** Where to show the bars of the score parts. Omitted, only the total is shown. */
  scoreParts?: 'inline' | 'below';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The content of a worker row: avatar, name, detail line, badges and score. */
export function WorkerSummary({
  name,
  detail,
  badges,
  score,
  scoreParts,
  leading,
  trailing,
}: WorkerSummaryProps): ReactNode {
  const bars = scoreParts && score && <ScoreBars score={score} />;
  const badgeRow = badges.length > 0 && (
    <Row wrap gap={6}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
  const stacked = scoreParts === 'below';
  return (
    <Stack>
      <Row gap={space.md}>
        {leading}
        <Avatar name={name} size={40} />
        <Stack gap={space.xs} grow>
          <View>
            <Text variant="title" numberOfLines={2}>
              {name}
            </Text>
            {detail ? (
              <Text variant="caption" tone="muted" tabular>
                {detail}
              </Text>
            ) : null}
          </View>
          {!stacked && badgeRow}
        </Stack>
        {scoreParts === 'inline' && <View style={styles.bars}>{bars}</View>}
        {score && <ScoreTotal score={score} />}
        {trailing}
      </Row>
      {stacked && bars}
      {stacked && badgeRow}
    </Stack>
  );
}

const styles = StyleSheet.create({ bars: { width: '44%', maxWidth: 440 } });
