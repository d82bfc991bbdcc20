import type { DeviceFile } from '../../model/deviceSong';
import { createMemoryFile } from '../../model/readableFile';
import type { MusicFiles, ScanLocation } from '../../services/MusicServices';

/** A file system in memory. */
export class FakeMusicFiles implements MusicFiles {
  scanLocation: ScanLocation | null = 'sharedStorage';
  /** The user's own files, by path. */
  readonly ownFiles = new Map<string, Uint8Array>();
  readonly copies = new Map<string, Uint8Array>();
  /** What the picker returns next, by name. */
  pickedFiles: Record<string, Uint8Array> = {};
  isStorageFull = false;
  private copyCount = 0;

  pickFiles = async () =>
    Object.entries(this.pickedFiles).map(([name, bytes]) => ({
      saveCopy: async () => this.saveCopy(name, bytes),
    }));

  listCopies = async () => listFiles(this.copies, true);

  scanFiles = async () => listFiles(this.ownFiles, false);

  openFile = (file: DeviceFile) =>
    createMemoryFile(file.name, this.getBytes(file) ?? new Uint8Array());

  readAudio = async (file: DeviceFile) => {
    const bytes = this.getBytes(file);
    return bytes ? Uint8Array.from(bytes).buffer : null;
  };

  deleteCopy = async ({ path }: DeviceFile) => {
    this.copies.delete(path);
  };

  private saveCopy(name: string, bytes: Uint8Array) {
    if (this.isStorageFull) {
      throw new Error('ENOSPC');
    }
    this.copyCount += 1;
    const path = `${this.copyCount}/${name}`;
    this.copies.set(path, bytes);
    return { path, name, sizeBytes: bytes.length, isCopy: true };
  }

  private getBytes({ path, isCopy }: DeviceFile) {
    return (isCopy ? this.copies : this.ownFiles).get(path);
  }
}

function listFiles(files: Map<string, Uint8Array>, isCopy: boolean) {
  return [...files].map(([path, bytes]) => ({
    path,
    name: path.slice(path.lastIndexOf('/') + 1),
    sizeBytes: bytes.length,
    isCopy,
  }));
}
