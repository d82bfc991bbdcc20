import { fireEvent, screen, within } from '@testing-library/react-native';
import { Sheet } from '../../components/Sheet';
import { ApiError } from '../../model/errors';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import {
  FAKE_PLAYLIST_URL,
  REFUSED_RESULT,
} from '../../test/fakes/FakeExportService';
import {
  createExportServices,
  renderDraft,
} from '../../test/phone/exportSteps';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderAppAtPath,
  setOnline,
} from '../../test/phone/renderApp';

const TRACKS = ['First Light', 'Overpass'].map(title =>
  createTrack({ title, artist: 'Mona Vale', durationS: 300 }),
);
const PLAYLIST = createPlaylist({ tracks: TRACKS, durationS: 600 });
const RUNNING_RESULT = {
  status: 'running',
  searchedCount: 1,
  addedCount: 0,
  url: null,
} as const;

let services: ReturnType<typeof createExportServices>;

beforeEach(() => {
  services = createExportServices();
});

function openPlaylist(playlist = PLAYLIST) {
  return renderDraft(playlist, services);
}

async function openSheet(playlist = PLAYLIST) {
  await openPlaylist(playlist);
  await pressButton('Export');
}

async function exportToSpotify(result = {}) {
  services.exportService.setStatus('spotify', 'connected');
  services.exportService.result = result;
  await openSheet();
  await pressButton('Export to Spotify');
}

function listJobIds() {
  return services.exportService.requests.map(({ jobId }) => jobId);
}

describe('streaming export', () => {
  it('opens the new playlist', async () => {
    await exportToSpotify();

    await pressButton('Open in Spotify');

    expect(services.shareService.openUrl).toHaveBeenCalledWith(
      FAKE_PLAYLIST_URL,
    );
  });

  it('preselects the service that the covers open', async () => {
    const tracks = [createTrack({ previewUrl: null, audioUrl: null })];
    await openPlaylist(createPlaylist({ tracks }));
    await screen.findByText('Tap a cover to open Spotify.');

    await pressButton('Export');

    expect(await screen.findByRole('radio', { name: /Spotify/ })).toBeChecked();
  });

  it('makes the first connected service the default', async () => {
    await openSheet();
    await pressByRole('radio', /Apple Music/);

    await pressButton('Connect Apple Music and export');
    await pressButton('Export again');

    expect(
      await screen.findByText('Connected · your default'),
    ).toBeOnTheScreen();
  });

  it('exports another playlist to the connected default with one tap', async () => {
    await openSheet();
    await pressButton('Connect Spotify and export');
    screen.unmount();

    await openSheet(createPlaylist());

    expect(
      await screen.findByRole('button', { name: 'Open in Spotify' }),
    ).toBeOnTheScreen();
  });

  it('exports nothing when the user closes the browser', async () => {
    services.authBrowser.runFlow.mockResolvedValue(null);
    await openSheet();

    await pressButton('Connect Spotify and export');

    expect(listJobIds()).toEqual([]);
  });

  it('shows a running job again after a restart of the app', async () => {
    await exportToSpotify(RUNNING_RESULT);
    screen.unmount();

    await openSheet();

    expect(
      await screen.findByLabelText('1 of 2 found so far'),
    ).toBeOnTheScreen();
  });

  it('shows the result of a job that ended while offline', async () => {
    await exportToSpotify(RUNNING_RESULT);
    await setOnline(services, false);
    await screen.findByText('Needs connection');
    services.exportService.result = {};

    await setOnline(services, true);

    expect(await screen.findByText('Ready in Spotify')).toBeOnTheScreen();
  });

  it('repeats the jobId after a lost response', async () => {
    jest
      .spyOn(services.exportService, 'getJob')
      .mockRejectedValueOnce(
        new ApiError('network_unavailable', 'Needs connection'),
      );
    await exportToSpotify();
    await screen.findByText('Needs connection');

    await pressButton('Export to Spotify');

    expect(listJobIds()[1]).toBe(listJobIds()[0]);
  });

  it('returns to the services when a job is cancelled', async () => {
    await exportToSpotify(RUNNING_RESULT);
    await advanceTime(1000);

    await pressButton('Cancel export');

    expect(await screen.findByText('Export 2 songs')).toBeOnTheScreen();
  });

  it.each([
    ['refused', 'Spotify refused'],
    ['rate_limited', 'Spotify is busy'],
    ['quota_exceeded', 'No more exports today'],
  ])('explains the failure %s', async (failure, expectedText) => {
    await exportToSpotify({ ...REFUSED_RESULT, failure });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('resumes the same job after reconnecting', async () => {
    await exportToSpotify({ status: 'failed', failure: 'expired' });

    await pressButton('Reconnect Spotify');

    expect(listJobIds()[1]).toBe(listJobIds()[0]);
  });

  it('replaces a missing song that leaves the playlist short', async () => {
    await exportToSpotify({
      addedCount: 1,
      missingSongIds: [TRACKS[1].songId],
    });
    await screen.findByText('5 min short of your workout.');

    await pressButton('Replace');

    await screen.findByText(/^Replaced /);
    expect(screen.queryByLabelText(/^Overpass, Mona Vale/)).toBeNull();
  });

  it('creates a job for a second playlist with the same songs', async () => {
    await exportToSpotify();
    screen.unmount();
    await openSheet(createPlaylist({ tracks: TRACKS }));

    await pressButton('Export to Spotify');

    expect(new Set(listJobIds()).size).toBe(2);
  });

  it('creates a new job from "Export to…" after a completed one', async () => {
    await exportToSpotify();
    await pressButton('Close');
    await pressButton('More actions');
    await pressButton('Export to…');

    await pressButton('Export to Spotify');

    expect(new Set(listJobIds()).size).toBe(2);
  });

  it('shows a running job after the playlist is reordered', async () => {
    await exportToSpotify(RUNNING_RESULT);
    screen.unmount();

    await openSheet(
      createPlaylist({ id: PLAYLIST.id, tracks: [TRACKS[1], TRACKS[0]] }),
    );

    expect(
      await screen.findByLabelText('1 of 2 found so far'),
    ).toBeOnTheScreen();
  });
});

describe('the end of a job', () => {
  const COMPLETION_TEXT = '“Steady 160” is in Spotify, with 2 songs';

  beforeEach(() => exportToSpotify(RUNNING_RESULT));

  async function endJob(result) {
    services.exportService.result = result;
    await advanceTime(1000);
  }

  it.each([
    [COMPLETION_TEXT, {}],
    ["“Steady 160” didn't finish exporting. Spotify refused.", REFUSED_RESULT],
  ])(
    'is announced after the sheet closes: %s',
    async (expectedText, result) => {
      await pressButton('Close');

      await endJob(result);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('opens from its announcement', async () => {
    await pressButton('Close');
    await endJob(REFUSED_RESULT);

    await pressButton('View');

    expect(await screen.findByText('Export stopped')).toBeOnTheScreen();
  });

  it('is not announced while the sheet shows it', async () => {
    await endJob({});

    expect(screen.queryByText(COMPLETION_TEXT)).toBeNull();
  });
});

describe('files', () => {
  it('saves a CSV file while offline', async () => {
    services.networkMonitor.setOnline(false);
    await openSheet();
    await screen.findByText('Needs connection');

    await pressButton(/CSV file/);

    expect(services.shareService.saveFile).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'Steady 160.csv',
        text: expect.stringContaining('"Overpass","Mona Vale"'),
      }),
    );
  });

  it('copies the songs when no service is configured', async () => {
    services.exportService.connections = [];
    await openSheet();

    await pressButton(/Copy as text/);

    expect(services.shareService.copyText).toHaveBeenCalledWith(
      'Mona Vale - First Light\nMona Vale - Overpass',
    );
  });
});

describe('export settings', () => {
  it('disconnects a service', async () => {
    services.exportService.setStatus('spotify', 'connected');
    await renderAppAtPath('export-settings', services);

    await pressButton('Disconnect Spotify');
    const sheet = within(screen.UNSAFE_getByType(Sheet));
    fireEvent.press(sheet.getByText('Disconnect'));

    expect(await screen.findByLabelText('Connect Spotify')).toBeOnTheScreen();
  });

  it('shows the default service in Profile', async () => {
    await renderAppAtPath('profile', services);
    await pressButton(/Export to/);

    await pressByRole('radio', /YouTube Music/);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Export to/ })).toHaveTextContent(
      /YouTube Music/,
    );
  });
});

describe("Apple Music's preview", () => {
  const preview = {
    songId: TRACKS[0].songId,
    songUrl: 'https://streaming.test/song',
    previewUrl: 'https://streaming.test/preview.m4a',
    artUrl: null,
  };

  beforeEach(async () => {
    services.exportService.applePreviews = [preview];
    await openPlaylist();
    await screen.findByLabelText('Listen to First Light on Apple Music');
  });

  it('plays on a tap', async () => {
    await pressButton('Preview First Light');

    expect(services.audioPlayer.getAudibleUrls()).toEqual([preview.previewUrl]);
  });

  it('does not play in Listen', async () => {
    const loadClip = jest.spyOn(services.audioPlayer, 'loadClip');

    await pressButton('Listen');

    expect(loadClip).not.toHaveBeenCalled();
  });
});
