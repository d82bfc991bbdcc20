import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  diagnoseShortage,
  type ShortageDiagnosis,
} from '../domain/playlist/diagnoseShortage';
import type { Playlist } from '../model/playlist';
import { CATALOG_QUERY_KEY } from './catalogQueries';
import { useStores } from './StoresContext';

export function useShortageDiagnosis(
  playlist: Playlist,
): UseQueryResult<ShortageDiagnosis | null> {
  const { playlistGenerator } = useStores();
  const { id, tuning, tracks } = playlist;
  const songIds = tracks.map(({ songId }) => songId);
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'shortage', id, tuning, songIds],
    queryFn: ({ signal }) =>
      diagnoseShortage(playlist, trialPlaylist =>
        playlistGenerator.reviseTracks(trialPlaylist, { type: 'fill' }, signal),
      ),
  });
}
