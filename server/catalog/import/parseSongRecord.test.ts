import { readSongRows } from '../../../test/server/readSongRows';

async function readColumn(header, cell) {
  const { rows } = await readSongRows(
    `title,artist,bpm,${header}\nA,B,120,${cell}`,
  );
  return rows[0];
}

describe('cell values', () => {
  it.each([
    ['duration_ms', '210000'],
    ['duration_ms', '"210,000"'],
    ['duration', '210000'],
    ['duration', '210.2'],
    ['duration', '3.5'],
    ['duration', '3.5 min'],
    ['duration', '２１０'],
    ['Time', '03:30:00'],
    ['Time', '3:30'],
    ['length', '0:03:30'],
  ])('reads %s %s as 210 seconds', async (header, cell) => {
    expect((await readColumn(header, cell)).durationS).toBe(210);
  });

  it.each(['0.8', '8', '80', '80%', '8e-1'])(
    'reads energy %s as 0.8',
    async cell => {
      expect((await readColumn('energy', cell)).energy).toBe(0.8);
    },
  );

  it("ignores AcousticBrainz's danceability scale", async () => {
    expect((await readColumn('danceability', '1.15')).danceability).toBeNull();
  });

  it('scales a fractional popularity to 100', async () => {
    expect((await readColumn('song_hotttnesss', '0.6')).popularity).toBe(60);
  });

  it('reads genres from a Python list', async () => {
    const row = await readColumn(
      'artist_genres',
      `"['dance pop', 'nu metal']"`,
    );

    expect(row.genres).toEqual(['metal', 'pop']);
  });

  it('reads the Spotify seed "dub" as electronic', async () => {
    expect((await readColumn('track_genre', 'dub')).genres).toEqual([
      'electronic',
    ]);
  });

  it.each(['0.145833333', '0.002430556'])(
    'reads the day fraction %s as 210 seconds',
    async cell => {
      expect((await readColumn('duration', cell)).durationS).toBe(210);
    },
  );

  it.each([
    ['TRUE', { explicit: true, isRated: true }],
    ['WAHR', { explicit: true, isRated: true }],
    ['E', { explicit: true, isRated: true }],
    ['FAUX', { explicit: false, isRated: true }],
    ['', { explicit: false, isRated: false }],
    ['maybe', { explicit: false, isRated: false }],
  ])('reads the rating %j as %j', async (cell, expectedFields) => {
    expect(await readColumn('explicit', cell)).toMatchObject(expectedFields);
  });

  it.each([
    ['Release Date', '1984-06-04', 1984],
    ['Release Date', '4/6/1984', 1984],
    ['Release Date', '30847', 1984],
    ['year', '0', null],
    ['decade', '1980', 1989],
  ])('reads %s %s as the year %s', async (header, cell, expectedYear) => {
    expect((await readColumn(header, cell)).year).toBe(expectedYear);
  });

  it.each([
    ['3', 3],
    ['4.0', 4],
    ['6/8', 6],
    ['1', null],
  ])('reads the time signature %s as %s beats', async (cell, expectedCount) => {
    expect((await readColumn('Time Signature', cell)).beatsPerBar).toBe(
      expectedCount,
    );
  });

  it('records what each label describes', async () => {
    const { labels } = await readColumn(
      'genre,artist_genres,playlist_genre',
      'Ska,Pop Punk,EDM',
    );

    expect(labels).toEqual({
      song: ['ska'],
      artist: ['pop punk'],
      playlist: ['edm'],
    });
  });

  it('normalizes an ISRC', async () => {
    expect((await readColumn('ISRC', 'zz-abc-24-00001')).isrc).toBe(
      'ZZABC2400001',
    );
  });

  it('ignores a preview URL that is not https', async () => {
    expect(
      (await readColumn('preview_url', 'file:///a.mp3')).previewUrl,
    ).toBeNull();
  });

  it('notes a duration that it cannot read', async () => {
    const { notes } = await readSongRows(
      'title,artist,bpm,time\nA,B,120,3m 30s',
    );

    expect(notes).toEqual([expect.stringContaining('format it as 3:30')]);
  });
});

describe('artist credits', () => {
  async function readFirstArtistIds(header, credits) {
    const lines = credits.map(credit => `A,"${credit}",120`);
    const { rows } = await readSongRows(
      [`title,${header},bpm`, ...lines].join('\n'),
    );
    return rows[0].artistIds;
  }

  it('splits at commas when many credits have one', async () => {
    const credits = [1, 2, 3, 4, 5].map(index => `Salt, Sand ${index}`);

    expect(await readFirstArtistIds('artist', credits)).toEqual([
      'salt',
      'sand 1',
    ]);
  });

  it('keeps a comma inside a name when few credits have one', async () => {
    expect(await readFirstArtistIds('artist', ['Salt, Sand', 'Tides'])).toEqual(
      ['salt sand'],
    );
  });

  it('keeps a comma inside a name when the table joins artists with semicolons', async () => {
    const credits = ['Salt, Sand', 'Tides;Reef', 'Tides;Dune'];

    expect(await readFirstArtistIds('Artist Name(s)', credits)).toEqual([
      'salt sand',
    ]);
  });

  it('splits Exportify artists at unescaped commas', async () => {
    const credits = ['Salt\\, Sand, Tides'];

    expect(await readFirstArtistIds('Artist Name(s)', credits)).toEqual([
      'salt sand',
      'tides',
    ]);
  });
});
