import type { Track } from '../../model/track';
import { QUEUE_START_KEY, type TrackChoices } from './applyTrackChoices';
import type { FindSource } from './audioSource';
import type { QueueItem } from './createQueue';

/** The replacement of each removed song, by that song's id. Null when it has none. */
type Replacements = ReadonlyMap<string, Track | null>;

/** A replacement is a new, playable track at the index of a removed one. */
export function findReplacements(
  previousTracks: Track[],
  tracks: Track[],
  findSource: FindSource,
): Replacements {
  const previousSongIds = new Set(previousTracks.map(({ songId }) => songId));
  const songIds = new Set(tracks.map(({ songId }) => songId));
  const replacements = new Map<string, Track | null>();
  for (const [index, { songId }] of previousTracks.entries()) {
    if (!songIds.has(songId)) {
      const isReplaced =
        tracks.length === previousTracks.length &&
        !previousSongIds.has(tracks[index].songId) &&
        Boolean(findSource(tracks[index]));
      replacements.set(songId, isReplaced ? tracks[index] : null);
    }
  }
  return replacements;
}

/**
 * Returns the choices that keep the order of `queue` after `replacements`. A choice is keyed by the
 * preceding song, so the removal of that song would return the chosen track to its playlist index.
 */
export function rebaseTrackChoices(
  choices: TrackChoices,
  queue: QueueItem[],
  replacements: Replacements,
): TrackChoices {
  if (replacements.size === 0) {
    return choices;
  }
  const chosenTracksById = new Map(
    [...choices.values()].map(track => [track.songId, track]),
  );
  const rebasedChoices = new Map<string, Track>();
  let previousKey = QUEUE_START_KEY;
  for (const songId of queue.flatMap(({ track }) => track?.songId ?? [])) {
    const replacement = replacements.get(songId);
    if (replacement === null) {
      continue;
    }
    const chosenTrack = chosenTracksById.get(songId);
    if (chosenTrack) {
      rebasedChoices.set(previousKey, replacement ?? chosenTrack);
    }
    previousKey = replacement?.songId ?? songId;
  }
  return rebasedChoices;
}
