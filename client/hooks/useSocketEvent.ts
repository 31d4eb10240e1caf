import type { SocketEventName, SocketEvents } from '@salver/core/api/socket';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';

export function useSocketEvent<Name extends SocketEventName>(
  event: Name,
  listener: (payload: SocketEvents[Name]) => void,
): void {
  const { realtime } = useServices();
  const onEvent = useEffectEvent(listener);
  useEffect(() => realtime.on(event, (payload) => onEvent(payload)), [realtime, event]);
}
