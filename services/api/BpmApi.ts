import { songBeatsSchema, type SongBeats } from '../../model/beats';
import {
  identificationSchema,
  tempoAnalysisSchema,
  type Identification,
  type TempoAnalysis,
} from '../../model/bpm';
import type { HttpTransport } from './HttpTransport';
import {
  postAudioFile,
  type UploadableFile,
  type TransferOptions,
} from './postAudioFile';

export interface BpmApi {
  analyzeTrack(
    file: UploadableFile,
    options: TransferOptions,
  ): Promise<TempoAnalysis>;
  identifyClip(
    file: UploadableFile,
    options: TransferOptions,
  ): Promise<Identification>;
  getBeats(songId: string, signal: AbortSignal): Promise<SongBeats>;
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
    getBeats: (songId, signal) =>
      transport.requestJson(songBeatsSchema, {
        url: `/songs/${songId}/beats`,
        signal,
      }),
  };
}
