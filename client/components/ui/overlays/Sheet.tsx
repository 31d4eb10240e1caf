import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InViewContext } from '@/contexts/InViewContext';
import { useObservable } from '@/hooks/useObservable';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { ButtonBar } from '../page/ButtonBar';
import { NO_PAGE, PageContext } from '../page/PageContext';
import { Scroller } from '../page/Scroller';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { radius, shadow, space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { makeStyles } from '../theme/useTheme';
import { DragPanel } from './DragPanel';
import { useOverlays } from './OverlayContext';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';
import { useConfirmDiscard } from './useConfirm';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Asks before closing. */
  dirty?: boolean;
  /** Pinned under the title. */
  toolbar?: ReactNode;
  /** Pinned buttons. */
  footer?: ReactNode;
  /** Takes its full height and does not scroll or pad, for a `List` or a map. */
  fill?: boolean;
  /** 400 wide as a dialog, in place of 560. */
  narrow?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. A sheet over a sheet goes among the first one's children. */
export function Sheet(props: SheetProps): ReactNode {
  return use(InViewContext) && <OpenSheet {...props} />;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  dirty,
  toolbar,
  footer,
  fill,
  narrow,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const phone = useLayout() === 'phone';
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const { sheets, question } = useOverlays();
  const id = useId();
  const open = useObservable(sheets);
  const covered = useObservable(question) !== null || open.slice(0, -1).includes(id);

  useLayoutEffect(() => {
    sheets.set([...sheets.get(), id]);
    return () => sheets.set(sheets.get().filter((other) => other !== id));
  }, [sheets, id]);

  const close = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard())) onClose();
  };

  const header = (
    <Row style={styles.header}>
      {phone && <View style={styles.grip} />}
      <Stack gap={0} grow>
        <Text variant="header" heading={2} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <IconButton icon="x" variant="plain" label={t('common.close')} onPress={close} />
    </Row>
  );
  const body = (
    <PageContext value={NO_PAGE}>
      {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
      {fill ? (
        <View style={styles.filled}>{children}</View>
      ) : (
        <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
      )}
      {footer ? (
        <View style={styles.footer}>
          <ButtonBar>{footer}</ButtonBar>
        </View>
      ) : null}
    </PageContext>
  );

  return (
    <Scrim label={title} centred={!phone} covered={covered} onDismiss={close}>
      <DragPanel
        draggable={phone}
        handle={header}
        onDragAway={close}
        style={[
          styles.panel,
          phone
            ? [styles.sheet, { paddingBottom: insets.bottom }]
            : [styles.dialog, narrow && styles.narrow],
          fill && styles.tall,
        ]}
      >
        {body}
      </DragPanel>
      <OverlayHost sheetId={id} />
    </Scrim>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { width: '100%', maxHeight: '85%', overflow: 'hidden', backgroundColor: colors.card },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: { maxWidth: 560, maxHeight: '92%', borderRadius: radius.dialog, boxShadow: shadow.card },
  narrow: { maxWidth: 400 },
  tall: { height: 720 },
  grip: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
  header: {
    paddingTop: 14,
    paddingBottom: 10,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  toolbar: { paddingTop: space.lg, paddingBottom: space.xs, paddingHorizontal: space.gutter },
  filled: { flex: 1 },
  content: { gap: space.lg, padding: space.gutter },
  footer: {
    paddingVertical: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
