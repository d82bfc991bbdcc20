import { Buffer } from 'buffer';
import { getFSInfo, read } from 'react-native-fs';
import { createNoSpaceError } from '../services/DownloadFiles';

/** No file is started with less free space, so that playlists and settings can still be saved. */
const MIN_FREE_BYTES = 200 * 1024 * 1024;

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function readFileRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  // For a `length` of 0, `read` returns the rest of the file on iOS.
  if (length <= 0) {
    return new Uint8Array();
  }
  return Buffer.from(await read(path, length, offset, 'base64'), 'base64');
}

export async function requireFreeSpace(): Promise<void> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < MIN_FREE_BYTES) {
    throw createNoSpaceError();
  }
}
