import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { z } from 'zod';
import { deriveArtistId } from '../../domain/song/deriveSongIdentity';
import { splitArtistCredit } from '../../domain/song/splitArtistCredit';
import { openTables } from '../catalog/import/openTables';

export const LISTENING_FILE_PATTERN = /\.(?:csv|jsonl)(?:\.gz)?$/i;
const STATISTICS_FILE_PATTERN = /\.jsonl(?:\.gz)?$/i;

/** A ListenBrainz user's artists past this rank are those heard only a few times. */
const MAX_USER_ARTIST_COUNT = 100;
/** The later artists of a longer list in a table are ignored. */
const MAX_LIST_ARTIST_COUNT = 1000;
const MAX_RECORD_BYTES = 100_000;

const rowSchema = z.object({ listId: z.string(), artist: z.string() });
const userStatisticsSchema = z.object({
  user_id: z.number(),
  data: z.array(z.object({ artist_name: z.string().nullable() })),
});

/** A playlist, or the most played artists of one listener. */
export interface ListeningList {
  id: string;
  /** The distinct main artists. */
  artistIds: string[];
}

/** Streams the lists of a table, or of a ListenBrainz artist statistics file. */
export async function* readListeningLists(
  filePath: string,
): AsyncGenerator<ListeningList> {
  for await (const bytes of openTables(filePath)) {
    yield* STATISTICS_FILE_PATTERN.test(filePath)
      ? readStatistics(bytes)
      : readListTable(bytes);
  }
}

async function* readListTable(bytes: Readable): AsyncGenerator<ListeningList> {
  const records = bytes.compose(
    parse({
      columns: true,
      bom: true,
      skip_empty_lines: true,
      max_record_size: MAX_RECORD_BYTES,
    }),
  );
  let listId = '';
  const credits = new Set<string>();
  for await (const record of records) {
    const row = rowSchema.safeParse(record).data;
    if (!row) {
      throw new Error(
        'Expected a comma-separated header with the columns listId and artist.',
      );
    }
    if (row.listId !== listId && credits.size > 0) {
      yield createList(listId, [...credits]);
      credits.clear();
    }
    listId = row.listId;
    if (credits.size < MAX_LIST_ARTIST_COUNT) {
      credits.add(row.artist);
    }
  }
  if (credits.size > 0) {
    yield createList(listId, [...credits]);
  }
}

async function* readStatistics(bytes: Readable): AsyncGenerator<ListeningList> {
  for await (const line of createInterface({
    input: bytes,
    crlfDelay: Infinity,
  })) {
    if (line.trim() !== '') {
      yield parseUserStatistics(line);
    }
  }
}

function parseUserStatistics(line: string): ListeningList {
  const user = userStatisticsSchema.safeParse(JSON.parse(line)).data;
  if (!user) {
    throw new Error('Expected user_id and data[].artist_name on each line.');
  }
  const artists = user.data.slice(0, MAX_USER_ARTIST_COUNT);
  return createList(
    String(user.user_id),
    artists.flatMap(artist => artist.artist_name ?? []),
  );
}

function createList(id: string, credits: string[]): ListeningList {
  const mainNames = credits.flatMap(credit =>
    splitArtistCredit(credit).slice(0, 1),
  );
  return { id, artistIds: [...new Set(mainNames.map(deriveArtistId))] };
}
