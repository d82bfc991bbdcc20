import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { readSongRows } from '../../../test/server/readSongRows';

const TABLE = 'title,artist,bpm\nCafé,Tides,120.5\n';
const EXPECTED_ROWS = [{ title: 'Café', artist: 'Tides', bpm: 120.5 }];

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
    expect((await readSongRows(content)).rows).toMatchObject(EXPECTED_ROWS);
  });

  it('reads a gzip file', async () => {
    const { rows } = await readSongRows(gzipSync(TABLE), {}, 'songs.csv.gz');

    expect(rows).toMatchObject(EXPECTED_ROWS);
  });

  it('reads only the tables of a zip archive', async () => {
    const archive = zipSync({
      'README.txt': Buffer.from('Notes'),
      '__MACOSX/._songs.csv': Buffer.from([0, 5, 255]),
      'songs.csv': Buffer.from(TABLE),
    });

    expect((await readSongRows(archive, {}, 'songs.zip')).rows).toMatchObject(
      EXPECTED_ROWS,
    );
  });

  it('rejects a truncated gzip file', async () => {
    const content = gzipSync(TABLE).subarray(0, 30);

    await expect(readSongRows(content, {}, 'songs.csv.gz')).rejects.toThrow(
      'unexpected end of file',
    );
  });

  it('names the row of an unclosed quote in a column that it does not read', async () => {
    const table =
      'title,artist,bpm,notes\nA,B,120,"opener\nC,D,121,ok\nE,F,122,on 12"\n';

    await expect(readSongRows(table)).rejects.toThrow('Row 2 has a quote');
  });

  it('reads a note of several lines', async () => {
    const { rows } = await readSongRows(
      'title,artist,bpm,notes\nCafé,Tides,120.5,"slow,\nthen fast, loud, long"',
    );

    expect(rows).toMatchObject(EXPECTED_ROWS);
  });

  it('reads a translated Exportify table by the order of its columns', async () => {
    const { rows } = await readSongRows(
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

    await expect(readSongRows(content)).rejects.toThrow('Row 2 has a quote');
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
    await expect(readSongRows(content)).rejects.toThrow(expectedMessage);
  });

  it('is read with that option', async () => {
    expect((await readSongRows(content, options)).rows).toMatchObject(
      EXPECTED_ROWS,
    );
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
    const { notes } = await readSongRows(`title,artist,bpm\n\n${line}`);

    expect(notes).toEqual([`1 skipped: ${reason} (first at row 3)`]);
  });
});
