import { GENRE_IDS, type GenreId } from '../../model/genre';
import { normalizeText } from './normalizeText';

/** The normalized terms of each genre, separated by commas. */
const TERMS_BY_GENRE: Record<GenreId, string> = {
  pop: 'pop, electropop, synthpop, europop, poptimism, boy band, girl group, neo mellow, new romantic, schlager, top 40',
  rock: 'rock, rockabilly, rock n roll, rock and roll, prog, merseybeat, british invasion, mellow gold, psychedelic',
  'hip-hop':
    'hip hop, hiphop, hip pop, rap, trap, drill, grime, crunk, g funk, boom bap, phonk',
  dance:
    'dance, edm, house, techno, trance, psytrance, hardstyle, eurodance, big room, happy hardcore, uk garage, rave, hi nrg, dance electronic',
  electronic:
    'electronic, electronica, electro, idm, dubstep, brostep, drum and bass, drum n bass, dnb, jungle, breakbeat, big beat, trip hop, synthwave, future bass, indietronica',
  indie:
    'indie, alternative, alt rock, alternative rock, indie rock, indie pop, garage rock, power pop, dream pop, grunge, britpop, new wave, permanent wave, post punk, shoegaze, goth',
  soul: 'soul, r and b, r n b, rnb, rhythm and blues, funk, disco, motown, urban contemporary, quiet storm, new jack swing, doo wop',
  latin:
    'latin, latino, latina, reggaeton, salsa, samba, tango, bachata, cumbia, merengue, bossa nova, forro, pagode, sertanejo, mpb, funk carioca, baile funk',
  metal: 'metal, metalcore, grindcore, deathcore, thrash, djent, industrial',
  punk: 'punk, punk rock, emo, screamo, post hardcore',
  country:
    'country, country pop, country rock, bluegrass, honky tonk, nashville sound',
  reggae: 'reggae, dancehall, ska, rocksteady, dub, lovers rock',
  'asian-pop':
    'asian pop, k pop, kpop, j pop, jpop, j rock, j idol, c pop, cantopop, mandopop, anime',
  folk: 'folk, acoustic, songwriter, americana',
  jazz: 'jazz, blues, swing, big band, bebop, ragtime, adult standards',
  world:
    'world, afrobeat, afrobeats, afropop, bollywood, filmi, bhangra, flamenco, celtic',
  gospel: 'gospel, worship, christian, ccm',
  chill:
    'chill, chillout, ambient, new age, lo fi, lofi, downtempo, lounge, study',
  classical: 'classical, opera, baroque, orchestral, symphony',
};

/** These decide the genre wherever they stand in a label: "latin pop", "christian rock". */
const DOMINANT_GENRES: GenreId[] = ['gospel', 'latin', 'asian-pop'];

const GENRE_BY_TERM = new Map(
  GENRE_IDS.flatMap(genreId =>
    TERMS_BY_GENRE[genreId].split(', ').map(term => [term, genreId] as const),
  ),
);
const TERMS_LONGEST_FIRST = [...GENRE_BY_TERM.keys()].sort(
  (first, second) => second.length - first.length,
);
const TERM_PATTERN = new RegExp(
  `\\b(?:${TERMS_LONGEST_FIRST.join('|')})\\b`,
  'g',
);

/** Maps free-form labels to genre ids. A genre id maps to itself, and an unknown label to nothing. */
export function mapGenreLabels(labels: string[]): GenreId[] {
  const genreIds = labels.map(mapGenreLabel);
  return GENRE_IDS.filter(genreId => genreIds.includes(genreId));
}

/** The last term of a label is its head noun: "pop punk" is punk, and "dance pop" is pop. */
function mapGenreLabel(label: string): GenreId | undefined {
  const terms = normalizeText(label).match(TERM_PATTERN) ?? [];
  const genreIds = terms.map(term => GENRE_BY_TERM.get(term));
  return (
    DOMINANT_GENRES.find(genreId => genreIds.includes(genreId)) ??
    genreIds[genreIds.length - 1]
  );
}
