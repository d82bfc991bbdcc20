import type { z } from 'zod';
import type { PickedFile } from '../FilePicker';
import type { HttpTransport } from './HttpTransport';

/** Covers the wait in the server's queue and the analysis. */
const ANALYSIS_TIMEOUT_MS = 120_000;
/** 400 kbit/s, the uplink of a weak mobile connection. */
const MIN_UPLOAD_BYTES_PER_MS = 50;

export type UploadableFile = Omit<PickedFile, 'readBytes'>;

export interface TransferOptions {
  signal: AbortSignal;
  /** `fraction` is 1 from the last byte sent until the response. */
  onProgress(fraction: number): void;
}

interface AudioRequest extends TransferOptions {
  url: string;
  file: UploadableFile;
  params?: object;
}

/** Sends `file` as a multipart body, with a timeout that grows with its size. */
export async function postAudioFile<Schema extends z.ZodType>(
  transport: HttpTransport,
  schema: Schema,
  { file, onProgress, ...request }: AudioRequest,
): Promise<z.output<Schema>> {
  const formData = new FormData();
  await file.appendToFormData(formData, 'file');
  return transport.requestJson(schema, {
    ...request,
    method: 'POST',
    data: formData,
    timeout:
      ANALYSIS_TIMEOUT_MS + Math.ceil(file.sizeBytes / MIN_UPLOAD_BYTES_PER_MS),
    onUploadProgress: ({ loaded, total = file.sizeBytes }) =>
      onProgress(Math.min(1, loaded / total)),
  });
}
