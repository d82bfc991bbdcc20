import { z } from 'zod';
import { listedSongSchema, type ListedSong } from './rating';
import { artistSchema, MAX_SONG_TEXT_LENGTH, type Artist } from './song';

export const MAX_LIBRARY_SONG_COUNT = 25_000;
export const MAX_LIBRARY_IMPORT_COUNT = 10;
export const MAX_MATCH_BATCH_SIZE = 500;
export const MAX_LIBRARY_NAME_LENGTH = 120;
export const MAX_LIBRARY_CONTENT_LENGTH = 5_000_000;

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
  content: z.string().max(MAX_LIBRARY_CONTENT_LENGTH),
});
export type LibraryImport = z.infer<typeof libraryImportSchema>;

const songTextSchema = z.string().max(MAX_SONG_TEXT_LENGTH);

/** A song as the user's library names it. */
const songNameSchema = z.object({
  title: songTextSchema,
  artist: songTextSchema,
});
export type SongName = z.infer<typeof songNameSchema>;

export const matchSongsRequestSchema = z.object({
  songs: z.array(songNameSchema).max(MAX_MATCH_BATCH_SIZE),
});

const songMatchSchema = z.object({
  song: listedSongSchema.nullable(),
  /** The main artist, whom the catalogue can have without the song. */
  artist: artistSchema.nullable(),
});
export type SongMatch = z.infer<typeof songMatchSchema>;

export const matchSongsResponseSchema = z.object({
  /** One for each song of the request, in the same order. */
  matches: z.array(songMatchSchema),
});
