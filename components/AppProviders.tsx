import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { AppServices } from '../services/AppServices';
import { ServicesContext } from '../services/ServicesContext';
import type { ScopeStore } from '../stores/scope/scopeStore';
import { ScopeSignalContext, StoresContext } from '../stores/StoresContext';
import { AppThemeProvider } from './AppThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';

interface AppProvidersProps extends PropsWithChildren {
  services: AppServices;
  scope: ScopeStore;
}

/** Everything that a screen needs except navigation and gestures. A new scope remounts all of it. */
export function AppProviders({
  services,
  scope,
  children,
}: AppProvidersProps): ReactElement {
  const { index, signal, stores } = useStore(scope);
  return (
    <ServicesContext value={services}>
      <StoresContext key={index} value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppThemeProvider>
              <ScopeSignalContext value={signal}>
                <ErrorBoundary>{children}</ErrorBoundary>
                <ToastHost />
              </ScopeSignalContext>
            </AppThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
