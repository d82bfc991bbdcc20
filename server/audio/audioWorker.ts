/** The entry of a worker thread. Decoding and analysis are synchronous, so they run only here. */
import { estimateTempo } from '../../domain/analysis/estimateTempo';
import {
  CLIP_DURATION_S,
  NO_STEADY_BEAT_MESSAGE,
  type TempoAnalysis,
} from '../../model/bpm';
import { ApiError, type ErrorCode } from '../../model/errors';
import { readAudioFile } from './decoding/AudioFile';
import { decodeClip, decodeTrack } from './decoding/decodeAudio';
import {
  CLIP_DENSITY,
  createFingerprint,
} from './fingerprint/createFingerprint';
import type { Fingerprint } from './fingerprint/Fingerprint';
import { findSpectralPeaks } from './fingerprint/spectralPeaks';
import { runSimdFft } from './signal/runSimdFft';
import {
  prepareSong,
  type PreparedSong,
  type SongRequest,
} from './songs/prepareSong';

/** A longer clip would raise the score of a wrong song above the calibrated range. */
const MAX_CLIP_DURATION_S = CLIP_DURATION_S + 2;

interface ClipAnalysis {
  tempo: TempoAnalysis | null;
  fingerprint: Fingerprint;
}

export interface AudioJobs {
  analyzeTrack: { input: string; output: TempoAnalysis };
  analyzeClip: { input: string; output: ClipAnalysis };
  prepareSong: { input: SongRequest; output: PreparedSong };
}
export type JobName = keyof AudioJobs;

export interface Job<Name extends JobName> {
  name: Name;
  input: AudioJobs[Name]['input'];
}

/** An ApiError is returned as data, because structured cloning drops its class and code. */
export type JobResult<Name extends JobName> =
  | { output: AudioJobs[Name]['output'] }
  | { error: { code: ErrorCode; message: string } };

const JOB_HANDLERS: {
  [Name in JobName]: (
    input: AudioJobs[Name]['input'],
  ) => Promise<AudioJobs[Name]['output']>;
} = { analyzeTrack, analyzeClip, prepareSong };

export async function handleJob<Name extends JobName>({
  name,
  input,
}: Job<Name>): Promise<JobResult<Name>> {
  try {
    return { output: await JOB_HANDLERS[name](input) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: { code: error.code, message: error.message } };
    }
    throw error;
  }
}

async function analyzeTrack(filePath: string): Promise<TempoAnalysis> {
  const analysis = estimateTempo(
    await decodeTrack(await readAudioFile(filePath)),
    runSimdFft,
  );
  if (!analysis) {
    throw new ApiError('no_steady_beat', NO_STEADY_BEAT_MESSAGE);
  }
  return analysis;
}

async function analyzeClip(filePath: string): Promise<ClipAnalysis> {
  const samples = await decodeClip(
    await readAudioFile(filePath),
    MAX_CLIP_DURATION_S,
  );
  const tempo = estimateTempo(samples, runSimdFft);
  return {
    // An identification has no confidence field, so it omits a tempo whose confidence is 0.
    tempo: tempo?.confidence === 0 ? null : tempo,
    fingerprint: createFingerprint(findSpectralPeaks(samples), CLIP_DENSITY),
  };
}
