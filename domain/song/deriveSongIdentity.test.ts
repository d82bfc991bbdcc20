import fc from 'fast-check';
import { deriveArtistId, deriveSongIdentity } from './deriveSongIdentity';

function deriveIdentity(title, artist = 'Tides') {
  return deriveSongIdentity({ title, artist });
}

const ORIGINAL = deriveIdentity('Harbour');

describe('deriveSongIdentity', () => {
  it.each([
    'HÁRBOUR!',
    'Harbour ❤️',
    'Harbour - 2011 Remaster',
    'Harbour (Remastered 2009)',
    'Harbour - Single Version; Mono',
    'Harbour - Radio Edit',
    'Harbour [Original Mix]',
    'Harbour - From "The Long Voyage"',
    'Harbour (feat. Gull)',
    'Harbour ft. Gull',
    'Harbour (with Gull)',
  ])('identifies %j with the original', title => {
    expect(deriveIdentity(title).identityKey).toBe(ORIGINAL.identityKey);
  });

  describe.each([
    ['Harbour - Live', 'live'],
    ['Harbour - Live at the Pier / 2011 Remaster', 'live'],
    ['Harbour (Ao Vivo)', 'live'],
    ['Harbour - From "The Long Voyage" / Live', 'live'],
    [
      'Harbour - From "The Long Voyage" Soundtrack/Instrumental',
      'instrumental',
    ],
    ['Harbour - Gull Remix', 'remix'],
    ['Harbour (Acoustic)', 'acoustic'],
    ['Harbour (Karaoke Version)', 'karaoke'],
    ['Harbour - Instrumental', 'instrumental'],
    ['Harbour - Sped Up', 'speed-changed'],
  ])('%j', (title, version) => {
    it(`is the ${version} version of the same work`, () => {
      expect(deriveIdentity(title)).toMatchObject({
        version,
        workKey: ORIGINAL.workKey,
      });
    });

    it('has its own identity', () => {
      expect(deriveIdentity(title).identityKey).not.toBe(ORIGINAL.identityKey);
    });
  });

  it.each([
    'Harbour - 2019 Digital Master',
    'Harbour (Alternate Take)',
    'Harbour - En Directe',
  ])('treats %j as the same work', title => {
    expect(deriveIdentity(title).workKey).toBe(ORIGINAL.workKey);
  });

  it('keeps two remixes apart', () => {
    expect(deriveIdentity('Harbour (Gull Remix)').identityKey).not.toBe(
      deriveIdentity('Harbour (Tern Remix)').identityKey,
    );
  });

  it.each(['Harbour (Part 2)', 'Harbour (With You)'])(
    'treats %j as another work',
    title => {
      expect(deriveIdentity(title).workKey).not.toBe(ORIGINAL.workKey);
    },
  );

  it('does not read a version from the title itself', () => {
    expect(deriveIdentity('Live Forever').version).toBe('studio');
  });

  it.each([
    ['Tides;Gull', ['tides', 'gull']],
    ['Tides Featuring Gull & Tern', ['tides', 'gull', 'tern']],
    ['Salt, Sand & Sea', ['salt sand and sea']],
    ['', []],
    ['Unknown Artist', []],
  ])('reads the credit %j as %j', (artist, expectedIds) => {
    expect(deriveIdentity('Harbour', artist).artistIds).toEqual(expectedIds);
  });

  it('lists an artist once when the title also features them', () => {
    expect(
      deriveIdentity('Harbour (feat. Gull)', 'Tides;Gull').artistIds,
    ).toEqual(['tides', 'gull']);
  });
});

describe('deriveArtistId', () => {
  it.each([
    ['The Tides', 'tides'],
    ['MØRK', 'mork'],
    ['S.E.A.', 'sea'],
    ['Ca$h', 'cash'],
    ['Кино', 'кино'],
    ['!!!', '!!!'],
  ])('converts %j to %j', (name, expectedId) => {
    expect(deriveArtistId(name)).toBe(expectedId);
  });

  it('is equal for composed and decomposed Unicode', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), name => {
        expect(deriveArtistId(`A${name.normalize('NFD')}`)).toBe(
          deriveArtistId(`A${name.normalize('NFC')}`),
        );
      }),
      { seed: 1 },
    );
  });
});
