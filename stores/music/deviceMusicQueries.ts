import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { convertToSong } from '../../domain/music/convertToSong';
import { isEligibleSong } from '../../domain/music/deviceSongStatus';
import {
  searchDeviceArtists,
  searchDeviceSongs,
} from '../../domain/music/searchDeviceSongs';
import { filterFittingSongs } from '../../domain/playlist/addSongs';
import { isDeviceSongId } from '../../domain/song/songOrigin';
import { waitForTimeout } from '../../domain/waitForTimeout';
import type { DeviceSong } from '../../model/deviceSong';
import type { Playlist } from '../../model/playlist';
import type { Artist, Song } from '../../model/song';
import { useServices } from '../../services/ServicesContext';
import { useSearch } from '../catalogQueries';
import { useStores } from '../StoresContext';

const MAX_SUGGESTION_COUNT = 20;
/** A row that scrolls past within this time reads no file. */
const COVER_DELAY_MS = 150;
/** A cover can take a megabyte. */
const COVER_CACHE_TIME_MS = 15_000;

export function useDeviceSongSearch(text: string): UseQueryResult<Song[]> {
  return useDeviceSearch('deviceSongs', text, searchDeviceSongs);
}

export function useDeviceArtistSearch(text: string): UseQueryResult<Artist[]> {
  return useDeviceSearch('deviceArtists', text, searchDeviceArtists);
}

function useDeviceSearch<Result>(
  searchName: string,
  text: string,
  searchLibrary: (songs: DeviceSong[], query: string) => Result[],
): UseQueryResult<Result[]> {
  const { deviceMusic } = useStores();
  return useSearch(searchName, text, async query => {
    await deviceMusic.getState().loadLibrary();
    return searchLibrary(deviceMusic.getState().songs, query);
  });
}

/** Returns the first loaded songs that fit `playlist` and are not in it. */
export function useFittingDeviceSongs(playlist: Playlist): Song[] {
  const songs = useStore(useStores().deviceMusic, state => state.songs);
  return useMemo(
    () =>
      filterFittingSongs(
        playlist,
        songs.filter(isEligibleSong).map(convertToSong),
      ).slice(0, MAX_SUGGESTION_COUNT),
    [playlist, songs],
  );
}

/** Returns the picture in a device song's file as a data URI. It is read when shown, and never stored. */
export function useDeviceCover(songId: string): string | null {
  const { musicFiles } = useServices();
  const { loadLibrary, getSong } = useStores().deviceMusic.getState();
  const { data = null } = useQuery({
    queryKey: ['deviceCover', songId],
    enabled: isDeviceSongId(songId),
    staleTime: Infinity,
    gcTime: COVER_CACHE_TIME_MS,
    async queryFn({ signal }) {
      await waitForTimeout(COVER_DELAY_MS);
      await loadLibrary();
      const song = getSong(songId);
      if (!song || signal.aborted) {
        return null;
      }
      const { readCoverUri } = await import('../../domain/music/readSongTags');
      return readCoverUri(musicFiles.openFile(song.file));
    },
  });
  return data;
}
