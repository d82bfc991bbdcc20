import { ApiError } from '../../model/errors';
import type { GenerateResponse, ReviseRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import { CurveFit } from './CurveFit';
import {
  createGenerationContext,
  type GenerationContext,
} from './GenerationContext';
import { PlaylistReviser } from './PlaylistReviser';
import type { SongSource } from './SongSource';
import { getAppliedToleranceBpm, listOffsetsBpm } from './tempoOffsets';
import { getTempoPlan } from './TempoTarget';
import { getShortfallS, layOutTracks } from './trackLayout';

const SIMILAR_TRACK_COUNT = 3;

/** Applies `request.change` and returns the whole track list. New tracks keep every rule against those that stay. */
export async function revisePlaylist(
  source: SongSource,
  request: ReviseRequest,
): Promise<GenerateResponse> {
  const tracks = layOutTracks(request, request.tracks);
  const songs = await source.findSongs(tracks.map(track => track.songId));
  const reviser = new PlaylistReviser(
    await createRevisionContext(source, request, songs),
    createCurveFit(request),
    tracks,
    songs,
  );
  await applyChange(reviser, request);
  await reviser.restoreCurve();

  // A shorter song must not leave a complete playlist short. One that the user shortened stays so.
  return request.change.type === 'fill' || getShortfallS(request, tracks) === 0
    ? reviser.fillPlaylist()
    : reviser.getResponse();
}

async function createRevisionContext(
  source: SongSource,
  request: ReviseRequest,
  trackSongs: Song[],
): Promise<GenerationContext> {
  const { change, tuning } = request;
  const [seedSongs, rejectedSongs] = await Promise.all([
    source.findSongs(tuning.seedSongIds),
    source.findSongs(request.excludedSongIds),
  ]);
  const excludedSongs = [...seedSongs, ...trackSongs, ...rejectedSongs];
  if (change.type !== 'moreLikeThis') {
    return createGenerationContext(source, request, {
      seedSongs,
      excludedSongs,
    });
  }
  // Only this track steers the new ones, so the favoured artists are left out.
  const { songId } = request.tracks[change.position];
  return createGenerationContext(
    source,
    { ...request, tuning: { ...tuning, artists: [], tastePct: 100 } },
    { seedSongs: trackSongs.filter(({ id }) => id === songId), excludedSongs },
  );
}

/** A fill repairs every track that is off the curve. Any other change repairs only those that it shifts. */
function createCurveFit(request: ReviseRequest): CurveFit {
  const { change, tracks } = request;
  const curveFit = new CurveFit(request, getAppliedToleranceBpm(request));
  if (change.type !== 'fill') {
    listOffsetsBpm(request, tracks).forEach((offsetBpm, position) =>
      curveFit.allowDistance(tracks[position], Math.abs(offsetBpm)),
    );
  }
  return curveFit;
}

async function applyChange(
  reviser: PlaylistReviser,
  request: ReviseRequest,
): Promise<void> {
  const { change, tracks } = request;
  switch (change.type) {
    case 'fill':
      return;
    case 'swap':
      if (!(await reviser.replaceTrack(tracks[change.position].songId))) {
        throw createNoSongError(reviser);
      }
      return;
    case 'replace':
      for (const songId of change.songIds) {
        if (!(await reviser.replaceTrack(songId))) {
          reviser.removeTrack(songId);
        }
      }
      return;
    case 'moreLikeThis':
      if (
        (await addSimilarTracks(reviser, request, change.position + 1)) === 0
      ) {
        throw createNoSongError(reviser);
      }
  }
}

/** Returns the number of new tracks. Where the tempo depends on the time, they replace the next unpinned ones. */
async function addSimilarTracks(
  reviser: PlaylistReviser,
  request: ReviseRequest,
  position: number,
): Promise<number> {
  let addedCount = 0;
  if (getTempoPlan(request).type === 'steady') {
    while (
      addedCount < SIMILAR_TRACK_COUNT &&
      (await reviser.insertTrack(position + addedCount))
    ) {
      addedCount += 1;
    }
    return addedCount;
  }

  const laterTracks = request.tracks
    .slice(position)
    .filter(track => !track.isPinned);
  if (laterTracks.length === 0) {
    throw new ApiError('not_found', 'There is no time left after this song.');
  }
  for (const { songId } of laterTracks.slice(0, SIMILAR_TRACK_COUNT)) {
    addedCount += Number(await reviser.replaceTrack(songId));
  }
  return addedCount;
}

function createNoSongError({ hasBlockedSongs }: PlaylistReviser): ApiError {
  return new ApiError(
    'not_found',
    hasBlockedSongs
      ? 'Every other song that fits here is by an artist who plays nearby.'
      : 'No other song fits here with this tuning.',
  );
}
