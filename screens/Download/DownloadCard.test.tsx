import { act, screen } from '@testing-library/react-native';
import { DECODED_CLIP_URL } from '../../test/fakes/FakeAudioPlayer';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderAppAtPath,
  setOnline,
  signInDevice,
} from '../../test/phone/renderApp';

const SHEET_DISMISSAL_MS = 200;

async function downloadNewPlaylist(services) {
  await renderApp(services);
  await pressButton('Generate');
  await pressButton('More actions');
  await pressButton(/^Download/);
  await advanceTime(SHEET_DISMISSAL_MS);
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

  it('completes with Try again after the storage was full', async () => {
    const services = await signInDevice();
    services.downloadFiles.maxFileCount = 4;
    await downloadNewPlaylist(services);
    await screen.findByText('Not enough space');

    services.downloadFiles.maxFileCount = Infinity;
    await pressButton('Try again');

    expect(screen.getByText('Ready without signal')).toBeVisible();
  });
});
