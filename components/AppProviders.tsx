import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { AppServices } from '../services/AppServices';
import { ServicesContext } from '../services/ServicesContext';
import type { AppStores } from '../stores/AppStores';
import { StoresContext } from '../stores/StoresContext';
import { AppThemeProvider } from './AppThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';

interface AppProvidersProps extends PropsWithChildren {
  services: AppServices;
  stores: AppStores;
}

/** Everything that a screen needs except navigation and gestures. */
export function AppProviders({
  services,
  stores,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppThemeProvider>
              <ErrorBoundary>{children}</ErrorBoundary>
              <ToastHost />
            </AppThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
