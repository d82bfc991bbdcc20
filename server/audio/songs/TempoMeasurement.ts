import type { TempoEstimate } from '../../../domain/analysis/TempoEstimate';
import type { SongTempo } from '../../../domain/tempo/correctTempo';
import type { SongBeats } from '../../../model/beats';
import { getPreviewRange } from './preview';

/** What the analysis found in a song's audio. A stated tempo never changes it. */
export interface TempoMeasurement extends SongTempo, SongBeats {
  /** Null for a song of release 0.1 that has not been analysed again. */
  steadiness: number | null;
}

export function createTempoMeasurement(
  estimate: TempoEstimate,
): TempoMeasurement {
  const { bpm, verified, steadiness, beatDivision, firstBeatS, beatTimesS } =
    estimate;
  const { startS, endS } = getPreviewRange(estimate.durationS);
  const periodS = 60 / bpm;
  const skippedBeatCount = Math.ceil((startS - firstBeatS) / periodS);
  const previewTimesS = beatTimesS
    .filter(timeS => timeS >= startS && timeS < endS)
    .map(timeS => timeS - startS);
  return {
    bpm,
    verified,
    steadiness,
    beatDivision,
    firstBeatS,
    previewFirstBeatS: firstBeatS + skippedBeatCount * periodS - startS,
    fullBeats: { bpm, beatTimesS: beatTimesS.map(roundToMillisecond) },
    previewBeats: { bpm, beatTimesS: previewTimesS.map(roundToMillisecond) },
  };
}

/** Returns the tempo fields of a song without a stated tempo. */
export function getSongTempo({
  bpm,
  verified,
  beatDivision,
  firstBeatS,
  previewFirstBeatS,
}: TempoMeasurement): SongTempo {
  return { bpm, verified, beatDivision, firstBeatS, previewFirstBeatS };
}

function roundToMillisecond(timeS: number): number {
  return Math.round(timeS * 1000) / 1000;
}
