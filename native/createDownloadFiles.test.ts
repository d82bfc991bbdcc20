import {
  downloadFile,
  getFSInfo,
  moveFile,
  stopDownload,
  unlink,
} from 'react-native-fs';
import { HttpTransport } from '../services/api/HttpTransport';
import { MemoryTokenStore } from '../test/fakes/MemoryTokenStore';
import { createDownloadFiles } from './createDownloadFiles';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/files',
  LibraryDirectoryPath: '/files',
  downloadFile: jest.fn(),
  exists: async () => true,
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const SESSION = {
  user: { id: 'user' },
  accessToken: 'access',
  refreshToken: 'refresh',
};

let controller;
let transport;

beforeEach(async () => {
  jest.resetAllMocks();
  getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  controller = new AbortController();
  transport = new HttpTransport('https://instep.test', new MemoryTokenStore());
  await transport.tokenManager.startSession(SESSION);
});

function mockResponse(statusCode) {
  downloadFile.mockReturnValueOnce({
    jobId: 1,
    promise: Promise.resolve({ statusCode }),
  });
}

/** Calls `interrupt` during a download whose promise never settles, as on iOS. */
function mockInterruption(interrupt = () => {}) {
  downloadFile.mockImplementationOnce(({ resumable }) => {
    Promise.resolve().then(interrupt).then(resumable);
    return { jobId: 1, promise: new Promise(() => {}) };
  });
}

function downloadSong() {
  return createDownloadFiles(transport).downloadFile('/full.mp3', 'a.mp3', {
    signal: controller.signal,
    onProgress() {},
  });
}

describe('downloadFile', () => {
  it('requests the URL with the access token', async () => {
    mockResponse(200);

    await downloadSong();

    expect(downloadFile.mock.calls[0][0]).toMatchObject({
      fromUrl: 'https://instep.test/full.mp3',
      headers: { Authorization: 'Bearer access' },
    });
  });

  it('renames the complete file into the directory', async () => {
    mockResponse(200);

    await downloadSong();

    expect(moveFile).toHaveBeenCalledWith(
      downloadFile.mock.calls[0][0].toFile,
      '/files/downloads/a.mp3',
    );
  });

  it('repeats the request with a refreshed token after status 401', async () => {
    mockResponse(401);
    mockResponse(200);
    jest
      .spyOn(transport.tokenManager, 'refreshTokens')
      .mockImplementation(() =>
        transport.tokenManager.startSession({ ...SESSION, accessToken: 'new' }),
      );

    await downloadSong();

    expect(downloadFile.mock.calls[1][0].headers.Authorization).toBe(
      'Bearer new',
    );
  });

  it('keeps no file after an error status', async () => {
    mockResponse(404);

    await expect(downloadSong()).rejects.toThrow();

    expect(moveFile).not.toHaveBeenCalled();
    expect(unlink).toHaveBeenCalledWith(downloadFile.mock.calls[0][0].toFile);
  });

  it('reports an interruption as a lost connection', async () => {
    mockInterruption();

    await expect(downloadSong()).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });

  it('stops when its signal aborts', async () => {
    mockInterruption(() => controller.abort());

    await expect(downloadSong()).rejects.toMatchObject({ code: 'cancelled' });
    expect(stopDownload).toHaveBeenCalledWith(1);
  });

  it('does not start on a nearly full disk', async () => {
    getFSInfo.mockResolvedValue({ freeSpace: 1e8 });

    await expect(downloadSong()).rejects.toMatchObject({
      code: 'quota_exceeded',
    });
    expect(downloadFile).not.toHaveBeenCalled();
  });
});
