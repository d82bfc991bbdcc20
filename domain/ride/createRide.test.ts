import fc from 'fast-check';
import { rideSchema } from '../../model/ride';
import {
  createActivityPoints,
  createRideActivity,
} from '../../test/factories/activity';
import { createIndexedUuid } from '../../test/factories/song';
import { createRide, getElevationPoints, getRideDurationS } from './createRide';

const OPTIONS = { id: createIndexedUuid(1), createdAt: '2026-05-17T08:00:00Z' };
const POINT_INTERVAL_S = 5;

function createLeg(gradePct, durationS = 600) {
  return { durationS, speedMps: 5, gradePct };
}

function createRideFromPoints(points, overrides) {
  return createRide(createRideActivity(points, overrides), OPTIONS);
}

function createRideFromLegs(legs, overrides) {
  return createRideFromPoints(createActivityPoints(legs), overrides);
}

function listTypes({ segments }) {
  return segments.map(segment => segment.type);
}

describe('segmentation', () => {
  it('gives each terrain its default BPM', () => {
    expect(
      createRideFromLegs([createLeg(6), createLeg(0), createLeg(-6)]).segments,
    ).toMatchObject([
      { type: 'climb', bpm: 75, startS: 0, endS: 600 },
      { type: 'cruise', bpm: 90, startS: 600, endS: 1200 },
      { type: 'descent', bpm: 100, startS: 1200, endS: 1800 },
    ]);
  });

  it.each([
    [3.1, 'climb'],
    [3, 'cruise'],
    [-3, 'cruise'],
    [-3.1, 'descent'],
  ])('classifies a grade of %s as %s', (gradePct, type) => {
    expect(createRideFromLegs([createLeg(gradePct)]).segments).toMatchObject([
      { type, gradePct },
    ]);
  });

  it('joins the neighbours of a segment shorter than 60 s', () => {
    expect(
      listTypes(
        createRideFromLegs([createLeg(0), createLeg(6, 50), createLeg(0)]),
      ),
    ).toEqual(['cruise']);
  });

  it('keeps a segment of 60 s', () => {
    expect(
      listTypes(
        createRideFromLegs([createLeg(0), createLeg(6, 60), createLeg(0)]),
      ),
    ).toEqual(['cruise', 'climb', 'cruise']);
  });

  it('merges a short segment into the neighbour with the nearest grade', () => {
    const { segments } = createRideFromLegs([
      createLeg(-8),
      createLeg(2, 40),
      createLeg(4),
    ]);
    expect(segments).toMatchObject([
      { type: 'descent' },
      { type: 'climb', startS: 600 },
    ]);
  });

  it('does not turn a rest on a short ramp into a climb', () => {
    const rest = { durationS: 900, speedMps: 0 };
    const ramp = createLeg(7, 20);
    expect(
      createRideFromLegs([createLeg(0), ramp, rest, ramp, createLeg(0)])
        .segments,
    ).toMatchObject([{ type: 'cruise', endS: 1240 }]);
  });

  it('adds a cruise segment from the end of the points to the total time', () => {
    expect(
      createRideFromLegs([createLeg(6)], { movingTimeS: 7200 }).segments,
    ).toMatchObject([
      { type: 'climb', endS: 600 },
      { type: 'cruise', endS: 7200 },
    ]);
  });

  it('merges further to stay within 500 segments', () => {
    const legs = Array.from({ length: 600 }, (_, index) =>
      createLeg(index % 2 ? 6 : -6, 100),
    );
    expect(createRideFromLegs(legs).segments.length).toBeOneOf([499, 500]);
  });
});

describe('any ride', () => {
  const legsArbitrary = fc.array(
    fc.record({
      durationS: fc.integer({ min: 5, max: 400 }),
      speedMps: fc.integer({ min: 0, max: 18 }),
      gradePct: fc.integer({ min: -15, max: 15 }),
    }),
    { minLength: 1, maxLength: 30, size: 'max' },
  );

  function checkProperty(assertRide) {
    const property = fc.property(
      legsArbitrary.map(legs =>
        createActivityPoints([createLeg(0, 30), ...legs]),
      ),
      points => {
        assertRide(createRideFromPoints(points), points);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 60 });
  }

  it('is valid for storage', () => {
    checkProperty(ride => expect(rideSchema.parse(ride)).toEqual(ride));
  });

  it('has segments that cover the moving time without gaps', () => {
    checkProperty(({ segments }, points) => {
      expect([0, ...segments.map(segment => segment.endS)]).toEqual([
        ...segments.map(segment => segment.startS),
        points.at(-1).tS -
          points.filter(point => point.isStanding).length * POINT_INTERVAL_S,
      ]);
    });
  });

  it('has no segment under 60 s, unless the ride is shorter', () => {
    checkProperty(ride => {
      const shortestS = Math.min(
        ...ride.segments.map(({ startS, endS }) => endS - startS),
      );
      expect(shortestS).toBeGreaterThanOrEqual(
        Math.min(60, getRideDurationS(ride)),
      );
    });
  });

  it('has no segment whose type contradicts its grade', () => {
    const matchesGrade = {
      climb: gradePct => gradePct >= 3,
      cruise: gradePct => Math.abs(gradePct) <= 3,
      descent: gradePct => gradePct <= -3,
    };
    checkProperty(({ segments }) => {
      expect(
        segments.filter(({ type, gradePct }) => !matchesGrade[type](gradePct)),
      ).toEqual([]);
    });
  });

  it('has no neighbours of the same type', () => {
    checkProperty(ride => {
      expect(
        listTypes(ride).filter(
          (type, index, types) => type === types[index - 1],
        ),
      ).toEqual([]);
    });
  });
});

describe('elevation cleaning', () => {
  function createFlatRide(getElevation) {
    const points = createActivityPoints([{ durationS: 1500, speedMps: 1.2 }]);
    return createRideFromPoints(
      points.map((point, index) => ({ ...point, eleM: getElevation(index) })),
    );
  }

  it.each([
    ['a spike', index => (index === 100 ? 520 : 500)],
    ['a spike in the first sample', index => (index === 0 ? 480 : 500)],
    ['a spike in the last sample', index => (index === 300 ? 520 : 500)],
    [
      'a spike of three samples',
      index => (index >= 100 && index < 103 ? 900 : 500),
    ],
    ['missing samples', index => (index < 50 || index % 7 === 0 ? null : 500)],
    ['leading zeros', index => (index < 50 ? 0 : 500)],
    ['a dropout to zero', index => (index > 100 && index < 150 ? 0 : 500)],
    ['out-of-range markers', index => (index < 50 ? -500 : 500)],
  ])('keeps a flat ride flat despite %s', (_, getElevation) => {
    const elevations = getElevationPoints(createFlatRide(getElevation)).map(
      point => point.eleM,
    );
    expect(new Set(elevations)).toEqual(new Set([500]));
  });

  it('does not read an altimeter recalibration as a hill', () => {
    expect(
      listTypes(createFlatRide(index => (index < 100 ? 440 : 500))),
    ).toEqual(['cruise']);
  });

  it('does not count height gained during a pause', () => {
    const points = createActivityPoints([createLeg(0)]).map((point, index) => ({
      ...point,
      eleM: index < 60 ? 500 : 520,
      isAfterPause: index === 60,
    }));
    expect(createRideFromPoints(points).ascentM).toBe(0);
  });

  it('keeps a climb whose elevation is recorded in 5 m steps', () => {
    const points = createActivityPoints([createLeg(7)]).map(point => ({
      ...point,
      eleM: Math.round(point.eleM / 5) * 5,
    }));
    expect(listTypes(createRideFromPoints(points))).toEqual(['climb']);
  });

  it.each([null, 0])(
    'gives one cruise segment when every elevation is %s',
    eleM => {
      expect(createFlatRide(() => eleM)).toMatchObject({
        ascentM: null,
        points: [],
        segments: [{ type: 'cruise', startS: 0, endS: 1500 }],
      });
    },
  );
});

describe('a planned route', () => {
  const points = createActivityPoints([createLeg(6), createLeg(-6)]).map(
    point => ({ ...point, tS: 0 }),
  );
  const route = createRideActivity(points, { movingTimeS: null });

  it('lasts its distance at the average speed', () => {
    expect(
      getRideDurationS(createRide(route, { ...OPTIONS, averageSpeedKmh: 20 })),
    ).toBe(1080);
  });

  it('spends more time on a climb than on an equally long descent', () => {
    const [climb, descent] = createRide(route, {
      ...OPTIONS,
      averageSpeedKmh: 20,
    }).segments;
    expect(climb.endS).toBeGreaterThan(2 * (descent.endS - descent.startS));
  });

  it('ignores the times that a planner estimated', () => {
    const course = createRideActivity(
      createActivityPoints([createLeg(6), createLeg(-6)]),
      { isPlanned: true },
    );
    const options = { ...OPTIONS, averageSpeedKmh: 20 };
    expect(createRide(course, options)).toEqual(createRide(route, options));
  });

  it('requires averageSpeedKmh', () => {
    expect(() => createRide(route, OPTIONS)).toThrow(RangeError);
  });
});

describe('the stored ride', () => {
  const legs = [createLeg(5, 3600), createLeg(-5, 3600)];

  it('has the ascent of its profile', () => {
    expect(createRideFromLegs(legs).ascentM).toBeCloseTo(900, -1);
  });

  it('prefers the ascent that the device states', () => {
    expect(createRideFromLegs(legs, { deviceAscentM: 912 }).ascentM).toBe(912);
  });

  it('has at most 600 points', () => {
    expect(createRideFromLegs(legs).points).toHaveLength(600);
  });

  it('keeps the first and last point', () => {
    const points = getElevationPoints(createRideFromLegs(legs));
    expect([points[0], points.at(-1)]).toEqual([
      { tS: 0, eleM: 120 },
      { tS: 7200, eleM: 120 },
    ]);
  });

  it('truncates a long name between characters', () => {
    expect(
      createRideFromLegs(legs, { name: `a${'🚴'.repeat(200)}` }).name,
    ).toBe(`a${'🚴'.repeat(119)}`);
  });
});
