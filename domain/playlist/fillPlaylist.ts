import type { GenerateResponse } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { countValues } from '../math/countValues';
import type { Candidate } from './Candidate';
import type { GenerationContext } from './GenerationContext';
import { PlaylistDraft } from './PlaylistDraft';
import { TrackScheduler, type CandidateFilter } from './TrackScheduler';

/**
 * Adds to `tracks`, whose songs are `songs`, until nothing is short.
 *
 * When songs are scarce, taking the best one first can leave only songs by one artist, which the
 * spacing rule then blocks. A short or widened result is therefore tried again with the artists
 * that have the most songs placed first.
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

  const ranked = await scheduleTracks();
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
