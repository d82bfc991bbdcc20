import { waitForTimeout } from '../../domain/waitForTimeout';
import { createSongFile } from '../../test/audio/songFile';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { DECODED_CLIP_URL } from '../../test/fakes/FakeAudioPlayer';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createMusicDevice } from '../../test/music/createMusicDevice';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { BEATS_TIMEOUT_MS } from './AudioResolver';

const SONG = { title: 'Overpass', artist: 'The Low Gears', durationS: 180 };

let device;

beforeEach(async () => {
  device = createMusicDevice();
  await device.scanFiles({ 'overpass.wav': createSongFile(SONG) });
});

async function playTracks(...trackOverrides) {
  const player = createTestPlayer(new MemoryStore(), device.deviceMusic);
  const tracks = trackOverrides.map(overrides =>
    createTrack({ bpm: 170, previewUrl: '/preview', ...SONG, ...overrides }),
  );
  player.getState().startPlaylist(createPlaylist({ tracks }));
  await new Promise(resolve => setTimeout(resolve));
  await player.audio.advanceClock(1);
  return player;
}

describe('a catalogue track that the user owns as a file', () => {
  it('plays from the file, although the server has it', async () => {
    const { audio } = await playTracks({ audioUrl: '/full' });

    expect(audio.getAudibleUrls()).toEqual([DECODED_CLIP_URL]);
    expect(audio.requestedUrls).toEqual([]);
  });

  it('has the beats of the file', async () => {
    const player = await playTracks({});

    expect(player.getState()).toMatchObject({
      hasMusic: true,
      isPhaseUnknown: false,
    });
  });

  it.each([
    ['is 2 BPM lower', { bpm: 168 }],
    ['is unrelated', { bpm: 159 }],
    ['is in half time', { bpm: 84, matchedBpm: 168 }],
  ])(
    "is locked by the file's tempo when the listed one %s",
    async (_description, overrides) => {
      const player = await playTracks(overrides);

      expect(player.getState().item.rate).toBeCloseTo(160 / 170, 4);
    },
  );

  it("has the file's verified tempo", async () => {
    const player = await playTracks({ verified: false });

    expect(player.getState().item.track.verified).toBe(true);
  });

  it('follows a correction of the file while it plays', async () => {
    const player = await playTracks({});
    const [{ id }] = device.listSongs();

    await device.deviceMusic.getState().correctSong(id, { bpm: 164 });

    expect(player.getState().item.rate).toBeCloseTo(160 / 164, 4);
  });

  it('plays its preview when the file is missing', async () => {
    device.services.musicFiles.ownFiles.clear();

    const { audio } = await playTracks({});

    expect(audio.getAudibleUrls()).toEqual(['/preview']);
  });

  it('is not skipped when playback starts before the library has loaded', async () => {
    device = createMusicDevice(device.services);

    const { audio } = await playTracks({ previewUrl: null }, { title: 'B' });

    expect(audio.getAudibleUrls()).toEqual([DECODED_CLIP_URL]);
  });
});

describe('a file whose beats are being measured', () => {
  let player;
  let resolveBeats;

  beforeEach(async () => {
    device.deviceMusic.setState({
      loadBeats: () => new Promise(resolve => (resolveBeats = resolve)),
    });
    player = await playTracks({});
    await waitForTimeout(BEATS_TIMEOUT_MS);
    await player.audio.advanceClock(2);
  });

  it('plays without them', () => {
    expect(player.audio.getAudibleUrls()).toEqual([DECODED_CLIP_URL]);
    expect(player.getState().isPhaseUnknown).toBe(true);
  });

  it('takes them without restarting the audio', async () => {
    resolveBeats({ bpm: 170, beatTimesS: [0.1, 0.453] });
    await waitForTimeout(0);

    expect(player.getState().isPhaseUnknown).toBe(false);
    expect(player.audio.clips).toHaveLength(1);
  });
});

it.each([
  ['a live version', { title: 'Overpass (Live)' }],
  ['a remix', { title: 'Overpass - Night Remix' }],
  ['a cover', { artist: 'Mona Vale' }],
  ['a longer recording', { durationS: 215 }],
])('does not play the file for %s', async (_description, overrides) => {
  const { audio } = await playTracks(overrides);

  expect(audio.getAudibleUrls()).toEqual(['/preview']);
});

it.each([
  [true, DECODED_CLIP_URL],
  [false, '/preview'],
])(
  'with an explicit file, a track whose allowsExplicitFile is %s plays %s',
  async (allowsExplicitFile, expectedUrl) => {
    await device.scanFiles({
      'explicit.wav': createSongFile({ ...SONG, title: 'Overpass (Explicit)' }),
    });

    const { audio } = await playTracks({ allowsExplicitFile });

    expect(audio.getAudibleUrls()).toEqual([expectedUrl]);
  },
);

it('does not match a file without an artist by its title', async () => {
  const song = { title: 'Track 01', artist: '' };
  await device.scanFiles({ 'track.wav': createSongFile(song) });

  const { audio } = await playTracks(song);

  expect(audio.getAudibleUrls()).toEqual(['/preview']);
});

it('previews a file without measuring its beats', async () => {
  const { audio, audioResolver, preview } = createTestPlayer(
    new MemoryStore(),
    device.deviceMusic,
  );
  device.deviceMusic.setState({ loadBeats: () => new Promise(() => {}) });
  const track = createTrack(SONG);
  const source = audioResolver.findPreviewSource(track);

  await preview.getState().playPreview({ songId: track.songId, source });

  expect(audio.getAudibleUrls()).toEqual([DECODED_CLIP_URL]);
});
