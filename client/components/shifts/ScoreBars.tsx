import { SCORE_PARTS, SCORE_WEIGHTS, type Score } from '@salver/core/rules/score';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar, Row, space, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

/** One bar per score part, relative to its weight in `SCORE_WEIGHTS`. */
export function ScoreBars({ score }: { score: Score }): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <Row align="flex-start">
      {SCORE_PARTS.map((part) => (
        <Stack key={part} gap={space.xs} style={part === 'skills' ? styles.widePart : styles.part}>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t(`shifts.score.${part}`)}
          </Text>
          <ProgressBar
            value={score[part] / SCORE_WEIGHTS[part]}
            label={t(`shifts.score.${part}`)}
          />
          <Text variant="caption" tone="soft" weight="500" tabular>
            {`${format.number(score[part], 1)} / ${SCORE_WEIGHTS[part]}`}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function ScoreTotal({ score }: { score: Score }): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <Stack gap={0} align="flex-end" style={styles.total}>
      <Text variant="section" weight="700" tone="primary" tabular>
        {format.number(score.total, 1)}
      </Text>
      <Text variant="caption" tone="muted">
        {t('shifts.score.total')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  part: { flex: 1 },
  // The skills label is the longest in Spanish and Italian.
  widePart: { flex: 1.15 },
  total: { minWidth: 44 },
});
