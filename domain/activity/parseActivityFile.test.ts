import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import {
  createFitRun,
  createGpxRunWithCadence,
  createSampleFile,
  createTcxRideWithOneClimb,
  createZipFile,
  createZipWithSeveralActivities,
} from '../../dev/activities/sampleActivities';
import { rideSchema } from '../../model/ride';
import { parseContent } from '../../test/factories/activity';
import { createIndexedUuid } from '../../test/factories/song';
import { ArchiveBudget } from '../files/archive/ArchiveBudget';
import { openZip } from '../files/archive/openZip';
import { BYTES_PER_MB } from '../files/importLimits';
import { createRide } from '../ride/createRide';
import { ActivityFileError } from './ActivityFileError';
import { parseActivityFile } from './parseActivityFile';

const FIT = createFitRun();
const GPX = createGpxRunWithCadence();
const TCX = createTcxRideWithOneClimb();
const GZIP = createSampleFile('run.fit.gz', gzipSync(FIT.bytes));
const ZIP = createZipFile('run.zip', [FIT]);
const NOTES = createSampleFile('notes.txt', 'Not an activity');

/** Returns a zip whose central directory states `sizeBytes` as the expanded size of each of `files`. */
function createZipWithDeclaredSize(files, sizeBytes) {
  const bytesByName = Object.fromEntries(
    files.map(file => [file.name, file.bytes]),
  );
  const directoryHeader = Buffer.from('504b0102', 'hex');
  const bytes = Buffer.from(zipSync(bytesByName, { level: 0 }));
  for (
    let index = bytes.indexOf(directoryHeader);
    index !== -1;
    index = bytes.indexOf(directoryHeader, index + 1)
  ) {
    bytes.writeUInt32LE(sizeBytes, index + 24);
  }
  return bytes;
}

/** Returns no activities for content that is rejected with an ActivityFileError. */
async function parseOrReturnEmpty(content) {
  try {
    return await parseContent(content);
  } catch (error) {
    expect(error).toBeInstanceOf(ActivityFileError);
    return [];
  }
}

describe('parseActivityFile', () => {
  it('recognizes the format by content, not by extension', async () => {
    expect(
      await parseActivityFile(createSampleFile('run.gpx', FIT.bytes)),
    ).toMatchObject([{ fileType: 'fit' }]);
  });

  it.each([
    ['text', 'Not an activity', 'isn’t supported'],
    [
      'another XML format',
      '<?xml version="1.0"?><kml><gpx/></kml>',
      'isn’t supported',
    ],
    ['a sign-in page', '<!DOCTYPE html><html>Sign in</html>', 'a web page'],
    ['a ZWO workout', '<workout_file/>', 'is a planned workout'],
    ['an ERG workout', '[COURSE HEADER]', 'is a planned workout'],
    [
      'a TCX workout',
      '<TrainingCenterDatabase><Workout/></TrainingCenterDatabase>',
      'is a planned workout',
    ],
    ['a compressed workout', gzipSync('<workout_file/>'), 'Unpack it'],
    ['an empty file', '', 'is empty'],
    ['UTF-16 text', Buffer.from('\uFEFF<gpx/>', 'utf16le'), 'UTF-16'],
  ])('names the cause when it rejects %s', async (_, content, expected) => {
    await expect(parseContent(content)).rejects.toThrow(expected);
  });

  it('rejects a file over 50 MB without reading it', async () => {
    const file = {
      name: 'large.gpx',
      sizeBytes: 50 * BYTES_PER_MB + 1,
      readBytes: vi.fn(),
    };
    await expect(parseActivityFile(file)).rejects.toThrow('over 50 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('rejects a FIT file over 16 MB', async () => {
    await expect(
      parseActivityFile({ ...FIT, sizeBytes: 16 * BYTES_PER_MB + 1 }),
    ).rejects.toThrow('.fit file is over 16 MB');
  });

  it('reports a file that cannot be read', async () => {
    const file = {
      ...GPX,
      readBytes: () => Promise.reject(new Error('ENOENT')),
    };
    await expect(parseActivityFile(file)).rejects.toThrow('couldn’t be opened');
  });

  it('reports progress that never decreases', async () => {
    const fractions = [];
    await parseActivityFile(createZipWithSeveralActivities(), {
      onProgress: fraction => fractions.push(fraction),
    });
    expect(fractions).toEqual(
      fractions.toSorted((first, second) => first - second),
    );
  });

  it('reports a progress of 1 at the end', async () => {
    const onProgress = vi.fn();
    await parseActivityFile(FIT, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('handles a pending cancellation before it decodes a large FIT file', async () => {
    const file = createSampleFile(
      'large.fit',
      Buffer.concat([FIT.bytes], BYTES_PER_MB),
    );
    const controller = new AbortController();
    const onProgress = vi.fn(() => setTimeout(() => controller.abort()));
    await expect(
      parseActivityFile(file, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress).not.toHaveBeenCalledWith(1);
  });

  it('handles a cancellation between decoding and measuring', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn(fraction => fraction > 0 && controller.abort());
    await expect(
      parseActivityFile(FIT, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress).not.toHaveBeenCalledWith(1);
  });

  it.each([TCX, GZIP, ZIP])(
    'stops reading $name when cancelled',
    async file => {
      const controller = new AbortController();
      const onProgress = vi.fn(fraction => fraction > 0 && controller.abort());
      await expect(
        parseActivityFile(file, { signal: controller.signal, onProgress }),
      ).rejects.toMatchObject({ code: 'cancelled' });
      expect(onProgress).not.toHaveBeenCalledWith(1);
    },
  );
});

describe('archives', () => {
  it('reads a gzip file', async () => {
    expect(await parseActivityFile(GZIP)).toMatchObject([
      { name: 'run', distanceM: 12_000, isFromZip: false },
    ]);
  });

  it('returns every activity of a zip', async () => {
    const activities = await parseActivityFile(
      createZipWithSeveralActivities(),
    );
    expect(activities.map(activity => activity.name)).toEqual([
      'Sunday hills',
      'one-climb',
      'long-run',
    ]);
  });

  it('reads a gzip file in a nested zip', async () => {
    const zip = createZipFile('outer.zip', [
      createZipFile('inner.zip', [GZIP]),
    ]);
    expect(await parseActivityFile(zip)).toMatchObject([
      { distanceM: 12_000, isFromZip: true },
    ]);
  });

  it('skips macOS metadata and unrelated files', async () => {
    const zip = createZipFile('export.zip', [
      { ...FIT, name: '__MACOSX/._run.fit' },
      NOTES,
      FIT,
    ]);
    expect(await parseActivityFile(zip)).toHaveLength(1);
  });

  it('rejects a zip without an activity', async () => {
    await expect(
      parseActivityFile(createZipFile('notes.zip', [NOTES])),
    ).rejects.toThrow('has no .fit, .gpx or .tcx file');
  });

  it('names the fault of the only activity in a zip', async () => {
    const zip = createZipFile('export.zip', [
      NOTES,
      createSampleFile('indoor.gpx', '<gpx></gpx>'),
    ]);
    await expect(parseActivityFile(zip)).rejects.toThrow(
      'no recorded distance or time',
    );
  });

  it('rejects more than 200 entries', async () => {
    const entries = Array.from({ length: 201 }, (_, index) => ({
      ...NOTES,
      name: `${index}.txt`,
    }));
    await expect(
      parseActivityFile(createZipFile('many.zip', entries)),
    ).rejects.toThrow('over 200 files');
  });

  it('rejects an entry that expands to over 50 MB', async () => {
    const zip = zipSync(
      { 'a.gpx': new Uint8Array(51 * BYTES_PER_MB) },
      { level: 1 },
    );
    await expect(parseContent(zip)).rejects.toThrow('unpacks to over 50 MB');
  });

  it('rejects an entry that takes the total over 100 MB', async () => {
    const budget = new ArchiveBudget();
    budget.addExpandedBytes(100 * BYTES_PER_MB);
    const [entry] = await openZip(ZIP, budget);
    await expect(entry.expandFile(async () => {})).rejects.toThrow(
      'unpacks to over 100 MB',
    );
  });

  it('rejects an entry that expands past its declared size', async () => {
    await expect(
      parseContent(createZipWithDeclaredSize([FIT], 100)),
    ).rejects.toThrow('archive is damaged');
  });

  it('rejects an oversized gzip file after its first chunk', async () => {
    const file = createSampleFile(
      'large.gz',
      gzipSync(Buffer.alloc(60 * BYTES_PER_MB)),
    );
    const onProgress = vi.fn();
    await expect(parseActivityFile(file, { onProgress })).rejects.toThrow(
      'unpacks to over 50 MB',
    );
    expect(onProgress).toHaveBeenLastCalledWith(0);
  });

  it('reports a truncated gzip file as incomplete, not oversized', async () => {
    await expect(parseContent(GZIP.bytes.slice(0, -100))).rejects.toThrow(
      'damaged or incomplete',
    );
  });

  it('rejects four nested archives', async () => {
    const zip = [1, 2, 3].reduce(
      inner => createZipFile('nested.zip', [inner]),
      ZIP,
    );
    await expect(parseActivityFile(zip)).rejects.toThrow('too many archives');
  });
});

describe.each([FIT, GPX, TCX, GZIP, ZIP])('a damaged copy of $name', file => {
  const byteIndex = fc.integer({ min: 0, max: file.sizeBytes - 1 });
  const parameters = { seed: 4, numRuns: 40 };

  it('is rejected, or marked and no longer than the original, when it is truncated', async () => {
    const [original] = await parseActivityFile(file);
    const property = fc.asyncProperty(byteIndex, async length => {
      for (const activity of await parseOrReturnEmpty(
        file.bytes.slice(0, length),
      )) {
        expect(activity.distanceM).toBeLessThanOrEqual(original.distanceM);
        expect(
          activity.isTruncated || activity.distanceM === original.distanceM,
        ).toBe(true);
      }
    });
    await fc.assert(property, parameters);
  });

  it('is rejected or gives a valid ride when one byte is overwritten', async () => {
    const options = {
      id: createIndexedUuid(1),
      createdAt: '2026-05-17T08:00:00Z',
      averageSpeedKmh: 20,
    };
    const property = fc.asyncProperty(
      byteIndex,
      fc.nat(255),
      async (index, value) => {
        for (const activity of await parseOrReturnEmpty(
          file.bytes.with(index, value),
        )) {
          expect(
            rideSchema.safeParse(createRide(activity, options)).error,
          ).toBeUndefined();
        }
      },
    );
    await fc.assert(property, parameters);
  });
});

describe('a file that is cut in half', () => {
  it.each([FIT, GPX, TCX])('gives the first half of $name', async file => {
    const [original] = await parseActivityFile(file);
    const [half] = await parseContent(file.bytes.slice(0, file.sizeBytes / 2));
    expect(half.movingTimeS / original.movingTimeS).toBeCloseTo(0.5, 1);
  });
});
