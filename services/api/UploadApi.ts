import {
  uploadListSchema,
  uploadSchema,
  type Upload,
  type UploadList,
} from '../../model/upload';
import type { HttpTransport } from './HttpTransport';
import {
  postAudioFile,
  type AudioFile,
  type TransferOptions,
} from './postAudioFile';

export interface UploadApi {
  listUploads(): Promise<UploadList>;
  /** `bpm` replaces the measured tempo. A file that the user already has returns that upload. */
  createUpload(
    file: AudioFile,
    options: TransferOptions & { bpm?: number },
  ): Promise<Upload>;
  correctBpm(songId: string, bpm: number): Promise<Upload>;
  deleteUpload(songId: string): Promise<void>;
}

export function createHttpUploadApi(transport: HttpTransport): UploadApi {
  return {
    listUploads: () =>
      transport.requestJson(uploadListSchema, { url: '/uploads' }),
    createUpload: (file, { bpm, ...options }) =>
      postAudioFile(transport, uploadSchema, {
        url: '/uploads',
        params: { bpm },
        file,
        ...options,
      }),
    correctBpm: (songId, bpm) =>
      transport.requestJson(uploadSchema, {
        method: 'PATCH',
        url: `/uploads/${songId}`,
        data: { bpm },
      }),
    deleteUpload: songId =>
      transport.sendRequest({ method: 'DELETE', url: `/uploads/${songId}` }),
  };
}
