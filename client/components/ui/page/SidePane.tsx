import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Scroller } from './Scroller';

interface SidePaneProps {
  title: string;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A title bar over scrolling content, for the `sidePane` of a `Screen`. */
export function SidePane({ title, actions, onClose, children }: SidePaneProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  return (
    <Stack role="region" aria-label={title} gap={0} grow>
      <Row gap={space.xs} style={styles.bar}>
        <Text variant="section" heading={2} numberOfLines={1} grow>
          {title}
        </Text>
        {actions}
        <IconButton icon="x" variant="plain" label={t('common.close')} onPress={onClose} />
      </Row>
      <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    padding: space.sm,
    paddingLeft: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter },
}));
