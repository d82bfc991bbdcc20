import type { UserMusic } from '../../domain/steps/listOtherTracks';
import { ImportedLibrary } from '../../domain/taste/ImportedLibrary';
import { DEFAULT_TUNING } from '../../model/tuning';

export function createUserMusic(overrides: Partial<UserMusic> = {}): UserMusic {
  return {
    savedPlaylists: [],
    deviceSongs: [],
    taste: {
      songRatings: {},
      artistRatings: {},
      recentPlaylists: [],
      library: new ImportedLibrary([]),
    },
    tuning: DEFAULT_TUNING,
    ...overrides,
  };
}
