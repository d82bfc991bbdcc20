import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { createTrack } from '../../test/factories/playlist';
import {
  createFileName,
  formatCsv,
  formatM3u8,
  formatSongList,
} from './playlistFiles';

function readCsv(text: string) {
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}

describe('formatCsv', () => {
  it('keeps commas, quotes and accents', () => {
    const fields = {
      title: 'Été, "encore"',
      artist: '港線',
      isrc: 'GBAAA2600001',
    };

    expect(
      readCsv(formatCsv([createTrack({ ...fields, bpm: 159.6 })])),
    ).toEqual([{ ...fields, album: '', bpm: '160' }]);
  });

  it('never starts a cell with a formula character', () => {
    const titles = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n ",;a1') });

    fc.assert(
      fc.property(titles, title => {
        const [row] = readCsv(formatCsv([createTrack({ title })]));
        expect(row.title).not.toMatch(/^\s*[=+\-@]/);
      }),
      { seed: 1 },
    );
  });
});

describe('formatM3u8', () => {
  it('writes each track on two lines, whatever its title contains', () => {
    const track = createTrack({ title: 'First\r\nLight', artist: 'Mona Vale' });

    expect(
      formatM3u8('Long\nrun', [track], () => 'https://instep.test/1.mp3'),
    ).toBe(
      '#EXTM3U\n#PLAYLIST:Long run\n#EXTINF:200,Mona Vale - First Light\nhttps://instep.test/1.mp3\n',
    );
  });
});

describe('formatSongList', () => {
  it('lists a song without an artist by its title', () => {
    expect(formatSongList([createTrack({ title: 'Demo', artist: '' })])).toBe(
      'Demo',
    );
  });

  it('keeps a pasted line from becoming a formula', () => {
    expect(
      formatSongList([createTrack({ artist: '=1+1', title: 'A\t=2' })]),
    ).toBe("'=1+1 - A =2");
  });
});

describe('createFileName', () => {
  it.each([
    ['../../10K: 50/50?', '10K 50 50.csv'],
    ['...', 'Playlist.csv'],
    ['21.1 km run', '21.1 km run.csv'],
    ['🏃'.repeat(100), `${'🏃'.repeat(60)}.csv`],
  ])('converts %s', (title, expected) => {
    expect(createFileName(title, 'csv')).toBe(expected);
  });
});
