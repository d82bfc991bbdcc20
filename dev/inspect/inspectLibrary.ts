import { createProgressReporter } from '../../domain/files/progressReporter';
import { collectSongs } from '../../domain/library/collectSongs';
import { readLibraryFile } from '../../domain/library/readLibraryFile';
import type { SongName } from '../../model/library';
import { openDiskFile } from '../activities/openDiskFile';

interface LibraryReport {
  trackRowCount: number;
  skippedCount: number;
  songCount: number;
  artistCount: number;
  songs: SongName[];
}

/** Returns the songs that the app would look up in the catalogue for `filePath`. */
export async function inspectLibrary(filePath: string): Promise<LibraryReport> {
  const reportProgress = createProgressReporter({});
  const entries = await readLibraryFile(
    await openDiskFile(filePath),
    reportProgress,
  );
  const { songs, artistCount, skippedCount } = await collectSongs(
    entries,
    reportProgress,
  );
  return {
    trackRowCount: entries.length,
    skippedCount,
    songCount: songs.length,
    artistCount,
    songs,
  };
}
