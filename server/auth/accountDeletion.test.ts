import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createMusicWav } from '../../test/audio/synthesizeMusic';
import {
  createPutRequest,
  createRecordRequest,
} from '../../test/factories/mutations';
import { arrangeExportJob } from '../../test/server/arrangeExportJob';
import { setUpExportServer } from '../../test/server/setUpExportServer';
import { replaceSongWithTombstone } from '../audio/uploads/uploadRepository';
import { saveIdentity } from './identityRepository';

/** Tables that no request of `createFullAccount` leaves a row in. */
const UNUSED_TABLES = [
  'artist_charts',
  'artist_neighbours',
  'artists',
  'browser_flows',
  'export_pauses',
  'export_quotas',
  'genre_counts',
  'listening_neighbours',
  'removed_songs',
  'sign_in_codes',
  'stale_artists',
  'vocabulary',
];
/** Their rows refer to no user. */
const ANONYMOUS_TABLES = [
  'export_matches',
  'rate_limits',
  'refresh_tokens',
  'sign_up_periods',
];

const server = setUpExportServer();

/** Returns the transport of a user who has used every feature that stores data. */
async function createFullAccount() {
  const { client, runToEnd } = await arrangeExportJob(server, 'spotify');
  const { transport, userId } = client;
  const putRequest = createPutRequest();
  const upload = new FormData();
  upload.append('file', new File([createMusicWav()], 'Private demo.wav'));

  await runToEnd();
  for (const request of [
    { method: 'PUT', url: '/playlists', data: putRequest },
    {
      method: 'POST',
      url: `/playlists/${putRequest.playlist.id}/share`,
      data: {},
    },
    { method: 'PUT', url: '/sync/records', data: createRecordRequest() },
    { method: 'POST', url: '/uploads', data: upload, timeout: 0 },
  ]) {
    await transport.sendRequest(request);
  }
  const { database } = server.getContext();
  await replaceSongWithTombstone(database, userId, randomUUID());
  await saveIdentity(database, {
    issuer: 'https://issuer.test',
    subject: userId,
    userId,
    encryptedRevocationToken: null,
  });
  return transport;
}

async function findTableNames({ isEmpty }) {
  const { database } = server.getContext();
  const tables = await database.introspection.getTables();
  const tableNames = [];
  for (const { name } of tables.filter(({ schema }) => schema === 'public')) {
    const { rows } = await sql`SELECT FROM ${sql.table(name)}`.execute(
      database,
    );
    if ((rows.length === 0) === isEmpty) {
      tableNames.push(name);
    }
  }
  return tableNames.sort();
}

describe('account deletion', () => {
  it('leaves only anonymous rows', async () => {
    const transport = await createFullAccount();

    await transport.sendRequest({ method: 'DELETE', url: '/me' });

    expect(await findTableNames({ isEmpty: false })).toEqual(ANONYMOUS_TABLES);
  });

  it('is tested with a row in every other table', async () => {
    const transport = await createFullAccount();
    onTestFinished(() =>
      transport.sendRequest({ method: 'DELETE', url: '/me' }),
    );

    expect(await findTableNames({ isEmpty: true })).toEqual(UNUSED_TABLES);
  });
});
