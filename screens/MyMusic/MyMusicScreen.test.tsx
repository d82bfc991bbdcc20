import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Sheet } from '../../components/Sheet';
import { createSongFile } from '../../test/audio/songFile';
import { createTestServices } from '../../test/phone/createTestServices';
import { getTrackTitles } from '../../test/phone/playlistSteps';
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  renderAppAtPath,
} from '../../test/phone/renderApp';

const TITLES = ['Overpass', 'Tidewater'];

let services;

/** An offline guest, with two songs at 162 BPM in the shared music directory. */
beforeEach(async () => {
  services = createTestServices();
  services.networkMonitor.setOnline(false);
  for (const title of TITLES) {
    services.musicFiles.ownFiles.set(
      `Music/${title}.wav`,
      createSongFile({ title, bpm: 162 }),
    );
  }
  await renderAppAtPath('my-music', services);
});

async function buildPlaylist() {
  await pressButton('Scan this phone');
  await pressButton('Build from my music');
  await pressButton('Generate');
}

function advanceClock(durationS) {
  return act(() => services.audioPlayer.advanceClock(durationS));
}

it('plays a song locked to the target, with the click, after a restart', async () => {
  await buildPlaylist();
  screen.unmount();
  await renderApp(services);
  await pressButton(/Not saved yet/);

  await pressButton('Listen');
  await pressByRole('checkbox', 'Click');
  await advanceClock(5);

  const { clips, tones } = services.audioPlayer;
  expect(clips[0].rate).toBeCloseTo(160 / 162, 4);
  expect(tones[2].timeS - tones[1].timeS).toBeCloseTo(60 / 160, 4);
});

it('plays the next song when a file was deleted', async () => {
  await buildPlaylist();
  const [firstTitle, secondTitle] = await getTrackTitles();
  services.musicFiles.ownFiles.delete(`Music/${firstTitle}.wav`);

  await pressButton('Listen');
  await advanceClock(1);

  expect(screen.getByRole('heading', { name: secondTitle })).toBeOnTheScreen();
});

it('leads to My music, not to Replace, when every file of a playlist was deleted', async () => {
  await buildPlaylist();
  services.musicFiles.ownFiles.clear();

  act(() => services.foregroundMonitor.emit(true));
  await pressButton('Add files');

  expect(screen.getByRole('heading', { name: 'My music' })).toBeOnTheScreen();
});

describe('"Needs connection" on Build', () => {
  beforeEach(async () => {
    await pressButton('Scan this phone');
    await screen.findByText('Overpass');
    screen.unmount();
    await renderApp(services);
    await pressButton('Generate');
    await screen.findByText('Needs connection');
  });

  it("offers the device's music", async () => {
    await pressButton('Use my music');
    await pressButton('Generate');

    expect((await getTrackTitles()).sort()).toEqual(TITLES);
  });

  it('is cleared when the music source changes', async () => {
    await pressButton('Music from the catalogue');
    await pressByRole('radio', /^This device/);

    await waitFor(() =>
      expect(screen.queryByText('Needs connection')).toBeNull(),
    );
  });
});

it('lists a file that was deleted while the app was in the background', async () => {
  await pressButton('Scan this phone');
  services.musicFiles.ownFiles.delete('Music/Overpass.wav');

  act(() => services.foregroundMonitor.emit(true));
  await pressButton('See why');

  expect(screen.getByText('File not found')).toBeOnTheScreen();
});

it('leads to Settings when the permission is denied', async () => {
  services.permissionService.requestPermission.mockResolvedValue('denied');

  await pressButton('Scan this phone');
  await pressButton('Open Settings');

  expect(services.permissionService.openSettings).toHaveBeenCalled();
});

it('gives a picked song without a beat the typed tempo', async () => {
  services.musicFiles.pickedFiles = {
    'drone.wav': createSongFile({ title: 'Drone', bpm: 0 }),
  };
  await pressButton('Choose files');

  await pressButton('Edit Drone');
  await enterText('Beats per minute', '90');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: /^Drone,.* 90 BPM/ }),
  ).toBeOnTheScreen();
});

it("offers to leave out only the genres of the device's songs", async () => {
  await pressButton('Scan this phone');
  await pressButton('Build from my music');
  await pressButton('Tune');

  await pressButton(/Leave out/);

  const sheet = within(screen.UNSAFE_getByType(Sheet));
  expect(sheet.getByRole('checkbox')).toHaveAccessibleName('Rock');
});
