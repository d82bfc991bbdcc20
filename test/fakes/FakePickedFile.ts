import type { PickedFile } from '../../services/FilePicker';

/** A zero-filled file that records its disposal. */
export class FakePickedFile implements PickedFile {
  isDisposed = false;

  constructor(
    readonly name = 'track.mp3',
    readonly sizeBytes = 1000,
  ) {}

  readBytes = async (_offset: number, length: number) => new Uint8Array(length);

  appendToFormData = async (formData: FormData, fieldName: string) =>
    formData.append(fieldName, this.name);

  dispose = async () => {
    this.isDisposed = true;
  };
}
