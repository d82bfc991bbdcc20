import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { convertStorageError } from './convertStorageError';

/** Identifies the files of one song. */
export interface MediaLocation {
  /** Null for a shared song. */
  ownerId: string | null;
  /** The SHA-256 of the source file. */
  contentHash: string;
}

export interface MediaFile {
  name: string;
  bytes: Uint8Array;
}

/** Audio and artwork files, shared by all server instances. */
export interface MediaStore {
  /** Returns the absolute path of the directory to serve the files from. */
  getDirectory(location: MediaLocation): string;
  /** Stores all of `files` or none. Throws `service_unavailable` when the storage is full. */
  saveFiles(location: MediaLocation, files: MediaFile[]): Promise<void>;
  deleteFiles(location: MediaLocation): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}

export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  function getUserDirectory(userId: string): string {
    return path.resolve(rootDirectory, 'users', userId);
  }

  function getDirectory({ ownerId, contentHash }: MediaLocation): string {
    // The prefix spreads a large catalogue over 256 directories.
    return ownerId
      ? path.join(getUserDirectory(ownerId), contentHash)
      : path.resolve(
          rootDirectory,
          'songs',
          contentHash.slice(0, 2),
          contentHash,
        );
  }

  return {
    getDirectory,
    saveFiles: (location, files) =>
      writeFiles(getDirectory(location), files).catch((error: unknown) => {
        throw convertStorageError(error);
      }),
    deleteFiles: location => removeDirectory(getDirectory(location)),
    deleteUserFiles: userId => removeDirectory(getUserDirectory(userId)),
  };
}

/** Moves the files into `directory` only after all of them are on disk. */
async function writeFiles(
  directory: string,
  files: MediaFile[],
): Promise<void> {
  await mkdir(path.dirname(directory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${directory}.partial-`);
  try {
    for (const { name, bytes } of files) {
      await writeFile(path.join(stagingDirectory, name), bytes, {
        flush: true,
      });
    }
    await mkdir(directory, { recursive: true });
    for (const { name } of files) {
      await rename(
        path.join(stagingDirectory, name),
        path.join(directory, name),
      );
    }
  } finally {
    await removeDirectory(stagingDirectory);
  }
}

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}
