import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useToast } from '@/components/ui';
import { useText } from './useText';

/** Dispatched by public/install.js. */
const RELEASE_EVENT = 'salver.releaseReady';

/** Offers a reload when the service worker has downloaded a new release of the web app. */
export function useReleaseToast(): void {
  const t = useText();
  const toast = useToast();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const showToast = (): void =>
      toast(t('attendance.update.ready'), {
        tone: 'blue',
        action: { label: t('attendance.update.reload'), onPress: () => window.location.reload() },
      });
    window.addEventListener(RELEASE_EVENT, showToast);
    return () => window.removeEventListener(RELEASE_EVENT, showToast);
  }, [t, toast]);
}
