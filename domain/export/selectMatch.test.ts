import { selectIsrcMatch, selectMatch, type RemoteSong } from './selectMatch';

const SONG = {
  title: 'First Light',
  artist: 'Harbour Lines',
  durationS: 200,
  isrc: null,
};

function createCandidate(overrides: Partial<RemoteSong> = {}): RemoteSong {
  return { id: 'candidate', ...SONG, ...overrides };
}

describe('selectMatch', () => {
  it.each([
    { title: 'FIRST LIGHT' },
    { title: 'First Light - 2011 Remaster' },
    { title: 'First Light (feat. Mona Vale)' },
    { title: 'First Light (Over the Bay)' },
    { artist: 'The Harbour Lines' },
    { artist: 'Harbour Lines & Mona Vale' },
    { durationS: 204 },
  ])('accepts %o', overrides => {
    expect(selectMatch(SONG, [createCandidate(overrides)])).not.toBeNull();
  });

  it.each([
    { title: 'First Light (Live)' },
    { title: 'First Light - Club Remix' },
    { title: 'First Light (Karaoke Version)' },
    { title: 'First Light - Instrumental' },
    { title: 'First Light (Sped Up)' },
    { title: 'First Light (Part 2)' },
    { title: 'First Light - The Docks Live 11 April' },
    { title: 'First Lights' },
    { artist: 'Harbour Lines Tribute Band' },
    { artist: 'Mona Vale; Harbour Lines' },
    { durationS: 205 },
    { album: 'Live at the Docks', durationS: 203 },
  ])('rejects %o', overrides => {
    expect(selectMatch(SONG, [createCandidate(overrides)])).toBeNull();
  });

  it('selects the remix that the playlist names', () => {
    const candidates = [
      'First Light',
      'First Light (Night Remix)',
      'First Light (Club Remix)',
    ].map(title => createCandidate({ title }));

    expect(
      selectMatch({ ...SONG, title: 'First Light - Club Remix' }, candidates),
    ).toBe(candidates[2]);
  });

  it('prefers the nearest duration', () => {
    const candidates = [203, 200].map(durationS =>
      createCandidate({ durationS }),
    );

    expect(selectMatch(SONG, candidates)).toBe(candidates[1]);
  });

  it('prefers the clean edit of a clean song', () => {
    const candidates = [true, false].map(explicit =>
      createCandidate({ explicit }),
    );

    expect(selectMatch({ ...SONG, explicit: false }, candidates)).toBe(
      candidates[1],
    );
  });

  it('prefers an audio track to a video', () => {
    const candidates = [true, false].map(isVideo =>
      createCandidate({ isVideo }),
    );

    expect(selectMatch(SONG, candidates)).toBe(candidates[1]);
  });
});

describe('selectIsrcMatch', () => {
  it('accepts a translated title', () => {
    expect(
      selectIsrcMatch(SONG, [createCandidate({ title: '初光' })]),
    ).not.toBeNull();
  });

  it.each([{ title: 'First Light (Live)' }, { durationS: 260 }])(
    'rejects %o',
    overrides => {
      expect(selectIsrcMatch(SONG, [createCandidate(overrides)])).toBeNull();
    },
  );
});
