import type { FastifyInstance, FastifyReply } from 'fastify';
import { DEV_MEDIA_PATH, DEV_SONGS } from './devSongs';
import { encodeWav } from '../../domain/encodeWav';
import { SAMPLE_RATE_HZ, synthesizeSong } from './synthesizeSong';

const PREVIEW_DURATION_S = 30;

/** Serves the `previewUrl` and `audioUrl` of each dev song, synthesized on request. */
export function registerDevMediaRoutes(server: FastifyInstance): void {
  server.get<{ Params: { songId: string; kind: 'preview' | 'full' } }>(
    `${DEV_MEDIA_PATH}/:songId/:kind(preview|full).wav`,
    (request, reply) => {
      const { songId, kind } = request.params;
      const song = DEV_SONGS.find(({ id }) => id === songId);
      if (!song) {
        reply.callNotFound();
        return;
      }
      const durationS = kind === 'full' ? song.durationS : PREVIEW_DURATION_S;
      const wav = encodeWav(synthesizeSong(song, durationS), SAMPLE_RATE_HZ);
      reply.type('audio/wav').header('cache-control', 'max-age=3600');
      sendRange(reply, wav, request.headers.range ?? '');
    },
  );
}

/** Sends all of `body` unless `rangeHeader` is one satisfiable range with a start. */
function sendRange(
  reply: FastifyReply,
  body: Buffer,
  rangeHeader: string,
): void {
  const [, first, last] = /^bytes=(\d+)-(\d+)?$/.exec(rangeHeader) ?? [];
  const start = Number(first);
  const end = Math.min(Number(last ?? Infinity), body.length - 1);
  reply.header('accept-ranges', 'bytes');
  if (start <= end) {
    reply
      .status(206)
      .header('content-range', `bytes ${start}-${end}/${body.length}`)
      .send(body.subarray(start, end + 1));
  } else {
    reply.send(body);
  }
}
