import {
  MAX_MATCH_BATCH_SIZE,
  type LibraryArtist,
  type LibraryContent,
  type SongMatch,
} from '../../model/library';
import type { ListedSong } from '../../model/rating';
import type { ReadableFile } from '../../model/readableFile';
import {
  createProgressReporter,
  scaleProgress,
  type ImportOptions,
} from '../files/progressReporter';
import { collectSongs } from './collectSongs';
import { LibraryFileError } from './LibraryFileError';
import { mapInBatches } from './mapInBatches';
import { readLibraryFile } from './readLibraryFile';
import { resolveNameOrder, type MatchSongs } from './resolveNameOrder';

// The progress at which each stage ends.
const READING_END = 0.3;
const COLLECTING_END = 0.5;

export interface LibraryImportResult {
  content: LibraryContent;
  /** The numbers of songs and artists in the file. */
  songCount: number;
  artistCount: number;
  /** The number of entries without a title or an artist. */
  skippedCount: number;
}

/** Reads `file` and finds its songs with `matchSongs`. It stores nothing. Throws ApiError. */
export async function importLibrary(
  file: ReadableFile,
  matchSongs: MatchSongs,
  options: ImportOptions = {},
): Promise<LibraryImportResult> {
  const reportProgress = createProgressReporter(options);
  const entries = await readLibraryFile(
    file,
    scaleProgress(reportProgress, 0, READING_END),
  );
  const { songs, artistCount, skippedCount } = await collectSongs(
    await resolveNameOrder(entries, matchSongs),
    scaleProgress(reportProgress, READING_END, COLLECTING_END),
  );
  const content = createContent(
    await mapInBatches(
      songs,
      matchSongs,
      scaleProgress(reportProgress, COLLECTING_END, 1),
      MAX_MATCH_BATCH_SIZE,
    ),
  );
  if (content.songs.length === 0 && content.artists.length === 0) {
    throw new LibraryFileError('noMatches');
  }
  return { content, songCount: songs.length, artistCount, skippedCount };
}

function createContent(matches: SongMatch[]): LibraryContent {
  const songsById = new Map<string, ListedSong>();
  const artistsById = new Map<string, LibraryArtist>();
  for (const { song, artist } of matches) {
    if (song) {
      songsById.set(song.id, song);
    }
    if (artist) {
      const { id, name } = artist;
      const songCount = (artistsById.get(id)?.songCount ?? 0) + 1;
      artistsById.set(id, { id, name, songCount });
    }
  }
  return { songs: [...songsById.values()], artists: [...artistsById.values()] };
}
