import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { AccountProvider } from '@/contexts/AccountContext';
import { DestinationContext } from '@/contexts/DestinationContext';
import type { AppServices } from '@/services/AppServices';
import { observable } from '@/services/observable';
import { SignInRedirect } from './access/SignInRedirect';
import { AppProviders } from './AppProviders';
import { Gate } from './navigation/Gate';
import { launchPath } from './navigation/links';

/** The root component of an app that runs on these services. */
export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();
  const destination = observable(launchPath());

  return function App(): ReactNode {
    // Loaded once here, so that each icon need not draw itself twice.
    useFonts(Feather.font);
    return (
      <AppProviders services={services}>
        <AccountProvider>
          <DestinationContext value={destination}>
            <SignInRedirect>
              <Gate />
            </SignInRedirect>
          </DestinationContext>
        </AccountProvider>
      </AppProviders>
    );
  };
}
