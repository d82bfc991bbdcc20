import { setImmediate as flushPromises } from 'node:timers/promises';
import { createNetworkError } from '../../model/errors';
import { createPendingTransfers } from '../../test/fakes/createPendingTransfers';
import { FakePickedFile } from '../../test/fakes/FakePickedFile';
import { createAnalysisStore } from './analysisStore';

let applyCorrection, correctUpload, getState, requests;

beforeEach(async () => {
  const transfers = createPendingTransfers();
  requests = transfers.requests;
  applyCorrection = vi.fn();
  correctUpload = vi.fn(async (id, { bpm }) => ({ song: { id, bpm } }));
  const services = {
    api: {
      bpm: { analyzeTrack: async () => ({ bpm: 86 }) },
      uploads: { createUpload: transfers.sendFile, correctUpload },
    },
    filePicker: { pickFiles: async () => [new FakePickedFile()] },
  };
  getState = createAnalysisStore(services, {
    applyCorrection,
    invalidateUploads: async () => {},
  }).getState;
  await getState().pickTrack();
  getState().keepTrack();
});

async function completeUpload() {
  requests[0].resolve({ song: { id: 'song', bpm: 86 } });
  await flushPromises();
}

it('stores double time that is selected during the upload', async () => {
  await getState().selectFactor(2);

  await completeUpload();

  expect(correctUpload.mock.calls).toEqual([['song', { bpm: 172 }]]);
});

describe('double time after Keep', () => {
  beforeEach(completeUpload);

  it('is stored', async () => {
    await getState().selectFactor(2);

    expect(getState().upload.result.song.bpm).toBe(172);
  });

  it('reaches the playlists', async () => {
    await getState().selectFactor(2);

    expect(applyCorrection).toHaveBeenLastCalledWith({ id: 'song', bpm: 172 });
  });

  it('reports a failure with the tempo that is still stored', async () => {
    correctUpload.mockRejectedValue(createNetworkError());

    await getState().selectFactor(2);

    expect(getState()).toMatchObject({
      correctionError: { code: 'network_unavailable' },
      upload: { result: { song: { bpm: 86 } } },
    });
  });

  it('waits for the response to the previous selection', async () => {
    correctUpload.mockReturnValue(new Promise(() => {}));
    getState().selectFactor(0.5);
    await flushPromises();

    getState().selectFactor(2);
    await flushPromises();

    expect(correctUpload).toHaveBeenCalledOnce();
  });

  it('does not apply to the next file', async () => {
    await getState().selectFactor(2);

    await getState().pickTrack();

    expect(getState().factor).toBe(1);
  });
});
