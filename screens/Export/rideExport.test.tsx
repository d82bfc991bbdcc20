import { screen } from '@testing-library/react-native';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import {
  createExportServices,
  renderDraft,
} from '../../test/phone/exportSteps';
import { pressButton } from '../../test/phone/renderApp';

describe('the export of a ride', () => {
  const segments = [
    { startS: 0, endS: 200, type: 'climb', gradePct: 5, bpm: 75 },
    { startS: 200, endS: 400, type: 'descent', gradePct: -5, bpm: 100 },
  ];
  const tracks = [0, 0, 1].map(segmentRef =>
    createTrack({
      title: segments[segmentRef].type,
      segmentRef,
      playDurationS: 100 + 100 * segmentRef,
    }),
  );
  let services;

  async function openRideSheet() {
    await renderDraft(
      createPlaylist({ mode: 'ride', segments, tracks }),
      services,
    );
    await pressButton('Export');
  }

  beforeEach(async () => {
    services = createExportServices();
    await openRideSheet();
  });

  it('sends only the songs that keep it on its segments', async () => {
    await pressButton('Connect Spotify and export');

    expect(services.exportService.requests[0].tracks).toHaveLength(2);
  });

  it('names the omitted song after a one-tap export', async () => {
    await pressButton('Connect Spotify and export');
    screen.unmount();

    await openRideSheet();

    await screen.findByText('Ready in Spotify');
    expect(screen.getByText('“climb”')).toBeOnTheScreen();
  });

  it('sends every song on request', async () => {
    await pressButton('Connect Spotify and export');
    await pressButton('Export all 3 songs instead');

    await pressButton('Export to Spotify');

    expect(services.exportService.requests[1].tracks).toHaveLength(3);
  });
});
