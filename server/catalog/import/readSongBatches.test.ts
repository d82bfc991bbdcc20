import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { writeTemporaryFile } from '../../../test/server/writeTemporaryFile';
import { ImportReport } from './ImportReport';
import { readSongBatches } from './readSongBatches';

const TABLE = 'title,artist,bpm\nCafé,Tides,120.5\n';
const EXPECTED_ROWS = [{ title: 'Café', artist: 'Tides', bpm: 120.5 }];

async function readRows(content, options = {}, fileName = 'songs.csv') {
  const filePath = await writeTemporaryFile(fileName, content);
  const report = new ImportReport();
  const rows = [];
  for await (const songs of readSongBatches(filePath, options, report)) {
    rows.push(...songs.map(song => song.row));
  }
  return { rows, notes: report.formatNotes() };
}

async function readColumn(header, cell) {
  const { rows } = await readRows(
    `title,artist,bpm,${header}\nA,B,120,${cell}`,
  );
  return rows[0];
}

describe('table formats', () => {
  it.each([
    ['tabs', TABLE.replaceAll(',', '\t')],
    ['semicolons and decimal commas', 'title;artist;bpm\nCafé;Tides;120,5'],
    ['a byte order mark and CRLF', `\ufeff${TABLE.replaceAll('\n', '\r\n')}`],
    ['a title above the header', `My "best" songs\n\n${TABLE}`],
    ['empty rows', `${TABLE}\n,,\n`],
    [
      'other header spellings',
      'Tempo,Track Name,artist_name\n120.5,Café,Tides',
    ],
    ['a track number', 'Track #,title,artist,bpm\nA1,Café,Tides,120.5'],
    ['double-encoded text', TABLE.replace('é', 'Ã©')],
    ['a NUL character', TABLE.replace('Tides', 'Tides\0')],
    [
      'an empty cell between tabs',
      'title\tkey\tartist\tbpm\nCafé\t\tTides\t120.5',
    ],
  ])('reads a table with %s', async (_case, content) => {
    expect((await readRows(content)).rows).toMatchObject(EXPECTED_ROWS);
  });

  it('reads a gzip file', async () => {
    const { rows } = await readRows(gzipSync(TABLE), {}, 'songs.csv.gz');

    expect(rows).toMatchObject(EXPECTED_ROWS);
  });

  it('reads only the tables of a zip archive', async () => {
    const archive = zipSync({
      'README.txt': Buffer.from('Notes'),
      '__MACOSX/._songs.csv': Buffer.from([0, 5, 255]),
      'songs.csv': Buffer.from(TABLE),
    });

    expect((await readRows(archive, {}, 'songs.zip')).rows).toMatchObject(
      EXPECTED_ROWS,
    );
  });

  it('rejects a truncated gzip file', async () => {
    const content = gzipSync(TABLE).subarray(0, 30);

    await expect(readRows(content, {}, 'songs.csv.gz')).rejects.toThrow(
      'unexpected end of file',
    );
  });

  it('names the row of an unclosed quote in a column that it does not read', async () => {
    const table =
      'title,artist,bpm,notes\nA,B,120,"opener\nC,D,121,ok\nE,F,122,on 12"\n';

    await expect(readRows(table)).rejects.toThrow('Row 2 has a quote');
  });

  it('reads a note of several lines', async () => {
    const { rows } = await readRows(
      'title,artist,bpm,notes\nCafé,Tides,120.5,"slow,\nthen fast, loud, long"',
    );

    expect(rows).toMatchObject(EXPECTED_ROWS);
  });

  it('reads a translated Exportify table by the order of its columns', async () => {
    const { rows } = await readRows(
      'Titel-URI,Titelname,c,Künstler,e,f,g,h,Datum,j,k,l,Dauer,n,Explizit,Beliebtheit,ISRC,r,s,Künstlergenres,u,Energie,w,x,y,z,aa,ab,ac,ad,Geschwindigkeit,Takt\n' +
        ',Café,,Tides,,,,,1999-05-01,,,,210000,,false,50,,,,pop,,0.8,,,,,,,,,120.5,3',
    );

    expect(rows).toMatchObject([
      {
        ...EXPECTED_ROWS[0],
        durationS: 210,
        year: 1999,
        genres: ['pop'],
        energy: 0.8,
        beatsPerBar: 3,
      },
    ]);
  });

  it('rejects a quote that joins several rows', async () => {
    const content = 'title,artist,bpm\n"One,A,100\nTwo,B,110\nThree",C,120';

    await expect(readRows(content)).rejects.toThrow('Row 2 has a quote');
  });
});

describe.each([
  [
    'header',
    TABLE.replace('bpm', 'Speed'),
    /"Speed".*--column bpm=/,
    { columnOverrides: { bpm: 'Speed' } },
  ],
  [
    'title column',
    'Track,Title,artist,bpm\nCafé,Tides - Café (Video),Tides,120.5',
    /--column title=Track/,
    { columnOverrides: { title: 'Track' } },
  ],
  [
    'separator',
    TABLE.replaceAll(',', '~'),
    /title~artist.*--separator/,
    { separator: '~' },
  ],
  [
    'encoding',
    Buffer.from(TABLE, 'latin1'),
    /not utf-8.*--encoding/,
    { encoding: 'windows-1252' },
  ],
])('an unknown %s', (_case, content, expectedMessage, options) => {
  it('is rejected with the option that resolves it', async () => {
    await expect(readRows(content)).rejects.toThrow(expectedMessage);
  });

  it('is read with that option', async () => {
    expect((await readRows(content, options)).rows).toMatchObject(
      EXPECTED_ROWS,
    );
  });
});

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
    const { notes } = await readRows('title,artist,bpm,time\nA,B,120,3m 30s');

    expect(notes).toEqual([expect.stringContaining('format it as 3:30')]);
  });
});

describe('artist credits', () => {
  async function readFirstArtistIds(header, credits) {
    const lines = credits.map(credit => `A,"${credit}",120`);
    const { rows } = await readRows(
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

describe('skipped rows', () => {
  it.each([
    [',Tides,120', 'no title'],
    ['NA,NA,120', 'no title'],
    ['Harbour,,120', 'no artist'],
    ['Harbour,Tides,fast', 'no numeric tempo'],
    ['Harbour,Tides,1200', 'tempo outside 20 to 400 BPM'],
    ['Harbour,Tides,120,5', 'more cells than the header'],
  ])('reports %j as "%s"', async (line, reason) => {
    const { notes } = await readRows(`title,artist,bpm\n\n${line}`);

    expect(notes).toEqual([`1 skipped: ${reason} (first at row 3)`]);
  });
});
