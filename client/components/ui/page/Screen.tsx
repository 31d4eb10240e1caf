import type { Instant } from '@salver/core/rules/time';
import { use, useCallback, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Read } from '@/hooks/useRead';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Tap } from '../Tap';
import { shadow, size, space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { makeStyles } from '../theme/useTheme';
import { ButtonBar } from './ButtonBar';
import { Header } from './Header';
import { LeaveGuard } from './LeaveGuard';
import { OfflineBanner } from './OfflineBanner';
import { FrameContext, PageContext } from './PageContext';
import { Scroller } from './Scroller';
import { TrackingIndicator } from './TrackingIndicator';
import { usePullToRefresh } from './usePullToRefresh';

const WIDTHS = { content: 1200, form: 640, narrow: 400, full: undefined };

interface ScreenProps {
  /** By default, the title that the screen is registered with. */
  title?: string;
  subtitle?: string;
  /** Icon buttons or a compact button, at the right of the header. */
  actions?: ReactNode;
  /** The main action: a floating button, or a header button when wide. */
  fab?: { label: string; icon?: IconName; onPress(): void } | false;
  /** Pinned under the header, for search and filters. */
  toolbar?: ReactNode;
  /** Pinned buttons. */
  footer?: ReactNode;
  /** The main read, for pull to refresh and the age in the offline banner. */
  read?: Read<unknown>;
  width?: keyof typeof WIDTHS;
  /** Does not scroll or pad, for a `List`, a `Table` or a map. */
  fill?: boolean;
  /** Has no header, and centres what scrolls. */
  bare?: boolean;
  /** Shown at the right when wide. */
  sidePane?: ReactNode;
  /** Asks before leaving. */
  dirty?: boolean;
  gap?: number;
  children?: ReactNode;
}

/** The frame of every screen. */
export function Screen({
  title,
  subtitle,
  actions,
  fab,
  toolbar,
  footer,
  read,
  width = 'content',
  fill,
  bare,
  sidePane,
  dirty,
  gap = space.section,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const frame = use(FrameContext);
  const wide = useLayout() === 'wide';
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(read?.reload);
  const [reported, setReported] = useState<{ readAt?: Instant; stale?: boolean }>({});
  const reportRead = useCallback(
    (readAt: Instant | undefined, stale: boolean) => setReported({ readAt, stale }),
    [],
  );

  const floating = !wide && fab;
  const homeBar = frame.overTabBar ? 0 : insets.bottom;
  const underBar = bare || (Boolean(frame.onBack) && !wide);
  const topRoom = underBar && !toolbar ? space.gutter : space.sm;
  const floor = (footer ? 0 : homeBar) + space.gutter;
  const bottomRoom = floor + (floating ? size.fab + space.lg : space.xs);
  const page = useMemo(
    () => ({ topRoom, bottomRoom, refreshControl, reportRead }),
    [topRoom, bottomRoom, refreshControl, reportRead],
  );

  const most = WIDTHS[width];
  const column: ViewStyle = {
    width: '100%',
    maxWidth: most && most + 2 * space.gutter,
    alignSelf: 'center',
  };
  const bannerStyle = [column, underBar ? styles.bannerUnderBar : styles.banner];
  const headerActions = (
    <>
      {actions}
      {wide && fab && <Button icon="plus" {...fab} compact />}
    </>
  );

  return (
    <View role="main" style={styles.screen}>
      {dirty && <LeaveGuard />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, bare && { paddingTop: insets.top }]}
      >
        {!bare && (
          <Header
            title={title ?? frame.title}
            subtitle={subtitle}
            actions={headerActions}
            onBack={frame.onBack}
            column={column}
          />
        )}
        {!bare && <TrackingIndicator style={bannerStyle} />}
        <OfflineBanner
          readAt={read?.readAt ?? reported.readAt}
          stale={Boolean((read?.refusal && read.data) || reported.stale)}
          style={bannerStyle}
        />
        {toolbar ? (
          <Stack style={[column, styles.toolbar, underBar && styles.toolbarUnderBar]}>
            {toolbar}
          </Stack>
        ) : null}
        <View style={styles.fill}>
          <PageContext value={page}>
            {fill ? (
              <View style={[styles.fill, column]}>{children}</View>
            ) : (
              <Scroller
                refreshControl={refreshControl}
                contentContainerStyle={[
                  styles.content,
                  bare && styles.centred,
                  column,
                  { gap, paddingTop: topRoom, paddingBottom: bottomRoom },
                ]}
              >
                {children}
              </Scroller>
            )}
          </PageContext>
          {floating && (
            <Tap
              label={floating.label}
              onPress={floating.onPress}
              style={[styles.fab, { bottom: floor }]}
            >
              <Icon name={floating.icon ?? 'plus'} size={24} tone="onPrimary" />
            </Tap>
          )}
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: homeBar }]}>
            <View style={column}>
              <View style={[styles.buttons, wide && styles.wideButtons]}>
                <ButtonBar>{footer}</ButtonBar>
              </View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {wide && sidePane ? (
        <View style={[styles.pane, { paddingTop: insets.top, paddingBottom: homeBar }]}>
          {sidePane}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  banner: { paddingBottom: space.sm },
  bannerUnderBar: { paddingTop: space.md },
  toolbar: { paddingTop: space.xs, paddingBottom: space.sm, paddingHorizontal: space.gutter },
  toolbarUnderBar: { paddingTop: space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
  centred: { justifyContent: 'center' },
  fab: {
    position: 'absolute',
    right: space.gutter,
    width: size.fab,
    height: size.fab,
    borderRadius: size.fab / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadow.floating,
  },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  wideButtons: { alignSelf: 'flex-end', width: '100%', maxWidth: WIDTHS.form + 2 * space.gutter },
  buttons: { paddingVertical: space.md, paddingHorizontal: space.gutter },
  pane: {
    width: 380,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
