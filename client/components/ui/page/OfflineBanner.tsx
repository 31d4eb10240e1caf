import type { Instant } from '@salver/core/rules/time';
import { use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { UnsentCountContext } from '@/contexts/UnsentCountContext';
import { useAgo } from '@/hooks/useAgo';
import { useDebounced } from '@/hooks/useDebounced';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, size, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { FrameContext } from './PageContext';

interface OfflineBannerProps {
  readAt: Instant | undefined;
  /** The data could not be reloaded, though the server may answer. */
  stale: boolean;
  style: StyleProp<ViewStyle>;
}

/** Online, an item is normally gone before it is worth a banner. */
const LINGER_MS = 3000;

export function OfflineBanner(props: OfflineBannerProps): ReactNode {
  const online = useOnline();
  const unsent = use(UnsentCountContext);
  const lingering = useDebounced(unsent > 0, LINGER_MS) && unsent > 0;
  return (
    (!online || props.stale || lingering) && <Notice {...props} online={online} unsent={unsent} />
  );
}

function Notice({
  readAt,
  stale,
  style,
  online,
  unsent,
}: OfflineBannerProps & { online: boolean; unsent: number }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const ago = useAgo();
  const { openUnsent } = use(FrameContext);
  const parts = [
    online ? stale && t('shell.notUpToDate') : t('common.offline'),
    (stale || !online) && readAt !== undefined && t('shell.updated', { ago: ago(readAt) }),
    unsent > 0 && t('shell.unsent', { count: unsent }),
  ];
  const content = (
    <>
      <Icon name={online ? 'refresh-cw' : 'wifi-off'} size={16} tone="amber" />
      <Text variant="label" tone="amber" grow>
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  return (
    <View role="status" style={style}>
      {unsent > 0 && openUnsent ? (
        <Tap onPress={openUnsent} style={[styles.banner, styles.pressable]}>
          {content}
          <Icon name="chevron-right" size={16} tone="amber" />
        </Tap>
      ) : (
        <View style={styles.banner}>{content}</View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: tones.amber.tint,
  },
  pressable: { minHeight: size.touch },
}));
