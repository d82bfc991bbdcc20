/** Toast messages. Each is derived from the tracks that an edit really added and removed. */
import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import {
  getAddedTracks,
  getRemovedTracks,
  hasReorderedTracks,
  type PlaylistEdit,
} from '../playlist/PlaylistEdit';
import { getTempoPlan, type TempoPlan } from '../playlist/TempoTarget';
import { subtractTracks } from '../playlist/trackDifferences';
import { formatCount } from './numbers';
import { truncateText } from './truncateText';

/** A message quotes up to three titles, and has to fit a toast. */
const MAX_QUOTED_TITLE_LENGTH = 28;

const REPAIR_PURPOSES: Record<TempoPlan['type'], string> = {
  steady: 'keep the length',
  shape: 'keep the curve',
  segments: 'fill the section',
};

export function describeRegeneration(edit: PlaylistEdit): string {
  const { tracks, shortfallS } = edit.after;
  if (shortfallS > 0) {
    return `Found only ${formatCount(tracks.length, 'song')}`;
  }
  const newCount = getAddedTracks(edit).length;
  if (newCount === 0) {
    return 'Picked the same songs again';
  }
  return newCount === tracks.length
    ? 'Picked new songs'
    : `Picked ${formatCount(newCount, 'new song')}`;
}

export function describeAddition(edit: PlaylistEdit): string {
  const message = `Added ${formatTracks(getAddedTracks(edit))}`;
  const removedTracks = getRemovedTracks(edit);
  return removedTracks.length === 0
    ? message
    : `${message} in place of ${formatTracks(removedTracks)}`;
}

export function describeRemoval(edit: PlaylistEdit): string {
  const message = `Removed ${formatTracks(getRemovedTracks(edit))}`;
  return hasReorderedTracks(edit)
    ? `${message}. Reordered to keep artists apart.`
    : message;
}

export function describeFill(edit: PlaylistEdit): string {
  return (
    describeChange(getAddedTracks(edit), getRemovedTracks(edit)) ??
    'No other songs fit'
  );
}

export function describeSegmentBpm(bpm: number, edit: PlaylistEdit): string {
  const addedCount = getAddedTracks(edit).length;
  return addedCount === 0
    ? `Kept the same songs at ${bpm} BPM`
    : `Picked ${formatCount(addedCount, 'song')} at ${bpm} BPM`;
}

/** `edit` is the fill that followed the action that `message` reports. */
export function describeRefill(message: string, edit: PlaylistEdit): string {
  return appendSideEffects(
    message,
    edit.after,
    getAddedTracks(edit),
    getRemovedTracks(edit),
  );
}

/** `songIds` are the songs that `edit` had to replace. */
export function describeReplacement(
  songIds: string[],
  edit: PlaylistEdit,
): string {
  const removedTracks = getRemovedTracks(edit);
  const addedTracks = getAddedTracks(edit);
  const tracks = removedTracks.filter(({ songId }) => songIds.includes(songId));
  if (tracks.length === 0) {
    return 'Those songs are no longer in the playlist';
  }
  if (addedTracks.length === 0) {
    return `Removed ${formatTracks(tracks)}. No other song fits.`;
  }
  const replacements = addedTracks.slice(0, tracks.length);
  return appendSideEffects(
    tracks.length > 1 && replacements.length === tracks.length
      ? `Replaced ${formatTracks(tracks)}`
      : `Replaced ${formatTracks(tracks)} with ${formatTracks(replacements)}`,
    edit.after,
    subtractTracks(addedTracks, replacements),
    subtractTracks(removedTracks, tracks),
  );
}

export function describeSimilarTracks(
  track: Track,
  edit: PlaylistEdit,
): string {
  const message = `Added ${formatCount(getAddedTracks(edit).length, 'song')} like ${formatTracks([track])}`;
  const removedTracks = getRemovedTracks(edit);
  return removedTracks.length === 0
    ? message
    : `Replaced ${formatTracks(removedTracks)} with more like ${formatTracks([track])}`;
}

/** Returns the quoted title of one track, or else "3 songs". */
export function formatTracks(tracks: Pick<Track, 'title'>[]): string {
  if (tracks.length !== 1) {
    return formatCount(tracks.length, 'song');
  }
  const [{ title }] = tracks;
  const shortTitle = truncateText(title, MAX_QUOTED_TITLE_LENGTH);
  return shortTitle === title ? `“${title}”` : `“${shortTitle.trimEnd()}…”`;
}

function appendSideEffects(
  message: string,
  playlist: Playlist,
  addedTracks: Track[],
  removedTracks: Track[],
): string {
  const change = describeChange(addedTracks, removedTracks);
  return change
    ? `${message}. ${change} to ${REPAIR_PURPOSES[getTempoPlan(playlist).type]}.`
    : message;
}

function describeChange(
  addedTracks: Track[],
  removedTracks: Track[],
): string | null {
  if (removedTracks.length === 0) {
    return addedTracks.length === 0
      ? null
      : `Added ${formatTracks(addedTracks)}`;
  }
  if (addedTracks.length === 0) {
    return `Removed ${formatTracks(removedTracks)}`;
  }
  return addedTracks.length === removedTracks.length
    ? `Replaced ${formatTracks(removedTracks)}`
    : `Replaced ${formatTracks(removedTracks)} with ${formatTracks(addedTracks)}`;
}
