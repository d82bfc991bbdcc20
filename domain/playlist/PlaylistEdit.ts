import { MAX_REMOVED_SONG_COUNT, type Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { removeTracks, replaceTracks } from './playlistEdits';
import { separateArtists } from './separateArtists';
import { getTempoPlan } from './TempoTarget';

/** A playlist immediately before and after one edit. */
export interface PlaylistEdit {
  before: Playlist;
  after: Playlist;
}

export function getAddedTracks({ before, after }: PlaylistEdit): Track[] {
  return subtractTracks(after.tracks, before.tracks);
}

export function getRemovedTracks({ before, after }: PlaylistEdit): Track[] {
  return subtractTracks(before.tracks, after.tracks);
}

/** Returns whether the tracks that stayed are in another order. */
export function hasReorderedTracks(edit: PlaylistEdit): boolean {
  const tracksBefore = subtractTracks(
    edit.before.tracks,
    getRemovedTracks(edit),
  );
  return subtractTracks(edit.after.tracks, getAddedTracks(edit)).some(
    ({ songId }, index) => songId !== tracksBefore[index].songId,
  );
}

/** Returns the `tracks` whose songs are not in `excludedTracks`. */
export function subtractTracks(
  tracks: Track[],
  excludedTracks: Track[],
): Track[] {
  const excludedIds = new Set(excludedTracks.map(({ songId }) => songId));
  return tracks.filter(({ songId }) => !excludedIds.has(songId));
}

/** Past MAX_REMOVED_SONG_COUNT, the oldest ids are dropped. */
export function recordRemovedSongs(
  playlist: Playlist,
  songIds: string[],
): Playlist {
  const removedSongIds = [...new Set([...playlist.removedSongIds, ...songIds])];
  return {
    ...playlist,
    removedSongIds: removedSongIds.slice(-MAX_REMOVED_SONG_COUNT),
  };
}

/** Restores the artist spacing, except on a shape, whose order is fixed and whose gap a `fill` closes. */
export function removeSongs(playlist: Playlist, songIds: string[]): Playlist {
  const edited = recordRemovedSongs(removeTracks(playlist, songIds), songIds);
  return edited.tuning.keepArtistsApart && getTempoPlan(edited).type !== 'shape'
    ? replaceTracks(edited, separateArtists(edited.tracks))
    : edited;
}
