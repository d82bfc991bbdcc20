import {
  MkvOutputFormat,
  MovOutputFormat,
  Mp4OutputFormat,
  WavOutputFormat,
  WebMOutputFormat,
} from 'mediabunny';
import { encodeWav } from '../../../domain/encodeWav';
import {
  DAMAGED_AUDIO_MESSAGE,
  TOO_MANY_SAMPLES_MESSAGE,
  UNSUPPORTED_AUDIO_MESSAGE,
} from '../../../model/bpm';
import { convertContainer } from '../../../test/audio/convertContainer';
import { createId3Tag } from '../../../test/audio/createId3Tag';
import { encodeAiff } from '../../../test/audio/encodeAiff';
import { createSilentFlac, encodeFlac } from '../../../test/audio/encodeFlac';
import {
  createSilentOpus,
  encodeMonoMp3,
  encodeVorbis,
} from '../../../test/audio/encodeLossy';
import { createSilentAacM4a, encodeAlac } from '../../../test/audio/encodeM4a';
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
    ['Opus', createSilentOpus],
  ])('preserves the duration of %s', async (_, createFile) => {
    expect(await decodeDurationS(createFile(4))).toBeCloseTo(4, 1);
  });

  it.each([
    ['RF64', encodeWav, new WavOutputFormat({ large: true })],
    ['PCM in QuickTime', encodeWav, new MovOutputFormat()],
    ['Vorbis in WebM', encodeVorbis, new WebMOutputFormat()],
    ['FLAC in Matroska', encodeFlac, new MkvOutputFormat()],
    ['MP3 in MP4', encodeMonoMp3, new Mp4OutputFormat()],
  ])(
    'decodes %s to the samples of its source',
    async (_, encodeSamples, format) => {
      const source = await encodeSamples(music, RATE_HZ);
      const expected = await decodeBytes(source);

      const samples = await decodeBytes(await convertContainer(source, format));

      expect(samples.subarray(50_000, 51_000)).toEqual(
        expected.subarray(50_000, 51_000),
      );
    },
  );

  it.each([
    ['Opus in WebM', createSilentOpus, new WebMOutputFormat()],
    [
      'fragmented AAC',
      createSilentAacM4a,
      new Mp4OutputFormat({ fastStart: 'fragmented' }),
    ],
  ])('preserves the duration of %s', async (_, createFile, format) => {
    const bytes = await convertContainer(createFile(4), format);

    expect(await decodeDurationS(bytes)).toBeCloseTo(4, 1);
  });

  it('keeps the first packet of AAC that declares no priming samples', async () => {
    const packetDurationS = 1024 / 44_100;

    expect(
      await decodeDurationS(createSilentAacM4a(100 * packetDurationS)),
    ).toBeCloseTo(100 * packetDurationS, 2);
  });

  it('skips an ID3 tag before M4A', async () => {
    expect(await decodeDurationS(largeTag, createSilentAacM4a(4))).toBeCloseTo(
      4,
      1,
    );
  });

  it('skips zeros before an untagged MP3', async () => {
    const mp3 = await encodeMonoMp3(music, RATE_HZ);

    expect(await decodeDurationS(Buffer.alloc(9000), mp3)).toBe(
      await decodeDurationS(mp3),
    );
  });

  it.each([1, 50, 100, 143])(
    'decodes an untagged MP3 that starts %i bytes into a frame',
    async offset => {
      const mp3 = await encodeMonoMp3(music, RATE_HZ);

      expect(await decodeDurationS(mp3.subarray(offset))).toBeCloseTo(6, 0);
    },
  );

  it('rejects a file within the duration limit by its sample count', async () => {
    const flac = createSilentFlac(14 * 60, {
      channelCount: 8,
      sampleRateHz: 48_000,
    });

    await expect(decodeBytes(flac)).rejects.toThrow(TOO_MANY_SAMPLES_MESSAGE);
  });

  it('loses no FLAC frame at a batch boundary', async () => {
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

  it.each([
    ['WAV', encodeWav],
    ['FLAC', encodeFlac],
  ])(
    'decodes the part of a truncated %s that is present',
    async (_, encodeSamples) => {
      const bytes = encodeSamples(music, RATE_HZ);

      expect(
        await decodeDurationS(bytes.subarray(0, bytes.length / 2)),
      ).toBeCloseTo(3, 0);
    },
  );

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

  it('rejects a FLAC with a corrupt frame', async () => {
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
      await readAudioFile(
        await writeTemporaryFile('long.flac', createSilentFlac(20 * 60)),
      ),
      2,
    );

    expect(samples).toHaveLength(2 * ANALYSIS_SAMPLE_RATE_HZ);
  });
});
