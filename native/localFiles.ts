import { Buffer } from 'buffer';
import { read } from 'react-native-fs';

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
