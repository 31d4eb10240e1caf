import { SECOND } from '@salver/core/rules/time';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from '@/hooks/useObservable';
import { useText } from '@/hooks/useText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { joinParts } from '../joinParts';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, shadow, size, space } from '../theme/tokens';
import { makeStyles, useTheme } from '../theme/useTheme';
import { useOverlays } from './OverlayContext';

const ICONS = {
  green: 'check-circle',
  red: 'alert-circle',
  amber: 'alert-triangle',
  blue: 'bell',
} as const;

/** It sits at the top, where neither the keyboard nor a pinned button can be. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const t = useText();
  const insets = useSafeAreaInsets();
  const current = useOverlays().toast;
  const toast = useObservable(current);

  useEffect(() => {
    if (!toast) return;
    // VoiceOver and TalkBack do not announce a view because of its role, as browsers do.
    AccessibilityInfo.announceForAccessibility(joinParts(toast.title, toast.message));
    const seconds = toast.retry || toast.action || toast.tone === 'red' ? 10 : 4;
    const timer = setTimeout(() => current.set(null), seconds * SECOND);
    return () => clearTimeout(timer);
  }, [toast, current]);

  if (!toast) return null;
  const { message, title, retry, tone = retry ? 'red' : 'green' } = toast;
  const action = retry ? { label: t('common.retry'), onPress: retry } : toast.action;
  const close = (): void => current.set(null);
  return (
    <View style={[styles.place, { top: insets.top + space.sm }]}>
      <View
        role={tone === 'red' ? 'alert' : 'status'}
        style={[styles.toast, !action && styles.passive, { borderLeftColor: tones[tone].bright }]}
      >
        <Icon name={ICONS[tone]} tone="white" />
        <View style={styles.words}>
          {title ? (
            <Text weight="600" tone="white">
              {title}
            </Text>
          ) : null}
          <Text tone="white">{message}</Text>
        </View>
        {action && (
          <View style={styles.actions}>
            <Tap
              style={styles.action}
              onPress={() => {
                close();
                action.onPress();
              }}
            >
              <Text weight="700" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Tap>
            <IconButton
              icon="x"
              variant="plain"
              tone="white"
              label={t('common.dismiss')}
              onPress={close}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 480,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderLeftWidth: 4,
    backgroundColor: colors.toast,
    boxShadow: shadow.floating,
  },
  passive: { pointerEvents: 'none' },
  words: { flex: 1, paddingVertical: space.md },
  actions: { flexDirection: 'row', marginRight: -space.md },
  action: { justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.inner },
  actionLabel: { color: colors.toastAction },
}));
