import { encodeWav } from '../../domain/encodeWav';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';
import { mixChannels } from '../../domain/signal/samples';
import { postAudio } from '../../test/audio/postAudio';
import {
  createMusicWav,
  synthesizeFreeTimeMusic,
  synthesizeMusic,
} from '../../test/audio/synthesizeMusic';
import { synthesizeNoise } from '../../test/audio/synthesizeNoise';
import { setUpTestServer } from '../../test/server/setUpTestServer';

const testServer = setUpTestServer();
const noiseWav = encodeWav(synthesizeNoise(10), ANALYSIS_SAMPLE_RATE_HZ);

describe('POST /bpm/analyse', () => {
  it('returns the tempo, its alternate, the first beat and the duration', async () => {
    const response = await postAudio(
      `${testServer.url}/bpm/analyse`,
      createMusicWav({ bpm: 140, firstBeatS: 0.2 }),
    );

    expect(await response.json()).toMatchObject({
      bpm: expect.closeTo(140, 0),
      alternateBpm: expect.closeTo(70, 0),
      confidence: expect.any(Number),
      firstBeatS: expect.closeTo(0.2, 1),
      durationS: expect.closeTo(10, 1),
    });
  });

  it('returns every beat of the recording', async () => {
    const response = await postAudio(
      `${testServer.url}/bpm/analyse`,
      createMusicWav({ bpm: 120, firstBeatS: 0.25, durationS: 10 }),
    );

    expect(await response.json()).toMatchObject({
      beatTimesS: Array.from({ length: 20 }, (_, index) =>
        expect.closeTo(0.25 + index / 2, 1),
      ),
    });
  });

  it('responds with "No steady beat found" for noise', async () => {
    const response = await postAudio(`${testServer.url}/bpm/analyse`, noiseWav);

    expect(response.status).toBe(422);
    expect(await response.json()).toEqual({
      code: 'no_steady_beat',
      message: 'No steady beat found',
    });
  });

  it.each([
    ['JSON', 'application/json', '{}'],
    ['a form without a file', 'multipart/form-data; boundary=x', '--x--\r\n'],
    [
      'malformed multipart data',
      'multipart/form-data; boundary=x',
      '--x\r\nbad',
    ],
  ])('responds with 400 for %s', async (_, contentType, body) => {
    const response = await fetch(`${testServer.url}/bpm/analyse`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });

    expect(response.status).toBe(400);
  });
});

describe('POST /bpm/identify', () => {
  const song = { seed: 7, bpm: 132, durationS: 20 };
  let headers: Record<string, string>;

  async function identifyClip(bytes: Buffer) {
    const response = await postAudio(`${testServer.url}/bpm/identify`, bytes, {
      headers,
    });
    return response.json();
  }

  beforeAll(async () => {
    ({ headers } = await testServer.signIn());
    await postAudio(`${testServer.url}/uploads`, createMusicWav(song), {
      headers,
      fileName: 'Known.wav',
    });
  });

  it('identifies a noisy clip from the middle of a song', async () => {
    const noise = synthesizeNoise(10, 0.2);
    const clip = synthesizeMusic(song).subarray(77_777, 77_777 + noise.length);

    expect(
      await identifyClip(
        encodeWav(mixChannels([clip, noise]), ANALYSIS_SAMPLE_RATE_HZ),
      ),
    ).toMatchObject({
      song: { title: 'Known' },
      bpm: expect.closeTo(132, 0),
    });
  });

  it('identifies a clip at another sample rate', async () => {
    const clip = createMusicWav({
      ...song,
      durationS: 5,
      sampleRateHz: 48_000,
    });

    expect(await identifyClip(clip)).toMatchObject({
      song: { title: 'Known' },
    });
  });

  it('returns only the tempo for another song with the same tempo, key and instruments', async () => {
    const clip = createMusicWav({ ...song, seed: 8 });

    expect(await identifyClip(clip)).toMatchObject({
      song: null,
      bpm: expect.closeTo(132, 0),
    });
  });

  it.each([
    ['noise', noiseWav],
    ['silence', encodeWav(synthesizeNoise(10, 0), ANALYSIS_SAMPLE_RATE_HZ)],
    [
      'music in free time',
      encodeWav(synthesizeFreeTimeMusic(), ANALYSIS_SAMPLE_RATE_HZ),
    ],
  ])('returns no song and no tempo for %s', async (_, clip) => {
    expect(await identifyClip(clip)).toEqual({ song: null, bpm: null });
  });
});

describe('GET /media/songs', () => {
  const contentHash = 'a'.repeat(64);

  it('responds with 404 for an unknown file', async () => {
    const response = await testServer.server.inject(
      `/media/songs/${contentHash}/preview.mp3`,
    );

    expect(response.json()).toMatchObject({ code: 'not_found' });
  });

  it.each([`..%2Fusers/preview.mp3`, `${contentHash}/..%2F..%2Faudio.mp3`])(
    'rejects the path %s',
    async mediaPath => {
      const response = await testServer.server.inject(
        `/media/songs/${mediaPath}`,
      );

      expect(response.statusCode).toBe(400);
    },
  );
});
