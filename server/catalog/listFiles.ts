import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/**
 * Returns each file in `inputPaths`, and the files below each directory whose base name matches
 * `namePattern`, in name order. Hidden files in a directory are ignored.
 */
export async function listFiles(
  inputPaths: string[],
  namePattern: RegExp,
): Promise<string[]> {
  const pathLists = await Promise.all(
    inputPaths.map(async inputPath =>
      (await stat(inputPath)).isDirectory()
        ? listDirectory(inputPath, namePattern)
        : [inputPath],
    ),
  );
  return [...new Set(pathLists.flat())];
}

export function matchesFileName(
  filePath: string,
  namePattern: RegExp,
): boolean {
  const name = path.basename(filePath);
  return namePattern.test(name) && !name.startsWith('.');
}

async function listDirectory(
  directory: string,
  namePattern: RegExp,
): Promise<string[]> {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(
      entry => !entry.isDirectory() && matchesFileName(entry.name, namePattern),
    )
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}
