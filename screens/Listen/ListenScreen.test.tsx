import { act, fireEvent, screen } from '@testing-library/react-native';
import { TONE_SOUNDS } from '../../domain/playback/listTones';
import { playlistSchema } from '../../model/playlist';
import { StoredValue } from '../../stores/StoredValue';
import {
  createPlayablePlaylist,
  createPlayableTrack,
  createRidePlaylist,
  TOUR_SWING,
} from '../../test/factories/playback';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  pressButton,
  pressByRole,
  renderAppAtPath,
  setOnline,
} from '../../test/phone/renderApp';

const PREVIEW_ONLY = { audioUrl: null, previewUrl: '/preview' };

let services;
let audio;

beforeEach(() => {
  services = createTestServices();
  audio = services.audioPlayer;
});

async function openPlaylist(playlist = createPlayablePlaylist()) {
  new StoredValue(services.keyValueStore, 'draft', playlistSchema).writeValue(
    playlist,
  );
  await renderAppAtPath(`playlist/${playlist.id}`, services);
}

async function startListening(playlist = createPlayablePlaylist()) {
  await openPlaylist(playlist);
  await pressButton('Listen');
}

function advanceClock(durationS) {
  return act(() => audio.advanceClock(durationS));
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Every render gives an element a new props object. */
async function listRerenderedNames(elementsByName, durationS) {
  const names = Object.keys(elementsByName);
  const initialProps = names.map(name => elementsByName[name].props);
  await advanceClock(durationS);
  return names.filter(
    (name, index) => elementsByName[name].props !== initialProps[index],
  );
}

it('shows each song as it starts', async () => {
  await startListening();

  await advanceClock(31);

  expect(getHeading('B')).toBeVisible();
});

it('seeks where the slider is released', async () => {
  await startListening();

  // The shared Slider shifts its range by one step.
  fireEvent(
    screen.UNSAFE_getAllByProps({ tapToSeek: true }).at(-1),
    'slidingComplete',
    21,
  );

  expect(audio.clips.at(-1).offsetS).toBe(20);
});

it("shows the song's own tempo when Lock to target is off", async () => {
  const tracks = [createPlayableTrack('A', { bpm: 158 })];
  await startListening(createPlaylist({ tracks }));

  await pressByRole('checkbox', 'Lock to target');
  await advanceClock(2);

  expect(screen.getByLabelText('Playing at 158 BPM')).toBeVisible();
});

it('plays the song that is chosen in the queue', async () => {
  await startListening();

  await pressButton('Queue');
  await pressButton(/^C, /);

  expect(getHeading('C')).toBeVisible();
});

it('renders the seek bar on progress, and no track list', async () => {
  await openPlaylist();
  const playlistRow = screen.getByRole('button', { name: /^A, / });
  await pressButton('Listen');
  await advanceClock(0.5);
  const seekBar = screen.getByRole('adjustable', { name: 'Position' });
  await pressButton('Queue');
  const queueRow = screen.getByRole('button', { name: /^Now playing, A/ });

  const rerenderedNames = await listRerenderedNames(
    { seekBar, playlistRow, queueRow },
    20,
  );

  expect(rerenderedNames).toEqual(['seekBar']);
});

it('plays again from the first song after the end of the list', async () => {
  await startListening();
  await advanceClock(91);

  await pressButton('Play again');

  expect(getHeading('A')).toBeVisible();
});

describe('the workout view', () => {
  beforeEach(() => startListening(createRidePlaylist()));

  it('stops the countdown on Stay here', async () => {
    await advanceClock(10.2);

    await pressButton('Stay here');
    await advanceClock(60);

    expect(screen.getByRole('timer')).toHaveTextContent('0:40');
  });

  it('goes back through the list of sections after Next section', async () => {
    await pressButton('Next section');

    await pressButton('All sections');
    await pressByRole('radio', /^Cruise/);

    expect(screen.getByText('Next: Climb 0:30 at 75')).toBeVisible();
  });
});

describe('missing audio', () => {
  it('skips a song without audio, with a notice', async () => {
    const tracks = [createTrack(), createPlayableTrack('B')];

    await startListening(createPlaylist({ tracks }));

    expect(screen.getByText('Skipping 1 song with no preview.')).toBeVisible();
  });

  it('skips a song that fails, with a notice', async () => {
    audio.failingUrls.add('/A');

    await startListening();

    expect(
      screen.getByText("Couldn't play “A”, so it was skipped."),
    ).toBeVisible();
  });

  it('offers the click when no song has audio', async () => {
    await startListening(createPlaylist());

    await pressButton('Play the click');

    expect(audio.tones[0]).toMatchObject(TONE_SOUNDS.click);
  });

  it('coaches over another app from the playlist', async () => {
    await openPlaylist(createRidePlaylist({ audioUrl: null }));

    await pressButton('Coach me');
    await advanceClock(1);

    expect(audio).toMatchObject({
      sharing: 'mixed',
      spokenTexts: ['Cruise. 50 seconds'],
    });
  });

  it('shows the hint to start the music for the first 30 s of coaching', async () => {
    await openPlaylist(createRidePlaylist({ audioUrl: null }));
    await pressButton('Coach me');
    const hint = screen.getByText('Now play your music in its own app.');

    await advanceClock(32);

    expect(hint).not.toBeOnTheScreen();
  });

  it('offers Export when every song fails', async () => {
    audio.failingUrls.add('/A');
    await startListening(createPlayablePlaylist(['A']));

    await pressButton('Export');

    expect(getHeading(/^Export/)).toBeOnTheScreen();
  });

  it('labels the previews of a quick pass through a ride', async () => {
    await startListening(createRidePlaylist(PREVIEW_ONLY));

    await pressButton('Quick pass');

    expect(screen.getByText('Preview')).toBeVisible();
  });

  it("counts down a ride's segment after a preview ends", async () => {
    audio.durationsByUrl.set('/preview', 5);
    await startListening(createRidePlaylist(PREVIEW_ONLY));

    await pressButton('Follow the ride');
    await advanceClock(60.5);

    expect(screen.getByRole('timer')).toHaveTextContent(/^0:20/);
  });
});

describe('a lost connection', () => {
  beforeEach(async () => {
    await startListening();
    await setOnline(services, false);
    await advanceClock(61);
  });

  it('is reported when the loaded songs run out', () => {
    expect(screen.getByText(/^Needs connection\. The beat/)).toBeVisible();
  });

  it('ends with the waiting song', async () => {
    await setOnline(services, true);
    await advanceClock(1);

    expect(audio.getAudibleUrls()).toEqual(['/C']);
  });
});

it.each(['interruptionBegan', 'outputDisconnected'])(
  'offers Play after %s',
  async type => {
    await startListening();

    act(() => audio.emitEvent({ type }));

    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  },
);

it('applies an edit of the playlist while it plays', async () => {
  await startListening();
  await pressButton('Minimise');

  await pressButton(/^B, /);
  await pressButton('More song actions');
  await pressButton('Remove B');
  await advanceClock(31);

  expect(audio.clips.map(({ url }) => url)).toEqual(['/A', '/C']);
});

it('repeats swing cues without music after the pause that the golfer sets', async () => {
  const golf = { mode: 'golf', swing: TOUR_SWING, targetBpm: 120 };
  await startListening({ ...createPlayablePlaylist(), ...golf });

  await pressByRole('switch', 'Music');
  await pressButton('Increase time between swings');
  await advanceClock(20);

  const [, , firstImpact, secondTakeaway] = audio.tones;
  expect(secondTakeaway.timeS - firstImpact.timeS).toBeCloseTo(6.43);
});

it('spaces the cues 2:1 after a change to Putt', async () => {
  const golf = { mode: 'golf', swing: TOUR_SWING };
  await startListening({ ...createPlayablePlaylist(), ...golf });

  await pressButton(/^Swing/);
  await pressByRole('radio', 'Putt');
  await advanceClock(10);

  const [takeaway, top, impact] = audio.tones.map(({ timeS }) => timeS);
  expect((top - takeaway) / (impact - top)).toBeCloseTo(2);
});

describe('the mini player', () => {
  beforeEach(async () => {
    await startListening();
    await pressButton('Minimise');
    await pressButton('Back');
  });

  it('opens Listen', async () => {
    await pressButton('Open player: A');

    expect(getHeading('A')).toBeVisible();
  });

  it('closes after a pause', async () => {
    await pressButton('Pause');
    await pressButton('Close player');

    expect(screen.queryByLabelText('Open player: A')).toBeNull();
  });
});

describe('a preview button', () => {
  it('stops its song on a second press', async () => {
    await openPlaylist();

    await pressButton('Preview B');
    await pressButton('Pause B');

    expect(audio.getAudibleUrls()).toEqual([]);
  });

  it('stops its song when the screen is left', async () => {
    await openPlaylist();

    await pressButton('Preview B');
    await pressButton('Back');

    expect(audio.getAudibleUrls()).toEqual([]);
  });

  it('reports a song that fails', async () => {
    audio.failingUrls.add('/B');
    await openPlaylist();

    await pressButton('Preview B');

    expect(screen.getByText("Couldn't play this preview.")).toBeOnTheScreen();
  });
});
