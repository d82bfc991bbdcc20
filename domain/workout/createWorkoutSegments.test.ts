import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import { DEFAULT_RUN_SETTINGS } from '../../model/runSettings';
import { workoutSchema } from '../../model/workout';
import { createRequest, createSongs } from '../../test/factories/generation';
import { createRunSection, RUNNER } from '../../test/factories/workout';
import { generatePlaylist } from '../playlist/generatePlaylist';
import { createWorkoutSegments } from './createWorkoutSegments';
import { findWorkoutError, getWorkoutDurationS } from './sections';
import { createRideTemplates, createRunTemplates } from './workoutTemplates';

function createBlockSegments(repeatCount, ...overrides) {
  const sections = overrides.map(createRunSection);
  return createWorkoutSegments([{ repeatCount, sections }], RUNNER);
}

const createTime = durationS => ({ type: 'time', durationS });

describe('createWorkoutSegments', () => {
  it('times a distance by its pace', () => {
    const length = { type: 'distance', distanceM: 400 };

    expect(createBlockSegments(1, { length, paceSPerKm: 250 })).toMatchObject([
      { endS: 100, distanceM: 400 },
    ]);
  });

  it('marks an open section', () => {
    const length = { type: 'open', durationS: 600 };

    expect(createBlockSegments(1, { length })[0].isOpenEnded).toBe(true);
  });

  it('numbers the passes of a repeat group', () => {
    expect(createBlockSegments(2, {}).map(({ repeat }) => repeat)).toEqual([
      { index: 0, count: 2 },
      { index: 1, count: 2 },
    ]);
  });

  it.each([
    ['the pace', { paceSPerKm: 270 }, 176],
    ['the pedal cadence', { cadenceRpm: 95 }, 95],
    ['twice a pedal cadence below 60', { cadenceRpm: 55 }, 110],
    ['a fixed BPM', { cadenceRpm: 95, bpm: 128 }, 128],
  ])('takes the tempo from %s', (_name, section, expectedBpm) => {
    expect(createBlockSegments(1, section)[0].bpm).toBe(expectedBpm);
  });

  it('lets short sections of one tempo and effort share their music', () => {
    const segments = createBlockSegments(
      3,
      { effort: 'hard', length: createTime(30) },
      { effort: 'easy', length: createTime(30) },
    );

    expect(segments.map(segment => segment.musicSegmentRef)).toEqual([
      undefined,
      undefined,
      0,
      1,
      0,
      1,
    ]);
  });

  it('gives a section of two minutes its own music', () => {
    const segments = createBlockSegments(2, { length: createTime(120) });

    expect(segments[1].musicSegmentRef).toBeUndefined();
  });

  it('gets songs whose energy follows the effort at one tempo', async () => {
    const segments = createBlockSegments(
      1,
      ...['hard', 'easy', 'allOut', 'steady'].map(effort => ({
        effort,
        bpm: 160,
        length: createTime(200),
      })),
    );
    const source = createMemorySongSource(
      [0.55, 0.7, 0.84, 0.93].flatMap(energy =>
        createSongs(5, {
          bpm: 160,
          durationS: 200,
          energy,
          acousticness: 0.1,
          valence: 0.6,
        }),
      ),
    );

    const { tracks } = await generatePlaylist(
      source,
      createRequest({ mode: 'ride', segments }),
    );

    expect(tracks.map(({ scores }) => scores.energy)).toEqual([
      0.84, 0.55, 0.93, 0.7,
    ]);
  });
});

describe('findWorkoutError', () => {
  it.each([
    ['The limit is 500', 6, 10],
    ['24 hours', 1, 900],
  ])('returns "%s"', (expectedText, sectionCount, durationS) => {
    const sections = Array(sectionCount).fill(
      createRunSection({ length: createTime(durationS) }),
    );

    expect(findWorkoutError([{ repeatCount: 99, sections }])).toContain(
      expectedText,
    );
  });
});

describe('the templates', () => {
  const { intervals } = DEFAULT_RUN_SETTINGS;

  it.each([
    ...createRunTemplates(RUNNER, intervals),
    ...createRideTemplates(RUNNER),
  ])('include a valid $name', ({ blocks }) => {
    expect(workoutSchema.shape.blocks.parse(blocks)).toEqual(blocks);
  });

  it('include a class of 45 minutes', () => {
    expect(getWorkoutDurationS(createRideTemplates(RUNNER)[0].blocks)).toBe(
      45 * 60,
    );
  });

  it('start with the stored interval workout, without its empty phases', () => {
    const [{ blocks }] = createRunTemplates(RUNNER, {
      ...intervals,
      repeatCount: 2,
      warmUp: { durationS: 0, paceSPerKm: 350 },
    });

    expect(
      createWorkoutSegments(blocks, RUNNER).map(({ name, endS, bpm }) => [
        name,
        endS,
        bpm,
      ]),
    ).toEqual([
      ['Fast', 210, 176],
      ['Easy', 330, 166],
      ['Fast', 540, 176],
      ['Easy', 660, 166],
      ['Cool-down', 960, 160],
    ]);
  });
});
