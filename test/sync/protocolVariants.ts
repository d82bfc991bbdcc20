/** Variants of the protocol. The simpler ones show that the simulation detects faults. */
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

/** The server has a record kind that the app does not know, and calls a descent a "sprint". */
export const imitateNewerServer: ProtocolVariant = api => {
  const record = {
    kind: 'swim',
    id: 'pool',
    revision: 1,
    vector: {},
    value: {},
  };
  const replaceText = <Json>(json: Json, from: string, to: string): Json =>
    JSON.parse(JSON.stringify(json).replaceAll(from, to));
  const convertRequest = <Json>(json: Json) =>
    replaceText(json, '"sprint"', '"descent"');
  const convertResponse = <Json>(json: Json) =>
    replaceText(json, '"descent"', '"sprint"');

  return {
    ...api,
    putPlaylist: async request =>
      convertResponse(await api.putPlaylist(convertRequest(request))),
    recoverPlaylist: request => api.recoverPlaylist(convertRequest(request)),
    putRecord: async request =>
      convertResponse(await api.putRecord(convertRequest(request))),
    recoverRecord: request => api.recoverRecord(convertRequest(request)),
    async getChanges(cursor, epoch) {
      const changes = convertResponse(await api.getChanges(cursor, epoch));
      return { ...changes, records: [...changes.records, record] };
    },
    async getVersions() {
      const versions = await api.getVersions();
      return {
        ...versions,
        records: { ...versions.records, 'swim/pool': record },
      };
    },
  };
};
