import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from './Badge';
import { Divider } from './Divider';
import { Icon, IconTile, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, size, space, type Tone } from './theme/tokens';
import { makeStyles } from './theme/useTheme';

/** A card of rows with lines between them, under a caption in capitals. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Stack gap={space.sm}>
      {title ? (
        <Text variant="caption" weight="600" tone="muted" heading={2} style={styles.caption}>
          {title}
        </Text>
      ) : null}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Stack>
  );
}

interface MenuRowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in for the icon, as an avatar does. */
  leading?: ReactNode;
  /** At the right. It may hold controls only if the row itself cannot be pressed. */
  trailing?: ReactNode;
  count?: number;
  danger?: boolean;
  onPress?(): void;
}

export function MenuRow({
  title,
  hint,
  icon,
  tone,
  leading,
  trailing,
  count = 0,
  danger,
  onPress,
}: MenuRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={danger ? 'red' : tone} /> : leading}
      <Stack gap={0} grow>
        <Text variant="title" weight="500" tone={danger ? 'red' : 'text'}>
          {title}
        </Text>
        {hint ? <Text tone="muted">{hint}</Text> : null}
      </Stack>
      {trailing}
      <CountBadge count={count} />
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap onPress={onPress} style={styles.row}>
      {content}
      {!danger && <Icon name="chevron-right" tone="muted" />}
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  caption: { textTransform: 'uppercase', letterSpacing: 0.6, paddingHorizontal: space.xs },
  group: {
    backgroundColor: colors.card,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
}));
