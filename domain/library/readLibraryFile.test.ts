import { strToU8, zipSync } from 'fflate';
import plist from 'plist';
import { createMemoryFile } from '../../model/readableFile';
import { createProgressReporter } from '../files/progressReporter';
import { readLibraryFile } from './readLibraryFile';

const SONG = { title: 'Café Nights', artist: 'Salt & Ash' };
const SPOTIFY_LIBRARY = JSON.stringify({
  tracks: [{ artist: SONG.artist, track: SONG.title }],
  albums: [{ artist: 'Mona Vale', album: 'Tides' }],
});

function createAppleXml(...tracks: Record<string, string | boolean>[]) {
  return plist.build({
    Tracks: Object.fromEntries(tracks.entries()),
    Playlists: [{ Name: 'Library', 'Playlist Items': [{ 'Track ID': 1 }] }],
  });
}

function readContent(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return readLibraryFile(
    createMemoryFile('library', bytes),
    createProgressReporter({}),
  );
}

const TEXT_BY_FORMAT = {
  'a Spotify library': SPOTIFY_LIBRARY,
  'Spotify playlists with an episode': JSON.stringify({
    playlists: [
      {
        items: [
          { track: { artistName: SONG.artist, trackName: SONG.title } },
          { track: null, episode: {} },
        ],
      },
    ],
  }),
  'an Apple library with a podcast': createAppleXml(
    { Name: SONG.title, Artist: SONG.artist },
    { Name: 'Episode 1', Artist: 'Radio', Podcast: true },
  ),
  'an Apple playlist': 'Name\tArtist\tAlbum\rCafé Nights\tSalt & Ash\t"Tides\r',
  'a translated Apple playlist': `Nom\tArtiste${'\tAutre'.repeat(29)}\rCafé Nights\tSalt & Ash`,
  'an Exportify table':
    'Track URI,Track Name,Album Name,Artist Name(s)\nspotify:track:1,"Café Nights","Tides, Vol. 1",Salt & Ash\n',
  'a translated Exportify table':
    'URI,Nome,URI artista,Artista\nspotify:track:1,Café Nights,spotify:artist:1,Salt & Ash',
  'a Takeout table':
    'Video ID,Song Title,Album Title,Artist Name 1,Artist Name 2\nabcdefghijk,Café Nights,Tides,Salt & Ash,Mona Vale',
  'a translated Takeout table':
    'Video-ID,Songtitel,Albumtitel,Künstler 1\nabcdefghijk,Café Nights,Tides,Salt & Ash',
  'a TuneMyMusic table with an album':
    'Track name,Artist name,Type\nCafé Nights,Salt & Ash,Favorite\nTides,Mona Vale,Album',
  'a spreadsheet with a title, semicolons and empty rows':
    'My songs;\n;\nArtist;Title\nSalt & Ash;Café Nights\n;\n',
  'an extended M3U':
    '#EXTM3U\n#EXTINF:200,Salt & Ash - Café Nights\n/Music/Various/Tides/1.mp3',
  'an M3U of file names': 'Salt & Ash - Café Nights.mp3',
  'an M3U of Windows paths':
    'C:\\Music\\Salt & Ash\\Tides\\03 Café Nights.flac',
  'a numbered line': '\n1. Salt & Ash – Café Nights\n',
};

describe.each(Object.entries(TEXT_BY_FORMAT))('%s', (_format, text) => {
  it('gives its song', async () => {
    expect(await readContent(text)).toMatchObject([SONG]);
  });

  it('gives its song with a byte order mark and CRLF', async () => {
    const windowsText = `\ufeff${text.replace(/[\r\n]/g, '\r\n')}`;

    expect(await readContent(windowsText)).toMatchObject([SONG]);
  });

  it('gives its song in UTF-16', async () => {
    const bytes = Buffer.from(`\ufeff${text}`, 'utf16le');

    expect(await readContent(bytes)).toMatchObject([SONG]);
  });
});

it('reads every row of a table that spans many chunks', async () => {
  const songs = Array.from({ length: 5000 }, (_, index) => ({
    title: `夜, "${index}"`,
    artist: `É ${index}`,
  }));
  const rows = songs.map(
    ({ title, artist }) => `"${title.replace(/"/g, '""')}","${artist}"`,
  );

  expect(await readContent(['Title,Artist', ...rows].join('\r\n'))).toEqual(
    songs,
  );
});

it.each([
  ['spotify:artist:1', 'Salt, Ash & Tide', 'Salt, Ash & Tide'],
  ['spotify:artist:1, spotify:artist:2', 'Salt, Ash', 'Salt; Ash'],
])(
  'with the artist URIs %s, reads the credit %s as %s',
  async (uris, credit, artist) => {
    const text = `Track Name,Artist URI(s),Artist Name(s)\nOverpass,"${uris}","${credit}"`;

    expect(await readContent(text)).toMatchObject([{ artist }]);
  },
);

it('skips the files of a zip that are not song lists', async () => {
  const archive = zipSync({
    'Read me.txt': strToU8('Your data - an overview'),
    'Userdata.json': strToU8('{"country": "GB"}'),
    'YourLibrary.json': strToU8(SPOTIFY_LIBRARY),
  });

  expect(await readContent(archive)).toEqual([SONG]);
});

it.each([
  ['an empty file', '', 'emptyFile'],
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'notUtf8Text'],
  ['a streaming history', '[{"msPlayed": 1}]', 'unknownJson'],
  ['a GPX file', '<?xml version="1.0"?><gpx></gpx>', 'unknownXml'],
  ['a table of other data', 'Date,Distance\n2026-01-01,10', 'unknownText'],
  ['links', 'https://music.example/track/1', 'linksOnly'],
  ['truncated JSON', SPOTIFY_LIBRARY.slice(0, -5), 'damagedFile'],
  ['truncated XML', createAppleXml({ Name: 'A' }).slice(0, -40), 'damagedFile'],
  ['an unclosed quotation', 'Title,Artist\n"A,B\nC,D', 'damagedFile'],
  [
    'a zip of other files',
    zipSync({ 'a.gpx': strToU8('<gpx/>') }),
    'noSongsInArchive',
  ],
  [
    'a truncated zip',
    zipSync({ 'a.json': strToU8(SPOTIFY_LIBRARY) }).slice(0, 40),
    'unreadableArchive',
  ],
])('rejects %s', async (_description, content, reason) => {
  await expect(readContent(content)).rejects.toMatchObject({ reason });
});

it('rejects a file over the size limit', async () => {
  const file = {
    ...createMemoryFile('library', strToU8('A - B')),
    sizeBytes: 2 ** 30,
  };

  await expect(
    readLibraryFile(file, createProgressReporter({})),
  ).rejects.toMatchObject({ reason: 'fileTooLarge' });
});
