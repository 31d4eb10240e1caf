import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOverlays, type ToastOptions } from './OverlayContext';

/** Shows a short message, in place of any earlier one. It reports success unless given a tone. */
export function useToast(): (message: string, options?: ToastOptions) => void {
  const { toast } = useOverlays();
  return useCallback(
    (message, options) => {
      toast.set({ message, ...options });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [toast],
  );
}
