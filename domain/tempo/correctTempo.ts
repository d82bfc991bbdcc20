import type { Song } from '../../model/song';
import { findOctaveFactor } from './findOctaveFactor';

export type MeasuredTempo = Pick<
  Song,
  'bpm' | 'beatDivision' | 'firstBeatS' | 'previewFirstBeatS'
>;
export type SongTempo = MeasuredTempo & Pick<Song, 'verified'>;

/** Returns a song's tempo fields for a stated `bpm`, with whatever of `measured` holds at that tempo. */
export function correctTempo(
  measured: MeasuredTempo | null,
  bpm: number,
): SongTempo {
  const factor = measured && findOctaveFactor(measured.bpm, bpm);
  if (!measured || factor === null) {
    return {
      bpm,
      verified: true,
      beatDivision: null,
      firstBeatS: null,
      previewFirstBeatS: null,
    };
  }
  return {
    bpm,
    verified: true,
    beatDivision: factor === 1 ? measured.beatDivision : null,
    firstBeatS: measured.firstBeatS,
    previewFirstBeatS: measured.previewFirstBeatS,
  };
}
