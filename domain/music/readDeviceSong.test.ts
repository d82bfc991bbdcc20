import { createMemoryFile } from '../../model/readableFile';
import { COVER_PNG } from '../../test/audio/createId3Tag';
import { createSilentFlac } from '../../test/audio/encodeFlac';
import { createSilentAacM4a } from '../../test/audio/encodeM4a';
import { createSongFile } from '../../test/audio/songFile';
import { readDeviceSong } from './readDeviceSong';
import { readCoverUri } from './readSongTags';

function readSong(bytes: Uint8Array, name = 'song.wav') {
  return readDeviceSong(
    { path: name, name, sizeBytes: bytes.length, isCopy: false },
    createMemoryFile(name, bytes),
  );
}

it.each([
  [174, 174],
  [0, null],
  [1740, null],
])('reads a BPM tag of %i as %s', async (taggedBpm, expectedBpm) => {
  expect((await readSong(createSongFile({ taggedBpm }))).bpm).toBe(expectedBpm);
});

it('maps the genre tag to a genre of the catalogue', async () => {
  const song = await readSong(createSongFile({ genre: 'Drum & Bass' }));

  expect(song.genres).toEqual(['electronic']);
});

it('titles an untagged song by its file name', async () => {
  const song = await readSong(createSilentFlac(1), 'Hill repeats.flac');

  expect(song.title).toBe('Hill repeats');
});

it('gives two recordings with the same tags and size different ids', async () => {
  const first = await readSong(createSongFile({ bpm: 120 }));
  const second = await readSong(createSongFile({ bpm: 130 }));

  expect(first.id).not.toBe(second.id);
});

it.each([
  ['protected', createSilentAacM4a(1, 'drms')],
  ['tooLong', createSongFile({ durationS: 601 })],
])('finds the problem %s without decoding', async (problem, bytes) => {
  expect((await readSong(bytes)).problem).toBe(problem);
});

it('reads the embedded cover', async () => {
  const uri = await readCoverUri(
    createMemoryFile('song.wav', createSongFile()),
  );

  expect(uri).toBe(`data:image/png;base64,${COVER_PNG.toString('base64')}`);
});
