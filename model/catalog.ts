import { z } from 'zod';
import { genreSchema } from './genre';
import { artistSchema, songSchema } from './song';

export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_SEARCH_RESULT_COUNT = 20;
const MAX_SONG_ID_COUNT = 100;

export const searchQuerySchema = z.object({
  q: z
    .string()
    .max(
      MAX_SEARCH_QUERY_LENGTH,
      `Search with ${MAX_SEARCH_QUERY_LENGTH} characters or fewer`,
    ),
});

export const songIdsQuerySchema = z.object({
  ids: z
    .string()
    .describe('Song ids, separated by commas')
    .transform(ids => ids.split(',').filter(id => id !== ''))
    .pipe(z.array(z.uuid()).max(MAX_SONG_ID_COUNT)),
});

export const songsResponseSchema = z.object({ songs: z.array(songSchema) });
export const artistsResponseSchema = z.object({
  artists: z.array(artistSchema),
});
export const genresResponseSchema = z.object({ genres: z.array(genreSchema) });
