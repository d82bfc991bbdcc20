import { hasExplicitTitle, isCleanSong } from './explicitContent';

describe('hasExplicitTitle', () => {
  it.each([
    "Don't Give A Fuck",
    'Bullshit',
    'F**k It',
    'F*ck It',
    'Hot Sh*t',
    'Harbour (Explicit)',
    'Harbour - Explicit Version',
    'Hijo de Puta',
  ])('detects %j', title => {
    expect(hasExplicitTitle(title)).toBe(true);
  });

  it.each([
    'Scunthorpe',
    'Pussycat',
    'Shitamachi',
    'M*A*S*H',
    'Moby Dick',
    'Explicit Directions',
  ])('accepts %j', title => {
    expect(hasExplicitTitle(title)).toBe(false);
  });
});

describe('isCleanSong', () => {
  it.each([
    ['a song rated clean', { isRated: true }, true],
    ['an unrated song', {}, false],
    ['an unrated private song', { isPrivate: true }, true],
    ['an explicit private song', { isPrivate: true, explicit: true }, false],
  ])('judges %s', (_case, fields, expected) => {
    expect(
      isCleanSong({
        explicit: false,
        isRated: false,
        isPrivate: false,
        ...fields,
      }),
    ).toBe(expected);
  });
});
