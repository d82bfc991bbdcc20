import { MAX_TRACK_COUNT, type Playlist } from '../../model/playlist';
import type { Segment } from '../../model/segment';
import type { Track } from '../../model/track';
import { isSameJson } from '../sync/isSameJson';
import {
  getAddedTracks,
  getRemovedTracks,
  type PlaylistEdit,
} from './PlaylistEdit';
import { hasSameLayout, hasSameMusic, replaceTracks } from './playlistEdits';
import { recordRemovedSongs } from './removeSongs';
import { subtractTracks } from './trackDifferences';

/**
 * Reverses `edit` in `current`, and keeps every change that was made since, on any device.
 * Returns null when such a change has overwritten `edit`.
 */
export function revertEdit(
  edit: PlaylistEdit,
  current: Playlist,
): Playlist | null {
  const { before, after } = edit;

  function revertField<Name extends keyof Playlist>(
    name: Name,
  ): Playlist[Name] {
    return isSameJson(current[name], after[name])
      ? before[name]
      : current[name];
  }

  const reverted = {
    ...revertRemovedSongIds(edit, current),
    segments: revertSegments(edit, current),
    tuning: revertField('tuning'),
    appliedToleranceBpm: revertField('appliedToleranceBpm'),
    shortfallS: revertField('shortfallS'),
    missingArtists: revertField('missingArtists'),
    blockedSongCount: revertField('blockedSongCount'),
  };
  const tracks = hasSameLayout(current, after)
    ? before.tracks
    : revertTracks(edit, reverted);
  return tracks && replaceTracks(reverted, tracks);
}

function revertRemovedSongIds(
  { before, after }: PlaylistEdit,
  current: Playlist,
): Playlist {
  const laterIds = current.removedSongIds.filter(
    songId => !after.removedSongIds.includes(songId),
  );
  return recordRemovedSongs(
    { ...current, removedSongIds: before.removedSongIds },
    laterIds,
  );
}

function revertSegments(
  { before, after }: PlaylistEdit,
  current: Playlist,
): Segment[] | null {
  const { segments } = current;
  return (
    segments &&
    segments.map((segment, index) =>
      before.segments && hasSameMusic(current, after, index)
        ? before.segments[index]
        : segment,
    )
  );
}

function revertTracks(edit: PlaylistEdit, playlist: Playlist): Track[] | null {
  const addedTracks = getAddedTracks(edit);
  const removedTracks = getRemovedTracks(edit);
  const tracks = subtractTracks(playlist.tracks, addedTracks);
  const restoredTracks = subtractTracks(removedTracks, tracks);

  const isMove =
    addedTracks.length + removedTracks.length === 0 &&
    !hasSameLayout(edit.before, edit.after);
  const areAdditionsGone =
    addedTracks.length > 0 && tracks.length === playlist.tracks.length;
  const hasMusicChanged = restoredTracks.some(
    ({ segmentRef }) => !hasSameMusic(playlist, edit.before, segmentRef),
  );
  const exceedsLimit = tracks.length + restoredTracks.length > MAX_TRACK_COUNT;
  if (isMove || areAdditionsGone || hasMusicChanged || exceedsLimit) {
    return null;
  }

  for (const track of restoredTracks) {
    const predecessors = edit.before.tracks.slice(0, track.position);
    tracks.splice(findIndexAfter(tracks, predecessors), 0, track);
  }
  return tracks;
}

/** Returns the index that follows the last of `predecessors` that is still in `tracks`, or 0. */
function findIndexAfter(tracks: Track[], predecessors: Track[]): number {
  const songIds = tracks.map(({ songId }) => songId);
  for (const { songId } of [...predecessors].reverse()) {
    if (songIds.includes(songId)) {
      return songIds.indexOf(songId) + 1;
    }
  }
  return 0;
}
