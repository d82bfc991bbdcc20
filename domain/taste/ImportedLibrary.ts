import type { LibraryArtist, LibraryImport } from '../../model/library';
import type { ListedSong } from '../../model/rating';
import { decodeLibraryContent } from './libraryContent';

interface LibraryIndex {
  songsById: Map<string, ListedSong>;
  artistsById: Map<string, LibraryArtist>;
}

/** The union of a user's imports. It is decoded on first use, so that a large library does not slow the launch. */
export class ImportedLibrary {
  private index: LibraryIndex | null = null;

  /** `imports` is ordered newest first. */
  constructor(readonly imports: LibraryImport[]) {}

  getIndex(): LibraryIndex {
    this.index ??= createIndex(this.imports);
    return this.index;
  }
}

function createIndex(imports: LibraryImport[]): LibraryIndex {
  const songsById = new Map<string, ListedSong>();
  const artistsById = new Map<string, LibraryArtist>();
  for (const { content } of imports) {
    const { songs, artists } = decodeLibraryContent(content);
    for (const song of songs) {
      songsById.set(song.id, song);
    }
    // Imports overlap, so the largest count is a better estimate than the sum.
    for (const artist of artists) {
      if (artist.songCount > (artistsById.get(artist.id)?.songCount ?? 0)) {
        artistsById.set(artist.id, artist);
      }
    }
  }
  return { songsById, artistsById };
}
