import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { ShortageDiagnosis } from '../domain/playlist/diagnoseShortage';
import { listRatedItems } from '../domain/taste/UserTaste';
import type { Playlist } from '../model/playlist';
import { CATALOG_QUERY_KEY } from './catalogQueryKey';
import { useStores } from './StoresContext';

export function useShortageDiagnosis(
  playlist: Playlist,
): UseQueryResult<ShortageDiagnosis | null> {
  const { playlistGenerator, taste } = useStores();
  const blockCount = useStore(
    taste,
    ({ songRatings, artistRatings }) =>
      listRatedItems(songRatings, 'blocked').length +
      listRatedItems(artistRatings, 'blocked').length,
  );
  const { id, tuning, tracks } = playlist;
  const songIds = tracks.map(({ songId }) => songId);
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'shortage', id, tuning, songIds, blockCount],
    queryFn: ({ signal }) =>
      playlistGenerator.diagnoseShortage(playlist, signal),
  });
}
