import { createTestPlayer } from '../../test/player/createTestPlayer';

const CALL_BEGAN = { type: 'interruptionBegan' };
const CALL_ENDED = { type: 'interruptionEnded', shouldResume: true };

let player;
let audio;

beforeEach(async () => {
  player = createTestPlayer();
  audio = player.audio;
  await player.playPlaylist(5);
});

async function emitEvents(...events) {
  for (const event of events) {
    audio.emitEvent(event);
    await audio.advanceClock(0);
  }
}

describe('the lock screen', () => {
  it('shows each song as it starts', async () => {
    await audio.advanceClock(30);

    expect(audio.nowPlaying).toMatchObject({
      title: 'B',
      album: 'Steady 160',
      durationS: 30,
      isPlaying: true,
    });
  });

  it('is not updated by progress', async () => {
    const setNowPlaying = vi.spyOn(audio, 'setNowPlaying');

    await audio.advanceClock(20);

    expect(setNowPlaying).not.toHaveBeenCalled();
  });

  it('is cleared at the end', async () => {
    await audio.advanceClock(100);

    expect(audio.nowPlaying).toBeNull();
  });

  it.each([
    [{ type: 'pause' }, { isPlaying: false }],
    [{ type: 'next' }, { title: 'B' }],
    [{ type: 'previous' }, { title: 'A', positionS: 0 }],
    [{ type: 'seek', positionS: 20 }, { positionS: 20 }],
  ])('applies %o', async (event, expected) => {
    await emitEvents(event);

    expect(audio.nowPlaying).toMatchObject(expected);
  });
});

it.each([
  ['playing', 'a call', [CALL_BEGAN, CALL_ENDED]],
  [
    'paused',
    'a call during a pause',
    [{ type: 'pause' }, CALL_BEGAN, CALL_ENDED],
  ],
  [
    'paused',
    'an interruption that forbids resuming',
    [CALL_BEGAN, { ...CALL_ENDED, shouldResume: false }],
  ],
  [
    'paused',
    'a call during which the headphones were disconnected',
    [CALL_BEGAN, { type: 'outputDisconnected' }, CALL_ENDED],
  ],
])('is %s after %s', async (expectedStatus, _description, events) => {
  await emitEvents(...events);

  expect(player.getState().status).toBe(expectedStatus);
});
