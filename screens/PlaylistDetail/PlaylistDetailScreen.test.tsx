import { act, fireEvent, screen } from '@testing-library/react-native';
import { playlistSchema } from '../../model/playlist';
import { StoredValue } from '../../stores/StoredValue';
import { createSegments } from '../../test/factories/generation';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  getTotalDurationS,
  getTrackRows,
  getTrackTitles,
  scrollToRow,
} from '../../test/phone/playlistSteps';
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  renderAppAtPath,
  setOnline,
} from '../../test/phone/renderApp';

async function generatePlaylist(songs?) {
  const services = await renderApp(createTestServices({ songs }));
  await pressButton('Generate');
  return services;
}

function openDraft(playlist) {
  const services = createTestServices();
  new StoredValue(services.keyValueStore, 'draft', playlistSchema).writeValue(
    playlist,
  );
  return renderAppAtPath(`playlist/${playlist.id}`, services);
}

function createSongs(songCount, overrides = {}) {
  return Array.from({ length: songCount }, () => createSong(overrides));
}

async function expandFirstTrack() {
  fireEvent.press((await getTrackRows())[0]);
}

async function showFirstTrackActions() {
  await expandFirstTrack();
  await pressButton('More song actions');
}

async function swipeFirstTrack() {
  fireEvent((await getTrackRows())[0], 'remove');
}

describe('editing', () => {
  let services;
  let titles;

  beforeEach(async () => {
    services = await generatePlaylist(createSongs(20, { durationS: 500 }));
    titles = await getTrackTitles();
  });

  it('removes a swiped track', async () => {
    await swipeFirstTrack();

    expect(await getTrackTitles()).toEqual(titles.slice(1));
  });

  it('restores a removed track on Undo', async () => {
    await showFirstTrackActions();
    await pressButton(`Remove ${titles[0]}`);

    await pressButton('Undo');

    expect(await getTrackTitles()).toEqual(titles);
  });

  it('moves a track down', async () => {
    await showFirstTrackActions();

    await pressButton('Move down');

    expect(await getTrackTitles()).toEqual([
      titles[1],
      titles[0],
      ...titles.slice(2),
    ]);
  });

  it('shows why an expanded track was chosen', async () => {
    await expandFirstTrack();

    expect(
      screen.getByRole('progressbar', { name: 'Tempo fit' }),
    ).toHaveAccessibilityValue({ now: 100 });
  });

  it('swaps only the expanded track', async () => {
    await expandFirstTrack();

    await pressButton('Swap');

    expect(await getTrackTitles()).toEqual([
      expect.not.stringMatching(`^${titles[0]}$`),
      ...titles.slice(1),
    ]);
  });

  it('adds three tracks for More like this', async () => {
    await showFirstTrackActions();

    await pressButton('More like this');

    expect(await getTrackTitles()).toHaveLength(titles.length + 3);
  });

  it('shows "Needs connection" for a swap while offline', async () => {
    await setOnline(services, false);
    await expandFirstTrack();

    await pressButton('Swap');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('marks a liked track', async () => {
    await expandFirstTrack();

    await pressButton('Like');

    expect(screen.getByRole('button', { name: 'Liked' })).toBeOnTheScreen();
  });

  it('replaces a track after Never', async () => {
    await expandFirstTrack();
    await pressButton('Never');

    await pressButton(/^This song/);

    await screen.findByText(/^Song blocked. Replaced/);
    expect(await getTrackTitles()).not.toContain(titles[0]);
  });

  it('keeps a regeneration pending when an earlier swap finishes', async () => {
    let rejectSwap;
    jest.spyOn(services.api.generation, 'revisePlaylist').mockReturnValue(
      new Promise((_resolve, reject) => {
        rejectSwap = reject;
      }),
    );
    jest
      .spyOn(services.api.generation, 'generatePlaylist')
      .mockReturnValue(new Promise(() => {}));
    await expandFirstTrack();
    await pressButton('Swap');
    await pressButton('More actions');
    await pressButton('Regenerate');

    await act(async () => rejectSwap(new Error('revisePlaylist failed')));

    expect(screen.getByLabelText('Picking songs')).toBeOnTheScreen();
  });

  it('offers Undo after regenerating', async () => {
    await pressButton('More actions');
    await pressButton('Regenerate');

    await pressButton('Undo');

    expect(await getTrackTitles()).toEqual(titles);
  });

  it('offers Undo after regenerating with another tuning', async () => {
    await pressButton('More actions');
    await pressButton(/^Change tuning/);
    await pressByRole('switch', 'Hide explicit songs');
    await pressButton('Regenerate');

    await pressButton('Undo');

    expect(await getTrackTitles()).toEqual(titles);
  });

  it('offers Undo when Generate replaces an edited draft', async () => {
    await swipeFirstTrack();
    await pressButton('Back');
    await pressButton('Generate');
    await screen.findByText('Replaced “Steady 160”');

    await pressButton('Undo');

    expect(await getTrackTitles()).toEqual(titles.slice(1));
  });

  it('moves a track from its new position after a removal', async () => {
    await swipeFirstTrack();
    await showFirstTrackActions();

    await pressButton('Move down');

    expect(await getTrackTitles()).toEqual([
      titles[2],
      titles[1],
      ...titles.slice(3),
    ]);
  });

  it('lists the export destinations from the menu', async () => {
    await pressButton('More actions');

    await pressButton(/^Export to…/);

    expect(
      await screen.findByRole('radio', { name: /Spotify/ }),
    ).toBeOnTheScreen();
  });

  it('renames the playlist', async () => {
    await pressButton('More actions');
    await pressButton('Rename');
    await enterText('Name', ' Track night ');

    await pressButton('Save name');

    expect(
      screen.getByRole('heading', { name: 'Track night' }),
    ).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('states a widened tolerance', async () => {
    await generatePlaylist(createSongs(12, { bpm: 164 }));

    expect(
      await screen.findByText('Widened to ±4 BPM to fill 30 min.'),
    ).toBeOnTheScreen();
  });

  it('says how few songs were found', async () => {
    await generatePlaylist(createSongs(3));

    expect(
      await screen.findByText('Only 3 songs found; widen genres'),
    ).toBeOnTheScreen();
  });

  it('fills a short playlist by lifting the artist spacing', async () => {
    await generatePlaylist(
      createSongs(4, { artistIds: ['only artist'], durationS: 500 }),
    );

    await pressButton('Let artists repeat');

    expect(await screen.findByText('Added 3 songs')).toBeOnTheScreen();
  });

  it('adds the near misses of a favoured artist', async () => {
    const nearMiss = createSong({
      title: 'Overpass',
      artist: 'Mona Vale',
      artistIds: ['mona vale'],
      bpm: 164,
    });
    await renderApp(
      createTestServices({
        songs: [nearMiss, ...createSongs(4, { durationS: 500 })],
      }),
    );
    await pressButton('Tune');
    await pressButton('Add artist');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'mona');
    await pressButton('Mona Vale');
    await pressButton('Apply');
    await pressButton('Generate');
    await screen.findByText(
      'No song by Mona Vale fits 160 BPM, but one is within 4 BPM.',
    );

    await pressButton('Add it');

    expect(await getTrackTitles()).toContain('Overpass');
  });

  it('adds songs to a run playlist that an edit left short', async () => {
    await renderApp(
      createTestServices({
        songs: createSongs(20, { bpm: 170, durationS: 560 }),
      }),
    );
    await pressByRole('radio', 'Run');
    await pressButton('Generate');
    await swipeFirstTrack();

    await pressButton('Add songs');

    expect(await getTotalDurationS()).toBeGreaterThanOrEqual(55 * 60);
  });
});

it('adds a searched song with its distance from the target', async () => {
  await generatePlaylist([
    createSong({ title: 'Overpass', bpm: 140 }),
    ...createSongs(4, { durationS: 500 }),
  ]);
  await pressButton('Add a song');
  await enterText('Song or artist', 'overpass');

  await pressButton(/^Overpass, .*20 BPM slow/);

  expect((await getTrackRows()).at(-1)).toHaveAccessibleName(
    /^Overpass, .*20 BPM slow/,
  );
});

it('adds a song from the BPM tab', async () => {
  await generatePlaylist([
    createSong({ title: 'Overpass', bpm: 140 }),
    ...createSongs(4, { durationS: 500 }),
  ]);
  await pressButton('Back');
  await pressByRole('tab', 'BPM');
  await pressByRole('radio', 'Search');
  await enterText('Song or artist', 'overpass');
  await pressButton(/^Overpass, /);
  await pressButton('Add to a playlist');

  await pressButton('Steady 160, 20 BPM slow');

  expect(await screen.findByText('Added “Overpass”')).toBeOnTheScreen();
});

it('shows no tempo chart for a steady playlist', async () => {
  await generatePlaylist(createSongs(4, { durationS: 500 }));
  await getTrackRows();

  expect(screen.queryByLabelText(/^Tempo chart/)).toBeNull();
});

it('shows both lengths of a track that its segment cuts', async () => {
  const ride = createPlaylist({
    mode: 'ride',
    segments: createSegments([{ durationS: 100, bpm: 160 }]),
    tracks: [createTrack({ segmentRef: 0, playDurationS: 100 })],
  });

  await openDraft(ride);

  expect(await screen.findByText(/1:40\sof\s3:20/)).toBeOnTheScreen();
});

it('says why Export leads when the songs have no full audio', async () => {
  await generatePlaylist(createSongs(4, { durationS: 500 }));

  expect(
    await screen.findByText(/play in full only in your streaming service/),
  ).toBeOnTheScreen();
});

it('links a song without audio to a streaming service', async () => {
  const { shareService } = await generatePlaylist([
    createSong({ title: 'Overpass' }),
  ]);

  await pressButton(/^Find Overpass on/);

  expect(shareService.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('Overpass'),
  );
});

describe('a playlist of 1,000 tracks', () => {
  const tracks = Array.from({ length: 1000 }, (_, index) =>
    createTrack({ title: `Track ${index}`, durationS: 80 }),
  );

  beforeEach(() => openDraft(createPlaylist({ tracks })));

  it('mounts only the rows near the viewport', async () => {
    await scrollToRow(500);

    expect((await getTrackRows()).length).toBeLessThan(30);
  });

  it('does not pass the expansion of a row to the track that reuses it', async () => {
    await expandFirstTrack();

    await scrollToRow(100);

    expect(screen.queryByText('Swap')).toBeNull();
  });

  it('keeps a track expanded while it is out of view', async () => {
    await expandFirstTrack();
    await scrollToRow(100);

    await scrollToRow(0);

    expect(screen.getByLabelText(/^Track 0,/)).toBeExpanded();
  });
});

it('explains a link to a playlist that is not on the device', async () => {
  await renderAppAtPath('playlist/unknown');

  expect(await screen.findByText("This playlist isn't here")).toBeOnTheScreen();
});
