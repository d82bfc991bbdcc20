import { Buffer } from 'buffer';

const UTF8_ENCODING = '\x03';
const FRONT_COVER = '\x03';
const EXPLICIT_ADVISORY = ['ITUNESADVISORY', '1'].join('\0');

/** A PNG image of one pixel. */
export const COVER_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  'base64',
);

export interface Id3Fields {
  title?: string;
  artist?: string;
  genre?: string;
  taggedBpm?: number;
  year?: number;
  isExplicit?: boolean;
  cover?: Buffer;
  /** Version 3 is valid only while each frame is under 128 bytes. */
  version?: 3 | 4;
}

/** Returns an ID3v2 tag. */
export function createId3Tag({
  title = 'Title',
  artist = 'Artist',
  genre = 'Rock',
  taggedBpm = 0,
  year,
  isExplicit = false,
  cover = COVER_PNG,
  version = 4,
}: Id3Fields = {}) {
  const frames = [
    createFrame('TIT2', Buffer.from(UTF8_ENCODING + title)),
    createFrame('TPE1', Buffer.from(UTF8_ENCODING + artist)),
    createFrame('TCON', Buffer.from(UTF8_ENCODING + genre)),
    createFrame('TBPM', Buffer.from(UTF8_ENCODING + taggedBpm)),
    createFrame(
      'APIC',
      Buffer.concat([
        Buffer.from(`${UTF8_ENCODING}image/png\0${FRONT_COVER}\0`),
        cover,
      ]),
    ),
  ];
  if (year) {
    frames.push(createFrame('TDRC', Buffer.from(UTF8_ENCODING + year)));
  }
  if (isExplicit) {
    frames.push(
      createFrame('TXXX', Buffer.from(UTF8_ENCODING + EXPLICIT_ADVISORY)),
    );
  }
  const body = Buffer.concat(frames);
  return Buffer.concat([
    Buffer.from('ID3'),
    Buffer.of(version, 0, 0),
    encodeSynchsafeInteger(body.length),
    body,
  ]);
}

function createFrame(id: string, body: Buffer) {
  return Buffer.concat([
    Buffer.from(id),
    encodeSynchsafeInteger(body.length),
    Buffer.alloc(2),
    body,
  ]);
}

function encodeSynchsafeInteger(value: number) {
  return Buffer.from([21, 14, 7, 0].map(shift => (value >> shift) & 0x7f));
}
