import { FakeApiClient } from '../dev/fakeApi/FakeApiClient';
import { playlistTargetSchema } from '../model/playlist';
import { DEFAULT_TUNING } from '../model/tuning';
import { ListenerSet } from '../services/ListenerSet';
import { FakeNetworkMonitor } from '../test/fakes/FakeNetworkMonitor';
import { MemoryStore } from '../test/fakes/MemoryStore';
import { createDraftStore } from './draftStore';
import { PlaylistEditor } from './PlaylistEditor';
import { createSessionStore } from './sessionStore';
import { createSyncedStores } from './sync/SyncedStores';

let editor;
let playlistId;

function getSongIds() {
  return editor.getPlaylist(playlistId).tracks.map(({ songId }) => songId);
}

beforeEach(async () => {
  const networkMonitor = new FakeNetworkMonitor();
  const api = new FakeApiClient({
    serverUrl: 'https://instep.test',
    serverStore: new MemoryStore(),
    networkMonitor,
  });
  const services = {
    api,
    networkMonitor,
    keyValueStore: new MemoryStore(),
    foregroundMonitor: new ListenerSet(),
  };
  const session = createSessionStore(services);
  editor = new PlaylistEditor(
    api.generation,
    createDraftStore(services.keyValueStore, session),
    createSyncedStores(services, session).shelf,
  );
  const target = playlistTargetSchema.parse({
    mode: 'tempo',
    targetBpm: 160,
    durationS: 1800,
  });
  playlistId = await editor.generateDraft({
    ...target,
    title: 'Steady 160',
    tuning: DEFAULT_TUNING,
  });
});

it('keeps a removal that was made while a swap was in flight', async () => {
  const [swappedId, removedId] = getSongIds();

  const swap = editor.reviseTrack(playlistId, swappedId, 'swap');
  editor.removeSong(playlistId, removedId);
  await swap;

  expect(
    getSongIds().filter(id => id === swappedId || id === removedId),
  ).toEqual([]);
});

it('keeps a rename that was made while regenerating', async () => {
  const regeneration = editor.regenerateTracks(playlistId, DEFAULT_TUNING);
  editor.updatePlaylist(playlistId, { title: 'Track night' });
  await regeneration;

  expect(editor.getPlaylist(playlistId).title).toBe('Track night');
});

it('does not fill the playlist with songs that the user removed', async () => {
  const removedIds = getSongIds();
  removedIds.forEach(songId => editor.removeSong(playlistId, songId));

  await editor.fillPlaylist(playlistId);

  expect(getSongIds().filter(id => removedIds.includes(id))).toEqual([]);
});

it('does not report a removal as a lack of songs after a swap', async () => {
  const [swappedId, ...removedIds] = getSongIds().slice(0, 3);
  removedIds.forEach(songId => editor.removeSong(playlistId, songId));

  await editor.reviseTrack(playlistId, swappedId, 'swap');

  expect(editor.getPlaylist(playlistId).shortfallS).toBe(0);
});

describe('with a shape', () => {
  beforeEach(async () => {
    const shape = { curve: 'bell', startBpm: 120, endBpm: 160 };
    playlistId = await editor.generateDraft({
      ...editor.getPlaylist(playlistId),
      targetBpm: null,
      shape,
    });
  });

  it('replaces a song at its position', async () => {
    const songIds = getSongIds();

    await editor.replaceSongs(playlistId, [songIds[3]]);

    expect(getSongIds().indexOf(songIds[4])).toBe(4);
  });

  it('keeps the later tracks at their positions for More like this', async () => {
    const songIds = getSongIds();

    await editor.reviseTrack(playlistId, songIds[0], 'moreLikeThis');

    expect(getSongIds().indexOf(songIds[4])).toBe(4);
  });
});
