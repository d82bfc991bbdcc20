import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { exists, getFSInfo, moveFile, readDir, unlink } from 'react-native-fs';
import { musicFiles } from './musicFiles';

jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  ExternalStorageDirectoryPath: '/storage/emulated/0',
  LibraryDirectoryPath: '/app/Library',
  exists: jest.fn(),
  getAllExternalFilesDirs: async () => [
    '/storage/CARD/Android/data/app.instep/files',
  ],
  getFSInfo: jest.fn(async () => ({ freeSpace: 1e9 })),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: async () => ({ size: 100 }),
  unlink: jest.fn(),
}));

const { copyDirectory, scanDirectory } = Platform.select({
  ios: { copyDirectory: '/app/Library/music', scanDirectory: '/app/Documents' },
  default: {
    copyDirectory: '/app/Documents/music',
    scanDirectory: '/storage/CARD/Music',
  },
});

/** The names in each directory. */
const DIRECTORIES = {
  [`${scanDirectory}/`]: ['Album', '.Trash'],
  [`${scanDirectory}/Album/`]: ['100% #1.MP3', '._100% #1.MP3', 'cover.jpg'],
  [`${scanDirectory}/.Trash/`]: ['deleted.mp3'],
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(exists).mockResolvedValue(true);
  jest.mocked(readDir).mockImplementation(async path =>
    DIRECTORIES[path].map(name => ({
      name,
      size: 100,
      isDirectory: () => `${path}${name}/` in DIRECTORIES,
      isFile: () => !(`${path}${name}/` in DIRECTORIES),
    })),
  );
});

it('scans nested directories for visible music files', async () => {
  expect(await musicFiles.scanFiles()).toMatchObject([
    { name: '100% #1.MP3', isCopy: false },
  ]);
});

it('gives the decoder an encoded file URI', async () => {
  const [file] = await musicFiles.scanFiles();

  expect(await musicFiles.readAudio(file)).toBe(
    `file://${scanDirectory}/Album/100%25%20%231.MP3`,
  );
});

it('returns no audio for a missing file', async () => {
  const [file] = await musicFiles.scanFiles();
  jest.mocked(exists).mockResolvedValue(false);

  expect(await musicFiles.readAudio(file)).toBeNull();
});

it('keeps a picked file under its own name, outside the caches', async () => {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: 'content://1', name: 'Song.m4a' }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', localUri: 'file:///caches/document' },
    ]);
  const [pickedFile] = await musicFiles.pickFiles();

  await pickedFile.saveCopy();

  expect(moveFile).toHaveBeenCalledWith(
    '/caches/document',
    expect.stringMatching(`^${copyDirectory}/[\\w-]+/Song.m4a$`),
  );
});

it('copies no picked file onto a nearly full disk', async () => {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: 'content://1', name: 'Song.m4a' }]);
  jest.mocked(getFSInfo).mockResolvedValueOnce({ freeSpace: 1e6 });
  const [pickedFile] = await musicFiles.pickFiles();

  await expect(pickedFile.saveCopy()).rejects.toThrow('Not enough space');
});

it('deletes only within the directory of copies', async () => {
  const [file] = await musicFiles.scanFiles();

  await musicFiles.deleteCopy(file);

  expect(unlink).toHaveBeenCalledWith(
    expect.stringMatching(`^${copyDirectory}/`),
  );
});
