import { readdir } from 'node:fs/promises';

/** Returns the sorted base names of all files below `directory`. */
export async function listMediaFiles(directory: string) {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => entry.name)
    .sort();
}
