import { applySongCorrections } from '../../domain/tempo/applySongCorrections';
import type { PublicPlaylist } from '../../model/playlist';
import type { Song } from '../../model/song';
import type { DraftStore } from '../draftStore';
import type { Player } from '../player/Player';
import type { SyncStore } from '../sync/syncStore';

export interface PlaylistStores {
  draft: DraftStore;
  player: Player;
  sync: SyncStore;
}

/** Updates the playlists that contain the corrected `song`. The server updates the saved ones. */
export function propagateCorrection(
  { draft, player, sync }: PlaylistStores,
  song: Song,
): void {
  const songs = new Map([[song.id, song]]);
  const containsSong = ({ tracks }: PublicPlaylist): boolean =>
    tracks.some(({ songId }) => songId === song.id);

  const draftPlaylist = draft.getState().playlist;
  if (draftPlaylist && containsSong(draftPlaylist)) {
    draft.setState({ playlist: applySongCorrections(draftPlaylist, songs) });
  }
  // The player can hold a draft that has since been replaced.
  const { playlist, updatePlaylist } = player.listen.getState();
  if (playlist && containsSong(playlist)) {
    updatePlaylist(applySongCorrections(playlist, songs));
  }
  sync.getState().syncNow();
}
