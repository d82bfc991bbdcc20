import { createSilentFlac } from '../../test/audio/encodeFlac';
import { createMusicWav } from '../../test/audio/synthesizeMusic';
import { writeTemporaryFile } from '../../test/server/writeTemporaryFile';
import { AudioWorkerPool } from './AudioWorkerPool';

describe('AudioWorkerPool', () => {
  it('runs a queued job after the running job is cancelled', async () => {
    const pool = new AudioWorkerPool(1);
    onTestFinished(() => pool.close());
    const shortPath = await writeTemporaryFile('a.wav', createMusicWav());
    const longPath = await writeTemporaryFile('b.flac', createSilentFlac(600));
    await pool.runJob({ name: 'analyzeTrack', input: shortPath });
    const cancellation = new AbortController();

    const outcomes = Promise.allSettled([
      pool.runJob(
        { name: 'analyzeTrack', input: longPath },
        cancellation.signal,
      ),
      pool.runJob({ name: 'analyzeTrack', input: shortPath }),
    ]);
    cancellation.abort('cancelled');

    expect(await outcomes).toMatchObject([
      { reason: 'cancelled' },
      { value: { bpm: expect.closeTo(120, 0) } },
    ]);
  });
});
