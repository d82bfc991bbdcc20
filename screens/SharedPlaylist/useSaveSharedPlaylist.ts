import { useToasts } from '../../components/useToasts';
import { createUuid } from '../../domain/createUuid';
import { formatCount } from '../../domain/format/numbers';
import {
  copySharedPlaylist,
  isCopyOfSharedPlaylist,
} from '../../domain/sync/copySharedPlaylist';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import type { ShelfState } from '../../stores/sync/shelfStore';

/** Returns the id of `sharedPlaylist` on the Shelf of its owner, or of a user who has saved it. */
export function findSavedPlaylistId(
  { playlists }: ShelfState,
  sharedPlaylist: PublicPlaylist,
): string | undefined {
  return Object.values(playlists).find(playlist =>
    isCopyOfSharedPlaylist(playlist, sharedPlaylist),
  )?.id;
}

/** Returns a function that saves a copy. For a guest it first calls `signIn`, which resolves when Sign-in closes. */
export function useSaveSharedPlaylist(
  signIn: () => Promise<unknown>,
): (sharedPlaylist: PublicPlaylist) => Promise<void> {
  const { showToast } = useToasts();
  const { session, shelf, sync } = useStores();

  function saveCopy(sharedPlaylist: PublicPlaylist): void {
    if (findSavedPlaylistId(shelf.getState(), sharedPlaylist)) {
      showToast('Already on your Shelf');
      return;
    }
    const copy = copySharedPlaylist(sharedPlaylist, {
      id: createUuid(),
      updatedAt: new Date().toISOString(),
    });
    const privateCount = sharedPlaylist.tracks.length - copy.tracks.length;
    if (shelf.getState().savePlaylist(copy)) {
      showToast(
        privateCount > 0
          ? `Saved to your Shelf, without ${formatCount(privateCount, 'private song')}`
          : 'Saved to your Shelf',
      );
    }
  }

  return async sharedPlaylist => {
    if (!session.getState().user) {
      await signIn();
      // The account may already have the playlist.
      await sync.getState().syncNow();
    }
    if (session.getState().user) {
      saveCopy(sharedPlaylist);
    }
  };
}
