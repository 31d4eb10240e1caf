import { useMemo, useState, type ReactNode } from 'react';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { PositionPermission } from '@/services/position';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

interface LocationPermission {
  /** Undefined until the first query resolves. */
  status: PositionPermission | undefined;
  /** Queries the OS again, without a prompt. */
  refresh(): Promise<PositionPermission>;
  /** Shows the OS prompt, if the OS still allows one. */
  request(): Promise<PositionPermission>;
}

const [LocationPermissionContext, useLocationPermission] = requiredContext<LocationPermission>(
  'LocationPermissionContext',
);
export { useLocationPermission };

export function LocationPermissionProvider({ children }: { children: ReactNode }): ReactNode {
  const { position } = useServices();
  const [status, setStatus] = useState<PositionPermission>();

  const actions = useMemo(() => {
    // A device without location services must not prevent a check-in.
    async function storeResult(query: Promise<PositionPermission>): Promise<PositionPermission> {
      const result = await query.catch((): PositionPermission => 'denied');
      setStatus(result);
      return result;
    }
    return {
      refresh: () => storeResult(position.permission()),
      request: () => storeResult(position.requestPermission()),
    };
  }, [position]);
  useOnForeground(actions.refresh);

  const permission = useMemo(() => ({ status, ...actions }), [status, actions]);
  return <LocationPermissionContext value={permission}>{children}</LocationPermissionContext>;
}
