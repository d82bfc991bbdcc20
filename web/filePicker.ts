import { AUDIO_FILE_EXTENSIONS } from '../model/bpm';
import type { FileKind, FilePicker, PickedFile } from '../services/FilePicker';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  // Safari on iOS disables files whose extension it does not know, such as .fit, when `accept` lists it.
  activity: '',
  audio: [
    'audio/*',
    ...AUDIO_FILE_EXTENSIONS.map(extension => `.${extension}`),
  ].join(','),
  library: '',
};

export const filePicker: FilePicker = {
  async pickFiles({ kind, allowMultiple = false }) {
    const files = await openFileDialog(kind, allowMultiple);
    return files.map(createPickedFile);
  },
  // A web page is not a share target.
  subscribeToReceivedFiles: () => () => undefined,
};

export function openFileDialog(
  kind: FileKind,
  allowMultiple: boolean,
): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.accept = ACCEPTED_TYPES[kind];
    input.multiple = allowMultiple;
    for (const eventName of ['change', 'cancel']) {
      input.addEventListener(eventName, () => {
        resolve(Array.from(input.files ?? []));
        input.remove();
      });
    }
    // Safari fires no event on a detached input.
    document.body.append(input);
    input.click();
  });
}

export function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    appendToFormData: async (formData, fieldName) =>
      formData.append(fieldName, file),
    dispose: async () => undefined,
  };
}
