import { useSyncExternalStore, type ComponentType, type ReactNode } from 'react';
import { createApp } from '@/app/createApp';
import { connectServices } from '@/services/AppServices';
import { getDeviceName } from './standIns/deviceName';
import { watchDevState } from './standIns/devStateClient';
import { isolateFrameHistory } from './standIns/frameHistory';
import { createLocalNotificationChannel } from './standIns/localNotificationChannel';
import { reloadOnClockChange } from './standIns/reloadOnClockChange';
import { createSimulatedDevice } from './standIns/simulatedDevice';

/** Creates the production app with the development stand-ins as its services. */
export function createDevApp(serverUrl: string, devPageUrl: string): ComponentType {
  isolateFrameHistory();
  const state = watchDevState(devPageUrl);
  const services = connectServices(serverUrl, createSimulatedDevice(getDeviceName(), state));
  const App = createApp({
    ...services,
    realtime: reloadOnClockChange(services.realtime, state),
    notificationChannel: createLocalNotificationChannel(services),
  });

  return function DevApp(): ReactNode {
    // Screens read the clock on their first render, so the offset must be known before it.
    const isReady = useSyncExternalStore(state.subscribe, () => state.get() !== undefined);
    return isReady && <App />;
  };
}
