import {
  MIN_VERIFIED_CONFIDENCE,
  type TempoAnalysis,
} from '../../../model/bpm';
import type { Song } from '../../../model/song';

/** 0.7 %, which covers rounding to a whole BPM. */
const SAME_GRID_OCTAVES = 0.01;

export type SongTempo = Pick<
  Song,
  'bpm' | 'verified' | 'firstBeatS' | 'previewFirstBeatS'
>;

export function createSongTempo(
  { bpm, confidence, firstBeatS }: TempoAnalysis,
  previewStartS: number,
): SongTempo {
  const periodS = 60 / bpm;
  const skippedBeatCount = Math.ceil((previewStartS - firstBeatS) / periodS);
  return {
    bpm,
    verified: confidence >= MIN_VERIFIED_CONFIDENCE,
    firstBeatS,
    previewFirstBeatS: firstBeatS + skippedBeatCount * periodS - previewStartS,
  };
}

/** Applies the owner's `bpm`. The beat offsets remain valid only for an octave of the earlier tempo. */
export function correctTempo(tempo: SongTempo | null, bpm: number): SongTempo {
  const isSameGrid = tempo !== null && isOctave(bpm / tempo.bpm);
  return {
    bpm,
    verified: true,
    firstBeatS: isSameGrid ? tempo.firstBeatS : null,
    previewFirstBeatS: isSameGrid ? tempo.previewFirstBeatS : null,
  };
}

function isOctave(ratio: number): boolean {
  const octaves = Math.log2(ratio);
  return Math.abs(octaves - Math.round(octaves)) <= SAME_GRID_OCTAVES;
}
