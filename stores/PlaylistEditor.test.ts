import { DEFAULT_TUNING } from '../model/tuning';
import { createSegments, createSongs } from '../test/factories/generation';
import { createEditorDevice } from '../test/playlist/createEditorDevice';
import { createDevice, createSignedInDevice } from '../test/sync/createDevice';
import { StorageFullError } from './sync/StorageFullError';

const SONGS = createSongs(40);
const RIDE = {
  mode: 'ride',
  segments: createSegments([
    { durationS: 300, bpm: 160 },
    { durationS: 300, bpm: 160 },
  ]),
};

let device;
let editor;
let id;
let songIds;

function restartDevice() {
  return createEditorDevice(SONGS, createDevice(device));
}

beforeEach(async () => {
  device = createEditorDevice(SONGS);
  editor = device.editor;
  id = await device.generateDraft();
  songIds = device.getSongIds(id);
});

it('keeps a removal that was made while a swap was in flight', async () => {
  const swap = editor.swapSong(id, songIds[0]);
  device.removeSongs(id, [songIds[1]]);
  await swap;

  expect(device.getSongIds(id).slice(1)).toEqual(songIds.slice(2));
});

it('keeps a rename that was made while regenerating', async () => {
  const regeneration = editor.regenerateTracks(id, DEFAULT_TUNING);
  editor.renamePlaylist(id, 'Track night');
  await regeneration;

  expect(editor.getPlaylist(id).title).toBe('Track night');
});

it('does not report a removal as a shortage after a swap', async () => {
  device.removeSongs(id, songIds.slice(1, 3));

  await editor.swapSong(id, songIds[0]);

  expect(editor.getPlaylist(id).shortfallS).toBe(0);
});

it("keeps a segment's tracks and tempo when no song fits the new tempo", async () => {
  const rideId = await device.generateDraft(RIDE);
  const ride = editor.getPlaylist(rideId);

  await expect(
    editor.changeSegmentMusic(rideId, [0], { bpm: 120 }),
  ).rejects.toThrow('Too few songs fit 120 BPM');

  expect(editor.getPlaylist(rideId)).toEqual(ride);
});

it("clears missingArtists when a segment's tempo changes", async () => {
  const tuning = { artists: [{ id: 'mona vale', weight: 1 }] };
  const rideId = await device.generateDraft({ ...RIDE, tuning });

  const edit = await editor.changeSegmentMusic(rideId, [0], { bpm: 161 });

  expect(edit).toMatchObject({
    before: { missingArtists: [{ id: 'mona vale' }] },
    after: { missingArtists: [] },
  });
});

it('does not report a deleted playlist as saved', () => {
  device.draft.getState().setPlaylist(null);

  expect(editor.savePlaylist(id)).toBe(false);
});

it('sends the songs of the previous playlist as recent', async () => {
  const generatePlaylist = vi.spyOn(device.generation, 'generatePlaylist');

  await device.generateDraft();

  expect(generatePlaylist.mock.lastCall[0].taste.recentSongIds).toEqual(
    songIds,
  );
});

describe('after a restart', () => {
  it('reports the edited draft that Generate discards', async () => {
    const { after } = device.removeSongs(id, [songIds[0]]);

    const result = await restartDevice().editor.generateDraft(after);

    expect(result.discardedDraft).toEqual(after);
  });

  it('does not treat an unedited draft as edited', () => {
    expect(restartDevice().draft.getState().isEdited).toBe(false);
  });

  it('does not fill the playlist with removed songs', async () => {
    device.removeSongs(id, songIds);
    const restarted = restartDevice();

    await restarted.editor.fillPlaylist(id);

    expect(
      restarted.getSongIds(id).filter(songId => songIds.includes(songId)),
    ).toEqual([]);
  });
});

describe('with a saved playlist', () => {
  beforeEach(async () => {
    await device.signIn();
    editor.savePlaylist(id);
  });

  it('keeps the songs when a new tuning finds none', async () => {
    const playlist = editor.getPlaylist(id);

    await expect(
      editor.regenerateTracks(id, { ...DEFAULT_TUNING, genres: ['jazz'] }),
    ).rejects.toThrow('No songs fit this tuning');

    expect(editor.getPlaylist(id)).toMatchObject({
      tracks: playlist.tracks,
      tuning: playlist.tuning,
    });
  });

  it('rejects a swap when the storage is full', async () => {
    device.keyValueStore.isFull = true;

    await expect(editor.swapSong(id, songIds[0])).rejects.toThrow(
      StorageFullError,
    );
  });

  it('rejects a regeneration when the playlist is deleted during the request', async () => {
    const regeneration = editor.regenerateTracks(id, DEFAULT_TUNING);
    device.deletePlaylist(id);

    await expect(regeneration).rejects.toThrow('This playlist was deleted.');
  });

  it("keeps another device's removal on Undo", async () => {
    const edit = device.removeSongs(id, [songIds[0]]);
    await device.syncNow();
    const tablet = createEditorDevice(
      SONGS,
      await createSignedInDevice(device),
    );
    tablet.removeSongs(id, [songIds[4]]);
    await tablet.syncNow();
    await device.syncNow();

    editor.undoEdits([edit]);

    expect(device.getSongIds(id)).toEqual(songIds.toSpliced(4, 1));
  });

  it('rejects the Undo of a regeneration that a later one replaced', async () => {
    const edit = await editor.regenerateTracks(id, DEFAULT_TUNING);
    await editor.replaceSongs(id, device.getSongIds(id));

    expect(() => editor.undoEdits([edit])).toThrow("Can't undo");
  });
});
