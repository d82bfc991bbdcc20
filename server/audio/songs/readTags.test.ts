import { createId3Tag } from '../../../test/audio/createId3Tag';
import { encodeMonoMp3 } from '../../../test/audio/encodeLossy';
import { createSilentAacM4a, encodeAlac } from '../../../test/audio/encodeM4a';
import { writeTemporaryFile } from '../../../test/server/writeTemporaryFile';
import { readAudioFile } from '../decoding/AudioFile';
import { readTags } from './readTags';

const silence = new Float32Array(16_000);

async function readTagsOfBytes(...parts: Buffer[]) {
  const filePath = await writeTemporaryFile('song', Buffer.concat(parts));
  return readTags(await readAudioFile(filePath));
}

describe('readTags', () => {
  it.each([
    ['AC/DC', 'AC/DC'],
    ['First / Second', 'First; Second'],
  ])('reads the ID3v2.3 artist "%s" as "%s"', async (artist, expected) => {
    const tags = await readTagsOfBytes(
      createId3Tag({ artist, version: 3 }),
      await encodeMonoMp3(silence, 16_000),
    );

    expect(tags.artist).toBe(expected);
  });

  it('reads an ID3 tag before M4A', async () => {
    const tags = await readTagsOfBytes(
      createId3Tag({ title: 'Hill' }),
      createSilentAacM4a(1),
    );

    expect(tags.title).toBe('Hill');
  });

  it('distinguishes AAC from Apple Lossless after an ID3 tag', async () => {
    const aac = await readTagsOfBytes(createId3Tag(), createSilentAacM4a(1));
    const alac = await readTagsOfBytes(
      createId3Tag(),
      encodeAlac(silence, 16_000),
    );

    expect([aac.isAac, alac.isAac]).toEqual([true, false]);
  });
});
