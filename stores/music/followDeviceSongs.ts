import type { QueryClient } from '@tanstack/react-query';
import { convertToSong, isReadySong } from '../../domain/music/convertToSong';
import { applySongCorrections } from '../../domain/tempo/applySongCorrections';
import type { Playlist } from '../../model/playlist';
import type { Song } from '../../model/song';
import { CATALOG_QUERY_KEY } from '../catalogQueries';
import type { DraftStore } from '../draftStore';
import { subscribeToAccountExit, type SessionStore } from '../sessionStore';
import type { ShelfStore } from '../sync/shelfStore';
import type { DeviceMusicStore } from './deviceMusicStore';

/** A smaller refinement of a tempo is inaudible, and not worth an edit that syncs. */
const MIN_BPM_CHANGE = 0.25;

interface DependentStores {
  draft: DraftStore;
  queryClient: QueryClient;
  session: SessionStore;
  shelf: ShelfStore;
}

/** Applies each correction or measurement of a device song to the playlists that contain it. */
export function followDeviceSongs(
  deviceMusic: DeviceMusicStore,
  { draft, queryClient, session, shelf }: DependentStores,
): void {
  const unsubscribe = deviceMusic.getState().subscribeToSongs(changedSongs => {
    queryClient.invalidateQueries({
      queryKey: [CATALOG_QUERY_KEY],
      refetchType: 'none',
    });
    const songs = new Map(
      changedSongs
        .filter(isReadySong)
        .map(song => [song.id, convertToSong(song)]),
    );

    const draftPlaylist = draft.getState().playlist;
    if (draftPlaylist && isOutdated(draftPlaylist, songs)) {
      draft.setState({ playlist: applySongCorrections(draftPlaylist, songs) });
    }
    const { playlists, updatePlaylist } = shelf.getState();
    for (const playlist of Object.values(playlists)) {
      if (isOutdated(playlist, songs)) {
        updatePlaylist(playlist.id, stored =>
          applySongCorrections(stored, songs),
        );
      }
    }
  });
  subscribeToAccountExit(session, unsubscribe);
}

function isOutdated({ tracks }: Playlist, songs: Map<string, Song>): boolean {
  return tracks.some(track => {
    const song = songs.get(track.songId);
    return (
      song !== undefined &&
      (song.title !== track.title ||
        song.artist !== track.artist ||
        Math.abs(song.bpm - track.bpm) >= MIN_BPM_CHANGE)
    );
  });
}
