import {
  uploadListSchema,
  uploadSchema,
  type Upload,
  type UploadCorrection,
  type UploadList,
} from '../../model/upload';
import type { HttpTransport } from './HttpTransport';
import {
  postAudioFile,
  type UploadableFile,
  type TransferOptions,
} from './postAudioFile';

export interface UploadApi {
  listUploads(): Promise<UploadList>;
  /** `bpm` replaces the measured tempo. A file that the user already has returns that upload. */
  createUpload(
    file: UploadableFile,
    options: TransferOptions & { bpm?: number },
  ): Promise<Upload>;
  correctUpload(songId: string, correction: UploadCorrection): Promise<Upload>;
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
    correctUpload: (songId, correction) =>
      transport.requestJson(uploadSchema, {
        method: 'PATCH',
        url: `/uploads/${songId}`,
        data: correction,
      }),
    deleteUpload: songId =>
      transport.sendRequest({ method: 'DELETE', url: `/uploads/${songId}` }),
  };
}
