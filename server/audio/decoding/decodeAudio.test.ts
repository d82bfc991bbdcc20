import { encodeWav } from '../../../domain/encodeWav';
import {
  DAMAGED_AUDIO_MESSAGE,
  UNSUPPORTED_AUDIO_MESSAGE,
} from '../../../model/bpm';
import { createId3Tag } from '../../../test/audio/createId3Tag';
import { encodeAiff } from '../../../test/audio/encodeAiff';
import { createSilentFlac, encodeFlac } from '../../../test/audio/encodeFlac';
import {
  createSilentOpus,
  encodeMonoMp3,
  encodeVorbis,
} from '../../../test/audio/encodeLossy';
import {
  createFragmentedAacM4a,
  createSilentAacM4a,
  encodeAlac,
} from '../../../test/audio/encodeM4a';
import { synthesizeMusic } from '../../../test/audio/synthesizeMusic';
import { synthesizeNoise } from '../../../test/audio/synthesizeNoise';
import { writeTemporaryFile } from '../../../test/server/writeTemporaryFile';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../../domain/signal/sampleRate';
import { estimateTempo } from '../../../domain/analysis/estimateTempo';
import { runSimdFft } from '../signal/runSimdFft';
import { readAudioFile } from './AudioFile';
import { decodeClip, decodeTrack } from './decodeAudio';

const RATE_HZ = 16_000;
const music = synthesizeMusic({
  bpm: 120,
  durationS: 6,
  sampleRateHz: RATE_HZ,
});
const largeTag = createId3Tag({ cover: Buffer.alloc(500_000, 0xff) });

/** The file name is misleading, because the format must come from the content. */
async function decodeBytes(...parts: Buffer[]) {
  return decodeTrack(
    await readAudioFile(
      await writeTemporaryFile('notes.txt', Buffer.concat(parts)),
    ),
  );
}

async function decodeDurationS(...parts: Buffer[]) {
  return (await decodeBytes(...parts)).length / ANALYSIS_SAMPLE_RATE_HZ;
}

describe('decodeTrack', () => {
  it.each([
    ['WAV', encodeWav],
    ['AIFF', encodeAiff],
    ['FLAC', encodeFlac],
    ['Apple Lossless', encodeAlac],
    ['MP3', encodeMonoMp3],
    ['Ogg Vorbis', encodeVorbis],
  ])('preserves the tempo of %s', async (_, encodeSamples) => {
    const samples = await decodeBytes(await encodeSamples(music, RATE_HZ));

    expect(estimateTempo(samples, runSimdFft)?.bpm).toBeCloseTo(120, 0);
  });

  it.each([
    ['AAC', createSilentAacM4a],
    ['fragmented AAC', createFragmentedAacM4a],
    ['Opus', createSilentOpus],
  ])('preserves the duration of %s', async (_, createFile) => {
    expect(await decodeDurationS(createFile(4))).toBeCloseTo(4, 1);
  });

  it('loses no FLAC frame at a block boundary', async () => {
    expect(await decodeDurationS(createSilentFlac(60))).toBeCloseTo(60, 1);
  });

  it('skips an ID3 tag before FLAC', async () => {
    expect(
      await decodeDurationS(largeTag, encodeFlac(music, RATE_HZ)),
    ).toBeCloseTo(6, 1);
  });

  it('skips repeated and padded ID3 tags before MP3', async () => {
    const mp3 = await encodeMonoMp3(music, RATE_HZ);

    expect(
      await decodeDurationS(largeTag, largeTag, Buffer.alloc(999), mp3),
    ).toBe(await decodeDurationS(mp3));
  });

  it('decodes a tagged MP3 that starts inside a frame', async () => {
    const mp3 = await encodeMonoMp3(music, RATE_HZ);

    expect(await decodeDurationS(largeTag, mp3.subarray(100))).toBeCloseTo(
      6,
      0,
    );
  });

  it('preserves the tempo of stereo whose channels are out of phase', async () => {
    const interleaved = [...music].flatMap(sample => [sample, -sample]);
    const wav = Buffer.from(encodeWav(new Float32Array(interleaved), RATE_HZ));
    // Sets the channel count and the bytes per frame.
    wav.writeUInt16LE(2, 22);
    wav.writeUInt16LE(4, 32);

    expect(estimateTempo(await decodeBytes(wav), runSimdFft)?.bpm).toBeCloseTo(
      120,
      0,
    );
  });

  it('names an audio format that it cannot decode', async () => {
    await expect(decodeBytes(Buffer.from('#!AMR\n'))).rejects.toThrow(
      'in AMR format',
    );
  });

  it('does not decode the ID3 chunk of AIFF as samples', async () => {
    expect(
      await decodeDurationS(encodeAiff(music, RATE_HZ, largeTag)),
    ).toBeCloseTo(6, 1);
  });

  it('decodes the part of a truncated WAV that is present', async () => {
    const wav = encodeWav(music, RATE_HZ);

    expect(await decodeDurationS(wav.subarray(0, wav.length / 2))).toBeCloseTo(
      3,
      1,
    );
  });

  it('does not allocate by the packet count that an M4A declares', async () => {
    const m4a = createSilentAacM4a(4);
    m4a.writeUInt32BE(2 ** 31, m4a.indexOf('stsz') + 12);

    expect(await decodeDurationS(m4a)).toBeCloseTo(4, 1);
  });

  it('rejects an Apple Lossless packet that declares more samples than a frame has', async () => {
    const m4a = encodeAlac(music, RATE_HZ);
    // Sets the flag for an explicit sample count, and a count of 2 ** 20.
    m4a.set([0, 0, 0x12, 0, 0x20, 0, 0], m4a.indexOf('mdat') + 4);

    await expect(decodeBytes(m4a)).rejects.toThrow(DAMAGED_AUDIO_MESSAGE);
  });

  it('rejects a FLAC whose decoder stops at a corrupt frame', async () => {
    const flac = encodeFlac(synthesizeNoise(60), RATE_HZ);
    flac[20_000] ^= 0xff;

    await expect(decodeBytes(flac)).rejects.toThrow(DAMAGED_AUDIO_MESSAGE);
  });

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['text', Buffer.from('Not audio')],
    ['a protected M4A', createSilentAacM4a(1, 'drms')],
  ])('rejects %s as unsupported', async (_, bytes) => {
    await expect(decodeBytes(bytes)).rejects.toThrow(UNSUPPORTED_AUDIO_MESSAGE);
  });

  it.each([
    ['a tag without audio', largeTag],
    ['a WAV without samples', encodeWav(new Float32Array(), RATE_HZ)],
    ['a WAV with a sample rate of 1 Hz', encodeWav(music, 1)],
    ['a FLAC with half a header', createSilentFlac(1).subarray(0, 20)],
  ])('rejects %s as damaged', async (_, bytes) => {
    await expect(decodeBytes(bytes)).rejects.toThrow(DAMAGED_AUDIO_MESSAGE);
  });
});

describe('decodeClip', () => {
  it('returns only the start of a file that is too long to decode whole', async () => {
    const samples = await decodeClip(
      { format: 'flac', bytes: createSilentFlac(20 * 60) },
      2,
    );

    expect(samples).toHaveLength(2 * ANALYSIS_SAMPLE_RATE_HZ);
  });
});
