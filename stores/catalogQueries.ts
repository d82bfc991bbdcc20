import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createSongCountRequest } from '../domain/playlist/generationRequests';
import type { SongCountResponse } from '../model/generation';
import type { Genre } from '../model/genre';
import type { PlaylistTarget } from '../model/playlist';
import type { Artist, Song } from '../model/song';
import type { Tuning } from '../model/tuning';
import { useServices } from '../services/ServicesContext';
import { useStores } from './StoresContext';
import { useDebouncedValue } from './useDebouncedValue';

/** The first element of the key of every query whose result changes with the user's uploads. */
export const CATALOG_QUERY_KEY = 'catalog';

export function useSongSearch(text: string): UseQueryResult<Song[]> {
  const { api } = useServices();
  return useSearch('songs', text, api.catalog.searchSongs);
}

export function useArtistSearch(text: string): UseQueryResult<Artist[]> {
  const { api } = useServices();
  return useSearch('artists', text, api.catalog.searchArtists);
}

export function useGenres(): UseQueryResult<Genre[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'genres'],
    queryFn: () => api.catalog.listGenres(),
  });
}

/** Sends no request for blank `text`, and keeps the previous results while the next ones load. */
function useSearch<Result>(
  searchName: string,
  text: string,
  searchCatalog: (query: string, signal: AbortSignal) => Promise<Result[]>,
): UseQueryResult<Result[]> {
  const query = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'search', searchName, query],
    queryFn: ({ signal }) => searchCatalog(query, signal),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
}

/** Omits the songs that no longer exist. */
export function useSongs(songIds: string[]): UseQueryResult<Song[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'songs', songIds],
    queryFn: () => api.catalog.getSongs(songIds),
    enabled: songIds.length > 0,
    placeholderData: keepPreviousData,
  });
}

export function useFittingSongCount(
  target: PlaylistTarget | null,
  tuning: Tuning,
): UseQueryResult<SongCountResponse> {
  const { api } = useServices();
  const debouncedTarget = useDebouncedValue(target);
  const debouncedTuning = useDebouncedValue(tuning);
  const taste = useStore(useStores().taste);
  const request = useMemo(
    () => createSongCountRequest(debouncedTarget, debouncedTuning, taste),
    [debouncedTarget, debouncedTuning, taste],
  );
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'songCount', request],
    queryFn: ({ signal }) => api.generation.countFittingSongs(request, signal),
    placeholderData: keepPreviousData,
  });
}
