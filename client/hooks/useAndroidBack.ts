import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button while the screen is focused and `enabled` is true. */
export function useAndroidBack(enabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!enabled || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [enabled, onBack]),
  );
}
