import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppProviders } from './components/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootNavigation } from './navigation/routes';
import type { AppServices } from './services/AppServices';
import { createScopeStore, type ScopeStore } from './stores/scope/scopeStore';

/** After an account exits, the app shows who is signed in now, and does not reopen the launch link. */
const PROFILE_STATE = {
  routes: [{ name: 'Tabs', state: { routes: [{ name: 'Profile' }] } }],
};

interface AppProps {
  services: AppServices;
  /** For an entry point that can mount App more than once. By default, each mount creates its own. */
  existingScope?: ScopeStore;
  /** Called when the first screen has rendered. */
  onReady?(navigation: RootNavigation): void;
}

export function App({
  services,
  existingScope,
  onReady,
}: AppProps): ReactElement {
  const [scope] = useState(() => existingScope ?? createScopeStore(services));
  const [initialIndex] = useState(scope.getState().index);
  const hasScopeChanged = useStore(
    scope,
    state => state.index !== initialIndex,
  );
  return (
    <GestureHandlerRootView>
      <AppProviders services={services} scope={scope}>
        {hasScopeChanged ? (
          <RootNavigator initialState={PROFILE_STATE} />
        ) : (
          <RootNavigator onReady={onReady} />
        )}
      </AppProviders>
    </GestureHandlerRootView>
  );
}
