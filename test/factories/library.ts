import { createUuid } from '../../domain/createUuid';
import { encodeLibraryContent } from '../../domain/taste/libraryContent';
import type { LibraryContent, LibraryImport } from '../../model/library';

export function createLibraryImportRecord({
  songs = [],
  artists = [],
}: Partial<LibraryContent> = {}): LibraryImport {
  return {
    id: createUuid(),
    createdAt: '2026-01-01T00:00:00.000Z',
    name: 'Library.csv',
    songCount: songs.length,
    artistCount: artists.length,
    matchedSongCount: songs.length,
    matchedArtistCount: artists.length,
    content: encodeLibraryContent({ songs, artists }),
  };
}
