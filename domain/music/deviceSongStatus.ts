import type { DeviceSong } from '../../model/deviceSong';
import { hasEligibleDuration } from '../song/playlistEligibility';

/** A song that can be played and matched to a target. */
export type ReadySong = DeviceSong & { bpm: number };

export function isReadySong(song: DeviceSong): song is ReadySong {
  return song.problem === null && song.bpm !== null;
}

export function needsAnalysis(song: DeviceSong): boolean {
  return song.problem === null && song.measurement === null;
}

export function hasVerifiedTempo({
  bpmSource,
  measurement,
}: DeviceSong): boolean {
  return bpmSource === 'user' || (measurement?.verified ?? false);
}

/** The content filter does not apply to the user's own music. */
export function isEligibleSong(song: DeviceSong): song is ReadySong {
  return isReadySong(song) && hasEligibleDuration(song);
}

/** A scan would add a song again whose own file still exists. */
export function isRemovableSong({ file, problem }: DeviceSong): boolean {
  return file.isCopy || problem === 'missing';
}
