import type { Fix } from '@salver/core/rules/geo';
import { SECOND } from '@salver/core/rules/time';
import { use, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { InViewContext } from '@/contexts/InViewContext';
import { useLocationPermission } from '@/contexts/LocationPermissionContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLocationConsent } from '@/hooks/useLocationConsent';

const REFRESH_INTERVAL = 10 * SECOND;

export interface LivePosition {
  /** Undefined until the first attempt completes, and null if the last attempt failed. */
  fix: Fix | null | undefined;
  /** Displays a fix that was taken elsewhere, without waiting for the next refresh. */
  setFix(fix: Fix | null): void;
}

/** The device's position while the screen is visible. It is displayed only, and never sent. */
export function useLivePosition(enabled: boolean): LivePosition {
  const { position } = useServices();
  const consent = useLocationConsent();
  const { status, refresh } = useLocationPermission();
  const isVisible = use(InViewContext);
  const [fix, setFix] = useState<Fix | null>();
  const externalFixCount = useRef(0);
  const isActive = enabled && isVisible && consent.granted && status === 'granted';

  // Another screen may have requested the permission.
  useEffect(() => {
    if (isVisible) void refresh();
  }, [isVisible, refresh]);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    async function updateFix(): Promise<void> {
      if (AppState.currentState === 'background') return;
      const countAtRequest = externalFixCount.current;
      const nextFix = await position.currentFix({ silent: true });
      const isSuperseded = externalFixCount.current !== countAtRequest;
      if (!isCancelled && !isSuperseded) setFix(nextFix);
    }
    void updateFix();
    const timer = setInterval(updateFix, REFRESH_INTERVAL);
    return () => {
      isCancelled = true;
      clearInterval(timer);
      setFix(undefined);
    };
  }, [isActive, position]);

  function setExternalFix(externalFix: Fix | null): void {
    externalFixCount.current++;
    setFix(externalFix);
  }

  return { fix: isActive ? fix : undefined, setFix: setExternalFix };
}
