import fc from 'fast-check';
import { createFitRun } from '../../../dev/activities/sampleActivities';
import { ApiError } from '../../../model/errors';
import { createMemoryFile } from '../../../model/readableFile';
import { RUNNER } from '../../../test/factories/workout';
import {
  createErgText,
  createRepeat,
  createTcxText,
  createTimedStep,
  createZwoText,
  encodeFitWorkout,
  TCX_WORKOUT,
  ZWO_TEXT,
} from '../../../test/factories/workoutFiles';
import { expandBlocks } from '../sections';
import { importWorkouts } from './importWorkouts';

function importContent(content) {
  return importWorkouts(
    createMemoryFile('Tuesday.dat', Buffer.from(content)),
    RUNNER,
  );
}

async function importSections(content) {
  const [{ plan }] = await importContent(content);
  return expandBlocks(plan.blocks).map(({ section }) => section);
}

async function importNames(content) {
  return (await importSections(content)).map(({ name }) => name).join('');
}

describe('a FIT workout', () => {
  const pair = [createTimedStep('A'), createTimedStep('B')];

  it('expands nested repeats', async () => {
    const steps = [...pair, createRepeat(1, 2), createRepeat(0, 2)];

    expect(await importNames(encodeFitWorkout(steps))).toBe('ABBABB');
  });

  it('omits the last recovery when its repeat says so', async () => {
    const steps = [...pair, createRepeat(0, 3, { omitsLastStep: 1 })];

    expect(await importNames(encodeFitWorkout(steps))).toBe('ABABA');
  });

  it('ends a text at its terminator', async () => {
    expect(
      await importNames(encodeFitWorkout([createTimedStep('Hill\0old')])),
    ).toBe('Hill');
  });

  it('takes its name from the file when it has none', async () => {
    expect((await importContent(encodeFitWorkout(pair)))[0].plan.name).toBe(
      'Tuesday',
    );
  });

  it.each([
    [
      'a speed range',
      { targetType: 0, low: 3900, high: 4100 },
      { paceSPerKm: 250 },
    ],
    ['a cadence per leg', { targetType: 3, low: 87, high: 92 }, { bpm: 179 }],
    [
      'a heart rate zone',
      { targetType: 1, targetValue: 4 },
      { effort: 'hard' },
    ],
    [
      'a heart rate range',
      { targetType: 1, low: 220, high: 230 },
      { effort: 'easy' },
    ],
    [
      'a zone in a note',
      { notes: 'Zone 5' },
      { effort: 'allOut', cueNote: 'Zone 5' },
    ],
    ['an end by calories', { durationType: 4 }, { length: { type: 'open' } }],
  ])('reads %s', async (_name, fields, expected) => {
    expect(
      await importSections(encodeFitWorkout([createTimedStep('A', fields)])),
    ).toMatchObject([expected]);
  });

  it("reads a ride's cadence from a note", async () => {
    const bytes = encodeFitWorkout(
      [createTimedStep('A', { notes: 'Spin at 100-110 rpm' })],
      2,
    );

    expect(await importSections(bytes)).toMatchObject([{ cadenceRpm: 105 }]);
  });
});

describe('a TCX workout', () => {
  it('keeps its repeat group', async () => {
    const [{ plan }] = await importContent(createTcxText(TCX_WORKOUT));

    expect(plan.blocks).toMatchObject([
      { repeatCount: 1, sections: [{ name: 'Warm up', effort: 'easy' }] },
      {
        repeatCount: 3,
        sections: [
          { effort: 'hard', length: { distanceM: 800 }, paceSPerKm: 250 },
          { name: 'Recover', length: { type: 'open' } },
        ],
      },
    ]);
  });

  it('can be one of several in its file', async () => {
    expect(
      await importContent(createTcxText(TCX_WORKOUT.repeat(3))),
    ).toHaveLength(3);
  });
});

describe('a ZWO workout', () => {
  const step = '<SteadyState Duration="400" Power="1"/>';

  it('has an effort and a cadence for both steps of an interval', async () => {
    const [{ plan }] = await importContent(ZWO_TEXT);

    expect(plan.blocks[1]).toMatchObject({
      repeatCount: 10,
      sections: [
        { effort: 'allOut', cadenceRpm: 100 },
        { effort: 'easy', cadenceRpm: 90 },
      ],
    });
  });

  it('reports that a run without a unit is read as metres', async () => {
    const [{ notices }] = await importContent(
      createZwoText(step, '<sportType>run</sportType>'),
    );

    expect(notices).toEqual([expect.stringContaining('read as metres')]);
  });

  it.each([
    ['', { distanceM: 400 }],
    ['<durationType>time</durationType>', { durationS: 400 }],
  ])('of a run with "%s" has the length %j', async (header, length) => {
    expect(
      await importSections(
        createZwoText(step, `<sportType>run</sportType>${header}`),
      ),
    ).toMatchObject([{ length }]);
  });

  it.each([
    ['in UTF-16', Buffer.from(`\ufeff${ZWO_TEXT}`, 'utf16le')],
    ['in lower case', ZWO_TEXT.toLowerCase()],
    ['with an unescaped ampersand', ZWO_TEXT.replace('Sprints', 'Up & down')],
  ])('reads the same %s', async (_name, content) => {
    expect(await importSections(content)).toEqual(
      await importSections(ZWO_TEXT),
    );
  });
});

describe('an MRC or ERG workout', () => {
  it('has a step between each two points of different times', async () => {
    const text = createErgText([
      '0 50',
      '5 50',
      '5 LAP',
      '5 100',
      '6.5 100',
      '7 160',
    ]);

    expect(await importSections(text)).toMatchObject([
      { effort: 'easy', length: { durationS: 300 } },
      { effort: 'hard', length: { durationS: 90 } },
      { effort: 'allOut', length: { durationS: 30 } },
    ]);
  });

  it('relates watts to the FTP in its header', async () => {
    const text = createErgText(['0 200', '5 200'], 'FTP = 400\nMINUTES WATTS');

    expect(await importSections(text)).toMatchObject([{ effort: 'easy' }]);
  });

  it('gives a text cue to the step in which it starts', async () => {
    const text = `${createErgText(['0 50', '1 50', '2 50'])}\n[COURSE TEXT]\n70\tStand up\t10\n[END COURSE TEXT]`;

    expect(await importSections(text)).toMatchObject([
      { cueNote: '' },
      { cueNote: 'Stand up' },
    ]);
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['is empty', ''],
    ['too big', 'x'.repeat(2_000_001)],
    ['isn’t a workout file', 'Dear coach'],
    ['a recording or a route', '<gpx></gpx>'],
    ['neither a run nor a ride', encodeFitWorkout([createTimedStep('A')], 10)],
    ['no workout steps', createZwoText('')],
    ['duration “five”', createZwoText('<Ramp Duration="five"/>')],
    ['doesn’t know: swim', createZwoText('<Swim Duration="5"/>')],
    ['up to 99 repeats', ZWO_TEXT.replace('"10"', '"1000000000"')],
    ['longer than the 24 hours', createErgText(['0 50', '1441 50'])],
    ['a time before', createErgText(['5 50', '4 50'])],
    ['MINUTES PERCENT', createErgText(['0 1', '1 1'], 'DISTANCE GRADE')],
  ])('gets a message with "%s"', async (expectedText, content) => {
    await expect(importContent(content)).rejects.toThrow(expectedText);
  });

  it('is named as a recording when it is a FIT activity', async () => {
    await expect(importWorkouts(createFitRun(), RUNNER)).rejects.toThrow(
      'a recording or a route',
    );
  });

  it.each([
    ['FIT', encodeFitWorkout([createTimedStep('A'), createTimedStep('B')])],
    ['TCX', createTcxText(TCX_WORKOUT)],
    ['ZWO', ZWO_TEXT],
    ['MRC', createErgText(['0 50', '5 50', '10 90'])],
  ])('is any truncated %s file', async (_name, content) => {
    await fc.assert(
      fc.asyncProperty(fc.nat(content.length - 1), async length => {
        await expect(importContent(content.slice(0, length))).rejects.toThrow(
          ApiError,
        );
      }),
      { seed: 1 },
    );
  });
});
