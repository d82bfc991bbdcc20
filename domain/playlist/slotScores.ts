/** Scores from 0 to 1 that depend on a song's slot or on the other tracks. */
import type { Song } from '../../model/song';
import type { FavouredArtist } from '../../model/tuning';
import { countValues } from '../math/countValues';
import { scaleToUnitRange } from '../math/scaleToUnitRange';
import { ARTIST_SPACING, type PlaylistDraft } from './PlaylistDraft';

/** A song that overshoots its boundary by this much scores 0. */
const MAX_OVERSHOOT_S = 180;
/** Many songs are at least this long. */
const REGULAR_DURATION_S = 160;
/** A time this short holds only a fragment of a song. */
const FRAGMENT_DURATION_S = 60;
const MAX_TURN_LENGTH = 3;
/** The number of earlier tracks in which a style can be overused. */
export const STYLE_WINDOW_LENGTH = 8;

/** Prefers a song that ends just past the boundary, or a regular song that leaves room for another. */
export function scoreBoundaryFit(
  durationS: number,
  remainingS: number,
): number {
  if (durationS >= remainingS) {
    return scaleToUnitRange(durationS - remainingS, MAX_OVERSHOOT_S, 0);
  }
  const shorterPartS = Math.min(durationS, remainingS - durationS);
  return scaleToUnitRange(
    shorterPartS,
    FRAGMENT_DURATION_S,
    REGULAR_DURATION_S,
  );
}

/** The returned function prefers the previous track's style for a turn of a few tracks, and then the least used one. */
export function createStyleTurnScorer(
  earlierStyles: (string | undefined)[],
): (style: string | undefined) => number {
  const useCountByStyle = countValues(earlierStyles);
  const previousStyle = earlierStyles.at(-1);
  return style => {
    if (style === undefined) {
      return 0;
    }
    const useCount = useCountByStyle.get(style) ?? 0;
    const allowance = style === previousStyle ? MAX_TURN_LENGTH - 1 : 0;
    return scaleToUnitRange(useCount - allowance, STYLE_WINDOW_LENGTH, -1);
  };
}

/** Returns the favoured artists that are below their target fraction. A weight of 1 is the most that the spacing allows. */
export function findUnderusedArtistIds(
  artists: FavouredArtist[],
  draft: PlaylistDraft,
): string[] {
  const maxTrackCount = (draft.tracks.length + 1) / (ARTIST_SPACING + 1);
  return artists
    .filter(
      ({ id, weight }) => draft.countArtistTracks(id) < weight * maxTrackCount,
    )
    .map(({ id }) => id);
}

/** Returns 1 for a main artist that has no track yet, and less for each track that it has. */
export function scoreArtistVariety(song: Song, draft: PlaylistDraft): number {
  return 1 / (1 + draft.countArtistTracks(song.artistIds[0]));
}
