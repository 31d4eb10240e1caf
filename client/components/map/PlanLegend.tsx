import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, radius, Row, space, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

interface PlanLegendProps {
  scale: { metres: number; pixels: number };
  bottom: number;
}

/** The north arrow and the scale bar. */
export function PlanLegend({ scale, bottom }: PlanLegendProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const distance = useFormat().distance(scale.metres);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('shell.map.scale', { distance })}
      gap={space.md}
      style={[styles.legend, { bottom: bottom + space.md }]}
    >
      <Row gap={2}>
        <Icon name="navigation-2" size={14} />
        <Text variant="caption" weight="700" tone="soft">
          {t('shell.map.north')}
        </Text>
      </Row>
      <Stack gap={0} align="center">
        <Text variant="caption" weight="500" tone="soft">
          {distance}
        </Text>
        <View style={[styles.bar, { width: scale.pixels }]} />
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  legend: {
    position: 'absolute',
    left: space.md,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radius.inner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.soft },
}));
