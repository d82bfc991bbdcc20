import { screen } from '@testing-library/react-native';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createTestServices } from '../../test/phone/createTestServices';
import { renderDraft } from '../../test/phone/exportSteps';
import { pressButton } from '../../test/phone/renderApp';

it('keeps the edited tempo when picking songs fails', async () => {
  const services = createTestServices();
  services.networkMonitor.setOnline(false);
  const playlist = createPlaylist({
    mode: 'ride',
    segments: [{ startS: 0, endS: 200, type: 'climb', gradePct: 5, bpm: 75 }],
    tracks: [createTrack({ segmentRef: 0 })],
  });
  await renderDraft(playlist, services);
  await pressButton(/^Climb, .* 75 BPM/);
  await pressButton('Increase Section BPM');

  await pressButton('Pick songs at 76 BPM');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Pick songs at 76 BPM' }),
  ).toBeEnabled();
});
