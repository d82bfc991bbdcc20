import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { ArtistPickerScreen } from '../screens/ArtistPicker/ArtistPickerScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { ExportHost } from '../screens/Export/ExportHost';
import { ExportSettingsScreen } from '../screens/Export/ExportSettingsScreen';
import { LibraryImportScreen } from '../screens/LibraryImport/LibraryImportScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { ListenScreen } from '../screens/Listen/ListenScreen';
import { RunSummaryHost } from '../screens/Listen/steps/RunSummaryHost';
import { MyMusicScreen } from '../screens/MyMusic/MyMusicScreen';
import { PlaylistDetailScreen } from '../screens/PlaylistDetail/PlaylistDetailScreen';
import { SharedPlaylistScreen } from '../screens/SharedPlaylist/SharedPlaylistScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SyncConflictScreen } from '../screens/SyncConflict/SyncConflictScreen';
import { SwingCaptureScreen } from '../screens/SwingCapture/SwingCaptureScreen';
import { SwingHistoryScreen } from '../screens/SwingHistory/SwingHistoryScreen';
import { SwingResultScreen } from '../screens/SwingResult/SwingResultScreen';
import { TasteScreen } from '../screens/Taste/TasteScreen';
import { TuningScreen } from '../screens/Tuning/TuningScreen';
import { WorkoutScreen } from '../screens/Workout/WorkoutScreen';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import { DURATIONS_MS, type Theme } from '../theme/themes';
import { createLinkingOptions } from './linking';
import { renderScreenLayout } from './renderScreenLayout';
import { restoreSignIn } from './restoreSignIn';
import type { RootNavigation, StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** These screens are cards, not native modals, so that toasts appear above them on iOS. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const FADE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: DURATIONS_MS.standard,
};

const DOCUMENT_TITLE_OPTIONS = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Instep` : 'Instep',
};

interface RootNavigatorProps {
  /** Replaces the screen that the launch link or the browser's URL selects. */
  initialState?: InitialState;
  onReady?(navigation: RootNavigation): void;
}

/** With `getComponent` and Metro's inline requires, the phone loads a screen when it first opens. */
export function RootNavigator({
  initialState,
  onReady,
}: RootNavigatorProps): ReactElement {
  const { api, keyValueStore } = useServices();
  const { player } = useStores();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<StackParams>();
  const linking = useMemo(() => createLinkingOptions(api.serverUrl), [api]);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
      // A preview's only control is on the screen that started it.
      onStateChange={player.stopSongPreview}
      onReady={() => {
        restoreSignIn(navigation, keyValueStore);
        onReady?.(navigation);
      }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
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
          options={({ route }) => ({
            title: 'Playlist',
            ...(route.params.from === 'generation' && FADE_OPTIONS),
          })}
        />
        <Stack.Screen
          name="ExportSettings"
          getComponent={() => ExportSettingsScreen}
          options={{ title: 'Export to' }}
        />
        <Stack.Screen
          name="SharedPlaylist"
          getComponent={() => SharedPlaylistScreen}
          options={{ title: 'Shared playlist' }}
        />
        <Stack.Screen
          name="SwingResult"
          getComponent={() => SwingResultScreen}
          options={{ title: 'Your swing' }}
        />
        <Stack.Screen
          name="SwingHistory"
          getComponent={() => SwingHistoryScreen}
          options={{ title: 'Swing history' }}
        />
        <Stack.Screen
          name="MyMusic"
          getComponent={() => MyMusicScreen}
          options={{ title: 'My music' }}
        />
        <Stack.Screen
          name="Taste"
          getComponent={() => TasteScreen}
          options={{ title: 'Your taste' }}
        />
        <Stack.Screen
          name="LibraryImport"
          getComponent={() => LibraryImportScreen}
          options={{ title: 'Bring your library' }}
        />
        <Stack.Screen
          name="Licenses"
          getComponent={() => LicensesScreen}
          options={{ title: 'Licences' }}
        />
        <Stack.Group
          screenOptions={{
            ...MODAL_OPTIONS,
            ...(isMotionReduced && FADE_OPTIONS),
          }}
        >
          <Stack.Screen
            name="ArtistPicker"
            getComponent={() => ArtistPickerScreen}
            options={{ title: 'Pick artists' }}
          />
          <Stack.Screen
            name="SwingCapture"
            getComponent={() => SwingCaptureScreen}
            options={{ title: 'Measure your swing' }}
          />
          <Stack.Screen
            name="Tuning"
            getComponent={() => TuningScreen}
            options={{ title: 'Tuning' }}
          />
          <Stack.Screen
            name="Workout"
            getComponent={() => WorkoutScreen}
            options={{ title: 'Workout' }}
          />
          <Stack.Screen
            name="Listen"
            getComponent={() => ListenScreen}
            options={{ title: 'Listen' }}
          />
          <Stack.Screen
            name="SignIn"
            getComponent={() => SignInScreen}
            options={{ title: 'Sign in' }}
          />
          <Stack.Screen
            name="SyncConflict"
            getComponent={() => SyncConflictScreen}
            options={{ title: 'Two versions' }}
          />
          <Stack.Screen
            name="DeleteAccount"
            getComponent={() => DeleteAccountScreen}
            options={{ title: 'Delete account' }}
          />
        </Stack.Group>
      </Stack.Navigator>
      <ExportHost />
      <RunSummaryHost />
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
