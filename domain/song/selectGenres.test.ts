import { calculateGenreConfidences, selectSongGenres } from './selectGenres';
import { weighLabels } from './weighLabels';

/** Returns the genres of the first song, given the labels of each song of one artist. */
function selectFirstSongGenres(...labelsOfSongs) {
  const songs = labelsOfSongs.map(labels => ({ artistIds: ['tides'], labels }));
  return selectSongGenres(labelsOfSongs[0], weighLabels('tides', songs));
}

describe('selectSongGenres', () => {
  it('ignores playlists when the artist has a label', () => {
    expect(
      selectFirstSongGenres({
        artist: ['pop'],
        playlist: ['latin', 'latin pop'],
      }),
    ).toEqual(['pop']);
  });

  it('uses playlists when there is no other evidence', () => {
    expect(selectFirstSongGenres({ playlist: ['rock', 'hard rock'] })).toEqual([
      'rock',
    ]);
  });

  it('takes no genre from one entry in a playlist of current hits', () => {
    expect(selectFirstSongGenres({ playlist: ['latin', 'latin pop'] })).toEqual(
      [],
    );
  });

  it('omits a genre that has few of the labels', () => {
    expect(
      selectFirstSongGenres({
        artist: ['metal', 'power metal', 'speed metal', 'neo classical'],
      }),
    ).toEqual(['metal']);
  });

  it('lists the strongest genre first', () => {
    expect(
      selectFirstSongGenres({ artist: ['rock', 'punk', 'skate punk'] }),
    ).toEqual(['punk', 'rock']);
  });

  it('needs more evidence for an unrelated second genre', () => {
    expect(
      selectFirstSongGenres({ artist: ['pop', 'dance pop', 'pop punk'] }),
    ).toEqual(['pop']);
  });

  it("does not give a ballad its band's loud genre", () => {
    const evidence = [{ kind: 'artist', label: 'punk', weight: 1 }];

    expect(selectSongGenres({}, evidence, { energy: 0.3 })).toEqual([]);
  });

  it.each([
    ['Harbour - Club Remix', []],
    ['Harbour - Radio Edit', ['folk']],
  ])("gives a folk artist's %j the genres %j", (title, expected) => {
    const evidence = [{ kind: 'artist', label: 'folk', weight: 1 }];

    expect(selectSongGenres({}, evidence, { title })).toEqual(expected);
  });

  it('does not make a pop artist folk for one folk pop label', () => {
    expect(selectFirstSongGenres({ artist: ['folk pop', 'uk pop'] })).toEqual([
      'pop',
    ]);
  });

  it('takes no genre from two categories that contradict each other', () => {
    expect(selectFirstSongGenres({ category: ['jazz', 'j pop'] })).toEqual([]);
  });

  it("keeps a song's own label whatever its sound", () => {
    expect(selectSongGenres({ song: ['punk'] }, [], { energy: 0.3 })).toEqual([
      'punk',
    ]);
  });

  it('lists at most three genres', () => {
    expect(
      selectFirstSongGenres({ song: ['pop', 'rock', 'folk', 'jazz'] }),
    ).toHaveLength(3);
  });

  it("prefers a song's own label to those of the artist's other songs", () => {
    const otherSongs = Array(20).fill({ song: ['rock'] });

    expect(selectFirstSongGenres({ song: ['country'] }, ...otherSongs)).toEqual(
      ['country'],
    );
  });

  it("inherits the label of the artist's other song", () => {
    expect(selectFirstSongGenres({}, { song: ['rock'] })).toEqual(['rock']);
  });

  it('takes no genre from a mixed category alone', () => {
    expect(selectFirstSongGenres({ category: ['funk'] })).toEqual([]);
  });

  it('lets a regional category cancel the general ones', () => {
    expect(
      selectFirstSongGenres(
        { category: ['k pop', 'pop'] },
        { category: ['filmi'] },
      ),
    ).toEqual(['world']);
  });
});

describe('calculateGenreConfidences', () => {
  function getJazzConfidence(...labels) {
    const songs = [{ artistIds: ['tides'], labels: { artist: labels } }];
    return calculateGenreConfidences(weighLabels('tides', songs)).jazz;
  }

  it('rises with each label that agrees', () => {
    expect(getJazzConfidence('bebop', 'swing')).toBeGreaterThan(
      getJazzConfidence('bebop'),
    );
  });

  it('falls with a label of another genre', () => {
    expect(getJazzConfidence('bebop', 'swing', 'rap')).toBeLessThan(
      getJazzConfidence('bebop', 'swing'),
    );
  });
});
