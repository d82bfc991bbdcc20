/** Simpler protocols. They are the benchmark's baselines, and they show that the simulation detects faults. */
import { randomUUID } from 'node:crypto';
import type { Database } from '../../server/database/Database';
import type { ProtocolVariant } from './SimulatedDevice';

/** The server cannot recognize a retry. */
export const omitMutationIds: ProtocolVariant = api => ({
  ...api,
  putPlaylist: request =>
    api.putPlaylist({ ...request, mutationId: randomUUID() }),
});

/** The server never sees a stale revision, so the last request to arrive wins. */
export function createLastWriteWinsVariant(
  database: Database,
): ProtocolVariant {
  return api => ({
    ...api,
    async putPlaylist(request) {
      const row = await database
        .selectFrom('playlists')
        .select('content')
        .where('id', '=', request.playlist.id)
        .executeTakeFirst();
      return api.putPlaylist({
        ...request,
        baseRevision: row?.content?.revision ?? 0,
      });
    },
  });
}
