import path from 'node:path';
import type { SongTempo } from '../../../domain/tempo/correctTempo';
import { hasErrorCode } from '../../../model/errors';
import type { AudioCommandContext } from '../AudioRouteContext';
import { findIngestedSong } from '../songs/audioFileRepository';
import { hashFile } from '../songs/hashFile';
import { storeSong } from '../songs/storeSong';

export type IngestResult =
  | { status: 'added'; tempo: SongTempo }
  | { status: 'unchanged' }
  | { status: 'skipped'; reason: string };

export interface IngestOptions {
  includesFullLength: boolean;
  onResult(filePath: string, result: IngestResult): void;
}

/** A fault of one file, as opposed to one of the database or the media store. */
class FileError extends Error {}

/**
 * Adds each file to the shared catalogue in its own transaction. A bad file is skipped. A failure
 * of the database or the media store stops the run, and a later run resumes it.
 */
export async function ingestFiles(
  context: AudioCommandContext,
  filePaths: string[],
  { includesFullLength, onResult }: IngestOptions,
): Promise<void> {
  const queue = [...filePaths];

  async function consumeQueue(): Promise<void> {
    for (let filePath = queue.shift(); filePath; filePath = queue.shift()) {
      try {
        onResult(
          filePath,
          await ingestFile(context, filePath, includesFullLength),
        );
      } catch (error) {
        if (!(error instanceof FileError || hasErrorCode(error, 'conflict'))) {
          queue.length = 0;
          throw error;
        }
        onResult(filePath, {
          status: 'skipped',
          reason: (error as Error).message,
        });
      }
    }
  }

  // The extra consumer keeps the workers busy while a song is being stored.
  const outcomes = await Promise.allSettled(
    Array.from({ length: context.workerPool.workerCount + 1 }, consumeQueue),
  );
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

async function ingestFile(
  { database, mediaStore, workerPool }: AudioCommandContext,
  filePath: string,
  includesFullLength: boolean,
): Promise<IngestResult> {
  const contentHash = await hashFile(filePath).catch(throwFileError);
  const storedSong = await findIngestedSong(database, contentHash);
  if (storedSong && (storedSong.audioUrl || !includesFullLength)) {
    return { status: 'unchanged' };
  }

  const song = await workerPool
    .runJob({
      name: 'prepareSong',
      input: { filePath, includesFullLength, includesCover: true },
    })
    .catch(throwFileError);
  const sourceFile = {
    ownerId: null,
    contentHash,
    fileName: path.basename(filePath),
  };
  await database
    .transaction()
    .execute(transaction =>
      storeSong(transaction, mediaStore, song, sourceFile),
    );
  return { status: 'added', tempo: song.tempo };
}

function throwFileError(cause: Error): never {
  throw new FileError(cause.message, { cause });
}
