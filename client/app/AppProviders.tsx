import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '@/components/ui/overlays/OverlayHost';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { StoreProvider } from '@/contexts/StoreProvider';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { AppServices } from '@/services/AppServices';
import { CrashBoundary } from './navigation/CrashBoundary';

/** All that the kit and the data hooks need around them. */
export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <LanguageProvider>
            <OverlayProvider>
              <CrashBoundary>
                <StoreProvider>{children}</StoreProvider>
              </CrashBoundary>
            </OverlayProvider>
          </LanguageProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
