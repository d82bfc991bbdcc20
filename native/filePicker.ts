import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { stat, unlink } from 'react-native-fs';
import { FileReadError } from '../domain/files/FileReadError';
import type { FileKind, FilePicker, PickedFile } from '../services/FilePicker';
import { appendFilePart } from './appendFilePart';
import { readFileRange, toFilePath } from './localFiles';
import { subscribeToFileUrls } from './receivedFiles';

const PICKER_TYPES: Record<FileKind, string> = {
  // Neither platform has a registered type for FIT, GPX or TCX.
  activity: types.allFiles,
  audio: types.audio,
  // Providers report many different types for a .csv or .m3u file.
  library: types.allFiles,
};

export const filePicker: FilePicker = {
  async pickFiles({ kind, allowMultiple = false }) {
    const documents = await pickDocuments(kind, allowMultiple);
    return Promise.all(documents.map(createPickedFile));
  },
  subscribeToReceivedFiles: listener =>
    subscribeToFileUrls(url => listener(openReceivedFile(url))),
};

/** Copies the file at once, because the permission to read it is temporary. */
async function openReceivedFile(url: string): Promise<PickedFile> {
  try {
    return await createPickedFile({
      uri: url.split('#')[0],
      name: decodeURIComponent(url.slice(url.lastIndexOf('/') + 1)) || null,
      size: null,
      type: null,
    });
  } catch {
    throw new FileReadError('readFailed');
  }
}

/** Resolves to an empty array when the user cancels. */
export async function pickDocuments(
  kind: FileKind,
  allowMultiple: boolean,
): Promise<DocumentPickerResponse[]> {
  try {
    return await pick({
      type: PICKER_TYPES[kind],
      allowMultiSelection: allowMultiple,
    });
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

/** On Android, copies the document on first use, so that a file over a size limit is rejected without a copy. */
async function createPickedFile(
  document: Pick<DocumentPickerResponse, 'uri' | 'name' | 'size' | 'type'>,
): Promise<PickedFile> {
  const name = document.name ?? 'Untitled';
  let localUri: Promise<string> | null = null;
  const getLocalUri = (): Promise<string> =>
    (localUri ??= copyDocument(document.uri));
  const getLocalPath = async (): Promise<string> =>
    toFilePath(await getLocalUri());

  // iOS has already imported the document into a temporary directory, which it may clear while the
  // file waits in the upload queue. There, `keepLocalCopy` only moves the file.
  if (Platform.OS === 'ios') {
    await getLocalUri();
  }

  return {
    name,
    sizeBytes: document.size ?? (await stat(await getLocalPath())).size,
    readBytes: async (offset, length) =>
      readFileRange(await getLocalPath(), offset, length),
    async appendToFormData(formData, fieldName) {
      appendFilePart(formData, fieldName, {
        uri: await getLocalUri(),
        name,
        type: document.type ?? 'application/octet-stream',
      });
    },
    async dispose() {
      if (localUri) {
        // The system clears the caches directory, so a failure leaves no permanent file.
        await getLocalPath()
          .then(unlink)
          .catch(() => undefined);
      }
    },
  };
}

/** An Android content URI supports neither `stat` nor reads at an offset reliably. */
export async function copyDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}
