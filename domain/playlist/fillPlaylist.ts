import type { GenerateResponse } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { countValues } from '../math/countValues';
import type { Candidate } from './Candidate';
import type { GenerationContext } from './GenerationContext';
import { usesOwnMusic } from './musicSource';
import { PlaylistDraft } from './PlaylistDraft';
import { getSegments } from './TempoTarget';
import { TrackScheduler, type CandidateFilter } from './TrackScheduler';

/**
 * Adds to `tracks`, whose songs are `songs`, until nothing is short.
 *
 * When songs are scarce, taking the best one first can leave only songs by one artist, which the
 * spacing rule then blocks. A short or widened result is therefore tried again with the artists
 * that have the most songs placed first.
 *
 * Segments are filled in order, so the first ones can take every song of a small library. A short result
 * from the user's own music is therefore scheduled again with the songs spread over all segments.
 */
export async function fillPlaylist(
  context: GenerationContext,
  tracks: Track[],
  songs: Song[],
): Promise<GenerateResponse> {
  async function scheduleTracks(
    filterCandidates?: CandidateFilter,
  ): Promise<GenerateResponse> {
    const draft = new PlaylistDraft(tracks, songs);
    const scheduler = new TrackScheduler(context, draft, filterCandidates);
    await scheduler.fillPlaylist();
    return scheduler.getResponse();
  }

  const { request } = context;
  const ranked = await scheduleTracks();
  if (
    ranked.shortfallS > 0 &&
    getSegments(request) &&
    usesOwnMusic(request.tuning)
  ) {
    const scheduler = new TrackScheduler(
      context,
      new PlaylistDraft(tracks, songs),
    );
    await scheduler.fillSegmentsEvenly();
    return scheduler.getResponse();
  }

  const isWidened = ranked.appliedToleranceBpm > context.tempoRule.toleranceBpm;
  if (ranked.shortfallS === 0 && !isWidened) {
    return ranked;
  }
  const packed = await scheduleTracks(filterByLargestArtist);
  const improvement =
    ranked.shortfallS - packed.shortfallS ||
    ranked.appliedToleranceBpm - packed.appliedToleranceBpm;
  return improvement > 0 ? packed : ranked;
}

/** Keeps the candidates that credit an artist with the most candidates. */
function filterByLargestArtist(candidates: Candidate[]): Candidate[] {
  const countByArtistId = countValues(
    candidates.flatMap(({ song }) => song.artistIds),
  );
  const maxCount = Math.max(...countByArtistId.values());
  return maxCount > 1
    ? candidates.filter(({ song }) =>
        song.artistIds.some(id => countByArtistId.get(id) === maxCount),
      )
    : candidates;
}
