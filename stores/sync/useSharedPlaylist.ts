import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicPlaylist } from '../../model/playlist';
import { useServices } from '../../services/ServicesContext';

export function useSharedPlaylist(
  shareId: string,
): UseQueryResult<PublicPlaylist> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['sharedPlaylist', shareId],
    queryFn: () => api.share.getSharedPlaylist(shareId),
    // The link may be revoked before it is opened again.
    gcTime: 0,
  });
}
