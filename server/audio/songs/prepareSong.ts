import { estimateEnergy } from '../../../domain/analysis/estimateEnergy';
import { estimateTempo } from '../../../domain/analysis/estimateTempo';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../../domain/signal/sampleRate';
import {
  correctTempo,
  type SongTempo,
} from '../../../domain/tempo/correctTempo';
import { NO_STEADY_BEAT_MESSAGE } from '../../../model/bpm';
import { ApiError } from '../../../model/errors';
import type { MediaFile } from '../../media/MediaStore';
import { readAudioFile, type AudioFile } from '../decoding/AudioFile';
import { decodeTrack } from '../decoding/decodeAudio';
import {
  createFingerprint,
  SONG_DENSITY,
} from '../fingerprint/createFingerprint';
import type { Fingerprint } from '../fingerprint/Fingerprint';
import { findSpectralPeaks } from '../fingerprint/spectralPeaks';
import { runSimdFft } from '../signal/runSimdFft';
import { encodeMp3 } from './encodeMp3';
import { getPreviewRange, PREVIEW_FILE_NAME } from './preview';
import { readTags, type Tags } from './readTags';
import {
  createTempoMeasurement,
  getSongTempo,
  type TempoMeasurement,
} from './TempoMeasurement';

const PREVIEW_FADE_S = 0.3;

export interface SongRequest {
  filePath: string;
  includesFullLength: boolean;
  includesCover: boolean;
  /** Replaces the measured tempo. */
  bpm?: number;
}

/** Everything that is derived from an audio file before its song is stored. */
export interface PreparedSong {
  tags: Tags;
  tempo: SongTempo;
  /** Null for audio without a steady beat. */
  measurement: TempoMeasurement | null;
  durationS: number;
  energy: number;
  fingerprint: Fingerprint;
  preview: MediaFile;
  fullLength: MediaFile | null;
  cover: MediaFile | null;
}

export async function prepareSong({
  filePath,
  includesFullLength,
  includesCover,
  bpm,
}: SongRequest): Promise<PreparedSong> {
  const file = await readAudioFile(filePath);
  const samples = await decodeTrack(file);
  const durationS = samples.length / ANALYSIS_SAMPLE_RATE_HZ;
  const estimate = estimateTempo(samples, runSimdFft);
  const measurement = estimate && createTempoMeasurement(estimate);
  const tempo = determineTempo(measurement, bpm);
  const tags = await readTags(file);
  return {
    tags,
    tempo,
    measurement,
    durationS,
    energy: estimateEnergy(samples),
    fingerprint: createFingerprint(findSpectralPeaks(samples), SONG_DENSITY),
    preview: {
      name: PREVIEW_FILE_NAME,
      bytes: await encodeMp3(file, {
        ...getPreviewRange(durationS),
        fadeS: PREVIEW_FADE_S,
        bitrateKbps: 128,
      }),
    },
    fullLength: includesFullLength
      ? await createFullLengthFile(file, tags, durationS)
      : null,
    cover: includesCover ? tags.cover : null,
  };
}

function determineTempo(
  measurement: TempoMeasurement | null,
  statedBpm?: number,
): SongTempo {
  if (statedBpm !== undefined) {
    return correctTempo(measurement, statedBpm);
  }
  if (!measurement) {
    throw new ApiError('no_steady_beat', NO_STEADY_BEAT_MESSAGE);
  }
  return getSongTempo(measurement);
}

function isPlayableEverywhere(
  { format, isCutMp3 }: AudioFile,
  { isAac, hasVideo }: Tags,
): boolean {
  return (
    (format === 'mp3' && !isCutMp3) || (format === 'm4a' && isAac && !hasVideo)
  );
}

async function createFullLengthFile(
  file: AudioFile,
  tags: Tags,
  durationS: number,
): Promise<MediaFile> {
  if (isPlayableEverywhere(file, tags)) {
    return { name: `audio.${file.format}`, bytes: file.bytes };
  }
  return {
    name: 'audio.mp3',
    bytes: await encodeMp3(file, {
      startS: 0,
      endS: durationS,
      fadeS: 0,
      bitrateKbps: 192,
    }),
  };
}
