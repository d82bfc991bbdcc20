import fc from 'fast-check';
import { encodeFit } from '../../dev/activities/encodeFit';
import { simulateTrack } from '../../dev/activities/simulateTrack';
import { encodeGpx, encodeTcx } from '../../dev/activities/xmlEncoders';
import { parseContent } from '../../test/factories/activity';
import { ActivityFileError } from './ActivityFileError';

const SECTOR_SIZE_BYTES = 512;

const ENCODERS = {
  FIT: points => encodeFit([{ sport: 'cycling', points }]),
  'summary-first FIT': points =>
    encodeFit([{ sport: 'cycling', points }], { summaries: 'first' }),
  GPX: points => encodeGpx([points]),
  TCX: points => encodeTcx('Biking', [{ points }]),
};

function fillSector(bytes, offset, value) {
  return Uint8Array.from(bytes).fill(value, offset, offset + SECTOR_SIZE_BYTES);
}

const MUTATIONS = {
  truncated: (bytes, offset) => bytes.subarray(0, offset),
  'overwritten with 512 zero bytes': (bytes, offset) =>
    fillSector(bytes, offset, 0),
  'zeroed to its end': (bytes, offset) =>
    Uint8Array.from(bytes).fill(0, offset),
};

const trackArbitrary = fc
  .array(
    fc.record({
      durationS: fc.integer({ min: 100, max: 300 }),
      speedMps: fc.integer({ min: 2, max: 12 }),
      gradePct: fc.integer({ min: -5, max: 8 }),
      cadence: fc.integer({ min: 70, max: 95 }),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map(legs => simulateTrack(legs));
const offsetFractionArbitrary = fc
  .noBias(fc.nat(9999))
  .map(value => value / 10_000);

/** `result` is a rejection, the whole of `original`, or a prefix of it that is marked and has its own totals. */
function assertTruthfulResult(result, original) {
  if (result instanceof Error) {
    expect(result).toBeInstanceOf(ActivityFileError);
  } else if (result[0].isTruncated) {
    const points = original.points.slice(0, result[0].points.length);
    const { distanceM, tS } = points.at(-1);
    expect(result).toMatchObject([{ points, distanceM, movingTimeS: tS }]);
  } else {
    expect(result).toEqual([original]);
  }
}

describe.each(Object.entries(ENCODERS))('a %s file', (_format, encodeTrack) => {
  it.each(Object.entries(MUTATIONS))(
    'is rejected or gives a marked prefix when %s',
    async (_description, damageBytes) => {
      const property = fc.asyncProperty(
        trackArbitrary,
        offsetFractionArbitrary,
        async (points, fraction) => {
          const bytes = Buffer.from(encodeTrack(points));
          const [original] = await parseContent(bytes);

          const result = await parseContent(
            damageBytes(bytes, Math.floor(bytes.length * fraction)),
          ).catch(error => error);

          assertTruthfulResult(result, original);
        },
      );
      await fc.assert(property, { seed: 18, numRuns: 25 });
    },
  );
});
