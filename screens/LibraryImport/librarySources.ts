import type { IconName } from '../../components/Icon';

/** A service that a library comes from, and how to get a file from it. */
export interface LibrarySource {
  name: string;
  icon: IconName;
  steps: string[];
  /** Another way to get the file. */
  alternative?: string;
  /** The site that the first step names. */
  hostname?: string;
}

export const LIBRARY_SOURCES: LibrarySource[] = [
  {
    name: 'Spotify',
    icon: 'spotify',
    hostname: 'exportify.net',
    steps: [
      'Open exportify.net, an independent site, and sign in with Spotify.',
      'Export your liked songs, a playlist or all of them.',
      'Choose the .csv or .zip file here.',
    ],
    alternative:
      'Or ask Spotify itself: under Account privacy on spotify.com, request your account data. The zip takes a few days to arrive, and works here too.',
  },
  {
    name: 'Apple Music',
    icon: 'apple',
    steps: [
      'Open Music on a Mac, or iTunes on Windows.',
      'Choose File, Library, Export Library.',
      'Send the .xml file to this device and choose it here.',
    ],
    alternative:
      'No computer? The steps under “Another service” work for Apple Music too.',
  },
  {
    name: 'YouTube Music',
    icon: 'youtube',
    hostname: 'takeout.google.com',
    steps: [
      'Open takeout.google.com and select only YouTube and YouTube Music.',
      'Under “All YouTube data included”, keep only the music library songs.',
      'Create the export, download the zip and choose it here.',
    ],
  },
  {
    name: 'Another service',
    icon: 'playlist-music-outline',
    hostname: 'tunemymusic.com',
    steps: [
      'Open tunemymusic.com, an independent site, and choose your service: Deezer, Tidal, Amazon Music and more.',
      'Select your songs, then export them to a CSV file.',
      'Choose the .csv file here.',
    ],
    alternative: 'An .m3u playlist from a music player works too.',
  },
];
