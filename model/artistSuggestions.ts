import { z } from 'zod';
import { artistSchema } from './song';

export const popularArtistsQuerySchema = z.object({
  /** Without a genre, the mainstream genres are blended. */
  genre: z.string().max(50).optional(),
  /** A BCP 47 tag such as "en-GB", which adds the artists of its language. */
  locale: z.string().max(100).optional(),
});
export type PopularArtistsQuery = z.infer<typeof popularArtistsQuerySchema>;

export const similarArtistsQuerySchema = artistSchema.pick({ id: true });
