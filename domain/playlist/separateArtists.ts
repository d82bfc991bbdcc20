import type { Track } from '../../model/track';
import { ARTIST_SPACING } from './PlaylistDraft';

/**
 * Delays each track that follows another by its artist too closely, as far as its segment allows.
 * Pinned tracks are exempt from the spacing.
 */
export function separateArtists(tracks: Track[]): Track[] {
  const remainingTracks = [...tracks];
  const orderedTracks: Track[] = [];
  while (remainingTracks.length > 0) {
    const [{ segmentRef }] = remainingTracks;
    const nearbyArtistIds = orderedTracks
      .slice(-ARTIST_SPACING)
      .flatMap(getSpacedArtistIds);
    const index = remainingTracks.findIndex(
      track =>
        track.segmentRef === segmentRef &&
        !getSpacedArtistIds(track).some(id => nearbyArtistIds.includes(id)),
    );
    orderedTracks.push(...remainingTracks.splice(Math.max(index, 0), 1));
  }
  return orderedTracks;
}

function getSpacedArtistIds({ isPinned, artistIds }: Track): string[] {
  return isPinned ? [] : artistIds;
}
