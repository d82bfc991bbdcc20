import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppProviders } from './components/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootNavigation } from './navigation/routes';
import type { AppServices } from './services/AppServices';
import { createAppStores, type AppStores } from './stores/AppStores';

interface AppProps {
  services: AppServices;
  /** For an entry point that can mount App more than once. By default, each mount creates its own. */
  existingStores?: AppStores;
  /** Called when the first screen has rendered. */
  onReady?(navigation: RootNavigation): void;
}

export function App({
  services,
  existingStores,
  onReady,
}: AppProps): ReactElement {
  const [stores] = useState(() => existingStores ?? createAppStores(services));
  return (
    <GestureHandlerRootView>
      <AppProviders services={services} stores={stores}>
        <RootNavigator onReady={onReady} />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
