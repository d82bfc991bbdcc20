import { createSongQuery } from './createSongQuery';

const SONG = { title: 'First Light', artist: 'Harbour Lines' };

describe('createSongQuery', () => {
  it.each([
    ['First Light (feat. Mona Vale) - 2011 Remaster', 'first light'],
    ['First Light - Club Remix', 'first light club remix'],
    ['(Waiting for) First Light', 'first light'],
    ['year:1999 "NOT" -light', 'year 1999 not light'],
  ])('searches for the title %s as %s', (title, expected) => {
    expect(createSongQuery({ ...SONG, title })?.title).toBe(expected);
  });

  it('searches for the main artist only', () => {
    expect(
      createSongQuery({ ...SONG, artist: 'The Low Gears & Mona Vale' })?.artist,
    ).toBe('low gears');
  });

  it('shortens a title to 100 characters', () => {
    expect(
      createSongQuery({ ...SONG, title: 'a'.repeat(500) })?.title,
    ).toHaveLength(100);
  });

  it('does not split a surrogate pair at the length limit', () => {
    const expected = `${'a'.repeat(99)}🎵`;

    expect(createSongQuery({ ...SONG, title: `${expected}b` })?.title).toBe(
      expected,
    );
  });
});
