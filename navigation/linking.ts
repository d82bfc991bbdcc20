import type { LinkingOptions } from '@react-navigation/native';
import { APP_REDIRECT_URL, APP_SCHEME } from '../model/browserFlow';
import type { StackParams } from './routes';

/** The web client's paths, which are also the app's deep links. None is a GET route of the API. */
export function createLinkingOptions(
  serverUrl: string,
): LinkingOptions<StackParams> {
  return {
    prefixes: [`${APP_SCHEME}://`, serverUrl],
    // AuthBrowser handles this URL.
    filter: url => !url.startsWith(APP_REDIRECT_URL),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Build: '',
            Shelf: 'shelf',
            Bpm: 'bpm',
            Profile: 'profile',
          },
        },
        Listen: 'listen',
        PlaylistDetail: 'playlist/:playlistId',
        Tuning: 'tuning',
        Workout: 'workout',
        ExportSettings: 'export-settings',
        Licenses: 'licences',
        SharedPlaylist: 's/:shareId',
        SyncConflict: 'versions/:playlistId',
        DeleteAccount: 'delete-account',
        SwingCapture:
          'swing/measure/:method(phone|camera|watch)/:kind(full|putt)',
        SwingResult: 'swing/result/:measureId',
        SwingHistory: 'swing/history',
        MyMusic: 'my-music/:list(device|liked|uploads)?',
        Taste: 'taste',
        ArtistPicker: 'taste/pick',
        LibraryImport: 'taste/import',
        // `purpose` is ignored, because no action resumes after a link or a reload.
        SignIn: { path: 'sign-in', parse: { purpose: () => undefined } },
      },
    },
  };
}
