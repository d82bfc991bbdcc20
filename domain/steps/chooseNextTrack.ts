import type { Track } from '../../model/track';

/** A song within this fraction of the tempo sounds natural, and can follow further in both directions. */
const MAX_PREFERRED_STRETCH = 0.03;
/** A new choice costs a download and a decode, so a smaller gain keeps the planned song. */
const MIN_STRETCH_REDUCTION = 0.01;

/**
 * Returns the first of `upcomingTracks`, which must not be empty, that suits `tempoBpm`. Without
 * one, returns the nearest of those and the other tracks.
 */
export function chooseNextTrack(
  tempoBpm: number,
  upcomingTracks: Track[],
  listOtherTracks: () => Track[],
): Track {
  const getStretch = (track: Track): number =>
    Math.abs(tempoBpm / track.matchedBpm - 1);
  const isSuitable = (track: Track): boolean =>
    getStretch(track) <= MAX_PREFERRED_STRETCH;

  const suitableTrack = upcomingTracks.find(isSuitable);
  if (suitableTrack) {
    return suitableTrack;
  }
  const [plannedTrack] = upcomingTracks;
  const [nearestTrack] = [...upcomingTracks, ...listOtherTracks()].sort(
    (first, second) => getStretch(first) - getStretch(second),
  );
  const stretchReduction = getStretch(plannedTrack) - getStretch(nearestTrack);
  return stretchReduction >= MIN_STRETCH_REDUCTION
    ? nearestTrack
    : plannedTrack;
}
