import { z } from 'zod';
import type { ListedSong } from './rating';
import type { Artist } from './song';

export const MAX_LIBRARY_IMPORT_COUNT = 10;
export const MAX_LIBRARY_NAME_LENGTH = 120;
const MAX_CONTENT_LENGTH = 5_000_000;

export interface LibraryArtist extends Artist {
  /** The artist's songs in the library, whether or not the catalogue has them. */
  songCount: number;
}

/** The part of a user's library that the catalogue has. */
export interface LibraryContent {
  songs: ListedSong[];
  artists: LibraryArtist[];
}

const countSchema = z.int().nonnegative();

export const libraryImportSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  /** The file's name, or a label for pasted lines. */
  name: z.string().max(MAX_LIBRARY_NAME_LENGTH),
  songCount: countSchema,
  artistCount: countSchema,
  matchedSongCount: countSchema,
  matchedArtistCount: countSchema,
  /** An encoded LibraryContent. It is a string, so that launch and sync do not parse thousands of songs. */
  content: z.string().max(MAX_CONTENT_LENGTH),
});
export type LibraryImport = z.infer<typeof libraryImportSchema>;
