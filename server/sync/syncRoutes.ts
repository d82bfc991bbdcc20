import { putRecord } from '../../domain/sync/recordWrites';
import {
  MAX_RECORD_BODY_BYTES,
  putRecordRequestSchema,
  putRecordResponseSchema,
  syncQuerySchema,
  syncResponseSchema,
} from '../../model/sync';
import { requireUserId } from '../auth/authentication';
import { BEARER_SECURITY } from '../http/openApi';
import type { Server, ServerContext } from '../ServerContext';
import { registerRecoveryRoutes } from './recoveryRoutes';
import { runSyncTransaction } from './runSyncTransaction';
import { SYNC_RATE_LIMIT } from './syncRateLimit';
import { getChanges } from './syncService';

export function registerSyncRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/sync',
    {
      schema: {
        summary: 'List the changes after a cursor',
        security: BEARER_SECURITY,
        querystring: syncQuerySchema,
        response: { 200: syncResponseSchema },
      },
      config: { rateLimit: SYNC_RATE_LIMIT },
    },
    async request =>
      getChanges(context, await requireUserId(context, request), request.query),
  );

  server.put(
    '/sync/records',
    {
      schema: {
        summary:
          'Change a record: settings, ratings, a ride, a workout, a swing measure or a library import',
        security: BEARER_SECURITY,
        body: putRecordRequestSchema,
        response: { 200: putRecordResponseSchema },
      },
      bodyLimit: MAX_RECORD_BODY_BYTES,
      config: { rateLimit: SYNC_RATE_LIMIT },
    },
    async request =>
      runSyncTransaction(
        context,
        await requireUserId(context, request),
        tables => putRecord(tables, request.body),
      ),
  );

  registerRecoveryRoutes(server, context);
}
