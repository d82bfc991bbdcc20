import { DEFAULT_TUNING } from '../../model/tuning';
import { createSong } from '../../test/factories/song';
import { decodeLibraryContent, encodeLibraryContent } from './libraryContent';
import { summarizeTempos } from './summarizeTempos';

it.each([
  [2, 1],
  [3, 0],
])(
  'a stored song with beatDivision %i counts %i times at double tempo',
  (beatDivision, expectedCount) => {
    const text = encodeLibraryContent({
      songs: [createSong({ bpm: 85, beatDivision })],
      artists: [],
    });

    const { songs } = decodeLibraryContent(text);

    expect(summarizeTempos(songs, 170, DEFAULT_TUNING).fittingSongCount).toBe(
      expectedCount,
    );
  },
);

it('decodes a song that was stored without beatDivision', () => {
  const text = JSON.stringify({
    songs: [['id', 'Overpass', 'The Low Gears', 85, 200, true]],
    artists: [],
  });

  expect(decodeLibraryContent(text).songs).toMatchObject([
    { bpm: 85, beatDivision: null },
  ]);
});
