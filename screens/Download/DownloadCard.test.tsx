import { act, screen } from '@testing-library/react-native';
import { createMusicStores } from '../../stores/music/MusicStores';
import { createSongFile } from '../../test/audio/songFile';
import { createPutRequest } from '../../test/factories/mutations';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { DECODED_CLIP_URL } from '../../test/fakes/FakeAudioPlayer';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderAppAtPath,
  setOnline,
  signInDevice,
} from '../../test/phone/renderApp';
import { storePlaylist } from '../../test/sync/serverPlaylists';

async function downloadNewPlaylist(services) {
  await renderApp(services);
  await pressButton('Generate');
  await pressButton('More actions');
  await pressButton(/^Download/);
}

describe('a downloaded playlist', () => {
  it('plays from the Shelf after a restart without a connection', async () => {
    const services = await signInDevice();
    await downloadNewPlaylist(services);
    await setOnline(services, false);
    screen.unmount();

    await renderAppAtPath('shelf', services);
    await pressButton(/Ready without signal$/);
    await pressButton('Listen');
    await act(() => services.audioPlayer.advanceClock(1));

    expect(services.audioPlayer.getAudibleUrls()).toEqual([DECODED_CLIP_URL]);
  });

  it('is still offered for another playlist of the same songs', async () => {
    const services = await signInDevice();
    const { tracks } = await storePlaylist(services.api, 'Trail');
    const copy = createPlaylist({ tracks });
    await services.api.sync.putPlaylist(createPutRequest(copy));
    await renderAppAtPath('shelf', services);
    await pressButton(/^Trail,/);
    await pressButton('Download');
    screen.unmount();

    await renderAppAtPath(`playlist/${copy.id}`, services);

    expect(screen.getByText('Takes no extra space')).toBeVisible();
  });

  it('completes with Try again after the storage was full', async () => {
    const services = await signInDevice();
    const { id } = await storePlaylist(services.api, 'Trail');
    services.downloadFiles.maxFileCount = 1;
    await renderAppAtPath(`playlist/${id}`, services);
    await pressButton('Download');
    await screen.findByText('Not enough space');

    services.downloadFiles.maxFileCount = Infinity;
    await pressButton('Try again');

    expect(screen.getByText('Ready without signal')).toBeVisible();
  });
});

describe("a playlist of the user's own files", () => {
  let services;
  let path;

  beforeEach(async () => {
    services = await signInDevice();
    services.musicFiles.ownFiles.set('Music/01.wav', createSongFile());
    const { deviceMusic, musicScan } = createMusicStores(services);
    const scan = musicScan.getState().scanDevice();
    await advanceTime(100);
    await scan;
    const [{ id: songId }] = deviceMusic.getState().songs;
    const playlist = createPlaylist({
      tracks: [createTrack({ songId, isPrivate: true })],
    });
    await services.api.sync.putPlaylist(createPutRequest(playlist));
    path = `playlist/${playlist.id}`;
  });

  it('is ready without a download', async () => {
    await renderAppAtPath(path, services);

    expect(await screen.findByText('Ready without signal')).toBeVisible();
  });

  it('reports a deleted file before it is played', async () => {
    services.musicFiles.ownFiles.clear();

    await renderAppAtPath(path, services);

    expect(await screen.findByText(/^1 file is missing/)).toBeVisible();
    expect(screen.queryByText('Ready without signal')).toBeNull();
  });

  it('exports an M3U8 file with the name of each file, and no directory', async () => {
    await renderAppAtPath(path, services);

    await pressButton('Export');
    await pressButton(/^M3U8 file/);

    expect(services.shareService.saveFile.mock.calls[0][0].text).toContain(
      '\n./01.wav\n',
    );
  });
});
