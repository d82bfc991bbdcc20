import { CsvError } from 'csv-parse';
import { createRandom } from '../../domain/math/createRandom';
import { calculateSum } from '../../domain/math/statistics';
import { ListeningIndex } from '../../domain/neighbours/ListeningIndex';
import { lockSharedSongs } from '../catalog/songRepository';
import type { Database } from '../database/Database';
import {
  deleteListeningNeighbours,
  insertListeningNeighbours,
} from './neighbourRepository';
import { readGraphArtistIds } from './readArtistFeatures';
import { readListeningLists } from './readListeningLists';

/** Bounds the total length of the lists in memory. */
const MAX_ENTRY_COUNT = 10_000_000;
const BATCH_ARTIST_COUNT = 1000;

export interface ListeningReport {
  /** The number of lists from which the neighbours were computed. */
  listCount: number;
  artistCount: number;
}

/**
 * Replaces the stored listening neighbours with those of the lists in `filePaths`. An unusable file
 * changes nothing. Generation uses them after the next `refreshArtistGraph`.
 */
export async function importListening(
  database: Database,
  filePaths: string[],
  maxEntryCount = MAX_ENTRY_COUNT,
): Promise<ListeningReport> {
  const lists = await sampleLists(
    readKnownArtists(filePaths, await readGraphArtistIds(database)),
    maxEntryCount,
  );
  const index = new ListeningIndex(lists);
  const artistIds = index.getArtistIds();
  await database.transaction().execute(async transaction => {
    await lockSharedSongs(transaction);
    await deleteListeningNeighbours(transaction);
    for (let start = 0; start < artistIds.length; start += BATCH_ARTIST_COUNT) {
      await insertListeningNeighbours(
        transaction,
        artistIds.slice(start, start + BATCH_ARTIST_COUNT).map(artistId => ({
          artistId,
          listCount: index.countLists(artistId),
          neighbours: index.findNeighbours(artistId),
        })),
      );
    }
  });
  return { listCount: lists.length, artistCount: artistIds.length };
}

/** Yields the catalogue's artists of each list that has at least two. */
async function* readKnownArtists(
  filePaths: string[],
  catalogIds: string[],
): AsyncGenerator<string[]> {
  // The lists share the catalogue's strings, so that an entry costs one reference.
  const internedIds = new Map(catalogIds.map(id => [id, id]));
  for (const filePath of filePaths) {
    let listCount = 0;
    try {
      for await (const list of readListeningLists(filePath)) {
        const artistIds = list.artistIds.flatMap(
          id => internedIds.get(id) ?? [],
        );
        if (artistIds.length >= 2) {
          listCount += 1;
          yield artistIds;
        }
      }
    } catch (error) {
      // The parser's message would quote the bytes of a binary file.
      const message =
        error instanceof CsvError
          ? `Line ${error.lines} is not valid CSV (${error.code}).`
          : (error as Error).message;
      throw new Error(`${filePath}: ${message}`);
    }
    if (listCount === 0) {
      throw new Error(
        `${filePath}: No list has two artists of the catalogue. Import the songs first, and keep the rows of a list together.`,
      );
    }
  }
}

/** Returns a uniform sample of `lists`. The sampling rate halves each time the sample exceeds `maxEntryCount`. */
async function sampleLists(
  lists: AsyncIterable<string[]>,
  maxEntryCount: number,
): Promise<string[][]> {
  const random = createRandom(0);
  let sample: string[][] = [];
  let samplingRate = 1;
  let entryCount = 0;
  for await (const list of lists) {
    if (random() < samplingRate) {
      sample.push(list);
      entryCount += list.length;
    }
    while (entryCount > maxEntryCount) {
      samplingRate /= 2;
      sample = sample.filter(() => random() < 0.5);
      entryCount = calculateSum(sample.map(({ length }) => length));
    }
  }
  return sample;
}
