import { GENRE_IDS, type GenreId } from '../../model/genre';

/** The normalized terms of each genre, separated by commas. A term can belong to two genres. */
const TERMS_BY_GENRE: Record<GenreId, string> = {
  pop: 'pop, electropop, synthpop, europop, scandipop, poptimism, boy band, girl group, neo mellow, new romantic, schlager, top 40, pop rock, soft rock, mellow gold, easy listening, adult standards, lounge, folk pop, anthem folk',
  rock: 'rock, rockabilly, rock n roll, rock and roll, prog, merseybeat, british invasion, british blues, psychedelic, grunge, permanent wave, new wave, pop rock, soft rock, country rock, power pop, alt rock, alternative rock, indie rock, garage rock, britpop, alternative metal, glam metal, funk metal',
  'hip-hop':
    'hip hop, hiphop, rap, trap, drill, grime, crunk, g funk, boom bap, phonk',
  dance:
    'dance, edm, house, techno, trance, psytrance, hardstyle, eurodance, big room, happy hardcore, uk garage, hi nrg, dance electronic',
  electronic:
    'electronic, electronica, electro, idm, dubstep, brostep, drum and bass, drum n bass, dnb, jungle, breakbeat, big beat, trip hop, synthwave, future bass',
  indie:
    'indie, alternative, alt rock, alternative rock, indie rock, indie pop, indietronica, alternative dance, dance punk, dream pop, britpop, post punk, shoegaze',
  soul: 'soul, r and b, r n b, rnb, rhythm and blues, soul blues, jump blues, new orleans blues, funk, disco, motown, urban contemporary, quiet storm, new jack swing, doo wop',
  latin:
    'latin, latino, latina, reggaeton, salsa, samba, tango, bachata, cumbia, merengue, bossa nova, forro, pagode, sertanejo, mpb, funk carioca, baile funk',
  metal:
    'metal, metalcore, grindcore, deathcore, thrash, djent, alternative metal',
  punk: 'punk, punk rock, emo, screamo, post hardcore',
  country:
    'country, country pop, bluegrass, honky tonk, nashville sound, western swing',
  reggae: 'reggae, dancehall, ska, rocksteady, dub, lovers rock',
  'asian-pop':
    'asian pop, k pop, kpop, j pop, jpop, j rock, j idol, c pop, cantopop, mandopop, anime',
  folk: 'folk, folk pop, anthem folk, acoustic, americana, stomp and holler',
  jazz: 'jazz, blues, swing, big band, bebop, bop, dixieland, ragtime',
  world:
    'world, afrobeat, afrobeats, afropop, bollywood, filmi, bhangra, flamenco, celtic',
  gospel: 'gospel, worship, christian, ccm',
  chill: 'chill, chillout, ambient, new age, lo fi, lofi, downtempo, study',
  classical: 'classical, opera, baroque, orchestral, symphony',
};

/** These decide the genre wherever they stand in a label: "latin pop", "christian rock". */
const DOMINANT_GENRES: GenreId[] = ['gospel', 'latin', 'asian-pop'];

const GENRES_BY_TERM = new Map<string, GenreId[]>();
for (const genreId of GENRE_IDS) {
  for (const term of TERMS_BY_GENRE[genreId].split(', ')) {
    GENRES_BY_TERM.set(term, [...(GENRES_BY_TERM.get(term) ?? []), genreId]);
  }
}
const TERMS_LONGEST_FIRST = [...GENRES_BY_TERM.keys()].sort(
  (first, second) => second.length - first.length,
);
const TERM_PATTERN = new RegExp(
  `\\b(?:${TERMS_LONGEST_FIRST.join('|')})\\b`,
  'g',
);

/**
 * Returns the genres that a normalized label names. Its last term is its head noun: "pop punk" is
 * punk, and "dance pop" is pop.
 */
export function mapGenreLabel(label: string): GenreId[] {
  const terms = label.match(TERM_PATTERN) ?? [];
  const genresOfTerms = terms.map(term => GENRES_BY_TERM.get(term) ?? []);
  const dominantGenre = DOMINANT_GENRES.find(genreId =>
    genresOfTerms.some(genreIds => genreIds.includes(genreId)),
  );
  return dominantGenre ? [dominantGenre] : (genresOfTerms.at(-1) ?? []);
}
