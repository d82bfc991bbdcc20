import { QueryClient } from '@tanstack/react-query';
import { createSongFile } from '../../test/audio/songFile';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createMusicDevice } from '../../test/music/createMusicDevice';
import { createEditorDevice } from '../../test/playlist/createEditorDevice';
import { followDeviceSongs } from './followDeviceSongs';

/** Returns a draft with one song that is tagged 160 BPM and measures 164. */
async function createTaggedDraft(trackOverrides = {}) {
  const { deviceMusic, listSongs, pickFiles } = createMusicDevice();
  deviceMusic.getState().setAnalysisPaused(true);
  await pickFiles({ '01.wav': createSongFile({ taggedBpm: 160, bpm: 164 }) });
  const [{ id: songId, title, artist }] = listSongs();

  const { draft, session, shelf } = createEditorDevice([]);
  draft.getState().setPlaylist(
    createPlaylist({
      tracks: [
        createTrack({ songId, title, artist, bpm: 160, ...trackOverrides }),
      ],
    }),
  );
  followDeviceSongs(deviceMusic, {
    draft,
    session,
    shelf,
    queryClient: new QueryClient(),
  });
  return {
    ...deviceMusic.getState(),
    songId,
    getTrack: () => draft.getState().playlist?.tracks[0],
  };
}

it('renames the track of a corrected song', async () => {
  const { correctSong, songId, getTrack } = await createTaggedDraft();

  await correctSong(songId, { title: 'Corrected' });

  expect(getTrack()?.title).toBe('Corrected');
});

it('gives a tagged track its measured tempo', async () => {
  const { loadBeats, songId, getTrack } = await createTaggedDraft();

  await loadBeats(songId);

  expect(getTrack()).toMatchObject({ bpm: 164, matchedBpm: 164 });
});

it.each([{ bpm: 82 }, { title: 'Corrected' }])(
  'keeps the correction %j from another device after a measurement',
  async correction => {
    const { loadBeats, songId, getTrack } = await createTaggedDraft(correction);

    await loadBeats(songId);

    expect(getTrack()).toMatchObject(correction);
  },
);
