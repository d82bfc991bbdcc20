/** The packet tables of ISO/IEC 14496-12. Each body starts with 4 bytes of version and flags. */
import { findBox, findBoxes, requireBox } from './mp4Boxes';

/** The optional fields of a box in file order, each as its flag and its size in bytes. */
const TFHD_FIELDS = {
  baseOffset: [0x1, 8],
  descriptionIndex: [0x2, 4],
  duration: [0x8, 4],
  size: [0x10, 4],
};
const TRUN_FIELDS = { dataOffset: [0x1, 4], firstFlags: [0x4, 4] };
const TRUN_PACKET_FIELDS = {
  duration: [0x100, 4],
  size: [0x200, 4],
  flags: [0x400, 4],
  timeOffset: [0x800, 4],
};

export interface ByteRange {
  offset: number;
  size: number;
}

/** Yields the packets that the body of an `stbl` box lists. */
export function* listTablePackets(sampleTable: Buffer): Generator<ByteRange> {
  const sizes = requireBox(sampleTable, 'stsz');
  const chunkRuns = requireBox(sampleTable, 'stsc');
  const largeOffsets = findBox(sampleTable, 'co64');
  const offsets = largeOffsets ?? requireBox(sampleTable, 'stco');

  let packetIndex = 0;
  let runOffset = 8;
  let packetsPerChunk = 0;
  for (let chunk = 0; chunk < offsets.readUInt32BE(4); chunk++) {
    if (
      runOffset < chunkRuns.length &&
      chunkRuns.readUInt32BE(runOffset) === chunk + 1
    ) {
      packetsPerChunk = chunkRuns.readUInt32BE(runOffset + 4);
      runOffset += 12;
    }
    let offset = offsets.readUInt32BE(
      largeOffsets ? 12 + 8 * chunk : 8 + 4 * chunk,
    );
    for (let count = 0; count < packetsPerChunk; count++) {
      const size =
        sizes.readUInt32BE(4) || sizes.readUInt32BE(12 + 4 * packetIndex);
      yield { offset, size };
      offset += size;
      packetIndex++;
    }
  }
}

/** Yields the packets of `trackId` that the `moof` boxes of `file` list. */
export function* listFragmentPackets(
  file: Buffer,
  trackId: number,
): Generator<ByteRange> {
  for (const fragment of findBoxes(file, 'moof')) {
    for (const { body } of findBoxes(fragment.body, 'traf')) {
      if (requireBox(body, 'tfhd').readUInt32BE(4) === trackId) {
        yield* listRunPackets(body, fragment.offset);
      }
    }
  }
}

function* listRunPackets(
  trackFragment: Buffer,
  fragmentOffset: number,
): Generator<ByteRange> {
  const defaults = readFields(
    requireBox(trackFragment, 'tfhd'),
    8,
    TFHD_FIELDS,
  ).values;
  const baseOffset = defaults.baseOffset ?? fragmentOffset;
  let offset = baseOffset;
  for (const { body: run } of findBoxes(trackFragment, 'trun')) {
    let fields = readFields(run, 8, TRUN_FIELDS);
    if (fields.values.dataOffset !== undefined) {
      offset = baseOffset + fields.values.dataOffset;
    }
    for (let count = 0; count < run.readUInt32BE(4); count++) {
      fields = readFields(run, fields.endOffset, TRUN_PACKET_FIELDS);
      const size = fields.values.size ?? defaults.size ?? 0;
      yield { offset, size };
      offset += size;
    }
  }
}

/** Reads the low 32 bits of each field that the flags of `body` declare. */
function readFields(
  body: Buffer,
  startOffset: number,
  fields: Record<string, number[]>,
): { values: Partial<Record<string, number>>; endOffset: number } {
  const values: Record<string, number> = {};
  let endOffset = startOffset;
  for (const [name, [flag, byteCount]] of Object.entries(fields)) {
    if (body.readUInt32BE(0) & flag) {
      endOffset += byteCount;
      values[name] = body.readUInt32BE(endOffset - 4);
    }
  }
  return { values, endOffset };
}
