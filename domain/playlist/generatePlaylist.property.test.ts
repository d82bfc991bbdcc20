import fc from 'fast-check';
import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import { generateResponseSchema } from '../../model/generation';
import { manualSwingSchema } from '../../model/swing';
import type { Shape } from '../../model/tempo';
import {
  CATALOG_GENRES,
  createRandomCatalog,
  createRequest,
  createSegments,
  type GenerateInput,
} from '../../test/factories/generation';
import {
  findUnusedEligibleSongs,
  GENERATION_RULES,
  type GenerationCase,
} from '../../test/playlist/generationRules';
import {
  calculateSwingDuration,
  calculateSwingRhythm,
} from '../golf/swingTempo';
import { generatePlaylist } from './generatePlaylist';
import { revisePlaylist } from './revisePlaylist';
import { createTempoRule } from './tempoMatching';

const SEED = 20_260_101;

/** From scarce, where playlists widen and run short, to large enough that only a sample is read. */
const CATALOGS = [
  { songCount: 60, artistCount: 8 },
  { songCount: 400, artistCount: 20 },
  { songCount: 2500, artistCount: 300 },
].map(options => {
  const songs = createRandomCatalog(options);
  const songsById = new Map(songs.map(song => [song.id, song]));
  return { songs, songsById, source: createMemorySongSource(songs) };
});

const bpm = fc.integer({ min: 60, max: 200 });
const durationS = fc.integer({ min: 600, max: 3600 });
const phaseS = fc.integer({ min: 10, max: 200 }).map(value => value / 100);
const swing = fc
  .record({
    kind: fc.constantFrom('full' as const, 'putt' as const),
    backswingS: phaseS,
    downswingS: phaseS,
  })
  .filter(swingTempo => manualSwingSchema.safeParse(swingTempo).success)
  .map(swingTempo => ({
    mode: 'golf' as const,
    targetBpm: calculateSwingRhythm(swingTempo).bpm,
    swingDurationS: calculateSwingDuration(swingTempo),
  }))
  .filter(({ swingDurationS }) => swingDurationS >= 0.3);
const shape = fc
  .tuple(bpm, bpm, fc.boolean())
  .map(([startBpm, endBpm, isBell]): Shape => {
    const slope = startBpm < endBpm ? 'rise' : 'fade';
    return { curve: isBell ? 'bell' : slope, startBpm, endBpm };
  });
const segments = fc
  .array(fc.record({ durationS: fc.integer({ min: 20, max: 900 }), bpm }), {
    minLength: 1,
    maxLength: 8,
  })
  .map(createSegments);
const target = fc.oneof(
  fc.record({ targetBpm: bpm, durationS }),
  fc.record({ shape, durationS }),
  fc.record({ mode: fc.constant('run'), targetBpm: bpm, goalTimeS: durationS }),
  fc.record({ mode: fc.constantFrom('run', 'ride'), segments }),
  swing,
) as fc.Arbitrary<GenerateInput>;
const tuning = fc.record({
  genres: fc.subarray(CATALOG_GENRES, { maxLength: 2 }),
  artists: fc.subarray([
    { id: 'artist 1', weight: 1 },
    { id: 'guest 2', weight: 0.5 },
  ]),
  toleranceBpm: fc.integer({ min: 1, max: 10 }),
  tastePct: fc.integer({ min: 0, max: 100 }),
  popularity: fc.integer({ min: -100, max: 100 }),
  hideExplicit: fc.boolean(),
  allowHalfAndDouble: fc.boolean(),
});
const input = fc.record({
  target,
  tuning,
  randomSeed: fc.integer(),
  catalogIndex: fc.nat(CATALOGS.length - 1),
  seedCount: fc.nat(5),
});

/** The seeds come from a first playlist for the same request, so they would otherwise be chosen. */
const cases = await Promise.all(
  fc.sample(input, { seed: SEED, numRuns: 150 }).map(async sample => {
    const { source, songsById } = CATALOGS[sample.catalogIndex];
    const request = createRequest({
      ...sample.target,
      tuning: sample.tuning,
      randomSeed: sample.randomSeed,
    });
    const { tracks } = await generatePlaylist(source, request);
    request.tuning.seedSongIds = tracks
      .slice(0, sample.seedCount)
      .map(track => track.songId);
    return {
      source,
      songsById,
      request,
      response: await generatePlaylist(source, request),
    };
  }),
);

function findFailingRequest(
  checkedCases: GenerationCase[],
  isSatisfied: (generationCase: GenerationCase) => boolean,
) {
  return checkedCases.find(generationCase => !isSatisfied(generationCase))
    ?.request;
}

describe('generatePlaylist, for any request', () => {
  it('is tested on complete, widened and short playlists', () => {
    const outcomes = cases.map(({ request, response }) => {
      const isWidened =
        response.appliedToleranceBpm > request.tuning.toleranceBpm;
      return `${isWidened} ${response.shortfallS > 0}`;
    });

    expect(new Set(outcomes).size).toBe(4);
  });

  it.each(Object.entries(GENERATION_RULES))('%s', (_name, holds) => {
    expect(findFailingRequest(cases, holds)).toBeUndefined();
  });

  it('widens or stops only when no better song qualifies', () => {
    expect(
      findFailingRequest(
        cases,
        generationCase => findUnusedEligibleSongs(generationCase).length === 0,
      ),
    ).toBeUndefined();
  });

  it('returns a valid response', () => {
    expect(
      findFailingRequest(
        cases,
        ({ response }) => generateResponseSchema.safeParse(response).success,
      ),
    ).toBeUndefined();
  });

  it('returns the same playlist for the same randomSeed', async () => {
    for (const { source, request, response } of cases) {
      expect(await generatePlaylist(source, request)).toEqual(response);
    }
  });
});

describe.each(['swap', 'moreLikeThis'] as const)(
  'revisePlaylist with %s, for any request',
  async type => {
    const revisedCases = await Promise.all(
      cases
        .filter(
          ({ source, response }) =>
            source === CATALOGS[2].source && response.tracks.length > 2,
        )
        .map(
          async (
            { source, songsById, request, response: { tracks } },
            index,
          ) => {
            const change = { type, position: index % (tracks.length - 1) };
            const response = await revisePlaylist(source, {
              ...request,
              tracks,
              change,
              excludedSongIds: [],
            });
            return { songsById, request, response };
          },
        ),
    );

    it.each([
      'covers the required time or reports the shortfall',
      'fills each segment exactly',
      'numbers the tracks in order',
      'puts three tracks between two by one artist',
      'repeats no song or version',
      'has no version of a seed or a blocked song',
      'passes the filters',
    ])('%s', name => {
      expect(
        findFailingRequest(revisedCases, GENERATION_RULES[name]),
      ).toBeUndefined();
    });
  },
);

describe('createTempoRule, for any swing or putt of 0.30 s or longer', () => {
  it('puts impact on a beat of every qualifying song, within the tolerance', () => {
    const offsetBpm = fc.double({ min: -2, max: 2, noNaN: true });

    fc.assert(
      fc.property(swing, offsetBpm, (golfTarget, offset) => {
        const request = createRequest(golfTarget);
        const { targetBpm, swingDurationS } = golfTarget;
        for (const factor of createTempoRule(request, request.tuning).factors) {
          const songBpm = (targetBpm + offset) / factor;
          const beatCount = Math.round((swingDurationS * songBpm) / 60);
          const exactBpm = (60 * beatCount) / swingDurationS;
          // The tolerance of 2, plus 0.5 from rounding targetBpm.
          expect(Math.abs(songBpm - exactBpm) * factor).toBeLessThan(2.501);
        }
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });
});
