/** Runs in Hermes, so it imports neither Node nor react-native. */
import { Buffer } from 'buffer';
import { readDeviceSong } from '../../domain/music/readDeviceSong';
import { createMemoryFile } from '../../model/readableFile';

export function readSongs(files: { name: string; base64: string }[]) {
  return Promise.all(
    files.map(({ name, base64 }) => {
      const bytes = Buffer.from(base64, 'base64');
      return readDeviceSong(
        { path: name, name, sizeBytes: bytes.length, isCopy: false },
        createMemoryFile(name, bytes),
      );
    }),
  );
}
