import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { insertSongs } from '../../test/server/insertSongs';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { createAccount } from '../../test/sync/createAccount';
import { replaceSongWithTombstone } from '../audio/uploads/uploadRepository';
import { parseAppLinksConfig } from './AppLinksConfig';

const FINGERPRINT = Array(32).fill('AB').join(':');

const webDirectory = mkdtempSync(path.join(tmpdir(), 'instep-web-'));
mkdirSync(path.join(webDirectory, 'assets'));
copyFileSync('web/share.html', path.join(webDirectory, 'share.html'));
afterAll(() => rmSync(webDirectory, { recursive: true }));

const testServer = setUpTestServer(() => ({
  config: {
    webDirectory,
    appLinks: parseAppLinksConfig({
      IOS_TEAM_ID: 'TEAM123456',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
    }),
  },
}));

describe('GET /share/:shareId', () => {
  async function sharePrivateSong({ isUploader = true } = {}) {
    const account = await createAccount(testServer);
    const uploader = isUploader ? account : await createAccount(testServer);
    const song = createSong({
      title: 'Secret title',
      artist: 'Secret artist',
      isrc: 'SecretIsrc',
      audioUrl: '/media/Secret',
    });
    await insertSongs(testServer.database, [song], uploader.user.id);
    const playlist = await account.sharePlaylist(
      createPlaylist({ tracks: [createTrack({ isPrivate: false }, song)] }),
    );
    return {
      account,
      song,
      playlist,
      url: `/share/${playlist.shareId}`,
      secrets: new RegExp(`Secret|${song.id}`),
    };
  }

  it('has no owner, email or playlist id', async () => {
    const { user, sharePlaylist } = await createAccount(testServer);
    const { id, shareId } = await sharePlaylist();

    const response = await testServer.server.inject(`/share/${shareId}`);

    expect(response.statusCode).toBe(200);
    expect(response.body).not.toMatch(
      new RegExp(`${user.id}|${user.email}|${id}`),
    );
  });

  it('shows a private song as "Private track", even to its owner', async () => {
    const { account, url, secrets } = await sharePrivateSong();

    const response = await account.sendRequest('GET', url);

    expect(response.json().playlist.tracks[0].title).toBe('Private track');
    expect(response.body).not.toMatch(secrets);
  });

  it('reveals nothing of a deleted upload, even when a client omits isPrivate', async () => {
    const { account, song, url, secrets } = await sharePrivateSong();
    await replaceSongWithTombstone(
      testServer.database,
      account.user.id,
      song.id,
    );

    const response = await testServer.server.inject(url);

    expect(response.statusCode).toBe(200);
    expect(response.body).not.toMatch(secrets);
  });

  it("resolves a private song's audio in its uploader's own playlist", async () => {
    const { playlist } = await sharePrivateSong();

    expect(playlist.tracks[0]).toMatchObject({
      isPrivate: true,
      audioUrl: '/media/Secret',
    });
  });

  it("resolves no audio for another user's private song", async () => {
    const { playlist } = await sharePrivateSong({ isUploader: false });

    expect(playlist.tracks[0].audioUrl).toBeNull();
  });
});

describe('GET /s/:shareId', () => {
  async function openSharePage(title: string) {
    const { sharePlaylist } = await createAccount(testServer);
    const { shareId } = await sharePlaylist(createPlaylist({ title }));
    return testServer.server.inject(`/s/${shareId}`);
  }

  it('describes the playlist in link-preview tags', async () => {
    const { body } = await openSharePage('Tuesday tempo');

    expect(body).toContain('property="og:title" content="Tuesday tempo"');
    expect(body).toContain('content="160 BPM · 3 songs · 10\u00A0min"');
  });

  it('escapes markup in the title', async () => {
    const { body } = await openSharePage('"></title><b>');

    expect(body).toContain('content="&quot;&gt;&lt;/title&gt;&lt;b&gt;"');
    expect(body).not.toContain('<b>');
  });

  it('keeps replacement patterns in the title as text', async () => {
    expect((await openSharePage('Costs $$ and $`')).body).toContain(
      '<title>Costs $$ and $` · Instep</title>',
    );
  });

  it('is neither cached nor indexed', async () => {
    expect((await openSharePage('Tuesday tempo')).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    });
  });

  it('returns the web client with status 404 for an unknown link', async () => {
    const response = await testServer.server.inject('/s/unknown');

    expect(response.statusCode).toBe(404);
    expect(response.body).toMatch(/<title>Not available.*id="root"/s);
  });
});

describe('app links', () => {
  it('associates share links with the iOS app', async () => {
    const response = await testServer.server.inject(
      '/.well-known/apple-app-site-association',
    );

    expect(response.json().applinks.details).toEqual([
      { appIDs: ['TEAM123456.app.instep'], components: [{ '/': '/s/*' }] },
    ]);
  });

  it('associates the site with the Android app', async () => {
    const response = await testServer.server.inject(
      '/.well-known/assetlinks.json',
    );

    expect(response.json()[0].target).toMatchObject({
      package_name: 'app.instep',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });

  it('names a malformed variable', () => {
    expect(() =>
      parseAppLinksConfig({ ANDROID_CERT_FINGERPRINTS: 'AB:CD' }),
    ).toThrow('ANDROID_CERT_FINGERPRINTS');
  });
});
