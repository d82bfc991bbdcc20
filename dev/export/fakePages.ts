import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import { FakeError, type FakeService } from './FakeService';

export function sendPage(
  reply: FastifyReply,
  title: string,
  contentHtml: string,
): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<body style="font: 18px/1.6 system-ui; margin: 24px">
<p>Fake streaming service, for development</p>
<h1>${escapeHtml(title)}</h1>
${contentHtml}`);
}

/** The page that "Open in …" leads to. */
export function sendPlaylistPage(
  reply: FastifyReply,
  service: FakeService,
  playlistId: string,
): FastifyReply {
  const playlist = service.requirePlaylist(
    playlistId,
    new FakeError(404, 'Unknown playlist'),
  );
  const items = service.catalog
    .findByIds(playlist.songIds)
    .map(
      ({ artists, title }) =>
        `<li>${escapeHtml(`${artists.join(', ')} - ${title}`)}</li>`,
    );
  return sendPage(reply, playlist.title, `<ol>${items.join('')}</ol>`);
}
