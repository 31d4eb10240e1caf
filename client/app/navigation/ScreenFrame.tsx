import { useIsFocused } from '@react-navigation/native';
import { Suspense, useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Loading, Screen } from '@/components/ui';
import { FrameContext, type Frame } from '@/components/ui/page/PageContext';
import { InViewContext } from '@/contexts/InViewContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useText, type TextKey } from '@/hooks/useText';
import { CrashBoundary } from './CrashBoundary';

interface ScreenFrameProps {
  title: TextKey;
  /** Has nothing to go back to. */
  root?: boolean;
  overTabBar?: boolean;
  children: ReactNode;
}

export function ScreenFrame({ title, root, overTabBar, children }: ScreenFrameProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const focused = useIsFocused();
  const frame = useMemo(
    (): Frame => ({
      title: t(title),
      overTabBar,
      onBack: root ? undefined : navigate.back,
      openUnsent:
        title !== 'attendance.unsent.title' && navigate.canOpen('Unsent')
          ? () => navigate('Unsent')
          : undefined,
    }),
    [t, title, root, overTabBar, navigate],
  );
  // A browser would let the Tab key wander into a tab that is merely covered.
  const hidden = !focused && Platform.OS === 'web';
  return (
    <FrameContext value={frame}>
      <InViewContext value={focused}>
        <View style={[styles.frame, hidden && invisible]}>
          <CrashBoundary frame={(notice) => <Screen>{notice}</Screen>}>
            <Suspense fallback={<Loading />}>{children}</Suspense>
          </CrashBoundary>
        </View>
      </InViewContext>
    </FrameContext>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
const invisible: object = { visibility: 'hidden' };
