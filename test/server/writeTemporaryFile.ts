import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file that is deleted when the current test ends, and returns its path. */
export async function writeTemporaryFile(
  fileName: string,
  content: string | Uint8Array,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'instep-file-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
