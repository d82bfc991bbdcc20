import type { PcmChunk } from './PcmChunk';

interface Decoder<Block> {
  decode(block: Block): PcmChunk | Promise<PcmChunk>;
  flush?(): PcmChunk;
  free(): void;
}

/** Yields one chunk for each of `blocks`, and frees `decoder` however the iteration ends. */
export async function* runDecoder<Block>(
  decoder: Decoder<Block>,
  blocks: Iterable<Block> | AsyncIterable<Block>,
): AsyncGenerator<PcmChunk> {
  try {
    for await (const block of blocks) {
      yield decoder.decode(block);
    }
    if (decoder.flush) {
      yield decoder.flush();
    }
  } finally {
    decoder.free();
  }
}
