import Fastify from 'fastify';
import { parseBuffer } from 'music-metadata';
import { registerDevMediaRoutes } from './devMediaRoutes';
import { DEV_SONGS } from './devSongs';

const [song] = DEV_SONGS;
const server = Fastify();
registerDevMediaRoutes(server);

async function fetchDurationS(url: string) {
  const { rawPayload } = await server.inject(url);
  return (await parseBuffer(rawPayload)).format.duration;
}

describe('registerDevMediaRoutes', () => {
  it('serves a preview of 30 s', async () => {
    expect(await fetchDurationS(song.previewUrl!)).toBe(30);
  });

  it('serves the song at its full length', async () => {
    expect(await fetchDurationS(song.audioUrl!)).toBe(song.durationS);
  });

  it('serves a byte range', async () => {
    const response = await server.inject({
      url: song.previewUrl!,
      headers: { range: 'bytes=8-11' },
    });

    expect(response).toMatchObject({ statusCode: 206, body: 'WAVE' });
  });

  it('responds with 404 for an unknown song', async () => {
    const response = await server.inject('/dev/media/unknown/preview.wav');

    expect(response.statusCode).toBe(404);
  });
});
