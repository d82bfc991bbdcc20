import { createStore } from 'zustand';
import { createPlayableTrack } from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { propagateCorrection } from './propagateCorrection';

const TRACK = createPlayableTrack('A', { bpm: 120, isPrivate: true });
const PLAYLIST = createPlaylist({ targetBpm: 123, tracks: [TRACK] });
const CORRECTED_SONG = createSong({
  id: TRACK.songId,
  bpm: 126,
  isPrivate: true,
});

let stores;

beforeEach(() => {
  stores = {
    draft: createStore(() => ({ playlist: PLAYLIST, isEdited: false })),
    player: createTestPlayer(),
    sync: createStore(() => ({ syncNow: vi.fn() })),
  };
});

it('corrects the draft without marking it as edited', () => {
  propagateCorrection(stores, CORRECTED_SONG);

  expect(stores.draft.getState()).toMatchObject({
    playlist: { tracks: [{ bpm: 126 }] },
    isEdited: false,
  });
});

it('slows down a locked song that was being sped up', async () => {
  await stores.player.playPlaylist(5, PLAYLIST);

  propagateCorrection(stores, CORRECTED_SONG);
  await stores.player.audio.advanceClock(6);

  expect(
    stores.player.audio.clips.map(({ rate, rateChanges }) => ({
      initialRate: rate,
      finalRate: rateChanges.at(-1).rate,
    })),
  ).toEqual([{ initialRate: 123 / 120, finalRate: 123 / 126 }]);
});

it('fetches the saved playlists', () => {
  propagateCorrection(stores, CORRECTED_SONG);

  expect(stores.sync.getState().syncNow).toHaveBeenCalledOnce();
});
