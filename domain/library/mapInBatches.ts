import type { ProgressReporter } from '../files/progressReporter';

const DEFAULT_BATCH_SIZE = 100;

/** Concatenates the results of `mapBatch`. Between batches, it reports progress and lets the screen update. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapBatch: (batch: Item[]) => Result[] | Promise<Result[]>,
  reportProgress: ProgressReporter,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    const batch = items.slice(start, start + batchSize);
    results.push(...(await mapBatch(batch)));
    await reportProgress((start + batch.length) / items.length);
  }
  return results;
}
