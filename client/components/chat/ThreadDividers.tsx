import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, radius, Row, space, Text, type IconName } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function DayDivider({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text variant="caption" weight="600" tone="soft">
        {label}
      </Text>
    </View>
  );
}

export function UnreadDivider(): ReactNode {
  const styles = useStyles();
  const t = useText();
  return (
    <Row gap={space.md} style={styles.unread}>
      <View style={styles.line} />
      <Text variant="caption" weight="600" tone="blue">
        {t('chat.newMessages')}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

/** A line from the app itself, as opposed to a member's message. */
export function ThreadNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.note}>
      <Icon name={icon} size={14} tone="soft" />
      <Text variant="caption" tone="soft">
        {text}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  day: {
    alignSelf: 'center',
    marginTop: space.lg,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  unread: { marginTop: space.lg },
  line: { flex: 1, height: 1, backgroundColor: tones.blue.bright },
  note: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginTop: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
}));
