import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Haptic feedback is optional, so an error from a device without it is ignored. */
export function playHaptic(type: keyof typeof NotificationFeedbackType): void {
  notificationAsync(NotificationFeedbackType[type]).catch(() => undefined);
}
