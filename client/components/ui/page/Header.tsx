import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { size, space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { makeStyles } from '../theme/useTheme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions: ReactNode;
  onBack?(): void;
  column: ViewStyle;
}

export function Header({ title, subtitle, actions, onBack, column }: HeaderProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const paddingTop = useSafeAreaInsets().top;
  const wide = useLayout() === 'wide';
  const bar = onBack && !wide;
  const align = bar ? 'center' : 'left';
  return (
    <View style={[bar && styles.bar, { paddingTop }]}>
      <Row
        gap={bar ? space.sm : space.md}
        style={bar ? styles.barRow : [styles.titleRow, wide && styles.roomy, column]}
      >
        {onBack && (
          <IconButton
            icon="arrow-left"
            tone="text"
            variant={bar ? 'plain' : 'well'}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Stack gap={0} grow>
          <Text
            variant={bar ? 'header' : 'tab'}
            heading={1}
            align={align}
            numberOfLines={bar ? 1 : 2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant={bar ? 'caption' : 'body'} tone="muted" align={align} numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Row justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  barRow: { paddingVertical: space.sm, paddingHorizontal: space.md },
  titleRow: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.gutter },
  roomy: { paddingTop: space.section, paddingBottom: space.md },
  actions: { minWidth: size.touch, minHeight: size.touch },
}));
