import { deriveNameFields } from '../domain/music/deviceSongEdits';
import { createSongs } from '../test/factories/generation';
import { createPlaylist } from '../test/factories/playlist';
import { createSong } from '../test/factories/song';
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

it.each([
  ['Overpass', 'The Low Gears', 0],
  ['Overpass (Live)', 'The Low Gears', 0],
  ['Overpass', 'Mona Vale feat. The Low Gears', 0],
  ['Overpass', 'Mona Vale', 1],
  ['Underpass', 'The Low Gears', 1],
])(
  'with a blocked file of Overpass by The Low Gears, the catalogue song %s by %s gives %i tracks',
  async (title, artist, expectedCount) => {
    const [song] = createSongs(1);
    const { generation, taste } = createEditorDevice([
      { ...song, ...deriveNameFields(title, artist) },
    ]);
    const file = createSong({ title: 'Overpass', artist: 'The Low Gears' });
    taste.getState().rateSong(file, 'blocked');
    const generator = new PlaylistGenerator(generation, taste);

    const { tracks } = await generator.generateTracks(
      createPlaylist({ targetBpm: song.bpm, durationS: 600 }),
    );

    expect(tracks).toHaveLength(expectedCount);
  },
);
