import type { GenreId } from '../../model/genre';
import { mapGenreLabel } from './mapGenreLabel';
import type { LabelKind } from './songLabels';

export type GenreWeights = Partial<Record<GenreId, number>>;

/** Also cancels the general categories that list the same artists. */
const INDIAN_MUSIC: GenreWeights = {
  world: 4,
  pop: -4,
  'asian-pop': -8,
  'hip-hop': -2,
  folk: -4,
  indie: -4,
  classical: -4,
};

/**
 * Spotify fills its categories by a loose search in one market, so "pop", "folk" and "k pop" also
 * list Indian film music, and "funk" lists Brazilian funk. A category that is not here has the
 * weight 1 for the genres that it names.
 */
const WEIGHTS_BY_CATEGORY = new Map<string, GenreWeights>([
  // These outweigh the general categories that list the same artists.
  ['filmi', INDIAN_MUSIC],
  ['indian', INDIAN_MUSIC],
  ['gospel', { gospel: 3 }],
  ['worship', { gospel: 3 }],
  ['reggaeton', { latin: 3 }],
  ['j idol', { 'asian-pop': 3 }],

  // These name a country or another genre than most of their songs have.
  ['malay', { world: 2 }],
  ['turkish', { world: 2 }],
  ['brazil', { latin: 0.5 }],
  ['alt rock', { rock: 0.7, indie: 0.2 }],
  ['alternative', { rock: 0.5, indie: 0.2 }],
  ['garage rock', { indie: 0.8, rock: 0.5, punk: 0.35 }],
  ['dancehall', { world: 0.7, reggae: 0.4 }],
  ['chill', { chill: 0.75, soul: 0.3, 'hip-hop': 0.3, jazz: -0.5 }],
  ['sleep', { chill: 1 }],
  ['electro', { dance: 0.3, pop: 0.3 }],
  ['electronic', { electronic: 0.5, dance: 0.4 }],
  ['dance', { pop: 0.5, dance: 0.2 }],
  ['disco', { soul: 0.3, dance: 0.3, pop: 0.3 }],
  ['blues', { rock: 0.4, jazz: 0.3 }],
  ['metal', { metal: 0.5, rock: 0.4 }],
  ['industrial', { metal: 0.4, electronic: 0.3 }],
  ['punk', { punk: 0.35, rock: 0.3 }],
  ['punk rock', { punk: 0.2, rock: 0.5 }],
  ['emo', { punk: 0.3, 'hip-hop': 0.3 }],
  ['hardcore', { punk: 0.4, 'hip-hop': 0.3 }],
  ['ska', { reggae: 0.4, punk: 0.1 }],
  ['singer songwriter', { folk: 0.3, pop: 0.2 }],
  ['folk', { folk: 0.65 }],

  // "j pop" also lists jazz pop, so an artist in both of these needs other evidence.
  ['j pop', { 'asian-pop': 1, jazz: -0.5 }],
  ['jazz', { jazz: 1, 'asian-pop': -0.5 }],

  // These are so mixed that they decide a genre only with other evidence.
  ['acoustic', { chill: 0.5, folk: 0.4 }],
  ['afrobeat', { world: 0.4 }],
  ['anime', { 'asian-pop': 0.4 }],
  ['jamaican dancehall', { reggae: 0.55, world: -1 }],
  ['opera', { classical: 0.55 }],
  ['goth', { metal: 0.4, classical: -1 }],
  ['rock n roll', { rock: 0.5 }],
  ['songwriter', { folk: 0.2, pop: 0.2 }],
  ['funk', { soul: 0.2 }],
  ['hip hop', { 'hip-hop': 0.5 }],
  ['indie', { indie: 0.4 }],
  ['indie pop', { indie: 0.3, pop: 0.3, folk: -0.2 }],
  ['pop', { pop: 0.5 }],
  ['r n b', { soul: 0.2 }],
  ['reggae', { reggae: 0.3 }],
  ['piano', { chill: 0.5 }],
  ['sad', { chill: 0.4, 'hip-hop': 0.4 }],
  ['soul', { soul: 0.55 }],
]);

/** A playlist of one of these genres also holds the current hits of every other genre. */
const MIXED_PLAYLIST_GENRES: GenreId[] = ['pop', 'soul', 'latin'];
const MIXED_PLAYLIST_WEIGHT = 0.7;

/** Returns how strongly a normalized label indicates each genre. */
export function getGenreWeights(
  kind: LabelKind,
  label: string,
): [GenreId, number][] {
  const categoryWeights = kind === 'category' && WEIGHTS_BY_CATEGORY.get(label);
  if (categoryWeights) {
    return Object.entries(categoryWeights) as [GenreId, number][];
  }
  return mapGenreLabel(label).map(genreId => {
    const isMixedPlaylist =
      kind === 'playlist' && MIXED_PLAYLIST_GENRES.includes(genreId);
    return [genreId, isMixedPlaylist ? MIXED_PLAYLIST_WEIGHT : 1];
  });
}
