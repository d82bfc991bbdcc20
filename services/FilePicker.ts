import type { ReadableFile } from '../model/readableFile';
import type { Unsubscribe } from './ListenerSet';

export type FileKind = 'activity' | 'audio' | 'library';

export interface PickedFile extends ReadableFile {
  /** Adds the file to a multipart body without reading it into memory. */
  appendToFormData(formData: FormData, fieldName: string): Promise<void>;
  /** Deletes the app's temporary copy, if there is one. */
  dispose(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: {
    kind: FileKind;
    allowMultiple?: boolean;
  }): Promise<PickedFile[]>;
  /**
   * Calls `listener` for each file that another app shares with this one.
   * `pendingFile` rejects when the file cannot be copied.
   */
  subscribeToReceivedFiles(
    listener: (pendingFile: Promise<PickedFile>) => void,
  ): Unsubscribe;
}
