import { Linking, Platform } from 'react-native';
import { useConfirm, useToast } from '@/components/ui';
import { useLocationPermission } from '@/contexts/LocationPermissionContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useText } from '@/hooks/useText';

/** Explains what the position is used for, and resolves to whether the worker agrees. */
export function useExplainLocation(): () => Promise<boolean> {
  const t = useText();
  const confirm = useConfirm();
  const { tracking } = useMembership().agency;
  return () =>
    confirm({
      title: t('attendance.location.question'),
      message: t(`attendance.location.reason.${tracking}`),
      action: t('attendance.location.allow'),
      dismiss: t('attendance.location.notNow'),
    });
}

/** Requests the OS permission. If it is denied, shows a toast that leads to the settings. */
export function useRequestLocation(): () => Promise<void> {
  const t = useText();
  const toast = useToast();
  const permission = useLocationPermission();

  return async function requestLocation(): Promise<void> {
    if ((await permission.request()) === 'granted') return;
    if (Platform.OS === 'web') {
      toast(t('attendance.location.deniedInBrowser'), { retry: requestLocation });
      return;
    }
    toast(t('attendance.location.denied'), {
      tone: 'red',
      action: { label: t('shell.settings'), onPress: () => void Linking.openSettings() },
    });
  };
}
