import { setImmediate as flushPromises } from 'node:timers/promises';
import { createNetworkError } from '../../model/errors';
import { createSongFile } from '../../test/audio/songFile';
import { createDownloadDevice } from '../../test/download/createDownloadDevice';
import { createPlayableTrack } from '../../test/factories/playback';
import {
  createDevice,
  createSignedInDevice,
} from '../../test/sync/createDevice';
import { UNDO_TIMEOUT_MS } from '../sync/shelfStore';
import { RETRY_DELAY_MS } from './downloadStore';

const [A, B, C] = ['A', 'B', 'C'].map(title => createPlayableTrack(title));
const BEATS = { bpm: 160, beatTimesS: [0.1, 0.475] };

let device;

beforeEach(async () => {
  device = await createDownloadDevice(await createSignedInDevice());
  // The catalogue lacks these songs, so a sync would remove their URLs.
  device.api.sync.putPlaylist = () => Promise.reject(createNetworkError());
});

function restartDevice() {
  return createDownloadDevice(createDevice(device), device.files);
}

function loadRecording(track) {
  const source = device.audioResolver.findListenSource(track);
  return device.audioResolver.loadRecording(
    { songId: track.songId, source },
    new AbortController().signal,
  );
}

async function retryDownloads() {
  await device.downloads.getState().retryDownloads();
  await flushPromises();
}

describe('a downloaded playlist', () => {
  it('is ready, with its size', async () => {
    const id = await device.downloadTracks(A, B);

    expect(device.countTracks(id)).toEqual({
      trackCount: 2,
      readyCount: 2,
      pendingCount: 0,
      downloadedBytes: 8 * 1024 * 1024,
    });
  });

  it('plays with its beats after a restart without a connection', async () => {
    device.api.bpm.getBeats = async () => ({ fullBeats: BEATS });
    await device.downloadTracks(A);

    device = await restartDevice();
    device.networkMonitor.setOnline(false);

    expect((await loadRecording(A)).beats).toEqual(BEATS);
  });

  it('previews a song from its download', async () => {
    const track = { ...A, previewUrl: '/preview' };
    await device.downloadTracks(track);

    expect(device.audioResolver.findPreviewSource(track).url).toBe('/A');
  });

  it('stores no preview', async () => {
    await device.downloadTracks(A, {
      ...B,
      audioUrl: null,
      previewUrl: '/preview',
    });

    expect(device.listStoredUrls()).toEqual(['/A']);
  });

  it('omits a song that the user has as a file', async () => {
    await device.music.scanFiles({
      'a.wav': createSongFile({
        title: A.title,
        artist: A.artist,
        durationS: A.durationS,
      }),
    });

    await device.downloadTracks(A, B);

    expect(device.listStoredUrls()).toEqual(['/B']);
  });

  it('downloads a song that an edit adds', async () => {
    const id = await device.downloadTracks(A);

    await device.replaceTracks(id, [A, B]);

    expect(device.files.requestedUrls).toEqual(['/A', '/B']);
  });

  it('is not ready after an offline edit adds a song', async () => {
    const id = await device.downloadTracks(A);
    device.networkMonitor.setOnline(false);

    await device.replaceTracks(id, [A, B]);

    expect(device.countTracks(id).pendingCount).toBe(1);
  });

  it('is not ready while the beats cannot be fetched', async () => {
    device.api.bpm.getBeats = () => Promise.reject(new Error('Status 500'));

    const id = await device.downloadTracks(A);

    expect(device.countTracks(id).readyCount).toBe(0);
  });
});

describe('a missing file', () => {
  let id;

  beforeEach(async () => {
    id = await device.downloadTracks(A);
    device.files.files.clear();
  });

  it('plays from the server', async () => {
    await loadRecording(A);

    expect(device.audioPlayer.requestedUrls).toEqual(['/A']);
  });

  it('is not ready when the app returns to the foreground offline', async () => {
    device.networkMonitor.setOnline(false);

    device.foregroundMonitor.emit(true);
    await flushPromises();

    expect(device.countTracks(id).readyCount).toBe(0);
  });

  it('is downloaded again after a restart', async () => {
    device = await restartDevice();

    expect(device.listStoredUrls()).toEqual(['/A']);
  });
});

describe('a failure', () => {
  it('of one song does not stop the others', async () => {
    device.files.failingUrls.add('/A');

    await device.downloadTracks(A, B);

    expect(device.listStoredUrls()).toEqual(['/B']);
  });

  it('is retried without the completed songs', async () => {
    device.files.failingUrls.add('/A');
    await device.downloadTracks(A, B);
    device.files.failingUrls.clear();

    await retryDownloads();

    expect(device.files.requestedUrls).toEqual(['/A', '/B', '/A']);
  });

  it('of the connection ends when it returns', async () => {
    device.networkMonitor.setOnline(false);
    await device.downloadTracks(A);

    device.networkMonitor.setOnline(true);
    await flushPromises();

    expect(device.listStoredUrls()).toEqual(['/A']);
  });

  it('to reach the server from an online device is retried after a delay', async () => {
    vi.spyOn(device.files, 'downloadFile').mockRejectedValueOnce(
      createNetworkError(),
    );
    await device.downloadTracks(A);

    await device.clock.advanceTimers(RETRY_DELAY_MS);

    expect(device.listStoredUrls()).toEqual(['/A']);
  });
});

describe('a full storage', () => {
  it('stops the queue and keeps the completed songs', async () => {
    device.files.maxFileCount = 3;

    await device.downloadTracks(A, B, C);

    expect(device.downloads.getState().interruption).toBe('storageFull');
    expect(device.listStoredUrls()).toEqual(['/A']);
  });

  it('that rejects a request keeps the earlier downloads', async () => {
    await device.downloadTracks(A);
    const id = device.addPlaylist({ tracks: [B] });
    vi.spyOn(device.keyValueStore, 'setString').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    device.downloads.getState().downloadPlaylist(id);
    device = await restartDevice();

    expect(device.listStoredUrls()).toEqual(['/A']);
  });
});

describe('removeDownload', () => {
  it('keeps a song that another downloaded playlist has', async () => {
    const id = await device.downloadTracks(A, B);
    await device.downloadTracks(B, C);

    await device.downloads.getState().removeDownload(id);

    expect(device.listStoredUrls()).toEqual(['/B', '/C']);
  });

  it('cancels the song in flight, and continues with the next playlist', async () => {
    device.files.stalledUrls.add('/B');
    const id = await device.downloadTracks(A, B);
    await device.downloadTracks(C);

    await device.downloads.getState().removeDownload(id);
    await flushPromises();

    expect(device.listStoredUrls()).toEqual(['/C']);
  });
});

describe('a download', () => {
  it('is deleted with its playlist', async () => {
    device.deletePlaylist(await device.downloadTracks(A));

    await device.clock.advanceTimers(UNDO_TIMEOUT_MS);

    expect(device.files.files.size).toBe(0);
  });

  it('stays when the deletion of its playlist is undone offline', async () => {
    const id = await device.downloadTracks(A);
    device.networkMonitor.setOnline(false);
    const undoDeletion = device.deletePlaylist(id);
    await flushPromises();

    undoDeletion();
    await device.clock.advanceTimers(UNDO_TIMEOUT_MS);

    expect(device.listStoredUrls()).toEqual(['/A']);
  });

  it('is deleted when its upload loses its audio', async () => {
    const id = await device.downloadTracks(A, B);

    await device.replaceTracks(id, [{ ...A, audioUrl: null }, B]);
    await device.clock.advanceTimers(UNDO_TIMEOUT_MS);

    expect(device.listStoredUrls()).toEqual(['/B']);
  });

  it('is deleted by the stores that follow a sign-out', async () => {
    await device.downloadTracks(A);

    await device.session.getState().signOut();
    device = await restartDevice();

    expect(device.files.files.size).toBe(0);
  });
});
