import { z } from 'zod';

/** In display order. Songs and saved tunings store the ids, so an id never changes. */
export const GENRE_NAMES = {
  pop: 'Pop',
  rock: 'Rock',
  'hip-hop': 'Hip-hop',
  dance: 'Dance',
  electronic: 'Electronic',
  indie: 'Indie',
  soul: 'R&B & soul',
  latin: 'Latin',
  metal: 'Metal',
  punk: 'Punk',
  country: 'Country',
  reggae: 'Reggae',
  'asian-pop': 'Asian pop',
  folk: 'Folk',
  jazz: 'Jazz & blues',
  world: 'World',
  gospel: 'Gospel',
  chill: 'Chill',
  classical: 'Classical',
} as const;

export type GenreId = keyof typeof GENRE_NAMES;
export const GENRE_IDS = Object.keys(GENRE_NAMES) as GenreId[];

/** `id` is any string, so that an installed app accepts a genre that a newer server adds. */
export const genreSchema = z.object({ id: z.string(), name: z.string() });
export type Genre = z.infer<typeof genreSchema>;

/** Returns the known genres among `genreIds`, once each and in display order. */
export function getGenres(genreIds: string[]): Genre[] {
  return GENRE_IDS.filter(id => genreIds.includes(id)).map(id => ({
    id,
    name: GENRE_NAMES[id],
  }));
}
