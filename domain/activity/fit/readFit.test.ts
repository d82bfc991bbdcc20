import { encodeFit } from '../../../dev/activities/encodeFit';
import {
  simulateTrack,
  START_TIME_S,
} from '../../../dev/activities/simulateTrack';
import { parseContent } from '../../../test/factories/activity';

const POINTS = simulateTrack([{ durationS: 1000, speedMps: 3, cadence: 85.5 }]);
const RUN = { sport: 'running', points: POINTS };

describe('FIT import', () => {
  it('prefers the session totals to the records', async () => {
    const fit = encodeFit([{ ...RUN, totalTimeS: 990, totalDistanceM: 3100 }]);
    expect(await parseContent(fit)).toMatchObject([
      {
        fileType: 'fit',
        movingTimeS: 990,
        distanceM: 3100,
        isTruncated: false,
      },
    ]);
  });

  it('measures the records when the total time is in the wrong unit', async () => {
    const fit = encodeFit([{ ...RUN, totalTimeS: 1, totalDistanceM: 3000 }]);
    expect(await parseContent(fit)).toMatchObject([{ movingTimeS: 1000 }]);
  });

  it('lists a repeated session once', async () => {
    expect(await parseContent(encodeFit([RUN, RUN]))).toHaveLength(1);
  });

  it('adds fractional_cadence before doubling', async () => {
    expect(await parseContent(encodeFit([RUN]))).toMatchObject([
      { cadenceSpm: 171 },
    ]);
  });

  it('reads enhanced_altitude', async () => {
    const [activity] = await parseContent(encodeFit([RUN]));
    expect(activity.points[0].eleM).toBe(120);
  });

  it('measures the records when a developer field hides the total distance', async () => {
    const records = encodeFit([RUN], { summaries: 'none' })
      .slice(0, -2)
      .fill(0, 4, 8);
    // Each message is a definition followed by its data.
    const fieldDescription = [
      '400000ce0004000102010102020102030f07',
      `00000002${Buffer.from('total_distance\0').toString('hex')}`,
    ];
    // The native total_distance is 3,100 m, and the developer field is 3.
    const session = ['60000012000109048601000100', '00f0ba040003'];
    const fit = Buffer.concat([
      records,
      Buffer.from([...fieldDescription, ...session].join(''), 'hex'),
    ]);
    expect(await parseContent(fit)).toMatchObject([{ distanceM: 3000 }]);
  });

  it('reads a session without records', async () => {
    const fit = encodeFit([
      {
        sport: 'running',
        points: [],
        totalTimeS: 1800,
        totalDistanceM: 5000,
        averageCadence: 82,
      },
    ]);
    expect(await parseContent(fit)).toMatchObject([
      { movingTimeS: 1800, distanceM: 5000, cadenceSpm: 164 },
    ]);
  });

  it('merges records with the same timestamp', async () => {
    const points = POINTS.flatMap(({ distanceM, ...point }) => [
      { timeS: point.timeS, distanceM },
      point,
    ]);
    const fit = encodeFit([{ ...RUN, points, totalDistanceM: 3000 }]);
    expect(await parseContent(fit)).toEqual(
      await parseContent(encodeFit([RUN])),
    );
  });

  it('excludes the time and distance of a timer pause', async () => {
    const pauses = [{ startS: START_TIME_S + 100, endS: START_TIME_S + 300 }];
    const fit = encodeFit([{ ...RUN, pauses }], { summaries: 'none' });
    expect(await parseContent(fit)).toMatchObject([
      { movingTimeS: 800, distanceM: 2400 },
    ]);
  });

  it('marks a recording without a session as truncated', async () => {
    expect(
      await parseContent(encodeFit([RUN], { summaries: 'none' })),
    ).toMatchObject([{ isTruncated: true }]);
  });

  it('reads a file whose header has a data size of 0', async () => {
    const fit = encodeFit([RUN]).slice(0, -2).fill(0, 4, 8);
    expect(await parseContent(fit)).toEqual(
      await parseContent(encodeFit([RUN])),
    );
  });

  it('rejects a saved activity whose CRC does not match', async () => {
    const fit = encodeFit([RUN]);
    await expect(parseContent(fit.with(-1, fit.at(-1) + 1))).rejects.toThrow(
      'damaged',
    );
  });

  it.each([
    ['time', { timeS: START_TIME_S + 1e8 }],
    ['distance', { distanceM: 9_000_000 }],
  ])('ends an unfinished file before an impossible %s', async (_, values) => {
    const points = POINTS.with(102, { ...POINTS[102], ...values });
    const fit = encodeFit([{ ...RUN, points }], { summaries: 'none' });
    expect(await parseContent(fit.slice(0, -2))).toMatchObject([
      { distanceM: 1500, movingTimeS: 500, isTruncated: true },
    ]);
  });

  it('ignores totals that precede truncated records', async () => {
    const fit = encodeFit([RUN], { summaries: 'first' });
    const [activity] = await parseContent(fit.slice(0, fit.length / 2));
    expect(activity.distanceM).toBe(activity.points.at(-1).distanceM);
  });

  it.each(['first', 'last'])(
    'splits a triathlon whose summaries come %s',
    async summaries => {
      const track = simulateTrack([
        { durationS: 500, speedMps: 1, cadence: 30 },
        { durationS: 1000, speedMps: 9, cadence: 95 },
        { durationS: 500, speedMps: 3, cadence: 84 },
      ]);
      const sessions = [
        { sport: 'swimming', points: track.slice(0, 90) },
        { sport: 'transition', points: track.slice(90, 100) },
        { sport: 'cycling', points: track.slice(100, 301) },
        { sport: 'running', points: track.slice(301) },
      ];
      expect(
        await parseContent(encodeFit(sessions, { summaries })),
      ).toMatchObject([
        { sport: 'ride', distanceM: 9000, cadenceSpm: null },
        { sport: 'run', distanceM: 1485, cadenceSpm: 168 },
      ]);
    },
  );

  it('skips a multisport session that totals the others', async () => {
    const summary = { sport: 'multisport', points: [], totalTimeS: 1000 };
    expect(await parseContent(encodeFit([RUN, summary]))).toMatchObject([
      { sport: 'run' },
    ]);
  });

  it('reads each of several chained files', async () => {
    const chain = Buffer.concat([
      encodeFit([RUN]),
      encodeFit([]),
      encodeFit([{ ...RUN, sport: 'cycling' }]),
    ]);
    expect(await parseContent(chain)).toMatchObject([
      { sport: 'run' },
      { sport: 'ride' },
    ]);
  });

  it('returns another sport when the file has nothing else', async () => {
    expect(
      await parseContent(encodeFit([{ ...RUN, sport: 'swimming' }])),
    ).toMatchObject([{ sport: 'other' }]);
  });
});
