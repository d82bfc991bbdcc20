import { getSongVerdict } from '../domain/taste/UserTaste';
import { createSongs } from '../test/factories/generation';
import { createPlaylist, createTrack } from '../test/factories/playlist';
import { createTestPlayer } from '../test/player/createTestPlayer';
import { createEditorDevice } from '../test/playlist/createEditorDevice';
import { blockTrack } from './blockTrack';
import { StorageFullError } from './sync/StorageFullError';

const ARTIST = { id: 'mona vale', name: 'Mona Vale' };
const [first, second, third, ...spareSongs] = createSongs(6).map(
  (song, index) => ({
    ...song,
    audioUrl: `/audio/${index}`,
    artistIds: [0, 2].includes(index) ? [ARTIST.id] : song.artistIds,
  }),
);
const playlist = createPlaylist({
  durationS: 600,
  tracks: [first, second, third].map(song => createTrack({}, song)),
});

let device;
let player;

function blockFirstTrack(overrides = {}) {
  return blockTrack(
    { playlistEditor: device.editor, player, taste: device.taste },
    {
      playlistId: playlist.id,
      track: playlist.tracks[0],
      artist: null,
      ...overrides,
    },
  );
}

function getPlayingSongId() {
  return player.listen.getState().item.track.songId;
}

const spareId = expect.toBeOneOf(spareSongs.map(song => song.id));

beforeEach(() => {
  device = createEditorDevice([first, second, third, ...spareSongs]);
  player = createTestPlayer();
  device.draft.getState().setPlaylist(playlist);
});

it('replaces the song in place', async () => {
  await blockFirstTrack();

  expect(device.getSongIds(playlist.id)).toEqual([
    spareId,
    second.id,
    third.id,
  ]);
});

it('replaces every track of a blocked artist', async () => {
  await blockFirstTrack({ artist: ARTIST });

  expect(device.getSongIds(playlist.id)).toEqual([spareId, second.id, spareId]);
});

it('keeps the song out of the next playlist', async () => {
  await blockFirstTrack();

  expect(device.getSongIds(await device.generateDraft())).not.toContain(
    first.id,
  );
});

it('restores the track on Undo', async () => {
  (await blockFirstTrack()).undoBlock();

  expect(device.editor.getPlaylist(playlist.id)).toEqual(playlist);
});

it('restores the previous rating on Undo', async () => {
  device.taste.getState().rateSong(first, 'liked');

  (await blockFirstTrack()).undoBlock();

  expect(getSongVerdict(device.taste.getState(), first.id)).toBe('liked');
});

it('rejects when the storage is full', async () => {
  device.keyValueStore.isFull = true;

  await expect(blockFirstTrack()).rejects.toThrow(StorageFullError);
});

describe('while offline', () => {
  beforeEach(() => device.networkMonitor.setOnline(false));

  it('removes the track', async () => {
    await blockFirstTrack();

    expect(device.getSongIds(playlist.id)).toEqual([second.id, third.id]);
  });

  it('reports that the track was not replaced', async () => {
    expect((await blockFirstTrack({ artist: ARTIST })).message).toBe(
      'Blocked Mona Vale. Removed 2 songs. A replacement needs connection.',
    );
  });
});

describe('while the track plays', () => {
  beforeEach(() => {
    const { startPlaylist, updatePlaylist } = player.listen.getState();
    device.draft.subscribe(state => updatePlaylist(state.playlist));
    startPlaylist(playlist);
  });

  it('continues with the replacement', async () => {
    await blockFirstTrack();

    expect(getPlayingSongId()).toEqual(spareId);
  });

  it('skips the track of a shared playlist', async () => {
    await blockFirstTrack({ playlistId: undefined });

    expect(getPlayingSongId()).toBe(second.id);
  });
});

it.each([
  ['later in the playlist', playlist.tracks[2]],
  ['outside the playlist', createTrack({}, spareSongs[0])],
])(
  'continues with the postponed song after blocking one that was chosen from %s',
  async (_origin, track) => {
    await player.playPlaylist(1, playlist);
    player.getState().setNextTrack(track);
    player.getState().skipToNext();

    await blockFirstTrack({ track });

    expect(getPlayingSongId()).toBe(second.id);
  },
);
