import type { PublicPlaylist } from '../../model/playlist';
import { getSegments } from '../playlist/TempoTarget';
import type { FindSource } from './audioSource';

/**
 * - `sequence`: each song that has audio plays to its end.
 * - `segmentClock`: each track lasts its `playDurationS`, and the click replaces missing audio.
 * - `clickOnly`: the target tempo, without music.
 */
export type PlaybackMode = 'sequence' | 'segmentClock' | 'clickOnly';

export type AudioAvailability = 'full' | 'previews' | 'none';

/** Returns the best audio that any track has. */
export function getAudioAvailability(
  { tracks }: PublicPlaylist,
  findSource: FindSource,
): AudioAvailability {
  const sources = tracks.flatMap(track => findSource(track) ?? []);
  if (sources.length === 0) {
    return 'none';
  }
  return sources.every(({ isPreview }) => isPreview) ? 'previews' : 'full';
}

/** Returns null when the user must choose: no track has audio, or segments have only previews. */
export function getDefaultMode(
  playlist: PublicPlaylist,
  availability: AudioAvailability,
): PlaybackMode | null {
  if (getSegments(playlist)) {
    return availability === 'full' ? 'segmentClock' : null;
  }
  return availability === 'none' ? null : 'sequence';
}
