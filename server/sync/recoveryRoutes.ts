import { recoverPlaylist } from '../../domain/sync/playlistWrites';
import { recoverRecord } from '../../domain/sync/recordWrites';
import {
  MAX_PLAYLIST_BODY_BYTES,
  MAX_RECORD_BODY_BYTES,
  playlistRecoverySchema,
  recordRecoverySchema,
  versionsResponseSchema,
} from '../../model/sync';
import { requireUserId } from '../auth/authentication';
import { BEARER_SECURITY } from '../http/openApi';
import type { Server, ServerContext } from '../ServerContext';
import { runSyncTransaction } from './runSyncTransaction';
import { SYNC_RATE_LIMIT } from './syncRateLimit';
import { getVersions } from './syncService';

export function registerRecoveryRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/sync/versions',
    {
      schema: {
        summary: 'Get the epoch, and the version of every playlist and record',
        security: BEARER_SECURITY,
        response: { 200: versionsResponseSchema },
      },
      config: { rateLimit: SYNC_RATE_LIMIT },
    },
    async request =>
      getVersions(context, await requireUserId(context, request)),
  );

  server.post(
    '/sync/recovery/playlists',
    {
      schema: {
        summary: 'Send back a playlist or a deletion that a restore lost',
        security: BEARER_SECURITY,
        body: playlistRecoverySchema,
      },
      bodyLimit: MAX_PLAYLIST_BODY_BYTES,
      config: { rateLimit: SYNC_RATE_LIMIT },
    },
    async (request, reply) => {
      const userId = await requireUserId(context, request);
      await runSyncTransaction(context, userId, tables =>
        recoverPlaylist(tables, request.body),
      );
      return reply.status(204).send();
    },
  );

  server.post(
    '/sync/recovery/records',
    {
      schema: {
        summary: 'Send back a record or a deletion that a restore lost',
        security: BEARER_SECURITY,
        body: recordRecoverySchema,
      },
      bodyLimit: MAX_RECORD_BODY_BYTES,
      config: { rateLimit: SYNC_RATE_LIMIT },
    },
    async (request, reply) => {
      const userId = await requireUserId(context, request);
      await runSyncTransaction(context, userId, tables =>
        recoverRecord(tables, request.body),
      );
      return reply.status(204).send();
    },
  );
}
