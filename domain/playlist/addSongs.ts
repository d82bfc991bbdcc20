/** Adds songs that the user chose. They are exempt from the generation rules, and need no connection. */
import { ApiError } from '../../model/errors';
import { MAX_TRACK_COUNT, type Playlist } from '../../model/playlist';
import type { Song } from '../../model/song';
import { trackSchema, type Track } from '../../model/track';
import { formatCount } from '../format/numbers';
import { findMinBy } from '../math/extrema';
import { createGenerationTarget } from './generationRequests';
import { replaceTracks } from './playlistEdits';
import { getMusicDurationsS } from './segmentWindows';
import { getTempoDemands } from './tempoDemands';
import {
  createTempoRule,
  findSongMatchedBpm,
  hasPulseAt,
  type SongRhythm,
} from './tempoMatching';
import { findTargetBpm, getTempoPlan } from './TempoTarget';
import { getTotalS, groupTracksBySegment } from './trackLayout';

/** Half or double time that misses the target by more than this fraction is no match, so the song keeps its own tempo. */
const MAX_SCALED_OFFSET_FRACTION = 0.15;

export interface Placement extends Pick<
  Track,
  'position' | 'segmentRef' | 'matchedBpm'
> {
  /** `matchedBpm` minus the target at `position`. */
  offsetBpm: number;
}

interface Location extends Pick<Track, 'position' | 'segmentRef'> {
  targetBpm: number;
}

/** Returns why `song` cannot be added, in the user's words, or null if it can. */
export function findAdditionError(
  { tracks }: Playlist,
  song: Song,
): string | null {
  if (tracks.some(({ songId }) => songId === song.id)) {
    return 'Already in the playlist';
  }
  if (!song.durationS) {
    return "Can't be added: its length is unknown";
  }
  return tracks.length >= MAX_TRACK_COUNT
    ? `A playlist holds up to ${formatCount(MAX_TRACK_COUNT, 'song')}`
    : null;
}

/** Returns the `songs` that are within the tolerance of some part of `playlist`, and not yet in it. */
export function filterFittingSongs<Item extends SongRhythm & Pick<Song, 'id'>>(
  playlist: Playlist,
  songs: Item[],
): Item[] {
  const rule = createTempoRule(
    createGenerationTarget(playlist),
    playlist.tuning,
  );
  const ranges = getTempoDemands(playlist);
  const usedIds = new Set(playlist.tracks.map(({ songId }) => songId));
  return songs.filter(
    song =>
      !usedIds.has(song.id) &&
      ranges.some(range => findSongMatchedBpm(song, range, rule) !== null),
  );
}

/** Returns where `song` is closest to the target: in the segment at `segmentRef`, or for null anywhere. */
export function findPlacement(
  playlist: Playlist,
  song: Song,
  segmentRef: number | null = null,
): Placement {
  const { factors } = createTempoRule(
    createGenerationTarget(playlist),
    playlist.tuning,
  );
  const placements = listLocations(playlist, song)
    .filter(
      location => segmentRef === null || location.segmentRef === segmentRef,
    )
    .flatMap(({ targetBpm, ...location }) =>
      listMatchedBpms(song, targetBpm, factors).map(matchedBpm => ({
        ...location,
        matchedBpm,
        offsetBpm: matchedBpm - targetBpm,
      })),
    );
  return findMinBy(placements, ({ offsetBpm }) => Math.abs(offsetBpm));
}

/** Inserts `song` at `placement`. Throws an ApiError with the message of `findAdditionError`. */
export function addSong(
  playlist: Playlist,
  song: Song,
  placement: Placement = findPlacement(playlist, song),
): Playlist {
  const message = findAdditionError(playlist, song);
  if (message) {
    throw new ApiError('invalid_request', message);
  }
  const tracks = [...playlist.tracks];
  tracks.splice(
    placement.position,
    0,
    trackSchema.parse({
      ...song,
      ...placement,
      songId: song.id,
      isPinned: true,
      reason: { type: 'addedByUser' },
    }),
  );
  return {
    ...replaceTracks(
      playlist,
      removeOverflow(playlist, tracks, placement.segmentRef),
    ),
    removedSongIds: playlist.removedSongIds.filter(id => id !== song.id),
  };
}

/** In a steady playlist, `songs` are spaced evenly, because they can be by one artist. */
export function addSongs(playlist: Playlist, songs: Song[]): Playlist {
  const isSteady = getTempoPlan(playlist).type === 'steady';
  const interval = playlist.tracks.length / (songs.length + 1);
  return songs.reduce((current, song, index) => {
    const placement = findPlacement(current, song);
    const position = Math.round((index + 1) * interval) + index;
    return addSong(
      current,
      song,
      isSteady ? { ...placement, position } : placement,
    );
  }, playlist);
}

/** Returns the tempo of `song`, and its products with `factors` that are near `targetBpm`. */
function listMatchedBpms(
  song: Song,
  targetBpm: number,
  factors: number[],
): number[] {
  const scaledBpms = factors
    .map(factor => song.bpm * factor)
    .filter(bpm => hasPulseAt(song, bpm))
    .filter(bpm => Math.abs(bpm / targetBpm - 1) <= MAX_SCALED_OFFSET_FRACTION);
  return [song.bpm, ...scaledBpms];
}

/** Removes the unpinned tracks that start after the end of the segment at `segmentRef`. */
function removeOverflow(
  playlist: Playlist,
  tracks: Track[],
  segmentRef: number | null,
): Track[] {
  if (segmentRef === null) {
    return tracks;
  }
  let remainingS = getMusicDurationsS(playlist)[segmentRef];
  return tracks.filter(track => {
    if (track.segmentRef !== segmentRef) {
      return true;
    }
    const hasTime = remainingS > 0;
    remainingS -= track.durationS;
    return hasTime || track.isPinned;
  });
}

/** Returns the locations that `song` can take. Of two with one tempo, the first is preferred. */
function listLocations(playlist: Playlist, song: Song): Location[] {
  const { tracks } = playlist;
  const plan = getTempoPlan(playlist);
  if (plan.type !== 'segments') {
    const positions =
      plan.type === 'shape'
        ? [...tracks.keys(), tracks.length]
        : [tracks.length];
    return positions.map(position => ({
      position,
      segmentRef: null,
      targetBpm:
        findTargetBpm(
          playlist,
          getTotalS(tracks.slice(0, position)) + (song.durationS ?? 0) / 2,
        ) ?? song.bpm,
    }));
  }

  // The song goes first in a segment, because the boundary cuts the last track.
  // The segment with the most unpinned time is preferred.
  const durationsS = getMusicDurationsS(playlist);
  const groups = groupTracksBySegment(tracks, durationsS.length);
  const freeTimesS = durationsS.map(
    (durationS, segmentRef) =>
      durationS - getTotalS(groups[segmentRef].filter(track => track.isPinned)),
  );
  let position = 0;
  return plan.segments
    .map(({ bpm }, segmentRef) => {
      const location = { position, segmentRef, targetBpm: bpm };
      position += groups[segmentRef].length;
      return location;
    })
    .filter(({ segmentRef }) => durationsS[segmentRef] > 0)
    .sort(
      (first, second) =>
        freeTimesS[second.segmentRef] - freeTimesS[first.segmentRef],
    );
}
