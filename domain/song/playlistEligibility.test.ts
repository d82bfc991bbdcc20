import { hasExcludedContent, isPlaylistEligible } from './playlistEligibility';

const SONG = { title: 'Harbour', artist: 'Tides' };

describe('hasExcludedContent', () => {
  it.each([
    { labels: ["Children's Music"] },
    { labels: ['disney'] },
    { labels: ['comedy'] },
    { speechiness: 0.9 },
    { title: 'Soft White Noise for Sleep' },
    { labels: ['christmas'] },
    { title: 'Home by Christmas' },
    { title: 'Sleigh Song' },
    { artist: 'Rain Sounds' },
  ])('excludes %j', fields => {
    expect(hasExcludedContent({ ...SONG, ...fields })).toBe(true);
  });

  it.each([
    { title: 'White Noise' },
    { title: 'Kids' },
    { title: 'Santa Monica' },
    { speechiness: 0.4 },
  ])('accepts %j', fields => {
    expect(hasExcludedContent({ ...SONG, ...fields })).toBe(false);
  });
});

describe('isPlaylistEligible', () => {
  it.each([
    [null, false],
    [59, false],
    [60, true],
    [600, true],
    [601, false],
  ])('with a duration of %s s returns %s', (durationS, expected) => {
    expect(isPlaylistEligible({ durationS, hasExcludedContent: false })).toBe(
      expected,
    );
  });

  it('returns false for excluded content', () => {
    expect(
      isPlaylistEligible({ durationS: 200, hasExcludedContent: true }),
    ).toBe(false);
  });
});
