import { useMemo } from 'react';
import { useStore } from 'zustand';
import { filterFittingSongs } from '../domain/playlist/addSongs';
import { listLikedSongs } from '../domain/taste/UserTaste';
import type { Playlist } from '../model/playlist';
import type { Song } from '../model/song';
import { useSongs } from './catalogQueries';
import { useStores } from './StoresContext';

const MAX_SONG_COUNT = 20;

/** Returns the newest liked songs that fit `playlist` and are not in it; none while they load or after an error. */
export function useFittingLikedSongs(playlist: Playlist): Song[] {
  const taste = useStore(useStores().taste);
  const songIds = useMemo(
    () =>
      filterFittingSongs(playlist, listLikedSongs(taste))
        .slice(0, MAX_SONG_COUNT)
        .map(({ id }) => id),
    [playlist, taste],
  );
  // A song can have been measured again since it was liked.
  return filterFittingSongs(playlist, useSongs(songIds).data ?? []);
}
