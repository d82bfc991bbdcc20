import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import yauzl from 'yauzl';
import { matchesFileName } from '../listFiles';

export const TABLE_FILE_PATTERN = /\.(?:[ct]sv(?:\.gz)?|zip)$/i;
const ZIP_MEMBER_PATTERN = /\.[ct]sv$/i;

/** Yields the bytes of each table in a plain, gzip or zip file. */
export async function* openTables(filePath: string): AsyncGenerator<Readable> {
  if (/\.zip$/i.test(filePath)) {
    yield* openZipMembers(filePath);
  } else if (/\.gz$/i.test(filePath)) {
    // An error destroys the gunzip stream, so it reaches the consumer.
    yield pipeline(createReadStream(filePath), createGunzip(), () => {});
  } else {
    yield createReadStream(filePath);
  }
}

async function* openZipMembers(filePath: string): AsyncGenerator<Readable> {
  const archive = await yauzl.openPromise(filePath);
  let tableCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (matchesFileName(entry.fileName, ZIP_MEMBER_PATTERN)) {
      tableCount += 1;
      yield await archive.openReadStreamPromise(entry);
    }
  }
  if (tableCount === 0) {
    throw new Error('The archive contains no .csv or .tsv file.');
  }
}
