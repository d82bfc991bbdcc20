import { deriveNameFields } from '../../domain/music/deviceSongEdits';
import type { DeviceSong } from '../../model/deviceSong';
import type { Playlist } from '../../model/playlist';
import { DEFAULT_TUNING } from '../../model/tuning';
import { createDeviceSong } from '../../test/factories/deviceSong';
import { createSegments } from '../../test/factories/generation';
import { TOUR_SWING } from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { createMusicDevice } from '../../test/music/createMusicDevice';
import { createEditorDevice } from '../../test/playlist/createEditorDevice';
import { PlaylistGenerator } from '../PlaylistGenerator';
import { createGenerationRouter } from './createGenerationRouter';
import { SongTable } from './SongTable';

const OVERPASS = { title: 'Overpass', artist: 'The Low Gears' };

function createDeviceSongs(count: number, overrides: Partial<DeviceSong> = {}) {
  return Array.from({ length: count }, () => createDeviceSong(overrides));
}

/** An offline device whose library is `songs`. */
async function createOfflineDevice(songs: DeviceSong[]) {
  const { services, deviceMusic } = createMusicDevice();
  await new SongTable(services.musicStorage).addSongs(songs);
  const { generation, networkMonitor, taste } = createEditorDevice([]);
  networkMonitor.setOnline(false);
  const generator = new PlaylistGenerator(
    createGenerationRouter(generation, deviceMusic, taste.getState),
    taste,
  );
  return {
    generator,
    taste: taste.getState(),
    generateTracks: (overrides: Partial<Playlist> = {}, signal?: AbortSignal) =>
      generator.generateTracks(
        createPlaylist({
          durationS: 1800,
          tuning: { ...DEFAULT_TUNING, deviceSongsOnly: true },
          ...overrides,
        }),
        signal,
      ),
  };
}

const listSongIds = ({ tracks }: Playlist) => tracks.map(track => track.songId);

it.each([
  ['a steady tempo', {}],
  [
    'a shape',
    { targetBpm: null, shape: { curve: 'rise', startBpm: 112, endBpm: 160 } },
  ],
  ['a run', { mode: 'run', goalTimeS: 1200 }],
  ['golf', { mode: 'golf', targetBpm: 112, swing: TOUR_SWING }],
  [
    'a ride',
    {
      mode: 'ride',
      targetBpm: null,
      segments: createSegments([
        { durationS: 400, bpm: 120 },
        { durationS: 400, bpm: 150 },
      ]),
    },
  ],
])('fills %s without a connection', async (_name, target) => {
  const { generateTracks } = await createOfflineDevice(
    Array.from({ length: 240 }, (_, index) =>
      createDeviceSong({ bpm: 106 + index / 4 }),
    ),
  );

  expect(await generateTracks(target)).toMatchObject({
    shortfallS: 0,
    appliedToleranceBpm: 2,
  });
});

it('sends a catalogue request to the server', async () => {
  const { generateTracks } = await createOfflineDevice(createDeviceSongs(20));

  await expect(generateTracks({ tuning: DEFAULT_TUNING })).rejects.toThrow(
    'Needs connection',
  );
});

it('rejects a request that is aborted while it runs', async () => {
  const { generateTracks } = await createOfflineDevice(createDeviceSongs(20));
  const controller = new AbortController();

  const generation = generateTracks({}, controller.signal);
  controller.abort();

  await expect(generation).rejects.toMatchObject({ code: 'cancelled' });
});

it('uses all five songs of one album', async () => {
  const { generateTracks } = await createOfflineDevice(
    createDeviceSongs(5, { artistIds: ['band'] }),
  );

  expect((await generateTracks()).tracks).toHaveLength(5);
});

it('applies no content filter', async () => {
  const { generateTracks } = await createOfflineDevice([
    createDeviceSong(deriveNameFields('Christmas Lullaby', 'Disney')),
  ]);

  expect((await generateTracks()).tracks).toHaveLength(1);
});

it('skips a song whose file is missing', async () => {
  const { generateTracks } = await createOfflineDevice([
    createDeviceSong({ problem: 'missing' }),
  ]);

  expect((await generateTracks()).tracks).toEqual([]);
});

it('swaps a track for another song of the device', async () => {
  const { generator, generateTracks } = await createOfflineDevice(
    createDeviceSongs(20),
  );
  const playlist = await generateTracks();

  const { tracks } = await generator.reviseTracks(playlist, {
    type: 'swap',
    position: 0,
  });

  expect(listSongIds(playlist)).not.toContain(tracks[0].songId);
});

it('skips the file of a blocked catalogue song', async () => {
  const { generateTracks, taste } = await createOfflineDevice([
    createDeviceSong(deriveNameFields(OVERPASS.title, OVERPASS.artist)),
  ]);

  taste.rateSong(createSong(OVERPASS), 'blocked');

  expect((await generateTracks()).tracks).toEqual([]);
});

it('prefers the file of a liked catalogue song', async () => {
  const file = createDeviceSong(
    deriveNameFields(OVERPASS.title, OVERPASS.artist),
  );
  const { generateTracks, taste } = await createOfflineDevice([
    file,
    ...createDeviceSongs(200),
  ]);

  taste.rateSong(createSong(OVERPASS), 'liked');

  expect(listSongIds(await generateTracks())).toContain(file.id);
});
