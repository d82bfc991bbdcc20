import { z } from 'zod';
import { artistSchema } from './song';

export const MIN_TOLERANCE_BPM = 1;
export const MAX_TOLERANCE_BPM = 10;
export const MAX_SEED_COUNT = 5;
export const MAX_FAVOURED_ARTIST_COUNT = 10;

export const favouredArtistSchema = artistSchema.extend({
  name: artistSchema.shape.name.default(''),
  weight: z.number().min(0).max(1),
});
export type FavouredArtist = z.infer<typeof favouredArtistSchema>;

const genreIdsSchema = z.array(z.string().max(50)).max(30).default([]);

export const tuningSchema = z.object({
  genres: genreIdsSchema,
  /** A favoured artist passes this filter, as it does `genres`. */
  excludedGenres: genreIdsSchema,
  /** The first year of each decade, such as 1980. A song without a year is in none. */
  decades: z
    .array(z.int().min(1900).max(2100).multipleOf(10))
    .max(21)
    .default([]),
  artists: z
    .array(favouredArtistSchema)
    .max(MAX_FAVOURED_ARTIST_COUNT)
    .default([]),
  toleranceBpm: z
    .int()
    .min(MIN_TOLERANCE_BPM)
    .max(MAX_TOLERANCE_BPM)
    .default(2),
  seedSongIds: z
    .array(z.uuid())
    .max(MAX_SEED_COUNT, `Maximum ${MAX_SEED_COUNT}`)
    .default([]),
  tastePct: z.int().min(0).max(100).default(60),
  /** From -100 (obscure) to 100 (popular); 0 draws from the whole range. */
  popularity: z.int().min(-100).max(100).default(0),
  hideExplicit: z.boolean().default(false),
  allowHalfAndDouble: z.boolean().default(true),
  /** Generates on the device, from its own files. The server ignores it. */
  deviceSongsOnly: z.boolean().default(false),
  /** Restricts generation to the user's own uploads. */
  privateSongsOnly: z.boolean().default(false),
  /** Restricts generation to the `likedSongIds` of the request's taste. */
  likedSongsOnly: z.boolean().default(false),
  /** False disables the rule that three other tracks separate two by one artist. */
  keepArtistsApart: z.boolean().default(true),
});
export type Tuning = z.infer<typeof tuningSchema>;

export const DEFAULT_TUNING: Tuning = tuningSchema.parse({});
