import { parseTitle } from '../../domain/song/parseTitle';
import type { SongsTable } from './CatalogTables';

const MAX_TEMPO_DIFFERENCE_BPM = 2;
const MAX_DURATION_DIFFERENCE_S = 5;

/**
 * Returns true when `incoming` names a film and is another song than `stored`, which has the same
 * artist and title: each film of one composer has a "Main Theme". Tables spell one film in several
 * ways and often omit it, so the tempo and the duration are compared too.
 */
export function isDistinctFilmSong(
  stored: SongsTable,
  incoming: SongsTable,
): boolean {
  const incomingFilm = parseTitle(incoming.title).filmTitle;
  if (incomingFilm === '') {
    return false;
  }
  const storedFilm = parseTitle(stored.title).filmTitle;
  const hasOtherTempo =
    Math.abs(stored.bpm - incoming.bpm) > MAX_TEMPO_DIFFERENCE_BPM;
  const hasOtherDuration =
    stored.durationS !== null &&
    incoming.durationS !== null &&
    Math.abs(stored.durationS - incoming.durationS) > MAX_DURATION_DIFFERENCE_S;
  return storedFilm === ''
    ? hasOtherTempo && hasOtherDuration
    : storedFilm !== incomingFilm && (hasOtherTempo || hasOtherDuration);
}
