import {
  DefaultTheme,
  NavigationContainer,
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
import type { StackParams } from './routes';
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

export function RootNavigator({ onReady }: { onReady?(): void }): ReactElement {
  const { api } = useServices();
  const theme = useTheme();
  const linking = useMemo(() => createLinkingOptions(api.serverUrl), [api]);
  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // React Native's StatusBar calls a UIApplication method that iOS 27 ignores.
          statusBarStyle: theme.isDark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlaylistDetail" component={PlaylistDetailScreen} />
        <Stack.Screen name="ExportSettings" component={ExportSettingsScreen} />
        <Stack.Screen name="SharedPlaylist" component={SharedPlaylistScreen} />
        <Stack.Screen name="SwingResult" component={SwingResultScreen} />
        <Stack.Screen name="SwingHistory" component={SwingHistoryScreen} />
        <Stack.Screen name="Uploads" component={UploadsScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="SwingCapture" component={SwingCaptureScreen} />
          <Stack.Screen name="Tuning" component={TuningScreen} />
          <Stack.Screen name="Listen" component={ListenScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SyncConflict" component={SyncConflictScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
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
