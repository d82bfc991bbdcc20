import { createSong } from '../../test/factories/song';
import { generateFromSongs } from '../../test/playlist/generateFromSongs';

it.each([
  ['a clean', { explicit: false, isRated: true }, false],
  ['an explicit', { explicit: true, isRated: true }, true],
  ['an unrated', { explicit: false, isRated: false }, true],
])('sets allowsExplicitFile for %s song', async (_rating, fields, expected) => {
  const { tracks } = await generateFromSongs([createSong(fields)]);

  expect(tracks[0].allowsExplicitFile).toBe(expected);
});

it("copies the song's beatDivision", async () => {
  const { tracks } = await generateFromSongs([createSong({ beatDivision: 3 })]);

  expect(tracks[0].beatDivision).toBe(3);
});
