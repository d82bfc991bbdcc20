import type { DraftStore } from '../draftStore';
import { subscribeToAccountExit, type SessionStore } from '../sessionStore';
import type { ShelfStore } from '../sync/shelfStore';
import type { ListenStore } from './listenStore';

interface PlaylistStores {
  draft: DraftStore;
  shelf: ShelfStore;
  session: SessionStore;
}

/**
 * Applies each edit of the playing playlist, and stops it when it is deleted or its account signs
 * out. A draft that a new one replaces plays on, so that Generate does not interrupt a workout.
 */
export function followPlaylistEdits(
  listen: ListenStore,
  { draft, shelf, session }: PlaylistStores,
): void {
  const { updatePlaylist, stopPlayback } = listen.getState();

  draft.subscribe(({ playlist }) => {
    if (playlist && playlist.id === listen.getState().playlist?.id) {
      updatePlaylist(playlist);
    }
  });

  shelf.subscribe(({ playlists }, previous) => {
    const id = listen.getState().playlist?.id;
    if (id === undefined || playlists[id] === previous.playlists[id]) {
      return;
    }
    if (playlists[id]) {
      updatePlaylist(playlists[id]);
    } else {
      stopPlayback();
    }
  });

  subscribeToAccountExit(session, stopPlayback);
}
