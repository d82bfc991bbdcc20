import {
  identificationSchema,
  tempoAnalysisSchema,
  type Identification,
  type TempoAnalysis,
} from '../../model/bpm';
import type { HttpTransport } from './HttpTransport';
import {
  postAudioFile,
  type AudioFile,
  type TransferOptions,
} from './postAudioFile';

export interface BpmApi {
  analyzeTrack(
    file: AudioFile,
    options: TransferOptions,
  ): Promise<TempoAnalysis>;
  identifyClip(
    file: AudioFile,
    options: TransferOptions,
  ): Promise<Identification>;
}

export function createHttpBpmApi(transport: HttpTransport): BpmApi {
  return {
    analyzeTrack: (file, options) =>
      postAudioFile(transport, tempoAnalysisSchema, {
        url: '/bpm/analyse',
        file,
        ...options,
      }),
    identifyClip: (file, options) =>
      postAudioFile(transport, identificationSchema, {
        url: '/bpm/identify',
        file,
        ...options,
      }),
  };
}
