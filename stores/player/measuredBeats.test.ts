import { NO_SONG_BEATS } from '../../model/beats';
import { createPlayableTrack } from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createTestPlayer } from '../../test/player/createTestPlayer';

const SONG_BEATS = {
  fullBeats: { bpm: 120, beatTimesS: [0.1, 0.62, 1.15, 1.7, 2.26] },
  previewBeats: { bpm: 120, beatTimesS: [0.3, 0.78, 1.25] },
};

let player;

beforeEach(() => {
  player = createTestPlayer();
  player.changeSettings({ isClickOn: true });
  vi.spyOn(player.bpmApi, 'getBeats').mockResolvedValue(SONG_BEATS);
});

function playTrack(overrides = {}) {
  const tracks = [createPlayableTrack('A', { bpm: 120, ...overrides })];
  return player.playPlaylist(1.5, createPlaylist({ targetBpm: 120, tracks }));
}

/** Returns the times of the first three clicks, from the start of the music. */
function listClickTimesS() {
  const { clips, tones } = player.audio;
  return tones
    .slice(0, 3)
    .map(({ timeS }) => Number((timeS - clips[0].startTimeS).toFixed(3)));
}

it('clicks on the beats of the full recording', async () => {
  await playTrack();

  expect(listClickTimesS()).toEqual([0.1, 0.62, 1.15]);
});

it('clicks on the beats of the preview', async () => {
  await playTrack({ audioUrl: null, previewUrl: '/preview' });

  expect(listClickTimesS()).toEqual([0.3, 0.78, 1.25]);
});

it('clicks evenly from the first beat of a song without measured beats', async () => {
  player.bpmApi.getBeats.mockResolvedValue(NO_SONG_BEATS);

  await playTrack({ firstBeatS: 0.2 });

  expect(listClickTimesS()).toEqual([0.2, 0.7, 1.2]);
});

it('plays a song whose beats fail to load', async () => {
  player.bpmApi.getBeats.mockRejectedValue(new Error('Rate limited'));

  await playTrack();

  expect(player.audio.getAudibleUrls()).toEqual(['/A']);
});

it('requests no beats for a preview on another host', async () => {
  await playTrack({ audioUrl: null, previewUrl: 'https://previews.test/A' });

  expect(player.bpmApi.getBeats).not.toHaveBeenCalled();
});

it('counts measured beats in the progress', async () => {
  await playTrack();

  // At 1 s, 0.38 s of the 0.53 s after beat 1 have passed.
  expect(player.progress.getState().beatCount).toBeCloseTo(1 + 0.38 / 0.53);
});

it('reports an unknown phase for a tempo that is unrelated to the beats', async () => {
  await playTrack({ bpm: 128, firstBeatS: null });

  expect(player.getState().isPhaseUnknown).toBe(true);
});
