import { writeFile } from 'node:fs/promises';
import { fileTypeFromBuffer } from 'file-type';
import { encodeWav } from '../../../domain/encodeWav';
import { UPLOAD_QUOTA_BYTES, type Upload } from '../../../model/upload';
import { createId3Tag } from '../../../test/audio/createId3Tag';
import { encodeMonoMp3 } from '../../../test/audio/encodeLossy';
import { listMediaFiles } from '../../../test/audio/listMediaFiles';
import { postAudio } from '../../../test/audio/postAudio';
import {
  createMusicWav,
  synthesizeMusic,
} from '../../../test/audio/synthesizeMusic';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { findUploadIds } from './uploadRepository';

vi.mock('node:fs/promises', { spy: true });

type Headers = Record<string, string>;

const testServer = setUpTestServer();
const musicMp3 = await encodeMonoMp3(
  synthesizeMusic({ durationS: 8, sampleRateHz: 16_000 }),
  16_000,
);
const silentWav = encodeWav(new Float32Array(8000), 8000);
let owner: Headers;

async function keepFile(bytes: Buffer, query = '') {
  const response = await postAudio(`${testServer.url}/uploads${query}`, bytes, {
    headers: owner,
    fileName: 'Café%20demo.mp3',
  });
  return (await response.json()) as Upload & { code?: string };
}

function sendRequest(
  method: 'GET' | 'PATCH' | 'DELETE',
  url: string | null,
  headers: Headers,
  body?: object,
) {
  return testServer.server.inject({ method, url: url!, headers, body });
}

async function listUploads(headers = owner) {
  return (await sendRequest('GET', '/uploads', headers)).json();
}

async function countStoredItems() {
  const { database, mediaDirectory } = testServer;
  const items = await Promise.all([
    database.selectFrom('songs').select('id').execute(),
    database.selectFrom('landmarks').select('hash').execute(),
    listMediaFiles(mediaDirectory),
  ]);
  return items.flat().length;
}

async function createOwner() {
  owner = (await testServer.signIn()).headers;
}

async function deleteOwner() {
  await sendRequest('DELETE', '/me', owner);
}

describe('my uploads', () => {
  beforeEach(createOwner);
  afterEach(deleteOwner);

  it('requires sign-in', async () => {
    expect(
      (await postAudio(`${testServer.url}/uploads`, musicMp3)).status,
    ).toBe(401);
  });

  it('keeps an untagged file as a private song with the name of the file', async () => {
    expect((await keepFile(musicMp3)).song).toMatchObject({
      title: 'Café demo',
      artistIds: [],
      bpm: expect.closeTo(120, 0),
      verified: true,
      isPrivate: true,
    });
  });

  it('reads the tags, but stores no cover', async () => {
    const tag = createId3Tag({ title: 'Été', artist: 'Zoë', genre: 'Jazz' });

    const { song } = await keepFile(Buffer.concat([tag, musicMp3]));

    expect(song).toMatchObject({
      title: 'Été',
      artist: 'Zoë',
      genres: ['jazz'],
      artUrl: null,
    });
  });

  it.each([
    [{ isExplicit: true }, { explicit: true }],
    [{ year: 1987 }, { year: 1987 }],
    [{ year: 9999 }, { year: null }],
  ])('stores the tag %j as %j', async (tags, expectedFields) => {
    const { song } = await keepFile(
      Buffer.concat([createId3Tag(tags), musicMp3]),
    );

    expect(song).toMatchObject(expectedFields);
  });

  it('applies no content filter', async () => {
    await keepFile(
      Buffer.concat([
        createId3Tag({ title: 'White Christmas', genre: 'Comedy' }),
        musicMp3,
      ]),
    );

    expect(
      await testServer.database
        .selectFrom('songs')
        .select('hasExcludedContent')
        .execute(),
    ).toEqual([{ hasExcludedContent: false }]);
  });

  it('stores an MP3 that starts inside a frame as one that starts with a frame', async () => {
    const { song } = await keepFile(musicMp3.subarray(100));

    const response = await sendRequest('GET', song.audioUrl, owner);

    expect((await fileTypeFromBuffer(response.rawPayload))?.ext).toBe('mp3');
  });

  it('rejects a track with no steady beat', async () => {
    expect((await keepFile(silentWav)).code).toBe('no_steady_beat');
  });

  it('keeps a track with no steady beat when the user states its tempo', async () => {
    expect((await keepFile(silentWav, '?bpm=72.5')).song).toMatchObject({
      bpm: 72.5,
      firstBeatS: null,
    });
  });

  it('lists a file that was kept twice once, with the quota that it uses', async () => {
    const upload = await keepFile(musicMp3);
    await keepFile(musicMp3);

    expect(await listUploads()).toMatchObject({
      uploads: [upload],
      usedBytes: upload.sizeBytes,
      quotaBytes: UPLOAD_QUOTA_BYTES,
    });
  });

  it('admits only one of two concurrent uploads when one fits the quota', async () => {
    const [first, ...others] = [1, 2, 3].map(seed =>
      createMusicWav({ seed, durationS: 1 }),
    );
    const { sizeBytes } = await keepFile(first, '?bpm=120');
    await testServer.database
      .updateTable('audioFiles')
      .set({ sizeBytes: UPLOAD_QUOTA_BYTES - sizeBytes })
      .execute();

    const results = await Promise.all(
      others.map(file => keepFile(file, '?bpm=120')),
    );

    expect(results.flatMap(result => result.code ?? [])).toEqual([
      'quota_exceeded',
    ]);
  });

  it('stores nothing when the media directory is full', async () => {
    vi.mocked(writeFile).mockRejectedValueOnce({ code: 'ENOSPC' });

    expect(await keepFile(silentWav, '?bpm=120')).toMatchObject({
      message: expect.stringContaining('storage is full'),
    });
    expect(await countStoredItems()).toBe(0);
  });

  it('deletes the song, its fingerprint and its files', async () => {
    const { song } = await keepFile(musicMp3);

    await sendRequest('DELETE', `/uploads/${song.id}`, owner);

    expect(await countStoredItems()).toBe(0);
  });

  it('keeps the id of a deleted song marked as an upload', async () => {
    const { song } = await keepFile(musicMp3);

    await sendRequest('DELETE', `/uploads/${song.id}`, owner);

    expect(await findUploadIds(testServer.database, [song.id])).toContain(
      song.id,
    );
  });

  it('deletes the song, its fingerprint and its files with the account', async () => {
    await keepFile(musicMp3);
    expect(await countStoredItems()).toBeGreaterThan(0);

    await deleteOwner();

    expect(await countStoredItems()).toBe(0);
  });
});

describe('access to an upload', () => {
  const headersByUser: Record<string, Headers> = { 'a visitor': {} };
  let upload: Upload;

  beforeAll(async () => {
    await createOwner();
    headersByUser['the owner'] = owner;
    headersByUser['another user'] = (await testServer.signIn()).headers;
    upload = await keepFile(musicMp3);
  });
  afterAll(deleteOwner);

  describe.each([
    ['the owner', 'can', true],
    ['another user', 'cannot', false],
    ['a visitor', 'cannot', false],
  ])('%s %s', (user, _, hasAccess) => {
    it('search for it', async () => {
      const response = await sendRequest(
        'GET',
        '/songs/search?q=cafe+demo',
        headersByUser[user],
      );

      expect(response.json().songs).toEqual(hasAccess ? [upload.song] : []);
    });

    it('identify it', async () => {
      const response = await postAudio(
        `${testServer.url}/bpm/identify`,
        musicMp3,
        { headers: headersByUser[user] },
      );

      expect(await response.json()).toMatchObject({
        song: hasAccess ? upload.song : null,
      });
    });

    it('read its beats', async () => {
      const response = await sendRequest(
        'GET',
        `/songs/${upload.song.id}/beats`,
        headersByUser[user],
      );

      expect(response.json().fullBeats !== null).toBe(hasAccess);
    });

    it.each(['audioUrl', 'previewUrl'] as const)('play its %s', async field => {
      const response = await sendRequest(
        'GET',
        upload.song[field],
        headersByUser[user],
      );

      expect(response.statusCode).toBe(hasAccess ? 200 : 404);
    });
  });

  it.each(['PATCH', 'DELETE'] as const)(
    "responds with 404 to another user's %s",
    async method => {
      const response = await sendRequest(
        method,
        `/uploads/${upload.song.id}`,
        headersByUser['another user'],
        { bpm: 99 },
      );

      expect(response.statusCode).toBe(404);
      expect((await listUploads()).uploads).toEqual([upload]);
    },
  );

  it('serves an MP3 unchanged', async () => {
    const response = await sendRequest('GET', upload.song.audioUrl, owner);

    expect(response.rawPayload.equals(musicMp3)).toBe(true);
  });

  it('forbids caches to store the audio', async () => {
    const response = await sendRequest('GET', upload.song.audioUrl, owner);

    expect(response.headers['cache-control']).toBe('private, no-store');
  });
});
