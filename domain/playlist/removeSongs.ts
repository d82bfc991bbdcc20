import { MAX_REMOVED_SONG_COUNT, type Playlist } from '../../model/playlist';
import { removeTracks, replaceTracks } from './playlistEdits';
import { separateArtists } from './separateArtists';
import { getTempoPlan } from './TempoTarget';

/** Restores the artist spacing, except on a shape, whose order is fixed and whose gap a `fill` closes. */
export function removeSongs(playlist: Playlist, songIds: string[]): Playlist {
  const edited = recordRemovedSongs(removeTracks(playlist, songIds), songIds);
  return edited.tuning.keepArtistsApart && getTempoPlan(edited).type !== 'shape'
    ? replaceTracks(edited, separateArtists(edited.tracks))
    : edited;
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
