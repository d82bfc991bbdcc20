import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Track } from '../model/track';
import { resolveUrl } from '../services/api/resolveUrl';
import { useServices } from '../services/ServicesContext';
import { useDeviceCover } from '../stores/music/deviceMusicQueries';
import { getGeneratedCover } from './coverPatterns';
import { findProminentColor } from './findProminentColor';

/**
 * Returns the colour of the cover that CoverArt shows for `track`, and the previous colour while artwork loads.
 * Returns null without a track, and for greyscale artwork.
 */
export function useCoverColor(track?: Track | null): string | null {
  const { api, loadThumbnail } = useServices();
  const deviceCoverUri = useDeviceCover(track?.songId ?? '');
  const uri = track?.artUrl
    ? resolveUrl(api.serverUrl, track.artUrl)
    : deviceCoverUri;
  const generatedColor = track
    ? getGeneratedCover(track.songId).palette.background
    : null;
  const { data = null, isError } = useQuery({
    // A data URI is too long for a key, which is hashed on every render.
    queryKey: ['coverColor', track?.songId, uri !== null],
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    async queryFn() {
      return uri === null
        ? generatedColor
        : findProminentColor(await loadThumbnail(uri));
    },
  });
  return isError ? generatedColor : data;
}
