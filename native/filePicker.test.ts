import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { read, unlink } from 'react-native-fs';
import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*', audio: 'audio/*' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///My%20Caches/document' },
  ]),
}));
jest.mock('react-native-fs', () => ({
  read: jest.fn(async () => 'AQID'),
  stat: jest.fn(async () => ({ size: 42 })),
  unlink: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

async function pickFile(overrides = {}) {
  pick.mockResolvedValueOnce([
    {
      uri: 'content://1',
      name: 'run.fit',
      size: 100,
      type: null,
      ...overrides,
    },
  ]);
  const [file] = await filePicker.pickFiles({ kind: 'activity' });
  return file;
}

it('returns no file when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFiles({ kind: 'audio' })).toEqual([]);
});

it('rejects when the picker fails', async () => {
  const error = { code: 'NULL_PRESENTER' };
  pick.mockRejectedValueOnce(error);

  await expect(filePicker.pickFiles({ kind: 'audio' })).rejects.toBe(error);
});

it('keeps a local copy before the first read only on iOS', async () => {
  await pickFile();

  expect(keepLocalCopy).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('measures a file whose provider reports no size', async () => {
  expect((await pickFile({ size: null })).sizeBytes).toBe(42);
});

it('reads a range from the decoded path of the local copy', async () => {
  const file = await pickFile();

  const bytes = await file.readBytes(10, 3);

  expect(read).toHaveBeenCalledWith('/My Caches/document', 3, 10, 'base64');
  expect([...bytes]).toEqual([1, 2, 3]);
});

it('returns no bytes for an empty range', async () => {
  const file = await pickFile();

  expect(await file.readBytes(10, 0)).toHaveLength(0);
});

it('copies a file once for concurrent reads', async () => {
  const file = await pickFile();

  await Promise.all([file.readBytes(0, 3), file.readBytes(3, 3)]);

  expect(keepLocalCopy).toHaveBeenCalledTimes(1);
});

it('names the cause of a failed copy', async () => {
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'ENOSPC' },
  ]);

  await expect(pickFile({ size: null })).rejects.toThrow('ENOSPC');
});

it('uploads the local copy under the original name', async () => {
  const file = await pickFile();
  const formData = { append: jest.fn() };

  await file.appendToFormData(formData, 'file');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///My%20Caches/document',
    name: 'run.fit',
    type: 'application/octet-stream',
  });
});

it('deletes the local copy on disposal', async () => {
  const file = await pickFile();
  await file.readBytes(0, 3);

  await file.dispose();

  expect(unlink).toHaveBeenCalledWith('/My Caches/document');
});

describe('a file from another app', () => {
  function createFileUrl(encodedName) {
    return Platform.select({
      ios: `file:///Inbox/${encodedName}`,
      android: `content://downloads/1#share-id/${encodedName}`,
    });
  }

  /** Returns the files that a new subscriber receives after a launch with `url`. */
  async function receiveLaunchFiles(url) {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
    const pendingFiles = [];
    filePicker.subscribeToReceivedFiles(file => pendingFiles.push(file));
    await Linking.getInitialURL();
    return Promise.all(pendingFiles);
  }

  it('has its name and size', async () => {
    expect(
      await receiveLaunchFiles(createFileUrl('My%20ride.fit')),
    ).toMatchObject([{ name: 'My ride.fit', sizeBytes: 42 }]);
  });

  it('is not received again by a later subscriber', async () => {
    await receiveLaunchFiles(createFileUrl('run.gpx'));

    expect(await receiveLaunchFiles(createFileUrl('run.gpx'))).toEqual([]);
  });

  it('is not a deep link', async () => {
    expect(await receiveLaunchFiles('app.instep://shelf')).toEqual([]);
  });

  it('rejects with a message for the user when the copy fails', async () => {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error' }]);

    await expect(receiveLaunchFiles(createFileUrl('gone.gpx'))).rejects.toThrow(
      'couldn’t be opened',
    );
  });
});
