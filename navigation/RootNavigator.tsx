import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { ExportSettingsScreen } from '../screens/Export/ExportSettingsScreen';
import { ListenScreen } from '../screens/Listen/ListenScreen';
import { PlaylistDetailScreen } from '../screens/PlaylistDetail/PlaylistDetailScreen';
import { SharedPlaylistScreen } from '../screens/SharedPlaylist/SharedPlaylistScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SyncConflictScreen } from '../screens/SyncConflict/SyncConflictScreen';
import { SwingCaptureScreen } from '../screens/SwingCapture/SwingCaptureScreen';
import { SwingHistoryScreen } from '../screens/SwingHistory/SwingHistoryScreen';
import { SwingResultScreen } from '../screens/SwingResult/SwingResultScreen';
import { TuningScreen } from '../screens/Tuning/TuningScreen';
import { UploadsScreen } from '../screens/Uploads/UploadsScreen';
import { useServices } from '../services/ServicesContext';
import type { Theme } from '../theme/themes';
import { createLinkingOptions } from './linking';
import type { RootNavigation, StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** These screens are cards, not native modals, so that toasts appear above them on iOS. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const DOCUMENT_TITLE_OPTIONS = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Instep` : 'Instep',
};

interface RootNavigatorProps {
  onReady?(navigation: RootNavigation): void;
}

/** With `getComponent` and Metro's inline requires, the phone loads a screen when it first opens. */
export function RootNavigator({ onReady }: RootNavigatorProps): ReactElement {
  const { api } = useServices();
  const theme = useTheme();
  const navigation = useNavigationContainerRef<StackParams>();
  const linking = useMemo(() => createLinkingOptions(api.serverUrl), [api]);
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
      onReady={() => onReady?.(navigation)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // React Native's StatusBar calls a UIApplication method that iOS 27 ignores.
          statusBarStyle: theme.isDark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="PlaylistDetail"
          getComponent={() => PlaylistDetailScreen}
        />
        <Stack.Screen
          name="ExportSettings"
          getComponent={() => ExportSettingsScreen}
        />
        <Stack.Screen
          name="SharedPlaylist"
          getComponent={() => SharedPlaylistScreen}
        />
        <Stack.Screen
          name="SwingResult"
          getComponent={() => SwingResultScreen}
        />
        <Stack.Screen
          name="SwingHistory"
          getComponent={() => SwingHistoryScreen}
        />
        <Stack.Screen name="Uploads" getComponent={() => UploadsScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen
            name="SwingCapture"
            getComponent={() => SwingCaptureScreen}
          />
          <Stack.Screen name="Tuning" getComponent={() => TuningScreen} />
          <Stack.Screen name="Listen" getComponent={() => ListenScreen} />
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen
            name="SyncConflict"
            getComponent={() => SyncConflictScreen}
          />
          <Stack.Screen
            name="DeleteAccount"
            getComponent={() => DeleteAccountScreen}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
    },
  };
}
