import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  exists,
  ExternalStorageDirectoryPath,
  getAllExternalFilesDirs,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
  type ReadDirItem,
} from 'react-native-fs';
import { createUuid } from '../../domain/createUuid';
import { isMusicFileName } from '../../domain/music/musicFileNames';
import type { DeviceFile } from '../../model/deviceSong';
import type { MusicFiles } from '../../services/MusicServices';
import { copyDocument, pickDocuments } from '../filePicker';
import {
  readFileRange,
  requireFreeSpace,
  toFilePath,
  toFileUri,
} from '../localFiles';

const IS_IOS = Platform.OS === 'ios';
/** The system does not purge this directory, and Files does not show it. */
const COPY_ROOT = `${IS_IOS ? LibraryDirectoryPath : DocumentDirectoryPath}/music/`;
/** A stored path is relative to its root, because an update can move the iOS container. */
const SCAN_ROOT = IS_IOS ? `${DocumentDirectoryPath}/` : '/';
const ANDROID_DIRECTORY_NAMES = ['Music', 'Download'];

export const musicFiles: MusicFiles = {
  scanLocation: IS_IOS ? 'documents' : 'sharedStorage',

  async pickFiles() {
    const documents = await pickDocuments('audio', true);
    return documents.map(({ uri, name }) => ({
      saveCopy: () => saveCopy(uri, name ?? 'Untitled'),
    }));
  },

  async listCopies() {
    const items = await listFiles(COPY_ROOT, '');
    return items.map(item => ({ ...item, isCopy: true }));
  },

  async scanFiles() {
    const directories = IS_IOS ? [''] : await listAndroidDirectories();
    const items = await Promise.all(
      directories.map(directory => listFiles(SCAN_ROOT, directory)),
    );
    return items
      .flat()
      .filter(({ name }) => isMusicFileName(name))
      .map(item => ({ ...item, isCopy: false }));
  },

  openFile: file => ({
    name: file.name,
    sizeBytes: file.sizeBytes,
    readBytes: (offset, length) =>
      readFileRange(getAbsolutePath(file), offset, length),
  }),

  async readAudio(file) {
    const path = getAbsolutePath(file);
    return (await exists(path)) ? toFileUri(path) : null;
  },

  async deleteCopy({ path }) {
    const directory = COPY_ROOT + path.split('/')[0];
    if (await exists(directory)) {
      await unlink(directory);
    }
  },
};

function getAbsolutePath({ path, isCopy }: DeviceFile): string {
  return (isCopy ? COPY_ROOT : SCAN_ROOT) + path;
}

/** Each copy has its own directory and keeps its name, whose extension selects the decoder. */
async function saveCopy(uri: string, name: string): Promise<DeviceFile> {
  await requireFreeSpace();
  const temporaryPath = toFilePath(await copyDocument(uri));
  const directory = createUuid();
  const path = `${directory}/${name.replaceAll('/', '-')}`;
  await mkdir(COPY_ROOT + directory, { NSURLIsExcludedFromBackupKey: true });
  await moveFile(temporaryPath, COPY_ROOT + path);
  const { size } = await stat(COPY_ROOT + path);
  return { path, name, sizeBytes: size, isCopy: true };
}

/** Returns the music directories of the built-in storage and of each memory card, relative to SCAN_ROOT. */
async function listAndroidDirectories(): Promise<string[]> {
  const appDirectories = await getAllExternalFilesDirs();
  const volumes = new Set([
    ExternalStorageDirectoryPath,
    ...appDirectories.map(path => path.split('/Android/')[0]),
  ]);
  return [...volumes].flatMap(volume =>
    ANDROID_DIRECTORY_NAMES.map(name => `${volume.slice(1)}/${name}/`),
  );
}

/** Lists every file under `directory`, which is empty or ends with a slash. Paths are relative to `root`. */
async function listFiles(
  root: string,
  directory: string,
): Promise<Omit<DeviceFile, 'isCopy'>[]> {
  // A directory that is absent or unreadable has no playable file.
  const items = await readDir(root + directory).catch((): ReadDirItem[] => []);
  const files = items
    .filter(item => item.isFile())
    .map(({ name, size }) => ({
      path: directory + name,
      name,
      sizeBytes: size,
    }));
  const nestedFiles = await Promise.all(
    items
      .filter(item => item.isDirectory() && !item.name.startsWith('.'))
      .map(({ name }) => listFiles(root, `${directory}${name}/`)),
  );
  return files.concat(nestedFiles.flat());
}
