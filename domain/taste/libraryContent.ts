/** The stored form of a LibraryContent: JSON with a tuple per item, which is half the size of an object. */
import { z } from 'zod';
import { beatDivisionSchema } from '../../model/beats';
import type { LibraryContent } from '../../model/library';

const contentSchema = z.object({
  songs: z.array(
    z.tuple([
      z.string(),
      z.string(),
      z.string(),
      z.number(),
      z.number().nullable(),
      z.boolean(),
      beatDivisionSchema.nullish(),
    ]),
  ),
  artists: z.array(z.tuple([z.string(), z.string(), z.number()])),
});

export function encodeLibraryContent(content: LibraryContent): string {
  const tuples: z.infer<typeof contentSchema> = {
    songs: content.songs.map(song => [
      song.id,
      song.title,
      song.artist,
      song.bpm,
      song.durationS,
      song.verified,
      song.beatDivision,
    ]),
    artists: content.artists.map(({ id, name, songCount }) => [
      id,
      name,
      songCount,
    ]),
  };
  return JSON.stringify(tuples);
}

/** Returns an empty library for invalid `text`. */
export function decodeLibraryContent(text: string): LibraryContent {
  try {
    const { songs, artists } = z.compile(contentSchema).parse(JSON.parse(text));
    return {
      songs: songs.map(
        ([
          id,
          title,
          artist,
          bpm,
          durationS,
          verified,
          beatDivision = null,
        ]) => ({
          id,
          title,
          artist,
          bpm,
          durationS,
          verified,
          beatDivision,
        }),
      ),
      artists: artists.map(([id, name, songCount]) => ({
        id,
        name,
        songCount,
      })),
    };
  } catch {
    return { songs: [], artists: [] };
  }
}
