import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { findReadySongs } from '../domain/music/convertToSong';
import { createSongCountRequest } from '../domain/playlist/generationRequests';
import { isDeviceSongId } from '../domain/song/songOrigin';
import type { SongCountResponse } from '../model/generation';
import { getGenres, type Genre } from '../model/genre';
import type { PlaylistTarget } from '../model/playlist';
import type { Artist, Song } from '../model/song';
import type { Tuning } from '../model/tuning';
import { useServices } from '../services/ServicesContext';
import { CATALOG_QUERY_KEY } from './catalogQueryKey';
import { useStores } from './StoresContext';
import { useDebouncedValue } from './useDebouncedValue';

export function useSongSearch(text: string): UseQueryResult<Song[]> {
  const { api } = useServices();
  return useSearch('songs', text, api.catalog.searchSongs);
}

export function useArtistSearch(text: string): UseQueryResult<Artist[]> {
  const { api } = useServices();
  return useSearch('artists', text, api.catalog.searchArtists);
}

export function useGenres(deviceSongsOnly = false): UseQueryResult<Genre[]> {
  const { api } = useServices();
  const { deviceMusic } = useStores();

  async function listDeviceGenres(): Promise<Genre[]> {
    await deviceMusic.getState().loadLibrary();
    return getGenres(deviceMusic.getState().songs.flatMap(song => song.genres));
  }

  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'genres', deviceSongsOnly],
    queryFn: () =>
      deviceSongsOnly ? listDeviceGenres() : api.catalog.listGenres(),
  });
}

/** Sends no request for blank `text`, and keeps the previous results while the next ones load. */
export function useSearch<Result>(
  searchName: string,
  text: string,
  runSearch: (query: string, signal: AbortSignal) => Promise<Result[]>,
): UseQueryResult<Result[]> {
  const query = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'search', searchName, query],
    queryFn: ({ signal }) => runSearch(query, signal),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
}

/** Omits the songs that no longer exist. */
export function useSongs(songIds: string[]): UseQueryResult<Song[]> {
  const { api } = useServices();
  const { loadLibrary, getSong } = useStores().deviceMusic.getState();

  async function findSongs(): Promise<Song[]> {
    const serverIds = songIds.filter(id => !isDeviceSongId(id));
    const deviceIds = songIds.filter(isDeviceSongId);
    if (deviceIds.length > 0) {
      await loadLibrary();
    }
    const serverSongs =
      serverIds.length > 0 ? await api.catalog.getSongs(serverIds) : [];
    return [...serverSongs, ...findReadySongs(deviceIds, getSong)];
  }

  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'songs', songIds],
    queryFn: findSongs,
    enabled: songIds.length > 0,
    placeholderData: keepPreviousData,
  });
}

export function useFittingSongCount(
  target: PlaylistTarget | null,
  tuning: Tuning,
): UseQueryResult<SongCountResponse> {
  const { playlistGenerator } = useStores();
  const debouncedTarget = useDebouncedValue(target);
  const debouncedTuning = useDebouncedValue(tuning);
  const taste = useStore(useStores().taste);
  const request = useMemo(
    () => createSongCountRequest(debouncedTarget, debouncedTuning, taste),
    [debouncedTarget, debouncedTuning, taste],
  );
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'songCount', request],
    queryFn: ({ signal }) =>
      playlistGenerator.api.countFittingSongs(request, signal),
    placeholderData: keepPreviousData,
  });
}
