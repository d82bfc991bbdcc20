import { Readable } from 'node:stream';

const PREFETCHED_ITEM_COUNT = 2;

/** Starts `source` at once and keeps it a bounded number of items ahead of the consumer. */
export function prefetchItems<Item>(
  source: AsyncIterable<Item>,
): AsyncIterable<Item> {
  const stream = Readable.from(source, {
    highWaterMark: PREFETCHED_ITEM_COUNT,
  });
  // Iteration rethrows the error. Without a listener, one that comes earlier would end the process.
  stream.on('error', () => {});
  stream.read(0);
  return stream;
}
