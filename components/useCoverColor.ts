import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Track } from '../model/track';
import { resolveUrl } from '../services/api/resolveUrl';
import { useServices } from '../services/ServicesContext';
import { useDeviceCover } from '../stores/music/deviceMusicQueries';
import { getGeneratedCover } from './coverPatterns';
import { findProminentColor } from './findProminentColor';

/**
 * Returns the colour of the cover that CoverArt shows for `track`, and the previous colour while artwork loads.
 * Returns null without a track, and for greyscale or unreadable artwork.
 */
export function useCoverColor(track?: Track | null): string | null {
  const { api, loadThumbnail } = useServices();
  const deviceCoverUri = useDeviceCover(track?.songId ?? '');
  const uri = track?.artUrl
    ? resolveUrl(api.serverUrl, track.artUrl)
    : deviceCoverUri;
  const { data = null } = useQuery({
    // A data URI is too long for a key, which is hashed on every render.
    queryKey: ['coverColor', track?.songId, uri !== null],
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    async queryFn() {
      if (uri !== null) {
        return findProminentColor(await loadThumbnail(uri));
      }
      return track ? getGeneratedCover(track.songId).palette.background : null;
    },
  });
  return data;
}
