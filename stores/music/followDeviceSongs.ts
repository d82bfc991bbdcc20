import type { QueryClient } from '@tanstack/react-query';
import { convertToSong } from '../../domain/music/convertToSong';
import { isReadySong } from '../../domain/music/deviceSongStatus';
import { applySongCorrections } from '../../domain/tempo/applySongCorrections';
import type { DeviceSong } from '../../model/deviceSong';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { CATALOG_QUERY_KEY } from '../catalogQueryKey';
import type { DraftStore } from '../draftStore';
import { subscribeToAccountExit, type SessionStore } from '../sessionStore';
import type { ShelfStore } from '../sync/shelfStore';
import type { DeviceMusicStore } from './deviceMusicStore';
import type { SongChange } from './SongTable';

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
  const unsubscribe = deviceMusic.getState().subscribeToSongs(changes => {
    queryClient.invalidateQueries({
      queryKey: [CATALOG_QUERY_KEY],
      refetchType: 'none',
    });

    const changesById = new Map(
      changes.map(change => [change.song.id, change]),
    );
    const draftPlaylist = draft.getState().playlist;
    const draftSongs = findUpdatedSongs(
      draftPlaylist?.tracks ?? [],
      changesById,
    );
    if (draftPlaylist && draftSongs.size > 0) {
      draft.setState({
        playlist: applySongCorrections(draftPlaylist, draftSongs),
      });
    }
    const { playlists, updatePlaylist } = shelf.getState();
    for (const { id, tracks } of Object.values(playlists)) {
      const songs = findUpdatedSongs(tracks, changesById);
      if (songs.size > 0) {
        updatePlaylist(id, stored => applySongCorrections(stored, songs));
      }
    }
  });
  subscribeToAccountExit(session, unsubscribe);
}

function findUpdatedSongs(
  tracks: Track[],
  changesById: Map<string, SongChange>,
): Map<string, Song> {
  const songs = tracks.flatMap(track => {
    const change = changesById.get(track.songId);
    return change && isTrackOutdated(track, change) ? change.song : [];
  });
  return new Map(
    songs.filter(isReadySong).map(song => [song.id, convertToSong(song)]),
  );
}

/** A track that already differed from its song was corrected on another device, so a measurement leaves it. */
function isTrackOutdated(
  track: Track,
  { song, previousSong }: SongChange,
): boolean {
  if (!previousSong || hasSongValues(track, song)) {
    return false;
  }
  return isCorrection(previousSong, song) || hasSongValues(track, previousSong);
}

function isCorrection(previousSong: DeviceSong, song: DeviceSong): boolean {
  return (
    song.title !== previousSong.title ||
    song.artist !== previousSong.artist ||
    (song.bpmSource === 'user' && song.bpm !== previousSong.bpm)
  );
}

function hasSongValues(
  track: Track,
  { title, artist, bpm }: DeviceSong,
): boolean {
  return (
    title === track.title &&
    artist === track.artist &&
    bpm !== null &&
    Math.abs(bpm - track.bpm) < MIN_BPM_CHANGE
  );
}
