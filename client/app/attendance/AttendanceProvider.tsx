import type { ReactNode } from 'react';
import { useSyncToasts } from '@/components/attendance/useSyncToasts';
import { useTrackingSync } from '@/components/attendance/useTrackingSync';
import { LocationPermissionProvider } from '@/contexts/LocationPermissionContext';
import { useServices } from '@/contexts/ServicesContext';
import { UnsentCountContext } from '@/contexts/UnsentCountContext';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useUnsent } from '@/hooks/useQueue';
import { useReleaseToast } from '@/hooks/useReleaseToast';

/** A component of its own, so that its updates do not render the navigator again. */
function BackgroundSync(): ReactNode {
  useOnForeground(useServices().queue.flush);
  useSyncToasts();
  useTrackingSync();
  useOfflinePrefetch();
  useReleaseToast();
  return null;
}

export function AttendanceProvider({ children }: { children: ReactNode }): ReactNode {
  const unsentCount = useUnsent().length;
  return (
    <LocationPermissionProvider>
      <BackgroundSync />
      <UnsentCountContext value={unsentCount}>{children}</UnsentCountContext>
    </LocationPermissionProvider>
  );
}
