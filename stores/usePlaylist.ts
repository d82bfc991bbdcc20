import { useStore } from 'zustand';
import type { Playlist } from '../model/playlist';
import { useStores } from './StoresContext';

/** Returns the draft or the saved playlist that has `playlistId`. */
export function usePlaylist(playlistId: string | undefined): Playlist | null {
  const { draft, shelf } = useStores();
  const draftPlaylist = useStore(draft, ({ playlist }) =>
    playlist?.id === playlistId ? playlist : null,
  );
  const savedPlaylist = useStore(shelf, ({ playlists }) =>
    playlistId && Object.hasOwn(playlists, playlistId)
      ? playlists[playlistId]
      : null,
  );
  return draftPlaylist ?? savedPlaylist;
}
