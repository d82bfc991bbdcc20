import type {
  NavigationContainerRef,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CaptureMethod, SwingKind } from '../model/swing';

export type TabParams = {
  Build: undefined;
  Shelf: undefined;
  Bpm: undefined;
  Profile: undefined;
};

/** What the user was doing when the app asked for a sign-in. */
export type SignInPurpose = 'save' | 'share' | 'upload' | 'deleteAccount';

export type MusicListName = 'device' | 'liked' | 'uploads';

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Listen: undefined;
  PlaylistDetail: { playlistId: string; from?: 'generation' };
  Tuning: { playlistId?: string } | undefined;
  Workout: undefined;
  SharedPlaylist: { shareId: string };
  SyncConflict: { playlistId: string };
  SwingCapture: { method: CaptureMethod; kind: SwingKind };
  SwingResult: { measureId: string };
  SwingHistory: undefined;
  MyMusic: { list?: MusicListName } | undefined;
  Taste: { list: 'blocked' } | undefined;
  ArtistPicker: { from?: 'build' } | undefined;
  LibraryImport: undefined;
  DeleteAccount: undefined;
  ExportSettings: undefined;
  Licenses: undefined;
  SignIn: { purpose?: SignInPurpose } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

/** The type argument of `useNavigation`. */
export type Navigation = NativeStackNavigationProp<StackParams>;

/** Navigates from outside any screen. */
export type RootNavigation = NavigationContainerRef<StackParams>;
