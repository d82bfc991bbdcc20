import { rm } from 'node:fs/promises';
import path from 'node:path';

/** Audio and artwork files, shared by all server instances. */
export interface MediaStore {
  deleteUserFiles(userId: string): Promise<void>;
}

export function createDirectoryMediaStore(directory: string): MediaStore {
  return {
    deleteUserFiles: userId =>
      rm(path.join(directory, 'users', userId), {
        recursive: true,
        force: true,
      }),
  };
}
