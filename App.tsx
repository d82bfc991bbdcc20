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
import { createAppStores } from './stores/AppStores';
import { StoresContext } from './stores/StoresContext';

interface AppProps {
  services: AppServices;
  /** Called when the first screen has rendered. */
  onReady?(): void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const [stores] = useState(() => createAppStores(services));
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
