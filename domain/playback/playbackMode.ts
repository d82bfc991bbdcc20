import type { PublicPlaylist } from '../../model/playlist';
import { getSegments } from '../playlist/TempoTarget';
import type { FindSource } from './audioSource';

/**
 * - `sequence`: each song that has audio plays to its end.
 * - `segmentClock`: the section clock decides which songs play, and the click replaces missing audio.
 * - `clickOnly`: the section clock and the click, without music.
 * - `coach`: the section clock and its cues, over another app's music.
 */
export const PLAYBACK_MODES = [
  'sequence',
  'segmentClock',
  'clickOnly',
  'coach',
] as const;
export type PlaybackMode = (typeof PLAYBACK_MODES)[number];

export function hasSongs(mode: PlaybackMode | null): boolean {
  return mode === 'sequence' || mode === 'segmentClock';
}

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
