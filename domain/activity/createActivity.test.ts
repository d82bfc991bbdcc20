import { simulateTrack } from '../../dev/activities/simulateTrack';
import { createActivity } from './createActivity';
import { createRecording } from './Recording';

const RUN_LEG = { durationS: 500, speedMps: 3, cadence: 85 };
const STANDING_LEG = { durationS: 600, speedMps: 0, cadence: 20 };

/** Returns GPS samples, 5 s apart, without a device distance. */
function createSamples(legs = [RUN_LEG, RUN_LEG]) {
  return simulateTrack(legs).map(point => ({
    ...point,
    cadence: point.cadence ?? null,
    distanceM: null,
    isAfterPause: false,
  }));
}

function measureSamples(samples, overrides = {}) {
  return createActivity(
    { ...createRecording('gpx'), declaredSport: 'run', samples, ...overrides },
    'export/Tuesday.GPX.gz',
    async () => {},
  );
}

describe('moving time', () => {
  it('excludes standing still', async () => {
    expect(
      (await measureSamples(createSamples([RUN_LEG, STANDING_LEG, RUN_LEG])))
        .movingTimeS,
    ).toBe(1000);
  });

  it('excludes an automatic pause that leaves only a gap', async () => {
    const samples = createSamples();
    samples.slice(102).forEach(sample => (sample.timeS += 45));
    expect((await measureSamples(samples)).movingTimeS).toBe(995);
  });

  it('includes samples whose position repeats while moving', async () => {
    const samples = createSamples().map((sample, index, all) => ({
      ...sample,
      lat: all[index - (index % 2)].lat,
    }));
    expect((await measureSamples(samples)).movingTimeS).toBe(1000);
  });

  it('is null when every sample has the same time', async () => {
    const samples = createSamples().map(sample => ({ ...sample, timeS: 1e9 }));
    expect((await measureSamples(samples)).movingTimeS).toBeNull();
  });

  it('is null when the timestamps imply an impossible speed', async () => {
    const samples = createSamples().map((sample, index) => ({
      ...sample,
      timeS: 1e9 + index / 10,
    }));
    expect((await measureSamples(samples)).movingTimeS).toBeNull();
  });

  it('ignores a sample dated 1970', async () => {
    const samples = createSamples();
    samples[100].timeS = 0;
    expect((await measureSamples(samples)).movingTimeS).toBe(990);
  });

  it('is the recorded time on a treadmill without distance', async () => {
    const samples = createSamples([{ ...RUN_LEG, speedMps: 0 }]);
    expect(await measureSamples(samples)).toMatchObject({
      movingTimeS: 500,
      distanceM: null,
    });
  });

  it('removes a stop from the points when the device total excludes it', async () => {
    const { points } = await measureSamples(
      createSamples([RUN_LEG, STANDING_LEG, RUN_LEG]),
      { totalTimeS: 1000 },
    );
    expect([points[100].tS, points[220].tS]).toEqual([500, 500]);
  });

  it('does not stretch the points to a much longer device total', async () => {
    expect(
      (await measureSamples(createSamples(), { totalTimeS: 5000 })).points.at(
        -1,
      ).tS,
    ).toBe(1000);
  });
});

describe('distance', () => {
  it.each([0, 100, 200])(
    'ignores a GPS spike of 300 m at index %i',
    async index => {
      const samples = createSamples();
      samples[index].lon += 0.004;
      expect((await measureSamples(samples)).distanceM).toBeCloseTo(3000, -2);
    },
  );

  it('excludes travel during a marked pause', async () => {
    const samples = createSamples();
    samples[120].isAfterPause = true;
    samples.splice(101, 19);
    expect((await measureSamples(samples)).distanceM).toBeCloseTo(2700, 0);
  });

  it('excludes travel during a long gap', async () => {
    const samples = createSamples([
      RUN_LEG,
      { durationS: 1000, speedMps: 8 },
      RUN_LEG,
    ]);
    samples.splice(101, 199);
    expect((await measureSamples(samples)).distanceM).toBeCloseTo(3000, 0);
  });

  it('skips a position at 0°, 0°', async () => {
    const samples = createSamples();
    Object.assign(samples[50], { lat: 0, lon: 0 });
    expect((await measureSamples(samples)).distanceM).toBeCloseTo(3000, 0);
  });

  it('excludes a GPS jump', async () => {
    const samples = createSamples();
    samples.slice(50).forEach(sample => (sample.lat += 0.1));
    expect((await measureSamples(samples)).distanceM).toBeCloseTo(2985, 0);
  });

  it('excludes a distant position dated 1970', async () => {
    const samples = createSamples();
    Object.assign(samples[50], { lat: 90, timeS: 0 });
    expect((await measureSamples(samples)).distanceM).toBeCloseTo(3000, 0);
  });

  it('includes a tunnel in which the position repeats', async () => {
    const samples = createSamples();
    samples.slice(51, 100).forEach(sample => (sample.lat = samples[50].lat));
    expect((await measureSamples(samples)).distanceM).toBeCloseTo(3000, 0);
  });

  it('prefers the device distance to GPS', async () => {
    const samples = createSamples().map((sample, index) => ({
      ...sample,
      distanceM: index * 16,
    }));
    expect((await measureSamples(samples)).distanceM).toBe(3200);
  });

  it('excludes device distance across a pause that ends with a time-only sample', async () => {
    const samples = createSamples().map((sample, index) => ({
      ...sample,
      distanceM: index * 15,
    }));
    Object.assign(samples[119], { isAfterPause: true, distanceM: null });
    samples.splice(101, 18);
    expect((await measureSamples(samples)).distanceM).toBe(2700);
  });

  it('uses GPS when the device distance stays 0', async () => {
    const samples = createSamples().map(sample => ({
      ...sample,
      distanceM: 0,
    }));
    expect((await measureSamples(samples)).distanceM).toBeCloseTo(3000, 0);
  });
});

describe('sample order', () => {
  const samples = createSamples();
  const firstHalf = samples.slice(0, 100);
  const secondHalf = samples.slice(100);

  it('counts repeated samples once', async () => {
    expect(await measureSamples([...firstHalf, ...samples])).toMatchObject({
      distanceM: expect.closeTo(3000, 0),
      movingTimeS: 1000,
    });
  });

  it('sorts samples that are out of order', async () => {
    expect(await measureSamples([...secondHalf, ...firstHalf])).toEqual(
      await measureSamples(samples),
    );
  });

  it('keeps the file order when the clock is set back', async () => {
    const shiftedHalf = secondHalf.map(sample => ({
      ...sample,
      timeS: sample.timeS - 120,
    }));
    expect(
      (await measureSamples([...firstHalf, ...shiftedHalf])).distanceM,
    ).toBeCloseTo(3000, 0);
  });
});

describe('cadence', () => {
  it.each([
    [85, 170],
    [178, 178],
    [130, 130],
    [0, null],
    [255, null],
    [undefined, null],
  ])('reads a stored value of %s as %s spm', async (cadence, expected) => {
    expect(
      (await measureSamples(createSamples([{ ...RUN_LEG, cadence }])))
        .cadenceSpm,
    ).toBe(expected);
  });

  it('is not lowered by a walking break', async () => {
    const samples = createSamples([
      RUN_LEG,
      { durationS: 300, speedMps: 1.3, cadence: 55 },
    ]);
    expect((await measureSamples(samples)).cadenceSpm).toBe(170);
  });

  it('ignores samples taken while standing', async () => {
    expect(
      (await measureSamples(createSamples([RUN_LEG, STANDING_LEG]))).cadenceSpm,
    ).toBe(170);
  });

  it.each([
    ['both feet at a slow jog', 1.9, 125, 125],
    ['both feet at a walk', 1.3, 108, 108],
    ['one foot at a walk', 1.3, 54, 108],
    ['one foot at a slow jog', 1.7, 80, 160],
    ['one foot at a sprint', 6.5, 105, 210],
  ])('recognizes the steps of %s', async (_, speedMps, cadence, expected) => {
    const samples = createSamples([{ durationS: 500, speedMps, cadence }]);
    expect((await measureSamples(samples)).cadenceSpm).toBe(expected);
  });

  it.each(['ride', 'other'])(
    'is kept for a run whose declared sport is %s',
    async declaredSport => {
      expect(
        (await measureSamples(createSamples(), { declaredSport })).cadenceSpm,
      ).toBe(170);
    },
  );

  it.each([
    ['pedal strokes', 'ride', { speedMps: 5.5, cadence: 85 }],
    ['swimming strokes', 'other', { speedMps: 1, cadence: 32 }],
  ])('is null for %s', async (_, declaredSport, leg) => {
    const samples = createSamples([{ durationS: 500, ...leg }]);
    expect(
      (await measureSamples(samples, { declaredSport })).cadenceSpm,
    ).toBeNull();
  });
});

describe('a recording that declares no sport', () => {
  it.each([
    ['run', 'running speed and cadence', null, { speedMps: 3, cadence: 85 }],
    [
      'ride',
      'cycling speed, whatever its name',
      'Coffee run',
      { speedMps: 8, cadence: 85 },
    ],
    ['ride', 'steps too long for a runner', null, { speedMps: 5, cadence: 70 }],
    [
      'ride',
      'a name that says so',
      'Morning Ride',
      { speedMps: 3, cadence: 85 },
    ],
    ['unknown', 'a low speed and no cadence', null, { speedMps: 3 }],
  ])('is %s with %s', async (expected, _, name, leg) => {
    const samples = createSamples([{ durationS: 500, ...leg }]);
    expect(
      (await measureSamples(samples, { declaredSport: 'unknown', name })).sport,
    ).toBe(expected);
  });
});

describe('a recording without a name', () => {
  it('takes the file name without its directory and extensions', async () => {
    expect((await measureSamples(createSamples())).name).toBe('Tuesday');
  });
});
