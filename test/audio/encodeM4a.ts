import { encodeBigEndianPcm, encodeUint16, encodeUint32 } from './binaryFields';

const PACKET_SAMPLE_COUNT = 1024;
/** A mono AAC-LC frame with no spectral data. */
const SILENT_AAC_PACKET = Buffer.from('01402007', 'hex');
/** An elementary stream descriptor for mono AAC-LC at 44.1 kHz. */
const AAC_DESCRIPTOR = Buffer.from(
  '031900010004114015000000000000000000000005021208060102',
  'hex',
);

/** Encodes whole packets of mono 16-bit Apple Lossless, without compression. */
export function encodeAlac(samples: Float32Array, sampleRateHz: number) {
  const packets = Array.from(
    { length: Math.floor(samples.length / PACKET_SAMPLE_COUNT) },
    (_, index) =>
      createAlacPacket(
        samples.subarray(
          index * PACKET_SAMPLE_COUNT,
          (index + 1) * PACKET_SAMPLE_COUNT,
        ),
      ),
  );
  const config = createBox(
    'alac',
    encodeUint32(0, PACKET_SAMPLE_COUNT),
    Buffer.of(0, 16, 40, 10, 14, 1, 0, 255),
    encodeUint32(0, 0, sampleRateHz),
  );
  return createM4a('alac', config, packets, sampleRateHz);
}

/** `codec` names the sample entry, for example `drms` for a protected file. */
export function createSilentAacM4a(durationS: number, codec = 'mp4a') {
  const packets = Array(
    Math.round((durationS * 44_100) / PACKET_SAMPLE_COUNT),
  ).fill(SILENT_AAC_PACKET);
  return createM4a(
    codec,
    createBox('esds', encodeUint32(0), AAC_DESCRIPTOR),
    packets,
    44_100,
  );
}

/** A 23-bit header with the escape flag, the samples, and the 3-bit end tag. */
function createAlacPacket(samples: Float32Array) {
  const bytes = Buffer.concat([
    Buffer.of(0, 0, 1),
    encodeBigEndianPcm(samples),
    Buffer.of(0xe0),
  ]);
  return Buffer.from(
    bytes.map((byte, index) => (byte << 1) | (bytes[index + 1] >> 7)),
  );
}

/** Writes `moov` after the packets, as most encoders do. */
function createM4a(
  codec: string,
  config: Buffer,
  packets: Buffer[],
  sampleRateHz: number,
) {
  const fileType = createBox('ftyp', Buffer.from('M4A \0\0\0\0isom'));
  const timing = encodeUint32(
    0,
    0,
    0,
    sampleRateHz,
    packets.length * PACKET_SAMPLE_COUNT,
  );
  const sampleEntry = createBox(
    codec,
    encodeUint32(0, 1, 0, 0),
    encodeUint16(1, 16, 0, 0, sampleRateHz, 0),
    config,
  );
  const sampleTable = createBox(
    'stbl',
    createBox('stsd', encodeUint32(0, 1), sampleEntry),
    createBox('stts', encodeUint32(0, 1, packets.length, PACKET_SAMPLE_COUNT)),
    createBox('stsc', encodeUint32(0, 1, 1, packets.length, 1)),
    createBox('stsz', encodeUint32(0, packets[0].length, packets.length)),
    createBox('stco', encodeUint32(0, 1, fileType.length + 8)),
  );
  const track = createBox(
    'trak',
    createBox('tkhd', encodeUint32(0, 0, 0, 1), Buffer.alloc(68)),
    createBox(
      'mdia',
      createBox('mdhd', timing, encodeUint32(0)),
      createBox(
        'hdlr',
        encodeUint32(0, 0),
        Buffer.from('soun'),
        Buffer.alloc(13),
      ),
      createBox('minf', sampleTable),
    ),
  );
  return Buffer.concat([
    fileType,
    createBox('mdat', Buffer.concat(packets)),
    createBox('moov', createBox('mvhd', timing, Buffer.alloc(80)), track),
  ]);
}

function createBox(type: string, ...fields: Buffer[]) {
  const body = Buffer.concat(fields);
  return Buffer.concat([
    encodeUint32(8 + body.length),
    Buffer.from(type),
    body,
  ]);
}
