import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  type ITokenizer,
} from 'strtok3/core';
import type { ReadableFile } from '../../model/readableFile';

/** A phone passes every byte through Base64, so the first read at a position is small. */
const READ_AHEAD_OPTIONS = { windowSize: 4096, maxWindowSize: 64 * 1024 };

class RangeTokenizer extends AbstractRandomAccessTokenizer {
  fileInfo: IRandomAccessFileInfo;

  constructor(private readonly file: ReadableFile) {
    super();
    this.fileInfo = { path: file.name, size: file.sizeBytes };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const availableLength = Math.min(length, this.file.sizeBytes - position);
    const bytes =
      availableLength > 0
        ? await this.file.readBytes(position, availableLength)
        : new Uint8Array();
    if (bytes.length < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    target.set(bytes);
    return bytes.length;
  }
}

/** Adapts `file` to the input type of music-metadata. */
export function createFileTokenizer(file: ReadableFile): ITokenizer {
  return new ReadAheadTokenizer(new RangeTokenizer(file), READ_AHEAD_OPTIONS);
}
