import { createSongs } from '../test/factories/generation';
import { createEditorDevice } from '../test/playlist/createEditorDevice';
import { PlaylistGenerator } from './PlaylistGenerator';

it('identifies a blocked song as the cause of a shortage', async () => {
  const songs = createSongs(9);
  const { editor, generation, taste, generateDraft } =
    createEditorDevice(songs);
  taste.getState().rateSong(songs[0], 'blocked');
  const playlist = editor.getPlaylist(await generateDraft());

  const diagnosis = await new PlaylistGenerator(
    generation,
    taste,
  ).diagnoseShortage(playlist);

  expect(diagnosis).toMatchObject({ isCausedByBlocks: true, shortfallS: 0 });
});
