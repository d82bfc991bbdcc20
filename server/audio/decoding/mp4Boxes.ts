const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** Reserved values of a box's size field. */
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;

export interface Mp4Box {
  /** The offset of the box's header in its parent. */
  offset: number;
  body: Buffer;
}

/** Yields each complete child of `parent` that has `type`. */
export function* findBoxes(parent: Buffer, type: string): Generator<Mp4Box> {
  let offset = 0;
  while (offset + LARGE_HEADER_BYTES <= parent.length) {
    let size = parent.readUInt32BE(offset);
    let headerBytes = HEADER_BYTES;
    if (size === SIZE_IN_64_BITS) {
      size = Number(parent.readBigUInt64BE(offset + HEADER_BYTES));
      headerBytes = LARGE_HEADER_BYTES;
    } else if (size === SIZE_TO_END) {
      size = parent.length - offset;
    }
    if (size < headerBytes || offset + size > parent.length) {
      return;
    }
    if (parent.toString('latin1', offset + 4, offset + HEADER_BYTES) === type) {
      yield {
        offset,
        body: parent.subarray(offset + headerBytes, offset + size),
      };
    }
    offset += size;
  }
}

/** Returns the body of the first box at the path of `types` below `parent`. */
export function findBox(
  parent: Buffer,
  ...[type, ...childTypes]: string[]
): Buffer | undefined {
  const [box] = findBoxes(parent, type);
  return box && childTypes.length > 0
    ? findBox(box.body, ...childTypes)
    : box?.body;
}

export function requireBox(parent: Buffer, ...types: string[]): Buffer {
  const body = findBox(parent, ...types);
  if (!body) {
    throw new Error(`MP4 box ${types.join('/')} is missing or truncated`);
  }
  return body;
}
