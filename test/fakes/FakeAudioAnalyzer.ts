import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';
import type { AudioAnalyzer } from '../../services/MusicServices';
import { readSongFile } from '../audio/songFile';

/** Analyses the files of `createSongFile`, in which each sample holds the tempo. */
export class FakeAudioAnalyzer implements AudioAnalyzer {
  /** The length of each input of `measureAudio`. */
  readonly measuredDurationsS: number[] = [];

  decodeAudio = async (audio: ArrayBuffer) => {
    const { bpm, durationS } = readSongFile(audio);
    return [new Float32Array(durationS * ANALYSIS_SAMPLE_RATE_HZ).fill(bpm)];
  };

  measureAudio = async ([samples]: Float32Array[]) => {
    const durationS = samples.length / ANALYSIS_SAMPLE_RATE_HZ;
    this.measuredDurationsS.push(durationS);
    const [bpm] = samples;
    return { tempo: bpm ? createEstimate(bpm, durationS) : null, energy: 0.7 };
  };
}

function createEstimate(bpm: number, durationS: number) {
  const beatCount = Math.floor((durationS * bpm) / 60);
  return {
    bpm,
    alternateBpm: bpm / 2,
    isOctaveUncertain: false,
    confidence: 1,
    verified: true,
    beatTimesS: Array.from({ length: beatCount }, (_, i) => (i * 60) / bpm),
    firstBeatS: 0,
    steadiness: 1,
    beatDivision: 2 as const,
    durationS,
  };
}
