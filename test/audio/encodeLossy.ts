import { createMp3Encoder, createOggEncoder } from 'wasm-media-encoders';
import { calculateCrc } from './binaryFields';

/** 20 ms of CELT silence. */
const SILENT_OPUS_PACKET = Buffer.of(0xf8, 0xff, 0xfe);
const OGG_FIRST_PAGE = 2;
const OGG_LAST_PAGE = 4;

export async function encodeMonoMp3(samples: Float32Array, sampleRate: number) {
  const encoder = await createMp3Encoder();
  encoder.configure({ channels: 1, sampleRate, bitrate: 32 });
  return Buffer.concat([
    Buffer.from(encoder.encode([samples])),
    encoder.finalize(),
  ]);
}

export async function encodeVorbis(samples: Float32Array, sampleRate: number) {
  const encoder = await createOggEncoder();
  encoder.configure({ channels: 1, sampleRate, oggSerialNo: 1 });
  return Buffer.concat([
    Buffer.from(encoder.encode([samples])),
    encoder.finalize(),
  ]);
}

/** `durationS` is at most 5, which fills one Ogg page. */
export function createSilentOpus(durationS: number) {
  // Version 1, one channel, and zero for the other fields.
  const head = Buffer.concat([
    Buffer.from('OpusHead'),
    Buffer.of(1, 1),
    Buffer.alloc(9),
  ]);
  const tags = Buffer.concat([Buffer.from('OpusTags'), Buffer.alloc(8)]);
  return Buffer.concat([
    createOggPage(0, OGG_FIRST_PAGE, 0, [head]),
    createOggPage(1, 0, 0, [tags]),
    createOggPage(
      2,
      OGG_LAST_PAGE,
      durationS * 48_000,
      Array(durationS * 50).fill(SILENT_OPUS_PACKET),
    ),
  ]);
}

function createOggPage(
  index: number,
  flags: number,
  samplePosition: number,
  packets: Buffer[],
) {
  const page = Buffer.concat([
    Buffer.alloc(26),
    Buffer.of(packets.length, ...packets.map(packet => packet.length)),
    ...packets,
  ]);
  page.write('OggS');
  page.writeUInt8(flags, 5);
  page.writeUInt32LE(samplePosition, 6);
  page.writeUInt32LE(index, 18);
  page.writeUInt32LE(calculateCrc(page, 32, 0x04c11db7), 22);
  return page;
}
