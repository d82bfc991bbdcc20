import { MAX_LIBRARY_SONG_COUNT, type SongName } from '../../model/library';
import { MAX_SONG_TEXT_LENGTH } from '../../model/song';
import type { ProgressReporter } from '../files/progressReporter';
import { collapseWhitespace } from '../format/collapseWhitespace';
import { truncateText } from '../format/truncateText';
import { deriveSongIdentity } from '../song/deriveSongIdentity';
import { LibraryFileError } from './LibraryFileError';
import { mapInBatches } from './mapInBatches';

/** In code points, each of which can take two characters of a request. */
const MAX_NAME_LENGTH = MAX_SONG_TEXT_LENGTH / 2;

export interface LibrarySongs {
  /** The first entry of each song. Versions of a song count as one. */
  songs: SongName[];
  artistCount: number;
  /** The number of entries without a title or an artist. */
  skippedCount: number;
}

/** Throws LibraryFileError when `entries` has no song or more than MAX_LIBRARY_SONG_COUNT. */
export async function collectSongs(
  entries: SongName[],
  reportProgress: ProgressReporter,
): Promise<LibrarySongs> {
  const songKeys = new Set<string>();
  const mainArtistIds = new Set<string>();
  let skippedCount = 0;

  function selectNewSong(entry: SongName): SongName[] {
    const song = truncateSongName(entry);
    const { artistIds, baseTitle } = deriveSongIdentity(song);
    if (song.title === '' || song.artist === '' || artistIds.length === 0) {
      skippedCount += 1;
      return [];
    }
    const songKey = `${artistIds[0]}|${baseTitle}`;
    if (songKeys.has(songKey)) {
      return [];
    }
    if (songKeys.size === MAX_LIBRARY_SONG_COUNT) {
      throw new LibraryFileError('tooManySongs');
    }
    songKeys.add(songKey);
    mainArtistIds.add(artistIds[0]);
    return [song];
  }

  const songs = await mapInBatches(
    entries,
    batch => batch.flatMap(selectNewSong),
    reportProgress,
  );
  if (songs.length === 0) {
    throw new LibraryFileError('noSongs');
  }
  return { songs, artistCount: mainArtistIds.size, skippedCount };
}

export function truncateSongName({ title, artist }: SongName): SongName {
  return { title: truncateName(title), artist: truncateName(artist) };
}

function truncateName(text: string): string {
  return truncateText(collapseWhitespace(text), MAX_NAME_LENGTH);
}
