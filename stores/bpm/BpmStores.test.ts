import { setImmediate as flushPromises } from 'node:timers/promises';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { MAX_AUDIO_FILE_BYTES } from '../../model/bpm';
import { ApiError } from '../../model/errors';
import { ListenerSet } from '../../services/ListenerSet';
import { createPendingTransfers } from '../../test/fakes/createPendingTransfers';
import { FakePickedFile } from '../../test/fakes/FakePickedFile';
import { createBpmStores } from './BpmStores';

let files, requests, session, stores;

beforeEach(() => {
  const transfers = createPendingTransfers();
  requests = transfers.requests;
  files = [new FakePickedFile('first.mp3'), new FakePickedFile('second.mp3')];
  session = createStore(() => ({ user: { id: 'user-1' } }));
  const services = {
    api: {
      bpm: { analyzeTrack: transfers.sendFile },
      uploads: { createUpload: transfers.sendFile },
    },
    filePicker: { pickFiles: async () => files },
    foregroundMonitor: new ListenerSet(),
  };
  stores = createBpmStores(services, {
    queryClient: new QueryClient(),
    session,
  });
});

const getSentFileNames = () => requests.map(({ file }) => file.name);

async function completeRequest() {
  requests.at(-1).resolve({});
  await flushPromises();
}

async function rejectRequest(code) {
  requests.at(-1).reject(new ApiError(code, code));
  await flushPromises();
}

describe('uploadQueue', () => {
  const getQueue = () => stores.uploadQueue.getState();

  it('sends one file at a time', async () => {
    await getQueue().pickTracks();
    await getQueue().pickTracks();

    expect(getSentFileNames()).toEqual(['first.mp3']);
  });

  it('disposes of each file after its upload', async () => {
    await getQueue().pickTracks();

    await completeRequest();

    expect(files.map(file => file.isDisposed)).toEqual([true, false]);
  });

  it('rejects an oversized file', async () => {
    files[0] = new FakePickedFile('large.wav', MAX_AUDIO_FILE_BYTES + 1);

    await getQueue().pickTracks();

    expect(getQueue().rejectedTracks[0].error.code).toBe('payload_too_large');
  });

  it('sends the next file instead of an oversized one', async () => {
    files[0] = new FakePickedFile('large.wav', MAX_AUDIO_FILE_BYTES + 1);

    await getQueue().pickTracks();

    expect(getSentFileNames()).toEqual(['second.mp3']);
  });

  it.each(['network_unavailable', 'quota_exceeded'])(
    'pauses with every file queued after %s',
    async code => {
      await getQueue().pickTracks();

      await rejectRequest(code);

      expect(getSentFileNames()).toEqual(['first.mp3']);
      expect(getQueue().queuedTracks).toHaveLength(2);
    },
  );

  it('resumes with the file that failed', async () => {
    await getQueue().pickTracks();
    await rejectRequest('network_unavailable');

    getQueue().resumeQueue();

    expect(getSentFileNames()).toEqual(['first.mp3', 'first.mp3']);
  });

  describe('at sign-out', () => {
    beforeEach(async () => {
      await getQueue().pickTracks();
      await rejectRequest('no_steady_beat');

      session.setState({ user: null });
      await flushPromises();
    });

    it('aborts the request', () => {
      expect(requests[1].signal.aborted).toBe(true);
    });

    it('disposes of every file', () => {
      expect(files.map(file => file.isDisposed)).toEqual([true, true]);
    });

    it('empties the queue', () => {
      expect(getQueue()).toMatchObject({
        queuedTracks: [],
        rejectedTracks: [],
      });
    });
  });
});

describe('trackAnalysis', () => {
  const getAnalysis = () => stores.trackAnalysis.getState();

  beforeEach(async () => {
    getAnalysis().pickTrack();
    await flushPromises();
    await completeRequest();
  });

  it('keeps the result when the picker is closed', async () => {
    files = [];

    await getAnalysis().pickTrack();

    expect(getAnalysis().analysis.status).toBe('done');
  });

  it('disposes of the previous file when another is picked', async () => {
    const previousFile = files.shift();

    getAnalysis().pickTrack();
    await flushPromises();

    expect(previousFile.isDisposed).toBe(true);
  });

  it('disposes of the file on a reset', () => {
    getAnalysis().resetAnalysis();

    expect(files[0].isDisposed).toBe(true);
  });

  it('aborts the request when the upload is cancelled', async () => {
    getAnalysis().keepTrack();

    getAnalysis().resetUpload();
    await flushPromises();

    expect(requests[1].signal.aborted).toBe(true);
  });

  it('keeps the file and its result when the upload is cancelled', async () => {
    getAnalysis().keepTrack();

    getAnalysis().resetUpload();
    await flushPromises();

    expect(getAnalysis()).toMatchObject({
      file: { isDisposed: false },
      analysis: { status: 'done' },
      upload: { status: 'idle' },
    });
  });
});
