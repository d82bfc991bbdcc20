import { ApiError } from '../../model/errors';
import type { GenerateResponse, ReviseRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { fillPlaylist } from './fillPlaylist';
import {
  createGenerationContext,
  type GenerationContext,
} from './GenerationContext';
import { PlaylistDraft } from './PlaylistDraft';
import type { SongSource } from './SongSource';
import { getSegments, getShape } from './TempoTarget';
import { getPlayDurationS, getShortfallS, layOutTracks } from './trackLayout';
import { TrackScheduler } from './TrackScheduler';

const SIMILAR_TRACK_COUNT = 3;

/** Removes `removeCount` tracks at `position` and inserts `insertCount` new ones there. */
interface Splice {
  position: number;
  removeCount: number;
  insertCount: number;
}

/** Applies `request.change` and returns the whole track list. New tracks keep every rule against those that stay. */
export async function revisePlaylist(
  source: SongSource,
  request: ReviseRequest,
): Promise<GenerateResponse> {
  const { change, tuning } = request;
  const tracks = layOutTracks(request, request.tracks);
  const [seedSongs, trackSongs, rejectedSongs] = await Promise.all([
    source.findSongs(tuning.seedSongIds),
    source.findSongs(tracks.map(track => track.songId)),
    source.findSongs(request.excludedSongIds),
  ]);
  const excludedSongs = [...seedSongs, ...trackSongs, ...rejectedSongs];

  if (change.type === 'moreLikeThis') {
    const { songId } = request.tracks[change.position];
    const context = await createGenerationContext(
      source,
      { ...request, tuning: { ...tuning, tastePct: 100 } },
      {
        seedSongs: trackSongs.filter(({ id }) => id === songId),
        excludedSongs,
      },
    );
    const splice = planSimilarTracks(request, change.position + 1);
    return spliceTracks(context, tracks, trackSongs, splice);
  }

  const context = await createGenerationContext(source, request, {
    seedSongs,
    excludedSongs,
  });
  if (change.type === 'swap') {
    const splice = {
      position: change.position,
      removeCount: 1,
      insertCount: 1,
    };
    return spliceTracks(context, tracks, trackSongs, splice);
  }
  return fillPlaylist(context, tracks, trackSongs);
}

/** Where the tempo depends on the time, an insertion would move the later tracks off their target. */
function planSimilarTracks(request: ReviseRequest, position: number): Splice {
  if (!getSegments(request) && !getShape(request)) {
    return { position, removeCount: 0, insertCount: SIMILAR_TRACK_COUNT };
  }
  const count = Math.min(SIMILAR_TRACK_COUNT, request.tracks.length - position);
  if (count === 0) {
    throw new ApiError('not_found', 'There is no time left after this song.');
  }
  return { position, removeCount: count, insertCount: count };
}

async function spliceTracks(
  context: GenerationContext,
  tracks: Track[],
  songs: Song[],
  { position, removeCount, insertCount }: Splice,
): Promise<GenerateResponse> {
  const remainingTracks = [...tracks];
  const removedTracks = remainingTracks.splice(position, removeCount);
  const draft = new PlaylistDraft(remainingTracks, songs);
  const scheduler = new TrackScheduler(context, draft);

  let insertedCount = 0;
  while (insertedCount < insertCount) {
    const replaced: Track | undefined = removedTracks[insertedCount];
    const track = await scheduler.fillSlot({
      position: position + insertedCount,
      segmentRef: replaced?.segmentRef ?? null,
      remainingS: replaced ? getPlayDurationS(replaced) : Infinity,
    });
    if (!track) {
      break;
    }
    insertedCount += 1;
  }
  if (insertedCount === 0 || insertedCount < removeCount) {
    throw new ApiError(
      'not_found',
      scheduler.countBlockedSongs() > 0
        ? 'Every other song that fits here is by an artist who plays nearby.'
        : 'No other song fits here; widen genres.',
    );
  }

  // A shorter song must not leave a complete playlist short. One that the user shortened stays so.
  if (getShortfallS(context.request, tracks) === 0) {
    await scheduler.fillPlaylist();
  }
  return scheduler.getResponse();
}
