/** Reads YourLibrary.json and Playlist1.json from Spotify's account data. */
import { z } from 'zod';
import type { ProgressReporter } from '../../files/progressReporter';
import type { LibraryEntry } from '../LibraryEntry';
import { LibraryFileError } from '../LibraryFileError';
import { mapInBatches } from '../mapInBatches';

// Items are validated in batches, so these two schemas do not look into them.
const librarySchema = z.object({ tracks: z.array(z.unknown()) });
const playlistsSchema = z.object({
  playlists: z.array(z.object({ items: z.array(z.unknown()) })),
});

const nameSchema = z.string().catch('');

const libraryTrackSchema = z
  .object({ artist: nameSchema, track: nameSchema })
  .transform(({ artist, track }) => ({ artist, title: track }));

/** A podcast episode has a null `track`. */
const playlistItemSchema = z
  .object({
    track: z.object({ artistName: nameSchema, trackName: nameSchema }),
  })
  .transform(({ track }) => ({
    artist: track.artistName,
    title: track.trackName,
  }));

export function readSpotifyJson(
  text: string,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const document = parseJson(text);
  const libraryTracks = librarySchema.safeParse(document).data?.tracks;
  const playlistItems = playlistsSchema
    .safeParse(document)
    .data?.playlists.flatMap(playlist => playlist.items);
  const items = libraryTracks ?? playlistItems;
  if (!items) {
    throw new LibraryFileError('unknownJson');
  }
  const itemSchema = libraryTracks ? libraryTrackSchema : playlistItemSchema;
  return mapInBatches(
    items,
    batch => batch.flatMap(item => itemSchema.safeParse(item).data ?? []),
    reportProgress,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new LibraryFileError('damagedFile');
  }
}
