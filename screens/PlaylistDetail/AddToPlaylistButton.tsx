import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import type { Song } from '../../model/song';
import { useStores } from '../../stores/StoresContext';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';

/** Renders nothing while the user has no playlist. */
export function AddToPlaylistButton({
  song,
}: {
  song: Song;
}): ReactElement | null {
  const { draft, shelf } = useStores();
  const draftPlaylist = useStore(draft, state => state.playlist);
  const savedPlaylists = useStore(shelf, state => state.playlists);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const playlists = [draftPlaylist, ...Object.values(savedPlaylists)].filter(
    playlist => playlist !== null,
  );
  if (playlists.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        grow
        icon="playlist-plus"
        label="Add to a playlist"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddToPlaylistSheet
          song={song}
          playlists={playlists}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
