/** Genre blending: the selected genres take turns, so that each gets an equal number of tracks. */
import type { GenerateRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import { countValues } from '../math/countValues';
import type { Candidate } from './Candidate';
import type { GenerationContext } from './GenerationContext';
import type { PlaylistDraft } from './PlaylistDraft';
import { getSlotBpmRange, needsEnergy, type Slot } from './Slot';
import { findUnderusedArtistIds } from './slotScores';
import { hasTripleMetre, isBallad, isNovelty } from './songScores';
import { estimateTrackCount } from './tempoDemands';
import { getMatchingBuckets } from './tempoMatching';
import { getRequiredDurationS } from './TempoTarget';

/** A genre's turn ends when it is this many tracks ahead, so that styles do not change with every track. */
const MAX_LEAD = 2;
/** With fewer tracks per genre than this, a turn ends at a lead of one track. */
const MIN_TRACKS_FOR_MAX_LEAD = 4;

/**
 * Returns the suitable candidates of the genres whose turn it is, and those of favoured artists. A genre
 * without a suitable song is skipped. `selectCandidates` is called again after the pool has grown.
 */
export async function blendGenres(
  context: GenerationContext,
  draft: PlaylistDraft,
  slot: Slot,
  selectCandidates: () => Promise<Candidate[]>,
): Promise<Candidate[]> {
  const { request, tempoRule, pool, ranker } = context;
  const candidates = await selectCandidates();
  if (request.tuning.genres.length < 2) {
    return candidates;
  }

  const suitableCandidates = ranker.findSuitableCandidates(candidates, slot);
  let remainingGenres = request.tuning.genres;
  while (remainingGenres.length > 0) {
    const dueGenres = findDueGenres(request, draft, slot, remainingGenres);
    const dueCandidates = suitableCandidates.filter(({ song }) =>
      dueGenres.includes(getCountedGenre(request, song)),
    );
    if (dueCandidates.length > 0) {
      return [
        ...dueCandidates,
        ...findFavouredCandidates(request, draft, slot, candidates),
      ];
    }
    const exhaustedGenres = dueGenres.filter(
      genre => !hasRegularSong(request, candidates, genre),
    );
    const slotRange = getSlotBpmRange(request, slot);
    const buckets = getMatchingBuckets([slotRange], tempoRule);
    if (pool.canExpandGenres(exhaustedGenres, buckets)) {
      await pool.expandGenres(exhaustedGenres, buckets);
      return blendGenres(context, draft, slot, selectCandidates);
    }
    remainingGenres = remainingGenres.filter(
      genre => !dueGenres.includes(genre),
    );
  }
  return candidates;
}

/** Returns the previous track's genre until its turn ends, and then those of `genres` with the fewest tracks. */
function findDueGenres(
  request: GenerateRequest,
  draft: PlaylistDraft,
  slot: Slot,
  genres: string[],
): string[] {
  const trackCountByGenre = countValues(
    draft.listSongs().map(song => getCountedGenre(request, song)),
  );
  const countTracks = (genre: string): number =>
    trackCountByGenre.get(genre) ?? 0;
  const minCount = Math.min(...genres.map(countTracks));
  const [previousGenre] = draft
    .getEarlierSongs(slot.position, 1)
    .map(song => getCountedGenre(request, song));
  const continuesTurn =
    genres.includes(previousGenre) &&
    countTracks(previousGenre) - minCount < getMaxLead(request);
  return continuesTurn
    ? [previousGenre]
    : genres.filter(genre => countTracks(genre) === minCount);
}

function getMaxLead(request: GenerateRequest): number {
  const tracksPerGenre =
    estimateTrackCount(getRequiredDurationS(request)) /
    request.tuning.genres.length;
  return tracksPerGenre < MIN_TRACKS_FOR_MAX_LEAD ? 1 : MAX_LEAD;
}

/** Returns the strongest selected genre of `song`, or '' when it has none. */
function getCountedGenre({ tuning }: GenerateRequest, song: Song): string {
  return song.genres.find(genre => tuning.genres.includes(genre)) ?? '';
}

/** A regular song that misses this slot's effort or boundary can suit a later slot, so its genre needs no query. */
function hasRegularSong(
  request: GenerateRequest,
  candidates: Candidate[],
  genre: string,
): boolean {
  return candidates.some(
    ({ song }) =>
      getCountedGenre(request, song) === genre && isRegularSong(song),
  );
}

/** Returns the candidates of the favoured artists that are below their target, which compete in every turn. */
function findFavouredCandidates(
  request: GenerateRequest,
  draft: PlaylistDraft,
  slot: Slot,
  candidates: Candidate[],
): Candidate[] {
  return findUnderusedArtistIds(request.tuning.artists, draft)
    .flatMap(id => candidates.filter(({ song }) => song.artistIds.includes(id)))
    .filter(({ song }) => !needsEnergy(request, slot) || isRegularSong(song));
}

function isRegularSong(song: Song): boolean {
  return !isBallad(song) && !hasTripleMetre(song) && !isNovelty(song);
}
