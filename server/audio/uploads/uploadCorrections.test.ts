import type { Upload } from '../../../model/upload';
import { postAudio } from '../../../test/audio/postAudio';
import { createMusicWav } from '../../../test/audio/synthesizeMusic';
import { createPlaylist, createTrack } from '../../../test/factories/playlist';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { SimulatedDevice } from '../../../test/sync/SimulatedDevice';

const testServer = setUpTestServer();
const musicWav = createMusicWav({ bpm: 120, durationS: 6 });

let userCount = 0;
let email: string;
let headers: Record<string, string>;
let upload: Upload;

beforeEach(async () => {
  email = `owner${++userCount}@example.com`;
  headers = (await testServer.signIn(email)).headers;
  const response = await postAudio(`${testServer.url}/uploads`, musicWav, {
    headers,
  });
  upload = (await response.json()) as Upload;
});

async function correctUpload(body: object) {
  const url = `/uploads/${upload.song.id}`;
  return (
    await testServer.server.inject({ method: 'PATCH', url, headers, body })
  ).json();
}

async function fetchJson(url: string) {
  return (await testServer.server.inject({ url, headers })).json();
}

describe('a corrected tempo', () => {
  it('is listed beside the measured one', async () => {
    await correctUpload({ bpm: 60 });

    expect((await fetchJson('/uploads')).uploads).toMatchObject([
      { song: { bpm: 60 }, measuredBpm: upload.song.bpm },
    ]);
  });

  it('restores the beat offset after a mistyped one', async () => {
    await correctUpload({ bpm: 210 });

    const { song } = await correctUpload({ bpm: 120 });

    expect(song.firstBeatS).toBeCloseTo(0.1, 1);
  });

  it('leaves the measured beats', async () => {
    await correctUpload({ bpm: 210 });

    const { fullBeats } = await fetchJson(`/songs/${upload.song.id}/beats`);

    expect(fullBeats.beatTimesS).toHaveLength(12);
  });
});

describe('a corrected name', () => {
  it('is found by a search', async () => {
    const names = { title: 'Утренний бег', artist: 'Группа' };

    await correctUpload(names);

    const query = encodeURIComponent('группа бег');
    expect((await fetchJson(`/songs/search?q=${query}`)).songs).toMatchObject([
      names,
    ]);
  });

  it('leaves the tempo', async () => {
    const { song } = await correctUpload({ title: 'Canal' });

    expect(song.bpm).toBe(upload.song.bpm);
  });

  it('cannot be a blank title', async () => {
    expect((await correctUpload({ title: ' ' })).message).toContain(
      'Give the song a title.',
    );
  });
});

describe('a playlist that another device has synced', () => {
  let device: SimulatedDevice;

  beforeEach(async () => {
    const { id, title, bpm } = upload.song;
    const tracks = [createTrack({ songId: id, title, bpm, isPrivate: true })];
    device = new SimulatedDevice(testServer);
    await device.signIn(email);
    device.app.shelf
      .getState()
      .savePlaylist(createPlaylist({ targetBpm: 123, tracks }));
    await device.syncReliably();
  });

  it('receives the correction', async () => {
    await correctUpload({ title: 'Canal', bpm: 126 });

    await device.syncReliably();

    expect(device.listPlaylists()).toMatchObject([
      { tracks: [{ title: 'Canal', bpm: 126, matchedBpm: 126 }] },
    ]);
  });

  it('loses the audio of a deleted upload', async () => {
    const url = `/uploads/${upload.song.id}`;
    await testServer.server.inject({ method: 'DELETE', url, headers });

    await device.syncReliably();

    expect(device.listPlaylists()[0].tracks[0].audioUrl).toBeNull();
  });

  it('keeps an offline edit, without a conflict', async () => {
    const [{ id }] = device.listPlaylists();
    await device.setOnline(false);
    device.app.shelf
      .getState()
      .updatePlaylist(id, playlist => ({ ...playlist, title: 'Renamed' }));
    await correctUpload({ bpm: 126 });

    await device.syncReliably();

    expect(device.listPlaylists()).toMatchObject([
      { title: 'Renamed', syncState: 'synced', tracks: [{ bpm: 126 }] },
    ]);
  });
});
