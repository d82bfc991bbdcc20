import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppThemeProvider } from './components/AppThemeProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';
import { createAppStores, type AppStores } from './stores/AppStores';
import { StoresContext } from './stores/StoresContext';

interface AppProps {
  services: AppServices;
  /** For an entry point that can mount App more than once. By default, each mount creates its own. */
  existingStores?: AppStores;
  /** Called when the first screen has rendered. */
  onReady?(): void;
}

export function App({
  services,
  existingStores,
  onReady,
}: AppProps): ReactElement {
  const [stores] = useState(() => existingStores ?? createAppStores(services));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppThemeProvider>
                <ErrorBoundary>
                  <RootNavigator onReady={onReady} />
                </ErrorBoundary>
                <ToastHost />
              </AppThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
